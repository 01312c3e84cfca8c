import { sampleWorkout } from '@ows/core/progress/sampleHistory';
import { numberedId, simulatedAttempt, simulatedRun } from '@ows/core/races/simulate';
import { installFakeNetwork } from '@/testing/fakeNetwork';
import { FakeSyncServer } from '@/testing/fakeSyncServer';
import { device, installFresh, relaunch, sessionOf } from '@/testing/launchApi';
import firstRelease from '@/testing/releases/0.1.0.json';

jest.useFakeTimers();
let network, server, app, files, returnToForeground;

const settle = (ms = 500) => jest.advanceTimersByTimeAsync(ms);
const signIn = (name = 'ann') => app.beginSession(sessionOf(name)).then(() => settle());
const status = () => app.useSyncStatus.getState();
const offered = async (part = 'workouts') => (await app.readOffer()).parts[part].map(({ id }) => id);
const uploadAll = async () => {
  const offer = await app.readOffer();
  await app.acceptOffer(offer, app.partsOf(offer));
  await settle();
};
const answer = ({ url, body }) =>
  url.endsWith('/sync') ? { status: 200, body: server.answer(body) } : { status: 204 };

function newWorkout() {
  const at = '2026-05-01T07:00:00.000Z';
  const ids = { id: app.newId(), userId: app.ownerUserId(), stationId: null };
  return {
    ...ids,
    startedAt: at,
    endedAt: at,
    source: 'free',
    syncedToHealth: false,
    title: null,
    distanceM: 0,
    sets: [],
  };
}

async function save(workout = newWorkout()) {
  await app.workouts.put(workout);
  await settle();
  return workout;
}

async function restoreFile(records) {
  const { planRestore, restore } = require('@/features/me/files/restore');
  const device = { settings: {}, tracks: {}, ...records };
  const file = { format: 2, exportedAt: new Date().toISOString(), device, server: null };
  await restore(await planRestore(JSON.stringify(file)), () => {});
  await settle();
}

async function start() {
  jest.doMock('@/platform/foreground', () => ({
    watchReturnToForeground: (listener) => (returnToForeground = listener),
  }));
  jest.doMock('@/platform/files', () => ({
    writeFile: async (name, text) => files.set(name, text),
    readText: async (name) => files.get(name) ?? null,
    removeFolder: async (folder) => files.delete(`${folder}/track.json`),
  }));
  jest.doMock('@/data/stations/useStationIndex', () => ({}));
  jest.doMock('@/platform/bundledData', () => ({}));
  const modules = [
    './choice',
    './status',
    './planUploads',
    './raceUploads',
    '@/api/session',
    '@/api/revocation',
    '@/api/outboxStore',
  ];
  const data = ['cameraOpen', 'connection', 'ids', 'owner', 'plans', 'races', 'settings', 'workouts'];
  app = Object.assign({}, ...[...modules, ...data.map((name) => `@/data/${name}`)].map(require));
  await require('@/features/account/start').default(async () => undefined);
  await settle();
}

beforeEach(async () => {
  network = Object.assign(installFakeNetwork(), { answer });
  server = new FakeSyncServer();
  files = new Map();
  await installFresh();
  await start();
});

describe('what is uploaded', () => {
  it('is nothing for a guest, nothing on signing in, and with the switch on only what comes later', async () => {
    const asGuest = await save();
    returnToForeground();
    await settle();
    expect(network.requests).toEqual([]);
    await signIn();
    const earlier = await save();
    expect(server.records.size).toBe(0);

    await app.setAutomaticBackup(true);
    const later = await save();
    await save({ ...earlier, title: 'Corrected' });
    expect([server.idsOf('workouts'), await offered()]).toEqual([[later.id], [earlier.id, asGuest.id]]);
  });

  it('does not depend on a clock that was a day fast when the switch went on', async () => {
    await signIn();
    const now = Date.now();
    jest.setSystemTime(now + 86_400_000);
    await app.setAutomaticBackup(true);
    jest.setSystemTime(now);
    await relaunch();
    await start();
    const { id } = await save();
    expect(server.idsOf('workouts')).toEqual([id]);
  });

  it("is then that account's alone, and its corrections and deletion follow with the switch off", async () => {
    const workout = await save();
    await signIn();
    await uploadAll();
    await save({ ...workout, title: 'Corrected' });
    expect(server.records.get(`workouts/${workout.id}`).data.title).toBe('Corrected');
    const annsServer = server;
    server = new FakeSyncServer();
    await signIn('bo');
    expect([await app.workouts.ids(), server.records.size]).toEqual([[], 0]);
    server = annsServer;
    await signIn();
    await app.workouts.remove(workout.id);
    await settle();
    expect(server.idsOf('workouts')).toEqual([]);
  });

  it('is nothing from a file, even once corrected, until it is chosen, and then no run as shared', async () => {
    const workout = newWorkout();
    const run = { ...simulatedRun(numberedId(1)), visibility: 'shared', mine: true, uploaded: true };
    const { track, ...attempt } = simulatedAttempt(run, { id: numberedId(2) });
    const attempts = [{ ...attempt, uploaded: true, refusal: null }];
    const uploaded = () => ['workouts', 'runs', 'attempts'].flatMap((kind) => server.idsOf(kind));
    await signIn();
    await app.setAutomaticBackup(true);
    await restoreFile({ workouts: [workout], runs: [run], attempts, tracks: { [attempt.id]: track } });
    await save({ ...workout, title: 'Corrected' });
    expect(uploaded()).toEqual([]);

    await uploadAll();
    expect(uploaded()).toEqual([workout.id, run.id, attempt.id]);
    expect(server.records.get(`runs/${run.id}`).data.visibility).toBe('private');
  });

  it('includes a plan that replaces an uploaded one, and none that replaces a local one', async () => {
    const choices = { goal: 'strength', weekdays: [0, 3], stationId: null, equipment: [] };
    async function startAnew(level) {
      await app.savePlan((await app.plans.list()).records[0] ?? null, { ...choices, level });
      await settle();
    }
    await startAnew('beginner');
    await signIn();
    await startAnew('intermediate');
    expect(server.idsOf('plans')).toEqual([]);
    await uploadAll();
    await startAnew('advanced');
    expect((await app.plans.list()).records).toMatchObject([{ level: 'advanced' }]);
    expect(server.idsOf('plans')).toEqual(await app.plans.ids());
  });

  it('includes what a killed app had saved and not yet queued', async () => {
    await signIn();
    await app.setAutomaticBackup(true);
    const workout = newWorkout();
    await app.workouts.put(workout);
    await relaunch();
    await start();
    expect(server.idsOf('workouts')).toEqual([workout.id]);
  });

  it('waits while the camera is open', async () => {
    await signIn();
    await app.setAutomaticBackup(true);
    await settle();
    network.requests.length = 0;
    app.useCameraOpen.setState(true, true);
    const { id } = await save();
    returnToForeground();
    await settle(60_000);
    expect(network.requests).toEqual([]);
    app.useCameraOpen.setState(false, true);
    await settle();
    expect(server.idsOf('workouts')).toEqual([id]);
  });

  it("has a result's own run before its submission, and neither its photos nor others' runs", async () => {
    const run = { ...simulatedRun(numberedId(1)), visibility: 'private', mine: true, uploaded: false };
    const { track, ...attempt } = simulatedAttempt(run, { id: numberedId(2) });
    await signIn();
    await app.runs.put(run);
    await app.setAutomaticBackup(true);
    await app.runs.put({ ...simulatedRun(numberedId(3)), mine: false, uploaded: true });
    await app.writeTrack(attempt.id, track);
    const photos = [{ path: 'races/photo.jpg', t: 1 }];
    await app.attempts.put({ ...attempt, photos, uploaded: false, refusal: null });
    let runsAtSubmission;
    network.answer = (request) => {
      if (!request.url.endsWith('/submission')) return answer(request);
      runsAtSubmission = server.idsOf('runs');
      return { status: 200, body: { totalMs: 1, manual: false } };
    };
    await app.submitResult(await app.attempts.get(attempt.id));
    await settle(2000);
    expect([runsAtSubmission, server.idsOf('runs')]).toEqual([[run.id], [run.id]]);
    expect(JSON.stringify(network.requests)).not.toContain('photo.jpg');
    expect(await app.attempts.get(attempt.id)).toMatchObject({ photos, submitted: true });
  });
});

describe('what arrives', () => {
  it('shows a failure on a new device, and comes with the retry', async () => {
    const workout = newWorkout();
    server.add('workouts', workout);
    network.answer = () => ({ status: 503 });
    await signIn();
    expect(status()).toMatchObject({ phase: 'failed', isComplete: false });
    network.answer = answer;
    await settle(5000);
    expect(status()).toMatchObject({ phase: 'idle', failure: null, isComplete: true });
    expect(await app.workouts.get(workout.id)).toMatchObject({ syncedToHealth: true });
  });

  it('comes on returning to the foreground, with a newer record kept and counted', async () => {
    await signIn();
    server.add('workouts', newWorkout());
    server.add('workouts', newWorkout(), 99);
    returnToForeground();
    await settle();
    expect(await app.workouts.list()).toMatchObject({ records: [expect.anything()], newer: 1 });
    expect(network.requests.flatMap(({ body }) => body?.records ?? [])).toEqual([]);
  });

  it('sets units and level, and a change to them goes back', async () => {
    server.add('preferences', { id: 'training', units: 'imperial', level: 'advanced' });
    await signIn();
    expect(app.useSettings.getState()).toMatchObject({ units: 'imperial', level: 'advanced' });
    await app.updateSettings({ level: 'beginner' });
    await settle();
    expect(server.records.get('preferences/training').data).toMatchObject({
      units: 'imperial',
      level: 'beginner',
    });
  });

  it('does not reach a guest when the athlete signs out part-way', async () => {
    server.add('workouts', newWorkout());
    server.add('runs', simulatedRun(numberedId(1)));
    app.workouts.subscribe((change) => change && app.forgetSession());
    await signIn();
    expect([await app.workouts.ids(), await app.runs.ids()]).toEqual([[], []]);
  });

  it('leaves a deleted workout that was restored from a file, and offers it', async () => {
    const workout = await save();
    await signIn();
    await uploadAll();
    await app.workouts.remove(workout.id);
    await settle();
    await save(workout);
    returnToForeground();
    await settle();
    expect([server.idsOf('workouts'), await offered()]).toEqual([[], [workout.id]]);
    await uploadAll();
    expect(server.idsOf('workouts')).toEqual([workout.id]);
  });
});

it('revokes at the next connection the token of a sign-out made offline, also after a restart', async () => {
  await signIn();
  network.answer = () => 'unreachable';
  await app.endSession();
  await settle();
  Object.assign(network, { answer, requests: [] });
  await relaunch();
  await start();
  expect(network.requests).toMatchObject([
    { method: 'DELETE', headers: { authorization: 'Bearer ann-token' } },
  ]);
  expect(device.keychain.size).toBe(0);
});

describe('what release 0.1.0 left', () => {
  const stored = Object.entries(firstRelease.records).map(([key, text]) => [
    ...key.split('/'),
    JSON.parse(text).data,
  ]);
  const queued = (kind) => stored.find(([name, , , data]) => name === 'outbox' && data.kind === kind);

  async function openAs(userId, more = []) {
    await installFresh();
    for (const [key, text] of Object.entries(firstRelease.records)) device.storage.set(key, text);
    for (const [name, data] of more)
      device.storage.set(`${name}/${userId}/${data.id}`, JSON.stringify({ format: 1, owner: userId, data }));
    files = new Map(Object.entries(firstRelease.files));
    await start();
    await app.beginSession({ token: 'token', profile: { ...sessionOf('ann').profile, userId } });
    await settle();
  }

  it("sends a queued correction over the server's copy, and keeps the switch off", async () => {
    const [, userId, , { payload }] = queued('backUpWorkouts');
    const workout = stored.find(([name, owner]) => name === 'workouts' && owner === userId)[3];
    server.add('workouts', { ...workout, title: 'Before', sets: [{ ...workout.sets[0], reps: 1 }] });
    await openAs(userId);
    expect(server.records.get(`workouts/${payload[0]}`).data).toMatchObject({
      title: workout.title,
      sets: workout.sets,
    });
    expect([await app.outboxItems.ids(), await offered(), status().automatic]).toEqual([[], [], false]);
  });

  it.each(['on another device', 'here, offline'])(
    'keeps a set deleted that was deleted %s',
    async (where) => {
      const whole = sampleWorkout('2026-05-01T07:00Z', [{}, {}]);
      const [{ id }, cut] = [whole, { ...whole, sets: whole.sets.slice(0, 1) }];
      const upload = ['outbox', { ...queued('backUpWorkouts')[3], payload: [id] }];
      const [onServer, here, outbox] = where === 'here, offline' ? [whole, cut, [upload]] : [cut, whole, []];
      server.add('workouts', onServer);
      await openAs(numberedId(9), [['workouts', here], ['backedUp', { id }], ...outbox]);
      expect((await app.workouts.get(id)).sets).toEqual(cut.sets);
      expect(server.records.get(`workouts/${id}`).data.sets).toEqual(cut.sets);
    },
  );

  it('sends a queued deletion', async () => {
    const [, userId, , { payload }] = queued('runDeletion');
    server.add('runs', simulatedRun(payload.id));
    await openAs(userId);
    expect([server.idsOf('runs'), await app.outboxItems.ids()]).toEqual([[], []]);
  });

  it('keeps the switch on, for the workouts that it covered and not for earlier ones', async () => {
    const [earlier, backedUp, deleted, switchedOn, missed] = Array.from({ length: 5 }, newWorkout);
    for (const workout of [{ ...backedUp, title: 'From another device' }, deleted])
      server.add('workouts', workout);
    await openAs(numberedId(9), [
      ['backupState', { id: 'state', automaticAfterId: switchedOn.id, revision: 2 }],
      ...[earlier, backedUp, missed].map((workout) => ['workouts', workout]),
      ...[backedUp, deleted].map(({ id }) => ['backedUp', { id }]),
    ]);
    await save({ ...earlier, title: 'Corrected' });
    expect([status().automatic, server.idsOf('workouts'), await offered()]).toEqual([
      true,
      [backedUp.id, missed.id],
      [earlier.id],
    ]);
    expect((await app.workouts.get(backedUp.id)).title).toBe('From another device');
  });

  it('keeps that switch to workouts, also after a restart, until the athlete widens it', async () => {
    await openAs(numberedId(9), [
      ['backupState', { id: 'state', automaticAfterId: app.newId(), revision: 2 }],
    ]);
    async function makeOneOfEach() {
      const run = simulatedRun(app.newId());
      const { track, ...attempt } = simulatedAttempt(run, { id: app.newId() });
      await app.runs.put({ ...run, visibility: 'private', mine: true, uploaded: false });
      await app.writeTrack(attempt.id, track);
      await app.attempts.put({ ...attempt, uploaded: false, refusal: null });
      const [, , , spot] = stored.find(([name]) => name === 'spots');
      await require('@/data/stations/records').spots.put({ ...spot, id: app.newId() });
      await save();
      return ['workouts', 'runs', 'attempts', 'spots', 'preferences'].map(
        (kind) => server.idsOf(kind).length,
      );
    }
    expect(await makeOneOfEach()).toEqual([1, 0, 0, 0, 0]);
    await relaunch();
    await start();
    expect([await makeOneOfEach(), status().workoutsOnly]).toEqual([[2, 0, 0, 0, 0], true]);

    await app.setAutomaticBackup(true);
    await app.runs.update((await app.runs.ownIds())[0], (run) => ({ ...run, title: 'From before' }));
    expect([await makeOneOfEach(), status().workoutsOnly]).toEqual([[3, 1, 1, 1, 1], false]);
  });
});
