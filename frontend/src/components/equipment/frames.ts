import { arch, block, cylinder, hoop, pad, post, slab, times, tube, type Part, type Vector } from './parts';

/** A bar along x. */
const bar = (from: number, to: number, y: number, z = 0, width = 0.06): Part =>
  tube('grip', width, [from, y, z], [to, y, z]);

/** Bars, benches and boxes for training with one's own weight. */
export const FRAMES = {
  horizontal_bar: () => [
    post(-1.3, 0, 2.4, 0.12),
    bar(-1.3, 0, 2.22),
    post(0, 0, 2.4, 0.12),
    bar(0.08, 1.3, 1.65),
    post(1.3, 0, 1.85, 0.12),
  ],
  parallel_bars: () =>
    [-0.4, 0.4].flatMap((z) => [
      post(-0.8, z, 1.15, 0.09),
      post(0.8, z, 1.15, 0.09),
      bar(-1.1, 1.1, 1.18, z, 0.07),
    ]),
  horizontal_ladder: () => {
    const side = (z: number): Part[] => [
      post(-1.4, z, 2.2, 0.11),
      tube('steel', 0.08, [-1.4, 2.15, z], [1.4, 2.15, z]),
      post(1.4, z, 2.2, 0.11),
    ];
    const rungs = times(7, (n) =>
      tube('grip', 0.06, [n * 0.36 - 1.08, 2.15, -0.6], [n * 0.36 - 1.08, 2.15, 0.6]),
    );
    return [...side(-0.6), ...rungs, ...side(0.6)];
  },
  rings: () => [
    ...[-0.36, 0.36].flatMap((x) => [
      tube('wood', 0.04, [x, 2.5, 0], [x, 1.6, 0]),
      hoop([x, 1.4, 0], 0.2, 0.06),
    ]),
    arch('steel', -1.05, 1.05, 2.5, 0, 0.12),
  ],
  wall_bars: () => [
    post(-0.6, 0, 2.35, 0.12),
    ...times(8, (n) => bar(-0.52, 0.6, 0.3 + n * 0.265)),
    post(0.6, 0, 2.35, 0.12),
  ],
  'push-up': () => [
    post(-0.9, -0.25, 0.7, 0.08),
    bar(-0.85, 0, 0.6, -0.25, 0.05),
    post(0, -0.25, 0.7, 0.08),
    bar(0.05, 0.9, 0.34, -0.25, 0.05),
    post(0.9, -0.25, 0.44, 0.08),
    arch('grip', -0.45, 0.1, 0.22, 0.42, 0.05),
  ],
  'sit-up': () => [
    ...[-0.2, 0.2].flatMap((z) => [post(-0.7, z, 0.3, 0.06), post(0.55, z, 0.62, 0.06)]),
    pad([-0.9, 0.32], [0.65, 0.72], 0.55),
    tube('steel', 0.08, [0.88, 0, 0], [0.88, 0.95, 0]),
    cylinder('rubber', [0.88, 0.95, -0.32], 0.07, 'z', 0.64),
  ],
  hyperextension: () => [
    tube('steel', 0.07, [-0.7, 0, -0.3], [-0.7, 0, 0.3]),
    tube('steel', 0.07, [-0.7, 0, 0], [0.55, 0, 0]),
    tube('steel', 0.07, [0.55, 0, -0.3], [0.55, 0, 0.3]),
    tube('steel', 0.07, [0.55, 0, 0], [0.2, 0.7, 0]),
    slab('rubber', -0.25, 0.25, [-0.85, 0.3], [-0.6, 0.05], [-0.56, 0.09], [-0.81, 0.34]),
    tube('steel', 0.08, [-0.6, 0.05, 0], [0.4, 0.9, 0]),
    tube('steel', 0.05, [-0.36, 0.26, 0], [-0.52, 0.48, 0]),
    cylinder('grip', [-0.52, 0.5, -0.26], 0.07, 'z', 0.52),
    pad([0.14, 0.8], [0.52, 1.1], 0.55),
  ],
  captains_chair: () => {
    const arm = (x: number): Part[] => [
      tube('steel', 0.06, [x, 0.85, 0], [x, 1.25, 0.45]),
      block('grip', [x - 0.07, 1.25, 0.05], [x + 0.07, 1.33, 0.62]),
      tube('steel', 0.05, [x, 1.3, 0.68], [x, 1.52, 0.68]),
    ];
    return [
      arch('steel', -0.4, 0.4, 1.95, 0, 0.09),
      tube('steel', 0.05, [-0.4, 0.4, 0], [0.4, 0.4, 0]),
      tube('steel', 0.05, [-0.4, 1.55, 0], [0.4, 1.55, 0]),
      block('grip', [-0.22, 1.15, 0], [0.22, 1.8, 0.08]),
      ...arm(-0.4),
      ...arm(0.4),
    ];
  },
  box: () =>
    [0.9, 0.62, 0.34].flatMap((height, n) => [
      block('steel', [n * 0.8 - 1.1, 0, -0.3], [n * 0.8 - 0.5, height, 0.3]),
      block('grip', [n * 0.8 - 1.12, height, -0.32], [n * 0.8 - 0.48, height + 0.06, 0.32]),
    ]),
  stairs: () => [
    post(-0.75, -0.5, 1.75, 0.05),
    post(0.7, -0.5, 0.95, 0.05),
    tube('grip', 0.06, [-0.9, 1.83, -0.5], [0.85, 0.87, -0.5]),
    ...times(5, (n) => block('steel', [n * 0.36 - 0.9, 0, -0.45], [n * 0.36 - 0.54, 1 - n * 0.2, 0.45])),
  ],
  wall: () => {
    const holds: [number, number][] = [
      [-0.55, 0.5],
      [0.1, 0.35],
      [0.55, 0.8],
      [-0.15, 1],
      [-0.6, 1.4],
      [0.35, 1.5],
    ];
    return [
      post(-0.95, -0.1, 2, 0.12),
      post(0.95, -0.1, 2, 0.12),
      ...times(6, (n) => block('wood', [-0.9, 0.05 + n * 0.31, -0.04], [0.9, 0.33 + n * 0.31, 0.04])),
      ...holds.map(([x, y]) => cylinder('grip', [x, y, 0.04], 0.085, 'z', 0.1)),
    ];
  },
  stretch_bars: () => [
    post(-1.1, 0, 1.35),
    bar(-1.04, 0, 1.2),
    bar(-1.04, 0, 0.7),
    post(0, 0, 1.35),
    bar(0.06, 1.1, 0.95),
    bar(0.06, 1.1, 0.4),
    post(1.1, 0, 1.1),
  ],
  battling_ropes: () => {
    const rope = (phase: number, endZ: number): Part[] => {
      const points = times(41, (n): Vector => {
        const along = n / 40;
        return [along * 2.2 - 1.1, 0.4 + 0.3 * along ** 0.6 * Math.sin(along * 13 + phase), along * endZ];
      });
      return [tube('grip', 0.07, ...points), tube('rubber', 0.09, ...points.slice(-3))];
    };
    return [...rope(Math.PI, -0.6), ...rope(0, 0.6), post(-1.1, 0, 0.9, 0.14)];
  },
  log_lifting: () => [
    post(-1, -0.65, 0.7, 0.12),
    post(-1, 0.65, 0.7, 0.12),
    tube('steel', 0.06, [-1, 0.5, -0.65], [-1, 0.5, 0.58]),
    ...[-0.35, 0.35].flatMap((z) => [
      post(0.45, z, 0.35, 0.1),
      cylinder('wood', [-1.1, 0.5, z], 0.14, 'x', 2),
      tube('grip', 0.05, [0.35, 0.63, z], [0.35, 0.84, z], [0.72, 0.84, z], [0.72, 0.63, z]),
    ]),
  ],
  sign: () => [
    post(-0.55, -0.05, 1.9, 0.09),
    post(0.55, -0.05, 1.9, 0.09),
    block('rubber', [-0.65, 0.8, 0], [0.65, 1.8, 0.05]),
    hoop([-0.3, 1.58, 0.06], 0.035, 0.07),
    tube('grip', 0.045, [-0.48, 1.56, 0.06], [-0.3, 1.4, 0.06], [-0.12, 1.56, 0.06]),
    tube(
      'grip',
      0.045,
      [-0.44, 0.97, 0.06],
      [-0.3, 1.2, 0.06],
      [-0.3, 1.4, 0.06],
      [-0.3, 1.2, 0.06],
      [-0.16, 0.97, 0.06],
    ),
    ...[1.55, 1.35, 1.15].map((y, n) => tube('steel', 0.04, [0.1, y, 0.06], [0.5 - n * 0.08, y, 0.06])),
  ],
} satisfies Record<string, () => Part[]>;
