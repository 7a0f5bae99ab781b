import { noop } from 'es-toolkit';
import { useEffect, useEffectEvent } from 'react';
import type { CameraController } from 'react-native-vision-camera';

/** Returns whether the torch is on. An overheated phone rejects the request. */
async function enableTorch(controller: CameraController): Promise<boolean> {
  if (!controller.device.hasTorch) return false;
  try {
    await controller.setTorchMode('on');
    return true;
  } catch {
    return false;
  }
}

function disableTorch(controller: CameraController): void {
  // This rejects when the camera has already closed, which also turns the torch off.
  if (controller.device.hasTorch) controller.setTorchMode('off').catch(noop);
}

/**
 * Turns the torch on after each start of the session, and off on unmount. The `torchMode` option
 * of `useCamera` is unsuitable: it can be applied before the session runs, without effect.
 */
export function useTorch(
  controller: CameraController | undefined,
  sessionStartCount: number,
  onSettled: (isTorchOn: boolean) => void,
): void {
  const reportResult = useEffectEvent(onSettled);

  useEffect(() => {
    if (!controller || sessionStartCount === 0) return;
    let isCancelled = false;
    enableTorch(controller).then((isTorchOn) => {
      if (!isCancelled) reportResult(isTorchOn);
    });
    return () => {
      isCancelled = true;
      disableTorch(controller);
    };
  }, [controller, sessionStartCount]);
}
