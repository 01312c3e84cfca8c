// A classic worker, bundled by scripts/prepare/pose.ts. Pixels come in, and only landmarks go out.
import { loadAndCompile, loadLiteRt, supportsFeature, Tensor } from '@litertjs/core';
import { blankInput, createAsyncPipeline, type RunModel } from '@ows/core/pose/asyncPipeline';
import { MODEL_INPUTS } from '@ows/core/pose/models';
import { uprightRgba, type Picture } from '@ows/core/pose/picture';

import { Mutex } from 'async-mutex';
import { POSE_FILES_URL, type FrameRequest, type WorkerReply } from './messages';
import { printRuntimeErrors } from './runtimeLog';

const MAX_THREADS = 4;

const reply = (message: WorkerReply): void => self.postMessage(message);
const fail = (cause: unknown): void => reply({ kind: 'failed', reason: String(cause) });

async function download(file: string): Promise<Uint8Array> {
  const response = await fetch(POSE_FILES_URL + file);
  if (!response.ok) throw new Error(`${file}: HTTP ${response.status}`);
  return new Uint8Array(await response.arrayBuffer());
}

async function usableThreads(): Promise<number> {
  const supported = self.crossOriginIsolated && (await supportsFeature('relaxedSimd'));
  return supported ? Math.min(MAX_THREADS, navigator.hardwareConcurrency) : 1;
}

async function loadModels(threads: number): Promise<RunModel> {
  // The runtime starts a worker for each core, and would fetch more later if it ran short. Each of the two
  // models takes `threads - 1` of them.
  Object.defineProperty(navigator, 'hardwareConcurrency', { value: Math.max(1, 2 * (threads - 1)) });
  // It would also wake the fastest GPU, which we never use.
  Object.defineProperty(navigator, 'gpu', { value: undefined });
  // Without this address, the runtime's threads would each run this file instead of the runtime's own.
  const mainScriptUrlOrBlob = `${POSE_FILES_URL}litert_wasm_threaded_internal.js`;
  Object.assign(self, { Module: { mainScriptUrlOrBlob, printErr: printRuntimeErrors } });
  const [detector, landmarks] = await Promise.all([
    download('detector.tflite'),
    download('landmarks.tflite'),
    loadLiteRt(POSE_FILES_URL, { threads: threads > 1 }),
  ]);
  const options = { accelerator: 'wasm', cpuOptions: { numThreads: threads } } as const;
  const models = {
    detector: await loadAndCompile(detector, options),
    landmarks: await loadAndCompile(landmarks, options),
  };
  return async (model, pixels) => {
    const { size } = MODEL_INPUTS[model];
    const input = new Tensor(pixels, [1, size, size, 3]);
    const outputs = await models[model].run([input]);
    const values = outputs.map((output) => output.toTypedArray() as Float32Array);
    for (const tensor of [input, ...outputs]) tensor.delete();
    return values;
  };
}

function createPixelReader(): (image: ImageBitmap) => Picture {
  const canvas = new OffscreenCanvas(1, 1);
  const context = canvas.getContext('2d', { willReadFrequently: true })!;
  return (image) => {
    const { width, height } = image;
    if (canvas.width !== width || canvas.height !== height) Object.assign(canvas, { width, height });
    context.drawImage(image, 0, 0);
    image.close();
    return uprightRgba(new Uint8Array(context.getImageData(0, 0, width, height).data.buffer), width, height);
  };
}

async function serve(): Promise<void> {
  const threads = await usableThreads();
  const run = await loadModels(threads);
  // A first run is several times slower, and should not fall on the athlete's first frame.
  await run('detector', blankInput('detector'));
  await run('landmarks', blankInput('landmarks'));

  const read = createPixelReader();
  let pipeline = createAsyncPipeline(run);
  const answer = async ({ image, t, fresh }: FrameRequest): Promise<void> => {
    if (fresh) pipeline = createAsyncPipeline(run);
    reply({ kind: 'frame', frame: await pipeline(read(image), t) });
  };
  const answering = new Mutex();
  self.onmessage = ({ data }: MessageEvent<FrameRequest>) => {
    answering.runExclusive(() => answer(data)).catch(fail);
  };
  reply({ kind: 'loaded', threads });
}

serve().catch(fail);
