import type { PoseDemand } from '@ows/core/pose/demand';
import type { PoseFrame } from '@ows/core/pose/frame';
import type { VideoPoses } from '@ows/core/video/check';

import type { DecoderReply, DecoderRequest } from './messages';
import { VideoError, type VideoProblem } from './types';

export interface PoseFinder<Pixels> {
  track(pixels: Pixels, t: number, demand: PoseDemand): PoseFrame | Promise<PoseFrame>;
  release(): void;
}

/** The app's side of the conversation with a decoder, and the way from its pictures to poses. */
export class DecoderClient<Input, Pixels> {
  private wake?: (reply: DecoderReply<Pixels>) => void;
  private failure?: DecoderReply<Pixels>;
  private finder?: PoseFinder<Pixels>;
  private closed = false;

  constructor(private readonly send: (request: DecoderRequest<Input>) => void) {}

  receive(reply: DecoderReply<Pixels>): void {
    if (!this.closed) this.wake?.(reply);
  }

  /** The decoder itself is gone. That answers the request under way and any later one. */
  fail(problem: VideoProblem): void {
    this.receive((this.failure = { kind: 'failed', problem }));
  }

  /** The models load after the file has opened, so that a refusal does not wait for them. */
  async open(input: Input, loadFinder: () => Promise<PoseFinder<Pixels>>): Promise<VideoPoses> {
    const opened = await this.ask({ kind: 'open', input });
    if (opened.kind !== 'opened') throw new VideoError('stopped');
    const finder = await this.whileOpen(
      loadFinder().then((loaded) => (this.closed ? (loaded.release(), loaded) : (this.finder = loaded))),
      'loadFailed',
    );
    return {
      endMs: opened.endMs,
      next: async (fromMs, demand) => {
        const reply = await this.ask({ kind: 'next', fromMs });
        if (reply.kind !== 'picture') return null;
        return this.whileOpen((async () => finder.track(reply.pixels, reply.t, demand))(), 'stopped');
      },
    };
  }

  close(): void {
    this.closed = true;
    this.finder?.release();
  }

  private async ask(request: DecoderRequest<Input>): Promise<DecoderReply<Pixels>> {
    const answer = new Promise<DecoderReply<Pixels>>((resolve) => {
      this.wake = resolve;
      if (this.failure) resolve(this.failure);
      else this.send(request);
    });
    const reply = await this.whileOpen(answer, 'stopped');
    if (reply.kind === 'failed') throw new VideoError(reply.problem, reply.codec);
    return reply;
  }

  private whileOpen<Result>(work: Promise<Result>, problem: VideoProblem): Promise<Result> {
    return new Promise((resolve, reject) => {
      work.then(
        (result) => this.closed || resolve(result),
        () => this.closed || reject(new VideoError(problem)),
      );
    });
  }
}
