import { CHECK_KEYS, KICK_STYLES, LEVELS } from '../../../schemas/terms';
import { getCorrectiveDrillId } from '../correctiveDrill';
import { getDrill } from '../library';

const DEVIATIONS = ['low', 'within', 'high'] as const;

describe.each(KICK_STYLES)('for a %s kicker', (style) => {
  test.each(CHECK_KEYS)('the drills for %s suit that style at every level', (checkKey) => {
    for (const deviation of DEVIATIONS) {
      expect(getDrill(getCorrectiveDrillId(checkKey, deviation, style))).toMatchObject({
        styles: expect.arrayContaining([style]),
        levels: LEVELS,
      });
    }
  });
});

test.each(CHECK_KEYS)('opposite soccer-style faults in %s get different drills', (checkKey) => {
  expect(getCorrectiveDrillId(checkKey, 'low', 'soccer')).not.toBe(
    getCorrectiveDrillId(checkKey, 'high', 'soccer'),
  );
});
