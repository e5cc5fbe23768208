import { createTestServices } from '../../dev/testing/createTestServices';
import { TEST_ANSWERS } from '../../dev/testing/testAnswers';
import { loadProfileStore } from '../profileStore';

test('edited answers keep the consent across a restart', async () => {
  const services = createTestServices();
  const { saveAnswers, setUploadConsent } = (await loadProfileStore(services)).getState();
  await saveAnswers(TEST_ANSWERS);
  await Promise.all([setUploadConsent(true), saveAnswers({ ...TEST_ANSWERS, foot: 'left' })]);

  const { profile } = (await loadProfileStore(services)).getState();
  expect(profile).toMatchObject({ foot: 'left', uploadConsentAt: expect.any(String) });
});

test('a failed write leaves the state unchanged', async () => {
  const services = createTestServices();
  const store = await loadProfileStore(services);
  jest.spyOn(services.keyValueStore, 'setItem').mockRejectedValue(new Error('disk full'));

  await expect(store.getState().saveAnswers(TEST_ANSWERS)).rejects.toThrow('disk full');
  expect(store.getState().profile).toBeNull();
});

describe('a damaged profile', () => {
  const DAMAGED_TEXT = '{"formatVersion":1,"rec';

  async function loadDamagedProfile() {
    const services = createTestServices();
    await services.keyValueStore.setItem('profile', DAMAGED_TEXT);
    return { services, store: await loadProfileStore(services) };
  }

  test('is reported', async () => {
    const { services, store } = await loadDamagedProfile();
    expect(store.getState().isDamaged).toBe(true);
    expect(services.crashReporter.reports).toHaveLength(1);
  });

  test('is kept when new answers replace it', async () => {
    const { services, store } = await loadDamagedProfile();
    await store.getState().saveAnswers(TEST_ANSWERS);
    expect([...services.keyValueStore.entries.values()]).toContain(DAMAGED_TEXT);
  });
});
