import { useState, type ReactElement } from 'react';

import { CurrentWeekCard } from './CurrentWeekCard';
import { PlanActions } from './PlanActions';
import { WeekRow } from './WeekRow';
import { DrillSheet } from '../../components/drills/DrillSheet';
import { Notice, RowGroup, Screen } from '../../components/ui';
import { countPracticedDays, listEarlierWeekDates } from '../../domain/plan/currentWeek';
import { getPlanStage } from '../../domain/plan/generateWeeks';
import type { PlanStage } from '../../domain/plan/weekFocus';
import { useCurrentWeek } from '../../hooks/useCurrentWeek';
import { useKicker } from '../../hooks/useKicker';
import { usePracticeDays } from '../../hooks/usePracticeDays';
import type { ScreenProps } from '../../navigation/routes';

const STAGE_SECTIONS: { stage: PlanStage; title: string }[] = [
  { stage: 'learn', title: 'Weeks 1–6 · Learn each phase' },
  { stage: 'refine', title: 'Weeks 7–12 · Sharpen it' },
];

export function PlanScreen({ navigation }: ScreenProps<'Plan'>): ReactElement {
  const { weeks } = useKicker().plan;
  const currentWeek = useCurrentWeek();
  const [openDrillId, setOpenDrillId] = useState<string | null>(null);
  const { practicedDates } = usePracticeDays();

  function countPastWeekDays(weekNo: number): number | null {
    const weekOffset = currentWeek.week.weekNo - weekNo;
    if (weekOffset <= 0) return null;
    return countPracticedDays(listEarlierWeekDates(currentWeek, weekOffset), practicedDates);
  }

  return (
    <Screen title="Your plan" onBack={navigation.goBack}>
      <CurrentWeekCard />
      {STAGE_SECTIONS.map(({ stage, title }) => (
        <RowGroup key={stage} title={title}>
          {weeks
            .filter(({ weekNo }) => getPlanStage(weekNo) === stage)
            .map((week) => (
              <WeekRow
                key={week.weekNo}
                week={week}
                isCurrent={week === currentWeek.week}
                practicedDayCount={countPastWeekDays(week.weekNo)}
                onOpenDrill={setOpenDrillId}
              />
            ))}
        </RowGroup>
      ))}
      <Notice
        icon="repeat"
        title="After week 12"
        message={`Round ${currentWeek.roundNo + 1} starts by itself at week 1. Update your answers then, and it is rebuilt around your new range and main problem.`}
      />
      <PlanActions />
      <DrillSheet drillId={openDrillId} onClose={() => setOpenDrillId(null)} />
    </Screen>
  );
}
