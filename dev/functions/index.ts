import { getDevCoachSettings } from './devCoachSettings';
import { DirectoryClipStorage } from './DirectoryClipStorage';
import { fakeAppleAuthorizations } from './fakeAppleAuthorizations';
import { fakeCoachModel } from './fakeCoachModel';
import { fakePurchaseVerifier } from './fakePurchaseVerifier';
import { createChatCoachModel } from '../../functions/src/coach/createChatCoachModel';
import { defineFunctions } from '../../functions/src/defineFunctions';

// `startEmulators` sets CLIP_SERVER_SETTINGS.
const clipServerSettings = process.env.CLIP_SERVER_SETTINGS ?? '';
const coachSettings = getDevCoachSettings();
const coachModel = coachSettings ? createChatCoachModel(coachSettings) : fakeCoachModel;

// There is no scheduler emulator, so `runCleanup` is not exported.
export const {
  createUpload,
  submitKick,
  getResult,
  cancelUpload,
  deleteAccount,
  relayAppleSignIn,
} = defineFunctions({
  getAdapters: (request) => ({
    appleAuthorizations: fakeAppleAuthorizations,
    // A phone on the LAN reaches the clip server at the host at which it reached the function.
    clipStorage: new DirectoryClipStorage(JSON.parse(clipServerSettings), request?.hostname),
    coachModel,
    purchaseVerifier: fakePurchaseVerifier,
  }),
});
