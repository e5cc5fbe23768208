import type { ReactElement } from 'react';

import { Questionnaire } from '../../components/questionnaire/Questionnaire';
import { useAppStore } from '../../hooks/useAppContext';

export function QuestionnaireScreen(): ReactElement {
  const addKicker = useAppStore('kickers', (state) => state.addKicker);
  return <Questionnaire submitLabel="Build my plan" onSubmit={addKicker} />;
}
