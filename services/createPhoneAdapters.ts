import { phoneCameraRecorder } from './camera/phoneCameraRecorder';
import { createCrashlyticsReporter } from './crashReports/createCrashlyticsReporter';
import { createTfliteRuntime } from './inference/createTfliteRuntime';
import { MODEL_ASSETS } from './inference/modelAssets';
import { putDeviceFile } from './media/putDeviceFile';
import type { PlatformAdapters } from './PlatformAdapters';
import { deviceReminders } from './reminders/deviceReminders';
import { deviceSharing } from './sharing/deviceSharing';
import { deviceFileStore } from './storage/deviceFileStore';
import { deviceSecureStore } from './storage/deviceSecureStore';
import { deviceTimePicker } from './timePicker/deviceTimePicker';
import { deviceVideoService } from './video/deviceVideoService';

export function createPhoneAdapters(): PlatformAdapters {
  return {
    cameraRecorder: phoneCameraRecorder,
    crashReporter: createCrashlyticsReporter(),
    fileStore: deviceFileStore,
    inferenceRuntime: createTfliteRuntime(MODEL_ASSETS),
    putFile: putDeviceFile,
    reminders: deviceReminders,
    secureStore: deviceSecureStore,
    sharing: deviceSharing,
    timePicker: deviceTimePicker,
    video: deviceVideoService,
  };
}
