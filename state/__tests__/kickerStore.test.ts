import { createTestServices } from '../../dev/testing/createTestServices';
import { TEST_ANSWERS } from '../../dev/testing/testAnswers';
import { loadKickerStore, selectKicker } from '../kickerStore';

let services;
let store;

beforeEach(async () => {
  services = createTestServices();
  services.clock.setNow(new Date(2027, 2, 1, 12));
  store = await loadKickerStore(services);
  await store.getState().addKicker(TEST_ANSWERS);
});

async function readStoredKicker() {
  return selectKicker((await loadKickerStore(services)).getState());
}

test('a restart on a later day loads the same kicker and plan', async () => {
  services.clock.setNow(new Date(2027, 2, 20));
  expect(await readStoredKicker()).toEqual(selectKicker(store.getState()));
});

test('edited answers rebuild the weeks and keep the start date and ticked days', async () => {
  await store.getState().setPracticed('2027-03-01', true);
  services.clock.setNow(new Date(2027, 2, 20));
  await store.getState().saveAnswers({ mainIssue: 'distance' });

  const { plan, practiceDates } = await readStoredKicker();
  expect(plan.weeks[0].focusPhase).toBe('backswing');
  expect(plan.startDate).toBe('2027-03-01');
  expect(practiceDates).toEqual(['2027-03-01']);
});

test('answers that are edited while consent is given keep that consent', async () => {
  const { activeKickerId, saveAnswers, setConsent } = store.getState();
  await Promise.all([setConsent(activeKickerId, 'youth'), saveAnswers({ foot: 'left' })]);

  expect(await readStoredKicker()).toMatchObject({
    answers: { foot: 'left' },
    consent: { level: 'youth' },
  });
});

test('concurrent ticks are all stored, once each and in order', async () => {
  const dates = ['2027-03-03', '2027-03-01', '2027-03-03'];
  await Promise.all(dates.map((date) => store.getState().setPracticed(date, true)));

  expect((await readStoredKicker()).practiceDates).toEqual(['2027-03-01', '2027-03-03']);
});

test('an unticked day is removed', async () => {
  await store.getState().setPracticed('2027-03-01', true);
  await store.getState().setPracticed('2027-03-01', false);

  expect((await readStoredKicker()).practiceDates).toEqual([]);
});

test('a failed write leaves the state unchanged', async () => {
  jest.spyOn(services.keyValueStore, 'setItem').mockRejectedValue(new Error('disk full'));

  await expect(store.getState().saveAnswers({ foot: 'left' })).rejects.toThrow('disk full');
  expect(selectKicker(store.getState()).answers).toEqual(TEST_ANSWERS);
});

describe('a damaged record', () => {
  const DAMAGED_TEXT = '{"formatVersion":2,"rec';

  beforeEach(async () => {
    await services.keyValueStore.setItem('kickers', DAMAGED_TEXT);
    store = await loadKickerStore(services);
  });

  test('is reported', () => {
    expect(store.getState().isDamaged).toBe(true);
    expect(services.crashReporter.reports).toHaveLength(1);
  });

  test('is kept when new answers replace it', async () => {
    await store.getState().addKicker(TEST_ANSWERS);
    expect([...services.keyValueStore.entries.values()]).toContain(DAMAGED_TEXT);
  });
});
