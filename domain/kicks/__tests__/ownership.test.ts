import { filterKickerDays } from '../ownership';

test('a change to one day filters no other day again', () => {
  const kickers = [{ id: 'a' }, { id: 'b' }];
  const createDay = () => ({ kicks: [{ kickerId: 'a' }, { kickerId: 'b' }], attempts: [] });
  const oldDay = createDay();
  const filterOldDay = () => filterKickerDays([createDay(), oldDay], kickers, kickers[0])[1];

  expect(filterOldDay()).toBe(filterOldDay());
});
