/** OpenStreetMap's `fitness_station` values. Ids are stored, so they are never renamed or removed. */
export const EQUIPMENT_IDS = [
  'horizontal_bar',
  'parallel_bars',
  'horizontal_ladder',
  'rings',
  'wall_bars',
  'push-up',
  'sit-up',
  'hyperextension',
  'captains_chair',
  'box',
  'stairs',
  'wall',
  'balance_beam',
  'slackline',
  'stepping_stones',
  'slalom',
  'hurdling',
  'leapfrog',
  'beam_jump',
  'log_lifting',
  'battling_ropes',
  'stretch_bars',
  'chest_press',
  'shoulder_press',
  'pull_down',
  'leg_press',
  'rower',
  'exercise_bike',
  'elliptical_trainer',
  'air_walker',
  'steering_wheel',
  'sign',
] as const;

export type EquipmentId = (typeof EQUIPMENT_IDS)[number];

/** What an athlete can use at a station today. */
export function workingEquipment(station: {
  readonly equipment: readonly EquipmentId[];
  readonly broken?: readonly EquipmentId[] | null;
}): EquipmentId[] {
  return station.equipment.filter((piece) => !station.broken?.includes(piece));
}

export function inCatalogueOrder(equipment: Iterable<EquipmentId>): EquipmentId[] {
  const present = new Set(equipment);
  return EQUIPMENT_IDS.filter((id) => present.has(id));
}
