import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactElement, type ReactNode, type Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { OfflineStrip } from '../OfflineStrip';
import { FontScaleLimit, MAX_BAR_FONT_SCALE } from './FontScaleLimit';
import { Footer } from './Footer';

interface ScreenProps extends ScreenHeaderProps {
  /** False gives the children the whole area, without a gutter, for a list or a camera. */
  isScrollable?: boolean;
  scrollRef?: Ref<ScrollView>;
  /** Stays at the bottom, above the home bar and the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** Owns the safe areas, background, header, scrolling and keyboard handling of every screen. */
export function Screen({
  isScrollable = true,
  scrollRef,
  footer,
  children,
  ...headerProps
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;

  return (
    <View
      className="flex-1 bg-background"
      style={{
        paddingTop: insets.top,
        paddingBottom: hasTabBar ? 0 : insets.bottom,
        paddingLeft: insets.left,
        paddingRight: insets.right,
      }}
    >
      <KeyboardAvoidingView behavior="padding" className="flex-1">
        <FontScaleLimit maxScale={MAX_BAR_FONT_SCALE}>
          <OfflineStrip />
          <ScreenHeader {...headerProps} />
        </FontScaleLimit>
        {isScrollable ? (
          <ScrollView
            ref={scrollRef}
            className="flex-1"
            contentContainerClassName="grow gap-4 px-5 pb-6 pt-2"
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
          >
            {children}
          </ScrollView>
        ) : (
          <View className="flex-1">{children}</View>
        )}
        <Footer>{footer}</Footer>
      </KeyboardAvoidingView>
    </View>
  );
}
