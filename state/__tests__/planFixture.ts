import { createDeviceStore } from '../deviceStore';
import { loadPlanStore } from '../planStore';
import { loadProfileStore } from '../profileStore';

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
