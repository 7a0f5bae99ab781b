import type { FrameSourceProps } from '@Services/PulseCamera';
import { noop } from 'es-toolkit';
import { useEffect, useEffectEvent, useState } from 'react';
import {
  type CameraDevice,
  CommonResolutions,
  useCamera,
  useFrameOutput,
} from 'react-native-vision-camera';

import { createFrameProcessor, type FrameListener } from './createFrameProcessor';
import { useExposureLock } from './useExposureLock';
import { useTorch } from './useTorch';

const FRAMES_PER_SECOND = 30;

interface CameraSessionProps extends FrameSourceProps {
  device: CameraDevice;
}

/** Streams from `device` while mounted. `useCamera` stops its session on unmount. */
export function CameraSession({
  device,
  shouldLockExposure,
  onStart,
  onFrame,
  onFailure,
}: CameraSessionProps) {
  const [frameProcessor] = useState(createFrameProcessor);
  const [startCount, setStartCount] = useState(0);
  const reportInterruption = () => onFailure('interrupted');

  const frameOutput = useFrameOutput({
    pixelFormat: 'rgb',
    targetResolution: CommonResolutions.VGA_4_3,
    onFrame: frameProcessor.processFrame,
    // The estimator interpolates over dropped frames; the default handler warns about each one.
    onFrameDropped: noop,
  });
  const controller = useCamera({
    device,
    isActive: true,
    outputs: [frameOutput],
    constraints: [{ fps: FRAMES_PER_SECOND }],
    onStarted: () => setStartCount((count) => count + 1),
    onError: reportInterruption,
    onInterruptionStarted: reportInterruption,
  });
  useTorch(controller, startCount, (hasTorch) => onStart({ hasTorch }));
  const observeBrightness = useExposureLock(controller, shouldLockExposure);

  const handleFrame = useEffectEvent<FrameListener>((frame) => {
    if (!frame) return reportInterruption();
    observeBrightness(frame);
    onFrame(frame);
  });
  useEffect(() => frameProcessor.addListener((frame) => handleFrame(frame)), [frameProcessor]);

  return null;
}
