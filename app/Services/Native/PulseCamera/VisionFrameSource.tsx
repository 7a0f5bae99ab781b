import type { FrameSourceProps } from '@Services/PulseCamera';
import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';
import { type CameraDevice, getCameraDevice, VisionCamera } from 'react-native-vision-camera';

import { CameraSession } from './CameraSession';

type FailureReason = Parameters<FrameSourceProps['onFailure']>[0];

/** `useCameraDevice` is unsuitable: it returns undefined both while loading and with no camera. */
async function findBackCamera(): Promise<CameraDevice | undefined> {
  const deviceFactory = await VisionCamera.createDeviceFactory();
  return getCameraDevice(deviceFactory, 'back', { physicalDevices: ['wide-angle'] });
}

/** Reports the first failure and unmounts the session, which turns the camera and torch off. */
export function VisionFrameSource({ onFailure, ...sessionProps }: FrameSourceProps) {
  const [device, setDevice] = useState<CameraDevice | null>(null);
  const [failureReason, setFailureReason] = useState<FailureReason | null>(null);
  const reportFailure = useEffectEvent(onFailure);

  useEffect(() => {
    findBackCamera().then(
      (backCamera) => (backCamera ? setDevice(backCamera) : setFailureReason('noCamera')),
      () => setFailureReason('noCamera'),
    );
  }, []);

  useEffect(() => {
    if (failureReason) {
      reportFailure(failureReason);
      return;
    }
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') setFailureReason('interrupted');
    });
    return () => subscription.remove();
  }, [failureReason]);

  if (!device || failureReason) return null;
  return <CameraSession {...sessionProps} device={device} onFailure={setFailureReason} />;
}
