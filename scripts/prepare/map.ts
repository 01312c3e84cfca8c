import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';
import { LAND_SIDE, type Land, type Outline } from '@ows/core/stations/land';
import { MAP_FRAME_PATH, type MapConfig } from '@ows/core/stations/mapFrame';
import { toWorld } from '@ows/core/stations/mercator';
import { shortWay } from '@ows/core/stations/viewport';
import { build } from 'esbuild';
import { feature } from 'topojson-client';

const FRONTEND = new URL('../../frontend/', import.meta.url);
const YANDEX_URL = 'https://api-maps.yandex.ru/v3/';

/** Follows a ring across the antimeridian without a jump, dropping steps too small to see. */
function outlineOf(ring: number[][], stepUnits: number): Outline | null {
  const points: [number, number][] = [];
  let unwrapped: number | undefined;
  for (const [lon = 0, lat = 0] of ring) {
    const world = toWorld({ lat, lon });
    unwrapped = unwrapped === undefined ? world.x : unwrapped + shortWay(world.x - unwrapped);
    const [x, y] = [Math.round(unwrapped * LAND_SIDE), Math.round(world.y * LAND_SIDE)];
    const last = points.at(-1);
    if (!last || Math.hypot(x - last[0], y - last[1]) >= stepUnits) points.push([x, y]);
  }
  const [first, last] = [points[0], points.at(-1)];
  if (!first || !last || points.length < 4) return null;
  // Antarctica's coast goes all the way round, and is closed along the bottom edge.
  if (Math.abs(last[0] - first[0]) > LAND_SIDE / 2) points.push([last[0], LAND_SIDE], [first[0], LAND_SIDE]);
  const steps = points.slice(1).map(([x, y], index) => `${x - points[index]![0]} ${y - points[index]![1]}`);
  const [xs, ys] = [points.map(([x]) => x), points.map(([, y]) => y)];
  return {
    d: `M${first.join(' ')}l${steps.join(' ').replaceAll(' -', '-')}z`,
    box: [Math.min(...xs), Math.min(...ys), Math.max(...xs), Math.max(...ys)],
  };
}

/** Natural Earth's countries, which are in the public domain. */
async function readOutlines(scale: string, stepUnits: number): Promise<Outline[]> {
  const path = createRequire(import.meta.url).resolve(`world-atlas/countries-${scale}.json`);
  const topology = JSON.parse(await readFile(path, 'utf8')) as Parameters<typeof feature>[0];
  const countries = topology.objects.countries;
  if (countries?.type !== 'GeometryCollection') throw new Error(`${path} has no countries.`);
  return feature(topology, countries)
    .features.flatMap(({ geometry }) => {
      if (geometry.type === 'MultiPolygon') return geometry.coordinates.flat();
      return geometry.type === 'Polygon' ? geometry.coordinates : [];
    })
    .flatMap((ring) => outlineOf(ring, stepUnits) ?? []);
}

/** The page that draws the Yandex map from the script at `scriptUrl`. */
export async function buildMapPage(scriptUrl: string): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [fileURLToPath(new URL('src/platform/map/page/main.ts', FRONTEND))],
    define: { YANDEX_SCRIPT_URL: JSON.stringify(scriptUrl) },
    bundle: true,
    minify: true,
    target: 'es2020',
    write: false,
  });
  const template = await readFile(new URL('src/platform/map/page/page.html', FRONTEND), 'utf8');
  return template.replace('</body>', () => `<script>${outputFiles[0]?.text}</script></body>`);
}

function addressSetting(name: string): URL | null {
  const value = process.env[name]?.trim();
  if (!value) return null;
  if (!/^https?:\/\//i.test(value) || !URL.canParse(value)) {
    throw new Error(`${name} must be an address that starts with https://, not "${value}".`);
  }
  return new URL(value);
}

async function write(path: string, text: string): Promise<void> {
  const file = new URL(path, FRONTEND);
  await mkdir(new URL('.', file), { recursive: true });
  await writeFile(file, text);
}

/** Writes the coastlines for our own map and, given a key, the page that shows Yandex's. */
export default async function prepareMap(): Promise<void> {
  const land: Land = { coarse: await readOutlines('110m', 40), fine: await readOutlines('50m', 6) };
  await write('generated/land.bin', JSON.stringify(land));
  await write('public/generated/land.json', JSON.stringify(land));

  const key = process.env.EXPO_PUBLIC_YANDEX_MAPS_KEY?.trim();
  const script = addressSetting('EXPO_PUBLIC_YANDEX_MAPS_URL') ?? new URL(YANDEX_URL);
  script.search = new URLSearchParams({ apikey: key ?? '', lang: 'en_US' }).toString();
  const html = key ? await buildMapPage(script.href) : '';
  const frameOrigin = addressSetting('MAP_FRAME_ORIGIN')?.origin ?? null;
  await write('generated/mapPage.json', JSON.stringify({ html }));
  await write(`public${MAP_FRAME_PATH}`, html);
  await write(
    'public/generated/map.json',
    JSON.stringify({ hasKey: html !== '', frameOrigin } satisfies MapConfig),
  );
}
