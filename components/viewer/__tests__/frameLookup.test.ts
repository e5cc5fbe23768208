import { findFrameIndex, findNearestFrame, findPhaseFrame } from '../frameLookup';

const frames = [
  { tMs: 0, phase: 'approach' },
  { tMs: 50, phase: 'contact' },
  { tMs: 67, phase: 'contact' },
  { tMs: 83, phase: 'follow_through' },
];

test.each([
  [-5, 0],
  [49, 0],
  [50, 1],
  [900, 3],
])('at %d ms an unevenly timed clip shows frame %d', (timeMs, expectedIndex) => {
  expect(findFrameIndex(frames, timeMs)).toBe(expectedIndex);
});

test('an event’s phase is represented by the frame nearest to the event', () => {
  expect(findPhaseFrame({ frames, eventsMs: { contact: 62 } }, 'contact')).toBe(frames[2]);
});

test('a phase that the trim cut off has no frame', () => {
  expect(findPhaseFrame({ frames, eventsMs: { contact: 62 } }, 'setup')).toBeNull();
});

test('halfway between two frames, the later one is nearest, as for a thumbnail', () => {
  expect(findNearestFrame(frames, 25)).toBe(frames[1]);
});
