import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { FontScaleLimit, Text } from './ui';

/** Three tabs must fit a 320-point screen. */
const MAX_FONT_SCALE = 1.5;

interface FigureTabsProps<Value> {
  /** For a screen reader. */
  label: string;
  /** A null `figure` shows a dash. */
  options: { value: Value; label: string; figure: string | number | null }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
  /** Layout only. */
  tabClassName: string;
}

/** A radio group of figures, each over its label. */
export function FigureTabs<Value>({
  label,
  options,
  selectedValue,
  onSelect,
  tabClassName,
}: FigureTabsProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
      <FontScaleLimit maxScale={MAX_FONT_SCALE}>
        {options.map((option) => {
          const isSelected = option.value === selectedValue;
          return (
            <Pressable
              key={option.label}
              role="radio"
              aria-label={`${option.label}: ${option.figure ?? 'none'}`}
              aria-checked={isSelected}
              onPress={() => onSelect(option.value)}
              className={`rounded-control border py-2 active:opacity-70 ${isSelected ? 'border-link bg-tint' : 'border-divider'} ${tabClassName}`}
            >
              <Text variant="title" color={isSelected ? 'link' : 'primary'} isTabular>
                {option.figure ?? '—'}
              </Text>
              <Text
                variant="footnote"
                color={isSelected ? 'link' : 'secondary'}
                className={isSelected ? 'font-bold' : ''}
              >
                {option.label}
              </Text>
            </Pressable>
          );
        })}
      </FontScaleLimit>
    </View>
  );
}
