import { OBSERVATION_CATALOGUE, type CatalogueEntry } from './catalogue';
import type { KickMeasurements } from '../../schemas/analysis';
import type { Observation } from '../../schemas/observation';
import type { Answers } from '../../schemas/profile';
import type { Phase } from '../../schemas/terms';
import { clamp } from '../../utils/clamp';
import type { ScoredCheck } from '../scoring/scoreChecks';

export const MAX_OBSERVATION_COUNT = 2;

export interface ObservedKick extends Pick<Answers, 'foot' | 'level' | 'style'> {
  checks: readonly Pick<ScoredCheck, 'checkKey' | 'verdict'>[];
  eventsMs: KickMeasurements['eventsMs'];
  /** Null when the clip does not show the first step. */
  firstStepMs: number | null;
  lastFrameMs: number;
}

/** All that the model contributes to an observation. */
type Selection = Pick<Observation, 'id' | 'tMs'>;

type Candidate = CatalogueEntry & Pick<Observation, 'drillId'>;

/** The entries that suit the kick's style, can show in its clip and contradict no verdict. */
export function listCandidates({ checks, firstStepMs, style }: ObservedKick): Candidate[] {
  return OBSERVATION_CATALOGUE.flatMap((entry) => {
    const drillId = entry.drillIds[style];
    const isInClip = firstStepMs !== null || !['stance', 'first_step'].includes(entry.topic);
    const hasConflict = checks.some(({ checkKey, verdict }) =>
      entry.conflictingVerdicts?.[checkKey]?.includes(verdict),
    );
    return drillId && isInClip && !hasConflict ? [{ ...entry, drillId }] : [];
  });
}

/** The model sees a few frames a second, so the measured events are more precise than its `tMs`. */
function clampToPhase(tMs: number, phase: Phase, kick: ObservedKick): number {
  const { drive_step: plantMs, backswing: backswingMs, contact: contactMs } = kick.eventsMs;
  const firstStepMs = kick.firstStepMs ?? 0;
  const rangesMs: Record<Phase, [number, number]> = {
    setup: [0, firstStepMs],
    approach: [firstStepMs, plantMs],
    drive_step: [plantMs, backswingMs],
    backswing: [backswingMs, contactMs],
    contact: [contactMs, contactMs],
    follow_through: [contactMs, kick.lastFrameMs],
  };
  return Math.round(clamp(clamp(tMs, ...rangesMs[phase]), 0, kick.lastFrameMs));
}

/** Drops a selection that is no candidate, or that repeats the topic of an earlier one. */
export function createObservations(selections: Selection[], kick: ObservedKick): Observation[] {
  const candidates = listCandidates(kick);
  const observationsByTopic = new Map<Candidate['topic'], Observation>();
  for (const { id, tMs } of selections) {
    const candidate = candidates.find((entry) => entry.id === id);
    if (!candidate || observationsByTopic.has(candidate.topic)) continue;
    const { topic, kind, phase, title, youthCue, olderCue, drillId } = candidate;
    observationsByTopic.set(topic, {
      id,
      kind,
      phase,
      tMs: clampToPhase(tMs, phase, kick),
      title,
      cue: kick.level === 'youth' ? youthCue : olderCue,
      drillId,
    });
  }
  return [...observationsByTopic.values()].slice(0, MAX_OBSERVATION_COUNT);
}
