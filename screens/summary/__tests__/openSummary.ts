import { openTab, pressButton } from '../../../dev/testing/pressControl';
import { renderApp } from '../../../dev/testing/renderApp';

/** One kick a minute, from 30 yards unless `changes` gives `distanceYd`. */
export function createSpecs(results, changes = [], hour = 16) {
  return results.map((result, index) => {
    const { distanceYd = 30, ...fields } = changes[index] ?? {};
    return {
      createdAt: `2027-01-07T${hour}:0${index}`,
      outcome: result && { result, distanceYd, hash: 'middle' },
      ...fields,
    };
  });
}

export async function openSummary(scenario, services?) {
  const app = await renderApp(
    { user: 'subscriber', hasConsent: true, now: '2027-01-07T18:00', ...scenario },
    services,
  );
  await openTab('History');
  await pressButton(/^Practice/);
  return app;
}
