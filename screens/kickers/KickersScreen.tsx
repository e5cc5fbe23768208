import type { ReactElement } from 'react';

import { summarizeAnswers } from '../../components/questionnaire/questions';
import { Button, Row, RowGroup, Screen } from '../../components/ui';
import { getKickerName } from '../../domain/kickers/kickerNames';
import { DAILY_ANALYSIS_LIMIT } from '../../domain/subscription/dailyLimit';
import { useKickers } from '../../hooks/useKicker';
import type { ScreenProps } from '../../navigation/routes';

export function KickersScreen({ navigation }: ScreenProps<'Kickers'>): ReactElement {
  const kickers = useKickers();
  return (
    <Screen
      title="Kickers"
      onBack={navigation.goBack}
      footer={
        <Button label="Add a kicker" icon="add" onPress={() => navigation.navigate('AddKicker')} />
      }
    >
      <RowGroup
        footnote={`Each kicker has their own answers, plan, consent, history and progress. They share your subscription and its ${DAILY_ANALYSIS_LIMIT} analyses a day.`}
      >
        {kickers.map((kicker) => (
          <Row
            key={kicker.id}
            icon="person-outline"
            title={getKickerName(kickers, kicker)}
            subtitle={summarizeAnswers(kicker.answers)}
            onPress={() => navigation.navigate('EditKicker', { kickerId: kicker.id })}
          />
        ))}
      </RowGroup>
    </Screen>
  );
}
