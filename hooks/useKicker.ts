import { useAppStore } from './useAppContext';
import { findKicker } from '../domain/kicks/kickLists';
import type { Kicker } from '../schemas/kicker';
import { selectKicker } from '../state/kickerStore';

/** The active kicker, for screens that open only once the questionnaire is answered. */
export function useKicker(): Kicker {
  return useAppStore('kickers', selectKicker);
}

/** Undefined until the questionnaire is answered. */
export function useOptionalKicker(): Kicker | undefined {
  return useAppStore('kickers', (state) => findKicker(state.kickers, state.activeKickerId));
}
