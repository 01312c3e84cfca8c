import { numberedId, SIMULATED_START, simulatedRun, simulatedSet } from '@ows/core/races/simulate';
import { verifyAttempt } from '@ows/core/races/verify';
import { offsetBy } from '@ows/core/stations/geo';

// The device outlives the app: these stay when the modules are thrown away.
const mockDevice = {
  values: new Map(),
  files: new Map(),
  full: false,
  sleptMs: 0,
  spoken: [] as string[],
  task: null as null | ((body: object) => Promise<void>),
  service: null as null | Record<string, unknown>,
  watchers: new Set<(fix: object) => void>(),
  refusesService: false,
  permission: 'granted',
};
const mockWrite = async (store: Map<string, string>, key: string, value: string) => {
  if (mockDevice.full) throw new Error('ENOSPC');
  store.set(key, value);
};
const mockUnder = (store: Map<string, string>, prefix: string) =>
  [...store.keys()].filter((key) => key.startsWith(prefix)).sort();

jest.mock('@/platform/storage', () =>
  require('@/testing/memoryStorage').memoryStorage(mockDevice.values, async (commit: () => void) => {
    if (mockDevice.full) throw new Error('ENOSPC');
    commit();
  }),
);
jest.mock('@/platform/files', () => ({
  writeFile: (name: string, text: string) => mockWrite(mockDevice.files, name, text),
  readText: async (name: string) => mockDevice.files.get(name) ?? null,
  listFiles: async (folder: string) => mockUnder(mockDevice.files, `${folder}/`),
  removeFolder: async (folder: string) =>
    mockUnder(mockDevice.files, `${folder}/`).forEach((name) => mockDevice.files.delete(name)),
}));
jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  requireNativeModule: () => ({ nowMs: () => performance.now() + mockDevice.sleptMs }),
}));
jest.mock('@/platform/haptics', () => ({ buzz: () => undefined }));
jest.mock('@/platform/voice', () => {
  const say = (text: string) => mockDevice.spoken.push(text);
  return { speak: say, speakNext: say };
});
jest.mock('expo-task-manager', () => ({
  defineTask: (_name: string, task: typeof mockDevice.task) => (mockDevice.task = task),
  isTaskRegisteredAsync: async () => mockDevice.service !== null,
}));
jest.mock('expo-location', () => ({
  Accuracy: { BestForNavigation: 6 },
  ActivityType: { Fitness: 3 },
  getForegroundPermissionsAsync: async () => ({ status: mockDevice.permission, canAskAgain: false }),
  hasStartedLocationUpdatesAsync: async () => mockDevice.service !== null,
  async startLocationUpdatesAsync(_name: string, options: Record<string, unknown>) {
    if (mockDevice.refusesService) throw new Error('Not allowed');
    mockDevice.service = options;
  },
  stopLocationUpdatesAsync: async () => (mockDevice.service = null),
  async watchPositionAsync(_options: object, watcher: (fix: object) => void) {
    mockDevice.watchers.add(watcher);
    return { remove: () => mockDevice.watchers.delete(watcher) };
  },
}));

const run = simulatedRun(
  numberedId(1),
  [0, 200].map((northM) => offsetBy(SIMULATED_START, northM, 0)),
);
const squats = (id: number, target = 10) => simulatedSet(numberedId(id), { exerciseId: 'squat', target });
let app: ReturnType<typeof launch>;

/** Starts the app afresh, as the system does after killing it. */
function launch(appState = 'active', mayNotify = true) {
  const now = Date.now();
  jest.clearAllTimers();
  jest.setSystemTime(now);
  jest.resetModules();
  mockDevice.watchers.clear();
  const { AppState, PermissionsAndroid, Platform } = require('react-native');
  AppState.currentState = appState;
  Object.defineProperty(Platform, 'Version', { value: 34, configurable: true });
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(mayNotify);
  require('../backgroundTask');
  return {
    ...(require('./liveRace') as typeof import('./liveRace')),
    ...(require('@/data/races') as typeof import('@/data/races')),
    ...(require('@/data/workouts') as typeof import('@/data/workouts')),
    ...(require('@/data/owner') as typeof import('@/data/owner')),
    ...(require('@/data/settings') as typeof import('@/data/settings')),
    ...(require('../underWay') as typeof import('../underWay')),
    os: Platform.OS,
  };
}

const live = () => app.useLiveRace.getState();
const settle = () => jest.advanceTimersByTimeAsync(0);

/** A second passes for each position, which goes to the background task and to any watcher. */
async function move(...northMs: number[]) {
  for (const northM of northMs) {
    await jest.advanceTimersByTimeAsync(1000);
    const { lat, lon } = offsetBy(SIMULATED_START, northM, 0);
    const fix = { coords: { latitude: lat, longitude: lon, accuracy: 4.2 }, timestamp: Date.now() };
    mockDevice.watchers.forEach((watcher) => watcher(fix));
    if (mockDevice.service) await mockDevice.task!({ data: { locations: [fix] }, error: null });
  }
}
const jog = (fromM: number, toM: number) =>
  move(...Array.from({ length: (toM - fromM) / 5 }, (_, step) => fromM + 5 * (step + 1)));

async function exercise(id: number) {
  app.act({ type: 'begin-exercise' });
  app.finishSet(squats(id));
  await settle();
}

async function leaveFirstStop() {
  await app.startRace(run);
  await move(0);
  await exercise(1);
}

async function finishFrom(northM: number) {
  await jog(northM, 200);
  await exercise(2);
  return (await app.loadAttempt(live().filedId!))!;
}

beforeEach(() => {
  jest.useFakeTimers();
  const fresh = { values: new Map(), files: new Map(), full: false, spoken: [], service: null };
  Object.assign(mockDevice, fresh, { refusesService: false, permission: 'granted' });
  app = launch();
});
afterEach(() => jest.useRealTimers());

test('a race is tracked by time under a notification, spoken, filed once and then lets the GPS go', async () => {
  await leaveFirstStop();
  expect(live().mode).toBe('background');
  expect(mockDevice.service).toMatchObject({
    timeInterval: 1000,
    distanceInterval: 0,
    pausesUpdatesAutomatically: false,
    foregroundService: { notificationTitle: 'Racing Park loop' },
  });
  const attempt = await finishFrom(0);

  expect(mockDevice.spoken).toEqual([
    'Go! First stop: Stop 1.',
    'You are at Stop 1. Squat, 10 reps.',
    'Next stop: Stop 2, 200 metres north.',
    'You are at Stop 2. Squat, 10 reps.',
    'Finished in 41 seconds.',
  ]);
  expect(verifyAttempt(attempt)).toEqual({ verified: true, totalMs: 41_000, manual: false });
  expect(attempt.track).toHaveLength(41);
  expect((await app.workouts.list()).records).toMatchObject([
    { id: attempt.workoutId, source: 'race', distanceM: 200, sets: [{ reps: 10 }, { reps: 10 }] },
  ]);
  expect([mockDevice.service, mockDevice.watchers.size, jest.getTimerCount()]).toEqual([null, 0, 0]);
  expect([...mockDevice.files.keys()]).toEqual([`races/${attempt.id}/track.json`]);
});

test("the voice gives the gap to the best at each stop, in the athlete's units", async () => {
  await leaveFirstStop();
  await finishFrom(0);
  await app.updateSettings({ units: 'imperial' });
  await leaveFirstStop();
  await move(0, 0, 0);
  await finishFrom(0);
  expect(mockDevice.spoken.slice(-4)).toEqual([
    'You are at Stop 1. Squat, 10 reps. Level with your best.',
    'Next stop: Stop 2, 656 feet north.',
    'You are at Stop 2. Squat, 10 reps. 3 seconds behind your best.',
    'Finished in 44 seconds. 3 seconds behind your best.',
  ]);
});

test('killed with the screen locked, it is started by the next fix, announces the stop and loses no time', async () => {
  await leaveFirstStop();
  await jog(0, 100);
  app = launch('background');
  await jog(100, 180);
  expect(mockDevice.spoken.at(-1)).toBe('You are at Stop 2. Squat, 10 reps.');
  const attempt = await finishFrom(180);
  expect(attempt).toMatchObject({ totalMs: 41_000, distanceM: 200 });
  expect(attempt.track).toHaveLength(41);
  expect(verifyAttempt(attempt).verified).toBe(true);
  expect(await app.workouts.ids()).toHaveLength(1);
});

test('the reps of a set survive a kill, and an abort', async () => {
  await app.startRace(run);
  await move(0);
  app.act({ type: 'begin-exercise' });
  app.noteOpenSet(squats(1, 4));
  await settle();
  app = launch();
  await app.resumeRace();
  expect(live().race).toMatchObject({ attempt: { state: 'exercising' }, effort: { amount: 4 } });

  app.noteOpenSet(squats(2, 3));
  app.act({ type: 'abort' });
  await settle();
  expect((await app.workouts.list()).records).toMatchObject([{ sets: [{ reps: 4 }, { reps: 3 }] }]);
  expect(await app.attempts.get(live().filedId!)).toMatchObject({ state: 'aborted', totalMs: null });
});

test.each([3_600_000, -3_600_000])("setting the phone's clock by %d ms changes nothing", async (shiftMs) => {
  await leaveFirstStop();
  await jog(0, 100);
  jest.setSystemTime(Date.now() + shiftMs);
  const attempt = await finishFrom(100);
  expect(verifyAttempt(attempt)).toMatchObject({ verified: true, totalMs: 41_000 });
});

test.each([60_000, 3_600_000, -60_000])(
  'off screen, sleep counts and setting the clock by %d ms does not',
  async (shiftMs) => {
    mockDevice.refusesService = true;
    app = launch('background');
    await leaveFirstStop();
    mockDevice.sleptMs += 30_000;
    jest.setSystemTime(Date.now() + 30_000 + shiftMs);
    expect(app.raceTimeMs()).toBe(31_000);
  },
);

test('a race that was killed in a set and reopened the next day keeps that set', async () => {
  await app.startRace(run);
  await move(0);
  app.act({ type: 'begin-exercise' });
  app.noteOpenSet(squats(1, 4));
  await settle();
  jest.setSystemTime(Date.now() + 24 * 3_600_000);
  app = launch();
  await app.resumeRace();
  await settle();
  expect((await app.workouts.list()).records).toMatchObject([{ sets: [{ reps: 4 }] }]);
});

test('a manual set that still waits is kept by an abort, and stays out of the next race', async () => {
  await app.startRace(run);
  await move(0);
  app.act({ type: 'begin-exercise' });
  app.finishSet({ ...squats(1), manual: true });
  app.act({ type: 'abort' });
  await settle();
  expect((await app.workouts.list()).records).toMatchObject([{ sets: [{ reps: 10 }] }]);

  await app.startRace(run);
  await move(0);
  app.act({ type: 'begin-exercise' });
  await jest.advanceTimersByTimeAsync(30_000);
  expect(live().race?.sets).toEqual([]);
});

test('a full disk is reported, the race goes on, and all of it is saved once there is room', async () => {
  await leaveFirstStop();
  mockDevice.full = true;
  await jog(0, 200);
  await exercise(2);
  expect(live()).toMatchObject({ saveFailed: true, race: { attempt: { state: 'finished' } } });
  mockDevice.full = false;
  await app.closeRace();
  expect((await app.loadAttempt(live().filedId!))!.track).toHaveLength(41);
});

test.each(['workouts', 'attempts'])(
  'killed after storage refused the finished race its place in %s, it is filed once at launch',
  async (collection) => {
    await leaveFirstStop();
    await jog(0, 200);
    jest.spyOn(app[collection], 'put').mockRejectedValue(new Error('ENOSPC'));
    await exercise(2);
    expect(live().saveFailed).toBe(true);
    await jest.advanceTimersByTimeAsync(600_000);
    app = launch();
    await app.resumeRace();
    await settle();
    expect(verifyAttempt((await app.loadAttempt(live().filedId!))!)).toMatchObject({ totalMs: 41_000 });
    expect([(await app.workouts.ids()).length, mockDevice.files.size]).toEqual([1, 1]);
  },
);

test('a damaged page costs only its own fixes', async () => {
  await leaveFirstStop();
  await jog(0, 100);
  mockDevice.files.set([...mockDevice.files.keys()].at(-1), '{"clo');
  app = launch();
  await app.resumeRace();
  expect(await finishFrom(100)).toMatchObject({ totalMs: 41_000, distanceM: 200 });
});

test('without the service it runs with the screen on', async () => {
  mockDevice.refusesService = true;
  await leaveFirstStop();
  expect(live().mode).toBe('screen');
  expect(verifyAttempt(await finishFrom(0)).verified).toBe(true);
});

test('Android runs no service whose notification is denied', async () => {
  app = launch('active', false);
  await app.startRace(run);
  expect(live().mode).toBe(app.os === 'android' ? 'screen' : 'background');
});

test('without location, "I\'m here" is offered and announced after a minute', async () => {
  mockDevice.permission = 'denied';
  await app.startRace(run);
  await jest.advanceTimersByTimeAsync(60_000);
  expect(live()).toMatchObject({ mode: 'none', mayClaimArrival: false });
  await jest.advanceTimersByTimeAsync(5000);
  expect(mockDevice.spoken.filter((text) => text.includes("I'm here"))).toHaveLength(1);
  app.act({ type: 'claim-arrival' });
  expect(live().race?.attempt.visits).toMatchObject([{ manualArrival: true }]);
});

test('reopened after three minutes, it says that it cannot be ranked, and nothing of "I\'m here"', async () => {
  await leaveFirstStop();
  await jog(0, 50);
  jest.setSystemTime(Date.now() + 180_000);
  app = launch();
  mockDevice.spoken = [];
  await app.resumeRace();
  await jest.advanceTimersByTimeAsync(3000);
  await jog(50, 120);
  expect(live()).toMatchObject({ hasGap: true, mayClaimArrival: false });
  expect(mockDevice.spoken).toEqual([expect.stringContaining('cannot be ranked')]);
  expect(verifyAttempt(await finishFrom(120))).toMatchObject({ reason: 'track-gap' });
});

test('reopened where no fix comes, "I\'m here" is offered as it is announced', async () => {
  await leaveFirstStop();
  jest.setSystemTime(Date.now() + 180_000);
  app = launch();
  await app.resumeRace();
  await jest.advanceTimersByTimeAsync(11_000);
  expect(live()).toMatchObject({ hasGap: true, mayClaimArrival: true });
  expect(mockDevice.spoken.filter((text) => text.includes("I'm here"))).toHaveLength(1);
});

test('a manual set that comes too soon waits until it may count', async () => {
  await app.startRace(run);
  await move(0);
  app.act({ type: 'begin-exercise' });
  app.finishSet({ ...squats(1), manual: true });
  await jest.advanceTimersByTimeAsync(12_000);
  expect(live().race?.attempt.splitsMs).toEqual([11_000]);
});

test("another account does not get an athlete's race, which waits for them", async () => {
  await app.setOwner(numberedId(7));
  await leaveFirstStop();
  await app.setOwner(numberedId(8));
  await settle();
  expect([live().race, mockDevice.service]).toEqual([null, null]);
  await app.setOwner(numberedId(7));
  await app.resumeRace();
  expect(await finishFrom(0)).toMatchObject({ userId: numberedId(7), state: 'finished' });
});

test('a dropped race writes nothing more, and a service left without a race stops itself', async () => {
  await leaveFirstStop();
  await app.dropRace();
  mockDevice.values.clear();
  mockDevice.files.clear();
  mockDevice.service = {};
  await jog(0, 50);
  expect([mockDevice.values.size, mockDevice.files.size, mockDevice.service]).toEqual([0, 0, null]);
});
