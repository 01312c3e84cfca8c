import { device, installFresh, relaunch } from '@/testing/launchApi';

afterEach(() => jest.restoreAllMocks());

test.each(['guest', 'bo'])('a switch to %s on a full disk hides the first account for good', async (next) => {
  await installFresh();
  await require('./owner').setOwner('ann');
  jest.spyOn(device.storage, 'set').mockImplementationOnce(() => {
    throw new Error('ENOSPC');
  });
  await require('./owner')
    .setOwner(next)
    .catch(() => undefined);
  await relaunch();
  expect(require('./owner').useOwner.getState().owner).toBe('guest');
});
