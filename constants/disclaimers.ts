export const ESTIMATE_DISCLAIMER =
  'Scores and advice are training estimates and promise no results.';

export const SCOPE_DISCLAIMER =
  'For field goals and extra points. Punts and snaps are not analysed.';
