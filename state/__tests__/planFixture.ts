import { randomUUID } from 'node:crypto';

import { FakeClock } from '../../dev/standIns/FakeClock';
import { InMemoryCrashReporter } from '../../dev/standIns/InMemoryCrashReporter';
import { InMemoryKeyValueStore } from '../../dev/standIns/InMemoryKeyValueStore';
import { createDeviceStore } from '../deviceStore';
import { loadPlanStore } from '../planStore';
import { loadProfileStore } from '../profileStore';

export const ANSWERS = {
  foot: 'right',
  level: 'high_school',
  style: 'soccer',
  makeRangeYd: 40,
  mainIssue: 'accuracy',
  daysPerWeek: 3,
};

export function createPlanServices(now) {
  return {
    clock: new FakeClock(now),
    connectivity: { subscribe: () => () => {} },
    crashReporter: new InMemoryCrashReporter(),
    createUuid: randomUUID,
    keyValueStore: new InMemoryKeyValueStore(),
  };
}

/** Loads the stores as a launch does, runs `session`, and stops them. */
export async function runSession(services, session) {
  const controller = new AbortController();
  const device = createDeviceStore(services, controller.signal);
  const profile = await loadProfileStore(services);
  const plan = await loadPlanStore(services, { device, profile }, controller.signal);
  try {
    return await session({ device, profile, plan });
  } finally {
    controller.abort();
  }
}
