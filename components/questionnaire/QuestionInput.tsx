import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { CHOICES, QUESTIONS, type ChoiceWording, type QuestionKey } from './questions';
import { DAYS_PER_WEEK, type Answers } from '../../schemas/profile';
import { formatCount } from '../../utils/formatCount';
import { ChoiceCard } from '../ChoiceCard';
import { DistanceInput } from '../DistanceInput';

/** Above this text size, half of a 320-point screen is too narrow for the word "days". */
const MAX_TWO_COLUMN_FONT_SCALE = 1.5;
const DAY_COUNTS = Array.from({ length: DAYS_PER_WEEK.max }, (_, index) => index + 1);

/** The slider always holds a distance; every other answer starts empty. */
export type DraftAnswers = Partial<Answers> & Pick<Answers, 'makeRangeYd'>;

interface QuestionInputProps {
  questionKey: QuestionKey;
  draft: DraftAnswers;
  onChange: (draft: DraftAnswers) => void;
}

export function QuestionInput({ questionKey, draft, onChange }: QuestionInputProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const { label } = QUESTIONS[questionKey];
  const setAnswer = (value: string | number): void => onChange({ ...draft, [questionKey]: value });
  if (questionKey === 'makeRangeYd') {
    return <DistanceInput label={label} distanceYd={draft.makeRangeYd} onChange={setAnswer} />;
  }

  const isDayQuestion = questionKey === 'daysPerWeek';
  const hasTwoColumns = isDayQuestion && fontScale <= MAX_TWO_COLUMN_FONT_SCALE;
  const options: [string | number, ChoiceWording][] = isDayQuestion
    ? DAY_COUNTS.map((dayCount) => [dayCount, { label: formatCount(dayCount, 'day') }])
    : Object.entries(CHOICES[questionKey]);

  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row flex-wrap justify-between gap-y-2"
    >
      {options.map(([value, wording]) => (
        <ChoiceCard
          key={value}
          {...wording}
          className={hasTwoColumns ? 'w-[48.75%]' : 'w-full'}
          isSelected={draft[questionKey] === value}
          onPress={() => setAnswer(value)}
        />
      ))}
    </View>
  );
}
