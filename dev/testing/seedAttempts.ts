import type { KickSpec } from './seedKicks';
import { readDay, writeDay, type DayServices } from '../../repositories/dayRepository';
import type { Attempt } from '../../schemas/kickDay';
import { createTimestamp } from '../../utils/localDate';

export type AttemptSpec = Required<Pick<KickSpec, 'createdAt' | 'outcome'>> &
  Pick<KickSpec, 'kickerId' | 'practiceId'>;

/** Call it before the stores load. `specs` is oldest first. */
export async function seedAttempts(services: DayServices, specs: AttemptSpec[]): Promise<void> {
  for (const { createdAt, outcome, kickerId = '', practiceId } of specs) {
    const { result, ...spot } = outcome;
    const attempt: Attempt = {
      ...createTimestamp(new Date(createdAt)),
      id: services.createUuid(),
      kickerId,
      practiceId,
      spot,
      outcome: result,
    };
    const day = await readDay(services, attempt.localDate);
    await writeDay(services, { ...day, attempts: [attempt, ...day.attempts] });
  }
}
