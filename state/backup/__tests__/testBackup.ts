import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { createTestServices } from '../../../dev/testing/createTestServices';
import {
  GOOD_OUTCOME,
  installApp,
  launchApp,
  waitUntilIdle,
} from '../../__tests__/support/testApp';
import { createBackup } from '../createBackup';
import { openBackup } from '../openBackup';
import { restoreBackup } from '../restoreBackup';

export const KICK = { createdAt: '2027-01-05T09:00', outcome: GOOD_OUTCOME };

/** Two kickers, with two scored kicks, an attempt and a recording. */
export async function installSquad() {
  const app = await installApp({
    name: 'Zoë 🏈',
    kicks: [KICK],
    otherKickers: [{ name: 'Ben', kicks: [{ createdAt: '2027-01-06T09:00' }], attempts: [KICK] }],
  });
  await app.switchKicker(1);
  await app.importRecording();
  await app.switchKicker(0);
  return app;
}

export function launchNewPhone() {
  return launchApp(createTestServices());
}

export async function createBackupFile({ services, stores }, includesVideos = true) {
  await createBackup({ ...stores, services }, { includesVideos });
  return services.archives.createdFiles.at(-1);
}

export async function restoreFile({ services, stores }, file, options = {}) {
  services.archives.pickedFile = file;
  const backup = await openBackup(services, await services.archives.pickArchive());
  const counts = await restoreBackup({ ...stores, services }, backup, options);
  await waitUntilIdle();
  return counts;
}

const mapValues = (object, convert) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, convert(value)]));

/** The text of each entry, by its path. */
export function readEntries(file) {
  return mapValues(unzipSync(file), strFromU8);
}

export function zipEntries(textsByPath) {
  return zipSync(mapValues(textsByPath, strToU8));
}

export function readStorage({ services: { fileStore, keyValueStore } }) {
  return {
    ...Object.fromEntries(fileStore.files),
    ...mapValues(Object.fromEntries(keyValueStore.entries), JSON.parse),
  };
}
