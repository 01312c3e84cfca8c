import { createVideoElement, loadBrowserEngine } from './browser/engine';
import { createManagedSource } from './managedSource';
import { failingOnSilence } from './silence';
import type { CameraSource } from './types';

export type DeviceCamera = CameraSource<HTMLVideoElement>;

export function createCameraSource(): DeviceCamera {
  const video = createVideoElement();
  return createManagedSource(video, () => loadBrowserEngine(video).then(failingOnSilence));
}
