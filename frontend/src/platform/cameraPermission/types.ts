/** `allowed` means that opening the camera is worth trying. */
export type CameraAccess = 'allowed' | 'denied' | 'noCamera';

export interface CameraPermission {
  /** Looks without asking. */
  check(): Promise<CameraAccess>;
  /** Shows the system's dialog where it still can be shown. */
  request(): Promise<CameraAccess>;
  /** Gives false where an app cannot open its settings, as in a browser. */
  openSettings(): Promise<boolean>;
  /** Calls back when the athlete may have changed the permission. Returns how to stop. */
  watch(onChange: () => void): () => void;
}
