import { useAppStore } from './useAppContext';
import { useAsyncAction, type AsyncAction } from './useAsyncAction';
import { CLIP_REFUSAL_MESSAGES } from '../domain/clips/clipRefusal';

/** A retry can track the clip again; when that refuses the clip, a toast gives the reason. */
export function useRetryKick(kickId: string): AsyncAction<[]> {
  const retryKick = useAppStore('tracking', (state) => state.retryKick);
  const restartQueue = useAppStore('uploads', (state) => state.restartQueue);
  const showToast = useAppStore('toasts', (state) => state.showToast);

  return useAsyncAction(async () => {
    const result = await retryKick(kickId);
    if (result.status === 'refused') showToast(CLIP_REFUSAL_MESSAGES[result.code], 'danger');
    restartQueue();
  }, 'This kick couldn’t be retried. Try again.');
}
