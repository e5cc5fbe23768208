import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MAX_BAR_FONT_SCALE, Text } from '../ui';

interface VideoCaptionProps {
  text: string;
  /** Adds a dot that ties the caption to a skeleton. */
  dotColor?: string;
}

/** A short text that stays legible over any picture. */
export function VideoCaption({ text, dotColor }: VideoCaptionProps): ReactElement {
  return (
    <View className="shrink flex-row items-center gap-2 rounded-control bg-scrim px-3 py-1">
      {dotColor !== undefined && (
        <View className="h-2.5 w-2.5 rounded-full" style={{ backgroundColor: dotColor }} />
      )}
      <Text
        variant="captionStrong"
        color="on-accent"
        isTabular
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        className="shrink text-center"
      >
        {text}
      </Text>
    </View>
  );
}
