import type { Assignment, Candidate } from './candidates';
import { calculateNetValues, estimateShadowPrices, type ShadowPrices } from './shadowPrices';

const BEAM_WIDTH = 150;

/** A plan for all slots before some slot. */
interface State {
  /** Bit `n` is set when candidate `n` is placed. */
  placedMask: number;
  remainingBudgetMin: number;
  followsHighDemand: boolean;
  value: number;
  /** The latest assignment, and the state that it extended. Both are null in an empty plan. */
  assignment: Assignment | null;
  parent: State | null;
}

/** A candidate that can start in `startSlot` or later. */
interface Option extends Assignment {
  mask: number;
  /** The value of starting in `startSlot`. */
  value: number;
  /** The highest net value of a start in `startSlot` or later, at least 0. */
  bestNetValue: number;
}

/** The search at one slot: what is still open, and the best state for each distinct remainder. */
interface Stage {
  options: Option[];
  optionMask: number;
  statesByKey: Map<number, State>;
}

/** Returns one stage per slot, and a last one that collects the complete plans. */
function createStages(candidates: Candidate[], prices: ShadowPrices, slotCount: number): Stage[] {
  const stages = Array.from({ length: slotCount + 1 }, (): Stage => ({
    options: [],
    optionMask: 0,
    statesByKey: new Map(),
  }));
  candidates.forEach((candidate, index) => {
    const mask = 1 << index;
    const netValues = calculateNetValues(candidate, prices);
    const lastStartSlot = candidate.valueByStartSlot.findLastIndex((value) => value > 0);
    let bestNetValue = 0;
    for (let startSlot = lastStartSlot; startSlot >= 0; startSlot -= 1) {
      const value = candidate.valueByStartSlot[startSlot];
      bestNetValue = Math.max(bestNetValue, netValues[startSlot]);
      stages[startSlot].options.push({ candidate, startSlot, mask, value, bestNetValue });
      stages[startSlot].optionMask |= mask;
    }
  });
  return stages;
}

/** States with equal keys have the same continuations, so only the most valuable one is kept. */
function addState({ statesByKey, optionMask }: Stage, state: State): void {
  const budgetKey = state.remainingBudgetMin * 2 + (state.followsHighDemand ? 1 : 0);
  const key = budgetKey * (optionMask + 1) + (state.placedMask & optionMask);
  const existingState = statesByKey.get(key);
  if (!existingState || state.value > existingState.value) statesByKey.set(key, state);
}

/** Returns the value so far plus an upper bound on the rest, less a constant of the stage. */
function scoreState(state: State, options: Option[], prices: ShadowPrices): number {
  const { placedMask, remainingBudgetMin } = state;
  let score = state.value + remainingBudgetMin * prices.budgetMinutePrice;
  for (let index = 0; index < options.length; index += 1) {
    const option = options[index];
    if (placedMask & option.mask || option.candidate.highDemandMin > remainingBudgetMin) continue;
    score += option.bestNetValue;
  }
  return score;
}

function selectBestStates({ statesByKey, options }: Stage, prices: ShadowPrices): State[] {
  const states = Array.from(statesByKey.values());
  if (states.length <= BEAM_WIDTH) return states;
  const scores = states.map((state) => scoreState(state, options, prices));
  const cutoffScore = Float64Array.from(scores).sort()[states.length - BEAM_WIDTH];
  const betterStates = states.filter((_, index) => scores[index] > cutoffScore);
  const tiedStates = states.filter((_, index) => scores[index] === cutoffScore);
  return betterStates.concat(tiedStates).slice(0, BEAM_WIDTH);
}

function canPlace(state: State, { mask, candidate: { highDemandMin } }: Option): boolean {
  if (state.placedMask & mask) return false;
  if (highDemandMin === 0) return true;
  return !state.followsHighDemand && highDemandMin <= state.remainingBudgetMin;
}

function placeOption(state: State, option: Option): State {
  return {
    placedMask: state.placedMask | option.mask,
    remainingBudgetMin: state.remainingBudgetMin - option.candidate.highDemandMin,
    followsHighDemand: option.candidate.highDemandMin > 0,
    value: state.value + option.value,
    assignment: option,
    parent: state,
  };
}

function skipSlot(state: State): State {
  return state.followsHighDemand ? { ...state, followsHighDemand: false } : state;
}

function listAssignments({ parent, assignment }: State): Assignment[] {
  return parent && assignment ? [...listAssignments(parent), assignment] : [];
}

/**
 * Dynamic programming over the slots in time order, keeping `BEAM_WIDTH` states per slot.
 * Sets of candidates are bit masks, so `candidates` must have at most 30 entries.
 */
export function runBeamSearch(
  candidates: Candidate[],
  slotCount: number,
  highDemandBudgetMin: number,
): Assignment[] {
  const prices = estimateShadowPrices(candidates, slotCount, highDemandBudgetMin);
  const stages = createStages(candidates, prices, slotCount);
  addState(stages[0], {
    placedMask: 0,
    remainingBudgetMin: highDemandBudgetMin,
    followsHighDemand: false,
    value: 0,
    assignment: null,
    parent: null,
  });
  for (let slot = 0; slot < slotCount; slot += 1) {
    const states = selectBestStates(stages[slot], prices);
    states.forEach((state) => addState(stages[slot + 1], skipSlot(state)));
    for (const option of stages[slot].options.filter(({ value }) => value > 0)) {
      const nextStage = stages[slot + option.candidate.slotCount];
      for (let index = 0; index < states.length; index += 1) {
        const state = states[index];
        if (canPlace(state, option)) addState(nextStage, placeOption(state, option));
      }
    }
  }
  const finalStates = Array.from(stages[slotCount].statesByKey.values());
  return listAssignments(finalStates.sort((a, b) => b.value - a.value)[0]);
}
