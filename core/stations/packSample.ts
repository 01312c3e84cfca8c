import type { EquipmentId } from './equipment';
import type { SampleStation } from './packLayout';
import { writePackOfSamples } from './packWriter';

type Plan = [
  name: string,
  type: SampleStation['type'],
  northM: number,
  eastM: number,
  equipment: EquipmentId[],
];

/** A loop of about 1.5 km. Neighbours are a short run apart, and well clear of each other's arrival circle. */
const PLANS: Plan[] = [
  [
    'Main rig',
    'calisthenics',
    0,
    0,
    ['horizontal_bar', 'parallel_bars', 'horizontal_ladder', 'rings', 'wall_bars', 'push-up'],
  ],
  ['Pull-up corner', 'calisthenics', 150, 70, ['horizontal_bar', 'rings']],
  ['Core benches', 'trail', 260, 220, ['sit-up', 'hyperextension', 'captains_chair']],
  ['Hill steps', 'trail', 170, 390, ['stairs', 'box', 'wall']],
  ['Dip bars', 'calisthenics', -10, 430, ['parallel_bars', 'push-up']],
  ['Balance trail', 'trail', -170, 340, ['balance_beam', 'stepping_stones', 'slackline', 'hurdling']],
  [
    'Machine garden',
    'calisthenics',
    -230,
    160,
    ['chest_press', 'leg_press', 'pull_down', 'rower', 'air_walker'],
  ],
  ['Open lawn', 'trail', -140, 10, []],
];

/** Invented stations, so that a newcomer can try everything before any real ones are imported. */
export const SAMPLE_PARK: readonly SampleStation[] = PLANS.map(
  ([name, type, northM, eastM, equipment], index) => ({
    id: `5a3b1e00-0000-4000-8000-00000000000${index + 1}`,
    // The label is part of the name, so it follows the station into runs, speech and reels.
    name: `${name} (sample)`,
    type,
    northM,
    eastM,
    equipment,
  }),
);

export function writeSamplePack(): Uint8Array {
  return writePackOfSamples(SAMPLE_PARK, new Date(0).toISOString());
}
