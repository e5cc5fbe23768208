import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { KickContext, KickServices, OtherStores } from './KickContext';
import type { KickActivity, KickData, UnfinishedKick } from './KickState';
import { compareByCreation, needsTracking } from '../../domain/kicks/kickStates';
import { EMPTY_KICK_SUMMARY } from '../../domain/progress/kickSummary';
import type { Kick } from '../../schemas/kick';

const EMPTY_DATA: KickData = {
  recordings: [],
  kicksById: {},
  unfinishedKicks: [],
  progressByKickId: {},
  recentDoneKicks: [],
  summary: EMPTY_KICK_SUMMARY,
  historyKickIds: [],
  hasMoreHistory: false,
  lastSpot: null,
  isServerUnreachable: false,
};

export function createKickContext(
  services: KickServices,
  stores: OtherStores,
  stopSignal: AbortSignal,
): KickContext {
  const data = createStore(() => EMPTY_DATA);
  const hasConsent = (): boolean => Boolean(stores.profile.getState().profile?.uploadConsentAt);

  function getActivity(kick: Kick, state: KickData): KickActivity {
    if (kick.status === 'failed') return 'failed';
    if (needsTracking(kick)) return 'tracking';
    if (kick.needsFootConfirmation) return 'needs_foot';
    if (kick.status !== 'scoring' && !hasConsent()) return 'needs_consent';
    if (!stores.device.getState().isOnline || state.isServerUnreachable) {
      return 'waiting_for_connection';
    }
    // The server scores inside `submitKick`, which follows the last byte of the upload.
    const isUploaded = kick.status === 'scoring' || state.progressByKickId[kick.id] === 1;
    return isUploaded ? 'scoring' : 'uploading';
  }

  function deriveUnfinishedKicks(state: KickData): UnfinishedKick[] {
    const previous = state.unfinishedKicks;
    return Object.values(state.kicksById)
      .filter((kick): kick is Kick => kick !== undefined && kick.status !== 'done')
      .sort(compareByCreation)
      .map((kick) => ({ kick, activity: getActivity(kick, state) }))
      .map((item, index) => (shallow(item, previous[index]) ? previous[index] : item));
  }

  function updateData(changes: Partial<KickData>): void {
    const previous = data.getState();
    const state = { ...previous, ...changes };
    const entries = Object.entries({ ...changes, unfinishedKicks: deriveUnfinishedKicks(state) });
    // An equal value keeps its identity, so that the screens which select it do not render.
    data.setState(
      Object.fromEntries(
        entries.filter(([key, value]) => !shallow(value, previous[key as keyof KickData])),
      ),
    );
  }

  function setProgress(kickId: string, fraction: number | undefined): void {
    const progressByKickId = { ...data.getState().progressByKickId, [kickId]: fraction };
    if (fraction === undefined) delete progressByKickId[kickId];
    updateData({ progressByKickId });
  }

  for (const store of [stores.device, stores.profile]) {
    const unsubscribe = store.subscribe(() => updateData({}));
    stopSignal.addEventListener('abort', unsubscribe);
  }
  return { ...stores, services, stopSignal, data, updateData, setProgress, hasConsent };
}
