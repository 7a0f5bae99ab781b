import type { PulseFrame } from '@Domain/Pulse/pulseFrame';
import { SECOND_MS } from '@Domain/Time/units';
import { Platform } from 'react-native';
import type { Frame } from 'react-native-vision-camera';
import { scheduleOnRN } from 'react-native-worklets';

import { calculateMeanColor } from './calculateMeanColor';

const NANOSECOND_MS = 1e-6;

/** Receives null for a frame whose pixels could not be read. */
export type FrameListener = (frame: PulseFrame | null) => void;

interface FrameProcessor {
  /** A worklet for the camera thread. Only the mean colour and the timestamp leave it. */
  processFrame: (frame: Frame) => void;
  /** Listeners run on the React Native thread. Returns a function that removes `listener`. */
  addListener: (listener: FrameListener) => () => void;
}

export function createFrameProcessor(): FrameProcessor {
  const timestampUnitMs = Platform.OS === 'ios' ? SECOND_MS : NANOSECOND_MS;
  const listeners = new Set<FrameListener>();
  const notifyListeners: FrameListener = (frame) =>
    listeners.forEach((listener) => listener(frame));

  const processFrame = (frame: Frame) => {
    'worklet';
    try {
      const timestampMs = frame.timestamp * timestampUnitMs;
      const { red, green, blue } = calculateMeanColor(frame);
      scheduleOnRN(notifyListeners, { timestampMs, red, green, blue });
    } catch {
      scheduleOnRN(notifyListeners, null);
    } finally {
      frame.dispose();
    }
  };

  const addListener = (listener: FrameListener) => {
    listeners.add(listener);
    return () => {
      listeners.delete(listener);
    };
  };

  return { processFrame, addListener };
}
