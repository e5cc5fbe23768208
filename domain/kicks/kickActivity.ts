import { needsConsent } from './consent';
import { needsTracking } from './kickStates';
import type { Kick } from '../../schemas/kick';
import type { Kicker } from '../../schemas/kicker';

/** Server errors that are not specific to a kick. They pause the upload queue, and fail no kick. */
const PAUSE_CODES = [
  'unreachable',
  'unavailable',
  'unauthenticated',
  'store_unreachable',
  'not_entitled',
  'daily_limit_reached',
  'too_many_attempts',
] as const;
export type PauseCode = (typeof PAUSE_CODES)[number];

/** What a kick that is not done is doing or waiting for. */
export type KickActivity =
  | 'tracking'
  | 'needs_foot'
  | 'needs_consent'
  | 'offline'
  | PauseCode
  | 'uploading'
  | 'scoring'
  | 'failed';

export interface UnfinishedKick {
  kick: Kick;
  activity: KickActivity;
}

interface SendConditions {
  kickers: readonly Kicker[];
  isOnline: boolean;
  pauseCode: PauseCode | null;
}

export function isPauseCode(code: string): code is PauseCode {
  return PAUSE_CODES.some((pauseCode) => pauseCode === code);
}

export function getActivity(kick: Kick, conditions: SendConditions): KickActivity {
  if (kick.status === 'failed') return 'failed';
  if (needsTracking(kick)) return 'tracking';
  if (kick.foot === null) return 'needs_foot';
  if (needsConsent(kick, conditions.kickers)) return 'needs_consent';
  if (!conditions.isOnline) return 'offline';
  // The server scores inside `submitKick`, which follows the last byte of the upload.
  return conditions.pauseCode ?? (kick.remoteJobId === null ? 'uploading' : 'scoring');
}
