import { useEffect, type ReactElement } from 'react';
import { Pressable } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Notice } from './ui/Notice';
import { TOAST_DURATIONS_MS } from '../constants/toastDurations';
import { useAppStore } from '../hooks/useAppContext';
import { FontScaleLimit, MAX_BAR_FONT_SCALE } from './ui/FontScaleLimit';

export function ToastOverlay(): ReactElement | null {
  const { toast, dismissToast } = useAppStore('toasts', (state) => state);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(dismissToast, TOAST_DURATIONS_MS[toast.tone]);
    return () => clearTimeout(timer);
  }, [toast, dismissToast]);

  if (!toast) return null;
  return (
    <Pressable
      role="button"
      accessibilityHint="Dismisses this message"
      onPress={dismissToast}
      className="absolute inset-x-5 mt-2 rounded-control border border-outline active:opacity-70"
      style={{ top: insets.top }}
    >
      <FontScaleLimit maxScale={MAX_BAR_FONT_SCALE}>
        <Notice isAnnounced={false} title={toast.message} tone={toast.tone} />
      </FontScaleLimit>
    </Pressable>
  );
}
