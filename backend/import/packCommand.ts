import { randomUUID } from 'node:crypto';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { listStations } from '@ows/core/contract/api/stations';
import { openPack, type StationPack } from '@ows/core/stations/pack';
import type { PackRecipe } from '@ows/core/stations/packLayout';
import { type PackEntry, writePack } from '@ows/core/stations/packWriter';
import { and, between, count, desc, eq, getTableColumns, gte, lte, or, sql, type SQL } from 'drizzle-orm';
import sharp from 'sharp';
import { OperatorError } from '../operatorError';
import { photos } from '../photos/tables';
import type { Context } from '../services';
import { stations } from '../stations/tables';

export interface PackOptions {
  readonly bbox?: string;
  readonly thumbnails?: boolean;
  readonly out?: string;
}

export const PACK_FILE = 'stations.pack';
const THUMBNAIL = { width: 240, height: 160 };

function inRegion(bbox: string): SQL | undefined {
  const box = listStations.query.shape.bbox.safeParse(bbox);
  if (!box.success)
    throw new OperatorError('--bbox takes west,south,east,north in degrees, such as 5.8,47.2,15.1,55.1.');
  const { west, south, east, north } = box.data;
  const joined = west <= east ? and : or;
  return and(between(stations.lat, south, north), joined(gte(stations.lon, west), lte(stations.lon, east)));
}

async function thumbnailsOf(
  { db, config }: Context,
  stationIds: ReadonlySet<string>,
): Promise<Map<string, Uint8Array>> {
  const newest = await db
    .selectDistinctOn([photos.stationId], { stationId: photos.stationId, path: photos.storagePath })
    .from(photos)
    .where(eq(photos.hidden, false))
    .orderBy(photos.stationId, desc(photos.createdAt));
  const thumbnails = new Map<string, Uint8Array>();
  for (const { stationId, path } of newest.filter((photo) => stationIds.has(photo.stationId))) {
    try {
      const photo = sharp(join(config.MEDIA_DIR, path));
      thumbnails.set(
        stationId,
        await photo.resize(THUMBNAIL).jpeg({ quality: 55, mozjpeg: true }).toBuffer(),
      );
    } catch (error) {
      console.warn(`No thumbnail for station ${stationId}: ${(error as Error).message}`);
    }
  }
  return thumbnails;
}

/** The active stations, without who added or confirmed them. */
export async function packEntries(context: Context, options: PackOptions): Promise<PackEntry[]> {
  const {
    status,
    updatedAt: _,
    createdBy: _author,
    confirmedBy: _witness,
    ...packed
  } = getTableColumns(stations);
  const rows = await context.db
    .select(packed)
    .from(stations)
    .where(and(eq(status, 'active'), options.bbox === undefined ? undefined : inRegion(options.bbox)));
  const albums = await context.db
    .select({ stationId: photos.stationId, size: count() })
    .from(photos)
    .where(eq(photos.hidden, false))
    .groupBy(photos.stationId);
  const photoCounts = new Map(albums.map(({ stationId, size }) => [stationId, size]));
  const entries = rows.map((row) => ({ ...row, photoCount: photoCounts.get(row.id) }));
  if (!options.thumbnails) return entries;
  const thumbnails = await thumbnailsOf(context, new Set(entries.map((entry) => entry.id)));
  return entries.map((entry) => ({ ...entry, thumbnail: thumbnails.get(entry.id) }));
}

/** A server that is running never sees half a file. */
async function replaceFile(path: string, bytes: Uint8Array): Promise<void> {
  await mkdir(dirname(path), { recursive: true });
  // The server and a command may write at the same moment.
  const partial = `${path}.${randomUUID()}.partial`;
  await writeFile(partial, bytes, { flush: true });
  await rename(partial, path);
}

/** Differs whenever an active station does. Any write gives a row a new `xmin`, whatever the clocks say. */
async function editionOf({ db }: Context): Promise<string> {
  const [found] = await db
    .select({ edition: sql<string>`count(*) || '.' || coalesce(sum(xmin::text::bigint), 0)` })
    .from(stations)
    .where(eq(stations.status, 'active'));
  return found!.edition;
}

async function savePack(
  context: Context,
  entries: PackEntry[],
  recipe: PackRecipe,
  out?: string,
): Promise<string> {
  const pack = writePack(entries, context.now, recipe);
  const compressed = await promisify(gzip)(pack);
  const path = out ?? join(context.config.DATA_DIR, PACK_FILE);
  // The plain file says which edition both are, so it goes last.
  if (!out) await replaceFile(`${path}.gz`, compressed);
  await replaceFile(path, pack);
  const next = out
    ? 'A build bundles it when STATION_PACK names it.'
    : 'The server gives it to the web app, and the next phone build bundles it.';
  return `Wrote ${entries.length} stations${recipe.bbox ? ` within ${recipe.bbox}` : ''} to ${path} (${Math.ceil(compressed.length / 1000)} kB compressed).\n${next}`;
}

/** Resolves to what the operator is told. */
export async function packStations(context: Context, { out, ...options }: PackOptions): Promise<string> {
  const edition = await editionOf(context);
  const entries = await packEntries(context, options);
  if (entries.length === 0) {
    throw new OperatorError(
      `There is no active station${options.bbox ? ' in that region' : ''}. Run stations:import first.`,
    );
  }
  return savePack(context, entries, { ...options, edition }, out);
}

/** The pack in the data folder. Null when there is none that opens. */
function storedPack({ config }: Context): Promise<StationPack | null> {
  return readFile(join(config.DATA_DIR, PACK_FILE))
    .then(openPack)
    .catch(() => null);
}

/** Writes the pack again, with the options that it was written with, unless it is current: that gives null. */
export async function refreshPack(context: Context): Promise<string | null> {
  const { edition: written, ...options } = (await storedPack(context))?.recipe ?? {};
  const edition = await editionOf(context);
  return edition === written
    ? null
    : savePack(context, await packEntries(context, options), { ...options, edition });
}
