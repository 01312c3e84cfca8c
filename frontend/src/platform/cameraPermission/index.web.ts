import type { CameraAccess, CameraPermission } from './types';

/** Null in browsers that do not know the camera permission by name. */
async function permissionStatus(): Promise<PermissionStatus | null> {
  try {
    return await navigator.permissions.query({ name: 'camera' });
  } catch {
    return null;
  }
}

async function check(): Promise<CameraAccess> {
  if ((await permissionStatus())?.state === 'denied') return 'denied';
  const devices = (await navigator.mediaDevices?.enumerateDevices()) ?? [];
  return devices.some(({ kind }) => kind === 'videoinput') ? 'allowed' : 'noCamera';
}

export const cameraPermission: CameraPermission = {
  check,
  // A browser asks only by opening the camera, which waits until everything has been downloaded.
  request: check,
  openSettings: () => Promise.resolve(false),
  watch(onChange) {
    const status = permissionStatus();
    void status.then((found) => found?.addEventListener('change', onChange));
    return () => void status.then((found) => found?.removeEventListener('change', onChange));
  },
};
