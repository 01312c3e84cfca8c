import { mkdirSync, statSync, writeFileSync } from 'node:fs';
import { join, relative } from 'node:path';
import { getProfile, resetPassword } from '@ows/core/contract/api/accounts';
import { listStations } from '@ows/core/contract/api/stations';
import { describe, expect, it } from 'vitest';
import { PACKAGE_ROOT } from './paths';
import { httpClient } from './testing/client';
import { command, runToEnd, serve } from './testing/commandLine';
import { embeddedSettings, scratchFolder, smallDisk } from './testing/dataFolders';
import { newAccount } from './testing/samples';
import { CLI_ARGUMENTS } from './testing/serverProcess';

function stationFile(count) {
  const file = join(scratchFolder(), 'gyms.csv');
  const rows = Array.from({ length: count }, (_, n) => `Outdoor gym ${n},${48 + n / 1000},11.5`);
  writeFileSync(file, ['name,lat,lon', ...rows].join('\n'));
  return file;
}

describe.skipIf(process.env.TEST_DATABASE_URL)('the command line', () => {
  it('imports and looks after accounts while the embedded server runs, for its owner alone', async () => {
    const deepFolder = join(scratchFolder(), 'deeper-than-a-socket-path-may-be-'.repeat(4));
    mkdirSync(deepFolder);
    const settings = await embeddedSettings(deepFolder);
    const { url } = await serve(settings);
    const { token, profile } = await newAccount(httpClient(url), 'ann@example.org');
    expect(statSync(join(deepFolder, 'commands')).mode & 0o777).toBe(0o700);
    expect(statSync(join(deepFolder, 'commands/socket')).isSocket()).toBe(true);

    const [imported, link] = await Promise.all([
      command(settings, 'stations:import', stationFile(3)),
      command(settings, 'accounts:reset-link', 'ann@example.org'),
    ]);
    expect(imported).toMatchObject({ code: 0, stdout: expect.stringContaining('3 added') });
    const listed = await httpClient(url, token).call(listStations, { query: { bbox: '11,47,12,49' } });
    expect(JSON.stringify(listed).match(/Outdoor gym \d/g)).toHaveLength(3);

    const body = { token: link.stdout.split('/').at(-1), password: 'a new secret' };
    const athlete = httpClient(url, (await httpClient(url).call(resetPassword, { body })).token);
    expect(await athlete.call(getProfile)).toEqual(profile);
  });

  it('ends quietly when its reader has had enough', async () => {
    const line = `set -o pipefail; "$0" "$@" | head -n 1`;
    const args = [...CLI_ARGUMENTS, 'stations:import', stationFile(3000), '--list', '--dry-run'];
    const ending = await runToEnd('bash', ['--norc', '-c', line, process.execPath, ...args], {});
    expect(ending).toEqual({ code: 0, stdout: expect.stringMatching(/^.+\n$/), stderr: '' });
  });

  it('names a mistyped command, and suggests the right one', async () => {
    const { code, stderr } = await command({}, 'station:import', 'gyms.csv');
    expect(code).toBe(1);
    expect(stderr).toMatch(/unknown command 'station:import'\s+\(Did you mean stations:import/);
  });

  it('reads a path from the folder where it was typed', async () => {
    const folder = join(PACKAGE_ROOT, 'docs');
    const args = ['run', '-s', 'stations:import', '--', relative(folder, stationFile(2)), '--dry-run'];
    expect(await runToEnd('npm', args, {}, folder)).toMatchObject({ code: 0, stderr: '' });
  });

  it('says in one line that the data folder is full, or read-only', async (context) => {
    const disk = smallDisk(context, 8);
    const settings = { DATA_DIR: join(disk.folder, 'data') };
    expect(await command(settings)).toMatchObject({
      code: 1,
      stderr: expect.stringMatching(/^.* is full.*\n$/),
    });
    disk.makeReadOnly();
    for (const DATA_DIR of [settings.DATA_DIR, join(disk.folder, 'not/made')]) {
      expect(await command({ DATA_DIR })).toMatchObject({
        code: 1,
        stderr: expect.stringMatching(/^Cannot use .*: it is read-only.\n$/),
      });
    }
  });
});
