import type { Page } from '@playwright/test';
import type { Run, Target } from '@ows/core/contract/race';
import { SIMULATED_START, simulatedRun } from '@ows/core/races/simulate';
import { offsetBy } from '@ows/core/stations/geo';
import { randomUUID } from 'node:crypto';

export const LEG_M = 100;

/** Two stops, the second due north of the first. */
export function twoStopRun(targets?: Target[]): Run {
  return simulatedRun(randomUUID(), [SIMULATED_START, offsetBy(SIMULATED_START, LEG_M, 0)], targets);
}

/** Puts the browser's GPS this many metres north of the first stop. */
export async function standAt(page: Page, northM: number, accuracy = 5): Promise<void> {
  const { lat, lon } = offsetBy(SIMULATED_START, northM, 0);
  await page.context().setGeolocation({ latitude: lat, longitude: lon, accuracy });
}
