import { sampleWorkout } from '@ows/core/progress/sampleHistory';
import { numberedId } from '@ows/core/races/simulate';
import { movedTo } from '@ows/core/workouts/edits';
import { advance } from '@ows/core/workouts/player/advance';
import { anotherSet } from '@ows/core/workouts/player/play';
import { workouts } from '@/data/workouts';
import { closePlay, plays } from './plays';

const workout = sampleWorkout('2026-05-04T10:00Z', [{ reps: 1 }, { reps: 2 }], { utcOffsetMinutes: 0 });
const [first, second] = workout.sets;
const nowMs = Date.parse('2026-05-04T10:12Z');
const newSet = (reps) => ({ ...first, id: numberedId(reps), reps });
const FINISH = { type: 'finish', turn: 0, set: newSet(5) };

const saved = () => workouts.get(workout.id);
const savedReps = async () => (await saved())?.sets.map(({ reps }) => reps);
const meanwhile = (sets) => workouts.put({ ...workout, sets });
const played = (...events) =>
  events.reduce((play, event) => advance(play, event, nowMs), anotherSet(workout, null, nowMs));

/** As after a kill. */
async function close(play) {
  await plays.put(play);
  await closePlay(await plays.get(play.id));
}

beforeEach(() => workouts.remove(workout.id));

describe('another set, while a second device changes the workout,', () => {
  it('keeps what that one corrected, deleted and added, also when it is saved twice', async () => {
    await meanwhile([{ ...first, reps: 7 }, newSet(4)]);
    await close(played(FINISH));
    await close(played(FINISH));
    expect(await savedReps()).toEqual([7, 4, 5]);
    expect(await saved()).not.toHaveProperty('joined');
  });

  it('applies its own corrections and undoing', async () => {
    await meanwhile([{ ...first, weightKg: 8 }, second]);
    const edit = { amount: 9, variant: 'standard', weightKg: 0 };
    await close(played({ type: 'correct', setId: first.id, edit }, { type: 'undo', setId: second.id }));
    expect((await saved()).sets).toMatchObject([{ reps: 9, weightKg: 8 }]);
  });

  it('keeps the date that it was given', async () => {
    await workouts.put(movedTo(workout, '2026-05-01', nowMs));
    await close(played(FINISH));
    expect(await saved()).toMatchObject({
      startedAt: '2026-05-01T10:00:00.000Z',
      endedAt: '2026-05-01T10:12:00.000Z',
    });
  });

  it('deletes the workout with its last set, and not before', async () => {
    const undone = played(...workout.sets.map(({ id }) => ({ type: 'undo', setId: id })));
    await meanwhile([first, second, newSet(4)]);
    await close(undone);
    expect(await savedReps()).toEqual([4]);
    await meanwhile([first, second]);
    await close(undone);
    expect([await saved(), await plays.ids()]).toEqual([null, []]);
  });

  it('brings back no set of a deleted workout', async () => {
    await close(played(FINISH));
    expect(await savedReps()).toEqual([5]);
    expect(await saved()).not.toHaveProperty('joined');
  });

  it('drops no set when release 0.2.0 began it', async () => {
    await meanwhile([first, second, newSet(4)]);
    await close({ ...played(FINISH), joined: undefined });
    expect(await savedReps()).toEqual([1, 2, 4, 5]);
  });
});
