import { randomUUID } from 'node:crypto';
import * as accounts from '@ows/core/contract/api/accounts';
import { postFeedback } from '@ows/core/contract/api/feedback';
import { backUpWorkouts } from '@ows/core/contract/api/history';
import { reportPhoto, uploadPhoto } from '@ows/core/contract/api/photos';
import { syncRecords } from '@ows/core/contract/api/sync';
import { confirmStation, proposeEdit, rejectEdit, reportStation } from '@ows/core/contract/api/stations';
import { addTip, reportTip } from '@ows/core/contract/api/tips';
import type { Station, StationPhoto } from '@ows/core/contract/station';
import { issueResetLink } from '../accounts/reset';
import { hashOf } from '../accounts/tokens';
import { fillForErasure as fillRaces } from '../races/testFixtures';
import { fillForErasure as fillSocial } from '../social/testFixtures';
import { addStation, picture, sampleWorkout } from './samples';
import type { TestApi, TestAthlete } from './testApi';

export const FILLED_ACCOUNT = {
  displayName: 'Filled Athlete',
  email: 'filled@example.org',
  password: 'correct horse',
};
export const OWN_WORDS = 'in their own words';

interface Filled {
  athlete: TestAthlete;
  other: TestAthlete;
  own: Station;
  othersPhoto: StationPhoto;
  /** Texts that give the athlete away, wherever they are found. */
  marks: string[];
}

export async function addPhoto(athlete: TestAthlete, { id }: Station): Promise<StationPhoto> {
  const file = await picture().jpeg().toBuffer();
  return athlete.call(uploadPhoto, { params: { id }, query: { photoId: randomUUID() }, file });
}

/** Puts something of one athlete's in every table and file store that can hold any. */
export async function fillEverything(api: TestApi): Promise<Filled> {
  const [athlete, other] = [await api.signUp(FILLED_ACCOUNT.displayName), await api.signUp('Other')];
  await athlete.call(accounts.setCredentials, { body: FILLED_ACCOUNT });
  await api.guest.send(accounts.signIn, { body: { ...FILLED_ACCOUNT, password: 'a wrong guess' } });
  await issueResetLink(api, FILLED_ACCOUNT.email);

  const [own, others] = [await addStation(athlete), await addStation(other)];
  const params = { id: others.id };
  await athlete.call(confirmStation, { params });
  await athlete.call(reportStation, { params, body: { reason: 'other', note: OWN_WORDS } });
  await athlete.call(proposeEdit, { params, body: { id: randomUUID(), changes: { name: OWN_WORDS } } });
  const editId = randomUUID();
  await other.call(proposeEdit, { params: own, body: { id: editId, changes: { type: 'trail' } } });
  await athlete.call(rejectEdit, { params: { id: own.id, editId } });
  const tip = await athlete.call(addTip, { params, body: { id: randomUUID(), text: OWN_WORDS } });
  await athlete.call(reportTip, { params: tip });
  const [ownPhoto, othersPhoto] = [await addPhoto(athlete, others), await addPhoto(other, own)];
  await athlete.call(reportPhoto, { params: othersPhoto });
  await other.call(reportPhoto, { params: ownPhoto });

  const workout = sampleWorkout({ title: OWN_WORDS });
  await athlete.call(backUpWorkouts, { body: { workouts: [workout] } });
  await other.call(backUpWorkouts, { body: { workouts: [sampleWorkout()] } });
  const plan = { kind: 'plans', id: randomUUID(), format: 1, data: { title: OWN_WORDS }, edits: {} };
  await athlete.call(syncRecords, { body: { records: [plan] } });
  const note = { id: randomUUID(), message: OWN_WORDS };
  for (let repeat = 0; repeat < 2; repeat++) await athlete.call(postFeedback, { body: note });
  await fillRaces(api, athlete, other);
  await fillSocial(api, athlete, other);
  await athlete.call(accounts.createInvite);
  const token = (await other.call(accounts.createInvite)).url.split('/').at(-1)!;
  await athlete.call(accounts.acceptInvite, { body: { token } });

  const { userId } = athlete;
  const marks = [
    userId,
    hashOf(userId),
    FILLED_ACCOUNT.email,
    hashOf(FILLED_ACCOUNT.email),
    FILLED_ACCOUNT.displayName,
    OWN_WORDS,
    ownPhoto.id,
    workout.id,
  ];
  return { athlete, other, own, othersPhoto, marks };
}
