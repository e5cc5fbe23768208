import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { createMediaStore } from './media/createMediaStore';
import type { PlatformAdapters } from './PlatformAdapters';
import type { Services } from './Services';
import { createKickEngine } from '../engine/createKickEngine';

type EntryServices = Pick<Services, 'auth' | 'billing' | 'clock' | 'connectivity' | 'server'>;

/** Completes what an entry point chooses with the services that all entry points share. */
export function createServices(adapters: PlatformAdapters, entryServices: EntryServices): Services {
  return {
    ...entryServices,
    archives: adapters.archives,
    cameraRecorder: adapters.cameraRecorder,
    crashReporter: adapters.crashReporter,
    createUuid: randomUUID,
    engine: createKickEngine(adapters.inferenceRuntime),
    fileStore: adapters.fileStore,
    gravity: adapters.gravity,
    keyValueStore: AsyncStorage,
    liveCamera: adapters.liveCamera,
    mediaStore: createMediaStore({ putFile: adapters.putFile, server: entryServices.server }),
    reminders: adapters.reminders,
    sharing: adapters.sharing,
    speaker: adapters.speaker,
    timePicker: adapters.timePicker,
    video: adapters.video,
  };
}
