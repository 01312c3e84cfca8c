const WAKE_EVERY_MS = 50;

/**
 * WebKit misses the end of a WebAssembly compilation that falls just as a worker goes idle, and the worker
 * then sleeps until its next message or timer. So a timer runs for as long as the work does.
 */
export function stayAwakeFor<Result>(work: Promise<Result>): Promise<Result> {
  const timer = setInterval(() => {}, WAKE_EVERY_MS);
  return work.finally(() => clearInterval(timer));
}
