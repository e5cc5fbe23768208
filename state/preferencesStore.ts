import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createRecordRepository, type RecordServices } from '../repositories/recordRepository';
import {
  preferencesSchema,
  type Appearance,
  type CameraFacing,
  type Preferences,
} from '../schemas/preferences';

const DEFAULT_PREFERENCES: Preferences = {
  appearance: 'system',
  countdownSeconds: 0,
  isSpeechOn: true,
  cameraFacing: 'back',
};

/** Each action changes the state only after its write succeeds, and rejects otherwise. */
export interface PreferencesState extends Preferences {
  setAppearance(appearance: Appearance): Promise<void>;
  setCountdownSeconds(countdownSeconds: number): Promise<void>;
  setSpeechOn(isSpeechOn: boolean): Promise<void>;
  setCameraFacing(cameraFacing: CameraFacing): Promise<void>;
}

export async function loadPreferencesStore(
  services: RecordServices,
): Promise<StoreApi<PreferencesState>> {
  const repository = createRecordRepository(services, 'preferences', preferencesSchema);
  const { record } = await repository.readRecord();
  const writeMutex = new Mutex();

  return createStore<PreferencesState>((set, get) => {
    const updatePreferences = (changes: Partial<Preferences>): Promise<void> =>
      writeMutex.runExclusive(async () => {
        await repository.writeRecord({ ...get(), ...changes });
        set(changes);
      });

    return {
      ...(record ?? DEFAULT_PREFERENCES),
      setAppearance: (appearance) => updatePreferences({ appearance }),
      setCountdownSeconds: (countdownSeconds) => updatePreferences({ countdownSeconds }),
      setSpeechOn: (isSpeechOn) => updatePreferences({ isSpeechOn }),
      setCameraFacing: (cameraFacing) => updatePreferences({ cameraFacing }),
    };
  });
}
