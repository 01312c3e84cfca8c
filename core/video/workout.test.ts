import { expect, it } from 'vitest';
import { emptySet } from '../workouts/sets';
import { workoutOfVideo } from './workout';

const set = {
  ...emptySet('set', { workoutId: 'workout', exerciseId: 'plank' }),
  holdTimeline: [{ fromMs: 5000, toMs: 35_000 }],
};

it.each([
  ['an earlier day', '2026-05-09T08:00:00Z', ['12:00:00', '12:01:30']],
  ['today', '2026-05-02T08:00:00Z', ['07:58:30', '08:00:00']],
  ['today, just after midnight', '2026-05-02T00:00:20Z', ['00:00:00', '00:00:20']],
])('stays within the chosen day and out of the future: %s', (_, now, times) => {
  const workout = workoutOfVideo({
    id: 'workout',
    userId: null,
    sets: [0, 60_000].map((fromMs) => ({ set, fromMs })),
    dayStartMs: Date.parse('2026-05-02T00:00:00Z'),
    nowMs: Date.parse(now),
  });
  expect([workout.startedAt, workout.endedAt]).toEqual(times.map((time) => `2026-05-02T${time}.000Z`));
  expect(workout).toMatchObject({ source: 'free', fromVideo: true });
});
