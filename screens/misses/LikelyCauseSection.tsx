import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CauseChart } from './CauseChart';
import { CAUSE_TITLES } from './missWording';
import { DrillRow } from '../../components/drills/DrillRow';
import { RowGroup, Text } from '../../components/ui';
import { describeReps } from '../../domain/drills/drillWording';
import { getDrill } from '../../domain/drills/library';
import type { LikelyCause } from '../../domain/progress/missAnalysis';

interface LikelyCauseSectionProps {
  cause: LikelyCause;
  missLabel: string;
  onOpenDrill: (drillId: string) => void;
}

export function LikelyCauseSection({
  cause,
  missLabel,
  onOpenDrill,
}: LikelyCauseSectionProps): ReactElement {
  const drill = getDrill(cause.drillId);
  return (
    <RowGroup title="Likely cause">
      <View className="gap-3 p-4">
        <Text role="heading" variant="heading">
          {CAUSE_TITLES[cause.factorKey][cause.side]}
        </Text>
        <CauseChart cause={cause} missLabel={missLabel} />
      </View>
      <DrillRow
        drill={drill}
        subtitle={`Your drill · ${describeReps(drill)}`}
        onOpen={onOpenDrill}
      />
    </RowGroup>
  );
}
