import { createTestAnalysis } from '../../../dev/testing/createTestAnalysis';
import { TEST_ANSWERS } from '../../../dev/testing/testAnswers';
import { flightSchema } from '../../../schemas/flight';
import { applyAnalysis, retryFailedKick, transitionKick } from '../kickStates';

const DRAFT = { id: 'kick', status: 'draft', errorCode: null, measurements: null };

test('a kick passes through tracking, uploading and scoring to done', () => {
  let kick = DRAFT;
  const statuses = ['confirm_trim', 'clear_for_upload', 'accept_upload', 'receive_result'].map(
    (event) => (kick = transitionKick(kick, event)).status,
  );
  expect(statuses).toEqual(['tracking', 'uploading', 'scoring', 'done']);
});

test.each(['draft', 'tracking', 'uploading', 'scoring'])('a %s kick can fail', (status) => {
  expect(transitionKick({ ...DRAFT, status }, 'fail').status).toBe('failed');
});

test.each([
  ['tracking', 'receive_result'],
  ['done', 'receive_result'],
  ['done', 'fail'],
])('a %s kick refuses %s', (status, event) => {
  expect(() => transitionKick({ ...DRAFT, status }, event)).toThrow(event);
});

test.each([
  ['uploading', 'with', {}],
  ['tracking', 'without', null],
])('Retry goes back to %s %s pose data, and clears the error', (status, _, measurements) => {
  const kick = { ...DRAFT, status: 'failed', errorCode: 'storage_full', measurements };
  expect(retryFailedKick(kick)).toMatchObject({ status, errorCode: null });
});

test.each([
  ['fills in an empty outcome', { outcome: null, outcomeSource: null }, 'good'],
  ['keeps the user’s outcome', { outcome: 'short', outcomeSource: 'user' }, 'short'],
  ['keeps an outcome that the user cleared', { outcome: null, outcomeSource: 'user' }, null],
])('a detected result %s', (_, fields, expectedOutcome) => {
  const unknownFlight = Object.fromEntries(flightSchema.keyof().options.map((key) => [key, null]));
  const analysis = createTestAnalysis({ flight: { ...unknownFlight, result: 'good' } });

  expect(applyAnalysis({ ...DRAFT, answers: TEST_ANSWERS, ...fields }, analysis).outcome).toBe(
    expectedOutcome,
  );
});
