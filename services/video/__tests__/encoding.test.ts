import { estimateFrameRate } from '../encoding';

const listTimesMs = (frameRate, startMs = 0) =>
  Array.from({ length: 121 }, (_, index) => startMs + (index * 1000) / frameRate);

describe('estimateFrameRate', () => {
  test('ignores dropped frames', () => {
    expect(estimateFrameRate(listTimesMs(60).filter((_, index) => index % 7))).toBeCloseTo(60);
  });

  test('averages times that a coarse time scale has rounded', () => {
    const timesMs = listTimesMs(180).map((timeMs) => Math.round(timeMs * 0.6) / 0.6);
    expect(estimateFrameRate(timesMs)).toBeCloseTo(180);
  });

  test('takes the faster rate of a camera that slowed down', () => {
    const timesMs = [...listTimesMs(60).slice(0, 60), ...listTimesMs(30, 1000)];
    expect(estimateFrameRate(timesMs)).toBeCloseTo(60);
  });
});
