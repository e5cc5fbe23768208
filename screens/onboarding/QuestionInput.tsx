import type { ReactElement } from 'react';
import { View } from 'react-native';

import {
  CHOICES,
  describeDayCount,
  QUESTIONS,
  type ChoiceWording,
  type QuestionKey,
} from './questions';
import { ChoiceCard } from '../../components/ChoiceCard';
import { DistanceInput } from '../../components/DistanceInput';
import { DAYS_PER_WEEK, type Answers } from '../../schemas/profile';

const DAY_COUNTS = Array.from({ length: DAYS_PER_WEEK.max }, (_, index) => index + 1);

/** The slider always holds a distance; every other answer starts empty. */
export type DraftAnswers = Partial<Answers> & Pick<Answers, 'makeRangeYd'>;

interface QuestionInputProps {
  questionKey: QuestionKey;
  draft: DraftAnswers;
  onChange: (draft: DraftAnswers) => void;
}

export function QuestionInput({ questionKey, draft, onChange }: QuestionInputProps): ReactElement {
  const { label } = QUESTIONS[questionKey];
  const setAnswer = (value: string | number): void => onChange({ ...draft, [questionKey]: value });
  if (questionKey === 'makeRangeYd') {
    return <DistanceInput label={label} distanceYd={draft.makeRangeYd} onChange={setAnswer} />;
  }

  const options: [string | number, ChoiceWording][] =
    questionKey === 'daysPerWeek'
      ? DAY_COUNTS.map((dayCount) => [dayCount, { label: describeDayCount(dayCount) }])
      : Object.entries(CHOICES[questionKey]);

  return (
    <View role="radiogroup" aria-label={label} className="gap-2">
      {options.map(([value, wording]) => (
        <ChoiceCard
          key={value}
          {...wording}
          isSelected={draft[questionKey] === value}
          onPress={() => setAnswer(value)}
        />
      ))}
    </View>
  );
}
