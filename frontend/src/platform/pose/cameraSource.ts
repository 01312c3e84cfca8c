import { createManagedSource } from './managedSource';
import { createPhoneFeed, loadPhoneEngine, type PhoneFeed } from './phone/engine';
import { failingOnSilence } from './silence';
import type { CameraSource } from './types';

export type DeviceCamera = CameraSource<PhoneFeed>;

export function createCameraSource(): DeviceCamera {
  const feed = createPhoneFeed();
  return createManagedSource(feed, () => loadPhoneEngine(feed).then(failingOnSilence));
}
