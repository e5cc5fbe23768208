import { createUniqueName, findNameError } from '../kickerNames';

test.each(['Zoë O’Brien-Núñez', '李', '12', '🏈'.repeat(40)])('%j is a name', (text) => {
  expect(findNameError(text, ['Sam'])).toBeNull();
});

test.each([
  [' \n', /^Enter a name/],
  ['a'.repeat(41), /40 characters/],
  [' ZOE\u0308  lee', /^Another kicker/],
])('%j is refused with its cause', (text, expectedMessage) => {
  expect(findNameError(text, ['Zoë Lee'])).toMatch(expectedMessage);
});

test('a name that is taken gets the first free number', () => {
  expect(createUniqueName('Sam', ['sam', 'Sam (2)'])).toBe('Sam (3)');
});
