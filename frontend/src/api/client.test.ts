import { createInvite, deleteMe, getProfile, signIn, signOut } from '@ows/core/contract/api/accounts';
import { uploadPhoto } from '@ows/core/contract/api/photos';
import { listStations } from '@ows/core/contract/api/stations';
import { installFakeNetwork } from '@/testing/fakeNetwork';
import { device, installFresh, relaunch, sessionOf } from '@/testing/launchApi';

jest.useFakeTimers();
const ANN = sessionOf('ann');
const UPLOAD = { params: { id: 'station' }, query: { photoId: 'photo' } };
const never = () => new Promise(() => undefined);
let network, api, session, toast;

beforeEach(async () => {
  network = installFakeNetwork();
  await installFresh();
  ({ api } = require('./client'));
  ({ toast } = require('@/components/ui/toast'));
  session = require('./session');
  await session.beginSession(ANN);
});

it('makes no request for a guest', async () => {
  await session.forgetSession();
  await expect(api(listStations, { query: { bbox: '0,0,1,1' } })).rejects.toMatchObject({
    kind: 'signedOut',
  });
  expect(network.requests).toEqual([]);
});

it('sends the token and an encoded query, and a body with every POST', async () => {
  network.answer = () => ({
    status: 200,
    body: { items: [], next: null, url: 'x', expiresAt: '2030-01-01T00:00:00Z' },
  });
  expect(await api(listStations, { query: { bbox: '0,0&1' } })).toEqual({ items: [], next: null });
  await api(createInvite);
  expect(network.requests).toMatchObject([
    { url: 'https://stations.test/stations?bbox=0%2C0%261', headers: { authorization: 'Bearer ann-token' } },
    { method: 'POST', body: {}, headers: { 'content-type': 'application/json' } },
  ]);
});

it.each([
  ['unreachable', 'offline', true],
  [{ status: 503 }, 'server', true],
  [{ status: 408 }, 'timeout', true],
  [{ status: 429 }, 'busy', true],
  [{ status: 200, body: '<html>Wi-Fi sign-in</html>' }, 'server', true],
  [{ status: 422, body: { code: 'unverified', message: 'Too fast.' } }, 'refused', false],
])('tags %j as %s', async (reply, kind, retry) => {
  network.answer = () => reply;
  const failure = await api(signOut).catch((error) => error);
  expect([failure.kind, failure.retry]).toEqual([kind, retry]);
  expect(failure.message).toMatch(/^[A-Z].+\.$/);
});

it('times out after 15 s, with a toast', async () => {
  network.answer = never;
  const failure = api(getProfile).catch((error) => error);
  await jest.advanceTimersByTimeAsync(14_999);
  expect(toast).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect((await failure).kind).toBe('timeout');
  expect(toast).toHaveBeenCalledWith(expect.stringContaining('too long'), 'fault');
});

it('streams an upload from its file, reports progress, and waits as long as it moves', async () => {
  const append = jest.spyOn(FormData.prototype, 'append');
  const onProgress = jest.fn();
  network.answer = never;
  const failure = api(uploadPhoto, UPLOAD, { file: 'photos/a.jpg', onProgress }).catch((error) => error);
  for (const share of [0.25, 0.5]) {
    await jest.advanceTimersByTimeAsync(14_000);
    network.requests[0].progress(share);
  }
  expect(append).toHaveBeenCalledWith('file', {
    uri: 'file:///documents/photos/a.jpg',
    name: 'upload',
    type: 'image/jpeg',
  });
  expect([onProgress.mock.calls, toast.mock.calls]).toEqual([[[0.25], [0.5]], []]);
  await jest.advanceTimersByTimeAsync(15_000);
  expect((await failure).kind).toBe('timeout');
  await expect(api(uploadPhoto, UPLOAD, { file: 'gone.jpg' })).rejects.toMatchObject({ retry: false });
});

it("signs out on a 401 and keeps the account's records in view, but not on a wrong password", async () => {
  network.answer = () => ({
    status: 401,
    body: { code: 'wrongPassword', message: 'Wrong.', field: 'password' },
  });
  await expect(api(signIn, { body: {} })).rejects.toMatchObject({ kind: 'refused', field: 'password' });
  expect(session.useSession.getState().token).toBe(ANN.token);

  await expect(api(getProfile)).rejects.toMatchObject({ kind: 'signedOut' });
  expect([session.useSession.getState().token, device.keychain.size]).toEqual([null, 0]);
  expect(require('@/data/owner').ownerUserId()).toBe(ANN.profile.userId);
});

it.each([200, 401])("keeps one account's late %i from the next account", async (status) => {
  network.answer = () => session.beginSession(sessionOf('bo')).then(() => ({ status, body: ANN.profile }));
  await expect(api(getProfile)).rejects.toMatchObject({ kind: 'signedOut' });
  expect(session.useSession.getState().token).toBe('bo-token');
});

it('reports a deletion as done when another call has met the deleted account first', async () => {
  network.answer = ({ method }) =>
    method === 'DELETE' ? api(getProfile).catch(() => ({ status: 204 })) : { status: 401 };
  await expect(api(deleteMe)).resolves.toBeUndefined();
});

it('holds a call back while the camera is open', async () => {
  const { useCameraOpen } = require('@/data/cameraOpen');
  useCameraOpen.setState(true);
  const call = api(signOut);
  await jest.advanceTimersByTimeAsync(60_000);
  expect(network.requests).toEqual([]);
  useCameraOpen.setState(false);
  await call;
  expect(network.requests).toHaveLength(1);
});

it('keeps the token in the keychain alone, and drops one that has outlived a reinstall', async () => {
  const tokenAfterLaunch = async () => {
    await relaunch();
    await require('./session').loadSession();
    return require('./session').useSession.getState().token;
  };
  expect([...device.storage.values()].join()).not.toContain(ANN.token);
  expect(await tokenAfterLaunch()).toBe(ANN.token);
  device.storage.clear();
  expect([await tokenAfterLaunch(), device.keychain.size]).toEqual([null, 0]);
});

it('checks EXPO_PUBLIC_API_URL', () => {
  const { readApiOrigin } = jest.requireActual('./address');
  expect(readApiOrigin(' http://192.168.1.20:8080/ ', null)).toBe('http://192.168.1.20:8080');
  expect(readApiOrigin('', 'https://page.test')).toBe('https://page.test');
  for (const wrong of ['192.168.1.20:8080', 'https://a.test/api']) {
    expect(() => readApiOrigin(wrong, null)).toThrow('EXPO_PUBLIC_API_URL');
  }
});
