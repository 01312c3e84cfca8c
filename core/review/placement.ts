import { jointsAt } from '../body/motion';
import { motionOf } from '../body/motions';
import type { FaultId } from '../coach/faults';
import type { View } from '../coach/sighting';
import type { ExerciseSet } from '../contract/workout';
import { isSameMovement, type Movement, factsOf } from '../exercises/catalogue';
import { isCameraMovement } from '../exercises/ids';
import { judgedFaults } from '../exercises/profiles/profiles';

/** Work that stays under this height is filmed from the ground, with the phone on its long edge. */
const FLOOR_WORK_UNDER_M = 1.1;
const SAME_VIEW_WITHIN_DEG = 30;

function placeFor({ exerciseId, variant }: Movement): { onFloor: boolean; offFrontDeg: number } {
  const motion = motionOf(exerciseId, variant);
  const heights = [0, 0.5].flatMap((cycle) => jointsAt(motion, cycle).map(([, y]) => y));
  return {
    onFloor: Math.max(...heights) < FLOOR_WORK_UNDER_M,
    offFrontDeg: Math.abs(motion.phoneDeg ?? motion.viewDeg),
  };
}

/** Whether the camera needs another place for `next`: other equipment, another height or another side. */
export function phoneMustMove(last: Movement, next: Movement): boolean {
  if (!isCameraMovement(next) || isSameMovement(last, next)) return false;
  if (!isCameraMovement(last)) return true;
  // The first that will do is the usual one.
  const samePlace = factsOf(last).needs?.[0] === factsOf(next).needs?.[0];
  const [from, to] = [placeFor(last), placeFor(next)];
  return (
    !samePlace ||
    from.onFloor !== to.onFloor ||
    Math.abs(from.offFrontDeg - to.offFrontDeg) > SAME_VIEW_WITHIN_DEG
  );
}

/** `whole` stands for any side, with the whole body in the picture. */
export type NeededView = View | 'whole';

/** The rules that a set left unjudged, by where the phone must stand to show them. */
export function viewsToJudge(set: ExerciseSet): { view: NeededView; faults: FaultId[] }[] {
  const rules = isCameraMovement(set) ? judgedFaults(set.exerciseId, set.variant) : [];
  const viewOf = (fault: FaultId): NeededView => rules.find((rule) => rule.fault === fault)?.view ?? 'whole';
  return [...new Set(set.notJudged.map(viewOf))].map((view) => ({
    view,
    faults: set.notJudged.filter((fault) => viewOf(fault) === view),
  }));
}
