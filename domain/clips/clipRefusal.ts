export const CLIP_REFUSAL_MESSAGES = {
  body_not_visible: 'Whole body not visible — refilm from behind',
  no_kick: 'No kick found — trim to include the plant and the swing',
  no_ball: 'No ball was kicked',
  front_view: 'A kick can’t be measured from the front — refilm from behind the kicker',
  side_view: 'A kick can’t be measured from the side — refilm from behind the kicker',
  punt: 'This looks like a punt — film a kick from the ground or a tee',
  too_dark: 'This video is too dark to see the kick — refilm in more light',
  slow_motion: 'This video is in slow motion — choose a copy that plays at normal speed',
  empty_file: 'This video file is empty — choose it again or refilm',
  damaged_file: 'This video file is damaged or incomplete — choose it again or refilm',
  no_video_track: 'This file has sound but no picture — choose a video',
  undecodable: 'This video’s format can’t be played on this phone — choose another or refilm',
  too_short: 'This video is shorter than 1 second — film the whole kick',
  too_long: 'This video is longer than 60 seconds — shorten it in your photo library first',
} as const;

export type ClipRefusalCode = keyof typeof CLIP_REFUSAL_MESSAGES;

/** The refusals that `allowsMissingBall` overrides. */
export const MISSING_BALL_CODES: ClipRefusalCode[] = ['no_ball', 'punt'];

/** The clip cannot be analysed, and a retry would not help. `message` is for the user. */
export class ClipRefusedError extends Error {
  readonly code: ClipRefusalCode;

  constructor(code: ClipRefusalCode, options?: ErrorOptions) {
    super(CLIP_REFUSAL_MESSAGES[code], options);
    this.name = 'ClipRefusedError';
    this.code = code;
  }
}
