import { coachModelSettingsSchema, parseSettings } from '../settings';

const SETTINGS = {
  COACH_MODEL_URL: 'https://model.test/v1',
  COACH_MODEL_NAME: 'coach',
  COACH_MODEL_API_KEY: 'key',
};

test.each(['', 'model.test/v1', 'localhost:8000'])('refuses the URL "%s" by name', (url) => {
  const values = { ...SETTINGS, COACH_MODEL_URL: url };
  expect(() => parseSettings(coachModelSettingsSchema, values)).toThrow('COACH_MODEL_URL');
});

test('drops the line break with which a secret is often saved', () => {
  const values = { ...SETTINGS, COACH_MODEL_API_KEY: 'key\n' };
  expect(parseSettings(coachModelSettingsSchema, values)).toEqual(SETTINGS);
});
