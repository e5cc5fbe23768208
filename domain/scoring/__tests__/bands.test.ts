import { CHECK_KEYS, KICK_STYLES } from '../../../schemas/terms';
import { getBand } from '../bands';

describe.each(KICK_STYLES)('%s bands', (style) => {
  test.each(CHECK_KEYS)('the youth band of %s contains the college band', (checkKey) => {
    const youth = getBand(checkKey, { level: 'youth', style });
    const college = getBand(checkKey, { level: 'college', style });

    expect(youth.min).toBeLessThan(college.min);
    expect(college.min).toBeLessThan(college.max);
    expect(college.max).toBeLessThanOrEqual(youth.max);
  });
});

test.each(['plant_depth', 'hip_rotation', 'contact_trunk_lean'] as const)(
  'a straight-on kicker aims for a lower %s than a soccer-style kicker',
  (checkKey) => {
    const straightOn = getBand(checkKey, { level: 'high_school', style: 'straight_on' });
    const soccer = getBand(checkKey, { level: 'high_school', style: 'soccer' });

    expect(straightOn.max).toBeLessThan(soccer.min);
  },
);
