import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { Modal, Pressable, ScrollView, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_BAR_FONT_SCALE, MaxFontScaleContext } from './FontScaleLimit';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { ThemeScope } from './ThemeScope';
import { useDoubleTapGuard } from './useDoubleTapGuard';
import { useTheme } from '../../hooks/useTheme';
import { ToastOverlay } from '../ToastOverlay';
import { Footer } from './Footer';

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

function SheetContent({
  title,
  onClose,
  footer,
  children,
}: Omit<SheetProps, 'isVisible'>): ReactElement {
  const insets = useSafeAreaInsets();
  const handleBackdropPress = useDoubleTapGuard(() => onClose());
  return (
    <View className="flex-1 bg-scrim">
      <Pressable
        aria-hidden
        focusable={false}
        className="grow"
        style={{ minHeight: insets.top + MIN_BACKDROP_HEIGHT }}
        onPress={handleBackdropPress}
      />
      <View
        className="shrink rounded-t-card border-t border-divider bg-background"
        style={{ paddingBottom: insets.bottom }}
        onAccessibilityEscape={onClose}
      >
        <View className="flex-row items-center gap-3 px-5 pb-2 pt-4">
          <Text
            role="heading"
            variant="heading"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            className="flex-1"
          >
            {title}
          </Text>
          <IconButton icon="close" label="Close" onPress={onClose} />
        </View>
        <ScrollView alwaysBounceVertical={false} contentContainerClassName="gap-4 px-5 pb-5 pt-1">
          {children}
        </ScrollView>
        <Footer>{footer}</Footer>
      </View>
    </View>
  );
}

/** iOS presents one modal at a time: do not open a sheet in the same update that closes another. */
export function Sheet({ isVisible, ...contentProps }: SheetProps): ReactElement {
  const { scheme } = useTheme();
  // A modal would stay above a screen that a link opens.
  const isFocused = useIsFocused();
  return (
    <Modal
      visible={isVisible && isFocused}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={contentProps.title}
      onRequestClose={contentProps.onClose}
    >
      {/* On Android a modal is a window of its own, outside the app's gesture root. */}
      <GestureHandlerRootView>
        <ThemeScope scheme={scheme}>
          <MaxFontScaleContext value={Infinity}>
            <SheetContent {...contentProps} />
            <ToastOverlay />
          </MaxFontScaleContext>
        </ThemeScope>
      </GestureHandlerRootView>
    </Modal>
  );
}
