import { useAppStore } from './useAppContext';
import { getKickerName } from '../domain/kickers/kickerNames';
import { findKicker } from '../domain/kicks/ownership';
import type { Kicker } from '../schemas/kicker';
import { selectKicker } from '../state/kickerStore';

export function useKickers(): Kicker[] {
  return useAppStore('kickers', (state) => state.kickers);
}

/** Defaults to the active kicker. For screens that open only once the questionnaire is answered. */
export function useKicker(kickerId?: string): Kicker {
  return useAppStore('kickers', (state) => selectKicker(state, kickerId));
}

/** Defaults to the active kicker. Null for a lone kicker, whom no screen names. */
export function useKickerName(kickerId?: string): string | null {
  return useAppStore('kickers', (state) =>
    state.kickers.length > 1 ? getKickerName(state.kickers, selectKicker(state, kickerId)) : null,
  );
}

/** Undefined until the questionnaire is answered. */
export function useOptionalKicker(): Kicker | undefined {
  return useAppStore('kickers', (state) => findKicker(state.kickers, state.activeKickerId));
}
