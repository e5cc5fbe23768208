import { listTimesMs } from '../../../utils/timeSeries';
import { computeKickEvidence, MIN_KICK_EVIDENCE } from '../kickEvidence';

const STRAIGHT_ON_KICK = {
  lift: (tMs) => Math.min(0.7, Math.abs(tMs) / 150),
  shankLift: (tMs) => Math.min(0, Math.abs(tMs) / 200 - 0.5),
  separation: () => 0.35,
  plantFootX: () => 0,
  plantFootY: () => 0,
};

function isKick(signals, match = { style: 'straight_on', score: 4 }) {
  const timesMs = listTimesMs(-300, 400, 25);
  const entries = Object.entries({ ...STRAIGHT_ON_KICK, ...signals });
  const swing = Object.fromEntries(
    entries.map(([name, getValue]) => [name, timesMs.map(getValue)]),
  );
  return computeKickEvidence({ ...swing, timesMs }, 0, match) >= MIN_KICK_EVIDENCE;
}

test('a full arc over a still plant foot is a kick, even with a weak template score', () => {
  expect(isKick({})).toBe(true);
});

test('a chip with no follow-through is a kick when the whole body matches the template', () => {
  const lift = (tMs) => Math.max(0, -tMs / 300);
  expect(isKick({ lift }, { style: 'soccer', score: 15 })).toBe(true);
});

test.each([
  ['a stride, in which both feet move', { plantFootY: (tMs) => tMs / 500 }],
  ['a jog on the spot, in which the feet pass closely', { separation: () => 0.12 }],
  ['a march, in which the shank stays upright', { shankLift: () => -0.5 }],
  ['a leg that is held up', { lift: () => 0.7 }],
  ['a leg that only rises', { lift: (tMs) => Math.max(0, tMs / 150) }],
])('%s is no kick', (_, signals) => {
  expect(isKick(signals)).toBe(false);
});

test('a full arc is no kick when the rest of the body does not match', () => {
  expect(isKick({}, { style: 'straight_on', score: 1 })).toBe(false);
});
