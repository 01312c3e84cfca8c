// npx tsx scripts/checkEngines.ts [FORM…]: checks one video of squats, written in every form or those named, in
// Chromium, Firefox and WebKitGTK, and fails unless each gives ten reps. It needs the built app.
import path from 'node:path';

import { withApp } from '../bench/support/app';
import { inForm, outcomeOf, tenSquats, VIDEO_FORMS } from '../e2e/support/videoFiles';
import { until, withEngine, type Driven, type Engine } from './support/webDriver';

const ENGINES: Record<string, Engine> = {
  Firefox: {
    command: (port) => [
      'geckodriver',
      '--host',
      '127.0.0.1',
      '--port',
      String(port),
      '--websocket-port',
      '0',
    ],
    capabilities: {
      'moz:firefoxOptions': {
        args: ['-headless'],
        // Only loopback is reached: it needs no name, and names are not looked up.
        prefs: { 'network.dns.disabled': true, 'network.trr.mode': 5, 'network.proxy.type': 0 },
      },
    },
  },
  WebKitGTK: {
    command: (port) => ['xvfb-run', '-a', 'WebKitWebDriver', '--host=127.0.0.1', `--port=${port}`],
    capabilities: {},
  },
};
const ONBOARDING = ['onboarding-next', 'skip-location', 'continue-as-guest'];
const PATIENCE_MS = 600_000;

async function outcomeIn({ send }: Driven, origin: string, file: string): Promise<string> {
  const run = <Value>(script: string): Promise<Value> => send('/execute/sync', { script, args: [] });
  const find = (testId: string): string => `document.querySelector('[data-testid="${testId}"]')`;
  await send('/url', { url: `${origin}/video-check/squat` });
  await until('the screen', 60_000, () =>
    run(`(${ONBOARDING.map(find).join(' ?? ')})?.click(); return Boolean(${find('pick-video')})`),
  );
  // The driver cannot work a file dialog, so that is kept shut and its input is filled.
  await run(`addEventListener('click', (e) => e.target.type === 'file' && e.preventDefault(), true)`);
  const input = await until('the file input', 60_000, () =>
    run<object | null>(`${find('pick-video')}.click(); return document.querySelector('input[type=file]')`),
  );
  await send(`/element/${Object.values(input)[0]}/value`, { text: file });
  return until('the count', PATIENCE_MS, () =>
    run<string | null>(`return (${find('summary-amount')} ?? ${find('video-refusal')})?.innerText ?? null`),
  );
}

const named = process.argv.slice(2);
const forms = VIDEO_FORMS.filter((form) => named.length === 0 || named.includes(form));
if (forms.length < named.length) throw new Error(`The forms are ${VIDEO_FORMS.join(', ')}.`);
const squats = await tenSquats();
const videos: string[] = [];
for (const form of forms) videos.push(await inForm(squats, form));

function note(engine: string, video: string, outcome: string): void {
  console.log(
    `${outcome === '10' ? 'ok  ' : 'FAIL'} ${engine.padEnd(20)} ${path.basename(video)}: ${outcome}`,
  );
  if (outcome !== '10') process.exitCode = 1;
}

await withApp(async (freshPage) => {
  const page = await freshPage();
  for (const video of videos) note('Chromium', video, await outcomeOf(page, video));
  const { origin } = new URL(page.url());
  for (const [name, engine] of Object.entries(ENGINES)) {
    await withEngine(engine, async (browser) => {
      for (const video of videos)
        note(`${name} ${browser.version}`, video, await outcomeIn(browser, origin, video));
    });
  }
});
