import { useAppStore, useServices } from './useAppContext';

/**
 * Returns a function that reports an error and shows `failureMessage` in a toast. The message goes
 * into the crash report, so it must not name a kicker.
 */
export function useFailureHandler(failureMessage: string): (error: unknown) => void {
  const { crashReporter } = useServices();
  const showToast = useAppStore('toasts', (state) => state.showToast);
  return (error) => {
    crashReporter.reportError(error, failureMessage);
    showToast(failureMessage, 'danger');
  };
}
