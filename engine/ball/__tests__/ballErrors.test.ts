import { CONTACT_MS, createPaintedClip } from './paintedClip';
import { CancelledError } from '../../../utils/cancellation';
import { followBall, isBallMissing } from '../followBall';

const DECODE_ERROR = new Error('Damaged frame');

function damageFlightFrames(frameSource) {
  const decodeFrame = (index) =>
    frameSource.timestampsMs[index] > CONTACT_MS + 300
      ? Promise.reject(DECODE_ERROR)
      : frameSource.decodeFrame(index);
  return { ...frameSource, decodeFrame };
}

describe('a flight frame that cannot be decoded', () => {
  const { kick, camera, frameSource } = createPaintedClip();

  test('does not change the base of the ball, which the checks read', async () => {
    const { base } = await followBall(kick, camera, damageFlightFrames(frameSource));
    expect(base).toEqual((await followBall(kick, camera, frameSource)).base);
  });

  test('is reported by isBallMissing, which resolves with false', async () => {
    const onBallError = jest.fn();
    const damagedSource = damageFlightFrames(frameSource);
    expect(await isBallMissing(kick, camera, damagedSource, { onBallError })).toBe(false);
    expect(onBallError).toHaveBeenCalledWith(DECODE_ERROR);
  });
});

test('isBallMissing rejects when it is cancelled', async () => {
  const { kick, camera, frameSource } = createPaintedClip();
  const options = { signal: AbortSignal.abort() };
  await expect(isBallMissing(kick, camera, frameSource, options)).rejects.toThrow(CancelledError);
});
