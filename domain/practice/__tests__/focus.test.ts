import { createKickChecks } from './createKickChecks';
import { findFocusStep } from '../focus';

function findStep(plant, finish) {
  const step = findFocusStep(createKickChecks(plant, finish));
  return step && `${step.change} ${step.focus.checkKey} ${step.focus.verdict}`;
}

test.each([
  ['is not chosen without a clear fault', '.?.', '?..', undefined],
  ['starts as the worst fault of the first faulty kick', '.L', '.L', 'chosen plant_depth low'],
  ['stays when one kick has a worse fault', '..L', 'LL.', 'kept follow_through_height low'],
  [
    'stays while it recurs, beside another pattern',
    '.LLLL',
    'LL.LL',
    'kept follow_through_height low',
  ],
  ['moves to a pattern once it has faded', '.LLL', 'L???', 'chosen plant_depth low'],
  [
    'moves to an overcorrection that has become a pattern',
    'LHHH',
    '....',
    'chosen plant_depth high',
  ],
  ['is not fixed by two good kicks', 'LL..', '....', 'kept plant_depth low'],
  ['is not fixed by unclear kicks', 'LL????', '......', 'kept plant_depth low'],
  [
    'is not fixed by good kicks with the fault between them',
    'LL..L.',
    '......',
    'kept plant_depth low',
  ],
  [
    'is fixed by three good kicks, whatever is unclear between them',
    'LL.?..',
    '......',
    'fixed plant_depth low',
  ],
  ['is fixed only once', 'LL....', '......', undefined],
  ['ends without praise when the fault showed once', 'L...', '....', undefined],
  ['is not chosen from one kick after a fix', 'LL....', '.....L', undefined],
  ['is chosen from a pattern after a fix', 'LL....', '...LLL', 'chosen follow_through_height low'],
])('the focus %s', (_, plant, finish, expectedStep) => {
  expect(findStep(plant, finish)).toBe(expectedStep);
});
