import type { PoseFrame } from '@ows/core/pose/frame';
import { act } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createManagedSource, type PoseEngine } from '@/platform/pose/managedSource';
import type { CameraFacing, PoseListener } from '@/platform/pose/types';

// What a form check is wired to, for tests: the real camera life cycle on an engine that is fed by hand.

export const rig = {
  params: {} as Record<string, string>,
  router: { push: jest.fn(), replace: jest.fn(), back: jest.fn(), canGoBack: () => true },
  permission: { granted: true, canAskAgain: true },
  timesAsked: 0,
  modelLoads: 0,
  /** Null while the camera is closed. */
  camera: null as null | { facing: CameraFacing; listener: PoseListener },
  spoken: [] as string[],
  clockMs: 0,

  /** Shows frames to the open camera, with a render between each two as in the app. */
  async show(frames: readonly PoseFrame[]): Promise<void> {
    const startMs = rig.clockMs + 50;
    for (const frame of frames) {
      rig.clockMs = startMs + frame.t;
      act(() => rig.camera?.listener.onFrame({ ...frame, t: rig.clockMs }));
    }
    await rig.wait(0);
  },
  wait: (ms: number): Promise<void> => act(() => jest.advanceTimersByTimeAsync(ms)),
  reset(): void {
    jest.clearAllMocks();
    Object.assign(rig, { permission: { granted: true, canAskAgain: true }, timesAsked: 0, spoken: [] });
  },
};

const engine: PoseEngine = {
  async open(facing, listener) {
    rig.camera = { facing, listener };
    return {
      look: { facing, mirrored: facing === 'front', canFlip: true },
      close: () => void (rig.camera = null),
    };
  },
  release() {},
};

const say = (text: string): void => void rig.spoken.push(text);

jest.mock('@/platform/pose/cameraSource', () => mockModules.cameraSource);
jest.mock('@/platform/pose/CameraPreview', () => mockModules.preview);
jest.mock('@/platform/voice', () => mockModules.voice);
jest.mock('expo-camera', () => mockModules.permissions);
jest.mock('expo-router', () => mockModules.router);
jest.mock('expo-router/react-navigation', () => ({ usePreventRemove: () => {} }));
jest.mock('@/components/figure/ExerciseFigure', () => ({ ExerciseFigure: () => null }));

const mockModules = {
  cameraSource: {
    createCameraSource: () =>
      createManagedSource(null, async () => {
        rig.modelLoads += 1;
        return engine;
      }),
  },
  preview: {
    CameraPreview: ({ children }: { children: ReactNode }): ReactElement => <View>{children}</View>,
  },
  voice: { speak: say, speakNext: say, stopSpeaking: () => {}, prepareVoice: () => {} },
  permissions: {
    Camera: {
      getCameraPermissionsAsync: async () => rig.permission,
      async requestCameraPermissionsAsync() {
        rig.timesAsked += 1;
        return rig.permission;
      },
    },
  },
  router: {
    router: rig.router,
    useLocalSearchParams: () => rig.params,
    useIsFocused: () => true,
    useNavigation: () => ({}),
  },
};
