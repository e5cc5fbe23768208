import { createBody, createKickView } from '../estimators/kickView';

const STANDING_PARTS = {
  shoulders: [0, 1.4],
  hips: [0, 1],
  knees: [0, 0.5],
  plantAnkle: [0, 0],
  kickingAnkle: [0.2, 0],
};

/** The view of a standing kicker, with the parts that `getParts(tMs)` gives as [x, y, heatmapPeak]. */
export function createViewFrames(timesMs, getParts) {
  const imageFrames = timesMs.map((tMs) => {
    const parts = { ...STANDING_PARTS, ...getParts(tMs) };
    const body = createBody((side, joint) => {
      const [x, y, heatmapPeak = 0.84] = parts[`${joint}s`] ?? parts[`${side}Ankle`];
      return { x, y: -y, heatmapPeak };
    });
    return { tMs, ...body };
  });
  return createKickView(imageFrames, { foot: 'right', contactMs: 0 }).frames;
}
