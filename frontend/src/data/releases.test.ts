// Each file in testing/releases is a device's store as one release wrote it. Never edit one: add a migration.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { senders } from '@/api/outboxSender';
import { liveRaces, openJournal } from '@/features/races/live/storage';
import { writeFile } from '@/platform/files';
import { listKeys, writeBatch } from '@/platform/storage';
import { readOffer } from '@/sync/choice';
import { listWorkouts } from './history/queries';
import { setOwner } from './owner';
import { loadAttempt } from './races';

jest.mock('./collection', () => {
  const { Collection } = jest.requireActual('./collection');
  const defined = new Map();
  return {
    ...jest.requireActual('./collection'),
    defined,
    Collection: class extends Collection {
      constructor(definition) {
        super(definition);
        defined.set(definition.name, this);
      }
    },
  };
});

/** These waiting uploads have no sender, because sync turns them into its own state. */
const TAKEN_OVER_BY_SYNC = [
  'backUpWorkouts',
  'deleteWorkout',
  'run',
  'runDeletion',
  'attempt',
  'attemptDeletion',
];
const SOURCE = path.join(__dirname, '..');
const RELEASES = path.join(SOURCE, 'testing/releases');
const releases = readdirSync(RELEASES).map((name) => ({
  name,
  ...JSON.parse(readFileSync(path.join(RELEASES, name), 'utf8')),
}));

for (const name of readdirSync(SOURCE, { recursive: true }).filter((file) => /(?<!\.test)\.ts$/.test(file))) {
  if (readFileSync(path.join(SOURCE, name), 'utf8').includes('new Collection('))
    require(path.join(SOURCE, name));
}
require('@/features/shell/outboxJobs');
const { defined } = require('./collection');

it('has a stored record of every kind', () => {
  const stored = releases.flatMap(({ records }) => Object.keys(records).map((key) => key.split('/')[0]));
  expect(new Set(stored)).toEqual(new Set(defined.keys()));
});

it.each(releases)('opens all of $name', async ({ name: release, records, files }) => {
  // The app moves in what AsyncStorage holds at its first read.
  if (release === '0.1.0.json') await AsyncStorage.multiSet(Object.entries(records));
  else
    await writeBatch(
      new Map([...(await listKeys('history/')).map((key) => [key, null]), ...Object.entries(records)]),
    );
  for (const [name, text] of Object.entries(files)) await writeFile(name, text);
  const fixesOf = (id) =>
    Object.entries(files)
      .filter(([name]) => name.startsWith(`races/${id}/`))
      .flatMap(([, text]) => JSON.parse(text).track ?? JSON.parse(text).fixes);

  for (const [key, text] of Object.entries(records)) {
    const [name, owner, id] = key.split('/');
    const { data } = JSON.parse(text);
    await setOwner(owner);
    const { order, steps, ...rest } = data;
    const today = name === 'routines' && order ? { ...rest, blocks: [{ kind: order, steps }] } : data;
    expect(await defined.get(name).get(id)).toMatchObject(today);
    if (name === 'workouts') expect(await listWorkouts({})).toContainEqual(expect.objectContaining({ id }));
    if (name === 'outbox' && !TAKEN_OVER_BY_SYNC.includes(data.kind))
      expect([...senders.keys()]).toContain(data.kind);
    if (name === 'attempts') expect((await loadAttempt(id)).track).toEqual(fixesOf(id));
    if (name === 'liveRace') {
      const journal = openJournal(id);
      await journal.reopen(await liveRaces.get(id));
      expect(journal.track).toEqual(fixesOf(id));
    }
  }
});

it.each(releases.filter(({ sync }) => sync))('knows what $name had backed up', async ({ sync }) => {
  await writeBatch(new Map(Object.entries(sync)));
  const copies = Object.keys(sync)
    .map((key) => key.split('/'))
    .filter(([, , part]) => part === 'copy');
  await setOwner(copies[0][1]);
  const offered = Object.values((await readOffer()).parts)
    .flat()
    .map(({ id }) => id);
  expect(offered).not.toEqual([]);
  for (const key of copies) expect(offered).not.toContain(key.at(-1));
});
