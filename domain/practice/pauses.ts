const CAMERA_INTERRUPTIONS = ['background', 'camera_in_use', 'heat', 'camera_failed'] as const;
export type CameraInterruption = (typeof CAMERA_INTERRUPTIONS)[number];

export const PAUSE_REASONS = [
  ...CAMERA_INTERRUPTIONS,
  'storage_full',
  'daily_limit',
  'needs_consent',
] as const;
export type PauseReason = (typeof PAUSE_REASONS)[number];

export const PAUSE_WORDING: Record<PauseReason, { title: string; message: string }> = {
  background: {
    title: 'Uprights was in the background',
    message: 'The practice goes on when the camera is back.',
  },
  camera_in_use: {
    title: 'A call or another app has the camera',
    message: 'The practice goes on when the camera is free.',
  },
  heat: {
    title: 'The phone is too hot',
    message: 'Move it into the shade. The practice goes on when it has cooled.',
  },
  camera_failed: {
    title: 'The camera stopped',
    message: 'Close other apps that use it, then resume.',
  },
  storage_full: {
    title: 'The phone is almost full',
    message: 'A practice needs 500 MB to work in. Free up some space, then resume.',
  },
  daily_limit: {
    title: 'Daily limit reached',
    message: 'No more kicks are filmed or analysed until midnight.',
  },
  needs_consent: {
    title: 'This kicker’s consent is needed',
    message: 'Nothing is filmed until it is given, or you switch kicker.',
  },
};
