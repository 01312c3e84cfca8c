import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { useCameraOpen } from '@/data/cameraOpen';
import { useSettings } from '@/data/settings';
import { cameraPermission } from '@/platform/cameraPermission';
import type { CameraAccess } from '@/platform/cameraPermission/types';
import { useInForeground } from '@/platform/foreground';
import { createCameraSource, type DeviceCamera } from '@/platform/pose/cameraSource';
import {
  PoseError,
  type CameraFacing,
  type PoseListener,
  type PoseErrorKind,
  type PreviewLook,
} from '@/platform/pose/types';

let shared: DeviceCamera | undefined;

/** One for the whole app, so that the model is loaded once however many sets follow. */
export function deviceCamera(): DeviceCamera {
  return (shared ??= createCameraSource());
}

export interface FrameSink {
  push: PoseListener['onFrame'];
  /** Frames have stopped for a while. */
  interrupt?(): void;
}

export interface CameraState {
  /** Null until the camera has opened. */
  look: PreviewLook | null;
  problem: PoseErrorKind | null;
  retry(): void;
}

/** Asks for the camera, and feeds `sink` from it while the screen is in view. The settings choose which, unless `wanted` does. */
export function useCamera(sink: FrameSink, wanted?: CameraFacing): CameraState {
  const [access, setAccess] = useState<CameraAccess | 'asking'>('asking');
  const [failure, setFailure] = useState<PoseErrorKind | null>(null);
  const [look, setLook] = useState<PreviewLook | null>(null);
  const facing = useSettings((settings) => wanted ?? settings.cameraFacing);
  const inForeground = useInForeground();
  const focused = useIsFocused();
  const problem = access === 'denied' || access === 'noCamera' ? access : failure;
  const running = access === 'allowed' && !failure && inForeground && focused;

  // Apart from `running`: Android's permission dialog sends the app to the background, and must not repeat.
  useEffect(() => {
    if (access === 'asking') cameraPermission.request().then(setAccess, () => setAccess('noCamera'));
  }, [access]);

  useEffect(() => {
    if (!problem) return;
    return cameraPermission.watch(async () => {
      if ((await cameraPermission.check().catch(() => 'noCamera')) !== 'allowed') return;
      setAccess('allowed');
      setFailure(null);
    });
  }, [problem]);

  // Apart from `facing`, so that no request slips out during a flip.
  useEffect(() => {
    if (!running) return;
    useCameraOpen.setState(true);
    return () => useCameraOpen.setState(false);
  }, [running]);

  useEffect(() => {
    if (!running) return;
    const camera = deviceCamera();
    const onError = (error: unknown): void => {
      setLook(null);
      setFailure(error instanceof PoseError ? error.kind : 'cameraFailed');
    };
    camera
      .start(facing, { onFrame: sink.push, onError })
      .then((opened) => opened && setLook(opened), onError);
    return () => {
      camera.stop();
      sink.interrupt?.();
    };
  }, [running, facing, sink]);

  return {
    look,
    problem,
    retry() {
      setFailure(null);
      setAccess('asking');
    },
  };
}
