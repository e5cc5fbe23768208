import { createKickChecks } from './createKickChecks';
import { chooseNextFocus, listCheckPatterns } from '../checkPatterns';

test.each([
  ['is unclear without a clear verdict', '???', { verdict: 'unclear' }],
  ['counts only clear verdicts', 'L?L?.', { verdict: 'low', kickCount: 2, clearKickCount: 3 }],
  ['is on target despite scattered faults', 'L....L....L', { verdict: 'within', kickCount: 8 }],
  ['is a fault that shows in 3 of 5 kicks', '......H.HH', { verdict: 'high', isFixed: false }],
  ['is the commoner side of two faults', 'LH.HL.H', { verdict: 'high', kickCount: 3 }],
  ['follows an overcorrection', 'LLLLLHHH', { verdict: 'high', kickCount: 3 }],
  ['is fixed by three good kicks', 'LLL...', { verdict: 'low', isFixed: true }],
  ['is fixed when the feedback announced a fix', 'LL....', { verdict: 'low', isFixed: true }],
  ['drops an announced fix that did not last', 'LL.....L', { verdict: 'within', isFixed: false }],
  ['is not fixed by unclear kicks', 'LLL.??', { verdict: 'low', isFixed: false }],
])('a check’s pattern %s', (_, plant, expected) => {
  expect(listCheckPatterns(createKickChecks(plant))[0]).toMatchObject(expected);
});

test.each([
  ['is nothing without kicks', '', '', null],
  ['is the fault of a lone kick', 'L', '.', 'plant_depth low'],
  ['is not a fault that showed once among unclear kicks', 'L???', '....', null],
  ['is the focus that was spoken last', '.LLLLL', 'LL.LL.', 'follow_through_height low'],
  ['is an open fault before a fixed one', 'LLLL...', '....HHH', 'follow_through_height high'],
  ['keeps what was fixed when nothing else recurs', 'LLL...', '......', 'plant_depth within'],
])('the focus for next time %s', (_, plant, finish, expected) => {
  const focus = chooseNextFocus(createKickChecks(plant, finish));
  expect(focus && `${focus.checkKey} ${focus.verdict}`).toBe(expected);
});
