import { useEffect } from 'react';

import { useAppStore, useServices } from '../../hooks/useAppContext';
import { useKicker } from '../../hooks/useKicker';

/** Week 1 begins when Home first opens, however long ago the plan was previewed. */
export function useStartPlan(): void {
  const { crashReporter } = useServices();
  const { isStarted } = useKicker().plan;
  const startPlan = useAppStore('kickers', (state) => state.startPlan);

  useEffect(() => {
    // After a failed write, Home shows week 1 and the next launch tries again.
    if (!isStarted) startPlan().catch((error) => crashReporter.reportError(error, 'start plan'));
  }, [isStarted, startPlan, crashReporter]);
}
