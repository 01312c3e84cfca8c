import { randomUUID } from 'node:crypto';
import { deleteMe } from '@ows/core/contract/api/accounts';
import { deleteAttempt, deleteRun } from '@ows/core/contract/api/races';
import * as social from '@ows/core/contract/api/social';
import { beforeEach, describe, expect, it } from 'vitest';
import { createRun, submitRace } from '../races/testFixtures';
import { DAY_MS, HOUR_MS, shifted } from '../services';
import { useTestApi } from '../testing/testApi';
import { befriend } from './friendships';
import { challenges } from './tables';
import { askToBeFriends, makeFriends, openChallenge } from './testFixtures';

const api = useTestApi();
let ann, bob, cat;
beforeEach(async () => {
  [ann, bob, cat] = [await api.signUp('Ann'), await api.signUp('Bob'), await api.signUp('Cat')];
});

const about = (id) => ({ params: { id } });
const status = async (athlete, endpoint, input) => (await athlete.send(endpoint, input)).statusCode;
const contacts = async (athlete) =>
  (await athlete.call(social.listFriends)).contacts.map(
    ({ displayName, relation }) => `${displayName} ${relation}`,
  );
const codeBody = async (athlete) => ({ body: { code: (await athlete.call(social.listFriends)).code } });

describe('friends', () => {
  it('are asked by code, accepted only by the one who was asked, and removed by either', async () => {
    const { code } = (await codeBody(bob)).body;
    for (const typed of [code, ` ${code.slice(0, 4).toLowerCase()}-${code.slice(4)}`])
      await ann.call(social.requestFriend, { body: { code: typed } });
    expect([await contacts(ann), await contacts(bob)]).toEqual([['Bob outgoing'], ['Ann incoming']]);
    expect(await status(ann, social.acceptFriend, about(bob.userId))).toBe(404);
    expect(await status(cat, social.acceptFriend, about(ann.userId))).toBe(404);
    await bob.call(social.acceptFriend, about(ann.userId));
    await cat.call(social.removeFriend, about(ann.userId));
    expect([await contacts(ann), await contacts(bob)]).toEqual([['Bob friend'], ['Ann friend']]);
    await ann.call(social.removeFriend, about(bob.userId));
    expect(await contacts(bob)).toEqual([]);
  });

  it('become friends once when they ask each other at the same moment', async () => {
    const [annCode, bobCode] = [await codeBody(ann), await codeBody(bob)];
    await Promise.all([ann.call(social.requestFriend, bobCode), bob.call(social.requestFriend, annCode)]);
    expect([await contacts(ann), await contacts(bob)]).toEqual([['Bob friend'], ['Ann friend']]);
  });

  it("refuse one's own, a malformed and a replaced code", async () => {
    const old = await codeBody(ann);
    expect(await status(ann, social.requestFriend, old)).toBe(400);
    expect(await status(bob, social.requestFriend, { body: { code: 'abc' } })).toBe(400);
    await ann.call(social.renewFriendCode);
    expect(await codeBody(ann)).not.toEqual(old);
    expect(await status(bob, social.requestFriend, old)).toBe(404);
  });

  it('cannot come back by code or invite link while blocked, nor tell that they are', async () => {
    await makeFriends(ann, bob);
    await ann.call(social.blockAthlete, about(bob.userId));
    await befriend(api.db, bob.userId, ann.userId, api.now);
    await bob.call(social.unblockAthlete, about(ann.userId));
    const refused = await bob.send(social.requestFriend, await codeBody(ann));
    expect(refused.json()).toEqual(
      (await bob.send(social.requestFriend, { body: { code: '00000000' } })).json(),
    );
    expect([await contacts(ann), await contacts(bob)]).toEqual([['Bob blocked'], []]);
    expect(await status(ann, social.blockAthlete, about(cat.userId))).toBe(404);
    await ann.call(social.unblockAthlete, about(bob.userId));
    await askToBeFriends(bob, ann);
    expect(await contacts(ann)).toEqual(['Bob incoming']);
  });
});

describe('challenges', () => {
  let run;
  beforeEach(async () => {
    await makeFriends(ann, bob);
    run = await createRun(cat);
  });
  const race = (athlete, metresPerSecond, startedAt = api.now) =>
    submitRace(athlete, run, { startedAt, metresPerSecond });
  const look = (id, athlete = ann) => athlete.call(social.getChallenge, about(id));
  const answer = (id, accept) => ({ ...about(id), body: { accept } });
  const listed = async (athlete, list) =>
    (await athlete.call(social.listChallenges, { query: { list } })).items.map(({ id }) => id);
  async function acceptedDuel(startsAt = api.now) {
    const { id } = await openChallenge(startsAt, ann, run, bob);
    await bob.call(social.answerChallenge, answer(id, true));
    return id;
  }

  it('go from open through accepted and active to the faster athlete, whom a later race cannot beat', async () => {
    const { id, state } = await openChallenge(shifted(api.now, HOUR_MS), ann, run, bob);
    expect([state, (await bob.call(social.answerChallenge, answer(id, true))).state]).toEqual([
      'open',
      'accepted',
    ]);
    await race(ann, 6);
    api.advance(HOUR_MS);
    await race(ann, 3);
    expect(await look(id)).toMatchObject({
      state: 'active',
      standings: [
        { displayName: 'Ann', rank: 1 },
        { totalMs: null, rank: null },
      ],
    });
    await race(bob, 4);
    await race(ann, 5);
    expect(await look(id)).toMatchObject({
      state: 'completed',
      winnerId: bob.userId,
      winnerName: 'Bob',
      draw: false,
      standings: [{ displayName: 'Bob' }, { rank: 2 }],
    });
    expect([await listed(bob, 'current'), await listed(bob, 'past')]).toEqual([[], [id]]);
  });

  it('are a draw when both finish at the same moment in the same time', async () => {
    const id = await acceptedDuel();
    await Promise.all([race(ann, 4), race(bob, 4)]);
    expect(await look(id)).toMatchObject({
      state: 'completed',
      winnerId: null,
      draw: true,
      standings: [{ rank: 1 }, { rank: 1 }],
    });
  });

  it('take one of two answers, and either an answer or a withdrawal, given at the same moment', async () => {
    const first = await openChallenge(api.now, ann, run, bob);
    const codes = await Promise.all(
      [true, false].map((accept) => status(bob, social.answerChallenge, answer(first.id, accept))),
    );
    expect([...codes].sort()).toEqual([200, 409]);
    expect((await look(first.id)).state).toBe(codes[0] === 200 ? 'active' : 'declined');
    expect(await status(bob, social.answerChallenge, answer(first.id, codes[0] === 200))).toBe(200);

    const { id } = await openChallenge(api.now, ann, run, bob);
    const race = await Promise.all([
      status(bob, social.answerChallenge, answer(id, true)),
      status(ann, social.withdrawChallenge, about(id)),
    ]);
    expect([
      [200, 409],
      [404, 204],
    ]).toContainEqual(race);
  });

  it('end at their date: unanswered or unraced they expire, and a sole finisher wins', async () => {
    const unanswered = await openChallenge(api.now, ann, run, bob);
    const oneFinisher = await acceptedDuel();
    const raceDay = api.now;
    await race(ann, 3);
    api.advance(1);
    const unraced = await acceptedDuel();
    await expect(race(bob, 20)).rejects.toThrow(/422/);
    api.advance(2 * DAY_MS + 1);
    expect(await status(bob, social.answerChallenge, answer(unanswered.id, true))).toBe(409);
    await race(bob, 5, shifted(raceDay, HOUR_MS));
    await api.runJobs();
    const states = Object.fromEntries(
      (await api.db.select().from(challenges)).map(({ id, state, winnerId }) => [id, [state, winnerId]]),
    );
    expect(states).toEqual({
      [unanswered.id]: ['expired', null],
      [unraced]: ['expired', null],
      [oneFinisher]: ['completed', ann.userId],
    });
  });

  it('take a result raced inside the dates for a day after the end, and are provisional until then', async () => {
    const raceDay = api.now;
    const [duel, forAll] = [await acceptedDuel(), (await openChallenge(api.now, ann, run)).id];
    for (const athlete of [bob, cat]) await athlete.call(social.joinChallenge, about(forAll));
    await race(ann, 3);
    api.advance(DAY_MS + HOUR_MS);
    await race(bob, 6);
    expect(await look(duel)).toMatchObject({ state: 'completed', winnerName: 'Ann', provisional: true });
    const current = (runId) => bob.call(social.listChallenges, { query: { list: 'current', runId } });
    expect([(await current(run.id)).items.length, (await current(duel)).items]).toEqual([2, []]);

    await race(bob, 4, raceDay);
    expect(await look(duel)).toMatchObject({ winnerName: 'Bob', provisional: false });
    expect(await look(forAll)).toMatchObject({ winnerName: 'Bob', provisional: true });
    api.advance(DAY_MS);
    await race(cat, 5, raceDay);
    expect(await look(forAll)).toMatchObject({ winnerName: 'Bob', provisional: false });
    expect(await listed(bob, 'current')).toEqual([]);
  });

  it('keep their standings once final, when the winner deletes the result or the account', async () => {
    const { id } = await openChallenge(api.now, ann, run);
    await bob.call(social.joinChallenge, about(id));
    const duel = await acceptedDuel();
    await race(ann, 3);
    const winning = await race(bob, 4);
    api.advance(2 * DAY_MS);
    await bob.call(deleteAttempt, about(winning.id));
    for (const each of [duel, id]) {
      expect(await look(each)).toMatchObject({
        winnerName: 'Bob',
        standings: [
          { displayName: 'Bob', rank: 1, totalMs: winning.totalMs, attemptId: null },
          { displayName: 'Ann', rank: 2 },
        ],
      });
    }
    await bob.call(deleteMe);
    expect((await look(id)).standings).toMatchObject([{ displayName: 'Ann', rank: 2 }]);
  });

  it('are open to the community, count what was raced before joining, and outlive their creator', async () => {
    const { id, state } = await openChallenge(api.now, ann, run);
    expect([state, await listed(cat, 'community')]).toEqual(['active', [id]]);
    await race(bob, 4);
    await Promise.all([
      bob.call(social.joinChallenge, about(id)),
      cat.call(social.joinChallenge, about(id)),
      race(cat, 3),
    ]);
    const best = await race(cat, 5);
    expect((await look(id)).standings.map(({ displayName, rank }) => [displayName, rank])).toEqual([
      ['Cat', 1],
      ['Bob', 2],
      ['Ann', null],
    ]);
    expect([await listed(cat, 'community'), await listed(cat, 'current')]).toEqual([[], [id]]);
    expect(await status(ann, social.withdrawChallenge, about(id))).toBe(409);

    await cat.call(deleteAttempt, about(best.id));
    await ann.call(deleteMe);
    api.advance(DAY_MS);
    expect(await look(id, bob)).toMatchObject({
      state: 'completed',
      winnerName: 'Bob',
      creatorId: null,
      athleteCount: 2,
      standings: [{ rank: 1 }, { rank: 2 }],
    });
    expect(await status(bob, social.leaveChallenge, about(id))).toBe(409);
  });

  it('keep strangers out of a head-to-head, and its creator from answering', async () => {
    const { id } = await openChallenge(api.now, ann, run, bob);
    for (const endpoint of [social.getChallenge, social.joinChallenge, social.leaveChallenge])
      expect(await status(cat, endpoint, about(id))).toBe(404);
    expect(await status(cat, social.answerChallenge, answer(id, true))).toBe(404);
    expect(await status(ann, social.answerChallenge, answer(id, true))).toBe(403);
    expect(await status(bob, social.withdrawChallenge, about(id))).toBe(403);
    await cat.call(social.withdrawChallenge, about(id));
    expect([await listed(cat, 'community'), await listed(bob, 'current')]).toEqual([[], [id]]);
  });

  it('need a friend, a shared run and sensible dates, and are made once', async () => {
    const body = { runId: run.id, opponentId: bob.userId, startsAt: null, endsAt: shifted(api.now, DAY_MS) };
    const create = (change, id = randomUUID(), athlete = ann) =>
      status(athlete, social.createChallenge, { ...about(id), body: { ...body, ...change } });
    const hidden = await createRun(ann, { visibility: 'private' });
    const refusals = [
      { opponentId: cat.userId },
      { opponentId: ann.userId },
      { runId: hidden.id },
      { endsAt: api.now },
      { endsAt: shifted(api.now, 32 * DAY_MS) },
    ];
    expect(await Promise.all(refusals.map((change) => create(change)))).toEqual([403, 403, 409, 400, 400]);
    const id = randomUUID();
    expect([await create({}, id), await create({}, id), await create({ opponentId: null }, id, cat)]).toEqual(
      [200, 200, 409],
    );

    for (let made = 1; made < social.SOCIAL_LIMITS.liveChallenges; made++) await create({});
    expect(await create({})).toBe(409);
    const first = await ann.call(social.listChallenges, { query: { list: 'current', limit: 15 } });
    const rest = await ann.call(social.listChallenges, { query: { list: 'current', cursor: first.next } });
    expect(new Set([...first.items, ...rest.items].map((item) => item.id)).size).toBe(20);
  });

  it('are declined or hidden by a block unless they are under way', async () => {
    const underWay = await acceptedDuel();
    const unanswered = await openChallenge(api.now, ann, run, bob);
    await openChallenge(api.now, ann, run);
    await bob.call(social.blockAthlete, about(ann.userId));
    expect([await listed(bob, 'current'), await listed(bob, 'past'), await listed(bob, 'community')]).toEqual(
      [[underWay], [unanswered.id], []],
    );
  });

  it('go with their run', async () => {
    const id = await acceptedDuel();
    await cat.call(deleteRun, about(run.id));
    expect(await status(ann, social.getChallenge, about(id))).toBe(404);
    await api.runJobs();
    expect(await api.db.$count(challenges)).toBe(0);
  });
});
