import type { Services } from '../../services/Services';
import { createInMemoryArchives, type InMemoryArchives } from '../standIns/createInMemoryArchives';
import { FakeAuthService } from '../standIns/FakeAuthService';
import { FakeBillingService } from '../standIns/FakeBillingService';
import { FakeClock } from '../standIns/FakeClock';
import { FakeConnectivity } from '../standIns/FakeConnectivity';
import { FakeGravitySensor } from '../standIns/FakeGravitySensor';
import { FakeKickEngine } from '../standIns/FakeKickEngine';
import { FakeLiveCamera } from '../standIns/FakeLiveCamera';
import { FakeReminderService } from '../standIns/FakeReminderService';
import { FakeServerApi } from '../standIns/FakeServerApi';
import { FakeTimePicker } from '../standIns/FakeTimePicker';
import { FakeVideoService } from '../standIns/FakeVideoService';
import { InMemoryCrashReporter } from '../standIns/InMemoryCrashReporter';
import { InMemoryFileStore } from '../standIns/InMemoryFileStore';
import { InMemoryKeyValueStore } from '../standIns/InMemoryKeyValueStore';
import { InMemoryMediaStore } from '../standIns/InMemoryMediaStore';
import { InMemorySharingService } from '../standIns/InMemorySharingService';
import { InMemorySpeaker } from '../standIns/InMemorySpeaker';

export interface TestServices extends Services {
  archives: InMemoryArchives;
  auth: FakeAuthService;
  billing: FakeBillingService;
  clock: FakeClock;
  connectivity: FakeConnectivity;
  crashReporter: InMemoryCrashReporter;
  engine: FakeKickEngine;
  fileStore: InMemoryFileStore;
  gravity: FakeGravitySensor;
  keyValueStore: InMemoryKeyValueStore;
  liveCamera: FakeLiveCamera;
  mediaStore: InMemoryMediaStore;
  reminders: FakeReminderService;
  server: FakeServerApi;
  sharing: InMemorySharingService;
  speaker: InMemorySpeaker;
  timePicker: FakeTimePicker;
  video: FakeVideoService;
}

/** A new installation on in-memory stand-ins, for unit and component tests. */
export function createTestServices(createUuid = (): string => crypto.randomUUID()): TestServices {
  const fileStore = new InMemoryFileStore();
  const device = {
    clock: new FakeClock(),
    connectivity: new FakeConnectivity(),
    createUuid,
    keyValueStore: new InMemoryKeyValueStore(),
  };
  return {
    ...device,
    archives: createInMemoryArchives(fileStore),
    auth: new FakeAuthService(),
    billing: new FakeBillingService(device),
    cameraRecorder: {
      recordVideo: (_camera, stopSignal) =>
        new Promise((resolve) =>
          stopSignal.addEventListener('abort', () => resolve(fileStore.createTemporaryFile())),
        ),
    },
    crashReporter: new InMemoryCrashReporter(),
    engine: new FakeKickEngine(),
    fileStore,
    gravity: new FakeGravitySensor(),
    liveCamera: new FakeLiveCamera(fileStore),
    mediaStore: new InMemoryMediaStore(),
    reminders: new FakeReminderService(),
    server: new FakeServerApi(),
    sharing: new InMemorySharingService(),
    speaker: new InMemorySpeaker(),
    timePicker: new FakeTimePicker(),
    video: new FakeVideoService(fileStore),
  };
}
