import { EVERY_FRAME } from '@ows/core/pose/demand';
import type { PoseFrame } from '@ows/core/pose/frame';
import { Platform } from 'react-native';
import { VisionCamera, type CameraPreviewOutput, type FrameOutputOptions } from 'react-native-vision-camera';
import { createWorkletRuntimeForThread } from 'react-native-vision-camera-worklets';
import { createSynchronizable, scheduleOnRuntime } from 'react-native-worklets';
import { createStore, type StoreApi } from 'zustand';

import type { OpenCamera, PoseEngine } from '../managedSource';
import { PoseError, type CameraFacing, type PoseListener } from '../types';
import { attachPipeline, detachPipeline } from './frameWorklets';
import { loadPhoneModels } from './models';
import { followOrientation } from './orientation';

export interface PhoneFeed {
  readonly output: CameraPreviewOutput;
  readonly overlayDegrees: StoreApi<number>;
}

const FRAME_OPTIONS: FrameOutputOptions = {
  // 4:3 is the sensor's whole view, and the shape of Android's preview.
  targetResolution: { width: 640, height: 480 },
  // The camera converts on the CPU, so nothing here needs Vulkan.
  pixelFormat: 'rgb',
  dropFramesWhileBusy: true,
  // On iOS VisionCamera works out a frame's rotation as if every camera faced backwards, which is half a turn
  // off for the front one in portrait. A buffer that iOS has turned itself needs no such sum.
  enablePhysicalBufferRotation: Platform.OS === 'ios',
  enablePreviewSizedOutputBuffers: false,
  enableCameraMatrixDelivery: false,
  allowDeferredStart: false,
};

export function createPhoneFeed(): PhoneFeed {
  return { output: VisionCamera.createPreviewOutput(), overlayDegrees: createStore(() => 0) };
}

export async function loadPhoneEngine(feed: PhoneFeed): Promise<PoseEngine> {
  const frames = VisionCamera.createFrameOutput(FRAME_OPTIONS);
  const runtime = createWorkletRuntimeForThread(frames.thread);
  const { models, release } = await loadPhoneModels();

  async function open(wanted: CameraFacing, listener: PoseListener): Promise<OpenCamera> {
    if (VisionCamera.cameraPermissionStatus !== 'authorized') throw new PoseError('denied');
    const devices = await VisionCamera.createDeviceFactory();
    const cameras = { front: devices.getDefaultCamera('front'), back: devices.getDefaultCamera('back') };
    const facing = cameras[wanted] ? wanted : cameras.front ? 'front' : 'back';
    const input = cameras[facing];
    if (!input) throw new PoseError('noCamera');

    const session = await VisionCamera.createCameraSession(false);
    const errors = session.addOnErrorListener((cause) =>
      listener.onError(new PoseError('cameraFailed', cause)),
    );
    const stopFollowing = followOrientation(frames, (degrees) => feed.overlayDegrees.setState(degrees));
    const demand = createSynchronizable(EVERY_FRAME);
    const onFrame = (frame: PoseFrame): void => {
      const next = listener.onFrame(frame);
      if (next) demand.setBlocking(next);
    };
    const onFailure = (reason: string): void => listener.onError(new PoseError('modelFailed', reason));
    scheduleOnRuntime(runtime, attachPipeline, frames, models, demand, onFrame, onFailure);

    const close = async (): Promise<void> => {
      errors.remove();
      stopFollowing();
      scheduleOnRuntime(runtime, detachPipeline, frames);
      try {
        await session.stop();
        await session.configure([]);
      } finally {
        session.dispose();
      }
    };
    try {
      // Only the preview is a mirror: the model must see the athlete's left hand as their left.
      const outputs = [
        { output: feed.output, mirrorMode: 'auto' as const },
        { output: frames, mirrorMode: 'off' as const },
      ];
      await session.configure([{ input, outputs, constraints: [{ resolutionBias: frames }, { fps: 30 }] }], {
        allowBackgroundAudioPlayback: true,
      });
      await session.start();
    } catch (cause) {
      await close();
      throw cause;
    }
    const canFlip = Boolean(cameras.front && cameras.back);
    return { look: { facing, mirrored: facing === 'front', canFlip }, close };
  }

  return { open, release };
}
