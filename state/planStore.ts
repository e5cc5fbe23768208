import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { DeviceStore } from './deviceStore';
import type { ProfileStore } from './profileStore';
import { generateWeeks } from '../domain/plan/generateWeeks';
import { createRecordRepository, type RecordServices } from '../repositories/recordRepository';
import { planSchema, practiceDatesSchema, type Plan } from '../schemas/plan';
import { answersSchema, type Profile } from '../schemas/profile';
import type { Services } from '../services/Services';
import type { LocalDate } from '../utils/localDate';

/** Each action changes the state only after its write succeeds, and rejects otherwise. */
export interface PlanState {
  /** Null only while there is no profile. */
  plan: Plan | null;
  /** The days ticked as practiced, in ascending order. They outlive any change to the plan. */
  practiceDates: LocalDate[];
  /** Makes today the first day of week 1. */
  startPlan(): Promise<void>;
  setPracticed(date: LocalDate, isPracticed: boolean): Promise<void>;
}

type PlanStore = StoreApi<PlanState>;

/** Follows the profile until `stopSignal` aborts. */
export async function loadPlanStore(
  services: RecordServices & Pick<Services, 'createUuid'>,
  stores: { device: DeviceStore; profile: ProfileStore },
  stopSignal: AbortSignal,
): Promise<PlanStore> {
  const planRepository = createRecordRepository(services, 'plan', planSchema);
  const practiceRepository = createRecordRepository(services, 'practiceDates', practiceDatesSchema);
  const [storedPlan, storedPracticeDates] = await Promise.all([
    planRepository.readRecord(),
    practiceRepository.readRecord(),
  ]);
  const writeMutex = new Mutex();

  const store = createStore<PlanState>((set, get) => ({
    plan: storedPlan.record,
    practiceDates: storedPracticeDates.record ?? [],

    startPlan: () =>
      writeMutex.runExclusive(async () => {
        const start = { startDate: stores.device.getState().today, isStarted: true };
        await planRepository.writeRecord({ ...selectPlan(get()), ...start });
        // Read again: edited answers can replace the weeks during the write.
        set({ plan: { ...selectPlan(get()), ...start } });
      }),

    setPracticed: (date, isPracticed) =>
      writeMutex.runExclusive(async () => {
        const otherDates = get().practiceDates.filter((otherDate) => otherDate !== date);
        const practiceDates = isPracticed ? [...otherDates, date].sort() : otherDates;
        await practiceRepository.writeRecord(practiceDates);
        set({ practiceDates });
      }),
  }));

  function applyProfile(profile: Profile | null): void {
    if (!profile) return store.setState({ plan: null });
    const { plan } = store.getState();
    const answers = answersSchema.parse(profile);
    if (plan?.profileId === profile.id && shallow(plan.answers, answers)) return;

    // The stored plan keeps its start when a damaged profile is answered again.
    const basePlan = plan ??
      storedPlan.record ?? {
        id: services.createUuid(),
        startDate: stores.device.getState().today,
        isStarted: false,
      };
    store.setState({
      plan: { ...basePlan, profileId: profile.id, answers, weeks: generateWeeks(answers) },
    });
    // If this write fails, the next launch generates the same weeks from the stored profile.
    writeMutex
      .runExclusive(() => planRepository.writeRecord(selectPlan(store.getState())))
      .catch((error) => services.crashReporter.reportError(error, 'write plan'));
  }

  applyProfile(stores.profile.getState().profile);
  const unsubscribe = stores.profile.subscribe(({ profile }) => applyProfile(profile));
  stopSignal.addEventListener('abort', unsubscribe);
  return store;
}

/** For code that runs only once a profile exists. */
export function selectPlan({ plan }: PlanState): Plan {
  if (!plan) throw new Error('selectPlan was called while plan is null.');
  return plan;
}
