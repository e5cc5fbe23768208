import type { Answers } from '../../schemas/profile';
import { formatCount } from '../../utils/formatCount';

/** In the order in which they are asked. */
export const QUESTION_KEYS = [
  'foot',
  'level',
  'style',
  'makeRangeYd',
  'mainIssue',
  'daysPerWeek',
] as const satisfies (keyof Answers)[];
export type QuestionKey = (typeof QUESTION_KEYS)[number];
type ChoiceQuestionKey = Exclude<QuestionKey, 'makeRangeYd' | 'daysPerWeek'>;

export const QUESTIONS: Record<QuestionKey, { label: string; prompt: string; hint: string }> = {
  foot: {
    label: 'Kicking foot',
    prompt: 'Which foot do you kick the ball with?',
    hint: 'The other one is your plant foot.',
  },
  level: {
    label: 'Level',
    prompt: 'What’s your level?',
    hint: 'This sets your targets, and how many kicks a week are safe.',
  },
  style: {
    label: 'Style',
    prompt: 'How do you kick?',
    hint: 'Each style has its own targets and drills.',
  },
  makeRangeYd: {
    label: 'Usual make distance',
    prompt: 'How far out do you usually make it?',
    hint: 'Pick the distance you trust, not your record.',
  },
  mainIssue: {
    label: 'Main problem',
    prompt: 'What’s your main problem?',
    hint: 'Week 1 of your plan starts here.',
  },
  daysPerWeek: {
    label: 'Practice days',
    prompt: 'How many days a week can you train?',
    hint: 'Your kicks and drills are spread over these days.',
  },
};

export interface ChoiceWording {
  label: string;
  description?: string;
}

export const CHOICES: { [Key in ChoiceQuestionKey]: Record<Answers[Key], ChoiceWording> } = {
  foot: { left: { label: 'Left' }, right: { label: 'Right' } },
  level: {
    youth: { label: 'Youth', description: 'Middle school and younger' },
    high_school: { label: 'High school', description: 'Freshman, JV or varsity' },
    college: { label: 'College', description: 'Any division' },
    adult: { label: 'Adult', description: 'Club, semi-pro, pro or for fun' },
  },
  style: {
    soccer: { label: 'Soccer style', description: 'In from an angle, with the top of the foot' },
    straight_on: { label: 'Straight-on', description: 'Straight at the ball, with the toe' },
  },
  mainIssue: {
    accuracy: { label: 'Accuracy', description: 'I miss left or right' },
    distance: { label: 'Distance', description: 'My kicks come up short' },
    consistency: { label: 'Consistency', description: 'No two kicks are alike' },
    contact: { label: 'Contact', description: 'The ball comes off low or wobbles' },
  },
};

export function describeAnswers(answers: Answers): Record<QuestionKey, string> {
  return {
    foot: CHOICES.foot[answers.foot].label,
    level: CHOICES.level[answers.level].label,
    style: CHOICES.style[answers.style].label,
    makeRangeYd: `${answers.makeRangeYd} yards`,
    mainIssue: CHOICES.mainIssue[answers.mainIssue].label,
    daysPerWeek: `${formatCount(answers.daysPerWeek, 'day')} a week`,
  };
}

/** Such as "Right foot · High school · Soccer style". */
export function summarizeAnswers(answers: Answers): string {
  const { foot, level, style } = describeAnswers(answers);
  return `${foot} foot · ${level} · ${style}`;
}
