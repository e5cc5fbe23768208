import { isDoubtfulKick } from '../isDoubtfulKick';

test.each([
  ['a practice swing', true, 'no_ball', false],
  ['a stride', false, 'no_kick', false],
  ['a likely kick that was not confirmed', true, 'no_kick', true],
  ['a movement whose footage did not decode', false, 'undecodable', true],
])('%s (isLikely %s, %s) gives %s', (_, isLikely, code, expected) => {
  expect(isDoubtfulKick({ isLikely }, code)).toBe(expected);
});
