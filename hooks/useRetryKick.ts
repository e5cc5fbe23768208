import { useAppStore } from './useAppContext';
import { useAsyncAction, type AsyncAction } from './useAsyncAction';
import { ClipRefusedError } from '../domain/clips/clipRefusal';

/** A retry can track the clip again; when that refuses the clip, a toast gives the reason. */
export function useRetryKick(kickId: string): AsyncAction<[]> {
  const retryKick = useAppStore('kicks', (state) => state.retryKick);
  const showToast = useAppStore('toasts', (state) => state.showToast);

  return useAsyncAction(async () => {
    try {
      await retryKick(kickId);
    } catch (error) {
      if (!(error instanceof ClipRefusedError)) throw error;
      showToast(error.message, 'danger');
    }
  }, 'This kick couldn’t be retried. Try again.');
}
