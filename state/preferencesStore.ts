import { createStore, type StoreApi } from 'zustand/vanilla';

import { createRecordRepository, type RecordServices } from '../repositories/recordRepository';
import { preferencesSchema, type Appearance } from '../schemas/preferences';

export interface PreferencesState {
  appearance: Appearance;
  /** Changes the state only after its write succeeds, and rejects otherwise. */
  setAppearance(appearance: Appearance): Promise<void>;
}

export async function loadPreferencesStore(
  services: RecordServices,
): Promise<StoreApi<PreferencesState>> {
  const repository = createRecordRepository(services, 'preferences', preferencesSchema);
  const { record } = await repository.readRecord();

  return createStore<PreferencesState>((set) => ({
    appearance: record?.appearance ?? 'system',

    async setAppearance(appearance) {
      await repository.writeRecord({ appearance });
      set({ appearance });
    },
  }));
}
