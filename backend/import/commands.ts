import type { Command } from 'commander';
import { withContext } from '../command';
import type { ImportOptions } from './importCommand';
import type { PackOptions } from './packCommand';

export function addImportCommands(program: Command): void {
  program
    .command('stations:import')
    .description('add or update stations from a file, and write the pack')
    .argument('<file>', 'an .osm.pbf extract, GeoJSON, Overpass JSON or CSV')
    .option('--dry-run', 'read the file and report, without opening the database')
    .option('--list', 'print every site')
    .option('--source <name>', 'who the app credits; keep it the same when importing a newer file')
    .option('--licence <name>', "the data's licence, shown with the credit")
    .option('--date <day>', "the data's date, such as 2024-03-31, where the file gives none")
    .option(
      '--only <column=value>',
      'take only such rows; may be given again',
      (rule, rules: string[] = []) => [...rules, rule],
    )
    .option('--all-rows', 'take every row as an outdoor gym')
    .option('--allow-sea', 'accept positions that seem to lie in the sea')
    .option('--lat <column>', 'the CSV column of latitudes')
    .option('--lon <column>', 'the CSV column of longitudes')
    .option('--name <column>', 'the column or property of names')
    .option('--type <column>', 'the column or property that says "calisthenics" or "trail"')
    .option('--equipment <column>', 'the column or property that lists equipment')
    .option('--encoding <name>', "the file's encoding, such as windows-1252", 'utf-8')
    .action(async (file: string, options: ImportOptions) =>
      (await import('./importCommand')).importStations(file, options),
    );

  program
    .command('stations:pack')
    .description('write the active stations into the pack that the app bundles')
    .option('--bbox <west,south,east,north>', 'only one region, in degrees')
    .option('--thumbnails', "include a thumbnail of each station's newest photo")
    .option('--out <file>', 'where to write it (default: stations.pack in DATA_DIR)')
    .action(async (options: PackOptions) => {
      const { packStations } = await import('./packCommand');
      console.log(await withContext((context) => packStations(context, options)));
    });
}
