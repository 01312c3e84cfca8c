import { getProfile, resetPassword } from '@ows/core/contract/api/accounts';
import { photoFile, reportPhoto } from '@ows/core/contract/api/photos';
import { getStation, reportStation } from '@ows/core/contract/api/stations';
import { Command } from 'commander';
import { expect, it, vi } from 'vitest';
import { addOperatorCommands } from './operatorCommands';
import { addPhoto, FILLED_ACCOUNT, fillEverything, OWN_WORDS } from './testing/fillEverything';
import { addStation } from './testing/samples';
import { useTestApi } from './testing/testApi';

const api = useTestApi();
vi.mock('./command', () => ({ withContext: (work) => work(api) }));

async function run(...args) {
  const log = vi.spyOn(console, 'log').mockImplementation(() => undefined);
  const program = new Command().exitOverride().configureOutput({ writeErr: () => undefined });
  addOperatorCommands(program);
  try {
    await program.parseAsync(args, { from: 'user' });
    return log.mock.calls.flat();
  } finally {
    log.mockRestore();
  }
}

const rowsOf = async (command) => (await run(command)).map((line) => JSON.parse(line));

it('lists and restores what reports have taken down', async () => {
  const athletes = [await api.signUp(), await api.signUp(), await api.signUp()];
  const station = await addStation(athletes[0]);
  const photo = await addPhoto(athletes[0], station);
  for (const athlete of athletes) {
    await athlete.call(reportPhoto, { params: photo });
    await athlete.call(reportStation, { params: station, body: { reason: 'gone', note: 'Built over' } });
  }
  expect(await rowsOf('stations:removed')).toMatchObject([
    { id: station.id, reports: Array(3).fill('gone: Built over') },
  ]);
  expect(await rowsOf('photos:hidden')).toMatchObject([{ id: photo.id }]);

  await run('stations:restore', station.id);
  await run('photos:restore', photo.id);
  expect((await athletes[0].call(getStation, { params: station })).station.status).toBe('pending');
  expect((await api.guest.send(photoFile, { params: photo })).statusCode).toBe(200);
  await expect(run('stations:restore', photo.id)).rejects.toThrow('not found');
});

it('reads feedback, issues a reset link, and deletes an account only when confirmed', async () => {
  await fillEverything(api);
  const { email } = FILLED_ACCOUNT;
  expect(await rowsOf('feedback:list')).toMatchObject([{ email, message: OWN_WORDS }]);

  const [link] = await run('accounts:reset-link', email.toUpperCase());
  const { token } = await api.guest.call(resetPassword, {
    body: { token: link.split('/').at(-1), password: 'a new secret' },
  });
  await expect(run('accounts:delete', email)).rejects.toThrow('--yes');
  await run('accounts:delete', email, '--yes');
  expect((await api.withToken(token).send(getProfile)).statusCode).toBe(401);
  await expect(run('accounts:reset-link', email)).rejects.toThrow('No account');
});
