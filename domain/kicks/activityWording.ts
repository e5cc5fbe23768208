import type { KickActivity, UnfinishedKick } from './kickActivity';
import type { KickErrorCode } from '../../schemas/kick';

export const ACTIVITY_WORDING: Record<KickActivity, { title: string; message: string }> = {
  tracking: { title: 'Tracking your kick', message: 'Keep Uprights open until this finishes.' },
  needs_foot: { title: 'Confirm your kicking foot', message: 'This kick hasn’t been sent.' },
  needs_consent: { title: 'Needs your permission to send', message: 'This kick hasn’t been sent.' },
  offline: {
    title: 'Waiting for connection',
    message: 'Your kick is saved. It will be scored when you’re back online.',
  },
  unreachable: {
    title: 'Waiting for connection',
    message: 'You’re online, but the scoring service isn’t answering. Uprights keeps trying.',
  },
  unavailable: {
    title: 'Waiting for connection',
    message: 'You’re online, but the scoring service is having trouble. Uprights keeps trying.',
  },
  unauthenticated: {
    title: 'Waiting to confirm your sign-in',
    message: 'Uprights keeps trying. If this lasts, sign out in Settings.',
  },
  store_unreachable: {
    title: 'Waiting to confirm your subscription',
    message: 'The app store can’t be reached. Uprights keeps trying.',
  },
  not_entitled: {
    title: 'Needs an active subscription',
    message: 'Renew it, or restore purchases in Settings. Scoring then goes on by itself.',
  },
  daily_limit_reached: {
    title: 'Daily limit reached.',
    message: 'Scoring goes on by itself after midnight.',
  },
  too_many_attempts: {
    title: 'Too many uploads were started today',
    message: 'Scoring goes on by itself after midnight.',
  },
  uploading: { title: 'Sending your kick', message: 'Your score will appear below.' },
  scoring: { title: 'Scoring your kick', message: 'Your score will appear below.' },
  failed: {
    title: 'This kick could not be analysed.',
    message: 'Your kick is saved on this phone.',
  },
};

const ERROR_MESSAGES: Record<KickErrorCode, string> = {
  interrupted: 'The app closed before this kick was tracked.',
  tracking_failed: 'Tracking stopped before it finished. Keep the app open and retry.',
  storage_full: 'Your phone is out of space. Free some up, then retry.',
  video_missing: 'This kick’s video is no longer on your phone. Delete the kick and refilm.',
  pose_data_missing: 'This kick’s movement data can’t be read. Retry to track it again.',
  upload_failed: 'The upload didn’t finish.',
  scoring_failed: 'Scoring didn’t finish.',
  too_large: 'This clip is too large to send. Delete it and use a shorter trim.',
  invalid_request: 'The scoring service couldn’t read this kick. Update the app, then retry.',
  restored: 'This kick came from a backup without a score. Retry sends it.',
};

/** What the kick is doing, or why it failed, in the user's words. */
export function describeActivity({ kick, activity }: UnfinishedKick): string {
  return kick.errorCode ? ERROR_MESSAGES[kick.errorCode] : ACTIVITY_WORDING[activity].title;
}
