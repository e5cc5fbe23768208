import { useRef, useState } from 'react';

import { useFailureHandler } from './useFailureHandler';

export interface AsyncAction<Args extends unknown[]> {
  /** Never rejects. A call is ignored while the previous one runs, as on a double tap. */
  run: (...args: Args) => Promise<void>;
  isRunning: boolean;
}

/** Reports a rejection of `action` and shows `failureMessage` in a toast. */
export function useAsyncAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
  failureMessage: string,
): AsyncAction<Args> {
  const handleFailure = useFailureHandler(failureMessage);
  const [isRunning, setIsRunning] = useState(false);
  // A second tap can arrive before the state above is rendered.
  const isRunningRef = useRef(false);

  async function run(...args: Args): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await action(...args);
    } catch (error) {
      handleFailure(error);
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { run, isRunning };
}
