import { expect, test } from 'vitest';
import { openStateAt } from './openingHours';

const VIENNA = { lat: 48.2, lon: 16.37 };
/** A Monday in Vienna's summer time. */
const at = (time: string) => Date.parse(`2030-06-03T${time}:00+02:00`);

test.each([
  ['Mo-Fr 06:00-22:00', '21:59', true, '03T22:00'],
  ['Mo-Fr 06:00-22:00', '22:00', false, '04T06:00'],
  ['mo - fr 08:00-12:00, 14:00-18:00;', '13:00', false, '03T14:00'],
  ['06:00-22:00; Fr-Mo off', '12:00', false, '04T06:00'],
  ['Apr-Sep 07:00-21:00; Oct-Mar 08:00-17:00', '20:00', true, '03T21:00'],
  ['Su 20:00-02:00', '01:00', true, '03T02:00'],
  ['Mo,Tu 00:00-24:00', '12:00', true, '05T00:00'],
  ['sunrise-sunset', '20:00', true, '03T20:4'],
  ['Nov-Mar: 08:00-17:00', '12:00', false, null],
  ['24/7', '03:00', true, null],
])('%s at %s', (text, time, isOpen, until) => {
  const state = openStateAt(text, VIENNA, at(time));
  expect(state).toMatchObject({
    isOpen,
    until: until && { clock: expect.stringContaining(`2030-06-${until}`) },
  });
});

test.each([
  'Alltid öppet',
  '8-6',
  'Mo-Fr 08:00-18:00; PH off',
  '08:00-20:00 "members only"',
  'Mo 10:00+',
  '08:00-12:00; 14:00-18:00',
  'Su 20:00-02:00; Mo 08:00-12:00',
  '<b>24/7</b>',
  '',
])('nothing is claimed for "%s"', (text) => expect(openStateAt(text, VIENNA, at('12:00'))).toBeNull());

test("the place's own clocks count, unless a border or the midnight sun leaves doubt", () => {
  const [singapore, badajoz, tromso] = [
    { lat: 1.38, lon: 103.8 },
    { lat: 38.88, lon: -7.0 },
    { lat: 69.65, lon: 18.96 },
  ];
  expect(openStateAt('06:00-22:00', singapore, at('17:00'))).toEqual({
    isOpen: false,
    until: { clock: '2030-06-04T06:00', inMinutes: 420 },
  });
  expect(openStateAt('06:00-22:00', badajoz, at('12:00'))).toBeNull();
  expect(openStateAt('sunrise-sunset', tromso, at('12:00'))).toBeNull();
});
