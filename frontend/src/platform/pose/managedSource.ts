import { Mutex } from 'async-mutex';
import {
  PoseError,
  type CameraFacing,
  type CameraSource,
  type PoseListener,
  type PreviewLook,
} from './types';

export interface OpenCamera {
  readonly look: PreviewLook;
  close(): void | Promise<void>;
}

/** A platform's loaded models, which can be put to work on a camera. */
export interface PoseEngine {
  open(facing: CameraFacing, listener: PoseListener): Promise<OpenCamera>;
  release(): void;
}

const ignore = (): void => {};

/** The life cycle that phones and browsers share: load once, one camera at a time, and silence after a stop. */
export function createManagedSource<Feed>(
  feed: Feed,
  loadEngine: () => Promise<PoseEngine>,
): CameraSource<Feed> {
  let loading: Promise<PoseEngine> | undefined;
  let camera: OpenCamera | undefined;
  let run = 0;
  // Phones cannot open a camera while another is closing, so these steps wait for each other.
  const steps = new Mutex();

  function engine(): Promise<PoseEngine> {
    if (loading) return loading;
    const load = loadEngine().catch((cause: unknown) => {
      if (loading === load) loading = undefined;
      throw new PoseError('modelFailed', cause);
    });
    return (loading = load);
  }

  function stop(): void {
    run += 1;
    steps
      .runExclusive(async () => {
        const closing = camera;
        camera = undefined;
        await closing?.close();
      })
      .catch(ignore);
  }

  function dispose(): void {
    stop();
    const closed = steps.waitForUnlock();
    loading?.then((loaded) => closed.then(() => loaded.release())).catch(ignore);
    loading = undefined;
  }

  async function start(facing: CameraFacing, listener: PoseListener): Promise<PreviewLook | null> {
    stop();
    const thisRun = run;
    const isCurrent = (): boolean => thisRun === run;
    const guarded: PoseListener = {
      onFrame: (frame) => (isCurrent() ? listener.onFrame(frame) : undefined),
      onError(error) {
        if (!isCurrent()) return;
        if (error.kind === 'modelFailed') dispose();
        else stop();
        listener.onError(error);
      },
    };
    try {
      const loaded = await engine();
      return await steps.runExclusive(async () => {
        if (!isCurrent()) return null;
        camera = await loaded.open(facing, guarded);
        return isCurrent() ? camera.look : null;
      });
    } catch (cause) {
      if (!isCurrent()) return null;
      throw cause instanceof PoseError ? cause : new PoseError('cameraFailed', cause);
    }
  }

  return { feed, load: () => engine().then(ignore), start, stop, dispose };
}
