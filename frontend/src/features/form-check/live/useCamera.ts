import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { useCameraOpen } from '@/data/cameraOpen';
import { useSettings } from '@/data/settings';
import { cameraPermission } from '@/platform/cameraPermission';
import type { CameraAccess } from '@/platform/cameraPermission/types';
import { useInForeground } from '@/platform/foreground';
import { createCameraSource, type DeviceCamera } from '@/platform/pose/cameraSource';
import { PoseError, type PoseErrorKind, type PreviewLook } from '@/platform/pose/types';
import type { Session } from './session';

let shared: DeviceCamera | undefined;

/** One for the whole app, so that the model is loaded once however many sets follow. */
export function deviceCamera(): DeviceCamera {
  return (shared ??= createCameraSource());
}

export interface CameraState {
  /** Null until the camera has opened. */
  look: PreviewLook | null;
  problem: PoseErrorKind | null;
  retry(): void;
}

/** Asks for the camera, and feeds `session` from it while the screen is in view. */
export function useCamera(session: Session): CameraState {
  const [access, setAccess] = useState<CameraAccess | 'asking'>('asking');
  const [failure, setFailure] = useState<PoseErrorKind | null>(null);
  const [look, setLook] = useState<PreviewLook | null>(null);
  const facing = useSettings((settings) => settings.cameraFacing);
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
      .start(facing, { onFrame: session.push, onError })
      .then((opened) => opened && setLook(opened), onError);
    return () => {
      camera.stop();
      session.interrupt();
    };
  }, [running, facing, session]);

  return {
    look,
    problem,
    retry() {
      setFailure(null);
      setAccess('asking');
    },
  };
}
