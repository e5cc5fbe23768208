import { useIsFocused } from '@react-navigation/native';
import { useEffect, useSyncExternalStore, type ReactElement } from 'react';
import { AppState } from 'react-native';

import { useAppStore, useServices } from '../../hooks/useAppContext';
import type { PracticeState } from '../../state/practice/practiceStore';

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** The camera runs only while the kicker can see that it does. */
export function PracticeCamera({ practice }: { practice: PracticeState }): ReactElement {
  const { pauseReason, connectCamera, pausePractice } = practice;
  const { View: CameraView } = useServices().liveCamera;
  const facing = useAppStore('preferences', (state) => state.cameraFacing);
  const appState = useSyncExternalStore(subscribeToAppState, () => AppState.currentState);
  const isVisible = useIsFocused() && appState !== 'background';

  useEffect(() => {
    if (!isVisible) pausePractice('background');
  }, [isVisible, pausePractice]);

  return (
    <CameraView
      isActive={isVisible && pauseReason !== 'daily_limit'}
      facing={facing}
      onStart={connectCamera}
      onInterrupt={pausePractice}
    />
  );
}
