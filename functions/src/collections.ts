/** The Firestore collections; docs/deployment.md says what each holds and for how long. */
export const COLLECTIONS = {
  accounts: 'accounts',
  entitlements: 'entitlements',
  jobs: 'jobs',
  tombstones: 'tombstones',
  usage: 'usage',
} as const;
