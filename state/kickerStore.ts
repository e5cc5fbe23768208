import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { normalizeName } from '../domain/kickers/kickerNames';
import { findKicker } from '../domain/kicks/ownership';
import { generateWeeks } from '../domain/plan/generateWeeks';
import { createRecordRepository, type RecordServices } from '../repositories/recordRepository';
import { rosterSchema, type Kicker, type Roster } from '../schemas/kicker';
import type { KickerAnswers } from '../schemas/profile';
import type { Level } from '../schemas/terms';
import type { Services } from '../services/Services';
import { toLocalDate, type LocalDate } from '../utils/localDate';

type KickerUpdate = (kicker: Kicker) => Partial<Kicker>;

/** Each action changes the state only after its write succeeds, and rejects otherwise. */
export interface KickerState extends Roster {
  /** True when the stored kickers could not be read, so that the user must answer again. */
  isDamaged: boolean;
  /** Makes the new kicker the active one. */
  addKicker(answers: KickerAnswers, name?: string): Promise<void>;
  switchKicker(kickerId: string): Promise<void>;
  renameKicker(kickerId: string, name: string): Promise<void>;
  /** Commits the changes that `update` returns. Calls run one at a time. */
  updateRoster(update: (roster: Roster) => Partial<Roster>): Promise<void>;
  /** Records consent that was given for `level`. Null withdraws it. */
  setConsent(
    kickerId: string,
    level: Level | null,
    scope?: { coversPractice: boolean },
  ): Promise<void>;

  // These change the active kicker.
  /** Generates the plan's weeks again, and keeps its start. */
  saveAnswers(changes: Partial<KickerAnswers>): Promise<void>;
  /** Makes today the first day of week 1. */
  startPlan(): Promise<void>;
  acknowledgeRound(roundNo: number): Promise<void>;
  setPracticed(date: LocalDate, isPracticed: boolean): Promise<void>;
}

export type KickerStore = StoreApi<KickerState>;

/** For code that runs only once the questionnaire is answered. */
export function selectKicker(roster: Roster, kickerId = roster.activeKickerId): Kicker {
  const kicker = findKicker(roster.kickers, kickerId);
  if (!kicker) throw new Error('selectKicker was called while kickers is empty.');
  return kicker;
}

export async function loadKickerStore(
  services: RecordServices & Pick<Services, 'createUuid'>,
): Promise<KickerStore> {
  const { clock, createUuid } = services;
  const repository = createRecordRepository(services, 'kickers', rosterSchema);
  const { record, isDamaged } = await repository.readRecord();
  const writeMutex = new Mutex();

  return createStore<KickerState>((set, get) => {
    const updateRoster = (update: (roster: Roster) => Partial<Roster>): Promise<void> =>
      writeMutex.runExclusive(async () => {
        const changes = update(get());
        await repository.writeRecord({ ...get(), ...changes });
        set({ ...changes, isDamaged: false });
      });

    const updateKicker = (kickerId: string, update: KickerUpdate): Promise<void> =>
      updateRoster(({ kickers }) => ({
        kickers: kickers.map((kicker) =>
          kicker.id === kickerId ? { ...kicker, ...update(kicker) } : kicker,
        ),
      }));

    const updateActiveKicker = (update: KickerUpdate): Promise<void> =>
      updateKicker(selectKicker(get()).id, update);

    return {
      ...(record ?? { kickers: [], activeKickerId: null }),
      isDamaged,
      updateRoster,
      switchKicker: (activeKickerId) => updateRoster(() => ({ activeKickerId })),
      renameKicker: (kickerId, name) =>
        updateKicker(kickerId, () => ({ name: normalizeName(name) })),

      addKicker(answers, name = '') {
        const now = clock.getNow();
        const kicker: Kicker = {
          id: createUuid(),
          createdAt: now.toISOString(),
          name: normalizeName(name),
          answers,
          plan: { startDate: toLocalDate(now), isStarted: false, weeks: generateWeeks(answers) },
          practiceDates: [],
          consent: null,
        };
        return updateRoster(({ kickers }) => ({
          kickers: [...kickers, kicker],
          activeKickerId: kicker.id,
        }));
      },

      setConsent: (kickerId, level, scope) =>
        updateKicker(kickerId, () => ({
          consent: level && { agreedAt: clock.getNow().toISOString(), level, ...scope },
        })),

      saveAnswers: (changes) =>
        updateActiveKicker((kicker) => {
          const answers = { ...kicker.answers, ...changes };
          return { answers, plan: { ...kicker.plan, weeks: generateWeeks(answers) } };
        }),

      startPlan: () =>
        updateActiveKicker(({ plan }) => ({
          plan: { weeks: plan.weeks, startDate: toLocalDate(clock.getNow()), isStarted: true },
        })),

      acknowledgeRound: (acknowledgedRoundNo) =>
        updateActiveKicker(({ plan }) => ({ plan: { ...plan, acknowledgedRoundNo } })),

      setPracticed: (date, isPracticed) =>
        updateActiveKicker(({ practiceDates }) => {
          const otherDates = practiceDates.filter((otherDate) => otherDate !== date);
          return { practiceDates: isPracticed ? [...otherDates, date].sort() : otherDates };
        }),
    };
  });
}
