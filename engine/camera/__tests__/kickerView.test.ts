import { listTimesMs } from '../../../utils/timeSeries';
import { findFailureView, findWrongView } from '../kickerView';

const LEG_LENGTH_PX = 200;

/** Widths are in leg lengths, and `growthPerSecond` is the log of the change in size. */
function createKick({ shoulderWidth, growthPerSecond, ankleWidths = [0.4, 0.4], score = 20 }) {
  const track = listTimesMs(-800, 800, 100).map((tMs) => {
    const legLengthPx = LEG_LENGTH_PX * Math.exp((growthPerSecond * tMs) / 1000);
    const ankleWidth = tMs === 0 ? 0.3 : ankleWidths[tMs < 0 ? 0 : 1];
    const left = { shoulder: { x: 0 }, ankle: { x: 0 } };
    const right = {
      shoulder: { x: shoulderWidth * legLengthPx },
      ankle: { x: ankleWidth * legLengthPx },
    };
    return { tMs, pose: { left, right }, region: { sidePx: 3 * legLengthPx } };
  });
  return { track, match: { contactMs: 0, score } };
}

const OBLIQUE_KICK = { shoulderWidth: 0.1, growthPerSecond: 0, ankleWidths: [1.3, 0.5] };

test.each([
  ['from behind', null, { shoulderWidth: 0.4, growthPerSecond: -0.3 }],
  ['from behind, through a lens that zooms in', null, { shoulderWidth: 0.4, growthPerSecond: 0.2 }],
  ['whose back the model takes for a front', null, { shoulderWidth: -0.4, growthPerSecond: -0.3 }],
  ['from behind at an angle', null, OBLIQUE_KICK],
  ['from the front', 'front_view', { shoulderWidth: -0.4, growthPerSecond: 0.2 }],
  ['from far in front', 'front_view', { shoulderWidth: -0.35, growthPerSecond: 0 }],
  ['from the side', 'side_view', { shoulderWidth: 0.4, growthPerSecond: 0, ankleWidths: [1, 1.3] }],
])('a kick %s gives %s', (_, expected, cues) => {
  expect(findWrongView(createKick(cues))).toBe(expected);
});

test('a wide angle explains a kick that did not pass', () => {
  expect(findFailureView(createKick({ ...OBLIQUE_KICK, score: 5 }))).toBe('side_view');
});

test('no view explains a movement that is unlike a kick', () => {
  expect(findFailureView(createKick({ ...OBLIQUE_KICK, score: -2 }))).toBeNull();
});
