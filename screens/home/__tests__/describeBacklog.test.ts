import { describeBacklog } from '../describeBacklog';

test.each([
  [1, 1, '1 waiting kick will use 1 of today’s analyses.'],
  [
    125,
    60,
    '125 waiting kicks will use the 60 left today, and more after midnight, up to 60 a day.',
  ],
  [65, 0, '65 waiting kicks will use your analyses after midnight, up to 60 a day.'],
])(
  'describes %i waiting kicks with %i analyses left',
  (waitingCount, analysesLeftCount, expected) => {
    expect(describeBacklog({ waitingCount, analysesLeftCount, streak: 2, finalStreak: 2 })).toBe(
      expected,
    );
  },
);
