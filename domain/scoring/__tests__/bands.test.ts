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

const getDepthBand = (fields) =>
  getBand('plant_depth', { level: 'high_school', style: 'soccer', ...fields });

test('a straight-on kicker plants further back than a soccer-style kicker', () => {
  expect(getDepthBand({ style: 'straight_on' }).max).toBeLessThan(getDepthBand({}).min);
});

test('a two-inch tee moves the plant back by a fifth of the leg', () => {
  const { min, max } = getDepthBand({ teeHeightIn: 0 });
  expect(getDepthBand({ teeHeightIn: 2 })).toEqual({ min: min - 20, max: max - 20 });
});

test('without a tee height, the band covers the ground and a half-inch tee', () => {
  expect(getDepthBand({})).toEqual({
    min: getDepthBand({ teeHeightIn: 0.5 }).min,
    max: getDepthBand({ teeHeightIn: 0 }).max,
  });
});

test('a tee moves no other band', () => {
  const category = { level: 'college', style: 'soccer' };
  expect(getBand('hip_rotation', { ...category, teeHeightIn: 2 })).toEqual(
    getBand('hip_rotation', category),
  );
});
