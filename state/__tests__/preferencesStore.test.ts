import { createTestServices } from '../../dev/testing/createTestServices';
import { loadPreferencesStore } from '../preferencesStore';

test('two preferences that are set at once both survive a restart', async () => {
  const services = createTestServices();
  const { setAppearance, setCountdownSeconds } = (await loadPreferencesStore(services)).getState();
  await Promise.all([setAppearance('dark'), setCountdownSeconds(10)]);

  const preferences = (await loadPreferencesStore(services)).getState();
  expect(preferences).toMatchObject({ appearance: 'dark', countdownSeconds: 10 });
});
