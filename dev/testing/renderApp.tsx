import { render, waitFor, screen } from '@testing-library/react-native';

import { createTestServices, type TestServices } from './createTestServices';
import { applyScenario, type Scenario } from './scenario';
import { App } from '../../App';

/** Launches the whole app as native components. Pass `services` again to launch a second time. */
export async function renderApp(
  scenario: Scenario = {},
  services: TestServices = createTestServices(),
): Promise<TestServices> {
  await applyScenario(services, scenario);
  render(<App services={services} />);
  await waitFor(() => {
    if (screen.toJSON() === null) throw new Error('App has not finished loading its stores.');
  });
  return services;
}
