import AsyncStorage from '@react-native-async-storage/async-storage';

import { browserCameraRecorder } from './browserCameraRecorder';
import { browserSharing } from './browserSharing';
import { BrowserTimeField } from './BrowserTimeField';
import { browserVideoService } from './browserVideoService';
import { createBrowserFileStore } from './createBrowserFileStore';
import { createBrowserInferenceRuntime } from './createBrowserInferenceRuntime';
import { fetchBlob } from './fetchBlob';
import type { PlatformAdapters } from '../../../services/PlatformAdapters';
import { createFetchPutFile } from '../createFetchPutFile';
import { createVideoFileCamera } from './createVideoFileCamera';
import { deviceSpeaker } from '../../../services/speech/deviceSpeaker';
import { FakeGravitySensor } from '../FakeGravitySensor';
import { InMemorySpeaker } from '../InMemorySpeaker';
import { createBrowserArchives } from './createBrowserArchives';

/** Stand-ins for the native libraries. Crash reports and reminders go to the console. */
export async function createBrowserAdapters(): Promise<PlatformAdapters> {
  const fileStore = await createBrowserFileStore();
  return {
    archives: createBrowserArchives(fileStore),
    cameraRecorder: browserCameraRecorder,
    crashReporter: {
      reportError: (error, context) => console.warn(`Crash report: ${context}`, error),
    },
    fileStore,
    gravity: new FakeGravitySensor(),
    inferenceRuntime: createBrowserInferenceRuntime(),
    liveCamera: createVideoFileCamera(fileStore),
    putFile: createFetchPutFile(fetchBlob),
    reminders: {
      hasPermission: async () => true,
      async scheduleReminder(reminder) {
        console.info('Reminder scheduled:', JSON.stringify(reminder));
        return 'scheduled';
      },
      cancelReminder: async () => console.info('Reminder cancelled.'),
    },
    secureStore: AsyncStorage,
    sharing: browserSharing,
    speaker: new InMemorySpeaker(deviceSpeaker),
    timePicker: { kind: 'field', TimeField: BrowserTimeField },
    video: browserVideoService,
  };
}
