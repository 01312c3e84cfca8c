/** Metres: x to the right, y up, z towards the viewer. */
export type Vector = readonly [x: number, y: number, z: number];

/** `grip` is whatever the athlete holds, sits or stands on. */
export type Material = 'steel' | 'grip' | 'wood' | 'rubber';

/** A drawing is a list of parts from back to front: the eye is above, in front and to the right. */
export type Part =
  | { kind: 'tube'; material: Material; width: number; points: readonly Vector[] }
  | { kind: 'prism'; material: Material; face: readonly Vector[]; sweep: Vector };

export function add(a: Vector, b: Vector): Vector {
  return [a[0] + b[0], a[1] + b[1], a[2] + b[2]];
}

export function times<T>(count: number, make: (index: number) => T): T[] {
  return Array.from({ length: count }, (_, index) => make(index));
}

export function tube(material: Material, width: number, ...points: Vector[]): Part {
  return { kind: 'tube', material, width, points };
}

export function post(x: number, z: number, height: number, width = 0.1, material: Material = 'steel'): Part {
  return tube(material, width, [x, 0, z], [x, height, z]);
}

/** A convex side outline, as x and y, given depth from `back` to `front`. */
export function slab(material: Material, back: number, front: number, ...outline: [number, number][]): Part {
  return {
    kind: 'prism',
    material,
    face: outline.map(([x, y]) => [x, y, back]),
    sweep: [0, 0, front - back],
  };
}

export function block(material: Material, [x, y, z]: Vector, [toX, toY, toZ]: Vector): Part {
  return slab(material, z, toZ, [x, y], [toX, y], [toX, toY], [x, toY]);
}

/** A padded board between two points of the side view, centred on z = 0. */
export function pad(from: [number, number], to: [number, number], width: number): Part {
  const length = Math.hypot(to[0] - from[0], to[1] - from[1]);
  const [offX, offY] = [(0.07 * (to[1] - from[1])) / length, (0.07 * (from[0] - to[0])) / length];
  const under = ([x, y]: [number, number]): [number, number] => [x + offX, y + offY];
  return slab('grip', -width / 2, width / 2, from, to, under(to), under(from));
}

type Axis = 'x' | 'y' | 'z';

function circle(centre: Vector, radius: number, axis: Axis): Vector[] {
  return times(28, (step) => {
    const [a, b] = [radius * Math.cos((step * Math.PI) / 14), radius * Math.sin((step * Math.PI) / 14)];
    return add(centre, axis === 'x' ? [0, a, b] : axis === 'y' ? [a, 0, b] : [a, b, 0]);
  });
}

export function cylinder(material: Material, base: Vector, radius: number, axis: Axis, length: number): Part {
  const sweep: Vector = [axis === 'x' ? length : 0, axis === 'y' ? length : 0, axis === 'z' ? length : 0];
  return { kind: 'prism', material, face: circle(base, radius, axis), sweep };
}

/** A ring that faces the viewer's side. */
export function hoop(centre: Vector, radius: number, width: number): Part {
  const points = circle(centre, radius, 'z');
  return tube('grip', width, ...points, ...points.slice(0, 1));
}

/** An upside-down U with rounded shoulders. */
export function arch(
  material: Material,
  from: number,
  to: number,
  height: number,
  z: number,
  width = 0.06,
): Part {
  const radius = Math.min(0.16, height / 2);
  const shoulder = (x: number, start: number): Vector[] =>
    times(6, (step) => {
      const angle = start - (step * Math.PI) / 10;
      return [x + radius * Math.cos(angle), height - radius + radius * Math.sin(angle), z];
    });
  const top = [...shoulder(from + radius, Math.PI), ...shoulder(to - radius, Math.PI / 2)];
  return tube(material, width, [from, 0, z], ...top, [to, 0, z]);
}
