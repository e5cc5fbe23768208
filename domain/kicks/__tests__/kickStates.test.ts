import { createDraftKick, retryFailedKick, transitionKick } from '../kickStates';

const DRAFT = createDraftKick({
  id: 'kick',
  createdAt: new Date('2027-01-07T12:00'),
  recordingId: 'recording',
  range: { startMs: 0, endMs: 2000 },
});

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
