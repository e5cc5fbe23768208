import { defineSecret, defineString } from 'firebase-functions/params';

import { createAppleAuthorizations } from './accounts/createAppleAuthorizations';
import { createS3ClipStorage } from './clips/createS3ClipStorage';
import { createChatCoachModel } from './coach/createChatCoachModel';
import { defineFunctions } from './defineFunctions';
import type { Adapters } from './Dependencies';
import { rejectingPurchaseVerifier } from './purchases/rejectingPurchaseVerifier';
import {
  appleSettingsSchema,
  clipStorageSettingsSchema,
  coachModelSettingsSchema,
  parseSettings,
} from './settings';

// None has a default, so the Firebase CLI does not deploy until each has a value.
const parameters = [
  defineString('CLIP_STORAGE_URL'),
  defineString('CLIP_STORAGE_REGION'),
  defineString('CLIP_STORAGE_BUCKET'),
  defineString('COACH_MODEL_URL'),
  defineString('COACH_MODEL_NAME'),
  defineString('APPLE_TEAM_ID'),
];
const secrets = [
  defineSecret('CLIP_STORAGE_ACCESS_KEY_ID'),
  defineSecret('CLIP_STORAGE_SECRET_ACCESS_KEY'),
  defineSecret('COACH_MODEL_API_KEY'),
  defineSecret('APPLE_KEY_ID'),
  defineSecret('APPLE_PRIVATE_KEY'),
];

function createAdapters(): Adapters {
  const values = Object.fromEntries(
    [...parameters, ...secrets].map((setting) => [setting.name, setting.value()]),
  );
  return {
    appleAuthorizations: createAppleAuthorizations(parseSettings(appleSettingsSchema, values)),
    clipStorage: createS3ClipStorage(parseSettings(clipStorageSettingsSchema, values)),
    coachModel: createChatCoachModel(parseSettings(coachModelSettingsSchema, values)),
    purchaseVerifier: rejectingPurchaseVerifier,
  };
}

// Settings have values only at run time, not while the CLI loads this module to deploy it.
let adapters: Adapters | undefined;

export const {
  createUpload,
  submitKick,
  getResult,
  cancelUpload,
  deleteAccount,
  relayAppleSignIn,
  runCleanup,
} = defineFunctions({ getAdapters: () => (adapters ??= createAdapters()), secrets });
