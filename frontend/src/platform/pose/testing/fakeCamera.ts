/* eslint-disable @typescript-eslint/explicit-function-return-type -- the fake's types are its shapes */

import { sensorFrame, type Holding } from './fakeSensor';

/** VisionCamera's native factory, as far as the pose source uses it. `phone` is the state that tests set. */
export const phone = {} as ReturnType<typeof newPhone>;

function orientationManager() {
  const manager = {
    currentOrientation: undefined as string | undefined,
    listener: undefined as (() => void) | undefined,
    startOrientationUpdates: (listener: () => void) => void (manager.listener = listener),
    stopOrientationUpdates: () => void (manager.listener = undefined),
    turn(orientation: string) {
      manager.currentOrientation = orientation;
      manager.listener?.();
    },
  };
  return manager;
}

function newPhone() {
  const frameOutput = {
    thread: {},
    options: {} as { enablePhysicalBufferRotation?: boolean },
    outputOrientation: 'up',
    deliver: undefined as ((frame: unknown) => void) | undefined,
    setOnFrameCallback: (callback?: (frame: unknown) => void) => void (frameOutput.deliver = callback),
  };
  return {
    permission: 'authorized',
    cameras: ['front', 'back'],
    /** Another app has the camera. A session still starts, as an interrupted one, and gets no frames. */
    busy: false,
    sessions: [] as ReturnType<typeof newSession>[],
    frameOutput,
    orientation: { device: orientationManager(), interface: orientationManager() },
  };
}

function newSession() {
  const session = {
    running: false,
    connections: [] as { input: { position: string } }[],
    config: undefined as unknown,
    fail: undefined as ((error: Error) => void) | undefined,
    dispose: jest.fn(),
    async configure(connections: unknown[], config?: unknown) {
      Object.assign(session, { connections, config });
    },
    async start() {
      if (phone.sessions.some(({ running }) => running)) throw new Error('Camera in use');
      session.running = true;
    },
    stop: async () => void (session.running = false),
    addOnErrorListener(listener: (error: Error) => void) {
      session.fail = listener;
      return { remove: () => (session.fail = undefined) };
    },
  };
  return session;
}

/** Delivers what the running camera sees while the phone is held so. */
export function shoot(holding: Holding = 'upright') {
  const { options, outputOrientation, deliver } = phone.frameOutput;
  const frame = sensorFrame({
    holding,
    front: phone.sessions.at(-1)?.connections[0]?.input.position === 'front',
    outputOrientation,
    turnsBuffers: options.enablePhysicalBufferRotation ?? false,
  });
  if (!phone.busy) deliver?.(frame);
  return frame;
}

export function resetPhone(): void {
  Object.assign(phone, newPhone());
}

export const VisionCamera = {
  get cameraPermissionStatus() {
    return phone.permission;
  },
  createPreviewOutput: () => ({ preview: true }),
  createFrameOutput: (options: unknown) => Object.assign(phone.frameOutput, { options }),
  createOrientationManager: (source: 'device' | 'interface') => phone.orientation[source],
  createDeviceFactory: async () => ({
    getDefaultCamera: (position: string) => (phone.cameras.includes(position) ? { position } : undefined),
  }),
  async createCameraSession() {
    const session = newSession();
    phone.sessions.push(session);
    return session;
  },
};
