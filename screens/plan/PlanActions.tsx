import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { ConfirmSheet, Row, RowGroup } from '../../components/ui';
import { useAppStore } from '../../hooks/useAppContext';

export function PlanActions(): ReactElement {
  const navigation = useNavigation();
  const startPlan = useAppStore('kickers', (state) => state.startPlan);
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <RowGroup title="Adjust">
        <Row
          icon="create-outline"
          title="Update your answers"
          subtitle="Keeps your week and ticked days"
          onPress={() => navigation.navigate('EditAnswers')}
        />
        <Row
          icon="refresh"
          title="Restart from week 1"
          subtitle="Ease back in after time off"
          onPress={() => setIsConfirming(true)}
        />
      </RowGroup>
      <ConfirmSheet
        isVisible={isConfirming}
        title="Restart from week 1?"
        message="Week 1 will start today. Your kicks and ticked practice days stay as they are."
        confirmLabel="Restart plan"
        onConfirm={startPlan}
        successMessage="Week 1 starts today"
        failureMessage="Your plan couldn’t be restarted. Try again."
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
