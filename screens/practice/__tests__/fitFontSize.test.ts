import { fitFontSize } from '../fitFontSize';

const PHONE_AREA = { width: 366, height: 540 };

test('a result with its direction and focus is at least 80 points high on a phone', () => {
  expect(fitFontSize(['Good', '2° left', 'Short plant'], PHONE_AREA)).toBeGreaterThanOrEqual(80);
});

test('a long word shrinks the type and is not broken', () => {
  expect(fitFontSize(['Straight'], PHONE_AREA)).toBe(78);
});
