import { useEffect } from 'react';

import { useAppStore, useServices } from '../../hooks/useAppContext';
import { selectPlan } from '../../state/planStore';

/** Week 1 begins when Home first opens, however long ago the plan was previewed. */
export function useStartPlan(): void {
  const { crashReporter } = useServices();
  const isStarted = useAppStore('plan', (state) => selectPlan(state).isStarted);
  const startPlan = useAppStore('plan', (state) => state.startPlan);

  useEffect(() => {
    // After a failed write, Home shows week 1 and the next launch tries again.
    if (!isStarted) startPlan().catch((error) => crashReporter.reportError(error, 'start plan'));
  }, [isStarted, startPlan, crashReporter]);
}
