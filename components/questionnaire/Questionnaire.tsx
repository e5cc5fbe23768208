import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { AccessibilityInfo, View, type ScrollView } from 'react-native';

import { StepBar } from './StepBar';
import { Introduction } from '../Introduction';
import { QuestionInput, type DraftAnswers } from './QuestionInput';
import { QUESTION_KEYS, QUESTIONS } from './questions';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { answersSchema, type Answers } from '../../schemas/profile';
import { Button, Screen } from '../ui';

const INITIAL_DRAFT: DraftAnswers = { makeRangeYd: 30 };

interface QuestionnaireProps {
  submitLabel: string;
  onSubmit: (answers: Answers) => Promise<void>;
  /** Called for Back on the first question, which otherwise closes the screen. */
  onExit?: () => void;
  /** Lets the screen close from the last question. */
  isSubmitted?: boolean;
}

/** A whole screen that asks the six questions in turn. */
export function Questionnaire({
  submitLabel,
  onSubmit,
  onExit,
  isSubmitted = false,
}: QuestionnaireProps): ReactElement {
  const navigation = useNavigation();
  const [draft, setDraft] = useState(INITIAL_DRAFT);
  const [stepIndex, setStepIndex] = useState(0);
  const scrollRef = useRef<ScrollView>(null);
  const questionKey = QUESTION_KEYS[stepIndex];
  const isLastStep = stepIndex === QUESTION_KEYS.length - 1;
  const submission = useAsyncAction(
    () => onSubmit(answersSchema.parse(draft)),
    'Your answers couldn’t be saved. Free up some space and try again.',
  );

  function showStep(index: number): void {
    setStepIndex(index);
    scrollRef.current?.scrollTo({ y: 0, animated: false });
    AccessibilityInfo.announceForAccessibility(QUESTIONS[QUESTION_KEYS[index]].prompt);
  }

  // Both the Back button and Android's back gesture return to the previous question.
  const hasPreviousStep = stepIndex > 0 || onExit !== undefined;
  usePreventRemove(hasPreviousStep && !isSubmitted, () =>
    stepIndex > 0 ? showStep(stepIndex - 1) : onExit?.(),
  );

  return (
    <Screen
      scrollRef={scrollRef}
      footer={
        <View className="flex-row gap-3">
          <Button
            variant="outlined"
            label="Back"
            className="min-w-24"
            onPress={navigation.goBack}
          />
          <Button
            label={isLastStep ? submitLabel : 'Next'}
            className="flex-1"
            isDisabled={draft[questionKey] === undefined}
            isBusy={submission.isRunning}
            onPress={isLastStep ? submission.run : () => showStep(stepIndex + 1)}
          />
        </View>
      }
    >
      <StepBar stepIndex={stepIndex} />
      <Introduction title={QUESTIONS[questionKey].prompt} message={QUESTIONS[questionKey].hint} />
      <QuestionInput questionKey={questionKey} draft={draft} onChange={setDraft} />
    </Screen>
  );
}
