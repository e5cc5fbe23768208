import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createRecordRepository, type RecordServices } from '../repositories/recordRepository';
import { profileSchema, type Answers, type Profile } from '../schemas/profile';
import type { Services } from '../services/Services';

/** Each action changes the state only after its write succeeds, and rejects otherwise. */
export interface ProfileState {
  /** Null until the questionnaire is answered. */
  profile: Profile | null;
  /** True when stored answers could not be read, so that the user must answer again. */
  isDamaged: boolean;
  saveAnswers(answers: Answers): Promise<void>;
  setUploadConsent(hasConsent: boolean): Promise<void>;
}

export type ProfileStore = StoreApi<ProfileState>;

export async function loadProfileStore(
  services: RecordServices & Pick<Services, 'createUuid'>,
): Promise<ProfileStore> {
  const repository = createRecordRepository(services, 'profile', profileSchema);
  const { record, isDamaged } = await repository.readRecord();
  const writeMutex = new Mutex();
  const getTimestamp = (): string => services.clock.getNow().toISOString();

  return createStore<ProfileState>((set, get) => {
    const updateProfile = (update: (profile: Profile | null) => Profile): Promise<void> =>
      writeMutex.runExclusive(async () => {
        const profile = update(get().profile);
        await repository.writeRecord(profile);
        set({ profile, isDamaged: false });
      });

    return {
      profile: record,
      isDamaged,

      saveAnswers: (answers) =>
        updateProfile((profile) => ({
          ...(profile ?? {
            id: services.createUuid(),
            createdAt: getTimestamp(),
            uploadConsentAt: null,
          }),
          ...answers,
        })),

      setUploadConsent: (hasConsent) =>
        updateProfile((profile) => {
          if (!profile) throw new Error('setUploadConsent was called while profile is null.');
          return { ...profile, uploadConsentAt: hasConsent ? getTimestamp() : null };
        }),
    };
  });
}
