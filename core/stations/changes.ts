import type { StationDraft } from '../contract/station';
import type { EquipmentId } from './equipment';
import { distanceM } from './geo';

/** The pack rounds positions, so a smaller step is not a move. */
const LEAST_MOVE_M = 2;

export type StationChange =
  | { kind: 'name'; name: string }
  | { kind: 'type'; type: StationDraft['type'] }
  | { kind: 'added' | 'removed'; equipment: EquipmentId[] }
  | { kind: 'moved'; metres: number };

/** What an edit would alter. */
export function changesBetween(before: StationDraft, after: StationDraft): StationChange[] {
  const added = after.equipment.filter((piece) => !before.equipment.includes(piece));
  const removed = before.equipment.filter((piece) => !after.equipment.includes(piece));
  const metres = distanceM(before, after);
  const changes: StationChange[] = [];
  if (after.name !== before.name) changes.push({ kind: 'name', name: after.name });
  if (after.type !== before.type) changes.push({ kind: 'type', type: after.type });
  if (added.length > 0) changes.push({ kind: 'added', equipment: added });
  if (removed.length > 0) changes.push({ kind: 'removed', equipment: removed });
  if (metres >= LEAST_MOVE_M) changes.push({ kind: 'moved', metres });
  return changes;
}
