import { listUnclearedKicks } from './consent';
import type { Kick } from '../../schemas/kick';
import type { KickDay } from '../../schemas/kickDay';
import type { Kicker } from '../../schemas/kicker';
import type { FoundKick, Recording } from '../../schemas/recording';

/** Two contacts of one recording that are this close belong to one kick. */
const SAME_KICK_TOLERANCE_MS = 500;
/** A kicker cannot strike two balls within this time. */
const MIN_RESET_MS = 2_500;
/** A shorter time range cannot contain a plant and a swing. */
const MIN_SWING_MS = 300;

export function listRecordingKicks(
  days: readonly KickDay[],
  recording: Pick<Recording, 'id' | 'localDate'>,
): Kick[] {
  const day = days.find(({ date }) => date === recording.localDate);
  return day?.kicks.filter(({ recordingId }) => recordingId === recording.id) ?? [];
}

/** Reads every day, unlike `listRecordingKicks`, so it needs no date. */
export function searchRecordingKicks(days: readonly KickDay[], recordingId: string): Kick[] {
  return days.flatMap((day) => day.kicks.filter((kick) => kick.recordingId === recordingId));
}

/** In the time of the recording; NaN for a kick that is not tracked. */
export function getContactMs({ trimStartMs, measurements }: Kick): number {
  return trimStartMs + (measurements?.eventsMs.contact ?? NaN);
}

/** The tracked kick, among those of one recording, whose contact is at `contactMs`. */
export function findKickAt(kicks: readonly Kick[], contactMs: number): Kick | undefined {
  return kicks.find((kick) => Math.abs(getContactMs(kick) - contactMs) <= SAME_KICK_TOLERANCE_MS);
}

/** Those of `foundKicks` that are not among `savedKicks`. */
export function listNewKicks(
  foundKicks: readonly FoundKick[],
  savedKicks: readonly Kick[],
): FoundKick[] {
  return foundKicks.filter(({ contactMs }) => !findKickAt(savedKicks, contactMs));
}

/** Whether a range of the recording is outside every trim and far enough from every contact. */
function hasRoomForMissedKick({ durationMs }: Recording, kicks: readonly Kick[]): boolean {
  const coveredRanges = kicks
    .filter(({ measurements }) => measurements !== null)
    .map((kick) => ({
      startMs: Math.min(kick.trimStartMs, getContactMs(kick) - MIN_RESET_MS),
      endMs: Math.max(kick.trimEndMs, getContactMs(kick) + MIN_RESET_MS),
    }))
    .sort((a, b) => a.startMs - b.startMs);

  let coveredEndMs = 0;
  for (const { startMs, endMs } of coveredRanges) {
    if (startMs - coveredEndMs >= MIN_SWING_MS) return true;
    coveredEndMs = Math.max(coveredEndMs, endMs);
  }
  return durationMs - coveredEndMs >= MIN_SWING_MS;
}

/** False only after a finished scan, when every kick is saved and cleared, with no room for another. */
export function isRecordingNeeded(
  recording: Recording,
  days: readonly KickDay[],
  kickers: readonly Kicker[],
): boolean {
  if (recording.foundKicks === null) return true;
  const kicks = listRecordingKicks(days, recording);
  return (
    listNewKicks(recording.foundKicks, kicks).length > 0 ||
    listUnclearedKicks(kicks, kickers).length > 0 ||
    hasRoomForMissedKick(recording, kicks)
  );
}
