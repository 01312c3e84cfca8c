import { randomUUID } from 'node:crypto';
import {
  acceptFriend,
  answerChallenge,
  blockAthlete,
  type ChallengeDetail,
  createChallenge,
  joinChallenge,
  listFriends,
  requestFriend,
} from '@ows/core/contract/api/social';
import type { Run } from '@ows/core/contract/race';
import { createRun, submitRace } from '../races/testFixtures';
import { DAY_MS, shifted } from '../services';
import type { TestApi, TestAthlete } from '../testing/testApi';

export async function askToBeFriends(asker: TestAthlete, asked: TestAthlete): Promise<void> {
  const { code } = await asked.call(listFriends);
  await asker.call(requestFriend, { body: { code } });
}

export async function makeFriends(asker: TestAthlete, asked: TestAthlete): Promise<void> {
  await askToBeFriends(asker, asked);
  await asked.call(acceptFriend, { params: { id: asker.userId } });
}

/** A challenge of one day. Without an opponent it is for the community. */
export function openChallenge(
  startsAt: string,
  creator: TestAthlete,
  run: Run,
  opponent?: TestAthlete,
): Promise<ChallengeDetail> {
  const body = {
    runId: run.id,
    opponentId: opponent?.userId ?? null,
    startsAt,
    endsAt: shifted(startsAt, DAY_MS),
  };
  return creator.call(createChallenge, { params: { id: randomUUID() }, body });
}

export async function fillForErasure(api: TestApi, athlete: TestAthlete, other: TestAthlete): Promise<void> {
  await makeFriends(other, athlete);
  const run = await createRun(other);
  for (const [creator, opponent] of [
    [athlete, other],
    [other, athlete],
  ] as const) {
    const duel = await openChallenge(api.now, creator, run, opponent);
    await opponent.call(answerChallenge, { params: { id: duel.id }, body: { accept: true } });
    const forAll = await openChallenge(api.now, creator, run);
    await opponent.call(joinChallenge, { params: { id: forAll.id } });
  }
  await submitRace(athlete, run, { startedAt: api.now, metresPerSecond: 4 });
  await submitRace(other, run, { startedAt: api.now });

  const stranger = await api.signUp('Stranger');
  await askToBeFriends(stranger, athlete);
  await athlete.call(blockAthlete, { params: { id: stranger.userId } });
}
