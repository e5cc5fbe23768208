import { useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { BandGauge } from './BandGauge';
import { CheckSheet } from './CheckSheet';
import { createCheckViewModel } from './checkViewModel';
import { ScoreBadge } from '../../components/ScoreBadge';
import { Icon, Text, useDoubleTapGuard } from '../../components/ui';
import type { CheckResult } from '../../schemas/result';

interface CheckRowProps {
  check: CheckResult;
  heightIn: number | undefined;
}

export function CheckRow({ check, heightIn }: CheckRowProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const openSheet = useDoubleTapGuard(() => setIsOpen(true));
  const viewModel = createCheckViewModel(check, heightIn);
  const { label, verdict, verdictLabel, color, value, target, cue, readoutNote } = viewModel;

  return (
    <>
      <Pressable role="button" onPress={openSheet} className="gap-2 p-4 active:opacity-70">
        <View className="flex-row items-center gap-2">
          <View className="flex-1">
            <Text variant="strong">{label}</Text>
            <Text variant="captionStrong" color={color}>
              {verdictLabel}
            </Text>
          </View>
          <ScoreBadge score={check.score} verdict={verdict} />
          <Icon name="chevron-forward" size={20} color="secondary" />
        </View>
        {value && (
          <View>
            <BandGauge check={check} />
            {!readoutNote && (
              <View className="flex-row flex-wrap justify-between gap-x-3">
                <Text variant="footnote" color="secondary">
                  {value}
                </Text>
                <Text variant="footnote" color="success">
                  Target {target}
                </Text>
              </View>
            )}
          </View>
        )}
        <Text variant="caption">{cue}</Text>
      </Pressable>
      <CheckSheet
        check={check}
        viewModel={viewModel}
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
