import type { ReactElement } from 'react';
import { View } from 'react-native';

import { BandGauge } from './BandGauge';
import type { CheckViewModel } from './checkViewModel';
import { DrillDetails } from '../../components/drills/DrillDetails';
import { ScoreBadge } from '../../components/ScoreBadge';
import { Card, Sheet, Text } from '../../components/ui';
import { findDrill } from '../../domain/drills/library';
import type { CheckResult } from '../../schemas/result';

interface CheckSheetProps {
  check: CheckResult;
  viewModel: CheckViewModel;
  isVisible: boolean;
  onClose: () => void;
}

/** One check's value, target and error, with the drill that practises its cue. */
export function CheckSheet({ check, viewModel, ...sheetProps }: CheckSheetProps): ReactElement {
  const { label, verdict, verdictLabel, color, value, target, error, cue, readoutNote } = viewModel;
  // A newer server can name a drill that this release lacks.
  const drill = verdict === 'unclear' ? undefined : findDrill(check.drillId);

  return (
    <Sheet title={label} {...sheetProps}>
      <Card className="gap-3">
        <View className="flex-row items-center gap-3">
          <View className="flex-1">
            <Text variant="label" color={color}>
              {verdictLabel}
            </Text>
            <Text variant="strong">{value ?? 'The score is a best guess'}</Text>
          </View>
          <ScoreBadge score={check.score} verdict={verdict} />
        </View>
        {value && (
          <View className="gap-1">
            <BandGauge check={check} />
            <Text variant="captionStrong" color="success">
              Target: {target}
            </Text>
            <Text variant="caption" color="secondary">
              The dot is your kick, give or take about {error}. {readoutNote}
            </Text>
          </View>
        )}
      </Card>
      <Text>{cue}</Text>
      {drill && (
        <>
          <View className="gap-0.5 border-t border-divider pt-4">
            <Text variant="label" color="link">
              Drill
            </Text>
            <Text role="heading" variant="heading">
              {drill.name}
            </Text>
          </View>
          <DrillDetails drill={drill} />
        </>
      )}
    </Sheet>
  );
}
