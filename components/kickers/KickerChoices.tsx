import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getKickerName } from '../../domain/kickers/kickerNames';
import { useKickers } from '../../hooks/useKicker';
import type { Kicker } from '../../schemas/kicker';
import { ChoiceCard } from '../ChoiceCard';
import { summarizeAnswers } from '../questionnaire/questions';

interface KickerChoicesProps {
  selectedKicker: Kicker;
  onSelect: (kicker: Kicker) => void;
  /** A line to show in place of the kicker's answers. */
  getNote?: (kicker: Kicker) => string | null;
}

export function KickerChoices({
  selectedKicker,
  onSelect,
  getNote,
}: KickerChoicesProps): ReactElement {
  const kickers = useKickers();
  return (
    <View role="radiogroup" aria-label="Kickers" className="gap-2">
      {kickers.map((kicker) => (
        <ChoiceCard
          key={kicker.id}
          label={getKickerName(kickers, kicker)}
          description={getNote?.(kicker) ?? summarizeAnswers(kicker.answers)}
          isSelected={kicker === selectedKicker}
          onPress={() => onSelect(kicker)}
        />
      ))}
    </View>
  );
}
