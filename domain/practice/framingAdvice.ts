import type { Framing } from '../clips/framing';

export const FRAMING_WORDING: Record<Framing, { headline: string; advice: string }> = {
  nobody: { headline: 'Step into view', advice: 'Stand at the ball to check the picture.' },
  whole_body: { headline: 'Ready', advice: 'Your whole body is in frame.' },
  head_cut_off: { headline: 'Head cut off', advice: 'Your head is cut off. Aim the phone higher.' },
  feet_cut_off: { headline: 'Feet cut off', advice: 'Your feet are cut off. Aim the phone lower.' },
  too_close: { headline: 'Too close', advice: 'You are too close. Move the phone back.' },
  too_far: { headline: 'Too far', advice: 'You are too far away. Move the phone closer.' },
  off_left: { headline: 'Aim phone left', advice: 'You are at the edge. Aim the phone left.' },
  off_right: { headline: 'Aim phone right', advice: 'You are at the edge. Aim the phone right.' },
};

const WHOLE_BODY_HOLD_MS = 800;
/** Longer than a kicker takes to walk through a bad position on the way to the ball. */
const FAULT_HOLD_MS = 2_500;

interface FramingState {
  /** The last framing that held long enough to be announced. */
  settled: Framing;
  latest: Framing;
  latestSinceMs: number;
}

export const INITIAL_FRAMING: FramingState = {
  settled: 'nobody',
  latest: 'nobody',
  latestSinceMs: 0,
};

export function debounceFraming(
  state: FramingState,
  framing: Framing,
  timeMs: number,
): FramingState {
  if (framing !== state.latest) return { ...state, latest: framing, latestSinceMs: timeMs };
  const holdMs = framing === 'whole_body' ? WHOLE_BODY_HOLD_MS : FAULT_HOLD_MS;
  const isSettling = framing !== state.settled && timeMs - state.latestSinceMs >= holdMs;
  return isSettling ? { ...state, settled: framing } : state;
}
