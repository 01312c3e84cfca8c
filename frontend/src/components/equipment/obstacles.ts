import { arch, block, cylinder, post, times, tube, type Part } from './parts';

function stump(x: number, z: number, height: number, radius: number): Part[] {
  return [
    cylinder('wood', [x, 0, z], radius, 'y', height),
    cylinder('grip', [x, height, z], radius, 'y', 0.05),
  ];
}

/** What a fitness trail has for balance and agility. */
export const OBSTACLES = {
  balance_beam: () => [
    ...[-0.9, 0.9].map((x) => block('steel', [x - 0.07, 0, -0.22], [x + 0.07, 0.38, 0.22])),
    block('grip', [-1.3, 0.38, -0.09], [1.3, 0.52, 0.09]),
  ],
  slackline: () => [
    cylinder('wood', [-1.25, 0, 0], 0.12, 'y', 1.05),
    tube('grip', 0.055, [-1.13, 0.72, 0], [0, 0.5, 0], [1.2, 0.72, 0]),
    block('steel', [0.72, 0.6, -0.04], [0.94, 0.71, 0.04]),
    cylinder('wood', [1.25, 0, 0], 0.12, 'y', 1.05),
  ],
  stepping_stones: () => [
    ...stump(-0.5, -0.4, 0.34, 0.22),
    ...stump(-0.85, 0.25, 0.16, 0.22),
    ...stump(0.5, -0.4, 0.42, 0.22),
    ...stump(0.1, 0.3, 0.24, 0.22),
    ...stump(1, 0.15, 0.16, 0.22),
  ],
  slalom: () =>
    times(5, (n) => {
      const [x, z] = [n * 0.6 - 1.2, n % 2 === 0 ? 0.25 : -0.25];
      return [
        cylinder('rubber', [x, 0, z], 0.15, 'y', 0.05),
        post(x, z, 1.4, 0.07),
        tube('grip', 0.08, [x, 0.95, z], [x, 1.4, z]),
      ];
    }).flat(),
  hurdling: () =>
    [-0.85, 0, 0.85].flatMap((z) => [
      arch('steel', -0.5, 0.5, 0.75, z),
      block('grip', [-0.42, 0.62, z], [0.42, 0.8, z + 0.04]),
    ]),
  leapfrog: () => [0.65, 0.85, 1.05].flatMap((height, n) => stump(n * 0.85 - 0.85, 0, height, 0.16)),
  beam_jump: () =>
    [-0.75, 0, 0.75].flatMap((z) => [
      ...[-0.5, 0.5].map((x) => post(x, z, 0.25, 0.09)),
      cylinder('wood', [-0.75, 0.34, z], 0.1, 'x', 0.5),
      cylinder('grip', [-0.25, 0.34, z], 0.1, 'x', 0.5),
      cylinder('wood', [0.25, 0.34, z], 0.1, 'x', 0.5),
    ]),
} satisfies Record<string, () => Part[]>;
