// Changes to a practice's kicks, with and without video. Each rejects when its write fails.
import { listKicks } from '../../domain/kicks/kickLists';
import { findLastSpot, suggestSpot } from '../../domain/kicks/spots';
import { isFilmed, type PracticeEntry } from '../../domain/practice/entries';
import type { Kick, KickSpot } from '../../schemas/kick';
import type { Attempt, KickDay } from '../../schemas/kickDay';
import type { Kicker } from '../../schemas/kicker';
import type { OutcomeResult } from '../../schemas/terms';
import { createTimestamp, type LocalDate } from '../../utils/localDate';
import type { StoreContext } from '../loadStores';
import { moveKick, saveKickSpot } from '../tracking/flightEdits';

type EditContext = StoreContext<'kicks'>;
type AttemptOwner = Pick<Attempt, 'kickerId' | 'practiceId'>;
type EntryFilter = (entry: PracticeEntry) => boolean;

function listAttempts(entries: readonly PracticeEntry[]): PracticeEntry[] {
  return entries.filter((entry) => !isFilmed(entry));
}

/** One write for each day that holds any of `entries`. */
async function updateEntryDays(
  { kicks }: EditContext,
  entries: readonly PracticeEntry[],
  update: (day: KickDay, isTarget: EntryFilter) => Partial<KickDay>,
): Promise<void> {
  const entryIds = new Set(entries.map(({ id }) => id));
  const isTarget: EntryFilter = ({ id }) => entryIds.has(id);
  for (const date of new Set(entries.map(({ localDate }) => localDate))) {
    await kicks.getState().updateDay(date, (day) => ({ ...day, ...update(day, isTarget) }));
  }
}

export function addAttempt(
  { services, kicks }: EditContext,
  fields: AttemptOwner & Pick<Attempt, 'spot' | 'outcome'>,
): Promise<void> {
  const timestamp = createTimestamp(services.clock.getNow());
  const attempt = { ...timestamp, ...fields, id: services.createUuid() };
  return kicks
    .getState()
    .updateDay(attempt.localDate, (day) => ({ ...day, attempts: [attempt, ...day.attempts] }));
}

/** The attempt is chosen when the write runs, so that two quick calls remove two. */
export function removeNewestAttempt(
  { kicks }: EditContext,
  date: LocalDate,
  owner: AttemptOwner,
): Promise<void> {
  return kicks.getState().updateDay(date, (day) => {
    const newestAttempt = day.attempts.find(
      ({ kickerId, practiceId }) => kickerId === owner.kickerId && practiceId === owner.practiceId,
    );
    return { ...day, attempts: day.attempts.filter((attempt) => attempt !== newestAttempt) };
  });
}

function addSuggestedSpot({ kicks }: EditContext, kick: Kick): Kick {
  if (kick.spot) return kick;
  const allKicks = listKicks(kicks.getState().days);
  const ownKicks = allKicks.filter(({ kickerId }) => kickerId === kick.kickerId);
  return { ...kick, spot: suggestSpot(ownKicks, kick), spotSource: 'suggested' };
}

export function saveOutcome(
  context: EditContext,
  entries: readonly PracticeEntry[],
  outcome: OutcomeResult,
): Promise<void> {
  return updateEntryDays(context, entries, ({ kicks, attempts }, isTarget) => ({
    kicks: kicks.map((kick) =>
      isTarget(kick)
        ? { ...addSuggestedSpot(context, kick), outcome, outcomeSource: 'user' }
        : kick,
    ),
    attempts: attempts.map((attempt) => (isTarget(attempt) ? { ...attempt, outcome } : attempt)),
  }));
}

/** A hash alone leaves a detected or suggested distance unconfirmed, and refits no flight. */
export async function saveSpot(
  context: EditContext,
  entries: readonly PracticeEntry[],
  changes: Partial<KickSpot>,
): Promise<void> {
  const { distanceYd, ...hashChange } = changes;
  function applyHash(storedKick: Kick): Kick {
    const kick = addSuggestedSpot(context, storedKick);
    return { ...kick, spot: { ...findLastSpot([kick]), ...hashChange } };
  }

  await updateEntryDays(context, entries, ({ kicks, attempts }, isTarget) => ({
    kicks: kicks.map((kick) => (isTarget(kick) ? applyHash(kick) : kick)),
    attempts: attempts.map((attempt) =>
      isTarget(attempt) ? { ...attempt, spot: { ...attempt.spot, ...changes } } : attempt,
    ),
  }));
  if (distanceYd === undefined) return;
  for (const { id } of entries.filter(isFilmed)) await saveKickSpot(context, id, { distanceYd });
}

export async function moveEntries(
  context: EditContext,
  entries: readonly PracticeEntry[],
  kicker: Kicker,
): Promise<void> {
  for (const { id } of entries.filter(isFilmed)) await moveKick(context, id, kicker);
  await updateEntryDays(context, entries, ({ attempts }, isTarget) => ({
    attempts: attempts.map((attempt) =>
      isTarget(attempt) ? { ...attempt, kickerId: kicker.id } : attempt,
    ),
  }));
}

export async function deleteEntries(
  context: EditContext,
  entries: readonly PracticeEntry[],
): Promise<void> {
  await context.kicks.getState().deleteKicks(entries.filter(isFilmed).map(({ id }) => id));
  await updateEntryDays(context, listAttempts(entries), ({ attempts }, isTarget) => ({
    attempts: attempts.filter((attempt) => !isTarget(attempt)),
  }));
}
