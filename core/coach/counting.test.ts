import fc from 'fast-check';
import { afterEach, describe, expect, it } from 'vitest';
import { cameraFor } from '../body/camera';
import { film, filmSet, framesOf } from '../body/film';
import { motionOf } from '../body/motions';
import { reps, rest } from '../body/scenes';
import { exerciseSetSchema } from '../contract/workout';
import { profileOf } from '../exercises/profiles/profiles';
import { createCoach } from './coach';
import { coached, REP_MOVEMENTS, said } from './testing';

// On a busy machine these can outlast the runner's patience unless it gets a turn between them.
afterEach(() => new Promise((resolve) => setTimeout(resolve)));

describe.each(REP_MOVEMENTS)('%s, %s', (exerciseId, variant) => {
  const count = (options) =>
    coached(filmSet(exerciseId, { variant, amount: 3, fps: 15, ...options }), { exerciseId, variant });

  it.each([0, 40, 90, 140, 180, -65])('counts clean reps without a fault from %i°', (yawDeg) => {
    const set = count({ camera: { yawDeg }, fps: 10 });
    expect(set.repLog.map(({ counted, faults }) => ({ counted, faults }))).toEqual(
      Array(3).fill({ counted: true, faults: [] }),
    );
    expect(set.formScore).toBe(100);
  });

  const { alternates, thenJumps, lowersFor } = profileOf(exerciseId, variant);

  it('counts at 8 and 60 frames a second, and very fast and very slow reps', () => {
    // Nobody runs or jumps in slow motion.
    const slowest = alternates ? 2 : thenJumps ? 4 : 14;
    const fastest = motionOf(exerciseId, variant).seconds / 2.5;
    const sets = [
      { fps: 8 },
      { fps: 60, leadInSeconds: 1, leadOutSeconds: 0.5 },
      { secondsEach: fastest },
      { secondsEach: slowest, fps: 5 },
    ];
    expect(sets.map((options) => count({ noiseM: 0.005, ...options }).reps)).toEqual([3, 3, 3, 3]);
  });

  if (!alternates)
    it('drops no half rep silently', () => {
      // The first half of a knee's bend lowers the hips little, and on one leg it is the hips that are followed.
      const depths = /pistol|split/.test(exerciseId) ? [0.65, 0.75, 0.85] : [0.56, 0.65, 0.75];
      expect(count({ form: (rep) => ({ depth: depths[rep] }) }).repLog).toHaveLength(3);
    });

  if (!lowersFor)
    it('is counted by the standard variant too', () => {
      expect(coached(filmSet(exerciseId, { variant, amount: 3, fps: 10 }), { exerciseId }).reps).toBe(3);
    });
});

describe('the thresholds of a squat', () => {
  const squats = (form, options = {}) =>
    coached(filmSet('squat', { amount: 2, form, ...options }), { exerciseId: 'squat' });

  describe.each([0.15, 0.7, 1.4])('with the phone %f m up', (heightM) => {
    it.each([0, 45, 90, 135, 180])('count 99° and not 105° from %i°', (yawDeg) => {
      const camera = { yawDeg, heightM };
      expect([99, 105].map((bottomDeg) => squats({ bottomDeg }, { camera }).reps)).toEqual([2, 0]);
    });
  });

  it('announce and list a rep that is too shallow', () => {
    const set = squats({ bottomDeg: 115 });
    expect(said(set)).toEqual(['go', 'no-rep depth', 'no-rep depth']);
    expect(set.repLog).toMatchObject(Array(2).fill({ counted: false, faults: ['depth'] }));
  });

  it('need the athlete to stand up again', () => {
    const set = squats((rep) => ({ noLockout: rep === 0 ? 0.25 : 0 }));
    expect(said(set).slice(0, 3)).toEqual(['go', 'no-rep lockout', 'count 1']);
    expect(set.reps).toBe(1);
  });

  it('urge on an athlete who stops short of standing, and list the rep if they never do', () => {
    const set = squats({ noLockout: 0.25 }, { amount: 1, leadOutSeconds: 3 });
    expect(said(set)).toEqual(['go', 'correction lockout']);
    expect(set.repLog).toMatchObject([{ counted: false, faults: ['lockout'] }]);
  });

  it('hold when the model reads every straight knee as 150°', () => {
    const frames = filmSet('squat', { amount: 4, form: { noLockout: 0.23 }, leadInSeconds: 0 });
    const still = frames.at(-1);
    const leadIn = Array.from({ length: 60 }, (_, i) => ({ ...still, t: i * 33 }));
    const working = frames.slice(30).map((frame) => ({ ...frame, t: frame.t + 1000 }));
    expect(coached([...leadIn, ...working], { exerciseId: 'squat' }).reps).toBe(4);
  });
});

describe('a set', () => {
  it.each(['squat', 'push-up', 'pull-up', 'crunch'])('of %s stays exact for two minutes', (exerciseId) => {
    const frames = filmSet(exerciseId, {
      amount: 60,
      secondsEach: 2,
      fps: 12,
      noiseM: 0.008,
      dropouts: 0.05,
    });
    expect(coached(frames, { exerciseId }).reps).toBe(60);
  });

  it('counts the first rep of an athlete who does not wait', () => {
    const set = coached(filmSet('squat', { amount: 2, leadInSeconds: 0 }), { exerciseId: 'squat' });
    expect(said(set)).toEqual(['count 1', 'count 2']);
  });

  it('ignores repeated and backward timestamps, and does not depend on where the clock starts', () => {
    const frames = filmSet('squat', { amount: 2, fps: 10 });
    const stuttering = frames.flatMap((frame, i) => [frame, frame, frames[i >> 1]]);
    const late = stuttering.map((frame) => ({ ...frame, t: frame.t + 5e9 }));
    expect(coached(late, { exerciseId: 'squat' }).repLog).toEqual(
      coached(frames, { exerciseId: 'squat' }).repLog,
    );
  });

  it('survives frames that are not numbers', () => {
    const broken = Array(33).fill([NaN, NaN, NaN, 1]);
    const frames = filmSet('squat', { amount: 2 }).map((frame, i) =>
      i % 7 === 3 ? { ...frame, [i % 2 ? 'landmarks' : 'world']: broken } : frame,
    );
    expect(coached(frames, { exerciseId: 'squat' })).toMatchObject({ reps: 2, formScore: 100 });
  });

  it('ends at the most reps that can be stored', () => {
    const motion = motionOf('squat');
    const oneRep = film([reps(motion, 1, { secondsEach: 1 })], cameraFor(motion), { fps: 6 }).slice(0, 6);
    const coach = createCoach({ exerciseId: 'squat' });
    let update;
    for (let i = 0; i < 6 * 2005; i++) update = coach.push({ ...oneRep[i % 6], t: i * 167 });
    expect(update).toMatchObject({ phase: 'ended', reps: 2000 });
  });
});

it('counts any exercise exactly, from anywhere, through noise and lost frames', () => {
  const between = (min, max) => fc.double({ min, max, noNaN: true });
  const filming = fc.record({
    fps: fc.integer({ min: 10, max: 30 }),
    seed: fc.nat(),
    noiseM: between(0, 0.008),
    dropouts: between(0, 0.1),
  });
  const placing = fc.record({
    yawDeg: fc.integer({ min: -180, max: 180 }),
    heightM: between(0.2, 1.3),
    rollDeg: between(-8, 8),
  });
  const stored = exerciseSetSchema.pick({ reps: true, formScore: true, repLog: true, notJudged: true });
  fc.assert(
    fc.property(
      fc.constantFrom(...REP_MOVEMENTS),
      fc.integer({ min: 1, max: 3 }),
      placing,
      filming,
      ([exerciseId, variant], amount, place, options) => {
        const motion = motionOf(exerciseId, variant);
        const scenes = [rest(motion, 1), reps(motion, amount), rest(motion, 0.5, amount)];
        const frames = framesOf(
          motion.strideM ? scenes.slice(0, 2) : scenes,
          cameraFor(motion, place),
          options,
        );
        const set = coached(frames, { exerciseId, variant });
        expect(stored.parse(set).reps).toBe(amount);
      },
    ),
    { seed: 7, numRuns: 80 },
  );
});
