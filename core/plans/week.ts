import { mondayOf } from '../progress/days';
import { type DayType, focusOn, overlap, type Plan } from './plan';
import type { Standing } from './replay';
import { BREAK_DAYS } from './track';

/** Then comes an easier week, which ends with a retest. */
export const BUILD_WEEKS = 4;
/** After this long, old results say too little. */
const RETEST_AFTER_DAYS = 42;

export interface Slot extends DayType {
  readonly day: number;
  /** The day that was chosen for it. */
  readonly usualDay: number;
}

const daysOff = ({ done }: Standing, day: number): number => day - (done.at(-1)?.day ?? day);

/** How many weeks of the block lie before this day's week. A break starts the block again. */
export function weeksBuilt(standing: Standing, day: number): number {
  if (daysOff(standing, day) >= BREAK_DAYS) return 0;
  return standing.weeks.filter((monday) => monday < mondayOf(day)).length;
}

/** What is left of a week's workouts, on the days that were chosen for them. */
function leftOf(plan: Plan, standing: Standing, from: number): Slot[] {
  const monday = mondayOf(from);
  const test = (kind: Slot['kind'], day: number): Slot => ({ kind, focus: 'full', day, usualDay: day });
  const thisWeek = standing.done.filter(({ day }) => mondayOf(day) === monday);
  const [baseline] = standing.done;
  const slots = [...plan.weekdays]
    .sort()
    .map((weekday): Slot => {
      const day = monday + weekday;
      return { kind: 'build', focus: focusOn(plan, weekday), day, usualDay: day };
    })
    .filter(({ day }) => day > (baseline?.day ?? from) + 1 || (baseline && baseline.day < monday));
  if (!baseline) return [test('baseline', from), ...slots];

  const used = thisWeek.filter((done) => done !== baseline).length;
  const last = slots.at(-1);
  const isRetested = thisWeek.some(({ kind }) => kind === 'retest');
  if (isRetested && thisWeek.some(({ kind }) => kind === 'easy')) return [];
  const built = weeksBuilt(standing, from);
  if (built === BUILD_WEEKS && last) {
    const easy = slots.filter(({ day }) => day < last.day - 1).slice(used);
    return [...easy.map((slot): Slot => ({ ...slot, kind: 'easy' })), test('retest', last.day)];
  }
  const [next, ...later] = slots.slice(used);
  if (!next) return [];
  const isOverdue = built > BUILD_WEEKS || daysOff(standing, from) >= RETEST_AFTER_DAYS;
  return [isOverdue ? test('retest', next.day) : next, ...later];
}

/** Whether a workout's muscles have had a day off, for one that is brought forward. */
export function isRested({ efforts }: Standing, { focus }: DayType, day: number): boolean {
  return !efforts.some((effort) => effort.day >= day - 1 && overlap(effort.focus, focus));
}

/**
 * The workouts still to come in the week of `from`. Each moves to the first day on which its muscles have had a
 * day's rest. One that no longer fits is dropped, so that no week holds more than was chosen.
 */
export function slotsFrom(plan: Plan, standing: Standing, from: number): Slot[] {
  const taken = standing.done.filter(({ day }) => day >= from).map(({ day }) => day);
  const monday = mondayOf(from);
  const efforts = standing.efforts.filter(({ day }) => day >= monday - 1);
  const slots: Slot[] = [];
  for (const slot of leftOf(plan, standing, from)) {
    let day = Math.max(
      slot.day,
      from,
      ...[...taken, ...slots.map((other) => other.day)].map((busy) => busy + 1),
    );
    const isTiredOn = (on: number): boolean =>
      [...efforts, ...slots].some((effort) => effort.day === on - 1 && overlap(effort.focus, slot.focus));
    while (isTiredOn(day)) day++;
    // Otherwise one late workout could push every later week along.
    const pushesMonday =
      day === monday + 6 && slot.kind === 'build' && isTiredOn(slot.day) && plan.weekdays.includes(0);
    if (day > monday + 6 || pushesMonday) break;
    slots.push({ ...slot, day });
  }
  return slots;
}
