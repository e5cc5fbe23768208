import type { ReactElement } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { Text } from '../../components/ui';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTheme } from '../../hooks/useTheme';

interface NameFieldProps extends Pick<
  TextInputProps,
  'value' | 'onChangeText' | 'onSubmitEditing' | 'autoFocus'
> {
  label: string;
  error: string | null;
}

export function NameField({ label, error, ...inputProps }: NameFieldProps): ReactElement {
  const { scheme } = useTheme();
  useAnnouncement(error);
  return (
    <View className="gap-2">
      <Text variant="captionStrong">{label}</Text>
      <TextInput
        {...inputProps}
        aria-label={label}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={2}
        className={`min-h-14 rounded-control border bg-surface px-4 text-[16px] text-primary ${error ? 'border-danger' : 'border-outline'}`}
      />
      {error !== null && (
        <Text variant="caption" color="danger">
          {error}
        </Text>
      )}
    </View>
  );
}
