import type { ArchiveService } from './archive/ArchiveService';
import type { CameraRecorder } from './camera/CameraRecorder';
import type { CrashReporter } from './crashReports/CrashReporter';
import type { PutFile } from './media/PutFile';
import type { ReminderService } from './reminders/ReminderService';
import type { SharingService } from './sharing/SharingService';
import type { FileStore } from './storage/FileStore';
import type { KeyValueStore } from './storage/KeyValueStore';
import type { TimePicker } from './timePicker/TimePicker';
import type { VideoService } from './video/VideoService';
import type { InferenceRuntime } from '../engine/InferenceRuntime';
import type { LiveCamera } from './camera/LiveCamera';
import type { GravitySensor } from './gravity/GravitySensor';
import type { Speaker } from './speech/Speaker';

/** The dependencies that are implemented by native libraries. */
export interface PlatformAdapters {
  archives: ArchiveService;
  cameraRecorder: CameraRecorder;
  crashReporter: CrashReporter;
  fileStore: FileStore;
  gravity: GravitySensor;
  inferenceRuntime: InferenceRuntime;
  liveCamera: LiveCamera;
  putFile: PutFile;
  reminders: ReminderService;
  /** The keychain or keystore. A key holds only letters, digits, ".", "-" and "_". */
  secureStore: KeyValueStore;
  sharing: SharingService;
  speaker: Speaker;
  timePicker: TimePicker;
  video: VideoService;
}
