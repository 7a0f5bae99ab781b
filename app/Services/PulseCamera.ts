import type { PulseFrame } from '@Domain/Pulse/pulseFrame';
import type { ComponentType } from 'react';

import type { PermissionStatus } from './PermissionStatus';

export interface FrameSourceProps {
  /** True while a finger covers the lens. Exposure locks once the brightness has settled. */
  shouldLockExposure: boolean;
  onStart: (capabilities: { hasTorch: boolean }) => void;
  onFrame: (frame: PulseFrame) => void;
  onFailure: (reason: 'noCamera' | 'interrupted') => void;
}

export interface PulseCamera {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Runs the camera and the torch while mounted. It renders nothing. */
  FrameSource: ComponentType<FrameSourceProps>;
}
