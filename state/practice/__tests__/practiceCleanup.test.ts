import { startPractice } from './testPractice';
import { ClipRefusedError } from '../../../domain/clips/clipRefusal';
import { waitUntilIdle } from '../../__tests__/support/testApp';

async function listPractices({ stores }) {
  await waitUntilIdle();
  return stores.kicks.getState().days.flatMap((day) => day.practices);
}

test('a practice’s record goes with its last kick', async () => {
  const app = await startPractice();
  await app.strikeKick();
  await app.strikeKick();
  await app.endPractice();
  const [first, second] = app.listKicks();

  await app.deleteKick(first.id);
  expect(await listPractices(app)).toHaveLength(1);
  await app.deleteKick(second.id);
  expect(await listPractices(app)).toEqual([]);
});

test('a practice’s record goes with its last doubtful recording', async () => {
  const app = await startPractice();
  jest.spyOn(app.engine, 'analyzeClip').mockRejectedValue(new ClipRefusedError('body_not_visible'));
  await app.strikeKick();
  await app.endPractice();
  expect(await listPractices(app)).toHaveLength(1);

  await app.stores.recordings.getState().removeAllRecordings();
  expect(await listPractices(app)).toEqual([]);
});

test('the record of a practice that crashed before any kick goes at the next launch', async () => {
  const app = await startPractice();
  expect(await listPractices(app)).toHaveLength(1);

  app.clock.setNow(new Date('2027-01-07T12:05'));
  app.fileStore.files.clear();
  expect(await listPractices(await app.restart())).toEqual([]);
});
