import type { PulseFrame } from '@Domain/Pulse/pulseFrame';
import { SECOND_MS } from '@Domain/Time/units';
import type { PermissionStatus } from '@Services/PermissionStatus';
import type { FrameSourceProps, PulseCamera } from '@Services/PulseCamera';
import { memoize, noop } from 'es-toolkit';
import { useEffect, useEffectEvent } from 'react';

import { FRAME_COLORS, generatePulseFrames, type PulseFrameOptions } from './generatePulseFrames';

const TICK_MS = 100;
const FRAMES_PER_SECOND = 30;
const LOOP_DURATION_MS = 60 * SECOND_MS;
/** The simulated time at which the `lifted` and `interrupted` scenarios diverge from `clean`. */
const DISRUPTION_TIME_MS = 5 * SECOND_MS;

export type PulseScenario =
  'clean' | 'weak' | 'noise' | 'uncovered' | 'lifted' | 'noTorch' | 'noCamera' | 'interrupted';

interface FakePulseCameraState {
  permission: PermissionStatus;
  /** The status that a request produces while `permission` is undetermined. */
  permissionAnswer: PermissionStatus;
  /** A change while the camera runs applies from the next frame. */
  scenario: PulseScenario;
  /** Simulated seconds per real second. */
  speed: number;
  isRunning: boolean;
}

type StreamCallbacks = Omit<FrameSourceProps, 'shouldLockExposure'>;

const FRAME_OPTIONS: Partial<Record<PulseScenario, PulseFrameOptions>> = {
  weak: { motionIntervalsMs: [{ start: 2 * SECOND_MS, end: 18 * SECOND_MS }] },
  noise: { pulseAmplitude: 0, noiseAmplitude: 0.01 },
  uncovered: { pulseAmplitude: 0, color: FRAME_COLORS.brightRoom },
  noTorch: { color: FRAME_COLORS.ambientLitFinger, noiseAmplitude: 0.001 },
};

const getRecording = memoize((scenario: PulseScenario) =>
  generatePulseFrames({
    durationMs: LOOP_DURATION_MS,
    framesPerSecond: FRAMES_PER_SECOND,
    ...FRAME_OPTIONS[scenario],
  }),
);

function getFrame(scenario: PulseScenario, frameIndex: number): PulseFrame {
  const timestampMs = (frameIndex * SECOND_MS) / FRAMES_PER_SECOND;
  const isLifted = scenario === 'lifted' && timestampMs >= DISRUPTION_TIME_MS;
  const recording = getRecording(isLifted ? 'uncovered' : scenario);
  return { ...recording[frameIndex % recording.length], timestampMs };
}

/** Returns a function that stops the stream. */
function startStream(state: FakePulseCameraState, callbacks: StreamCallbacks): () => void {
  if (state.scenario === 'noCamera') {
    callbacks.onFailure('noCamera');
    return noop;
  }
  let elapsedMs = 0;
  let frameIndex = 0;
  const timer = setInterval(emitDueFrames, TICK_MS);

  function stopStream() {
    clearInterval(timer);
    state.isRunning = false;
  }

  function emitDueFrames() {
    elapsedMs += TICK_MS * state.speed;
    for (; frameIndex < (elapsedMs * FRAMES_PER_SECOND) / SECOND_MS; frameIndex += 1) {
      const frame = getFrame(state.scenario, frameIndex);
      if (state.scenario === 'interrupted' && frame.timestampMs >= DISRUPTION_TIME_MS) {
        stopStream();
        callbacks.onFailure('interrupted');
        return;
      }
      callbacks.onFrame(frame);
    }
  }

  state.isRunning = true;
  callbacks.onStart({ hasTorch: state.scenario !== 'noTorch' });
  return stopStream;
}

export function createFakePulseCamera(
  options: Partial<Omit<FakePulseCameraState, 'isRunning'>> = {},
): PulseCamera & { state: FakePulseCameraState } {
  const state: FakePulseCameraState = {
    permission: 'undetermined',
    permissionAnswer: 'granted',
    scenario: 'clean',
    speed: 1,
    isRunning: false,
    ...options,
  };

  function FrameSource(props: FrameSourceProps) {
    const getLatestProps = useEffectEvent(() => props);
    useEffect(
      () =>
        startStream(state, {
          onStart: (capabilities) => getLatestProps().onStart(capabilities),
          onFrame: (frame) => getLatestProps().onFrame(frame),
          onFailure: (reason) => getLatestProps().onFailure(reason),
        }),
      [],
    );
    return null;
  }

  return {
    state,
    FrameSource,
    getPermission: async () => state.permission,
    requestPermission: async () => {
      if (state.permission === 'undetermined') state.permission = state.permissionAnswer;
      return state.permission;
    },
  };
}
