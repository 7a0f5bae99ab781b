import { selectOffer, type StoreOffer, toProduct } from '@Domain/Premium/Store/storeOffer';

const BASE_OFFER: StoreOffer = { token: 'base', displayPrice: '$29.99', price: 29.99 };

describe('selectOffer', () => {
  it('prefers the longest free trial', () => {
    const shortTrial = { ...BASE_OFFER, freeTrialPeriod: 'P3D' };
    const longTrial = { ...BASE_OFFER, freeTrialPeriod: 'P1W' };
    expect(selectOffer([BASE_OFFER, longTrial, shortTrial])).toBe(longTrial);
  });

  it('prefers the lowest price when no offer has a trial', () => {
    const cheaperOffer = { ...BASE_OFFER, price: 19.99 };
    expect(selectOffer([BASE_OFFER, cheaperOffer])).toBe(cheaperOffer);
  });

  it('returns undefined without offers', () => {
    expect(selectOffer([])).toBeUndefined();
  });
});

describe('toProduct', () => {
  it.each([
    ['P7D', 7],
    ['P1W', 7],
    ['P1W3D', 10],
    ['P1M', 30],
    [null, null],
  ])('converts the trial period %s to %s days', (freeTrialPeriod, expected) => {
    expect(toProduct('yearly', { ...BASE_OFFER, freeTrialPeriod }).trialDayCount).toBe(expected);
  });
});
