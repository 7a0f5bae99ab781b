import { SECOND_MS } from '@Domain/Time/units';

import { analyzeRhythm } from './analyzeRhythm';
import { MIN_SCORE_BY_QUALITY } from './estimatePulse';
import { getDurationMs, takeRecentFrames } from './frameSeries';
import { classifyLensCoverage } from './lensCoverage';
import type { PulseFrame } from './pulseFrame';

const DEBOUNCE_MS = 500;
const MIN_SCORE_WINDOW_MS = 7000;
const MAX_SCORE_WINDOW_MS = 8000;

/** How a finger was detected. Where white balance removes the red cast, only its pulse shows it. */
type Evidence = 'color' | 'pulse';

export interface FingerDetection {
  /** Debounced. Null while no finger is on the lens. */
  evidence: Evidence | null;
  /** The timestamp since which every frame has contradicted `evidence`. */
  changeStartMs: number | null;
  recentFrames: PulseFrame[];
  /** The rhythm score of `recentFrames`, updated once a second. Null while they are too few. */
  signalScore: number | null;
}

export const INITIAL_FINGER_DETECTION: FingerDetection = {
  evidence: null,
  changeStartMs: null,
  recentFrames: [],
  signalScore: null,
};

function getWholeSecond({ timestampMs }: PulseFrame): number {
  return Math.floor(timestampMs / SECOND_MS);
}

function appendFrame(detection: FingerDetection, frame: PulseFrame): FingerDetection {
  const previousFrame = detection.recentFrames.at(-1) ?? frame;
  const recentFrames = takeRecentFrames([...detection.recentFrames, frame], MAX_SCORE_WINDOW_MS);
  const isScoreDue =
    getWholeSecond(frame) !== getWholeSecond(previousFrame) &&
    getDurationMs(recentFrames) >= MIN_SCORE_WINDOW_MS;
  if (!isScoreDue) return { ...detection, recentFrames };
  return { ...detection, recentFrames, signalScore: analyzeRhythm(recentFrames)?.score ?? 0 };
}

function findEvidence(detection: FingerDetection, frame: PulseFrame): Evidence | null {
  const coverage = classifyLensCoverage(frame);
  if (coverage === 'covered') return 'color';
  if (coverage === 'uncovered' || detection.evidence === 'color') return null;
  const hasClearPulse = (detection.signalScore ?? 0) >= MIN_SCORE_BY_QUALITY.good;
  return hasClearPulse || detection.evidence === 'pulse' ? 'pulse' : null;
}

export function advanceFingerDetection(
  previousDetection: FingerDetection,
  frame: PulseFrame,
): FingerDetection {
  const detection = appendFrame(previousDetection, frame);
  const evidence = findEvidence(detection, frame);
  const hasContactChanged = (evidence === null) !== (detection.evidence === null);
  if (!hasContactChanged) return { ...detection, changeStartMs: null };

  const changeStartMs = detection.changeStartMs ?? frame.timestampMs;
  if (frame.timestampMs - changeStartMs < DEBOUNCE_MS) return { ...detection, changeStartMs };
  return { ...INITIAL_FINGER_DETECTION, evidence, recentFrames: [frame] };
}
