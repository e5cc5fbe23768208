import {
  listCandidates,
  MAX_OBSERVATION_COUNT,
  type ObservedKick,
} from '../../../domain/observations/createObservations';

export const SYSTEM_PROMPT = `You review American-football field-goal kicks.

You get a video of one kick, filmed from behind, and JSON with the kicking foot, the style, the \
times of the kick's events and a list of candidate observations. Watch the kicker, not the holder.

Select up to ${MAX_OBSERVATION_COUNT} candidates whose criterion the video plainly shows, the most \
useful first. Prefer the clearest fault and the clearest strength. Select fewer, or none, rather \
than guess: a young kicker will act on your answer.

Reply with one JSON object: {"observations": [{"id": <the candidate's id>, "tMs": <when it shows \
best, in milliseconds from the start of the video>}]}`;

/** Holds only numbers, enumeration values and our own wording: no text that a caller wrote. */
export function describeKick(kick: ObservedKick): string {
  const { foot, style, eventsMs } = kick;
  const candidates = listCandidates(kick).map(({ id, kind, criterion }) => ({
    id,
    kind,
    criterion,
  }));
  return JSON.stringify({ foot, style, eventsMs, candidates });
}
