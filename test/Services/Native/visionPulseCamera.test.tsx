import { visionPulseCamera } from '@Services/Native/PulseCamera/visionPulseCamera';
import { act, render, screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { AppState, Platform } from 'react-native';
import type { Frame } from 'react-native-vision-camera';

import { cameraState, createFrame, resetCameraState } from './visionCameraMock';

jest.mock('react-native-vision-camera', () => jest.requireActual('./visionCameraMock').libraryMock);

const { FrameSource } = visionPulseCamera;
const PIXEL = [10, 40, 200, 255];
const callbacks = { onStart: jest.fn(), onFrame: jest.fn(), onFailure: jest.fn() };
const addAppStateListener = jest.spyOn(AppState, 'addEventListener');

async function mountFrameSource({ shouldLockExposure = false } = {}) {
  render(<FrameSource {...callbacks} shouldLockExposure={shouldLockExposure} />);
  await act(async () => {});
}

async function startCamera({ shouldLockExposure = false } = {}) {
  await mountFrameSource({ shouldLockExposure });
  await act(async () => cameraState.sessionProps?.onStarted?.());
}

async function emitFrames(...frames: Frame[]) {
  await act(async () => frames.forEach((frame) => cameraState.outputProps?.onFrame?.(frame)));
}

/** Emits two seconds of frames of equal brightness. */
async function emitSettledFrames() {
  const step = Platform.OS === 'ios' ? 0.1 : 1e8;
  await emitFrames(...range(20).map((index) => createFrame(PIXEL, { timestamp: index * step })));
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'ios');
  addAppStateListener.mockReturnValue({ remove: jest.fn() });
  resetCameraState();
});

describe('permission', () => {
  it.each([
    ['not-determined', 'undetermined'],
    ['authorized', 'granted'],
    ['denied', 'denied'],
    ['restricted', 'denied'],
  ] as const)('maps %s to %s', async (permission, expected) => {
    cameraState.permission = permission;
    expect(await visionPulseCamera.getPermission()).toBe(expected);
  });

  it('returns the status after a request', async () => {
    expect(await visionPulseCamera.requestPermission()).toBe('granted');
  });
});

describe('torch', () => {
  it('stays off until the session starts', async () => {
    await mountFrameSource();
    expect(cameraState.controller.setTorchMode).not.toHaveBeenCalled();
  });

  it('is on from the start of the session until unmount', async () => {
    await startCamera();
    screen.unmount();
    expect(cameraState.controller.setTorchMode.mock.calls).toEqual([['on'], ['off']]);
  });

  it.each([true, false])('is reported when hasTorch is %s', async (hasTorch) => {
    cameraState.controller.device.hasTorch = hasTorch;
    await startCamera();
    expect(callbacks.onStart.mock.calls).toEqual([[{ hasTorch }]]);
  });

  it('is reported as absent when it fails to turn on', async () => {
    cameraState.controller.setTorchMode.mockRejectedValue(new Error('Torch unavailable'));
    await startCamera();
    expect(callbacks.onStart).toHaveBeenCalledWith({ hasTorch: false });
  });
});

describe('frames', () => {
  it.each([
    ['ios', 'rgb-bgra-8-bit', 2, { red: 200, green: 40, blue: 10 }],
    ['android', 'rgb-rgba-8-bit', 2e9, { red: 10, green: 40, blue: 200 }],
  ] as const)('converts an %s frame in %s', async (platform, pixelFormat, timestamp, color) => {
    jest.replaceProperty(Platform, 'OS', platform);
    await startCamera();
    await emitFrames(createFrame(PIXEL, { pixelFormat, timestamp }));
    expect(callbacks.onFrame).toHaveBeenCalledWith({ timestampMs: 2000, ...color });
  });

  it.each(['rgb-bgra-8-bit', 'unknown'] as const)('disposes a frame in %s', async (pixelFormat) => {
    const frame = createFrame(PIXEL, { pixelFormat });
    await startCamera();
    await emitFrames(frame);
    expect(frame.dispose).toHaveBeenCalledTimes(1);
  });

  it('calls the latest onFrame', async () => {
    const onFrame = jest.fn();
    await startCamera();
    screen.rerender(<FrameSource {...callbacks} onFrame={onFrame} shouldLockExposure={false} />);
    await emitFrames(createFrame(PIXEL));
    expect(onFrame).toHaveBeenCalledTimes(1);
  });

  it('delivers no frame after unmount', async () => {
    await startCamera();
    screen.unmount();
    await emitFrames(createFrame(PIXEL));
    expect(callbacks.onFrame).not.toHaveBeenCalled();
  });
});

describe('exposure', () => {
  it('stays automatic while no finger covers the lens', async () => {
    await startCamera();
    await emitSettledFrames();
    expect(cameraState.controller.lockCurrentExposure).not.toHaveBeenCalled();
  });

  it('locks once on iOS, with white balance', async () => {
    await startCamera({ shouldLockExposure: true });
    await emitSettledFrames();
    expect(cameraState.controller.lockCurrentExposure).toHaveBeenCalledTimes(1);
    expect(cameraState.controller.lockCurrentWhiteBalance).toHaveBeenCalledTimes(1);
  });

  it('locks through a metering action on Android', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    await startCamera({ shouldLockExposure: true });
    await emitSettledFrames();
    const options = { adaptiveness: 'locked', autoResetAfter: null };
    expect(cameraState.controller.focusTo.mock.calls).toEqual([[expect.anything(), options]]);
  });

  it('unlocks when the finger is lifted', async () => {
    await startCamera({ shouldLockExposure: true });
    screen.rerender(<FrameSource {...callbacks} shouldLockExposure={false} />);
    expect(cameraState.controller.resetFocus).toHaveBeenCalledTimes(1);
  });

  it('keeps the camera running when locking fails', async () => {
    cameraState.controller.lockCurrentExposure.mockRejectedValue(new Error('Lock failed'));
    await startCamera({ shouldLockExposure: true });
    await emitSettledFrames();
    expect(cameraState.isSessionMounted).toBe(true);
  });
});

describe('failure', () => {
  it('reports a missing back camera', async () => {
    cameraState.hasBackCamera = false;
    await mountFrameSource();
    expect(callbacks.onFailure.mock.calls).toEqual([['noCamera']]);
  });

  describe.each([
    ['a session error', () => cameraState.sessionProps?.onError?.(new Error('Camera closed'))],
    ['an interruption', () => cameraState.sessionProps?.onInterruptionStarted?.('unknown')],
    ['backgrounding', () => addAppStateListener.mock.lastCall?.[1]('background')],
    [
      'an unreadable frame',
      () => cameraState.outputProps?.onFrame?.(createFrame(PIXEL, { pixelFormat: 'unknown' })),
    ],
  ])('after %s', (_, triggerFailure) => {
    beforeEach(async () => {
      await startCamera();
      await act(async () => triggerFailure());
    });

    it('reports one interruption', () => {
      expect(callbacks.onFailure.mock.calls).toEqual([['interrupted']]);
    });

    it('turns the camera and torch off', () => {
      expect(cameraState.isSessionMounted).toBe(false);
      expect(cameraState.controller.setTorchMode).toHaveBeenLastCalledWith('off');
    });
  });
});
