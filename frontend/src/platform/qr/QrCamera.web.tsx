import { type ReactElement, useEffect, useEffectEvent, useRef } from 'react';
import type { QrCameraProps } from './types';

const SCAN_EVERY_MS = 200;
const SCAN_WIDTH = 640;

async function scan(
  video: HTMLVideoElement,
  onText: (text: string) => void,
  signal: AbortSignal,
): Promise<void> {
  const { default: decode } = await import('jsqr');
  if (signal.aborted) return;
  const stream = await navigator.mediaDevices.getUserMedia({ video: { facingMode: 'environment' } });
  try {
    video.srcObject = stream;
    const canvas = document.createElement('canvas');
    const context = canvas.getContext('2d', { willReadFrequently: true })!;
    while (!signal.aborted) {
      if (video.readyState >= video.HAVE_CURRENT_DATA && video.videoWidth > 0) {
        const [width, height] = [SCAN_WIDTH, Math.round((SCAN_WIDTH * video.videoHeight) / video.videoWidth)];
        Object.assign(canvas, { width, height });
        context.drawImage(video, 0, 0, width, height);
        const found = decode(context.getImageData(0, 0, width, height).data, width, height);
        if (found?.data) onText(found.data);
      }
      await new Promise((resolve) => setTimeout(resolve, SCAN_EVERY_MS));
    }
  } finally {
    for (const track of stream.getTracks()) track.stop();
  }
}

/** expo-camera's web scanner fetches its decoder from a CDN in most browsers, so the web has its own. */
export function QrCamera({ onText, onFailure }: QrCameraProps): ReactElement {
  const video = useRef<HTMLVideoElement>(null);
  const found = useEffectEvent(onText);
  const failed = useEffectEvent((error: Error) =>
    onFailure(error.name === 'NotAllowedError' ? 'denied' : 'noCamera'),
  );

  useEffect(() => {
    const scanning = new AbortController();
    scan(video.current!, (text) => found(text), scanning.signal).catch((error: Error) => failed(error));
    return () => scanning.abort();
  }, []);

  return (
    <video
      ref={video}
      autoPlay
      muted
      playsInline
      aria-hidden
      style={{ position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' }}
    />
  );
}
