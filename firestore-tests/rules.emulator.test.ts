import { readFileSync } from 'node:fs';

import { assertFails, initializeTestEnvironment } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  setDoc,
  setLogLevel,
  updateDoc,
} from 'firebase/firestore';

import { getEmulatorPort } from '../dev/endpoints';
import { TEST_ADDRESS } from '../dev/testing/testAddress';
import { COLLECTIONS } from '../functions/src/collections';

const OWNER_ID = 'owner-id';
const COLLECTION_NAMES = [...Object.values(COLLECTIONS), 'roles'];
const OWNER_READABLE_NAMES = ['accounts', 'entitlements'];

const OPERATIONS = {
  get: (database, name) => getDoc(doc(database, name, OWNER_ID)),
  list: (database, name) => getDocs(collection(database, name)),
  overwrite: (database, name) => setDoc(doc(database, name, OWNER_ID), { userId: OWNER_ID }),
  update: (database, name) => updateDoc(doc(database, name, OWNER_ID), { note: 'changed' }),
  delete: (database, name) => deleteDoc(doc(database, name, OWNER_ID)),
};

let environment;
let databases;

beforeAll(async () => {
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    projectId: 'demo-rules',
    firestore: {
      host: TEST_ADDRESS.host,
      port: getEmulatorPort('firestore', TEST_ADDRESS.metroPort),
      rules: readFileSync(require.resolve('../firestore.rules'), 'utf8'),
    },
  });
  await environment.withSecurityRulesDisabled(async (context) => {
    const database = context.firestore();
    const data = { userId: OWNER_ID, ownerIds: [OWNER_ID] };
    await Promise.all(COLLECTION_NAMES.map((name) => setDoc(doc(database, name, OWNER_ID), data)));
  });
  databases = {
    owner: environment.authenticatedContext(OWNER_ID).firestore(),
    nonOwner: environment.authenticatedContext('other-id').firestore(),
    signedOut: environment.unauthenticatedContext().firestore(),
  };
});

afterAll(() => environment.cleanup());

async function listAllowedOperations(database, collectionName) {
  const allowedNames = [];
  for (const [operationName, runOperation] of Object.entries(OPERATIONS)) {
    await runOperation(database, collectionName).then(
      () => allowedNames.push(operationName),
      (error) => expect(error.code).toBe('permission-denied'),
    );
  }
  return allowedNames;
}

describe.each(COLLECTION_NAMES)('%s', (name) => {
  const isOwnerReadable = OWNER_READABLE_NAMES.includes(name);

  test(`the owner may ${isOwnerReadable ? 'only read their document' : 'do nothing'}`, async () => {
    const expectedOperations = isOwnerReadable ? ['get'] : [];
    expect(await listAllowedOperations(databases.owner, name)).toEqual(expectedOperations);
  });

  test('a non-owner may do nothing', async () => {
    expect(await listAllowedOperations(databases.nonOwner, name)).toEqual([]);
  });

  test('a signed-out client may do nothing', async () => {
    expect(await listAllowedOperations(databases.signedOut, name)).toEqual([]);
  });

  test('no client may create a document, even under its own user id', async () => {
    for (const database of Object.values(databases)) {
      await assertFails(setDoc(doc(database, name, 'other-id'), { userId: 'other-id' }));
    }
  });
});

test.each([
  ['an entitlement', 'entitlements', { productId: 'annual', expiresAt: '2100-01-01T00:00:00Z' }],
  ['a role', 'accounts', { role: 'admin' }],
  ['a usage count', 'usage', { finishedJobIds: [] }],
  ['a result', 'jobs', { state: { status: 'done' } }],
  ['a tombstone', 'tombstones', { expiresAtMs: 0 }],
])('an owner cannot write %s', async (_, name, fields) => {
  await assertFails(setDoc(doc(databases.owner, name, OWNER_ID), fields, { merge: true }));
});

test('an owner has no access below their own account', async () => {
  expect(await listAllowedOperations(databases.owner, `accounts/${OWNER_ID}/roles`)).toEqual([]);
});
