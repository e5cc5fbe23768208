import { seedAttempts, type AttemptSpec } from './seedAttempts';
import { seedKicks, type KickSpec } from './seedKicks';
import { TEST_ANSWERS } from './testAnswers';
import type { Answers } from '../../schemas/profile';
import type { Services } from '../../services/Services';
import { selectKicker } from '../../state/kickerStore';
import { loadStores } from '../../state/loadStores';
import type { FakeClock } from '../standIns/FakeClock';
import type { FakeConnectivity } from '../standIns/FakeConnectivity';

interface KickerScenario {
  name?: string;
  answers?: Partial<Answers>;
  hasConsent?: boolean;
  kicks?: KickSpec[];
  /** Kicks that were charted without video. */
  attempts?: AttemptSpec[];
}

/** The state in which the app launches, with its active kicker. An empty one changes nothing. */
export interface Scenario extends KickerScenario {
  /** `prospect` has answered the questionnaire; `subscriber` has also bought a month, as a guest. */
  user?: 'prospect' | 'subscriber';
  otherKickers?: KickerScenario[];
  /** Anything that `new Date` parses; without an offset, a time is local. */
  now?: string;
  isOnline?: boolean;
}

type ScenarioServices = Services & { clock: FakeClock; connectivity: FakeConnectivity };

/** Resolves with the id of the active kicker, and then those of `otherKickers`. */
async function createUser(services: Services, scenario: Scenario): Promise<string[]> {
  const controller = new AbortController();
  const { kickers, entitlement, account } = await loadStores(services, controller.signal);
  const { addKicker, saveAnswers, setConsent, switchKicker, activeKickerId } = kickers.getState();
  const kickerIds: string[] = [];
  for (const spec of [scenario, ...(scenario.otherKickers ?? [])]) {
    const answers = { ...TEST_ANSWERS, ...spec.answers };
    await (activeKickerId && spec === scenario
      ? saveAnswers(answers)
      : addKicker(answers, spec.name));
    const { id } = selectKicker(kickers.getState());
    if (spec.hasConsent) await setConsent(id, answers.level);
    kickerIds.push(id);
  }
  await switchKicker(kickerIds[0]);
  if (scenario.user === 'subscriber') {
    await entitlement.getState().purchaseProduct('uprights.monthly');
    await account.getState().continueAsGuest();
  }
  controller.abort();
  return kickerIds;
}

/** Writes the scenario through the app's own stores. Call it before the app loads. */
export async function applyScenario(services: ScenarioServices, scenario: Scenario): Promise<void> {
  if (scenario.now) services.clock.setNow(new Date(scenario.now));
  const kickerIds = scenario.user ? await createUser(services, scenario) : [];
  for (const [index, spec] of [scenario, ...(scenario.otherKickers ?? [])].entries()) {
    const { answers, kicks = [], attempts = [] } = spec;
    const kickerId = kickerIds[index];
    await seedKicks(
      services,
      kicks.map((kick) => ({ kickerId, answers, ...kick })),
    );
    await seedAttempts(
      services,
      attempts.map((attempt) => ({ kickerId, ...attempt })),
    );
  }
  if (scenario.isOnline !== undefined) services.connectivity.setOnline(scenario.isOnline);
}
