import { basename } from 'node:path';
import { type DataSource, dataSourceSchema } from '@ows/core/contract/station';
import { UNSTATED_LICENCE } from '@ows/core/stations/import/plan';
import { ImportRefusal, quoted, type SiteReport } from '@ows/core/stations/import/types';
import { withContext } from '../command';
import { OperatorError } from '../operatorError';
import { type ReadOptions, readStationFile } from './stationFile';
import { storeSites } from './storeSites';

export interface ImportOptions extends ReadOptions {
  readonly source?: string;
  readonly licence?: string;
  readonly dryRun?: boolean;
  readonly list?: boolean;
}

const UNKNOWN_WORDS_SHOWN = 20;

function sourceOf(path: string, report: SiteReport, options: ImportOptions): DataSource {
  const source = dataSourceSchema.safeParse({
    name: options.source ?? report.source?.name ?? basename(path).slice(0, 120),
    licence: options.licence ?? report.source?.licence ?? UNSTATED_LICENCE,
  });
  if (!source.success)
    throw new OperatorError('--source and --licence each take one line of 1 to 120 characters.');
  return source.data;
}

function describe(
  { sites, skipped, unknownEquipment }: SiteReport,
  source: DataSource,
  list = false,
): string[] {
  const unknown = [...unknownEquipment].sort(([, a], [, b]) => b - a).slice(0, UNKNOWN_WORDS_SHOWN);
  const advice =
    source.licence === UNSTATED_LICENCE ? ' The app shows this: set it with --source and --licence.' : '';
  return [
    ...(list ? sites : []).map(({ lat, lon, type, name, equipment }) =>
      [lat, lon, type, name, equipment.join(' ')].join('\t'),
    ),
    ...skipped.map(({ label, reason }) => `Skipped ${label}: ${reason}`),
    ...(unknown.length > 0
      ? [
          `Equipment not recognised: ${unknown.map(([word, count]) => `${quoted(word)} (${count})`).join(', ')}`,
        ]
      : []),
    `Credit: ${source.name}, ${source.licence}.${advice}`,
  ];
}

export async function importStations(path: string, options: ImportOptions): Promise<void> {
  console.log(`Reading ${path}`);
  const report = await readStationFile(path, options).catch((error: unknown) => {
    throw error instanceof ImportRefusal
      ? new OperatorError(`${path} was not imported. ${error.message}`)
      : error;
  });
  const { rowCount, sites, skipped } = report;
  const source = sourceOf(path, report, options);
  console.log([`Read ${rowCount} rows`, ...describe(report, source, options.list)].join('\n'));

  if (!options.dryRun && sites.length > 0) {
    console.log('Comparing with the database');
    const plan = await withContext((context) =>
      storeSites(context, sites, source, (written, total) => console.log(`Wrote ${written} of ${total}`)),
    );
    console.log(
      `${plan.added.length} added, ${plan.updated.length} updated, ${plan.unchanged} unchanged, ` +
        `${plan.removed} left removed, ${plan.listedByOthers} already listed`,
    );
  }
  console.log(`${sites.length} sites, ${skipped.length} skipped`);
  if (sites.length === 0) throw new OperatorError(`${path} holds no usable station.`);
}
