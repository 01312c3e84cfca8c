// Stands in for a phone's gallery, WebView and models. A "video" is a list of poses, and a frame's first pixel
// says which one it is, so that a count proves that the file's bytes and the pictures crossed the bridge whole.
import type { PoseFrame } from '@ows/core/pose/frame';
import type { Picture } from '@ows/core/pose/picture';
import { Directory, File, Paths } from 'expo-file-system';
import { Component } from 'react';
import { Platform } from 'react-native';

import type { FromPage, ToPage } from '../messages';
import type { VideoProblem } from '../types';

interface FakeVideo {
  frames?: PoseFrame[];
  copying?: Promise<void>;
  unreadable?: boolean;
  refusal?: { problem: VideoProblem; codec?: string };
  stallsAtMs?: number;
  diesAtMs?: number;
}

export const gallery: { next: FakeVideo } = { next: {} };
export const page: { resume?: () => void } = {};
export const models = { loaded: 0 };

const HEADER = 'ftyp';
const folder = (): Directory => new Directory(Paths.cache, 'ImagePicker');
export const copiesLeft = (): string[] => (folder().exists ? folder().list() : []).map(({ name }) => name);

/** As both platforms' MediaHandler does, it copies the file first and reads its size afterwards. */
export const imagePicker = {
  async launchImageLibraryAsync(): Promise<object> {
    const { frames = [], copying, unreadable } = gallery.next;
    await copying;
    folder().create({ idempotent: true });
    const copy = new File(folder(), 'copy.mp4');
    copy.write(HEADER + JSON.stringify(frames.map(({ t }) => t)));
    if (unreadable) throw new Error('Failed to extract metadata from video file');
    return { canceled: false, assets: [{ uri: copy.uri }] };
  },
};

export async function loadPhoneModels(): Promise<object> {
  models.loaded++;
  return { models: {}, release: () => models.loaded-- };
}

export function createSyncPipeline(): (picture: Picture, t: number) => PoseFrame {
  return ({ bytes }, t) => ({ ...gallery.next.frames![new Uint32Array(bytes.buffer)[0]!]!, t });
}

interface WebViewProps {
  onMessage(event: { nativeEvent: { data: string } }): void;
  onRenderProcessGone(): void;
  onContentProcessDidTerminate(): void;
}

/** Speaks as decoder/page.ts does, in strings and never within the call. */
export class WebView extends Component<WebViewProps> {
  private times: number[] = [];

  override componentDidMount(): void {
    this.send({ kind: 'ready' });
  }

  postMessage(text: string): void {
    const message = JSON.parse(text) as ToPage;
    const { refusal, stallsAtMs = Infinity, diesAtMs = Infinity } = gallery.next;
    if (message.kind === 'open') {
      const read = { kind: 'read', id: 7, start: HEADER.length, end: message.input } as const;
      this.send(refusal ? { kind: 'failed', ...refusal } : read);
    } else if (message.kind === 'bytes') {
      this.times = JSON.parse(Buffer.from(message.base64, 'base64').toString());
      this.send({ kind: 'opened', endMs: this.times.at(-1)! });
    } else if (message.fromMs >= diesAtMs) {
      this.props[Platform.OS === 'ios' ? 'onContentProcessDidTerminate' : 'onRenderProcessGone']();
    } else if (message.fromMs >= stallsAtMs) page.resume = () => this.sendPicture(message.fromMs);
    else this.sendPicture(message.fromMs);
  }

  override render(): null {
    return null;
  }

  private sendPicture(fromMs: number): void {
    const index = this.times.findIndex((t) => t >= fromMs);
    const pixels = {
      width: 1,
      height: 1,
      rgba: Buffer.from(Uint32Array.of(index).buffer).toString('base64'),
    };
    this.send(index < 0 ? { kind: 'ended' } : { kind: 'picture', t: this.times[index]!, pixels });
  }

  private send(message: FromPage): void {
    setImmediate(() => this.props.onMessage({ nativeEvent: { data: JSON.stringify(message) } }));
  }
}
