import {
  formatDistance,
  formatDuration,
  formatPace,
  formatWeight,
  spokenDistance,
  spokenDuration,
} from './format';

it.each([
  [420.4, 'metric', '420\u00a0m', '420 metres'],
  [999.6, 'metric', '1\u00a0km', '1 kilometre'],
  [4823, 'metric', '4.82\u00a0km', '4.82 kilometres'],
  [30, 'imperial', '98\u00a0ft', '98 feet'],
  [42_195, 'imperial', '26.2\u00a0mi', '26.2 miles'],
])('words %d metres in %s units', (metres, units, shown, spoken) => {
  expect(formatDistance(metres, units)).toBe(shown);
  expect(spokenDistance(metres, units)).toBe(spoken);
});

it.each([
  [0, '0:00', '0 seconds'],
  [61_000, '1:01', '1 minute 1 second'],
  [3_607_000, '1:00:07', '1 hour 7 seconds'],
])('words %d ms', (ms, shown, spoken) => {
  expect(formatDuration(ms)).toBe(shown);
  expect(spokenDuration(ms)).toBe(spoken);
});

it('gives pace and weight in both systems', () => {
  expect(formatPace(300_000, 1000, 'metric')).toBe('5:00 /km');
  expect(formatPace(300_000, 1000, 'imperial')).toBe('8:02 /mi');
  expect(formatPace(5000, 0, 'metric')).toBe('–');
  expect(formatWeight(10, 'imperial')).toBe('22\u00a0lb');
});
