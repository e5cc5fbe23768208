import type { KickContext } from './KickContext';
import { diagnoseError } from './kickFailure';
import type { KickRecords } from './KickRecords';
import { selectQueueCapacity } from './selectors';
import type { TimeRange } from '../../domain/clips/clipLimits';
import { createDraftKick, transitionKick } from '../../domain/kicks/kickStates';
import type { Kick } from '../../schemas/kick';

/** Rounding down keeps a range inside its clip, and the frame at its start inside the range. */
function toWholeMilliseconds({ startMs, endMs }: TimeRange): TimeRange {
  return { startMs: Math.floor(startMs), endMs: Math.floor(endMs) };
}

function hasRange(kick: Kick, { startMs, endMs }: TimeRange): boolean {
  return kick.trimStartMs === startMs && kick.trimEndMs === endMs;
}

/** Overlap alone is not enough: the trims of two kicks in quick succession can overlap. */
function isSameSwing(kick: Kick, { startMs, endMs }: TimeRange): boolean {
  const midpointMs = (kick.trimEndMs - kick.trimStartMs) / 2;
  const contactMs = kick.trimStartMs + (kick.measurements?.eventsMs.contact ?? midpointMs);
  return startMs <= contactMs && contactMs < endMs;
}

/** Resolves with the id of each range's kick, or null for a range past the daily limit. */
export async function createRangeKicks(
  { services, data, device }: KickContext,
  records: KickRecords,
  recordingId: string,
  requestedRanges: TimeRange[],
): Promise<(string | null)[]> {
  const ranges = requestedRanges.map(toWholeMilliseconds);
  const listRecordingKicks = (): Kick[] =>
    Object.values(data.getState().kicksById).filter(
      (kick): kick is Kick => kick?.recordingId === recordingId,
    );

  for (const kick of listRecordingKicks()) {
    const isUnsent = kick.status === 'failed' || (kick.status !== 'done' && !kick.remoteJobId);
    const isReused = ranges.some((range) => hasRange(kick, range));
    if (isUnsent && !isReused && ranges.some((range) => isSameSwing(kick, range))) {
      await records.deleteKick(kick.id);
    }
  }

  async function createKick(range: TimeRange, createdAt: Date): Promise<string | null> {
    if (selectQueueCapacity(data.getState(), device.getState().today) === 0) return null;
    const id = services.createUuid();
    const draft = createDraftKick({ id, createdAt, recordingId, range });
    try {
      await records.addKick(transitionKick(draft, 'confirm_trim'));
    } catch (error) {
      await records.failKick(id, await diagnoseError(services, error, 'tracking_failed'));
    }
    return id;
  }

  const nowMs = services.clock.getNow().getTime();
  const kickIds: (string | null)[] = [];
  for (const range of ranges) {
    const existingKick = listRecordingKicks().find((kick) => hasRange(kick, range));
    // A millisecond apart, so that the kicks sort in the order of `ranges`.
    kickIds.push(existingKick?.id ?? (await createKick(range, new Date(nowMs + kickIds.length))));
  }
  return kickIds;
}
