import { useMemo, useState, type ReactElement } from 'react';

import { ComparisonTable } from './ComparisonTable';
import { LikelyCauseSection } from './LikelyCauseSection';
import { MissDrawing } from './MissDrawing';
import { UsualCausesSection } from './UsualCausesSection';
import { DrillSheet } from '../../components/drills/DrillSheet';
import { FigureTabs } from '../../components/FigureTabs';
import { Card, Screen, Section } from '../../components/ui';
import { RESULT_LABELS } from '../../domain/kicks/outcomeWording';
import { analyzeMisses } from '../../domain/progress/missAnalysis';
import { useKicker } from '../../hooks/useKicker';
import { useSeasonKicks } from '../../hooks/useSeasonKicks';
import type { ScreenProps } from '../../navigation/routes';
import { findMaxBy } from '../../utils/statistics';

export function MissesScreen({ navigation }: ScreenProps<'Misses'>): ReactElement {
  const kicks = useSeasonKicks();
  const { answers } = useKicker();
  const analyses = useMemo(() => analyzeMisses(kicks, answers), [kicks, answers]);
  const [selectedIndex, setSelectedIndex] = useState(() =>
    analyses.indexOf(findMaxBy(analyses, ({ missCount }) => missCount)),
  );
  const [openDrillId, setOpenDrillId] = useState<string | null>(null);
  const analysis = analyses[selectedIndex];
  const missLabel = RESULT_LABELS[analysis.result];

  return (
    <Screen title="Why I miss" onBack={navigation.goBack}>
      <Section title="Recent misses">
        <Card className="gap-3">
          <MissDrawing selectedResult={analysis.result} />
          <FigureTabs
            label="Miss"
            options={analyses.map(({ result, missCount }, index) => ({
              value: index,
              label: RESULT_LABELS[result],
              figure: missCount,
            }))}
            selectedValue={selectedIndex}
            onSelect={setSelectedIndex}
            tabClassName="flex-1 items-center"
          />
        </Card>
      </Section>
      {analysis.likelyCause ? (
        <LikelyCauseSection
          cause={analysis.likelyCause}
          missLabel={missLabel}
          onOpenDrill={setOpenDrillId}
        />
      ) : (
        <UsualCausesSection analysis={analysis} onOpenDrill={setOpenDrillId} />
      )}
      {analysis.comparisons.length > 0 && (
        <ComparisonTable analysis={analysis} missLabel={missLabel} />
      )}
      <DrillSheet drillId={openDrillId} onClose={() => setOpenDrillId(null)} />
    </Screen>
  );
}
