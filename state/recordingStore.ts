import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { selectKicker, type KickerStore } from './kickerStore';
import type { KickState } from './kickStore';
import { searchRecordingKicks } from '../domain/kicks/recordingKicks';
import {
  createRecordingPath,
  describeRecording,
  listRecordingPaths,
  RECORDINGS_DIRECTORY,
} from '../repositories/recordingFiles';
import { createRecordRepository } from '../repositories/recordRepository';
import { removeKickerSegments, SEGMENTS_DIRECTORY } from '../repositories/segmentFiles';
import { timestampSchema, type Filming } from '../schemas/kick';
import { recordingSchema, type Recording } from '../schemas/recording';
import type { Services } from '../services/Services';
import type { ClipInfo } from '../services/video/VideoService';

export interface RecordingState {
  /** Of every kicker, newest first. */
  recordings: Recording[];
  /**
   * Takes over the temporary file at `uri`, or rejects with `ClipRefusedError`. `filming` defaults
   * to the active kicker and the current time. Without it the file is a picked video: its container
   * gives the time, and a second pick of it gives the first one's recording to the active kicker.
   */
  importRecording(uri: string, filming?: Partial<Filming>): Promise<Recording>;
  /** Adds a recording of a backup, and takes over its file at `uri`. */
  restoreRecording(recording: Recording, uri: string): Promise<void>;
  updateRecording(recordingId: string, changes: Partial<Recording>): Promise<void>;
  removeRecording(recordingId: string): Promise<void>;
  /** Removes the kicker's uncut segments, which a launch would turn into recordings. */
  removeKickerSegments(kickerId: string): Promise<void>;
  /** Also removes the files that could not be read, and a practice's uncut segments. */
  removeAllRecordings(): Promise<void>;
}

export type RecordingStore = StoreApi<RecordingState>;

export function selectRecording(state: RecordingState, recordingId: string): Recording | undefined {
  return state.recordings.find(({ id }) => id === recordingId);
}

export async function loadRecordingStore(
  services: Services,
  kickers: KickerStore,
  kicks: StoreApi<KickState>,
): Promise<RecordingStore> {
  const { crashReporter, fileStore, video } = services;
  const repository = createRecordRepository(services, 'recordings', z.array(recordingSchema));
  const { record } = await repository.readRecord();
  const videoPaths = await listRecordingPaths(services);

  const store = createStore<RecordingState>((_, get) => ({
    recordings: record?.filter(({ videoPath }) => videoPaths.includes(videoPath)) ?? [],

    async importRecording(uri, filming) {
      const clipInfo = await video.readClipInfo(uri);
      if (!filming) return importPickedVideo(uri, clipInfo);
      const videoPath = createRecordingPath(services, uri);
      await fileStore.moveFile(uri, videoPath);
      return addRecording(videoPath, clipInfo, filming);
    },

    async restoreRecording(recording, uri) {
      // A launch drops a record without a file, but gives a file without one to the active kicker.
      await repository.writeRecord([recording, ...get().recordings]);
      await fileStore.removePath(recording.videoPath);
      await fileStore.moveFile(uri, recording.videoPath);
      await saveRecordings([recording, ...get().recordings]);
    },

    updateRecording: (recordingId, changes) =>
      saveRecordings(
        get().recordings.map((other) =>
          other.id === recordingId ? { ...other, ...changes } : other,
        ),
      ),

    async removeRecording(recordingId) {
      const recording = selectRecording(get(), recordingId);
      if (!recording) return;
      await fileStore.removePath(recording.videoPath);
      await saveRecordings(get().recordings.filter(({ id }) => id !== recordingId));
    },

    removeKickerSegments: (kickerId) => removeKickerSegments(fileStore, kickerId),

    async removeAllRecordings() {
      await fileStore.removePath(RECORDINGS_DIRECTORY);
      await fileStore.removePath(SEGMENTS_DIRECTORY);
      await saveRecordings([]);
    },
  }));

  /** A failed write loses no video: the next launch recovers the record from the file. */
  async function saveRecordings(recordings: Recording[]): Promise<void> {
    recordings.sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt));
    store.setState({ recordings });
    await repository
      .writeRecord(recordings)
      .catch((error) => crashReporter.reportError(error, 'write recordings'));
  }

  async function addRecording(
    videoPath: string,
    clipInfo: ClipInfo,
    filming?: Partial<Filming>,
  ): Promise<Recording> {
    const kicker = selectKicker(kickers.getState());
    const defaults = await describeRecording(services, videoPath, clipInfo, kicker);
    // Kicks are looked up by their recording's date, so a recording takes that of its saved kicks.
    const savedKick = searchRecordingKicks(kicks.getState().days, defaults.id).at(0);
    const timestamp = savedKick && timestampSchema.parse(savedKick);
    const recording = { ...defaults, ...timestamp, ...filming };
    await saveRecordings([recording, ...store.getState().recordings]);
    return recording;
  }

  async function importPickedVideo(uri: string, clipInfo: ClipInfo): Promise<Recording> {
    const { contentId } = clipInfo;
    const savedRecording = selectRecording(store.getState(), contentId);
    if (savedRecording) {
      const { id: kickerId, answers } = selectKicker(kickers.getState());
      await store.getState().updateRecording(contentId, { kickerId, answers });
      return { ...savedRecording, kickerId, answers };
    }
    const videoPath = createRecordingPath(services, uri, clipInfo);
    await fileStore.moveFile(uri, videoPath);
    return addRecording(videoPath, clipInfo);
  }

  // A file without a record goes to the active kicker, once there is one.
  for (const videoPath of kickers.getState().kickers.length > 0 ? videoPaths : []) {
    if (record?.some((recording) => recording.videoPath === videoPath)) continue;
    await video
      .readClipInfo(fileStore.getUri(videoPath))
      .then((clipInfo) => addRecording(videoPath, clipInfo))
      .catch((error) => crashReporter.reportError(error, 'recover recording'));
  }
  return store;
}
