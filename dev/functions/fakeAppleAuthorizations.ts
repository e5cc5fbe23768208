import type { AppleAuthorizations } from '../../functions/src/accounts/createAppleAuthorizations';

/** A test login has no authorization at Apple. */
export const fakeAppleAuthorizations: AppleAuthorizations = {
  revokeAuthorization: async () => {},
};
