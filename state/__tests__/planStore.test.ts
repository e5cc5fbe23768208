import { runSession } from './planFixture';
import { createTestServices } from '../../dev/testing/createTestServices';
import { TEST_ANSWERS } from '../../dev/testing/testAnswers';

let services;

beforeEach(() => {
  services = createTestServices();
  services.clock.setNow(new Date(2027, 2, 1, 12));
});

function readPlanState() {
  return runSession(services, ({ plan }) => plan.getState());
}

function saveAnswers(changes = {}) {
  return runSession(services, ({ profile }) =>
    profile.getState().saveAnswers({ ...TEST_ANSWERS, ...changes }),
  );
}

function setPracticed(date, isPracticed) {
  return runSession(services, ({ plan }) => plan.getState().setPracticed(date, isPracticed));
}

test('there is no plan without a profile', async () => {
  expect((await readPlanState()).plan).toBeNull();
});

test('a later subscriber to the profile already finds the plan', () =>
  runSession(services, async ({ profile, plan }) => {
    const weekCounts = [];
    profile.subscribe(() => weekCounts.push(plan.getState().plan?.weeks.length));
    await profile.getState().saveAnswers(TEST_ANSWERS);
    expect(weekCounts).toEqual([12]);
  }));

test('a restart on a later day loads the same plan', async () => {
  await saveAnswers();
  const expectedPlan = (await readPlanState()).plan;
  services.clock.setNow(new Date(2027, 2, 20));
  expect((await readPlanState()).plan).toEqual(expectedPlan);
});

test('edited answers rebuild the weeks and keep the start date and ticked days', async () => {
  await saveAnswers();
  await setPracticed('2027-03-01', true);
  services.clock.setNow(new Date(2027, 2, 20));
  await saveAnswers({ mainIssue: 'distance' });

  const { plan, practiceDates } = await readPlanState();
  expect(plan.weeks[0].focusPhase).toBe('backswing');
  expect(plan.startDate).toBe('2027-03-01');
  expect(practiceDates).toEqual(['2027-03-01']);
});

test('a consent change leaves the state untouched', () =>
  runSession(services, async ({ profile, plan }) => {
    await profile.getState().saveAnswers(TEST_ANSWERS);
    const expectedState = plan.getState();
    await profile.getState().setUploadConsent(true);
    expect(plan.getState()).toBe(expectedState);
  }));

test('a launch rebuilds a stored plan that missed an edit of the answers', async () => {
  await saveAnswers();
  await readPlanState();
  const staleText = services.keyValueStore.entries.get('plan');
  await saveAnswers({ mainIssue: 'contact' });
  await readPlanState();
  services.keyValueStore.entries.set('plan', staleText);

  expect((await readPlanState()).plan.weeks[0].focusPhase).toBe('contact');
});

test('a damaged plan is rebuilt, and its text is kept', async () => {
  await saveAnswers();
  await readPlanState();
  services.keyValueStore.entries.set('plan', '{"weeks');
  await setPracticed('2027-03-01', true);

  expect((await readPlanState()).plan.weeks).toHaveLength(12);
  expect([...services.keyValueStore.entries.values()]).toContain('{"weeks');
});

test('answering again after a damaged profile keeps the start date', async () => {
  await saveAnswers();
  services.keyValueStore.entries.set('profile', '{');
  services.clock.setNow(new Date(2027, 2, 20));
  await saveAnswers();
  expect((await readPlanState()).plan.startDate).toBe('2027-03-01');
});

test('concurrent ticks are all stored, once each and in order', async () => {
  await runSession(services, ({ plan }) =>
    Promise.all(
      ['2027-03-03', '2027-03-01', '2027-03-03'].map((date) =>
        plan.getState().setPracticed(date, true),
      ),
    ),
  );
  expect((await readPlanState()).practiceDates).toEqual(['2027-03-01', '2027-03-03']);
});

test('an unticked day is removed', async () => {
  await setPracticed('2027-03-01', true);
  await setPracticed('2027-03-01', false);
  expect((await readPlanState()).practiceDates).toEqual([]);
});
