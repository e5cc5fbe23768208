import { seedAttempts, type AttemptSpec } from './seedAttempts';
import { seedKicks, type KickSpec } from './seedKicks';
import { TEST_ANSWERS } from './testAnswers';
import type { Answers } from '../../schemas/profile';
import type { Services } from '../../services/Services';
import { selectKicker } from '../../state/kickerStore';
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
  /** Kicks that were charted without video. */
  attempts?: AttemptSpec[];
  /** Anything that `new Date` parses; without an offset, a time is local. */
  now?: string;
  isOnline?: boolean;
}

type ScenarioServices = Services & { clock: FakeClock; connectivity: FakeConnectivity };

/** Resolves with the kicker's id. */
async function createUser(
  services: Services,
  { user, answers, hasConsent }: Scenario,
): Promise<string> {
  const controller = new AbortController();
  const { kickers, entitlement, account } = await loadStores(services, controller.signal);
  const { addKicker, saveAnswers, setConsent, activeKickerId } = kickers.getState();
  await (activeKickerId ? saveAnswers : addKicker)({ ...TEST_ANSWERS, ...answers });
  const kicker = selectKicker(kickers.getState());
  if (hasConsent) await setConsent(kicker.id, kicker.answers.level);
  if (user === 'subscriber') {
    await entitlement.getState().purchaseProduct('uprights.monthly');
    await account.getState().continueAsGuest();
  }
  controller.abort();
  return kicker.id;
}

/** Writes the scenario through the app's own stores. Call it before the app loads. */
export async function applyScenario(services: ScenarioServices, scenario: Scenario): Promise<void> {
  if (scenario.now) services.clock.setNow(new Date(scenario.now));
  const kickerId = scenario.user && (await createUser(services, scenario));
  await seedKicks(
    services,
    scenario.kicks?.map((spec) => ({ kickerId, answers: scenario.answers, ...spec })) ?? [],
  );
  await seedAttempts(services, scenario.attempts?.map((spec) => ({ kickerId, ...spec })) ?? []);
  if (scenario.isOnline !== undefined) services.connectivity.setOnline(scenario.isOnline);
}
