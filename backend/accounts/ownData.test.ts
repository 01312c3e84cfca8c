import { randomUUID } from 'node:crypto';
import * as accounts from '@ows/core/contract/api/accounts';
import { postFeedback } from '@ows/core/contract/api/feedback';
import { backUpWorkouts, listWorkoutChanges } from '@ows/core/contract/api/history';
import { reportPhoto, uploadPhoto } from '@ows/core/contract/api/photos';
import { confirmStation, getStation, proposeEdit, reportStation } from '@ows/core/contract/api/stations';
import { sql } from 'drizzle-orm';
import { expect, it, onTestFinished } from 'vitest';
import { fillForErasure as fillRaces } from '../races/testFixtures';
import { RESOURCES } from '../resources';
import { fillForErasure as fillSocial } from '../social/testFixtures';
import { mediaEntries } from '../testing/mediaFiles';
import { addStation, picture, sampleWorkout, stationDraft } from '../testing/samples';
import { useTestApi } from '../testing/testApi';
import { dumpTables } from '../testing/testDatabase';
import { eraseAccount } from './ownData';
import { issueResetLink } from './reset';
import { hashOf } from './tokens';

const api = useTestApi();
const JPEG = await picture().jpeg().toBuffer();
const ERASED = { displayName: 'Erased Athlete', email: 'erased@example.org', password: 'correct horse' };
const OWN_WORDS = 'words of the erased';

/** Tables that never hold anything of an athlete's. Every other one must be filled below. */
const IMPERSONAL = ['imported_sites', 'job_runs', 'media_trash', 'station_removals'];

const addPhoto = (athlete, { id }) =>
  athlete.call(uploadPhoto, { params: { id }, query: { photoId: randomUUID() }, file: JPEG });

async function fillEverything() {
  const [athlete, other] = [await api.signUp(ERASED.displayName), await api.signUp('Other')];
  await athlete.call(accounts.setCredentials, { body: ERASED });
  await api.guest.send(accounts.signIn, { body: { ...ERASED, password: 'a wrong guess' } });
  await issueResetLink(api, ERASED.email);

  const [own, others] = [await addStation(athlete), await addStation(other)];
  const params = { id: others.id };
  await athlete.call(confirmStation, { params });
  await athlete.call(reportStation, { params, body: { reason: 'other', note: OWN_WORDS } });
  await athlete.call(proposeEdit, { params, body: stationDraft({ name: OWN_WORDS }) });
  const [ownPhoto, othersPhoto] = [await addPhoto(athlete, others), await addPhoto(other, own)];
  await athlete.call(reportPhoto, { params: othersPhoto });
  await other.call(reportPhoto, { params: ownPhoto });

  const workout = sampleWorkout({ title: OWN_WORDS });
  await athlete.call(backUpWorkouts, { body: { workouts: [workout] } });
  await other.call(backUpWorkouts, { body: { workouts: [sampleWorkout()] } });
  const note = { id: randomUUID(), message: OWN_WORDS };
  for (let repeat = 0; repeat < 2; repeat++) await athlete.call(postFeedback, { body: note });
  await fillRaces(api, athlete, other);
  await fillSocial(api, athlete, other);
  await athlete.call(accounts.createInvite);
  const token = (await other.call(accounts.createInvite)).url.split('/').at(-1);
  await athlete.call(accounts.acceptInvite, { body: { token } });

  const { userId } = athlete;
  const marks = [
    userId,
    hashOf(userId),
    ERASED.email,
    hashOf(ERASED.email),
    ERASED.displayName,
    OWN_WORDS,
    ownPhoto.id,
    workout.id,
  ];
  return { athlete, other, own, othersPhoto, marks };
}

const hasMark = (marks) => (text) => marks.some((mark) => text.includes(mark));

async function unfilledTables() {
  const tables = Object.entries(await dumpTables(api.db));
  return tables
    .filter(([name, rows]) => rows.length === 0 && !IMPERSONAL.includes(name))
    .map(([name]) => name);
}

async function traces(marks) {
  const places = Object.entries({ ...(await dumpTables(api.db)), files: mediaEntries(api.config.MEDIA_DIR) });
  return places.flatMap(([place, texts]) => texts.filter(hasMark(marks)).map((text) => `${place}: ${text}`));
}

it("leaves no trace in any table or file, and leaves others' data", async () => {
  const { athlete, other, own, othersPhoto, marks } = await fillEverything();
  expect(await unfilledTables(), 'Fill each new table here, or list it as impersonal').toEqual([]);
  expect(await traces(marks)).toContainEqual(expect.stringMatching(/^files: .*\.jpg$/));

  await athlete.call(accounts.deleteMe);

  expect(await traces(marks)).toEqual([]);
  expect((await athlete.send(accounts.getProfile)).statusCode).toBe(401);
  expect((await other.call(getStation, { params: own })).station).toMatchObject({
    name: own.name,
    createdBy: null,
  });
  expect(mediaEntries(api.config.MEDIA_DIR)).toContain(othersPhoto.storagePath);
  expect((await other.call(listWorkoutChanges, { query: {} })).workouts).toHaveLength(1);

  const again = api.withToken((await api.guest.call(accounts.signUp, { body: ERASED })).token);
  expect((await again.call(listWorkoutChanges, { query: {} })).workouts).toEqual([]);
});

it('would notice a new table that is left unfilled, or that the deletion misses', async () => {
  await api.db.execute(sql`create table forgotten (user_id uuid)`);
  onTestFinished(() => api.db.execute(sql`drop table forgotten`));
  expect(await unfilledTables()).toContain('forgotten');

  const athlete = await api.signUp();
  await api.db.execute(sql`insert into forgotten values (${athlete.userId})`);
  await athlete.call(accounts.deleteMe);
  expect(await traces([athlete.userId])).toEqual([expect.stringMatching(/^forgotten/)]);
});

it('removes the files later when the server dies between the rows and the files', async () => {
  const athlete = await api.signUp();
  await addPhoto(athlete, await addStation(athlete));
  await eraseAccount(
    api,
    RESOURCES.map((resource) => ({ ...resource, afterErase: undefined })),
    athlete.userId,
  );
  expect(await traces([athlete.userId])).not.toEqual([]);
  await api.runJobs();
  expect(await traces([athlete.userId])).toEqual([]);
});

it("exports the athlete's own data, without secrets", async () => {
  const { athlete, own } = await fillEverything();
  const exported = await athlete.call(accounts.exportMyData);
  expect(exported).toMatchObject({
    profile: { email: ERASED.email },
    stationsAdded: [own],
    photos: [{ url: expect.stringMatching(/^https:\/\/stations\.test\/photos\//) }],
    workouts: [{ title: OWN_WORDS }],
    feedback: [{ message: OWN_WORDS }],
  });
  expect(JSON.stringify(exported)).not.toMatch(/argon2|tokenHash/);
});
