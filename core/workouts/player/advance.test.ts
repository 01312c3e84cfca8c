import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { MAX_SETS_PER_WORKOUT, workoutSchema } from '../../contract/workout';
import { keyOf, movementOf, MOVEMENTS } from '../../exercises/catalogue';
import { numberedId } from '../../races/simulate';
import { movedTo } from '../edits';
import { amountOf, personalRecords } from '../records';
import { isTimed, setsOf } from '../routine';
import { ROUTINES } from '../routines';
import { emptySet, withManualAmount } from '../sets';
import { advance, playAt } from './advance';
import {
  anotherSet,
  canJoin,
  countdownOf,
  playSchema,
  roundsDone,
  setsDone,
  startPlay,
  workoutOf,
} from './play';

const START = Date.parse('2027-01-10T10:00:00Z');
const HEADING = { id: numberedId(1), title: 'Bars', stationId: null, equipment: null };
const step = (key, sets, target, restSeconds = 0) => ({ ...movementOf(key), sets, target, restSeconds });

/** A play, a clock, and an athlete who counts by hand. */
function athlete(blocks, lastWeightOf = (_movement) => 0) {
  let ids = 1;
  const self = {
    now: START,
    play: startPlay(HEADING, { id: 'test', title: null, level: null, blocks }, lastWeightOf, START),
    send: (event) => void (self.play = advance(self.play, event, self.now)),
    wait(seconds) {
      self.now += seconds * 1000;
      self.send({ type: 'tick' });
    },
    up: () => self.play.steps[self.play.queue[0]],
    report(type, amount, more = {}) {
      const blank = emptySet(numberedId(++ids), { ...self.up(), workoutId: HEADING.id });
      self.send({ type, turn: self.play.turn, set: { ...withManualAmount(blank, amount), ...more } });
    },
    toCome: () => self.play.queue.map((index) => keyOf(self.play.steps[index])),
    did: () => setsDone(self.play).map((set) => `${keyOf(set)} ${amountOf(set)}`),
  };
  return self;
}

const BARS = [
  { kind: 'straight', steps: [step('pull-up', 2, 5, 120)] },
  { kind: 'superset', steps: [step('dip', 2, 8), step('row', 2, 10, 90)] },
];

describe('blocks', () => {
  it("takes last time's weight, but not in a warm-up or over a set one, and a warm-up sets no record", () => {
    const me = athlete(
      [
        { kind: 'warm-up', steps: [step('pull-up', 1, 3)] },
        { kind: 'straight', steps: [step('pull-up', 1, 5), { ...step('dip', 1, 5), weightKg: -10 }] },
      ],
      () => 20,
    );
    for (const amount of [3, 5, 5]) me.report('finish', amount);
    const workout = workoutOf(me.play, null);
    expect(workout.sets).toMatchObject([{ weightKg: 0, warmUp: true }, { weightKg: 20 }, { weightKg: -10 }]);
    expect(personalRecords([workout]).map(({ weightKg }) => weightKg)).toEqual([-10, 20]);
  });

  it('runs a rest from the last rep that the camera saw', () => {
    const me = athlete(BARS);
    me.wait(30);
    me.report('finish', 5, { manual: false, workEndedAt: new Date(me.now - 4000).toISOString() });
    expect(me.play.rest).toEqual({ totalMs: 120_000, leftMs: 116_000 });
  });

  it('starts an EMOM set every minute, however long each took', () => {
    const me = athlete([{ kind: 'emom', minutes: 3, steps: [step('burpee', 1, 8), step('squat', 1, 15)] }]);
    me.wait(10);
    me.wait(25);
    me.report('finish', 8);
    expect(me.play.rest.leftMs).toBe(35_000);
    me.wait(35);
    me.wait(60);
    expect(countdownOf(me.play)).toBe(0);
    me.report('finish', 11);
    expect([me.play.rest, countdownOf(me.play)]).toEqual([null, 60_000]);
    me.report('finish', 8);
    expect([me.play.status, me.did()]).toEqual(['ended', ['burpee 8', 'squat 11', 'burpee 8']]);
  });

  it('goes round an AMRAP until time is up, keeps the part set, and stops its clock for a pause', () => {
    const me = athlete([
      { kind: 'amrap', minutes: 1, steps: [step('push-up', 1, 5), step('squat', 1, 10)] },
      ...BARS,
    ]);
    me.wait(10);
    for (const amount of [5, 10, 5, 10]) {
      me.wait(13);
      me.report('finish', amount);
    }
    me.send({ type: 'pause' });
    me.wait(600);
    me.send({ type: 'resume' });
    expect(countdownOf(me.play)).toBe(8000);
    me.wait(8);
    me.report('finish', 3);
    expect([roundsDone(me.play, 0), me.did().at(-1), me.toCome()[0]]).toEqual([2, 'push-up 3', 'pull-up']);
    expect(me.play.rest.leftMs).toBe(90_000);
  });
});

it('does not count a round whose last set was cut short', () => {
  const me = athlete([{ kind: 'amrap', minutes: 1, steps: [step('squat', 1, 3)] }]);
  me.wait(10);
  for (const amount of [3, 3, 2]) me.report('finish', amount);
  expect(roundsDone(me.play, 0)).toBe(2);
});

describe('changes of plan', () => {
  it('jumps past a taken bar and comes back to it', () => {
    const me = athlete(BARS);
    me.send({ type: 'jump', step: 2 });
    expect(me.toCome()).toEqual(['row', 'dip', 'dip', 'row', 'pull-up', 'pull-up']);
  });

  it('leaves a warm-up behind', () => {
    const me = athlete([{ kind: 'warm-up', steps: [step('squat', 2, 6)] }, BARS[0]]);
    me.send({ type: 'jump', step: 1 });
    expect(me.toCome()).toEqual(['pull-up', 'pull-up']);
  });

  it('swaps the remaining sets, and keeps the reps of the one under way', () => {
    const me = athlete(BARS);
    me.report('progress', 2);
    me.send({ type: 'swap', step: 0, to: movementOf('dead-hang'), weightKg: 0 });
    expect([me.did(), me.toCome().slice(0, 3)]).toEqual([['pull-up 2'], ['dead-hang', 'dead-hang', 'dip']]);
    expect(me.up().target).toBe(20);
  });

  it('adds, skips, corrects and undoes sets', () => {
    const me = athlete(BARS);
    me.report('finish', 5);
    me.send({ type: 'add', step: 0 });
    me.send({ type: 'skip', step: 1 });
    expect(me.toCome()).toEqual(['pull-up', 'pull-up', 'dip', 'row', 'row']);
    const setId = setsDone(me.play)[0].id;
    me.send({ type: 'correct', setId, edit: { amount: 4, variant: 'chin-up', weightKg: 5 } });
    expect(me.did()).toEqual(['pull-up/chin-up 4']);
    me.send({ type: 'undo', setId });
    expect([me.did(), me.play.rest, me.toCome().length]).toEqual([[], null, 6]);
  });

  it("does not lose an AMRAP's exercise for good over one skipped set", () => {
    const me = athlete([{ kind: 'amrap', minutes: 5, steps: [step('push-up', 1, 5), step('squat', 1, 10)] }]);
    me.wait(10);
    me.send({ type: 'skip', step: 1 });
    me.send({ type: 'skip', step: 0 });
    expect(me.toCome()).toEqual(['squat', 'push-up']);
  });

  it('resumes a killed app in its rest, or paused with the counted reps kept', () => {
    const me = athlete(BARS);
    me.report('progress', 3);
    expect(advance(me.play, { type: 'reopen' }, me.now + 20_000)).toMatchObject({
      status: 'running',
      rest: { leftMs: 100_000 },
      done: [{ set: { reps: 3 } }],
    });
    expect(advance(me.play, { type: 'reopen' }, me.now + 900_000)).toMatchObject({
      status: 'paused',
      rest: null,
    });
  });
});

describe('the saved workout', () => {
  const plank = () => {
    const me = athlete([{ kind: 'straight', steps: [step('plank', 1, 120)] }]);
    me.wait(1);
    me.report('finish', 125);
    return { ...workoutOf(me.play, null), title: null, routineId: undefined };
  };
  const lengthOf = ({ startedAt, endedAt }) => Date.parse(endedAt) - Date.parse(startedAt);

  it('lasts as long as a hold that was typed in', () => {
    expect(lengthOf(plank())).toBe(125_000);
  });

  it('leaves out the hours that a set stood waiting', () => {
    const me = athlete([{ kind: 'straight', steps: [step('pull-up', 2, 5)] }]);
    me.wait(30);
    me.report('finish', 5);
    me.wait(9 * 3600);
    me.report('finish', 5);
    expect(lengthOf(workoutOf(me.play, null))).toBeLessThan(20 * 60_000);
  });

  it('is dated by its first work, however long before the player was opened', () => {
    const me = athlete(BARS);
    me.wait(10);
    me.send({ type: 'pause' });
    me.wait(24 * 3600);
    me.send({ type: 'resume' });
    me.wait(20);
    me.report('finish', 5);
    const workout = workoutOf(me.play, null);
    expect([Date.parse(workout.endedAt), lengthOf(workout)]).toEqual([me.now, 30_000]);
  });

  it('takes another set with the same target after the rest, for half an hour', () => {
    const now = Date.parse(plank().endedAt) + 20_000;
    expect(anotherSet(plank(), null, now)).toMatchObject({
      id: HEADING.id,
      steps: [{ target: 120 }],
      rest: { leftMs: 70_000 },
    });
    expect([canJoin(plank(), now), canJoin(plank(), now + 1_800_000)]).toEqual([true, false]);
  });

  it('moves to another day of its own time zone, and never into the future', () => {
    const late = { ...plank(), utcOffsetMinutes: 14 * 60 + 30 };
    expect(movedTo(late, '2027-01-11', START + 1e9)).toEqual(late);
    expect(movedTo(late, '2027-01-09', START + 1e9).endedAt).toBe('2027-01-08T10:00:01.000Z');
    const moved = movedTo(late, '2027-01-12', START + 86_000_000);
    expect([Date.parse(moved.endedAt), lengthOf(moved)]).toEqual([START + 86_000_000, 125_000]);
  });
});

describe('whatever happens', () => {
  const move = fc.record({
    type: fc.constantFrom(
      ...['finish', 'finish', 'finish', 'progress', 'progress', 'skipRest', 'skipRest', 'tick', 'extendRest'],
      ...['pause', 'resume', 'jump', 'add', 'skip', 'drop', 'swap', 'adjust', 'correct', 'undo', 'reopen'],
    ),
    pick: fc.nat(200),
    amount: fc.nat(12),
    // Sometimes the phone's clock is set back.
    seconds: fc.integer({ min: -20, max: 150 }),
  });
  const story = fc.tuple(fc.constantFrom(...ROUTINES), fc.array(move, { maxLength: 60, size: 'max' }));

  function make(me, { type, pick, amount, seconds }) {
    me.now += seconds * 1000;
    if (type === 'finish' || type === 'progress') return me.up() && me.report(type, amount);
    const set = setsDone(me.play)[pick % me.play.done.length];
    me.send({
      type,
      ms: 15_000,
      step: pick % me.play.steps.length,
      to: MOVEMENTS[pick % MOVEMENTS.length],
      weightKg: 0,
      changes: { target: amount + 1 },
      setId: set?.id,
      edit: { amount: amount + 1, variant: 'standard', weightKg: 0 },
    });
  }

  const check = (property) => fc.assert(fc.property(story, property), { seed: 14, numRuns: 150 });

  it('keeps every set that was done unless it is undone, and invents none', () => {
    check(([routine, moves]) => {
      const me = athlete(routine.blocks);
      for (const next of moves) {
        const before = me.play;
        make(me, next);
        const idsOf = ({ done }) => done.map(({ set }) => set.id);
        const [had, has] = [idsOf(before), idsOf(me.play)];
        const gained = has.filter((id) => !had.includes(id));
        expect(had.filter((id) => !has.includes(id)).length).toBeLessThanOrEqual(
          Number(next.type === 'undo'),
        );
        if (next.type === 'finish')
          expect(gained.length).toBe(Number(next.amount > 0 && !before.rest && before.status !== 'ended'));
        else if (next.type !== 'progress')
          expect(gained).toEqual(before.open && !me.play.open ? [before.open.id] : []);
      }
    });
  });

  it('can be stored at any point, always has a set to come, and ends as a valid workout or none', () => {
    check(([routine, moves]) => {
      const me = athlete(routine.blocks);
      for (const next of moves) {
        make(me, next);
        expect(me.play.queue.length === 0).toBe(me.play.status === 'ended');
      }
      expect(playSchema.parse(JSON.parse(JSON.stringify(me.play)))).toEqual(me.play);
      me.send({ type: 'end' });
      const workout = workoutOf(me.play, null);
      expect(workout ? workoutSchema.safeParse(workout).error : me.did()[0]).toBeUndefined();
    });
  });

  it('ignores a second word of the same set, and stands still while paused', () => {
    check(([routine, moves]) => {
      const me = athlete(routine.blocks);
      for (const next of moves) make(me, next);
      me.send({ type: 'skipRest' });
      const { turn } = me.play;
      if (me.up()) me.report('finish', 5);
      me.send({ type: 'skipRest' });
      me.send({ type: 'pause' });
      const before = me.play;
      me.send({ type: 'finish', turn, set: setsDone(before).at(-1) });
      expect(playAt(me.play, me.now + 1e6)).toEqual({ ...before, atMs: me.now + 1e6 });
    });
  });

  it('can always be played to its end', () => {
    check(([routine, moves]) => {
      const me = athlete(routine.blocks);
      for (const next of moves) make(me, next);
      me.send({ type: 'resume' });
      for (let sets = 0; sets < MAX_SETS_PER_WORKOUT && me.up(); sets++) {
        me.wait(me.play.rest ? me.play.rest.leftMs / 1000 : 0);
        me.wait(20);
        me.report('finish', 5);
      }
      expect(me.play.status).toBe('ended');
    });
  });

  it('plays an undisturbed workout as written, and stops an endless one at the most sets a workout holds', () => {
    for (const routine of ROUTINES.filter(({ blocks }) => !blocks.some(({ kind }) => isTimed(kind)))) {
      const me = athlete(routine.blocks);
      while (me.up()) {
        me.report('finish', 5);
        me.wait(600);
      }
      expect(setsDone(me.play).map(keyOf)).toEqual(setsOf(routine).map(keyOf));
    }
    const me = athlete([{ kind: 'amrap', minutes: 40, steps: [step('squat', 1, 1)] }]);
    me.wait(10);
    while (me.up()) me.report('finish', 1);
    expect(me.did()).toHaveLength(MAX_SETS_PER_WORKOUT);
  });
});
