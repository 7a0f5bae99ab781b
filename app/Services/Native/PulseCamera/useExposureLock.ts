import { isExposureLockDue } from '@Domain/Pulse/exposure';
import type { PulseFrame } from '@Domain/Pulse/pulseFrame';
import { noop } from 'es-toolkit';
import { useEffect, useRef } from 'react';
import { Platform } from 'react-native';
import { type CameraController, VisionCamera } from 'react-native-vision-camera';

async function lockExposure(controller: CameraController): Promise<void> {
  if (Platform.OS === 'android') {
    // The lockCurrent* methods throw on Android, where a locked metering action does their job.
    const center = VisionCamera.createNormalizedMeteringPoint(0.5, 0.5);
    await controller.focusTo(center, { adaptiveness: 'locked', autoResetAfter: null });
    return;
  }
  const { supportsExposureLocking, supportsWhiteBalanceLocking } = controller.device;
  await Promise.all([
    supportsExposureLocking && controller.lockCurrentExposure(),
    supportsWhiteBalanceLocking && controller.lockCurrentWhiteBalance(),
  ]);
}

/**
 * While `shouldLock` is true, locks exposure and white balance once the frames passed to the
 * returned function have settled. Failures are ignored: a pulse is measurable without the lock.
 */
export function useExposureLock(
  controller: CameraController | undefined,
  shouldLock: boolean,
): (frame: PulseFrame) => void {
  /** Null unless a lock is pending. */
  const settlingFramesRef = useRef<PulseFrame[] | null>(null);

  useEffect(() => {
    if (!controller || !shouldLock) return;
    settlingFramesRef.current = [];
    return () => {
      settlingFramesRef.current = null;
      // resetFocus also restores automatic exposure and white balance.
      controller.resetFocus().catch(noop);
    };
  }, [controller, shouldLock]);

  return (frame) => {
    if (!controller || !settlingFramesRef.current) return;
    settlingFramesRef.current.push(frame);
    if (!isExposureLockDue(settlingFramesRef.current)) return;
    settlingFramesRef.current = null;
    lockExposure(controller).catch(noop);
  };
}
