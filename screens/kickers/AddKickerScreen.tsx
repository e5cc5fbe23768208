import { useEffect, useState, type ReactElement } from 'react';

import { NameField } from './NameField';
import { Questionnaire } from '../../components/questionnaire/Questionnaire';
import { Button, Screen, Text } from '../../components/ui';
import { findNameError, normalizeName } from '../../domain/kickers/kickerNames';
import { useAppStore } from '../../hooks/useAppContext';
import type { ScreenProps } from '../../navigation/routes';
import type { Answers } from '../../schemas/profile';

export function AddKickerScreen({ navigation }: ScreenProps<'AddKicker'>): ReactElement {
  const { kickers, addKicker, renameKicker } = useAppStore('kickers', (state) => state);
  const showToast = useAppStore('toasts', (state) => state.showToast);
  const [step, setStep] = useState<'names' | 'name_errors' | 'questions' | 'added'>('names');
  const [name, setName] = useState('');
  const [loneKickerName, setLoneKickerName] = useState('');
  // Onboarding creates the first kicker with an empty `name`.
  const needsLoneKickerName = kickers.length === 1 && kickers[0].name === '';
  const nameError = findNameError(name, [loneKickerName, ...kickers.map((other) => other.name)]);
  const loneKickerNameError = needsLoneKickerName ? findNameError(loneKickerName, []) : null;

  useEffect(() => {
    if (step === 'added') navigation.goBack();
  }, [step, navigation]);

  function submitNames(): void {
    setStep(nameError || loneKickerNameError ? 'name_errors' : 'questions');
  }

  async function submitAnswers(answers: Answers): Promise<void> {
    if (needsLoneKickerName) await renameKicker(kickers[0].id, loneKickerName);
    await addKicker(answers, name);
    showToast(`${normalizeName(name)} is kicking now`);
    setStep('added');
  }

  if (step === 'questions' || step === 'added') {
    return (
      <Questionnaire
        submitLabel="Add kicker"
        onSubmit={submitAnswers}
        onExit={() => setStep('names')}
        isSubmitted={step === 'added'}
      />
    );
  }
  return (
    <Screen
      title="Add a kicker"
      onBack={navigation.goBack}
      footer={<Button label="Next" onPress={submitNames} />}
    >
      <NameField
        autoFocus
        label="New kicker’s name"
        value={name}
        error={step === 'name_errors' ? nameError : null}
        onChangeText={setName}
        onSubmitEditing={submitNames}
      />
      {needsLoneKickerName && (
        <NameField
          label="Name of the kicker so far"
          value={loneKickerName}
          error={step === 'name_errors' ? loneKickerNameError : null}
          onChangeText={setLoneKickerName}
          onSubmitEditing={submitNames}
        />
      )}
      <Text variant="caption" color="secondary">
        Names stay on this phone, unless you share a practice summary, a CSV or a backup. The next
        six questions are for the new kicker.
      </Text>
    </Screen>
  );
}
