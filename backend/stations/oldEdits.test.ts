import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { PGlite } from '@electric-sql/pglite';
import { expect, it, onTestFinished } from 'vitest';
import { PACKAGE_ROOT } from '../paths';

const FOLDER = join(PACKAGE_ROOT, 'backend/migrations');
const ID = "'00000000-0000-4000-8000-000000000000'";

it("a proposal that held every field keeps only its differences, and no licence reads 'not stated'", async () => {
  const db = await PGlite.create();
  onTestFinished(() => db.close());
  const files = readdirSync(FOLDER)
    .filter((name) => name.endsWith('.sql'))
    .sort();
  const migrate = (names) =>
    db.exec(names.map((name) => readFileSync(join(FOLDER, name), 'utf8')).join('\n'));

  await migrate(files.filter((name) => name < '0009'));
  await db.exec(`
    insert into users (id, display_name, created_at) values (${ID}, 'Ann', now());
    insert into stations (id, name, type, lat, lon, equipment, status, updated_at, origin, source) values
      (${ID}, 'Bars', 'trail', 1, 2, '{rings,box}', 'active', now(), 'imported', '{"name":"Town","licence":"Licence not stated"}');
    insert into station_edits (id, station_id, proposed_by, name, type, lat, lon, equipment, state, created_at) values
      (gen_random_uuid(), ${ID}, ${ID}, 'Renamed', 'trail', 1, 2, '{box,rings}', 'open', '2026-01-01'),
      (gen_random_uuid(), ${ID}, ${ID}, 'Bars', 'trail', 1.001, 2, '{rings,wall}', 'open', '2026-01-02')`);
  await migrate(files.filter((name) => name >= '0009'));

  expect((await db.query('select changes, state from station_edits order by created_at')).rows).toEqual([
    { state: 'open', changes: { name: 'Renamed' } },
    { state: 'open', changes: { position: { lat: 1.001, lon: 2 }, pieces: { box: false, wall: true } } },
  ]);
  expect((await db.query('select source, data_date from stations')).rows).toEqual([
    { source: { name: 'Town' }, data_date: null },
  ]);
});
