import { createStore, type StoreApi } from 'zustand/vanilla';

import { createKickContext } from './createKickContext';
import type { KickContext, KickServices, OtherStores } from './KickContext';
import { KickRecords } from './KickRecords';
import type { KickState } from './KickState';
import { createTrackingActions } from './trackingActions';
import { startUploadQueue } from './uploadQueue';
import { needsTracking } from '../../domain/kicks/kickStates';
import { countVideoBytes } from '../../domain/progress/kickSummary';
import {
  measureKickFiles,
  readPoseFile,
  type StorageUse,
} from '../../repositories/kicks/kickFiles';
import { openKickRepository } from '../../repositories/kicks/kickRepository';
import { listRecordings } from '../../repositories/kicks/recordingFiles';
import { createRecordRepository } from '../../repositories/recordRepository';
import { kickSpotSchema } from '../../schemas/kick';

/** The summary covers the done kicks; the few other files are measured. */
async function measureStorage({ services, data }: KickContext): Promise<StorageUse> {
  const { summary, unfinishedKicks, recordings } = data.getState();
  let { dataByteCount } = summary;
  let videoByteCount = countVideoBytes(summary.days);
  for (const { kick } of unfinishedKicks) {
    const kickUse = await measureKickFiles(services.fileStore, kick.id);
    videoByteCount += kickUse.videoByteCount;
    dataByteCount += kickUse.dataByteCount;
  }
  for (const { videoPath } of recordings) {
    videoByteCount += (await services.fileStore.getByteCount(videoPath)) ?? 0;
  }
  return { videoByteCount, dataByteCount };
}

/** Reads the unfinished and the last seven kicks, whatever their number, and resumes uploads. */
export async function loadKickStore(
  services: KickServices,
  stores: OtherStores,
  stopSignal: AbortSignal,
): Promise<StoreApi<KickState>> {
  const { crashReporter, fileStore, video } = services;
  const spotRepository = createRecordRepository(services, 'lastKickSpot', kickSpotSchema);
  const [repository, recordings, { record: lastSpot }] = await Promise.all([
    openKickRepository(services),
    listRecordings(services),
    spotRepository.readRecord(),
    video
      .removeTemporaryFiles()
      .catch((error) => crashReporter.reportError(error, 'remove temporary files')),
  ]);

  const context = createKickContext(services, stores, stopSignal);
  const records = new KickRecords(context, repository);
  context.updateData({ recordings, lastSpot });
  await records.loadHistory(0);
  // Tracking resumes only on Retry: a clip that crashed the app must not crash every launch.
  for (const { kick } of context.data.getState().unfinishedKicks) {
    if (needsTracking(kick)) await records.failKick(kick.id, 'interrupted');
  }

  const store = createStore<KickState>(() => ({
    ...context.data.getState(),
    ...createTrackingActions(context, records),
    loadKick: (kickId) => records.loadKick(kickId),
    loadHistory: (kickCount) => records.loadHistory(kickCount),
    deleteKick: (kickId) => records.deleteKick(kickId),
    findBestKickId: (excludedKickId) => records.findBestKickId(excludedKickId),
    removeVideosBefore: (date) => records.removeVideosBefore(date),
    readAllDoneKicks: () => records.readAllDoneKicks(),
    measureStorage: () => measureStorage(context),

    async loadAnalysis(kickId) {
      const kick = await records.loadKick(kickId);
      return kick?.measurements ? readPoseFile(fileStore, kickId) : null;
    },

    async setOutcome(kickId, outcome) {
      await records.updateKick(kickId, (kick) => ({ ...kick, outcome }));
      if (!outcome) return;
      const spot = kickSpotSchema.parse(outcome);
      context.updateData({ lastSpot: spot });
      // Only the next kick's default depends on this record.
      await spotRepository
        .writeRecord(spot)
        .catch((error) => crashReporter.reportError(error, 'write lastKickSpot'));
    },

    async deleteAllKicks() {
      await records.deleteAllKicks();
      context.updateData({ recordings: [] });
    },
  }));
  context.data.subscribe(() => store.setState(context.data.getState()));
  startUploadQueue(context, records);
  return store;
}
