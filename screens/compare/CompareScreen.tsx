import { usePreventRemove } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { Comparison } from './Comparison';
import { KickList } from '../../components/kickList/KickList';
import { EmptyState, Screen, Spinner } from '../../components/ui';
import { findBestKick, listDoneKicks } from '../../domain/kicks/kickLists';
import { useAppStore } from '../../hooks/useAppContext';
import { useKicks } from '../../hooks/useKicks';
import type { ScreenProps } from '../../navigation/routes';

export function CompareScreen({ navigation, route }: ScreenProps<'Compare'>): ReactElement {
  const { kickId } = route.params;
  const isHistoryLoaded = useAppStore('kicks', (state) => state.isHistoryLoaded);
  const bestKickId = findBestKick(listDoneKicks(useKicks()).filter(({ id }) => id !== kickId))?.id;
  const [chosenKickId, setChosenKickId] = useState<string | null>(null);
  const [isChoosing, setIsChoosing] = useState(false);
  const referenceKickId = chosenKickId ?? bestKickId;

  usePreventRemove(isChoosing, () => setIsChoosing(false));

  function chooseKick(id: string): void {
    setChosenKickId(id);
    setIsChoosing(false);
  }

  if (isChoosing) {
    return (
      <Screen title="Compare with" onBack={navigation.goBack} isScrollable={false}>
        <KickList excludedKickId={kickId} onSelect={chooseKick} />
      </Screen>
    );
  }
  return (
    <Screen title="Compare" onBack={navigation.goBack}>
      {!isHistoryLoaded && <Spinner label="Finding your best kick" />}
      {isHistoryLoaded && referenceKickId === undefined && (
        <EmptyState
          icon="git-compare-outline"
          title="Nothing to compare with yet"
          message="Analyse another kick to see the two side by side."
        />
      )}
      {isHistoryLoaded && referenceKickId !== undefined && (
        <Comparison
          kickId={kickId}
          referenceKickId={referenceKickId}
          isBestOther={referenceKickId === bestKickId}
          onChangeReference={() => setIsChoosing(true)}
        />
      )}
    </Screen>
  );
}
