import { CONTACT_MS, createPaintedClip } from './paintedClip';
import { CancelledError } from '../../../utils/cancellation';
import { followBall, isBallMissing } from '../followBall';

const DECODE_ERROR = new Error('Damaged frame');

async function analyzeDamagedClip(analyzeBall) {
  const { kick, camera, frameSource, counts } = createPaintedClip();
  const decodeFrame = (index) =>
    frameSource.timestampsMs[index] > CONTACT_MS + 300
      ? Promise.reject(DECODE_ERROR)
      : frameSource.decodeFrame(index);
  const onBallError = jest.fn();
  const result = await analyzeBall(kick, camera, { ...frameSource, decodeFrame }, { onBallError });
  return { result, onBallError, counts };
}

describe.each([
  ['followBall', followBall, expect.objectContaining({ flight: null, isMissing: false })],
  ['isBallMissing', isBallMissing, false],
])('when a flight frame cannot be decoded, %s', (_, analyzeBall, expected) => {
  test('does not find the ball missing', async () => {
    expect((await analyzeDamagedClip(analyzeBall)).result).toEqual(expected);
  });

  test('reports the error', async () => {
    expect((await analyzeDamagedClip(analyzeBall)).onBallError).toHaveBeenCalledWith(DECODE_ERROR);
  });

  test('releases every frame', async () => {
    expect((await analyzeDamagedClip(analyzeBall)).counts.alive).toBe(0);
  });
});

test('a flight frame that cannot be decoded does not change the base of the ball', async () => {
  const { kick, camera, frameSource } = createPaintedClip();
  const { base } = await followBall(kick, camera, frameSource);
  expect((await analyzeDamagedClip(followBall)).result.base).toEqual(base);
});

test('isBallMissing rejects when it is cancelled', async () => {
  const { kick, camera, frameSource } = createPaintedClip();
  const options = { signal: AbortSignal.abort() };
  await expect(isBallMissing(kick, camera, frameSource, options)).rejects.toThrow(CancelledError);
});
