import type { Muscle } from '../../exercises/facts';
import { momentAt, type Motion } from '../motion';
import { moved } from '../posture';
import type { Prop } from '../props';
import { jointsOf, type Skeleton, skeletonOf } from '../skeleton';
import type { Vec } from '../vector';
import { armPart, type Flesh, legPart, type Marking, type Part, trunkPart } from './anatomy';
import { type Eye, eyeAt, MM_PER_M, oval, patchOn, polyline, project, skinOver } from './outlines';

export type Tone =
  | 'ground'
  | 'shadow'
  | 'edge'
  | 'prop'
  | 'propSide'
  | 'propTop'
  | 'hair'
  | `${'near' | 'far'}${'Lit' | 'Shade' | 'Shorts' | 'Shoe' | 'Muscle' | 'Helper'}`;

/** An SVG path: filled, or a line of `width`. */
export interface Shape {
  readonly path: string;
  readonly tone: Tone;
  readonly width?: number;
}

const EDGE_MM = 18;
const SHADE_MM = 20;

export function drawPart(eye: Eye, part: Part, depth: 'near' | 'far', muscles: readonly Muscle[]): Shape[] {
  const skin = (flesh: readonly Flesh[], shadeMm?: number): string =>
    flesh.map((masses) => skinOver(eye, masses, shadeMm)).join('');
  const marks = (markings: readonly Marking[]): string =>
    markings.map(([mass, patch]) => patchOn(eye, mass, patch)).join('');
  const worked = (names: readonly Muscle[]): string =>
    marks(names.flatMap((name) => part.muscles[name] ?? []));
  return [
    { tone: 'edge', path: depth === 'near' ? skin(part.edged) : '', width: EDGE_MM },
    { tone: `${depth}Shade`, path: skin(part.flesh) },
    { tone: `${depth}Lit`, path: skin(part.flesh, SHADE_MM) },
    { tone: `${depth}Shorts`, path: skin(part.shorts ? [part.shorts] : []) },
    { tone: `${depth}Helper`, path: worked(muscles.slice(1)) },
    { tone: `${depth}Muscle`, path: worked(muscles.slice(0, 1)) },
    part.shoe
      ? { tone: `${depth}Shoe`, path: skin([part.shoe]) }
      : { tone: 'hair', path: marks(part.hair ? [part.hair] : []) },
  ];
}

function cornersOf(prop: Prop): readonly Vec[] {
  if (prop.kind === 'tube') return prop.points;
  const ends = [prop.min, prop.max];
  return ends.flatMap(([x]) => ends.flatMap(([, y]) => ends.map(([, , z]): Vec => [x, y, z])));
}

function drawProp(eye: Eye, prop: Prop): Shape[] {
  if (prop.kind === 'tube') {
    return [{ tone: 'prop', path: polyline(eye, prop.points), width: 2 * prop.radius * MM_PER_M }];
  }
  const [[x0, y0, z0], [x1, y1, z1]] = [prop.min, prop.max];
  const x = eye.toward[0] > 0 ? x1 : x0;
  const z = eye.toward[2] > 0 ? z1 : z0;
  const face = (tone: Tone, ...corners: Vec[]): Shape => ({ tone, path: `${polyline(eye, corners)}Z` });
  return [
    face('propSide', [x, y0, z0], [x, y1, z0], [x, y1, z1], [x, y0, z1]),
    face('prop', [x0, y0, z], [x0, y1, z], [x1, y1, z], [x1, y0, z]),
    face('propTop', [x0, y1, z0], [x0, y1, z1], [x1, y1, z1], [x1, y1, z0]),
  ];
}

/** Where a prop goes among the limbs: behind them all, across the trunk, or just under the near hand. */
function layerOf(eye: Eye, prop: Prop): 'behind' | 'across' | 'near' {
  if (prop.kind === 'box') return 'behind';
  const nearness = prop.points.map(([x]) => x * Math.sign(eye.toward[0]));
  const [farthest, nearest] = [Math.min(...nearness), Math.max(...nearness)];
  if (eye.toward[2] < 0 || nearest < 0.1) return 'behind';
  return farthest < -0.1 ? 'across' : 'near';
}

interface Stage {
  readonly skeleton: Skeleton;
  readonly props: readonly Prop[];
}

function stageAt(motion: Motion, cycle: number): Stage {
  const moment = momentAt(cycle);
  const posture = motion.posture(moment);
  // The eye walks along with an exercise that travels.
  const skeleton = skeletonOf(motion.strideM ? moved(posture, [0, 0, -posture.trunk.pelvis[2]]) : posture);
  return { skeleton, props: [...(motion.props ?? []), ...(motion.held?.(skeleton, moment) ?? [])] };
}

const pointsOf = ({ skeleton, props }: Stage): Vec[] => [...jointsOf(skeleton), ...props.flatMap(cornersOf)];

function extent(values: readonly number[]): { middle: number; size: number } {
  const [min, max] = [Math.min(...values), Math.max(...values)];
  return { middle: (min + max) / 2, size: max - min };
}

const onFloor = ([x, , z]: Vec): Vec => [x, 0, z];

/** A level oval on the floor under the points. */
function floorUnder(eye: Eye, points: readonly Vec[], marginMm: number): string {
  const feet = points.map((point) => project(eye, onFloor(point)));
  const [x, y] = [extent(feet.map((point) => point[0])), extent(feet.map((point) => point[1]))];
  return oval([x.middle, y.middle], x.size / 2 + marginMm, y.size / 2 + marginMm / 2);
}

export interface Figure {
  readonly viewBox: string;
  /** How long one cycle takes, and the moment that makes the best still. */
  readonly seconds: number;
  readonly stillCycle: number;
  /** Back to front. There are as many at every moment, though a path may be empty. */
  readonly shapesAt: (cycle: number) => Shape[];
}

const BODY_MARGIN_MM = 170;
const SMALLEST_VIEW_MM = 1650;
const FRAMING_STEPS = 24;
/** Seen this squarely from the front or the back, neither side is the far one. */
const SQUARE_ON = 0.5;

/** `still` fits one moment and `loop` all of them. `close` is a still that cuts off the posts under a high bar. */
export type Framing = 'still' | 'close' | 'loop';

const HIGH_BAR = { aboveM: 2, clearanceM: 0.3 };

function pointsToFrame(stages: readonly Stage[], framing: Framing): Vec[] {
  const points = stages.flatMap(pointsOf);
  const lowest = Math.min(...stages.flatMap(({ skeleton }) => jointsOf(skeleton).map(([, y]) => y)));
  const hangs =
    lowest > HIGH_BAR.clearanceM &&
    stages.some(({ props }) => props.flatMap(cornersOf).some(([, y]) => y > HIGH_BAR.aboveM));
  return framing === 'close' && hangs
    ? points.filter(([, y]) => y >= lowest)
    : [...points, ...points.map(onFloor)];
}

/** Draws a motion with its `muscles` marked, the first one strongest. */
export function figureOf(motion: Motion, muscles: readonly Muscle[], framing: Framing): Figure {
  const eye = eyeAt(motion.viewDeg);
  const stillCycle = motion.stillPhase ?? 0.5;
  const cycles =
    framing !== 'loop'
      ? [stillCycle]
      : Array.from({ length: FRAMING_STEPS }, (_, step) => (2 * step) / FRAMING_STEPS);
  const stages = cycles.map((cycle) => stageAt(motion, cycle));
  const inView = pointsToFrame(stages, framing).map((point) => project(eye, point));
  const [x, y] = [extent(inView.map((point) => point[0])), extent(inView.map((point) => point[1]))];
  const width = Math.max(SMALLEST_VIEW_MM, x.size + 2 * BODY_MARGIN_MM);
  const height = y.size + 2 * BODY_MARGIN_MM;
  const [near, far] = eye.toward[0] > 0 ? ([0, 1] as const) : ([1, 0] as const);
  const squareOn = Math.abs(eye.toward[0]) < SQUARE_ON;
  const groundShape: Shape = {
    tone: 'ground',
    path: floorUnder(eye, stages.flatMap(pointsOf), BODY_MARGIN_MM),
  };

  function shapesAt(cycle: number): Shape[] {
    const { skeleton, props } = stageAt(motion, cycle);
    const draw = (part: Part, isFar = false): Shape[] =>
      drawPart(eye, part, isFar && !squareOn ? 'far' : 'near', muscles);
    const layer = (name: string): Shape[] =>
      props.filter((prop) => layerOf(eye, prop) === name).flatMap((prop) => drawProp(eye, prop));
    const [farArm, farLeg] = [
      draw(armPart(skeleton.arms[far]), true),
      draw(legPart(skeleton.legs[far]), true),
    ];
    return [
      groundShape,
      { tone: 'shadow', path: floorUnder(eye, jointsOf(skeleton), 0) },
      ...layer('behind'),
      ...(squareOn ? [] : [...farArm, ...farLeg]),
      ...draw(trunkPart(skeleton)),
      ...layer('across'),
      ...(squareOn ? [...farLeg, ...farArm] : []),
      ...draw(legPart(skeleton.legs[near])),
      ...layer('near'),
      ...draw(armPart(skeleton.arms[near])),
    ];
  }

  return {
    viewBox: [x.middle - width / 2, y.middle - height / 2, width, height].map(Math.round).join(' '),
    seconds: motion.seconds,
    stillCycle,
    shapesAt,
  };
}
