import { useEffect } from 'react';
import type * as Library from 'react-native-vision-camera';

type Controller = Library.CameraController;

function createController() {
  const device = {
    hasTorch: true as boolean,
    supportsExposureLocking: true,
    supportsWhiteBalanceLocking: true,
  } satisfies Partial<Library.CameraDevice>;
  const methods = {
    setTorchMode: jest.fn<Promise<void>, Parameters<Controller['setTorchMode']>>(async () => {}),
    focusTo: jest.fn<Promise<void>, Parameters<Controller['focusTo']>>(async () => {}),
    resetFocus: jest.fn(async () => {}),
    lockCurrentExposure: jest.fn(async () => {}),
    lockCurrentWhiteBalance: jest.fn(async () => {}),
  } satisfies Partial<Controller>;
  return { device, ...methods };
}

function createCameraState() {
  return {
    controller: createController(),
    permission: 'not-determined' as Library.PermissionStatus,
    hasBackCamera: true,
    isSessionMounted: false,
    sessionProps: null as Library.CameraProps | null,
    outputProps: null as Library.UseFrameOutputProps | null,
  };
}

export const cameraState = createCameraState();

function updateCameraState(changes: Partial<typeof cameraState>): void {
  Object.assign(cameraState, changes);
}

export function resetCameraState(): void {
  updateCameraState(createCameraState());
}

/** Returns a frame of equal pixels, whose rows end in padding as native buffers do. */
export function createFrame(pixel: number[], overrides: Partial<Library.Frame> = {}) {
  const size = 12;
  const row = [...new Array(size).fill(pixel).flat(), ...new Array(16).fill(0)];
  const frame: Partial<Library.Frame> = {
    width: size,
    height: size,
    bytesPerRow: row.length,
    pixelFormat: 'rgb-bgra-8-bit',
    timestamp: 0,
    getPixelBuffer: () => Uint8Array.from(new Array(size).fill(row).flat()).buffer,
    dispose: jest.fn(),
    ...overrides,
  };
  return frame as Library.Frame;
}

export const libraryMock = {
  CommonResolutions: { VGA_4_3: { width: 480, height: 640 } },
  VisionCamera: {
    get cameraPermissionStatus() {
      return cameraState.permission;
    },
    requestCameraPermission: async () => {
      updateCameraState({ permission: 'authorized' });
      return true;
    },
    createDeviceFactory: async () => ({}) as Library.CameraDeviceFactory,
    createNormalizedMeteringPoint: () => ({}) as Library.MeteringPoint,
  } satisfies Partial<typeof Library.VisionCamera>,
  getCameraDevice: () => (cameraState.hasBackCamera ? cameraState.controller.device : undefined),
  useFrameOutput(outputProps: Library.UseFrameOutputProps) {
    useEffect(() => updateCameraState({ outputProps }));
    return {};
  },
  useCamera(sessionProps: Library.CameraProps) {
    useEffect(() => {
      updateCameraState({ sessionProps, isSessionMounted: true });
      return () => updateCameraState({ isSessionMounted: false });
    });
    return cameraState.controller;
  },
};
