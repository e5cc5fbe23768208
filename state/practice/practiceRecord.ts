import { listKicks } from '../../domain/kicks/kickLists';
import type { Practice } from '../../schemas/kickDay';
import { createTimestamp } from '../../utils/localDate';
import type { StoreContext } from '../loadStores';

type PracticeContext = StoreContext<'kicks' | 'recordings'>;

export async function openPractice({ services, kicks }: PracticeContext): Promise<Practice> {
  const practice = {
    ...createTimestamp(services.clock.getNow()),
    id: services.createUuid(),
    endedAt: null,
  };
  await kicks
    .getState()
    .updateDay(practice.localDate, (day) => ({ ...day, practices: [practice, ...day.practices] }));
  return practice;
}

export function hasFootage({ kicks, recordings }: PracticeContext, { id }: Practice): boolean {
  const isOfPractice = ({ practiceId }: { practiceId?: string }): boolean => practiceId === id;
  return (
    recordings.getState().recordings.some(isOfPractice) ||
    listKicks(kicks.getState().days).some(isOfPractice)
  );
}

/** Records the end of the practice, or removes a practice in which nothing was filmed. */
export function closePractice(
  context: PracticeContext,
  practice: Practice,
  endReason: Practice['endReason'],
): Promise<void> {
  const endedAt = context.services.clock.getNow().toISOString();
  const isKept = hasFootage(context, practice);
  return context.kicks.getState().updateDay(practice.localDate, (day) => ({
    ...day,
    practices: day.practices
      .filter(({ id }) => isKept || id !== practice.id)
      .map((other) => (other.id === practice.id ? { ...other, endedAt, endReason } : other)),
  }));
}
