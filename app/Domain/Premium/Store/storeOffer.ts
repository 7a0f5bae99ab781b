import type { Product, ProductId } from '@Domain/Premium/product';
import { orderBy } from 'es-toolkit';

const DAYS_PER_PERIOD_UNIT: Record<string, number> = { D: 1, W: 7, M: 30, Y: 365 };

/** A way to buy a product, for which the current buyer is eligible. */
export interface StoreOffer {
  /** Identifies the offer of a Play subscription. */
  token?: string;
  /** The recurring or one-time price, formatted by the store. */
  displayPrice: string;
  price: number;
  /** An ISO 8601 period such as `P1W`. */
  freeTrialPeriod?: string | null;
}

function countTrialDays({ freeTrialPeriod }: StoreOffer): number {
  let dayCount = 0;
  for (const [, unitCount, unit] of freeTrialPeriod?.matchAll(/(\d+)([DWMY])/g) ?? []) {
    dayCount += Number(unitCount) * DAYS_PER_PERIOD_UNIT[unit];
  }
  return dayCount;
}

/** Prefers the longest free trial, then the lowest price. */
export function selectOffer(offers: StoreOffer[]): StoreOffer | undefined {
  return orderBy(offers, [countTrialDays, 'price'], ['desc', 'asc'])[0];
}

export function toProduct(id: ProductId, offer: StoreOffer): Product {
  const { displayPrice, price } = offer;
  return { id, displayPrice, price, trialDayCount: countTrialDays(offer) || null };
}
