import type { Candidate } from './candidates';

const ITERATION_COUNT = 30;
const INITIAL_STEP_SIZE = 15;
const STEP_DECAY = 0.9;
/** Budget overuse is counted in minutes and slot overuse in items, so its step is smaller. */
const BUDGET_STEP_SCALE = 0.0003;

/**
 * Lagrange multipliers of the two resources that items compete for. A price estimates the value
 * that the other items lose when one item takes that resource.
 */
export interface ShadowPrices {
  /** Entry `n` is the total price of the first `n` slots. */
  cumulativeSlotPrices: number[];
  budgetMinutePrice: number;
}

/** Returns the value of each start of `candidate`, less the price of its resources. */
export function calculateNetValues(candidate: Candidate, prices: ShadowPrices): number[] {
  const { valueByStartSlot, slotCount, highDemandMin } = candidate;
  const { cumulativeSlotPrices, budgetMinutePrice } = prices;
  const budgetPrice = highDemandMin * budgetMinutePrice;
  const netValues = valueByStartSlot.slice();
  for (let slot = 0; slot < netValues.length; slot += 1) {
    if (netValues[slot] <= 0) continue;
    const slotsPrice = cumulativeSlotPrices[slot + slotCount] - cumulativeSlotPrices[slot];
    netValues[slot] -= slotsPrice + budgetPrice;
  }
  return netValues;
}

/** Returns the resources in use when each candidate takes its best start, ignoring the others. */
function calculateUsage(candidates: Candidate[], prices: ShadowPrices, daySlotCount: number) {
  const itemCountBySlot = new Array<number>(daySlotCount).fill(0);
  let highDemandMin = 0;
  for (const candidate of candidates) {
    const netValues = calculateNetValues(candidate, prices);
    const bestNetValue = Math.max(...netValues);
    if (bestNetValue <= 0) continue;
    const startSlot = netValues.indexOf(bestNetValue);
    for (let offset = 0; offset < candidate.slotCount; offset += 1) {
      itemCountBySlot[startSlot + offset] += 1;
    }
    highDemandMin += candidate.highDemandMin;
  }
  return { itemCountBySlot, highDemandMin };
}

function calculatePrefixSums(values: number[]): number[] {
  const sums = [0];
  values.forEach((value, index) => sums.push(sums[index] + value));
  return sums;
}

/** Subgradient method: an overused resource's price rises, and an unused one's falls. */
export function estimateShadowPrices(
  candidates: Candidate[],
  daySlotCount: number,
  highDemandBudgetMin: number,
): ShadowPrices {
  let slotPrices = new Array<number>(daySlotCount).fill(0);
  let prices = { cumulativeSlotPrices: calculatePrefixSums(slotPrices), budgetMinutePrice: 0 };
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration += 1) {
    const stepSize = INITIAL_STEP_SIZE * STEP_DECAY ** iteration;
    const { itemCountBySlot, highDemandMin } = calculateUsage(candidates, prices, daySlotCount);
    slotPrices = slotPrices.map((price, slot) =>
      Math.max(0, price + stepSize * (itemCountBySlot[slot] - 1)),
    );
    const budgetStep = stepSize * BUDGET_STEP_SCALE * (highDemandMin - highDemandBudgetMin);
    prices = {
      cumulativeSlotPrices: calculatePrefixSums(slotPrices),
      budgetMinutePrice: Math.max(0, prices.budgetMinutePrice + budgetStep),
    };
  }
  return prices;
}
