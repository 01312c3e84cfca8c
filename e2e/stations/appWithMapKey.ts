import { once } from 'node:events';
import { cpSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { MAP_FRAME_PATH, type MapConfig } from '@ows/core/stations/mapFrame';
import { build } from 'esbuild';
import { buildMapPage } from '../../scripts/prepare/map';
import { FRONTEND } from '../../scripts/support/project';
import { startServer } from '../support/server';

export interface AppWithMapKey {
  readonly url: string;
  /** How the stand-in answers. A refused key gives an error, or a script that defines nothing. */
  answer: 'map' | 'error' | 'nothing';
  /** The Referer of each request for the script. */
  readonly referers: (string | undefined)[];
  stop(): Promise<void>;
}

/** The real server and web build, with a map page that loads the stand-in from this machine. */
export async function startAppWithMapKey(): Promise<AppWithMapKey> {
  const entry = path.join(import.meta.dirname, 'yandexStandIn.ts');
  const { outputFiles } = await build({ entryPoints: [entry], bundle: true, write: false });
  const standIn = createServer(({ headers }, response) => {
    app.referers.push(headers.referer);
    response.writeHead(app.answer === 'error' ? 403 : 200, { 'content-type': 'text/javascript' });
    response.end(app.answer === 'map' ? outputFiles[0]?.text : '');
  }).listen(0, '127.0.0.1');
  await once(standIn, 'listening');
  const scriptUrl = `http://127.0.0.1:${(standIn.address() as AddressInfo).port}/v3/?apikey=test`;

  const site = mkdtempSync(path.join(tmpdir(), 'ows-site-'));
  cpSync(path.join(FRONTEND, 'dist'), site, { recursive: true, filter: (file) => !/\.(br|gz)$/.test(file) });
  writeFileSync(path.join(site, MAP_FRAME_PATH), await buildMapPage(scriptUrl));
  writeFileSync(
    path.join(site, 'generated/map.json'),
    JSON.stringify({ hasKey: true, frameOrigin: null } satisfies MapConfig),
  );
  const server = await startServer({ WEB_DIR: site });

  const app: AppWithMapKey = {
    url: server.url,
    answer: 'map',
    referers: [],
    async stop() {
      standIn.close();
      await server.stop();
      rmSync(site, { recursive: true });
    },
  };
  return app;
}
