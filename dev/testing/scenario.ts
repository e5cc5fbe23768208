import { seedKicks, type KickSpec } from './seedKicks';
import { TEST_ANSWERS } from './testAnswers';
import type { Answers } from '../../schemas/profile';
import type { Services } from '../../services/Services';
import { loadStores } from '../../state/loadStores';
import type { FakeClock } from '../standIns/FakeClock';
import type { FakeConnectivity } from '../standIns/FakeConnectivity';

/** The state in which the app launches. An empty scenario changes nothing. */
export interface Scenario {
  /** `prospect` has answered the questionnaire; `subscriber` has also bought a month, as a guest. */
  user?: 'prospect' | 'subscriber';
  answers?: Partial<Answers>;
  hasConsent?: boolean;
  kicks?: KickSpec[];
  /** Anything that `new Date` parses; without an offset, a time is local. */
  now?: string;
  isOnline?: boolean;
}

type ScenarioServices = Services & { clock: FakeClock; connectivity: FakeConnectivity };

async function createUser(
  services: Services,
  { user, answers, hasConsent }: Scenario,
): Promise<void> {
  const controller = new AbortController();
  const { profile, entitlement, account } = await loadStores(services, controller.signal);
  await profile.getState().saveAnswers({ ...TEST_ANSWERS, ...answers });
  if (hasConsent) await profile.getState().setUploadConsent(true);
  if (user === 'subscriber') {
    await entitlement.getState().purchaseProduct('uprights.monthly');
    await account.getState().continueAsGuest();
  }
  controller.abort();
}

/** Writes the scenario through the app's own stores. Call it before the app loads. */
export async function applyScenario(services: ScenarioServices, scenario: Scenario): Promise<void> {
  if (scenario.now) services.clock.setNow(new Date(scenario.now));
  if (scenario.user) await createUser(services, scenario);
  if (scenario.kicks) await seedKicks(services, scenario.kicks);
  if (scenario.isOnline !== undefined) services.connectivity.setOnline(scenario.isOnline);
}
