import { getBrightness } from './frameSeries';
import type { PulseFrame } from './pulseFrame';

const MIN_RED = 15;
const MIN_RED_SHARE = 0.55;
const SATURATED_RED = 250;
const MIN_UNCOVERED_BRIGHTNESS = 100;

/** A dim frame that is not red is `ambiguous`: a dark scene, or a white-balanced finger. */
type LensCoverage = 'covered' | 'uncovered' | 'ambiguous';

/** Tissue transmits red and absorbs green and blue, from the torch and from ambient light alike. */
function isRedDominant({ red, green, blue }: PulseFrame): boolean {
  // Clipping understates the share of red, so an overexposed finger appears yellow.
  if (red >= SATURATED_RED) return blue < red / 2;
  return red >= MIN_RED && red >= MIN_RED_SHARE * (red + green + blue);
}

export function classifyLensCoverage(frame: PulseFrame): LensCoverage {
  if (isRedDominant(frame)) return 'covered';
  return getBrightness(frame) >= MIN_UNCOVERED_BRIGHTNESS ? 'uncovered' : 'ambiguous';
}
