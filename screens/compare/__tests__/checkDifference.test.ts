import { describeDifference } from '../checkDifference';

const CHECK_KEY = 'follow_through_height';

function createValues(value, gap = null) {
  return { measured: { [CHECK_KEY]: value }, evidence: { [CHECK_KEY]: { expectedError: 8, gap } } };
}

test('a difference beyond the measurement error has a direction', () => {
  expect(describeDifference(CHECK_KEY, createValues(60), createValues(130))).toMatchObject({
    amount: '−70%',
    description: 'This kick: lower',
  });
});

test('a difference within the measurement error has none', () => {
  expect(describeDifference(CHECK_KEY, createValues(70), createValues(60))).toMatchObject({
    amount: '+10%',
    description: 'Too close to tell apart',
  });
});

test('a check that lacks evidence in either kick is not compared', () => {
  const difference = describeDifference(
    CHECK_KEY,
    createValues(60),
    createValues(130, 'frames_missing'),
  );
  expect(difference).toMatchObject({ amount: '—', isMeasurable: false });
});

test('with a height, the difference is in inches', () => {
  expect(describeDifference(CHECK_KEY, createValues(100), createValues(0), 72).amount).toBe(
    '+35\u00A0in',
  );
});
