import type { ReactElement } from 'react';

import { describeMissingCause } from './missWording';
import { Notice, Row, RowGroup } from '../../components/ui';
import { getDrill } from '../../domain/drills/library';
import { getMissType, USUAL_CAUSES } from '../../domain/drills/usualCauses';
import type { MissAnalysis } from '../../domain/progress/missAnalysis';
import { useKicker } from '../../hooks/useKicker';

interface UsualCausesSectionProps {
  analysis: MissAnalysis;
  onOpenDrill: (drillId: string) => void;
}

export function UsualCausesSection({
  analysis,
  onOpenDrill,
}: UsualCausesSectionProps): ReactElement {
  const { foot, style } = useKicker().answers;
  return (
    <>
      <Notice
        title="General advice, not from your kicks"
        message={describeMissingCause(analysis)}
      />
      <RowGroup title="Usual causes">
        {USUAL_CAUSES[getMissType(analysis.result, foot)][style].map(({ description, drillId }) => (
          <Row
            key={drillId}
            title={description}
            subtitle={`Drill: ${getDrill(drillId).name}`}
            onPress={() => onOpenDrill(drillId)}
          />
        ))}
      </RowGroup>
    </>
  );
}
