import { CONTACT_MS, createBall, createPaintedClip, projectPoint, WHITE } from './paintedClip';
import { computeDistance } from '../../../utils/geometry';
import { followBall } from '../followBall';
import { createFrameCache } from '../FrameCache';
import { findRestingBall } from '../spot/findRestingBall';
import { createSpotView } from '../SpotView';

const SHADED_GRASS = [15, 45, 15];
const DULL_BROWN = [105, 75, 45];

/** `shapes` show until contact. */
async function measureBaseErrorPx(shapes) {
  const { kick, camera, frameSource } = createPaintedClip({
    listShapes: (tMs) => (tMs < CONTACT_MS ? shapes : []),
  });
  const view = createSpotView(kick, camera);
  const { base } = await findRestingBall(view, createFrameCache(frameSource, camera));
  return computeDistance(view.convertToSteady(base), projectPoint([0, 0, 0]));
}

test.each([0.04, 0.06, 0.08])('a white stripe %d m up a ball is not its base', async (y) => {
  const stripe = { from: [-0.08, y, 0], to: [0.08, y, 0], radiusM: 0.013, color: WHITE };
  expect(await measureBaseErrorPx([createBall([0, 0.11, 0]), stripe])).toBeLessThan(8);
});

test('the kicker’s shadow under a dull ball is not the ball', async () => {
  const shadow = { from: [-0.6, -0.14, 0], to: [0, -0.14, 0], radiusM: 0.08, color: SHADED_GRASS };
  expect(await measureBaseErrorPx([shadow, createBall([0, 0.11, 0], DULL_BROWN)])).toBeLessThan(8);
});

test('a ball that the kicker’s leg covers in both frames gives the checks no base', async () => {
  const { kick, camera, frameSource } = createPaintedClip({
    listShapes: (tMs) => (tMs < CONTACT_MS ? [createBall([0, 0.11, 0])] : []),
    getKickingLegX: () => 0,
  });
  expect((await followBall(kick, camera, frameSource)).base).toBeNull();
});
