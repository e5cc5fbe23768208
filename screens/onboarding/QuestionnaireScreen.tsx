import { usePreventRemove } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { AccessibilityInfo, View, type ScrollView } from 'react-native';

import { StepBar } from './StepBar';
import { Introduction } from '../../components/Introduction';
import { QuestionInput, type DraftAnswers } from '../../components/questionnaire/QuestionInput';
import { QUESTION_KEYS, QUESTIONS } from '../../components/questionnaire/questions';
import { Button, Screen } from '../../components/ui';
import { useAppStore } from '../../hooks/useAppContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import type { ScreenProps } from '../../navigation/routes';
import { answersSchema } from '../../schemas/profile';

const INITIAL_DRAFT: DraftAnswers = { makeRangeYd: 30 };

export function QuestionnaireScreen({ navigation }: ScreenProps<'Questionnaire'>): ReactElement {
  const addKicker = useAppStore('kickers', (state) => state.addKicker);
  const [draft, setDraft] = useState(INITIAL_DRAFT);
  const [stepIndex, setStepIndex] = useState(0);
  const scrollRef = useRef<ScrollView>(null);
  const questionKey = QUESTION_KEYS[stepIndex];
  const isLastStep = stepIndex === QUESTION_KEYS.length - 1;
  const submission = useAsyncAction(
    () => addKicker(answersSchema.parse(draft)),
    'Your answers couldn’t be saved. Free up some space and try again.',
  );

  function showStep(index: number): void {
    setStepIndex(index);
    scrollRef.current?.scrollTo({ y: 0, animated: false });
    AccessibilityInfo.announceForAccessibility(QUESTIONS[QUESTION_KEYS[index]].prompt);
  }

  // Both the Back button and Android's back gesture return to the previous question.
  usePreventRemove(stepIndex > 0, () => showStep(stepIndex - 1));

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
            label={isLastStep ? 'Build my plan' : 'Next'}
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
