import { randomUUID } from 'node:crypto';
import {
  cpSync,
  fstatSync,
  fsyncSync,
  readdirSync,
  readFileSync,
  statSync,
  utimesSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';
import { eq, sql } from 'drizzle-orm';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { users } from '../../accounts/tables';
import { createUser } from '../../accounts/users';
import { feedback } from '../../feedback/tables';
import { sqlStateOf } from '../../http/errors';
import { HOUR_MS } from '../../services';
import { embeddedSettings, scratchFolder, smallDisk } from '../../testing/dataFolders';
import { reachServer } from './commandSocket';
import { startGuarded } from './guarded';
import { openEmbedded } from './open';

vi.mock('node:fs', async (original) => {
  const fs = await original();
  return { ...fs, fsyncSync: vi.fn(fs.fsyncSync) };
});

const now = '2030-06-01T08:00:00.000Z';

const filesIn = (folder) =>
  readdirSync(folder, { recursive: true }).filter((name) => statSync(join(folder, name)).isFile());

async function opened(dataDir, purpose = 'server') {
  const database = await openEmbedded(dataDir, purpose);
  onTestFinished(database.close);
  return database;
}

describe.skipIf(process.env.TEST_DATABASE_URL)('the embedded database', () => {
  it('has what it acknowledged in the files that it synced, so a power cut loses nothing', async () => {
    const folder = join((await embeddedSettings()).DATA_DIR, 'database');
    const client = await startGuarded(folder);
    onTestFinished(client.close);
    await client.query('create table notes (n int)');
    await client.query('checkpoint');

    // From here on, only a synced file reaches this copy.
    const disk = scratchFolder();
    cpSync(folder, disk, { recursive: true });
    const names = new Map(filesIn(folder).map((name) => [statSync(join(folder, name)).ino, name]));
    vi.mocked(fsyncSync).mockImplementation((descriptor) => {
      const name = names.get(fstatSync(descriptor).ino);
      if (name) writeFileSync(join(disk, name), readFileSync(join(folder, name)));
    });
    await client.query('insert into notes values (1)');
    await client.transaction((tx) => tx.query('insert into notes values (2)'));
    vi.mocked(fsyncSync).mockReset();

    const afterCut = await startGuarded(disk);
    onTestFinished(afterCut.close);
    expect((await afterCut.query('select n from notes order by n')).rows).toEqual([{ n: 1 }, { n: 2 }]);
  });

  it('holds no trace of a deleted email or feedback in its folder within a day', async () => {
    const { DATA_DIR } = await embeddedSettings();
    vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
    onTestFinished(() => vi.useRealTimers());
    const { db } = await opened(DATA_DIR);
    const write = async (email, message) => {
      const { id } = await createUser({ db, now }, { displayName: 'Athlete', email });
      await db.insert(feedback).values({ id: randomUUID(), userId: id, message, createdAt: now });
      return id;
    };
    const secrets = ['leaver@example.org', 'my knee hurts', 'left-too@example.org'];
    await write('stayer@example.org', 'the bars are fine');
    const leavers = [await write(secrets[0], secrets[1]), await write(secrets[2], secrets[1])];
    await db.execute(sql`analyze`);
    await db.execute(sql`checkpoint`);
    for (const id of leavers) await db.delete(users).where(eq(users.id, id));
    const readable = (texts) => {
      const contents = filesIn(DATA_DIR).map((name) => readFileSync(join(DATA_DIR, name)));
      return texts.filter((text) => contents.some((content) => content.includes(text)));
    };
    expect(readable(secrets)).toEqual(secrets);

    const halfADayAgo = new Date(Date.now() - 12 * HOUR_MS);
    utimesSync(join(DATA_DIR, 'scrubbed'), halfADayAgo, halfADayAgo);
    vi.advanceTimersByTime(HOUR_MS);
    await vi.waitUntil(() => statSync(join(DATA_DIR, 'scrubbed')).mtimeMs > +halfADayAgo + HOUR_MS, 50_000);
    expect(readable([...secrets, 'stayer@example.org'])).toEqual(['stayer@example.org']);
    expect(await db.select({ message: feedback.message }).from(feedback)).toEqual([
      { message: 'the bars are fine' },
    ]);
  });

  it('starts again by itself after the disk has filled in the middle of a write', async (context) => {
    const disk = smallDisk(context, 160);
    const client = await startGuarded(join((await embeddedSettings(disk.folder)).DATA_DIR, 'database'));
    onTestFinished(client.close);
    await client.query('create table notes (note text)');
    await client.query("insert into notes values ('kept')");

    const overflow = client.transaction(async (tx) => {
      disk.leaveFree(14);
      await tx.query("insert into notes values ('lost')");
      await tx.query('select pg_switch_wal()');
      await tx.query("insert into notes values ('needs a new log file')");
    });
    expect(sqlStateOf(await overflow.catch((error) => error))).toMatch(/^53/);

    disk.makeRoom();
    await client.query("insert into notes values ('later')");
    expect((await client.query('select note from notes')).rows).toEqual([
      { note: 'kept' },
      { note: 'later' },
    ]);
  });

  it('undoes the transaction of a command that fails or dies, and gives it its errors', async () => {
    const { DATA_DIR } = await embeddedSettings();
    const server = await opened(DATA_DIR);
    const { db } = await opened(DATA_DIR, 'command');
    const ann = { displayName: 'Ann', email: 'ann@example.org' };
    const made = await createUser({ db, now }, ann);
    expect(await server.db.select().from(users)).toEqual([made]);

    const twice = db.transaction(async (tx) => {
      await tx.delete(users);
      await tx.insert(users).values([made, made]);
    });
    expect(sqlStateOf(await twice.catch((error) => error))).toBe('23505');

    const dying = await reachServer(DATA_DIR);
    const cutOff = dying.transaction(async (tx) => {
      await tx.query('delete from users');
      await dying.close();
    });
    await expect(cutOff).rejects.toThrow('Run it again');
    expect(await db.select().from(users)).toEqual([made]);

    await server.db.execute(sql`delete from drizzle.__drizzle_migrations where id = 1`);
    await expect(openEmbedded(DATA_DIR, 'command')).rejects.toThrow('another release');
  });
});
