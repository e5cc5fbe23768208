import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';

import { Comparison } from './Comparison';
import { KickList } from '../../components/kickList/KickList';
import { EmptyState, Screen, Spinner } from '../../components/ui';
import { useAppStore, useServices } from '../../hooks/useAppContext';
import type { ScreenProps } from '../../navigation/routes';

export function CompareScreen({ navigation, route }: ScreenProps<'Compare'>): ReactElement {
  const { kickId } = route.params;
  const { crashReporter } = useServices();
  const findBestKickId = useAppStore('kicks', (state) => state.findBestKickId);
  /** Undefined while it loads. */
  const [bestKickId, setBestKickId] = useState<string | null>();
  const [chosenKickId, setChosenKickId] = useState<string | null>(null);
  const [isChoosing, setIsChoosing] = useState(false);
  const referenceKickId = chosenKickId ?? bestKickId;

  useEffect(() => {
    findBestKickId(kickId).then(setBestKickId, (error: unknown) => {
      crashReporter.reportError(error, 'find the best kick');
      setBestKickId(null);
      setIsChoosing(true);
    });
  }, [kickId, findBestKickId, crashReporter]);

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
      {referenceKickId === undefined && <Spinner label="Finding your best kick" />}
      {referenceKickId === null && (
        <EmptyState
          icon="git-compare-outline"
          title="Nothing to compare with yet"
          message="Analyse another kick to see the two side by side."
        />
      )}
      {typeof referenceKickId === 'string' && (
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
