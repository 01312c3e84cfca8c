import type { PoseFrame } from '@ows/core/pose/frame';

import { POSE_FILES_URL, type FrameRequest, type WorkerReply } from './messages';

export interface PoseWorker {
  readonly threads: number;
  /** Takes the image over and closes it. */
  track(request: FrameRequest): Promise<PoseFrame>;
  terminate(): void;
}

/** Resolves once the runtime, its threads and both models are loaded and warm. */
export async function startPoseWorker(): Promise<PoseWorker> {
  const worker = new Worker(`${POSE_FILES_URL}worker.js`);
  const waiting: ((reply: WorkerReply) => void)[] = [];
  worker.onmessage = ({ data }: MessageEvent<WorkerReply>) => waiting.shift()?.(data);
  worker.onerror = ({ message }) => {
    for (const wake of waiting.splice(0))
      wake({ kind: 'failed', reason: message ?? 'The worker did not load.' });
  };

  async function next<Kind extends WorkerReply['kind']>(kind: Kind): Promise<WorkerReply & { kind: Kind }> {
    const reply = await new Promise<WorkerReply>((resolve) => waiting.push(resolve));
    if (reply.kind === kind) return reply as WorkerReply & { kind: Kind };
    worker.terminate();
    throw new Error(reply.kind === 'failed' ? reply.reason : `Expected ${kind}, not ${reply.kind}.`);
  }

  const { threads } = await next('loaded');
  return {
    threads,
    async track(request) {
      worker.postMessage(request, [request.image]);
      return (await next('frame')).frame;
    },
    terminate: () => worker.terminate(),
  };
}
