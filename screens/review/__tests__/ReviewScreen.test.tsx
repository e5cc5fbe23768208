import { act, screen } from '@testing-library/react-native';

import { createTestAnalysis } from '../../../dev/testing/createTestAnalysis';
import { dragSlider } from '../../../dev/testing/dragSlider';
import { createdPlayers } from '../../../dev/testing/fakeExpoVideo';
import { pressButton, selectOption } from '../../../dev/testing/pressControl';
import { openReview } from '../../__tests__/openReview';

const getChip = (name) => screen.getByRole('radio', { name });

test('the review opens at contact', async () => {
  await openReview();
  expect(getChip('Contact')).toBeChecked();
});

test('a phase chip seeks the video to that phase', async () => {
  await openReview();
  await selectOption('Backswing');
  expect(createdPlayers.at(-1).currentTime).toBeCloseTo(0.6, 2);
});

test('dragging the scrubber pauses the video and seeks it', async () => {
  await openReview();
  await pressButton('Play');
  await dragSlider('Video position', { width: 350, x: 1 });
  expect(createdPlayers.at(-1)).toMatchObject({
    playing: false,
    currentTime: expect.closeTo(0, 2),
  });
});

test('a frame step shows that frame’s angles', async () => {
  await openReview();
  await pressButton('Previous frame');
  expect(screen.getByLabelText('Kicking knee: 130°')).toBeVisible();
});

test('an angle with a hidden joint shows a dash', async () => {
  const analysis = createTestAnalysis();
  delete analysis.frames[4].angles.plant_knee;
  await openReview({ analysis });
  expect(screen.getByLabelText('Plant knee: not visible')).toHaveTextContent(/—/);
});

test('the video plays at the chosen speed', async () => {
  await openReview();
  await selectOption('Quarter speed');
  await pressButton('Play');
  expect(createdPlayers.at(-1)).toMatchObject({ playing: true, playbackRate: 0.25 });
});

test('the phase follows the video as it plays', async () => {
  await openReview();
  await pressButton('Play');
  act(() => createdPlayers.at(-1).emit('timeUpdate', { currentTime: 1.01 }));
  expect(getChip('Follow-through')).toBeChecked();
});

test('a kick whose video is gone keeps its scores', async () => {
  await openReview({ videoUri: undefined });
  expect(screen.getByText('The video is no longer on this phone')).toBeVisible();
  expect(screen.getByLabelText('Overall score 80 out of 100')).toBeVisible();
});

test('a kick that waits for a connection can be reviewed', async () => {
  await openReview({ status: 'uploading' }, { isOnline: false });
  expect(screen.getByText('Waiting for connection')).toBeVisible();
  expect(screen.getByLabelText('Kicking knee: 115°')).toBeVisible();
});

test('Retry scores a failed kick', async () => {
  await openReview({ status: 'failed' });
  await pressButton('Retry');
  expect(await screen.findByLabelText(/^Overall score/)).toBeVisible();
});

test.each([
  [20, 0],
  [45, 1],
])('a camera %d° off the line gets %d warnings', async (cameraAngleDeg, warningCount) => {
  const analysis = createTestAnalysis();
  analysis.readouts.cameraAngleDeg = cameraAngleDeg;
  await openReview({ analysis });
  expect(screen.queryAllByText('The camera was off to the side')).toHaveLength(warningCount);
});

test('straight-on targets are marked as provisional', async () => {
  await openReview({ status: 'uploading' }, { answers: { style: 'straight_on' } });
  expect(await screen.findByText(/Straight-on targets are provisional/)).toBeVisible();
});

test('a confirmed Delete removes the kick', async () => {
  await openReview();
  await pressButton('Delete');
  await pressButton('Delete kick');
  expect(screen.getByRole('button', { name: 'New kick' })).toBeVisible();
  expect(screen.queryByText(/4:05 PM/)).toBeNull();
});

test('the cue under the angles follows the phase', async () => {
  await openReview();
  expect(screen.queryByText('Backswing height:')).toBeNull();
  await selectOption('Backswing');
  expect(screen.getByText('Backswing height:')).toBeVisible();
});

test('New kick is available while a score waits', async () => {
  await openReview({ status: 'uploading' }, { isOnline: false });
  await pressButton('New kick');
  expect(screen.getByRole('heading', { name: 'New kick' })).toBeVisible();
});

test('a kick is not shown as damaged while its files are being deleted', async () => {
  const { fileStore } = await openReview();
  jest.spyOn(fileStore, 'removePath').mockReturnValue(new Promise(() => {}));
  await pressButton('Delete');
  await pressButton('Delete kick');
  expect(screen.queryByRole('heading', { name: 'Analysis' })).toBeNull();
});
