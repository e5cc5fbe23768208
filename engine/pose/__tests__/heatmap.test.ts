import { findHeatmapPeaks } from '../heatmap';

const LEFT_ANKLE = 27;
const RIGHT_ANKLE = 28;
const LEFT_HEEL = 29;

/** Each cell is [channel, x, y, logit]. It gives the peaks as [x, y] in cells. */
function findAnklePeaks(...cells) {
  const heatmap = new Float32Array(64 * 64 * 39).fill(-20);
  for (const [channel, x, y, logit] of cells) heatmap[(y * 64 + x) * 39 + channel] = logit;
  return findHeatmapPeaks(heatmap, LEFT_ANKLE).map(({ x, y }) =>
    [x, y].map((fraction) => Number((64 * fraction).toFixed(1))),
  );
}

test('the peaks of both sides are listed, the highest first', () => {
  expect(findAnklePeaks([LEFT_ANKLE, 10, 20, -2], [RIGHT_ANKLE, 40, 50, 1])).toEqual([
    [40, 50],
    [10, 20],
  ]);
});

test('neighbouring cells make one peak between them', () => {
  expect(findAnklePeaks([LEFT_ANKLE, 10, 20, 0], [RIGHT_ANKLE, 11, 21, -0.4])).toEqual([
    [10.4, 20.4],
  ]);
});

test('a faint response is no peak', () => {
  expect(findAnklePeaks([LEFT_ANKLE, 10, 20, -4])).toEqual([]);
});

test('another joint’s channel is not read', () => {
  expect(findAnklePeaks([LEFT_HEEL, 10, 20, 3])).toEqual([]);
});
