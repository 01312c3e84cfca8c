import { basename } from 'node:path';
import { type DataSource, dataSourceSchema } from '@ows/core/contract/station';
import { readDate } from '@ows/core/stations/import/facts';
import {
  ImportRefusal,
  quoted,
  type Site,
  type SiteReport,
  type SkippedRow,
} from '@ows/core/stations/import/types';
import { withContext } from '../command';
import { OperatorError } from '../operatorError';
import { refreshPack } from './packCommand';
import { withProgress } from './progress';
import { type ReadOptions, readStationFile } from './stationFile';
import { storeSites } from './storeSites';

export interface ImportOptions extends ReadOptions {
  readonly source?: string;
  readonly licence?: string;
  readonly date?: string;
  readonly dryRun?: boolean;
  readonly list?: boolean;
}

const UNKNOWN_WORDS_SHOWN = 20;
const ROWS_SHOWN_A_REASON = 20;

function sourceOf(path: string, report: SiteReport, options: ImportOptions): DataSource {
  const source = dataSourceSchema.safeParse({
    name: options.source ?? report.source?.name ?? basename(path).slice(0, 120),
    licence: options.licence ?? report.source?.licence,
  });
  if (!source.success)
    throw new OperatorError('--source and --licence each take one line of 1 to 120 characters.');
  return source.data;
}

function lineOf({ lat, lon, type, name, equipment, facts = {}, trail }: Site): string {
  const known = Object.entries(facts).map(([key, value]) => `${key}=${value}`);
  const stop = trail ? `stop ${trail.stop} of ${trail.stops}` : '';
  return [lat, lon, type, name, equipment.join(' '), stop, known.join('; ')].join('\t').trimEnd();
}

/** Hundreds of football pitches would bury the one row that needs a look. */
function describeSkipped(skipped: readonly SkippedRow[]): string[] {
  const counts = new Map<string, number>();
  const shown = skipped.filter(({ reason }) => {
    const count = (counts.get(reason) ?? 0) + 1;
    counts.set(reason, count);
    return count <= ROWS_SHOWN_A_REASON;
  });
  const rest = [...counts].filter(([, count]) => count > ROWS_SHOWN_A_REASON);
  return [
    ...shown.map(({ label, reason }) => `Skipped ${label}: ${reason}`),
    ...rest.map(([reason, count]) => `Skipped ${count - ROWS_SHOWN_A_REASON} more: ${reason}`),
  ];
}

function describe(
  { sites, skipped, unknownEquipment }: SiteReport,
  source: DataSource,
  list = false,
): string[] {
  const unknown = [...unknownEquipment].sort(([, a], [, b]) => b - a).slice(0, UNKNOWN_WORDS_SHOWN);
  const trails = sites.flatMap(({ trail }) => (trail?.stop === 1 ? trail : []));
  return [
    ...(list ? sites : []).map(lineOf),
    ...describeSkipped(skipped),
    ...(unknown.length > 0
      ? [
          `Equipment not recognised: ${unknown.map(([word, count]) => `${quoted(word)} (${count})`).join(', ')}`,
        ]
      : []),
    ...(trails.length > 0
      ? [`${trails.length} trails with ${trails.reduce((sum, { stops }) => sum + stops, 0)} stops`]
      : []),
    source.licence
      ? `Credit: ${source.name}, ${source.licence}.`
      : `Credit: ${source.name}, with no licence. Set them with --source and --licence.`,
  ];
}

export async function importStations(path: string, options: ImportOptions): Promise<void> {
  const date = readDate(options.date ?? '');
  if (options.date !== undefined && !date) throw new OperatorError('--date takes a day such as 2024-03-31.');
  console.log(`Reading ${path}`);
  const report = await withProgress('Reading', (onProgress) =>
    readStationFile(path, options, onProgress),
  ).catch((error: unknown) => {
    throw error instanceof ImportRefusal
      ? new OperatorError(`${path} was not imported. ${error.message}`)
      : error;
  });
  const { rowCount, skipped, covers } = report;
  const sites = report.sites.map((site) => ({ ...site, dataDate: site.dataDate ?? date }));
  const source = sourceOf(path, report, options);
  console.log([`Read ${rowCount} rows`, ...describe(report, source, options.list)].join('\n'));

  if (!options.dryRun && sites.length > 0) {
    console.log('Comparing with the database');
    await withContext(async (context) => {
      const plan = await withProgress('Writing', (onProgress) =>
        storeSites(context, sites, source, { covers, onProgress }),
      );
      console.log(
        `${plan.added.length} added, ${plan.updated.length} updated, ${plan.unchanged} unchanged, ` +
          `${plan.removed} left removed, ${plan.listedByOthers} already listed, ${plan.left.length} no longer in the source`,
      );
      console.log((await refreshPack(context)) ?? 'The pack is up to date.');
    });
  }
  console.log(`${sites.length} sites, ${skipped.length} skipped`);
  if (sites.length === 0) throw new OperatorError(`${path} holds no usable station.`);
}
