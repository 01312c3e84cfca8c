import type { VideoProblem } from './types';

/** `Input` is how the decoder gets at the file. */
export type DecoderRequest<Input> =
  { readonly kind: 'open'; readonly input: Input } | { readonly kind: 'next'; readonly fromMs: number };

/** One for each request. */
export type DecoderReply<Pixels> =
  | { readonly kind: 'opened'; readonly endMs: number }
  | { readonly kind: 'picture'; readonly t: number; readonly pixels: Pixels }
  | { readonly kind: 'ended' }
  | { readonly kind: 'failed'; readonly problem: VideoProblem; readonly codec?: string };

/** A WebView passes only strings, so bytes cross as base64. */
export interface WrittenPixels {
  readonly width: number;
  readonly height: number;
  readonly rgba: string;
}

/** The page has no way to the file but to ask for stretches of it. It is opened with the file's size. */
export type ToPage =
  DecoderRequest<number> | { readonly kind: 'bytes'; readonly id: number; readonly base64: string };

export type FromPage =
  | DecoderReply<WrittenPixels>
  | { readonly kind: 'ready' }
  | { readonly kind: 'read'; readonly id: number; readonly start: number; readonly end: number };
