import { installFakeNetwork } from '@/testing/fakeNetwork';
import { installFresh, relaunch, sessionOf } from '@/testing/launchApi';

jest.useFakeTimers();
const ANN = sessionOf('ann');
const STATION = {
  id: '00000000-0000-4000-8000-000000000001',
  name: 'Garden bars',
  type: 'calisthenics',
  lat: 52.5,
  lon: 13.4,
  equipment: ['rings'],
  status: 'pending',
  origin: 'community',
  source: null,
  createdBy: ANN.profile.userId,
  confirmedBy: null,
  updatedAt: '2026-01-01T00:00:00.000Z',
};
const WITHDRAWN = {
  status: 200,
  body: { station: { ...STATION, status: 'removed' }, edits: [], reportedByMe: false },
};
let network, app;

function start() {
  jest.doMock('@/platform/bundledData', () => ({ loadStationPack: async () => null }));
  app = { ...require('./contribute'), ...require('@/data/stations/records') };
}

async function onDevice() {
  const spot = await app.spots.get(STATION.id);
  return { spot: spot?.name, mayBeShared: (await app.unansweredShares.get(STATION.id)) !== null };
}

beforeEach(async () => {
  network = installFakeNetwork();
  await installFresh();
  start();
  await require('@/api/session').beginSession(ANN);
});

describe('withdrawing a station', () => {
  it('keeps it as a spot when the reply is lost, and calls it private only once the server has answered', async () => {
    network.answer = () => 'unreachable';
    await expect(app.withdrawToSpot(STATION)).rejects.toMatchObject({ kind: 'offline' });
    expect(await onDevice()).toEqual({ spot: STATION.name, mayBeShared: true });

    network.answer = () => WITHDRAWN;
    await app.takeBackShare(STATION.id);
    expect(await onDevice()).toEqual({ spot: STATION.name, mayBeShared: false });
  });

  it('keeps it as a spot when the app is killed before the reply', async () => {
    await new Promise((sent) => {
      network.answer = () => new Promise(sent);
      void app.withdrawToSpot(STATION);
    });
    await relaunch();
    start();
    expect(await onDevice()).toEqual({ spot: STATION.name, mayBeShared: true });
  });

  it.each([
    [WITHDRAWN, STATION.name],
    [{ status: 409, body: { code: 'conflict', message: 'Confirmed meanwhile.' } }, undefined],
  ])('leaves a spot only if the server agrees (%#)', async (reply, spot) => {
    network.answer = () => reply;
    await app.withdrawToSpot(STATION).catch(() => undefined);
    expect(await onDevice()).toEqual({ spot, mayBeShared: false });
  });
});
