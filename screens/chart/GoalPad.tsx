import * as Haptics from 'expo-haptics';
import type { ReactElement } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';

import { RESULT_ICONS } from '../../components/results/resultStyles';
import { Icon, Text, useDoubleTapGuard } from '../../components/ui';
import { RESULT_LABELS } from '../../domain/kicks/outcomeWording';
import type { PracticeEntry } from '../../domain/practice/entries';
import { countOutcomes } from '../../domain/progress/makeRate';
import type { OutcomeResult } from '../../schemas/terms';
import { clamp } from '../../utils/clamp';

/** The header, the tally and the controls around the pad. */
const HEIGHT_AROUND_PAD = 460;
const PAD_HEIGHT = { min: 190, max: 400 };

interface GoalPadProps {
  entries: readonly PracticeEntry[];
  onChart: (result: OutcomeResult) => void;
}

interface ZoneProps extends GoalPadProps {
  result: OutcomeResult;
  className: string;
}

function Zone({ entries, onChart, result, className }: ZoneProps): ReactElement {
  const isGood = result === 'good';
  const count = countOutcomes(entries, result);
  const handlePress = useDoubleTapGuard(
    () => {
      void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium);
      onChart(result);
    },
    { isRepeatable: true },
  );

  return (
    <Pressable
      role="button"
      aria-label={RESULT_LABELS[result]}
      onPress={handlePress}
      className={`items-center justify-center active:opacity-60 ${isGood ? 'bg-success-tint' : 'rounded-control bg-muted'} ${className}`}
    >
      <Icon
        name={RESULT_ICONS[result]}
        size={isGood ? 40 : 24}
        color={isGood ? 'success' : 'danger'}
      />
      <Text
        variant={isGood ? 'title' : 'captionStrong'}
        color={isGood ? 'success' : 'primary'}
        className="text-center"
      >
        {RESULT_LABELS[result]}
      </Text>
      <Text variant="strong" color="secondary" isTabular>
        {count}
      </Text>
    </Pressable>
  );
}

/** Goal posts, with a button for each `OutcomeResult`. */
export function GoalPad(props: GoalPadProps): ReactElement {
  const { height } = useWindowDimensions();
  return (
    <View style={{ minHeight: clamp(height - HEIGHT_AROUND_PAD, PAD_HEIGHT.min, PAD_HEIGHT.max) }}>
      <View className="grow-[4] flex-row gap-2">
        <Zone {...props} result="wide_left" className="mb-2 flex-[3] gap-1" />
        <View className="flex-[5]">
          <View className="grow border-x-[6px] border-b-[6px] border-primary">
            <Zone {...props} result="good" className="grow" />
          </View>
          <View className="h-8 w-1.5 self-center bg-primary" />
        </View>
        <Zone {...props} result="wide_right" className="mb-2 flex-[3] gap-1" />
      </View>
      <Zone {...props} result="short" className="min-h-12 grow flex-row gap-2" />
    </View>
  );
}
