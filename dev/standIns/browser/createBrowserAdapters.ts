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

/** Stand-ins for the native libraries. Crash reports and reminders go to the console. */
export async function createBrowserAdapters(): Promise<PlatformAdapters> {
  return {
    cameraRecorder: browserCameraRecorder,
    crashReporter: {
      reportError: (error, context) => console.warn(`Crash report: ${context}`, error),
    },
    fileStore: await createBrowserFileStore(),
    inferenceRuntime: createBrowserInferenceRuntime(),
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
    timePicker: { kind: 'field', TimeField: BrowserTimeField },
    video: browserVideoService,
  };
}
