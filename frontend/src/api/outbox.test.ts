import { postFeedback } from '@ows/core/contract/api/feedback';
import * as z from 'zod';
import { installFakeNetwork } from '@/testing/fakeNetwork';
import { installFresh, relaunch, sessionOf } from '@/testing/launchApi';

jest.useFakeTimers();
let network, session, notes, otherLane, onRejected;

async function start() {
  const { defineOutboxJob } = require('./outbox');
  const send = (message) => require('./client').api(postFeedback, { body: { message } });
  onRejected = jest.fn();
  notes = defineOutboxJob({ kind: 'note', payload: z.string(), send, onRejected });
  otherLane = defineOutboxJob({ kind: 'other', lane: 'other', payload: z.string(), send });
  session = require('./session');
  await session.loadSession();
  require('./outboxSender').startOutbox(async () => undefined);
  await pass(0);
}

const pass = (ms) => jest.advanceTimersByTimeAsync(ms);
const sent = () => network.requests.map(({ body }) => body.message);
async function enqueue(...messages) {
  for (const message of messages) await notes.enqueue(message, `Note ${message}`);
  await pass(0);
}

beforeEach(async () => {
  network = installFakeNetwork();
  await installFresh();
  await start();
  await session.beginSession(sessionOf('ann'));
});

it('waits while offline, then sends in order', async () => {
  const { useConnection } = require('@/data/connection');
  useConnection.setState({ online: false });
  await enqueue('a', 'b', 'c');
  expect(sent()).toEqual([]);
  useConnection.setState({ online: true });
  await pass(0);
  expect([sent(), await notes.waiting()]).toEqual([['a', 'b', 'c'], []]);
});

it('waits while the camera is open', async () => {
  const { useCameraOpen } = require('@/data/cameraOpen');
  useCameraOpen.setState(true);
  await enqueue('a');
  await pass(600_000);
  expect(sent()).toEqual([]);
  useCameraOpen.setState(false);
  await pass(0);
  expect(sent()).toEqual(['a']);
});

it('backs off up to five minutes, holding up its own lane only', async () => {
  const triedAt = [];
  network.answer = ({ body }) =>
    body.message === 'a' && triedAt.push(Date.now()) ? { status: 500 } : { status: 204 };
  await enqueue('a', 'b');
  await otherLane.enqueue('c', 'Other');
  await pass(30 * 60_000);
  expect(sent().filter((message) => message !== 'a')).toEqual(['c']);
  expect(triedAt.length).toBeGreaterThan(10);
  triedAt.slice(1).forEach((at, index) => {
    const fullWait = Math.min(2000 * 2 ** index, 300_000);
    expect(at - triedAt[index]).toBeGreaterThanOrEqual(fullWait * 0.75 - 1);
    expect(at - triedAt[index]).toBeLessThanOrEqual(fullWait + 1);
  });
});

it('waits as long as a 429 asks', async () => {
  network.answer = () => ({ status: 429, headers: 'retry-after: 60' });
  await enqueue('a');
  await pass(59_000);
  expect(sent()).toHaveLength(1);
  await pass(1000);
  expect(sent()).toHaveLength(2);
});

it.each(['unreachable', { status: 502 }, { status: 401 }, { status: 408 }])(
  'keeps an item on %j',
  async (reply) => {
    network.answer = () => reply;
    await enqueue('a');
    expect([sent(), await notes.waiting()]).toEqual([['a'], ['a']]);
  },
);

it('shows and drops a refused item, and goes on', async () => {
  const refusal = { status: 422, body: { code: 'unverified', message: 'Too fast.' } };
  network.answer = ({ body }) => (body.message === 'a' ? refusal : { status: 204 });
  await enqueue('a', 'b');
  expect([sent(), await notes.waiting()]).toEqual([['a', 'b'], []]);
  expect(require('@/components/ui/toast').toast).toHaveBeenCalledWith('Not sent: Note a. Too fast.', 'fault');
  expect(onRejected).toHaveBeenCalledWith('a', expect.objectContaining({ code: 'unverified' }));
});

it('repeats only the send during which the app was killed', async () => {
  network.answer = ({ body }) => (body.message === 'b' ? new Promise(() => undefined) : { status: 204 });
  await enqueue('a', 'b', 'c');
  network.answer = () => ({ status: 204 });
  await relaunch();
  await start();
  expect([sent(), await notes.waiting()]).toEqual([['a', 'b', 'b', 'c'], []]);
});

it("never sends one account's items as another's", async () => {
  network.answer = () => ({ status: 401 });
  await enqueue('a');
  network.answer = () => ({ status: 204 });
  await session.beginSession(sessionOf('bo'));
  await pass(600_000);
  expect([sent(), await notes.waiting()]).toEqual([['a'], []]);

  await session.beginSession(sessionOf('ann'));
  await pass(0);
  expect(network.requests.map(({ headers }) => headers.authorization)).toEqual([
    'Bearer ann-token',
    'Bearer ann-token',
  ]);
});

it('tells the caller when storage is full, rather than pretending to have queued', async () => {
  require('@/platform/storage').writeBatch = () => Promise.reject(new Error('disk full'));
  await expect(notes.enqueue('a', 'Note')).rejects.toThrow('disk full');
});
