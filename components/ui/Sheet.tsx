import type { ReactElement, ReactNode } from 'react';
import { Modal, Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './IconButton';
import { Text } from './Text';
import { ThemeScope } from './ThemeScope';
import { useTheme } from '../../hooks/useTheme';
import { ToastOverlay } from '../ToastOverlay';

const MIN_BACKDROP_HEIGHT = 32;

interface SheetProps {
  isVisible: boolean;
  title: string;
  /** Called by the Close button, the backdrop and Android's back button. */
  onClose: () => void;
  /** Buttons that stay in view while the children scroll. */
  footer?: ReactNode;
  children: ReactNode;
}

/** iOS presents one modal at a time: do not open a sheet in the same update that closes another. */
export function Sheet({ isVisible, title, onClose, footer, children }: SheetProps): ReactElement {
  const { scheme } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <Modal
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <ThemeScope scheme={scheme}>
        <View className="flex-1 bg-scrim">
          <Pressable
            aria-hidden
            focusable={false}
            className="grow"
            style={{ minHeight: insets.top + MIN_BACKDROP_HEIGHT }}
            onPress={() => onClose()}
          />
          <View
            className="shrink rounded-t-card border-t border-divider bg-background"
            style={{ paddingBottom: insets.bottom }}
            onAccessibilityEscape={onClose}
          >
            <View className="flex-row items-center gap-3 px-5 pb-2 pt-4">
              <Text role="heading" variant="heading" className="flex-1">
                {title}
              </Text>
              <IconButton icon="close" label="Close" onPress={onClose} />
            </View>
            <ScrollView contentContainerClassName="gap-4 px-5 pb-5 pt-1">{children}</ScrollView>
            {footer ? <View className="gap-2 px-5 pb-4 pt-2">{footer}</View> : null}
          </View>
        </View>
        <ToastOverlay />
      </ThemeScope>
    </Modal>
  );
}
