import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';

import type { AppleAuthorizations } from './accounts/createAppleAuthorizations';
import type { ClipStorage } from './clips/ClipStorage';
import type { CoachModel } from './coach/CoachModel';
import type { Logger } from './logging';
import type { PurchaseVerifier } from './purchases/PurchaseVerifier';

/** The services that an entry point chooses. */
export interface Adapters {
  appleAuthorizations: AppleAuthorizations;
  clipStorage: ClipStorage;
  coachModel: CoachModel;
  purchaseVerifier: PurchaseVerifier;
}

/** Everything outside the functions' own logic. */
export interface Dependencies extends Adapters {
  auth: Pick<Auth, 'verifyIdToken' | 'deleteUser'>;
  firestore: Firestore;
  getNowMs: () => number;
  logger: Logger;
}
