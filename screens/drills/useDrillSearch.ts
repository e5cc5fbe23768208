import debounce from 'lodash.debounce';
import { useEffect, useMemo, useState } from 'react';

import type { Drill } from '../../domain/drills/Drill';
import { searchDrills } from '../../domain/drills/searchDrills';
import type { Phase } from '../../schemas/terms';

const SEARCH_DEBOUNCE_MS = 150;

interface DrillSearch {
  text: string;
  setText: (text: string) => void;
  /** Null selects every phase. */
  phase: Phase | null;
  setPhase: (phase: Phase | null) => void;
  drills: Drill[];
}

export function useDrillSearch(): DrillSearch {
  const [text, setText] = useState('');
  const [query, setQuery] = useState('');
  const [phase, setPhase] = useState<Phase | null>(null);
  const scheduleQuery = useMemo(() => debounce(setQuery, SEARCH_DEBOUNCE_MS), []);
  const drills = useMemo(() => searchDrills(query, phase), [query, phase]);

  useEffect(() => scheduleQuery.cancel, [scheduleQuery]);

  function updateText(newText: string): void {
    setText(newText);
    scheduleQuery(newText);
    if (newText === '') scheduleQuery.flush();
  }

  return { text, setText: updateText, phase, setPhase, drills };
}
