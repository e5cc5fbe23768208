import { act, render, screen } from '@testing-library/react-native';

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
  await act(async () => {});
  await screen.findAllByRole('heading');
  return services;
}
