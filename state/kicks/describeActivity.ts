import type { KickActivity, UnfinishedKick } from './KickState';
import type { KickErrorCode } from '../../schemas/kick';

const ACTIVITY_MESSAGES: Record<KickActivity, string> = {
  tracking: 'Tracking your kick',
  needs_foot: 'Confirm your kicking foot',
  needs_consent: 'Needs your permission to send',
  waiting_for_connection: 'Waiting for connection',
  uploading: 'Sending your kick',
  scoring: 'Scoring your kick',
  failed: 'This kick could not be analysed.',
};

export const KICK_ERROR_MESSAGES: Record<KickErrorCode, string> = {
  interrupted: 'The app closed before this kick was tracked.',
  tracking_failed: 'Tracking stopped before it finished. Keep the app open and retry.',
  storage_full: 'Your phone is out of space. Free some up, then retry.',
  video_missing: 'This kick’s video is no longer on your phone. Delete the kick and refilm.',
  pose_data_missing: 'This kick’s movement data can’t be read. Retry to track it again.',
  upload_failed: 'The upload didn’t finish.',
  scoring_failed: 'Scoring didn’t finish.',
  unauthenticated: 'Your sign-in couldn’t be confirmed. Retry, or sign out in Settings first.',
  not_entitled: 'Needs an active subscription. Renew it, or restore purchases in Settings.',
  daily_limit_reached: 'Daily limit reached.',
  too_many_attempts: 'Too many uploads were started today. Retry tomorrow.',
  too_large: 'This clip is too large to send. Delete it and use a shorter trim.',
  invalid_request: 'The scoring service couldn’t read this kick. Update the app, then retry.',
  unavailable: 'The scoring service is having trouble. Retry in a moment.',
};

/** What the kick is doing, or why it failed, in the user's words. */
export function describeActivity({ kick, activity }: UnfinishedKick): string {
  return kick.errorCode ? KICK_ERROR_MESSAGES[kick.errorCode] : ACTIVITY_MESSAGES[activity];
}
