// Runs in the worker.
import { loadAndCompile, loadLiteRt, supportsFeature, Tensor, type CompiledModel } from '@litertjs/core';
import { blankInput, type RunModel } from '@ows/core/pose/asyncPipeline';
import { MODEL_INPUTS, type ModelName } from '@ows/core/pose/models';

import { POSE_FILES_URL } from './messages';
import { printRuntimeErrors } from './runtimeLog';

const MAX_THREADS = 4;
/** What a frame takes on one thread, until that has been measured. */
const FIRST_GUESS_MS = 50;

export interface BrowserModels {
  readonly run: RunModel;
  readonly threads: number;
  /** Says how long the coming frame may take. */
  allow(ms: number): void;
}

async function download(file: string): Promise<Uint8Array> {
  const response = await fetch(POSE_FILES_URL + file);
  if (!response.ok) throw new Error(`${file}: HTTP ${response.status}`);
  return new Uint8Array(await response.arrayBuffer());
}

async function usableThreads(): Promise<number> {
  const supported = self.crossOriginIsolated && (await supportsFeature('relaxedSimd'));
  return supported ? Math.min(MAX_THREADS, navigator.hardwareConcurrency) : 1;
}

function loadRuntime(threads: number): Promise<unknown> {
  // The runtime starts a worker for each core, and would fetch more later if it ran short.
  Object.defineProperty(navigator, 'hardwareConcurrency', { value: Math.max(1, threads - 1) });
  // It would also wake the fastest GPU, which we never use.
  Object.defineProperty(navigator, 'gpu', { value: undefined });
  // Without this address, the runtime's threads would each run this file instead of the runtime's own.
  const mainScriptUrlOrBlob = `${POSE_FILES_URL}litert_wasm_threaded_internal.js`;
  Object.assign(self, { Module: { mainScriptUrlOrBlob, printErr: printRuntimeErrors } });
  return loadLiteRt(POSE_FILES_URL, { threads: threads > 1 });
}

async function runOn(
  model: CompiledModel,
  name: ModelName,
  pixels: Float32Array<ArrayBuffer>,
): ReturnType<RunModel> {
  const { size } = MODEL_INPUTS[name];
  const input = new Tensor(pixels, [1, size, size, 3]);
  const outputs = await model.run([input]);
  const values = outputs.map((output) => output.toTypedArray() as Float32Array);
  for (const tensor of [input, ...outputs]) tensor.delete();
  return values;
}

/** A first run is several times slower, and should not fall on the athlete's first frame. */
async function warmModel(name: ModelName, bytes: Uint8Array, numThreads: number): Promise<CompiledModel> {
  const model = await loadAndCompile(bytes, { accelerator: 'wasm', cpuOptions: { numThreads } });
  await runOn(model, name, blankInput(name));
  return model;
}

/**
 * Threads finish a frame sooner, but spin while they wait for each other and so use more energy on it. They
 * get only the frames that one thread could not finish in time.
 */
export async function loadBrowserModels(): Promise<BrowserModels> {
  const threads = await usableThreads();
  const [detectorBytes, landmarkBytes] = await Promise.all([
    download('detector.tflite'),
    download('landmarks.tflite'),
    loadRuntime(threads),
  ]);
  const detector = await warmModel('detector', detectorBytes, 1);
  const thrifty = { model: await warmModel('landmarks', landmarkBytes, 1), ms: FIRST_GUESS_MS };
  const quick =
    threads > 1 ? { model: await warmModel('landmarks', landmarkBytes, threads), ms: 0 } : thrifty;
  let allowedMs = 0;

  const run: RunModel = async (name, pixels) => {
    if (name === 'detector') return runOn(detector, name, pixels);
    // On busy cores, threads are slower than one.
    const [gear, idle] = thrifty.ms > Math.max(allowedMs, quick.ms) ? [quick, thrifty] : [thrifty, quick];
    const started = performance.now();
    const outputs = await runOn(gear.model, name, pixels);
    gear.ms += (performance.now() - started - gear.ms) / 4;
    // A slow spell passes, so the other gear gets another try in time.
    if (allowedMs > 0 || idle === quick) idle.ms *= 0.98;
    return outputs;
  };
  return { run, threads, allow: (ms) => void (allowedMs = ms) };
}
