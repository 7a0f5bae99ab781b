import { STORE_CATALOG } from '@Domain/Premium/Store/storeCatalog';
import {
  deriveEntitlement,
  needsAcknowledgement,
  type StorePurchase,
} from '@Domain/Premium/Store/storePurchase';

const EXPIRY = '2027-02-01T00:00:00.000Z';
const LATER_EXPIRY = '2027-02-17T00:00:00.000Z';
const LIFETIME: StorePurchase = {
  sku: STORE_CATALOG.lifetime.sku,
  token: 'token',
  state: 'purchased',
  isAcknowledged: true,
};
const YEARLY = { ...LIFETIME, sku: STORE_CATALOG.yearly.sku, expiresAtMs: Date.parse(EXPIRY) };

describe('deriveEntitlement', () => {
  it('grants nothing without purchases', () => {
    expect(deriveEntitlement([])).toEqual({ kind: 'none', expiresAt: null });
  });

  it.each(['pending', 'unverified', 'revoked'] as const)('ignores the state %s', (state) => {
    expect(deriveEntitlement([{ ...LIFETIME, state }]).kind).toBe('none');
  });

  it('ignores a product outside the catalog', () => {
    expect(deriveEntitlement([{ ...YEARLY, sku: 'other' }]).kind).toBe('none');
  });

  it('prefers lifetime to a subscription', () => {
    expect(deriveEntitlement([YEARLY, LIFETIME])).toEqual({ kind: 'lifetime', expiresAt: null });
  });

  it('reports a trial with its expiry', () => {
    expect(deriveEntitlement([{ ...YEARLY, isTrial: true }])).toEqual({
      kind: 'trial',
      expiresAt: EXPIRY,
    });
  });

  it('extends the expiry to the end of a grace period', () => {
    const purchase = { ...YEARLY, gracePeriodEndMs: Date.parse(LATER_EXPIRY) };
    expect(deriveEntitlement([purchase]).expiresAt).toBe(LATER_EXPIRY);
  });

  it('uses the subscription that lasts longest', () => {
    const monthly = {
      ...YEARLY,
      sku: STORE_CATALOG.monthly.sku,
      expiresAtMs: Date.parse(LATER_EXPIRY),
    };
    expect(deriveEntitlement([YEARLY, monthly]).expiresAt).toBe(LATER_EXPIRY);
  });

  it('leaves the expiry null when the store reports none', () => {
    expect(deriveEntitlement([{ ...YEARLY, expiresAtMs: undefined }])).toEqual({
      kind: 'subscription',
      expiresAt: null,
    });
  });
});

describe('needsAcknowledgement', () => {
  it.each([
    ['purchased', false, true],
    ['purchased', true, false],
    ['pending', false, false],
  ] as const)(
    'for state %s and isAcknowledged %s returns %s',
    (state, isAcknowledged, expected) => {
      expect(needsAcknowledgement({ ...LIFETIME, state, isAcknowledged })).toBe(expected);
    },
  );
});
