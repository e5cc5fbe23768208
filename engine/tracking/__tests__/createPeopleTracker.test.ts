import { findMaxBy } from '../../../utils/statistics';
import { FRAME_SIZE } from '../../__tests__/scriptedClip';
import { createSide } from '../../pose/Pose';
import { createPeopleTracker } from '../createPeopleTracker';

function createEstimate(x, heatmapPeak = 0.8) {
  const landmark = { x, y: 600, visibility: 1, heatmapPeak };
  const side = createSide(() => landmark);
  const region = { center: landmark, sidePx: 500, rotationRad: 0 };
  return { pose: { nose: landmark, left: side, right: side }, presence: 1, region, score: 0.9 };
}

/** In each frame the detector finds every estimate, and the landmark model the nearest one. */
async function trackEstimates(frames) {
  const tracker = createPeopleTracker(FRAME_SIZE);
  for (const [frameIndex, estimates] of frames.entries()) {
    await tracker.trackFrame({
      frameIndex,
      tMs: 200 * frameIndex,
      detectPeople: async () => estimates,
      estimatePose: async ({ center }) =>
        findMaxBy(estimates, ({ region }) => -Math.abs(region.center.x - center.x)),
    });
  }
  return tracker.tracks.map((track) => track.map(({ region }) => region.center.x));
}

test('a person whom the detector finds again beside a weak sample keeps one track', async () => {
  const frames = [
    [createEstimate(300)],
    [createEstimate(310, 0.35), createEstimate(380)],
    [createEstimate(390)],
  ];
  expect(await trackEstimates(frames)).toEqual([[300, 380, 390]]);
});

test('two people who were seen together keep their own tracks when they overlap', async () => {
  const people = [createEstimate(300), createEstimate(380)];
  expect(await trackEstimates([people, people, [createEstimate(370)]])).toHaveLength(2);
});
