import { expect, type Locator, type Page } from '@playwright/test';
import type { Run, Target } from '@ows/core/contract/race';
import { runLinkPath } from '@ows/core/races/link';
import { SIMULATED_START, simulatedRun } from '@ows/core/races/simulate';
import { offsetBy } from '@ows/core/stations/geo';
import { randomUUID } from 'node:crypto';
import { listenToVoice } from './support/voice';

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

export const STRIDE_M = 20;
export const press = (page: Page, testId: string): Promise<void> =>
  page.getByTestId(testId).filter({ visible: true }).click();
export const state = (page: Page): Locator => page.getByTestId('race-state');

/** No camera is granted, so sets are entered by hand, and the page's clock is wound on to save the wait. */
export async function startRace(page: Page, run: Run, fromM = 0): Promise<void> {
  await page.clock.install();
  await listenToVoice(page);
  await standAt(page, fromM);
  await page.goto(runLinkPath(run));
  await press(page, 'race-run');
  await expect(state(page)).toHaveText('Ready');
  await press(page, 'start-race');
  await expect(page.getByTestId('end-race')).toBeVisible();
}

/** Runs north at 5:00 a kilometre, to a place from which the stop at `stopM` is in reach or not. */
export async function runNorth(page: Page, fromM: number, toM: number, stopM: number): Promise<void> {
  for (let northM = fromM + STRIDE_M; northM <= toM; northM += STRIDE_M) {
    await page.clock.fastForward(6000);
    await standAt(page, northM);
    const way = stopM - northM <= 30 ? 'You are here' : `${stopM - northM} m north`;
    await expect(async () => {
      await page.clock.fastForward(1500);
      await expect(page.getByTestId('stop-way')).toHaveText(way, { timeout: 300 });
    }).toPass();
  }
}

export async function enterSet(page: Page): Promise<void> {
  await press(page, 'begin-exercise');
  await expect(page.getByTestId('manual-done')).toBeVisible();
  await page.clock.fastForward(11_000);
  await press(page, 'manual-done');
}

export async function finishFromFirstStop(page: Page): Promise<void> {
  await enterSet(page);
  await runNorth(page, 0, LEG_M, LEG_M);
  await enterSet(page);
  await expect(page.getByTestId('total-time')).toBeVisible();
}
