import { computeWeekVolume } from './volume';
import { selectWeekFocus, type PlanStage } from './weekFocus';
import { PLAN_WEEK_COUNT, type PlanWeek } from '../../schemas/plan';
import type { Answers } from '../../schemas/profile';
import { PHASES, type MainIssue, type Phase } from '../../schemas/terms';
import { getDrill } from '../drills/library';

const FIRST_PHASES: Record<MainIssue, Phase> = {
  accuracy: 'drive_step',
  distance: 'backswing',
  consistency: 'setup',
  contact: 'contact',
};

export function getPlanStage(weekNo: number): PlanStage {
  return weekNo <= PHASES.length ? 'learn' : 'refine';
}

/** Starts at the phase behind `answers.mainIssue`, then rotates through the phases in order. */
export function generateWeeks(answers: Answers): PlanWeek[] {
  const firstPhaseIndex = PHASES.indexOf(FIRST_PHASES[answers.mainIssue]);
  return Array.from({ length: PLAN_WEEK_COUNT }, (_, weekIndex) => {
    const weekNo = weekIndex + 1;
    const focusPhase = PHASES[(firstPhaseIndex + weekIndex) % PHASES.length];
    const focus = selectWeekFocus(focusPhase, getPlanStage(weekNo), answers);
    const volume = computeWeekVolume(answers, weekNo, getDrill(focus.drillId).reps);
    return { weekNo, focusPhase, ...focus, volume };
  });
}
