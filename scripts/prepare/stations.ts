import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { openPack } from '@ows/core/stations/pack';
import { writeSamplePack } from '@ows/core/stations/packSample';

const ROOT = new URL('../../', import.meta.url);

/** A pack that was asked for by name must exist; only the default one may be missing. */
async function choosePack(): Promise<Uint8Array> {
  if (process.env.STATION_PACK) return readFile(process.env.STATION_PACK);
  const written = process.env.DATA_DIR
    ? join(process.env.DATA_DIR, 'stations.pack')
    : new URL('data/stations.pack', ROOT);
  return existsSync(written) ? readFile(written) : writeSamplePack();
}

/** Puts the imported station pack into the app, or the sample park while there is none. */
export default async function prepareStations(): Promise<void> {
  const pack = await choosePack();
  // A damaged pack should stop the build, not the app.
  openPack(pack);
  for (const folder of ['frontend/generated/', 'frontend/public/generated/']) {
    await mkdir(new URL(folder, ROOT), { recursive: true });
    await writeFile(new URL(`${folder}stations.bin`, ROOT), pack);
  }
}
