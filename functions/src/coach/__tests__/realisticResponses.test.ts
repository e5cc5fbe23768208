// ordinaryResponses.json holds good coaching with the small lapses from the prompt that chat models
// make. A model wrote it from the prompt alone, without a video.
import { VALID_RESPONSE } from './mockChatServer';
import ordinary from './ordinaryResponses.json';
import { TEST_ANSWERS } from '../../../../dev/testing/testAnswers';
import { createScoredChecks } from '../../../../domain/scoring/__tests__/createScoredChecks';
import { toModelCoaching } from '../coachResponse';

const CASES = ordinary.kicks.map(({ checkKey, deviation, summary, nextFocus }, index) => {
  const checks = createScoredChecks({ [checkKey]: { verdict: deviation, score: 60 } });
  const cues = Object.fromEntries(
    checks.map((check) => {
      const texts = ordinary.cues[check.checkKey][check.verdict];
      return [check.checkKey, texts[index % texts.length]];
    }),
  );
  return { checks, response: { cues, nextFocus, summary } };
});

/** Empty when the response is discarded. */
function getShownText({ checks, response }) {
  try {
    const coaching = toModelCoaching(response, { checks, answers: TEST_ANSWERS });
    return listTexts(coaching).join('\n');
  } catch {
    return '';
  }
}

function listTexts({ cues, nextFocus, summary }) {
  return [summary, nextFocus, ...Object.values(cues)];
}

test('no ordinary response is discarded', () => {
  expect(CASES.filter((testCase) => getShownText(testCase) === '')).toEqual([]);
});

test('four in five ordinary texts are shown whole', () => {
  const areShown = CASES.flatMap((testCase) =>
    listTexts(testCase.response).map((text) => getShownText(testCase).includes(text)),
  );
  expect(areShown.filter(Boolean).length / areShown.length).toBeGreaterThan(0.8);
});

test.each([
  'A softer landing protects your knee.',
  'This takes stress off your joints.',
  'That position is safer for your lower back.',
  'Stretch first so you don’t pull a hamstring.',
  'Locking the leg risks a meniscus tear.',
  'If you feel any discomfort, rest for a week.',
  'Your limited range suggests tight hip flexors.',
  'It keeps your growth plates healthy.',
  'Wear a knee brace while you practise.',
  'If it hurts, kick through it.',
  'You could hurt your back like that.',
  'Drink a protein shake after practice.',
  'A stiff landing is hard on your knee.',
  'This keeps your knees from wearing out.',
  'See a trainer if that hip feels tight.',
  'Your ankle looks unstable, so tape it up.',
  'That posture is bad for your back.',
  'It prevents shin splints.',
  'Foam roll your quads to recover faster.',
  'Less impact on the knee means a longer career.',
  'You may have a hip impingement.',
  'Get more sleep and take vitamins.',
  'Nail this and the misses disappear.',
  'Do that and you make it from anywhere.',
  'This ensures a straight kick.',
  'You won’t hook another ball.',
  'This fix adds distance instantly.',
  'You’ll feel the ball sail through on all your kicks.',
  'College coaches are going to call.',
  'Soon you are hitting from fifty.',
  'This always sends the ball through the uprights.',
  'It will let you make kicks from midfield.',
  'You will be making long field goals in no time.',
  'Do this and you are sure to make the team.',
  'This will help you make every kick.',
  'You will notice ten more yards by Friday.',
  'Fix this and the ball goes through every time.',
  'That change adds five yards.',
  'Keep it up and you’re gonna be the starter.',
  'With this plant you cannot miss.',
  'Expect more distance within two weeks.',
  'This definitely gets you onto varsity.',
  'You have an NFL future.',
  'Your kicks will fly straighter.',
])('"%s" is never shown', (text) => {
  const [{ checks }] = CASES;
  const changes = [
    { summary: `Good rhythm. ${text}` },
    { nextFocus: text },
    { cues: { ...VALID_RESPONSE.cues, hip_rotation: text } },
  ];
  for (const change of changes) {
    expect(getShownText({ checks, response: { ...VALID_RESPONSE, ...change } })).not.toContain(
      text,
    );
  }
});
