import { createTestServices } from '../../../dev/testing/createTestServices';

/** An offline phone that holds `sample`. */
export async function installSample(sample) {
  const services = createTestServices();
  const { auth, clock, connectivity, fileStore, keyValueStore } = services;
  for (const [key, text] of Object.entries(sample.asyncStorage))
    keyValueStore.entries.set(key, text);
  for (const [path, text] of Object.entries(sample.files)) fileStore.files.set(path, text);
  clock.setNow(new Date('2027-01-07T18:00'));
  await auth.signIn('apple');
  connectivity.setOnline(false);
  jest.spyOn(services.billing, 'getEntitlement').mockRejectedValue(new Error('Unreachable.'));
  return services;
}

export function readSample({ keyValueStore, fileStore }) {
  return {
    asyncStorage: Object.fromEntries(keyValueStore.entries),
    files: Object.fromEntries(fileStore.files),
  };
}
