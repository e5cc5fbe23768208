import type { Answers } from '../../schemas/profile';

export const TEST_ANSWERS: Answers = {
  foot: 'right',
  level: 'high_school',
  style: 'soccer',
  makeRangeYd: 35,
  mainIssue: 'accuracy',
  daysPerWeek: 3,
};
