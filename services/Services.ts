import type { ArchiveService } from './archive/ArchiveService';
import type { AuthService } from './auth/AuthService';
import type { BillingService } from './billing/BillingService';
import type { CameraRecorder } from './camera/CameraRecorder';
import type { Clock } from './clock/Clock';
import type { Connectivity } from './connectivity/Connectivity';
import type { CrashReporter } from './crashReports/CrashReporter';
import type { MediaStore } from './media/MediaStore';
import type { ReminderService } from './reminders/ReminderService';
import type { ServerApi } from './server/ServerApi';
import type { SharingService } from './sharing/SharingService';
import type { FileStore } from './storage/FileStore';
import type { ListableKeyValueStore } from './storage/KeyValueStore';
import type { TimePicker } from './timePicker/TimePicker';
import type { VideoService } from './video/VideoService';
import type { KickEngine } from '../engine/KickEngine';
import type { LiveCamera } from './camera/LiveCamera';
import type { GravitySensor } from './gravity/GravitySensor';
import type { Speaker } from './speech/Speaker';

/** Every external dependency of the app. An entry point builds them and passes them to `App`. */
export interface Services {
  archives: ArchiveService;
  auth: AuthService;
  billing: BillingService;
  cameraRecorder: CameraRecorder;
  clock: Clock;
  connectivity: Connectivity;
  crashReporter: CrashReporter;
  createUuid: () => string;
  engine: KickEngine;
  fileStore: FileStore;
  gravity: GravitySensor;
  keyValueStore: ListableKeyValueStore;
  liveCamera: LiveCamera;
  mediaStore: MediaStore;
  reminders: ReminderService;
  server: ServerApi;
  sharing: SharingService;
  speaker: Speaker;
  timePicker: TimePicker;
  video: VideoService;
}
