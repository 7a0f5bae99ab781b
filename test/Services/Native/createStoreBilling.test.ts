import { STORE_CATALOG } from '@Domain/Premium/Store/storeCatalog';
import type { StorePurchase } from '@Domain/Premium/Store/storePurchase';
import { createStoreBilling } from '@Services/Native/createStoreBilling';

import { storeBillingModule } from '../../../modules/store-billing';

jest.mock('../../../modules/store-billing', () => ({
  storeBillingModule: {
    acknowledgePurchase: jest.fn(),
    addListener: jest.fn(),
    getOffers: jest.fn(),
    getPurchases: jest.fn(),
    purchaseProduct: jest.fn(),
    syncPurchases: jest.fn(),
  },
}));

const BASE_OFFER = { token: 'base', displayPrice: '$29.99', price: 29.99 };
const TRIAL_OFFER = { ...BASE_OFFER, token: 'trial', freeTrialPeriod: 'P1W' };
const PURCHASE: StorePurchase = {
  sku: STORE_CATALOG.lifetime.sku,
  token: 'purchase-token',
  state: 'purchased',
  isAcknowledged: false,
};
const LIFETIME = { kind: 'lifetime', expiresAt: null };
const PURCHASED = { status: 'purchased', entitlement: LIFETIME };
const NETWORK_ERROR = new Error('Network error');

const store = jest.mocked(storeBillingModule as Required<typeof storeBillingModule>);
const billing = createStoreBilling();

function mockCompletedFlow(purchases: StorePurchase[]) {
  store.purchaseProduct.mockResolvedValue({ status: 'completed', purchases });
}

beforeEach(() => {
  jest.clearAllMocks();
  store.getOffers.mockResolvedValue([BASE_OFFER, TRIAL_OFFER]);
  store.getPurchases.mockResolvedValue([]);
  store.acknowledgePurchase.mockResolvedValue();
  store.syncPurchases.mockResolvedValue();
  mockCompletedFlow([PURCHASE]);
});

describe('getProducts', () => {
  it('lists only the products that the store sells', async () => {
    store.getOffers.mockImplementation(async (sku) =>
      sku === STORE_CATALOG.yearly.sku ? [TRIAL_OFFER] : [],
    );
    expect(await billing.getProducts()).toEqual([
      { id: 'yearly', displayPrice: '$29.99', price: 29.99, trialDayCount: 7 },
    ]);
  });

  it('rejects as unreachable when the store sells none', async () => {
    store.getOffers.mockResolvedValue([]);
    await expect(billing.getProducts()).rejects.toMatchObject({ code: 'unreachable' });
  });
});

describe('purchase', () => {
  it('buys the offer that getProducts advertises', async () => {
    await billing.purchase('yearly');
    expect(store.purchaseProduct).toHaveBeenCalledWith(STORE_CATALOG.yearly.sku, true, 'trial');
  });

  it('acknowledges the new purchase', async () => {
    await billing.purchase('lifetime');
    expect(store.acknowledgePurchase).toHaveBeenCalledWith(PURCHASE.token);
  });

  it.each(['acknowledgePurchase', 'getPurchases'] as const)(
    'grants although %s fails',
    async (method) => {
      store[method].mockRejectedValue(NETWORK_ERROR);
      expect(await billing.purchase('lifetime')).toEqual(PURCHASED);
    },
  );

  it('grants a product that the buyer already owns', async () => {
    mockCompletedFlow([]);
    store.getPurchases.mockResolvedValue([PURCHASE]);
    expect(await billing.purchase('lifetime')).toEqual(PURCHASED);
  });

  it.each(['pending', 'cancelled'] as const)('passes on the status %s', async (status) => {
    store.purchaseProduct.mockResolvedValue({ status });
    expect(await billing.purchase('lifetime')).toEqual({ status });
  });

  it('reports an unpaid Play purchase as pending', async () => {
    mockCompletedFlow([{ ...PURCHASE, state: 'pending' }]);
    expect(await billing.purchase('lifetime')).toEqual({ status: 'pending' });
  });

  it('reports an unpaid upgrade as pending although a subscription is active', async () => {
    mockCompletedFlow([{ ...PURCHASE, state: 'pending' }]);
    store.getPurchases.mockResolvedValue([
      { ...PURCHASE, sku: STORE_CATALOG.monthly.sku, token: 'subscription-token' },
    ]);
    expect(await billing.purchase('lifetime')).toEqual({ status: 'pending' });
  });

  it('rejects an unverified transaction as declined', async () => {
    mockCompletedFlow([{ ...PURCHASE, state: 'unverified' }]);
    await expect(billing.purchase('lifetime')).rejects.toMatchObject({ code: 'declined' });
  });

  it('rejects a refused payment as declined', async () => {
    store.purchaseProduct.mockResolvedValue({ status: 'declined' });
    await expect(billing.purchase('lifetime')).rejects.toMatchObject({ code: 'declined' });
  });

  it('rejects a native error as unreachable', async () => {
    store.purchaseProduct.mockRejectedValue(NETWORK_ERROR);
    await expect(billing.purchase('lifetime')).rejects.toMatchObject({ code: 'unreachable' });
  });
});

describe('restore', () => {
  it('reads the purchases after syncing', async () => {
    store.syncPurchases.mockImplementation(async () => {
      store.getPurchases.mockResolvedValue([PURCHASE]);
    });
    expect(await billing.restore()).toEqual(LIFETIME);
  });

  it('rejects as unreachable when syncing fails', async () => {
    store.syncPurchases.mockRejectedValue(NETWORK_ERROR);
    await expect(billing.restore()).rejects.toMatchObject({ code: 'unreachable' });
  });
});

describe('currentEntitlement', () => {
  it('acknowledges a purchase that completed while the app was closed', async () => {
    store.getPurchases.mockResolvedValue([PURCHASE]);
    await billing.currentEntitlement();
    expect(store.acknowledgePurchase).toHaveBeenCalledWith(PURCHASE.token);
  });

  it('never prompts for an App Store sign-in', async () => {
    await billing.currentEntitlement();
    expect(store.syncPurchases).not.toHaveBeenCalled();
  });

  it('rejects as unreachable when the query fails', async () => {
    store.getPurchases.mockRejectedValue(NETWORK_ERROR);
    await expect(billing.currentEntitlement()).rejects.toMatchObject({ code: 'unreachable' });
  });
});

it('forwards store events to an entitlement listener', () => {
  const listener = jest.fn();
  billing.onEntitlementChange(listener);
  const [, emitEvent] = store.addListener.mock.calls[0];
  emitEvent();
  expect(listener).toHaveBeenCalledTimes(1);
});
