import { deviceArchives } from './archive/deviceArchives';
import { createPhoneLiveCamera } from './camera/createPhoneLiveCamera';
import { phoneCameraRecorder } from './camera/phoneCameraRecorder';
import { createCrashlyticsReporter } from './crashReports/createCrashlyticsReporter';
import { deviceGravity } from './gravity/deviceGravity';
import { createTfliteRuntime } from './inference/createTfliteRuntime';
import { MODEL_ASSETS } from './inference/modelAssets';
import { putDeviceFile } from './media/putDeviceFile';
import type { PlatformAdapters } from './PlatformAdapters';
import { deviceReminders } from './reminders/deviceReminders';
import { deviceSharing } from './sharing/deviceSharing';
import { deviceSpeaker } from './speech/deviceSpeaker';
import { deviceFileStore } from './storage/deviceFileStore';
import { deviceSecureStore } from './storage/deviceSecureStore';
import { deviceTimePicker } from './timePicker/deviceTimePicker';
import { deviceVideoService } from './video/deviceVideoService';

export function createPhoneAdapters(): PlatformAdapters {
  const crashReporter = createCrashlyticsReporter();
  return {
    archives: deviceArchives,
    cameraRecorder: phoneCameraRecorder,
    crashReporter,
    fileStore: deviceFileStore,
    gravity: deviceGravity,
    inferenceRuntime: createTfliteRuntime(MODEL_ASSETS),
    liveCamera: createPhoneLiveCamera(deviceFileStore, crashReporter),
    putFile: putDeviceFile,
    reminders: deviceReminders,
    secureStore: deviceSecureStore,
    sharing: deviceSharing,
    speaker: deviceSpeaker,
    timePicker: deviceTimePicker,
    video: deviceVideoService,
  };
}
