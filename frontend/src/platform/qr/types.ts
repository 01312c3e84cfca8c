export interface QrCameraProps {
  /** Called again and again while a code is in view. */
  onText: (text: string) => void;
  onFailure: (reason: 'denied' | 'noCamera') => void;
}
