import type { PulseFrame } from './pulseFrame';

export function getBrightness({ red, green, blue }: PulseFrame): number {
  return (red + green + blue) / 3;
}

export function getDurationMs(frames: PulseFrame[]): number {
  return frames.length === 0 ? 0 : frames[frames.length - 1].timestampMs - frames[0].timestampMs;
}

/** Returns the frames that are at most `durationMs` older than the last one. */
export function takeRecentFrames(frames: PulseFrame[], durationMs: number): PulseFrame[] {
  const startMs = (frames.at(-1)?.timestampMs ?? 0) - durationMs;
  return frames.slice(frames.findLastIndex(({ timestampMs }) => timestampMs < startMs) + 1);
}

/** A valid frame has finite values and is later than `previousFrame`. */
export function isValidFrame(frame: PulseFrame, previousFrame: PulseFrame | undefined): boolean {
  return (
    Number.isFinite(frame.timestampMs + getBrightness(frame)) &&
    (!previousFrame || frame.timestampMs > previousFrame.timestampMs)
  );
}

export function dropInvalidFrames(frames: PulseFrame[]): PulseFrame[] {
  const validFrames: PulseFrame[] = [];
  for (const frame of frames) {
    if (isValidFrame(frame, validFrames.at(-1))) validFrames.push(frame);
  }
  return validFrames;
}
