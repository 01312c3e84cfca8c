import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { countsFor, outcomeAt, outcomeOfAnswer } from './challenge';
import { formatFriendCode, friendCodeFrom, friendPath, readFriendCode } from './friendCode';

const at = (hour) => new Date(Date.UTC(2030, 0, 1) + hour * 3_600_000).toISOString();
const challenge = (kind, state) => ({
  kind,
  state,
  startsAt: at(10),
  endsAt: at(20),
  winnerId: null,
  draw: false,
  provisional: false,
});
const times = (...totals) => totals.map((totalMs, index) => ({ userId: 'abc'[index], totalMs }));

describe('a challenge', () => {
  it.each([
    ['headToHead', 'open', 15, times(5, 6), 'open', null],
    ['headToHead', 'open', 20, times(5), 'expired', null],
    ['headToHead', 'accepted', 9, [], 'accepted', null],
    ['headToHead', 'accepted', 10, [], 'active', null],
    ['headToHead', 'active', 19, times(5), 'active', null],
    ['headToHead', 'active', 15, times(6, 5), 'completed', 'b'],
    ['headToHead', 'active', 15, times(5, 5), 'completed', null],
    ['headToHead', 'active', 20, times(5), 'completed', 'a'],
    ['headToHead', 'accepted', 20, [], 'expired', null],
    ['headToHead', 'declined', 20, times(5), 'declined', null],
    ['community', 'open', 9, [], 'open', null],
    ['community', 'open', 15, times(5, 6), 'active', null],
    ['community', 'active', 20, times(7, 7, 6), 'completed', 'c'],
    ['community', 'active', 20, times(6, 7, 6), 'completed', null],
    ['community', 'open', 20, [], 'expired', null],
  ])('%s, %s, at hour %i with %j is %s, won by %s', (kind, before, hour, finishes, state, winnerId) => {
    const draw = state === 'completed' && winnerId === null;
    expect(outcomeAt(challenge(kind, before), finishes, at(hour))).toMatchObject({ state, winnerId, draw });
  });

  it.each([
    ['headToHead', 'active', 20, times(5), true],
    ['headToHead', 'active', 43.9, [], true],
    ['headToHead', 'active', 44, times(5), false],
    ['headToHead', 'active', 21, times(5, 6), false],
    ['headToHead', 'open', 20, [], false],
    ['community', 'active', 19, times(5, 6), false],
    ['community', 'active', 21, times(5, 6), true],
  ])('%s, %s, at hour %d with %j is provisional: %s', (kind, before, hour, finishes, provisional) => {
    expect(outcomeAt(challenge(kind, before), finishes, at(hour)).provisional).toBe(provisional);
  });

  it('makes only legal moves, and keeps a final result for good', () => {
    const ENDS = ['completed', 'expired'];
    const NEXT = {
      open: ['accepted', 'declined', 'active', ...ENDS],
      accepted: ['active', ...ENDS],
      active: ENDS,
    };
    const step = fc.record({
      hours: fc.nat(12),
      answer: fc.option(fc.boolean()),
      totals: fc.array(fc.nat(2), { maxLength: 2 }),
    });
    fc.assert(
      fc.property(fc.constantFrom('headToHead', 'community'), fc.array(step), (kind, steps) => {
        let [current, hour] = [challenge(kind, 'open'), 0];
        for (const { hours, answer, totals } of steps) {
          const [now, finishes] = [at((hour += hours)), times(...totals)];
          const answered = answer === null ? null : outcomeOfAnswer(current, answer, finishes, now);
          const next = { ...current, ...(answered ?? outcomeAt(current, finishes, now)) };
          if (current.provisional) expect(ENDS).toContain(next.state);
          else if (next.state === current.state) expect(next).toEqual(current);
          else expect(NEXT[current.state]).toContain(next.state);
          if (hour >= 20) expect([...ENDS, 'declined']).toContain(next.state);
          if (hour >= 44) expect(next.provisional).toBe(false);
          current = next;
        }
      }),
      { seed: 6, numRuns: 200 },
    );
  });

  it.each([
    [10, 11, true],
    [19, 20, true],
    [9.9, 11, false],
    [19.5, 20, false],
    [12, 44, true],
    [12, 44.1, false],
    [12, 9, false],
  ])('an hour-long attempt from hour %d, submitted at %d, counts: %s', (started, submitted, counts) => {
    const attempt = { startedAt: at(started), totalMs: 3_600_000, submittedAt: at(submitted) };
    expect(countsFor(challenge('community', 'active'), attempt)).toBe(counts);
  });
});

describe('a friend code', () => {
  it('is read back as it is shown, spoken or linked', () => {
    fc.assert(
      fc.property(fc.uint8Array({ minLength: 8, maxLength: 8 }), (bytes) => {
        const code = friendCodeFrom(bytes);
        const typed = ` ${formatFriendCode(code).toLowerCase().replace(/0/g, 'o').replace(/1/g, 'l')}\n`;
        expect([typed, `Add me: https://x.test${friendPath(code)}?a=1`].map(readFriendCode)).toEqual([
          code,
          code,
        ]);
      }),
      { seed: 6 },
    );
  });

  it.each(['', 'ABCD123', 'ABCD12345', 'ABCD12#4', 'https://x.test/run/ABCD1234'])('is not in %j', (text) => {
    expect(readFriendCode(text)).toBeNull();
  });
});
