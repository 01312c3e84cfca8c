import { mkdir, rename, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { listStations } from '@ows/core/contract/api/stations';
import { type PackEntry, writePack } from '@ows/core/stations/packWriter';
import { and, between, desc, eq, gte, lte, or, type SQL } from 'drizzle-orm';
import sharp from 'sharp';
import { OperatorError } from '../operatorError';
import { photos } from '../photos/tables';
import type { Context } from '../services';
import { stations } from '../stations/tables';
import { PACK_FILE } from './servedPack';

export interface PackOptions {
  readonly bbox?: string;
  readonly thumbnails?: boolean;
  readonly out?: string;
}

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
  const { id, name, type, lat, lon, equipment, origin, source, status } = stations;
  const entries = await context.db
    .select({ id, name, type, lat, lon, equipment, origin, source })
    .from(stations)
    .where(and(eq(status, 'active'), options.bbox === undefined ? undefined : inRegion(options.bbox)));
  if (!options.thumbnails) return entries;
  const thumbnails = await thumbnailsOf(context, new Set(entries.map((entry) => entry.id)));
  return entries.map((entry) => ({ ...entry, thumbnail: thumbnails.get(entry.id) }));
}

/** A server that is running never sees half a file. */
async function replaceFile(path: string, bytes: Uint8Array): Promise<void> {
  await mkdir(dirname(path), { recursive: true });
  await writeFile(`${path}.partial`, bytes);
  await rename(`${path}.partial`, path);
}

/** Resolves to what the operator is told. */
export async function packStations(context: Context, options: PackOptions): Promise<string> {
  const entries = await packEntries(context, options);
  if (entries.length === 0) {
    throw new OperatorError(
      `There is no active station${options.bbox ? ' in that region' : ''}. Run stations:import first.`,
    );
  }
  const pack = writePack(entries, context.now);
  const compressed = gzipSync(pack);
  const path = options.out ?? join(context.config.DATA_DIR, PACK_FILE);
  await replaceFile(path, pack);
  if (!options.out) await replaceFile(`${path}.gz`, compressed);
  const next = options.out
    ? 'A build bundles it when STATION_PACK names it.'
    : 'The server gives it to the web app, and the next phone build bundles it.';
  return `Wrote ${entries.length} stations to ${path} (${Math.ceil(compressed.length / 1000)} kB compressed).\n${next}`;
}
