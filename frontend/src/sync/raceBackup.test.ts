import { numberedId, simulatedAttempt, simulatedRun } from '@ows/core/races/simulate';
import { installFakeNetwork } from '@/testing/fakeNetwork';
import { installFresh, sessionOf } from '@/testing/launchApi';

jest.useFakeTimers();

const ann = sessionOf('ann');
const run = { ...simulatedRun(numberedId(1)), ownerId: ann.profile.userId };
const { track, ...attempt } = simulatedAttempt(run, { id: numberedId(2) });
let network, app, server, files;

const settle = () => jest.advanceTimersByTimeAsync(10);
const ok = (body) => ({ status: 200, body });
const page = (items) => ok({ items, next: null });
const writes = () =>
  network.requests
    .filter(({ method }) => method !== 'GET')
    .map(({ method, url }) => `${method} ${url.split('/')[3]}`);
const offered = async () => Object.values(await app.listUploadable()).map((records) => records.length);

function answer({ method, url }) {
  if (method !== 'GET') return method === 'PUT' && url.includes('/runs/') ? ok(run) : { status: 204 };
  if (url.includes('/runs?')) return page(server.runs);
  if (url.includes('/attempts?') || url.endsWith('/attempts')) return page(server.attempts);
  return url.includes('deletions') ? page(server.deleted) : ok({ ...attempt, track });
}

async function raceAsGuestThenSignIn() {
  await app.runs.put({ ...run, ownerId: null, visibility: 'private', mine: true, uploaded: false });
  await app.writeTrack(attempt.id, track);
  await app.attempts.put({ ...attempt, uploaded: false, refusal: null });
  await app.beginSession(ann);
}

beforeEach(async () => {
  network = Object.assign(installFakeNetwork(), { answer });
  server = { runs: [run], attempts: [attempt], deleted: [] };
  files = new Map();
  await installFresh();
  jest.doMock('@/platform/files', () => ({
    writeFile: async (name, text) => files.set(name, text),
    readText: async (name) => files.get(name) ?? null,
    removeFolder: async (folder) => files.delete(`${folder}/track.json`),
  }));
  app = {
    ...require('./raceUploads'),
    ...require('./raceBackup'),
    ...require('@/data/races'),
    ...require('@/api/session'),
  };
});

describe('uploading', () => {
  beforeEach(raceAsGuestThenSignIn);

  it('sends results without the private runs that were not chosen', async () => {
    await app.uploadAttempts([attempt.id]);
    await settle();
    expect([writes(), await offered()]).toEqual([['PUT attempts'], [1, 0]]);
  });

  it('still offers what could not be queued', async () => {
    jest.spyOn(require('@/api/outboxStore').outboxItems, 'put').mockRejectedValue(new Error('ENOSPC'));
    await expect(app.uploadRuns([run.id])).rejects.toThrow();
    await expect(app.uploadAttempts([attempt.id])).rejects.toThrow();
    await expect(app.submitResult(await app.attempts.get(attempt.id))).rejects.toThrow();
    expect(await offered()).toEqual([1, 1]);
  });

  it('offers a result again whose submission was refused', async () => {
    network.answer = (request) => (request.url.endsWith('submission') ? { status: 404 } : answer(request));
    await app.submitResult(await app.attempts.get(attempt.id));
    await settle();
    expect([writes(), await offered()]).toEqual([
      ['PUT runs', 'PUT attempts'],
      [0, 1],
    ]);
  });

  it('deletes on the server a result that got there although its upload was discarded', async () => {
    await app.restoreRaces();
    await app.removeResult(await app.attempts.get(attempt.id));
    await settle();
    expect(writes()).toEqual(['DELETE attempts']);
  });
});

describe('restoring', () => {
  it('removes what another device deleted, with its track', async () => {
    await app.beginSession(ann);
    await app.restoreRaces();
    expect(await app.loadAttempt(attempt.id)).toMatchObject({ track });
    server = { runs: [], attempts: [], deleted: [run, attempt] };
    await app.restoreRaces();
    expect([await app.runs.ids(), await app.attempts.ids(), files.size]).toEqual([[], [], 0]);
  });

  it('keeps a result that the server purged with its run', async () => {
    await app.beginSession(ann);
    await app.restoreRaces();
    server = { runs: [], attempts: [], deleted: [run] };
    await app.restoreRaces();
    expect(await app.loadAttempt(attempt.id)).toMatchObject({ track });
  });

  it.each(['restoreRaces', 'keepRun'])(
    "%s hides an athlete's run that a guest had opened from its link",
    async (step) => {
      await app.keepRun({ ...run, ownerId: null });
      await app.beginSession(ann);
      await app[step](run);
      expect(await app.runs.get(run.id)).toMatchObject({ mine: true });
      await app.beginSession(sessionOf('bo'));
      expect(await app.runs.ids()).toEqual([]);
    },
  );

  it('gives a guest nothing when the athlete signs out part-way', async () => {
    server.runs = [run, { ...run, id: numberedId(3) }];
    await app.beginSession(ann);
    app.runs.subscribe((change) => change && app.forgetSession());
    await app.restoreRaces().catch(() => undefined);
    expect([await app.runs.ids(), await app.attempts.ids()]).toEqual([[], []]);
  });
});
