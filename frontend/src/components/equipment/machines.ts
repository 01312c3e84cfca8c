import { arch, block, cylinder, hoop, pad, post, slab, times, tube, type Part, type Vector } from './parts';

/** A seat that faces right, with its back at `x`. */
function seat(x: number): Part[] {
  return [
    tube('steel', 0.07, [x - 0.25, 0.3, 0], [x + 0.25, 0.42, 0]),
    pad([x - 0.1, 1.12], [x + 0.02, 0.55], 0.42),
    pad([x, 0.52], [x + 0.45, 0.54], 0.42),
  ];
}

/** A pair of levers either side of what stands between them. The last stretch of each is its handle. */
function levers(path: [number, number][], between: Part[]): Part[] {
  const lever = (z: number): Part[] => {
    const points = path.map(([x, y]): Vector => [x, y, z]);
    return [tube('steel', 0.055, ...points), tube('grip', 0.07, ...points.slice(-2))];
  };
  const [x, y] = path[0] ?? [0, 0];
  return [...lever(-0.34), ...between, tube('steel', 0.07, [x, y, -0.34], [x, y, 0.34]), ...lever(0.34)];
}

const footplate = (x: number, y: number, z: number): Part =>
  block('grip', [x - 0.2, y, z - 0.09], [x + 0.2, y + 0.05, z + 0.09]);

/** A base along x with a foot at each end. */
const base = (from: number, to: number): Part[] => [
  tube('steel', 0.07, [from, 0, -0.28], [from, 0, 0.28]),
  tube('steel', 0.07, [from, 0, 0], [to, 0, 0]),
  tube('steel', 0.07, [to, 0, -0.28], [to, 0, 0.28]),
];

/** Outdoor gym machines. */
export const MACHINES = {
  chest_press: () =>
    levers(
      [
        [-0.45, 1.85],
        [0.3, 1.7],
        [0.45, 1.2],
        [0.45, 0.9],
      ],
      [post(-0.45, 0, 1.9, 0.15), ...seat(-0.2)],
    ),
  shoulder_press: () =>
    levers(
      [
        [-0.5, 1.25],
        [0.25, 1.4],
        [0.28, 1.72],
      ],
      [
        cylinder('rubber', [-0.85, 1.15, -0.08], 0.2, 'z', 0.16),
        tube('steel', 0.06, [-0.85, 1.15, 0.08], [-0.5, 1.25, 0]),
        post(-0.5, 0, 1.4, 0.15),
        ...seat(-0.25),
      ],
    ),
  pull_down: () => [
    post(-0.5, 0, 2, 0.15),
    ...seat(-0.25),
    tube('steel', 0.09, [-0.5, 2, 0], [0.35, 2.1, 0]),
    tube('steel', 0.025, [0.35, 2.1, 0], [0.35, 1.75, 0]),
    tube('grip', 0.06, [0.35, 1.6, -0.7], [0.35, 1.75, -0.42], [0.35, 1.75, 0.42], [0.35, 1.6, 0.7]),
  ],
  leg_press: () => [
    tube('steel', 0.07, [0.7, 1.6, 0], [-0.55, 1.45, 0], [-0.85, 1.1, 0], [-0.8, 0.3, 0]),
    ...seat(-0.55),
    slab('grip', -0.28, 0.28, [0.45, 0.5], [0.51, 0.48], [0.66, 0.92], [0.6, 0.94]),
    post(0.7, 0, 1.7, 0.15),
  ],
  rower: () => [
    ...base(-0.9, 0.8),
    post(-0.9, 0, 0.3, 0.07),
    tube('steel', 0.08, [-0.95, 0.32, 0], [0.7, 0.32, 0]),
    pad([-0.65, 0.46], [-0.28, 0.46], 0.36),
    slab('rubber', -0.22, 0.22, [0.1, 0.25], [0.15, 0.22], [0.36, 0.5], [0.31, 0.53]),
    tube('grip', 0.055, [0.05, 0.85, -0.3], [0.05, 0.85, 0.3]),
    tube('steel', 0.02, [0.05, 0.85, 0], [0.75, 0.72, 0]),
    post(0.8, 0, 0.45, 0.07),
    cylinder('rubber', [0.78, 0.5, -0.08], 0.27, 'z', 0.16),
    hoop([0.78, 0.5, 0.09], 0.15, 0.035),
  ],
  exercise_bike: () => [
    ...base(-0.55, 0.55),
    tube('steel', 0.08, [-0.15, 0, 0], [-0.42, 0.92, 0]),
    pad([-0.6, 1], [-0.24, 1], 0.24),
    tube('steel', 0.08, [0.55, 0, 0], [0.36, 1.15, 0]),
    tube('grip', 0.055, [0.48, 1.35, -0.28], [0.36, 1.17, -0.26], [0.36, 1.17, 0.26], [0.48, 1.35, 0.28]),
    cylinder('rubber', [0.1, 0.35, -0.06], 0.3, 'z', 0.14),
    tube('steel', 0.04, [0.1, 0.35, 0.1], [0.22, 0.2, 0.14]),
    block('grip', [0.14, 0.17, 0.14], [0.3, 0.21, 0.3]),
  ],
  elliptical_trainer: () => {
    const side = (z: number, swing: number): Part[] => [
      tube('steel', 0.05, [-0.7 + swing / 2, 0.33 + swing / 2, z], [0.55 + swing, 0.25, z], [0.5, 1.1, z]),
      footplate(swing - 0.05, 0.32 + swing / 4, z),
      tube('grip', 0.06, [0.5, 1.1, z], [0.45 - swing, 1.75, z]),
    ];
    return [
      ...side(-0.26, 0.2),
      ...base(-0.7, 0.5),
      cylinder('rubber', [-0.7, 0.33, -0.06], 0.28, 'z', 0.12),
      post(0.5, 0, 1.2, 0.11),
      tube('steel', 0.06, [0.5, 1.1, -0.26], [0.5, 1.1, 0.26]),
      ...side(0.26, -0.2),
    ];
  },
  air_walker: () => {
    const leg = (z: number, swing: number): Part[] => [
      tube('steel', 0.05, [0, 1.15, z], [swing, 0.26, z]),
      footplate(swing, 0.2, z),
    ];
    return [
      arch('steel', -0.2, 0.2, 1.2, -0.55, 0.08),
      ...leg(-0.3, 0.5),
      tube('grip', 0.06, [0, 1.2, -0.55], [0.2, 1.5, -0.5], [0.2, 1.5, 0.5], [0, 1.2, 0.55]),
      tube('steel', 0.06, [0, 1.17, -0.55], [0, 1.17, 0.55]),
      ...leg(0.3, -0.5),
      arch('steel', -0.2, 0.2, 1.2, 0.55, 0.08),
    ];
  },
  steering_wheel: () => [
    post(0, -0.1, 1.65, 0.15),
    tube('steel', 0.08, [-0.52, 1.3, -0.05], [0.52, 1.3, -0.05]),
    ...[-0.52, 0.52].flatMap((x) => [
      ...times(3, (n) =>
        tube(
          'steel',
          0.04,
          [x, 1.3, 0.08],
          [x + 0.38 * Math.sin(n * 2.094), 1.3 + 0.38 * Math.cos(n * 2.094), 0.08],
        ),
      ),
      hoop([x, 1.3, 0.08], 0.38, 0.06),
      cylinder('rubber', [x, 1.3, 0.08], 0.08, 'z', 0.06),
    ]),
  ],
} satisfies Record<string, () => Part[]>;
