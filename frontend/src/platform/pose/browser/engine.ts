import { EVERY_FRAME, isDue } from '@ows/core/pose/demand';

import { readyForOffline } from '../../offline';
import type { OpenCamera, PoseEngine } from '../managedSource';
import { PoseError, type CameraFacing, type PoseErrorKind, type PoseListener } from '../types';
import { startPoseWorker, type PoseWorker } from './workerClient';

const ERROR_KINDS: Record<string, PoseErrorKind> = {
  NotAllowedError: 'denied',
  SecurityError: 'denied',
  NotFoundError: 'noCamera',
  OverconstrainedError: 'noCamera',
};

/** Timers fire late. */
const WAKE_EARLY_MS = 10;

async function requestStream(facing: CameraFacing): Promise<MediaStream> {
  // Browsers hide the camera from pages that are neither HTTPS nor on this machine.
  if (!navigator.mediaDevices) throw new PoseError('noCamera');
  try {
    return await navigator.mediaDevices.getUserMedia({
      video: {
        facingMode: facing === 'front' ? 'user' : 'environment',
        width: 640,
        height: 480,
        frameRate: 30,
        // Chromium would otherwise crop to that shape, cutting off heads and feet.
        resizeMode: 'none',
      } as MediaTrackConstraints,
    });
  } catch (cause) {
    throw new PoseError(ERROR_KINDS[(cause as Error).name] ?? 'cameraFailed', cause);
  }
}

/** Gives the worker the newest frame whenever it is free and one is due. The rest are dropped. Returns the stop. */
function pumpFrames(video: HTMLVideoElement, worker: PoseWorker, listener: PoseListener): () => void {
  let running = true;
  let busy = false;
  let fresh = true;
  let demand = EVERY_FRAME;
  let lastT = -Infinity;
  let unseenT: number | null = null;

  async function trackNewest(): Promise<void> {
    if (busy || unseenT === null || !isDue(demand, lastT, unseenT)) return;
    const t = (lastT = unseenT);
    unseenT = null;
    busy = true;
    // A video that is changing size has no picture for a moment.
    const image = await createImageBitmap(video).catch(() => null);
    const frame =
      image &&
      (await worker
        .track({ image, t, fresh, demand })
        .catch((cause: unknown) => listener.onError(new PoseError('modelFailed', cause))));
    busy = false;
    if (frame) {
      fresh = false;
      demand = listener.onFrame(frame) ?? demand;
    }
    goOn();
  }

  let callback = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;
  function stopWatching(): void {
    clearTimeout(timer);
    video.cancelVideoFrameCallback(callback);
  }

  function noteFrame(): void {
    unseenT = performance.now();
    goOn();
  }

  function watch(): void {
    callback = video.requestVideoFrameCallback(noteFrame);
  }

  /** Each callback has the page render, so a rest is slept through. In a rep, the answer under way may end it. */
  function goOn(): void {
    stopWatching();
    if (!running) return;
    void trackNewest();
    const sleepMs = lastT + demand.restMs - performance.now() - WAKE_EARLY_MS;
    if (sleepMs > 0 && (!busy || demand.atRest)) timer = setTimeout(watch, sleepMs);
    else watch();
  }

  goOn();
  return () => {
    running = false;
    stopWatching();
  };
}

async function openCamera(
  video: HTMLVideoElement,
  worker: PoseWorker,
  wanted: CameraFacing,
  listener: PoseListener,
): Promise<OpenCamera> {
  const stream = await requestStream(wanted);
  const track = stream.getVideoTracks()[0]!;
  const facing = track.getSettings().facingMode === 'environment' ? 'back' : 'front';
  const mirrored = facing === 'front';
  track.onended = () => listener.onError(new PoseError('cameraFailed'));

  // Moving the element into or out of a preview pauses it, and interrupts a play() under way.
  const play = (): void => void video.play().catch(() => {});
  video.style.transform = mirrored ? 'scaleX(-1)' : '';
  video.srcObject = stream;
  video.onpause = play;
  play();
  const stopPump = pumpFrames(video, worker, listener);

  const devices = await navigator.mediaDevices.enumerateDevices().catch(() => []);
  const cameras = devices.filter(({ kind }) => kind === 'videoinput');
  return {
    // A desktop's webcams have no facing to flip between.
    look: { facing, mirrored, canFlip: cameras.length > 1 && Boolean(track.getSettings().facingMode) },
    close() {
      stopPump();
      track.stop();
      video.onpause = null;
      video.srcObject = null;
    },
  };
}

export function createVideoElement(): HTMLVideoElement {
  const video = Object.assign(document.createElement('video'), { muted: true, playsInline: true });
  video.style.cssText = 'position:absolute;inset:0;width:100%;height:100%;object-fit:contain';
  video.setAttribute('aria-hidden', 'true');
  return video;
}

export async function loadBrowserEngine(video: HTMLVideoElement): Promise<PoseEngine> {
  await readyForOffline();
  const worker = await startPoseWorker();
  return {
    open: (facing, listener) => openCamera(video, worker, facing, listener),
    release: worker.terminate,
  };
}
