import { useMemo, useState, type ReactElement } from 'react';

import { PeriodChart } from './PeriodChart';
import {
  describePeriodDate,
  describePeriodKicks,
  findFirstChartedMetric,
  formatMetric,
  SEASON_METRICS,
} from './seasonMetrics';
import { FigureTabs } from '../../components/FigureTabs';
import { PeriodStepper } from '../../components/PeriodStepper';
import { Card, ChipGroup, Text } from '../../components/ui';
import type { SeasonKick } from '../../domain/progress/seasonKicks';
import { summarizePeriods, type PeriodUnit } from '../../domain/progress/seasonPeriods';

const PERIODS_PER_PAGE = 12;
const UNIT_OPTIONS: { value: PeriodUnit; label: string }[] = [
  { value: 'practice', label: 'By practice' },
  { value: 'week', label: 'By week' },
];

/** `kicks` must not be empty. */
export function PeriodCard({ kicks }: { kicks: SeasonKick[] }): ReactElement {
  const [unit, setUnit] = useState<PeriodUnit>('practice');
  const [requestedOffset, setOffset] = useState(0);
  const summaries = useMemo(() => summarizePeriods(kicks, unit), [kicks, unit]);
  const [metric, setMetric] = useState(() => findFirstChartedMetric(summaries));

  const maxOffset = summaries.length - 1;
  const offset = Math.min(requestedOffset, maxOffset);
  const summary = summaries[maxOffset - offset];
  const pageEndIndex = summaries.length - (offset - (offset % PERIODS_PER_PAGE));
  const pageStartIndex = Math.max(0, pageEndIndex - PERIODS_PER_PAGE);
  const page = summaries.slice(pageStartIndex, pageEndIndex);
  const hasScaleBreak = metric.kind === 'score' && page.some(({ isNewScale }) => isNewScale);

  function selectUnit(newUnit: PeriodUnit): void {
    setUnit(newUnit);
    setOffset(0);
  }

  return (
    <Card className="gap-4">
      <ChipGroup
        label="Period"
        options={UNIT_OPTIONS}
        selectedValue={unit}
        onSelect={selectUnit}
        chipClassName="grow basis-0"
      />
      <PeriodStepper
        title={describePeriodDate(summary, unit)}
        subtitle={describePeriodKicks(summary)}
        unitLabel={unit}
        offset={offset}
        maxOffset={maxOffset}
        onChange={setOffset}
      />
      <FigureTabs
        label="Charted figure"
        options={SEASON_METRICS.map((value) => ({
          value,
          label: value.label,
          figure: formatMetric(value, summary),
        }))}
        selectedValue={metric}
        onSelect={setMetric}
        tabClassName="grow basis-2/5 px-3"
      />
      <PeriodChart
        metric={metric}
        summaries={page}
        selectedIndex={page.indexOf(summary)}
        onSelect={(index) => setOffset(maxOffset - pageStartIndex - index)}
      />
      <Text variant="caption" color="secondary">
        {metric.explanation}
        {hasScaleBreak &&
          ' The dashed line marks new targets or new scoring, so a jump there isn’t a change in your form.'}
      </Text>
    </Card>
  );
}
