import type { PermissionStatus } from '@Services/PermissionStatus';
import type { PulseCamera } from '@Services/PulseCamera';
import { VisionCamera } from 'react-native-vision-camera';

import { VisionFrameSource } from './VisionFrameSource';

const PERMISSION_STATUSES = {
  'not-determined': 'undetermined',
  authorized: 'granted',
  denied: 'denied',
  restricted: 'denied',
} as const;

async function getPermission(): Promise<PermissionStatus> {
  return PERMISSION_STATUSES[VisionCamera.cameraPermissionStatus];
}

async function requestPermission(): Promise<PermissionStatus> {
  await VisionCamera.requestCameraPermission();
  return getPermission();
}

export const visionPulseCamera: PulseCamera = {
  getPermission,
  requestPermission,
  FrameSource: VisionFrameSource,
};
