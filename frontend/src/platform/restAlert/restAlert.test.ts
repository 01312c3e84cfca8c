import { phone } from './fakeNotifications';
import { restAlert } from '.';

jest.useFakeTimers();

const WORDS = { channel: 'Rest timer', title: 'Rest is over', body: 'Next: Dip' };
const dueInMs = () => [...phone.pending.values()].map(({ dueMs }) => dueMs - Date.now());

test('a refusal is asked for once, and allowing it in the settings is noticed', async () => {
  phone.allows = false;
  expect([await restAlert.schedule(9000, WORDS), await restAlert.schedule(9000, WORDS)]).toEqual([
    false,
    false,
  ]);
  expect([phone.timesAsked, dueInMs()]).toEqual([1, []]);
  phone.permission.granted = true;
  expect(await restAlert.schedule(9000, WORDS)).toBe(true);
  expect(dueInMs()).toEqual([9000]);
});

test('there is one alert at most, and a cancel never overtakes it', async () => {
  phone.permission.granted = true;
  await Promise.all([restAlert.schedule(60_000, WORDS), restAlert.schedule(75_000, WORDS)]);
  expect(dueInMs()).toEqual([75_000]);
  await Promise.all([restAlert.schedule(60_000, WORDS), restAlert.cancel(), restAlert.schedule(200, WORDS)]);
  expect(dueInMs()).toEqual([]);
});
