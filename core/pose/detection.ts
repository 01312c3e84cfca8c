'worklet';

import { MODEL_INPUTS, outputOfLength, sigmoid } from './models';
import { bodyRegion, regionPoint, type Region } from './region';

const ANCHOR_COUNT = 2254;
/** The face's centre, width and height, then four keypoints, of which the first two frame the body. */
const DETECTION_VALUES = 12;
const ANCHOR_LAYERS = [
  { grid: 28, perCell: 2 },
  { grid: 14, perCell: 2 },
  { grid: 7, perCell: 6 },
];
const SAME_FACE_OVERLAP = 0.5;

export interface Person {
  readonly score: number;
  readonly faceX: number;
  readonly faceY: number;
  readonly region: Region;
}

/** Face x, y, width and height, hip x and y, top x and y, as fractions of the detector's input. */
type Box = readonly [number, number, number, number, number, number, number, number];

interface Candidate {
  readonly score: number;
  readonly box: Box;
}

function anchorCentre(anchor: number): [x: number, y: number] {
  let index = anchor;
  for (const { grid, perCell } of ANCHOR_LAYERS) {
    const cell = Math.floor(index / perCell);
    if (cell < grid * grid) return [((cell % grid) + 0.5) / grid, (Math.floor(cell / grid) + 0.5) / grid];
    index -= grid * grid * perCell;
  }
  throw new RangeError(`There is no anchor ${anchor}.`);
}

function decodeBox(rows: Float32Array, anchor: number): Box {
  const [x, y] = anchorCentre(anchor);
  const at = (index: number): number => rows[anchor * DETECTION_VALUES + index]! / MODEL_INPUTS.detector.size;
  return [x + at(0), y + at(1), at(2), at(3), x + at(4), y + at(5), x + at(6), y + at(7)];
}

function faceOverlap(a: Box, b: Box): number {
  const width = Math.min(a[0] + a[2] / 2, b[0] + b[2] / 2) - Math.max(a[0] - a[2] / 2, b[0] - b[2] / 2);
  const height = Math.min(a[1] + a[3] / 2, b[1] + b[3] / 2) - Math.max(a[1] - a[3] / 2, b[1] - b[3] / 2);
  const shared = Math.max(0, width) * Math.max(0, height);
  return shared / (a[2] * a[3] + b[2] * b[3] - shared);
}

function averagePerson(group: readonly Candidate[], searched: Region): Person {
  const total = group.reduce((sum, { score }) => sum + score, 0);
  const mean = (index: number): number =>
    group.reduce((sum, { score, box }) => sum + score * box[index]!, 0) / total;
  const [faceX, faceY] = regionPoint(searched, mean(0), mean(1));
  const [hipX, hipY] = regionPoint(searched, mean(4), mean(5));
  const [topX, topY] = regionPoint(searched, mean(6), mean(7));
  return { score: group[0]!.score, faceX, faceY, region: bodyRegion(hipX, hipY, topX, topY) };
}

/** Everyone whom the detector found in `searched`, surest first. */
export function decodePeople(outputs: readonly Float32Array[], searched: Region): Person[] {
  const rows = outputOfLength(outputs, ANCHOR_COUNT * DETECTION_VALUES);
  const logits = outputOfLength(outputs, ANCHOR_COUNT);
  const candidates: Candidate[] = [];
  for (let anchor = 0; anchor < ANCHOR_COUNT; anchor++) {
    const logit = logits[anchor]!;
    if (logit >= 0) candidates.push({ score: sigmoid(logit), box: decodeBox(rows, anchor) });
  }
  candidates.sort((a, b) => b.score - a.score);

  const groups: Candidate[][] = [];
  candidates.forEach((candidate) => {
    const group = groups.find((other) => faceOverlap(other[0]!.box, candidate.box) > SAME_FACE_OVERLAP);
    if (group) group.push(candidate);
    else groups.push([candidate]);
  });
  return groups.map((group) => averagePerson(group, searched));
}
