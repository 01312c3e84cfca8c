import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { createInterface } from 'node:readline';
import * as accounts from '@ows/core/contract/api/accounts';
import { RATES } from '@ows/core/contract/api/endpoint';
import { eq, inArray } from 'drizzle-orm';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { DAY_MS, MINUTE_MS } from '../services';
import { friendIdsOf } from '../social/friendships';
import { blocks } from '../social/tables';
import { dumpTables } from '../testing/testDatabase';
import { useTestApi } from '../testing/testApi';
import { issueResetLink } from './reset';
import { invites, users } from './tables';

const api = useTestApi();
const ANN = { displayName: 'Ann', email: 'ann@example.org', password: 'correct horse' };
const signUp = (change = {}) => api.guest.call(accounts.signUp, { body: { ...ANN, ...change } });
const signIn = (change = {}) => api.guest.send(accounts.signIn, { body: { ...ANN, ...change } });
const works = async (token) => (await api.withToken(token).send(accounts.getProfile)).statusCode === 200;
const tokenIn = (link) => link.split('/').at(-1);

describe('email and password', () => {
  it('signs in however the email is cased and spaced, and the accents composed', async () => {
    const { profile } = await signUp({
      email: ' Ann@Example.ORG ',
      displayName: ' Ann ',
      password: 'caf\u00e9 noir',
    });
    expect(profile).toMatchObject({ displayName: 'Ann', email: ANN.email });
    const response = await signIn({ email: 'ANN@example.org ', password: 'cafe\u0301 noir' });
    expect(response.json().profile).toEqual(profile);
  });

  it('stores an argon2id hash, and neither the password nor the token', async () => {
    const { token } = await signUp();
    const stored = JSON.stringify(await dumpTables(api.db));
    expect(stored).toContain('$argon2id$');
    expect(stored).not.toContain(ANN.password);
    expect(stored).not.toContain(token);
  });

  it('answers a wrong password and an unknown email alike', async () => {
    await signUp();
    const [wrong, unknown] = [await signIn({ password: 'nope' }), await signIn({ email: 'bo@example.org' })];
    expect(wrong.statusCode).toBe(401);
    expect([unknown.statusCode, unknown.body]).toEqual([401, wrong.body]);
  });

  it('makes one account when two sign up with one email at once', async () => {
    const replies = await Promise.all([1, 2].map(() => api.guest.send(accounts.signUp, { body: ANN })));
    expect(replies.map((reply) => reply.statusCode).sort()).toEqual([200, 409]);
    expect(replies.find((reply) => reply.statusCode === 409).json().field).toBe('email');
  });

  it.each([
    ['email', 'ann.example.org'],
    ['password', 'short'],
    ['displayName', 'A'],
    ['displayName', 'Ann\u0000'],
  ])('names %s as the fault in %j', async (field, value) => {
    const response = await api.guest.send(accounts.signUp, { body: { ...ANN, [field]: value } });
    expect([response.statusCode, response.json().field]).toEqual([400, field]);
  });

  it('limits guesses at one account from many addresses, until the window ends', async () => {
    await signUp();
    for (let guess = 0; guess < RATES.password.max; guess++) {
      const request = { method: 'POST', url: accounts.signIn.path, remoteAddress: `192.0.2.${guess}` };
      expect((await api.inject({ ...request, payload: { ...ANN, password: 'guess' } })).statusCode).toBe(401);
    }
    const refused = await signIn();
    expect([refused.statusCode, refused.headers['retry-after']]).toEqual([429, '600']);
    api.advance(RATES.password.minutes * MINUTE_MS);
    expect((await signIn()).statusCode).toBe(200);
  });

  it('changes the password only with the current one, and signs other devices out', async () => {
    const [here, elsewhere] = [(await signUp()).token, (await signIn()).json().token];
    const change = (currentPassword) =>
      api
        .withToken(here)
        .send(accounts.setCredentials, { body: { ...ANN, password: 'a new secret', currentPassword } });
    expect((await change(undefined)).statusCode).toBe(403);
    expect((await change(ANN.password)).statusCode).toBe(200);
    expect([await works(here), await works(elsewhere)]).toEqual([true, false]);
    expect((await signIn({ password: 'a new secret' })).statusCode).toBe(200);
  });
});

describe('tokens', () => {
  it('each find their own athlete among calls that arrive together', async () => {
    const athletes = await Promise.all([1, 2, 3, 4].map(() => api.signUp()));
    const callers = [...athletes, api.withToken('made-up')];
    const replies = await Promise.all(callers.map((caller) => caller.send(accounts.getProfile)));
    expect(replies.map((reply) => reply.json().userId)).toEqual(callers.map(({ userId }) => userId));
  });

  it('are revoked one at a time by signing out', async () => {
    const [first, second] = [(await signUp()).token, (await signIn()).json().token];
    await api.withToken(first).call(accounts.signOut);
    expect([await works(first), await works(second)]).toEqual([false, true]);
  });

  it('last while in use, and lapse after a year unused', async () => {
    const [used, unused] = [await api.signUp(), await api.signUp()];
    api.advance(200 * DAY_MS);
    await used.call(accounts.getProfile);
    api.advance(200 * DAY_MS);
    expect([await works(used.token), await works(unused.token)]).toEqual([true, false]);
  });
});

it('keeps a display name with markup, quotes, emoji and right-to-left text as it was typed', async () => {
  const athlete = await api.signUp();
  const displayName = `<b>"O'Neil" 💪 שלום</b>`;
  await athlete.call(accounts.updateProfile, { body: { displayName, units: 'imperial' } });
  expect(await athlete.call(accounts.updateProfile, { body: {} })).toMatchObject({
    displayName,
    units: 'imperial',
  });
  expect((await athlete.call(accounts.exportMyData)).profile).toMatchObject({ displayName });
});

describe('reset links', () => {
  const reset = (link) =>
    api.guest.send(accounts.resetPassword, { body: { token: tokenIn(link), password: 'a new secret' } });

  it('work once, and revoke every older token and link', async () => {
    const { token } = await signUp();
    const [older, link] = [await issueResetLink(api, ANN.email), await issueResetLink(api, ANN.email)];
    expect((await reset(older)).statusCode).toBe(410);
    expect(await works((await reset(link)).json().token)).toBe(true);
    expect((await reset(link)).statusCode).toBe(410);
    expect([await works(token), (await signIn()).statusCode]).toEqual([false, 401]);
  });

  it('expire', async () => {
    await signUp();
    const link = await issueResetLink(api, ANN.email);
    api.advance(accounts.RESET_LINK_MINUTES * MINUTE_MS);
    expect((await reset(link)).statusCode).toBe(410);
  });

  it('are left to the operator without a mail server', async () => {
    expect(await api.guest.call(accounts.requestReset, { body: ANN })).toEqual({ delivery: 'operator' });
  });

  it('are mailed over SMTP, with the same reply for an unknown email', async () => {
    const lines = [];
    const smtp = createServer((socket) => {
      let inMessage = false;
      socket.write('220 ready\r\n');
      createInterface({ input: socket }).on('line', (line) => {
        lines.push(line);
        if (inMessage && line !== '.') return;
        inMessage = line === 'DATA';
        socket.write(inMessage ? '354 go on\r\n' : '250 ok\r\n');
      });
    }).listen(0, '127.0.0.1');
    await once(smtp, 'listening');
    onTestFinished(() => void smtp.close());
    await api.restartWith({
      SMTP_URL: `smtp://127.0.0.1:${smtp.address().port}`,
      MAIL_FROM: 'app@stations.test',
    });

    await signUp();
    for (const email of ['nobody@example.org', ANN.email]) {
      expect(await api.guest.call(accounts.requestReset, { body: { email } })).toEqual({ delivery: 'mail' });
    }
    await vi.waitFor(() => expect(lines).toContain('.'), 20_000);
    expect(lines.filter((line) => line.startsWith('RCPT'))).toEqual([`RCPT TO:<${ANN.email}>`]);
    const [link] = /https:\/\/stations\.test\/reset\/\S+/.exec(lines.join('\n').replaceAll('=\n', ''));
    expect((await reset(link)).statusCode).toBe(200);
  });
});

describe('invite links', () => {
  async function invite() {
    const sender = await api.signUp('Sam');
    return { sender, token: tokenIn((await sender.call(accounts.createInvite)).url) };
  }
  const join = (token, requestId = randomUUID()) =>
    api.guest.send(accounts.joinByInvite, { body: { token, requestId, displayName: 'Bo' } });
  const friendsOf = async ({ userId }) =>
    (
      await api.db
        .select()
        .from(users)
        .where(inArray(users.id, friendIdsOf(userId)))
    ).map(({ id }) => id);

  it('make a new account and a friendship, to which an email can be added', async () => {
    const { sender, token } = await invite();
    const session = (await join(token)).json();
    expect(session.profile).toMatchObject({ displayName: 'Bo', email: null });
    expect(await friendsOf(sender)).toEqual([session.profile.userId]);

    await api.withToken(session.token).call(accounts.setCredentials, { body: ANN });
    expect((await signIn()).json().profile.userId).toBe(session.profile.userId);
  });

  it('admit one of two who use a link at once', async () => {
    const { token } = await invite();
    expect((await Promise.all([join(token), join(token)])).map((reply) => reply.statusCode).sort()).toEqual([
      200, 410,
    ]);
    expect(await api.db.$count(users)).toBe(2);
  });

  it('let the same device repeat its call for a few minutes, and never open the account after', async () => {
    const [{ token }, requestId] = [await invite(), randomUUID()];
    const first = (await join(token, requestId)).json();
    expect((await join(token, requestId)).json().profile).toEqual(first.profile);
    api.advance(10 * MINUTE_MS);
    expect((await join(token, requestId)).statusCode).toBe(410);
  });

  it('expire, and are then cleared away', async () => {
    const { sender, token } = await invite();
    api.advance(accounts.INVITE_DAYS * DAY_MS);
    expect((await join(token)).statusCode).toBe(410);
    await api.runJobs();
    expect(await api.db.$count(invites, eq(invites.senderId, sender.userId))).toBe(0);
  });

  it('befriend a signed-in holder, but not the sender', async () => {
    const [{ sender, token }, holder] = [await invite(), await api.signUp()];
    expect((await sender.send(accounts.acceptInvite, { body: { token } })).statusCode).toBe(409);
    for (let repeat = 0; repeat < 2; repeat++) {
      expect(await holder.call(accounts.acceptInvite, { body: { token } })).toEqual({ senderName: 'Sam' });
    }
    expect(await friendsOf(sender)).toEqual([holder.userId]);
    expect((await join(token)).statusCode).toBe(410);
  });
});

it('names the sender of an invite until it is used, and makes no friends of blocked athletes', async () => {
  const [sam, blocked, bo] = [await api.signUp('Sam'), await api.signUp(), await api.signUp()];
  await api.db
    .insert(blocks)
    .values({ blockerId: sam.userId, blockedId: blocked.userId, createdAt: api.now });
  const body = { token: (await sam.call(accounts.createInvite)).url.split('/').at(-1) };
  expect((await blocked.send(accounts.acceptInvite, { body })).statusCode).toBe(409);
  expect(await api.guest.call(accounts.previewInvite, { body })).toEqual({ senderName: 'Sam' });
  await bo.call(accounts.acceptInvite, { body });
  expect((await api.guest.send(accounts.previewInvite, { body })).statusCode).toBe(410);
});

it('changes the email alone, once there is a password', async () => {
  const [ann, password] = [await api.signUp(), 'correct horse'];
  expect((await ann.send(accounts.setCredentials, { body: { email: 'old@example.org' } })).json().field).toBe(
    'password',
  );
  await ann.call(accounts.setCredentials, { body: { email: 'old@example.org', password } });
  expect((await ann.send(accounts.setCredentials, { body: { email: 'new@example.org' } })).statusCode).toBe(
    403,
  );
  await ann.call(accounts.setCredentials, { body: { email: 'new@example.org', currentPassword: password } });
  expect(
    (await api.guest.call(accounts.signIn, { body: { email: 'new@example.org', password } })).profile.userId,
  ).toBe(ann.userId);
});

it('takes new credentials again when the reply was lost, but no other email on their strength', async () => {
  const [bo, email] = [await api.signUp(), 'bo@example.org'];
  const save = async (body) => (await bo.send(accounts.setCredentials, { body })).statusCode;
  const added = { email, password: 'first secret', currentPassword: '' };
  const changed = { email, password: 'second secret', currentPassword: added.password };
  for (const body of [added, added, changed, changed]) expect(await save(body)).toBe(200);
  expect(await save(added)).toBe(403);
  expect(await save({ ...changed, email: 'other@example.org' })).toBe(403);
});

it('tells a device without a token whether its account still exists', async () => {
  const ann = await api.signUp();
  const check = () => api.guest.call(accounts.checkAccount, { params: { id: ann.userId } });
  expect(await check()).toEqual({ exists: true });
  await ann.call(accounts.deleteMe);
  expect(await check()).toEqual({ exists: false });
});
