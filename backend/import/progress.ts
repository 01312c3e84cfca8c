import { Presets, SingleBar } from 'cli-progress';

const LOG_EVERY_MS = 10_000;

/** Shows a bar on standard error from the first report until the work ends. In a log, it is a line now and then. */
export async function withProgress<Result>(
  label: string,
  work: (report: (share: number) => void) => Promise<Result>,
): Promise<Result> {
  const bar = new SingleBar(
    {
      format: `${label} {bar} {percentage}% {duration_formatted}`,
      noTTYOutput: true,
      notTTYSchedule: LOG_EVERY_MS,
      linewrap: true,
    },
    Presets.shades_classic,
  );
  try {
    return await work((share) => (bar.isActive ? bar.update(share) : share < 1 && bar.start(1, share)));
  } finally {
    bar.stop();
  }
}
