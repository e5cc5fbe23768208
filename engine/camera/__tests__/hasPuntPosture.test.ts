import { hasPuntPosture } from '../hasPuntPosture';

test.each([
  ['an upright plant leg', true, 20],
  ['the tilted plant leg of a soccer-style kick', false, 140],
])('%s gives %s', (_, expected, ankleX) => {
  const plant = { hip: { x: 0, y: 0 }, ankle: { x: ankleX, y: 200 } };
  expect(hasPuntPosture({ eventsMs: { contact: 0 }, frames: [{ tMs: 0, plant }] })).toBe(expected);
});
