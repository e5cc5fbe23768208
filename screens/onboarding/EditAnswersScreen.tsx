import { useState, type ReactElement } from 'react';

import { QuestionInput, type DraftAnswers } from '../../components/questionnaire/QuestionInput';
import {
  describeAnswers,
  QUESTION_KEYS,
  QUESTIONS,
  type QuestionKey,
} from '../../components/questionnaire/questions';
import { Button, Row, RowGroup, Screen, Sheet, Text } from '../../components/ui';
import { useAppStore } from '../../hooks/useAppContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useKicker } from '../../hooks/useKicker';
import type { ScreenProps } from '../../navigation/routes';
import { answersSchema } from '../../schemas/profile';

export function EditAnswersScreen({ navigation }: ScreenProps<'EditAnswers'>): ReactElement {
  const { answers } = useKicker();
  const saveAnswers = useAppStore('kickers', (state) => state.saveAnswers);
  const showToast = useAppStore('toasts', (state) => state.showToast);
  const [questionKey, setQuestionKey] = useState<QuestionKey>(QUESTION_KEYS[0]);
  const [draft, setDraft] = useState<DraftAnswers>(answers);
  const [isEditing, setIsEditing] = useState(false);
  const descriptions = describeAnswers(answers);

  const save = useAsyncAction(async () => {
    await saveAnswers(answersSchema.parse(draft));
    setIsEditing(false);
    showToast('Saved. Your plan is up to date.');
  }, 'Your answer couldn’t be saved. Free up some space and try again.');

  function editAnswer(key: QuestionKey): void {
    setQuestionKey(key);
    setDraft(answers);
    setIsEditing(true);
  }

  return (
    <Screen title="Your answers" onBack={navigation.goBack}>
      <RowGroup footnote="A change updates your plan and the targets for new kicks. You stay in the same week, and past scores don’t change.">
        {QUESTION_KEYS.map((key) => (
          <Row
            key={key}
            title={QUESTIONS[key].label}
            subtitle={descriptions[key]}
            onPress={() => editAnswer(key)}
          />
        ))}
      </RowGroup>
      <Sheet
        isVisible={isEditing}
        title={QUESTIONS[questionKey].label}
        onClose={() => setIsEditing(false)}
        footer={<Button label="Save" icon="checkmark" isBusy={save.isRunning} onPress={save.run} />}
      >
        <Text color="secondary">{QUESTIONS[questionKey].hint}</Text>
        <QuestionInput questionKey={questionKey} draft={draft} onChange={setDraft} />
      </Sheet>
    </Screen>
  );
}
