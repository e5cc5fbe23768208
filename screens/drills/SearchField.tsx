import type { ReactElement } from 'react';
import { Pressable, TextInput, View } from 'react-native';

import { Icon } from '../../components/ui';
import { useTheme } from '../../hooks/useTheme';

interface SearchFieldProps {
  text: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ text, onChangeText }: SearchFieldProps): ReactElement {
  const { colors, scheme } = useTheme();
  return (
    <View className="mx-5 flex-row items-center rounded-full border border-outline bg-surface pl-4 pr-1">
      <Icon name="search" size={20} color="secondary" />
      <TextInput
        role="searchbox"
        aria-label="Search drills"
        placeholder="Search drills"
        placeholderTextColor={colors.secondary}
        value={text}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={2}
        className="min-h-12 min-w-0 flex-1 rounded-full px-2 text-[16px] text-primary"
      />
      {text !== '' && (
        <Pressable
          role="button"
          aria-label="Clear search"
          onPress={() => onChangeText('')}
          className="h-11 w-11 items-center justify-center active:opacity-70"
        >
          <Icon name="close-circle" size={20} color="secondary" />
        </Pressable>
      )}
    </View>
  );
}
