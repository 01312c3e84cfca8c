import type { Story } from '@ows/core/reel/story';
import { toByteArray } from 'base64-js';

/** A WebView passes only strings, and fails on very long ones, so the file leaves as base64 in pieces. */
export type RendererMessage =
  | { readonly kind: 'ready' }
  | { readonly kind: 'progress'; readonly share: number }
  | { readonly kind: 'chunk'; readonly base64: string }
  | { readonly kind: 'done' }
  | { readonly kind: 'failed'; readonly failure: EncodingFailure };

/** `unsupported`: the device has no H.264 encoder that a page can use. */
export type EncodingFailure = 'unsupported' | 'failed';

export interface EncodingListener {
  onProgress(share: number): void;
  onVideo(mp4: Uint8Array<ArrayBuffer>): void;
  onFailure(failure: EncodingFailure): void;
}

/** It encodes while it is mounted, so unmounting cancels. Both props must keep their identity. */
export interface ReelEncoderProps {
  readonly story: Story;
  readonly listener: EncodingListener;
}

/** The app's side of the conversation. Returns what to call with each message from the renderer. */
export function converse(
  { story, listener }: ReelEncoderProps,
  send: (text: string) => void,
): (text: string) => void {
  const chunks: Uint8Array[] = [];
  return (text) => {
    const message = JSON.parse(text) as RendererMessage;
    switch (message.kind) {
      case 'ready':
        return send(JSON.stringify(story));
      case 'progress':
        return listener.onProgress(message.share);
      case 'chunk':
        return void chunks.push(toByteArray(message.base64));
      case 'failed':
        return listener.onFailure(message.failure);
      case 'done': {
        const mp4 = new Uint8Array(chunks.reduce((sum, { length }) => sum + length, 0));
        chunks.reduce((offset, chunk) => (mp4.set(chunk, offset), offset + chunk.length), 0);
        return listener.onVideo(mp4);
      }
    }
  };
}
