import { isPunt } from '../isPunt';

function createKick(ankleX) {
  const plant = { hip: { x: 0, y: 0 }, ankle: { x: ankleX, y: 200 } };
  return { eventsMs: { contact: 0 }, frames: [{ tMs: 0, plant }] };
}

test.each([
  ['an upright kick of a ball that was not on the ground', true, 20, true],
  ['a straight-on place kick', false, 20, false],
  ['a soccer-style kick whose ball was not seen at rest', false, 140, true],
])('%s gives %s', (_, expected, ankleX, hasEmptyLaunchSpot) => {
  expect(isPunt(createKick(ankleX), { hasEmptyLaunchSpot })).toBe(expected);
});
