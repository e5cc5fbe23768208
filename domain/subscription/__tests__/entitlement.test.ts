import fc from 'fast-check';

import { getEntitlementStatus, getMsUntilStatusChange, grantsAccess } from '../entitlement';

const entitlement = {
  productId: 'uprights.monthly',
  active: true,
  expiresAt: '2027-03-12T12:00:00.000Z',
  lastVerifiedAt: '2027-03-01T12:00:00.000Z',
  receipt: 'receipt',
};

test.each([
  ['2027-03-12T11:59:59.999Z', 'active', true],
  ['2027-03-12T12:00:00.000Z', 'grace', true],
  ['2027-03-15T11:59:59.999Z', 'grace', true],
  ['2027-03-15T12:00:00.000Z', 'unverified', false],
])('at %s a cached entitlement is %s', (now, expectedStatus, expectedAccess) => {
  const status = getEntitlementStatus(entitlement, new Date(now));
  expect([status, grantsAccess(status)]).toEqual([expectedStatus, expectedAccess]);
});

test('a refunded entitlement grants nothing before its expiry', () => {
  const status = getEntitlementStatus({ ...entitlement, active: false }, new Date('2027-03-02'));
  expect(grantsAccess(status)).toBe(false);
});

test('the status changes exactly after the reported delay', () => {
  const times = fc.date({
    min: new Date('2027-03-08'),
    max: new Date('2027-03-15'),
    noInvalidDate: true,
  });
  fc.assert(
    fc.property(times, (now) => {
      const changeMs = now.getTime() + getMsUntilStatusChange(entitlement, now);
      const status = getEntitlementStatus(entitlement, now);
      expect(getEntitlementStatus(entitlement, new Date(changeMs - 1))).toBe(status);
      expect(getEntitlementStatus(entitlement, new Date(changeMs))).not.toBe(status);
    }),
    { seed: 1 },
  );
});
