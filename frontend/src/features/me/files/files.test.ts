import { sampleWorkout } from '@ows/core/progress/sampleHistory';
import { numberedId, simulatedAttempt, simulatedRun } from '@ows/core/races/simulate';
import { RECORD_KINDS } from '@ows/core/records/kinds';
import { parse } from 'papaparse';
import { useSession } from '@/api/session';
import { toast } from '@/components/ui/toast';
import { allTime, countUnreadable } from '@/data/history/queries';
import { GUEST, setOwner } from '@/data/owner';
import { attempts, readTrack, runs } from '@/data/races';
import { useSettings } from '@/data/settings';
import { notYet, sayNotYet } from '@/data/trainingLog';
import { workouts } from '@/data/workouts';
import { fetchMyExport } from '@/features/account/serverData';
import { keepLinkedRun, keepServersRun } from '@/features/races/keptRuns';
import { readText, removeAllFiles } from '@/platform/files';
import { listKeys, readRange, removeValues, writeValue } from '@/platform/storage';
import release from '@/testing/releases/0.1.0.json';
import secondRelease from '@/testing/releases/0.2.0.json';
import { fillDiskOnce } from '@/testing/sqlite';
import { EXPORT_FILE, SETS_FILE } from '../exportFile';
import { exportData, exportSets } from './exportData';
import { FILE_KINDS } from './kinds';
import { countMissing, planRestore, restore } from './restore';

jest.mock('@/platform/share', () => ({ shareFile: async () => {} }));
jest.mock('@/features/account/serverData', () => ({ fetchMyExport: jest.fn() }));
jest.mock('@/components/ui/toast', () => ({ toast: jest.fn() }));

const exportedText = () => exportData().then(() => readText(EXPORT_FILE));
const restoreText = async (text) => restore(await planRestore(text), () => {});
const storedRecords = async () =>
  (await readRange({ from: '', to: '\uffff' })).filter(([key]) => key.split('/')[0] in RECORD_KINDS);

async function changePhones() {
  await removeValues(await listKeys(''));
  await removeAllFiles();
  await setOwner(GUEST);
  useSession.setState({ token: null });
  toast.mockClear();
}
beforeEach(changePhones);

/** As release 0.1.0 made it of its stored records: each kind's data in a list, whatever the kind. */
function firstReleasesExport(server = null) {
  const device = { settings: { units: 'imperial' }, tracks: {}, achievements: [] };
  for (const [key, text] of Object.entries(release.records)) {
    const [name, owner, id] = key.split('/');
    if (owner !== 'device') (device[name] ??= []).push(JSON.parse(text).data);
    if (name === 'attempts')
      device.tracks[id] = JSON.parse(release.files[`races/${id}/track.json`] ?? '{"track":[]}').track;
  }
  return { format: 1, exportedAt: '2027-01-06T12:00:00.000Z', device, server };
}

it('covers every kind of record but the preferences, which go with the settings', () => {
  const names = FILE_KINDS.map(({ collection }) => collection.definition.name);
  expect([...names, 'preferences'].sort()).toEqual(Object.keys(RECORD_KINDS).sort());
});

it("restores 0.1.0's export whole, and only once", async () => {
  const onServerOnly = sampleWorkout('2026-03-01T10:00Z');
  const file = firstReleasesExport();
  const { device } = file;
  const text = `\ufeff${JSON.stringify({ ...file, server: { workouts: [onServerOnly, device.workouts[0]] } }, null, 2)}`;
  expect(await planRestore(text)).toMatchObject({ damaged: 0, newer: 0, ofNewerKinds: 0 });
  expect(await storedRecords()).toEqual([]);

  await restoreText(text);
  for (const { collection, arriving } of FILE_KINDS) {
    for (const record of device[collection.definition.name] ?? []) {
      const { order, steps, ...rest } = record;
      const today = order ? { ...rest, blocks: [{ kind: order, steps }] } : record;
      expect(await collection.get(record.id)).toMatchObject({ ...today, ...arriving?.(null, record) });
    }
  }
  for (const id of await attempts.ids()) expect(await readTrack(id)).toEqual(device.tracks[id]);
  expect((await allTime()).totals.workouts).toBe(device.workouts.length + 1);
  expect(useSettings.getState().units).toBe('imperial');
  expect(countMissing(await planRestore(text))).toBe(0);
});

it("restores 0.2.0's export whole", async () => {
  await restoreText(JSON.stringify(secondRelease.export));
  const [workout] = secondRelease.export.device.workouts;
  expect(await workouts.get(workout.id)).toMatchObject({ ...workout, syncedToHealth: expect.any(Boolean) });
});

it('carries a record of every kind to another phone', async () => {
  const idsByKind = () => Promise.all(FILE_KINDS.map(({ collection }) => collection.ids()));
  for (const [key, text] of Object.entries(secondRelease.records)) {
    const [name, , id] = key.split('/');
    if (name in RECORD_KINDS) await writeValue(`${name}/guest/${id}`, text);
  }
  await sayNotYet({ exerciseId: 'pull-up', variant: 'negative' });
  const [before, text] = [await idsByKind(), await exportedText()];
  expect(before).not.toContainEqual([]);

  await changePhones();
  expect(await planRestore(text)).toMatchObject({ damaged: 0 });
  await restoreText(text);
  expect(await idsByKind()).toEqual(before);
});

it.each([1, 2])("restores what only the server's part of a format %i export holds", async (format) => {
  const [workout, onBoth] = [1, 2].map((day) => sampleWorkout(`2026-05-0${day}T10:00Z`));
  const run = simulatedRun(numberedId(1));
  const { track, ...attempt } = simulatedAttempt(run, { id: numberedId(2) });
  const answer = { id: 'pull-up', at: workout.startedAt };
  const record = (kind, data) => ({ kind, id: data.id, format: 1, data });
  const text = JSON.stringify({
    format,
    exportedAt: '2027-01-06T12:00:00.000Z',
    ...(format === 2 && { formats: { workouts: 2, meals: 1 } }),
    device: { settings: {}, tracks: {}, workouts: [{ ...onBoth, note: 'Here' }], meals: [{ id: 'lunch' }] },
    server: {
      workouts: [workout, onBoth],
      runs: [run],
      attempts: [{ ...attempt, track }],
      records: [
        record('not-yet', answer),
        record('preferences', { id: 'training', units: 'metric', level: 'beginner' }),
        ...['lunch', 'dinner'].map((id) => record('meals', { id })),
      ],
    },
  });
  expect(await planRestore(text)).toMatchObject({ damaged: 0, newer: 0, ofNewerKinds: 2 });
  await restoreText(text);
  expect((await workouts.list()).records).toEqual([{ ...onBoth, note: 'Here' }, workout]);
  expect(await runs.get(run.id)).toMatchObject({ stops: run.stops, mine: true, uploaded: false });
  expect(await attempts.get(attempt.id)).toEqual({
    ...attempt,
    userId: null,
    uploaded: false,
    refusal: null,
  });
  expect(await readTrack(attempt.id)).toEqual(track);
  expect(await notYet.get(answer.id)).toEqual(answer);
});

describe("a friend's run", () => {
  const run = { ...simulatedRun(numberedId(1)), ownerId: numberedId(7), visibility: 'shared' };

  it('is still known to be on the server after a restore', async () => {
    await keepLinkedRun(run, 1);
    const text = await exportedText();
    await changePhones();
    await restoreText(text);
    expect(await runs.get(run.id)).toMatchObject({ ...run, mine: false, uploaded: true });
  });

  it("that 0.2.0 restored is put right by the server's next answer", async () => {
    await runs.put({ ...run, mine: false, uploaded: false });
    await keepServersRun(run);
    expect((await runs.get(run.id)).uploaded).toBe(true);
  });
});

it('carries newer records and unknown fields to another phone, and keeps what is there', async () => {
  const [plain, corrected, later] = [1, 2, 3].map((day) => sampleWorkout(`2026-05-0${day}T10:00Z`));
  plain.sets[0].repLog[1].power = 300;
  await workouts.putMany([plain, corrected]);
  await writeValue(`workouts/guest/${later.id}`, JSON.stringify({ format: 3, data: later }));
  await writeValue('workouts/guest/broken', '{"format":1,"da');
  const text = await exportedText();
  expect(JSON.parse(text).unreadable.workouts).toEqual([{ format: 3, data: later }, '{"format":1,"da']);

  await changePhones();
  await workouts.put({ ...corrected, note: 'Corrected here' });
  const plan = await planRestore(text);
  expect(plan).toMatchObject({ newer: 1, damaged: 1, choices: null, kinds: [{ alreadyHere: 1 }] });
  fillDiskOnce();
  await expect(restore(plan, () => {})).rejects.toThrow('full');
  await restore(plan, () => {});
  expect((await workouts.list()).records).toEqual([{ ...corrected, note: 'Corrected here' }, plain]);
  expect(await countUnreadable()).toEqual({ newer: 1, damaged: 0 });
});

it('refuses a damaged or foreign file with the cause', async () => {
  const file = firstReleasesExport();
  const json = JSON.stringify;
  const refusals = [
    [' \n', 'empty'],
    ['date,reps\n2026-01-01,5', 'foreign'],
    ['[1, 2]', 'foreign'],
    [json({ format: 1, track: [] }), 'foreign'],
    [json(file).slice(0, 900), 'damaged'],
    [json({ ...file, device: { ...file.device, workouts: 'none' } }), 'damaged'],
    [json({ ...file, device: { settings: {}, tracks: {}, workouts: [{ id: '../x' }] } }), 'damaged'],
    [
      json({
        ...file,
        formats: { attempts: 9 },
        device: { settings: {}, tracks: {}, attempts: [{ id: '..' }] },
      }),
      'damaged',
    ],
    [json({ ...file, format: 3 }), 'newer'],
  ];
  for (const [text, cause] of refusals) expect(await planRestore(text)).toBe(cause);
  expect(await storedRecords()).toEqual([]);
});

it("says when an export lacks the server's part, and why", async () => {
  const missingPart = async () => JSON.parse(await exportedText()).serverMissing;
  expect(await missingPart()).toBeNull();
  expect(toast).not.toHaveBeenCalled();

  await setOwner('00000000-0000-4000-8000-00000000000a');
  expect(await missingPart()).toBe('session-expired');
  expect(toast).toHaveBeenLastCalledWith(expect.stringContaining('Sign in and export again'), 'caution');

  useSession.setState({ token: 'token' });
  fetchMyExport.mockRejectedValueOnce(new Error('503'));
  expect(await missingPart()).toBe('unreachable');
  fetchMyExport.mockImplementationOnce(async () => {
    useSession.setState({ token: null });
    throw new Error('401');
  });
  expect(await missingPart()).toBe('session-expired');
});

it("writes a row a set, dated where it was done, with the athlete's text kept as text", async () => {
  const sets = [{ weightKg: -7.5 }, { exerciseId: 'own:reps:@home', manual: true, formScore: null }];
  const note = 'Zoë said "go", twice;\nthen rain';
  await workouts.putMany([
    sampleWorkout('2026-05-02T03:30Z', sets, { utcOffsetMinutes: -420, title: '=1+1', note }),
    sampleWorkout('2026-05-03T03:30Z', [{}], { title: '5/3/1' }),
  ]);
  await exportSets();
  expect(parse(await readText(SETS_FILE), { header: true }).data).toMatchObject([
    { date: '2026-05-01', time: '20:30:00', workout: "'=1+1", exercise: 'Squat', weight_kg: '-7.5', note },
    { set: '2', exercise: "'@home", form_score: '', counted_by: 'hand' },
    { workout: "'5/3/1" },
  ]);
});
