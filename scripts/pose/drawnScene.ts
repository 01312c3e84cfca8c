import { uprightRgba, type Picture } from '@ows/core/pose/picture';
import sharp from 'sharp';

export const SCENE = { width: 640, height: 480 };

/** A drawn person who faces the camera with their left hand raised, standing with their feet at `x`, `y`. */
export interface Figure {
  readonly x: number;
  readonly y: number;
  readonly height: number;
}

/** In hundredths of the figure's height, from the ground between the feet. Their left is the picture's right. */
export const FIGURE_JOINTS = {
  nose: [0, -92],
  leftShoulder: [10, -80],
  rightShoulder: [-10, -80],
  leftElbow: [24, -78],
  rightElbow: [-15, -65],
  leftWrist: [26, -93],
  rightWrist: [-17, -51],
  leftHip: [5.5, -51],
  rightHip: [-5.5, -51],
  leftKnee: [8, -28],
  rightKnee: [-8, -28],
  leftAnkle: [9, -5],
  rightAnkle: [-9, -5],
} as const;

const SKIN = '#d9a07c';

function drawFigure({ x, y, height }: Figure): string {
  const limb = (colour: string, width: number, ...points: (readonly number[])[]): string =>
    `<polyline points="${points.join(' ')}" stroke="${colour}" stroke-width="${width}"/>`;
  const joint = FIGURE_JOINTS;
  return `<g transform="translate(${x} ${y}) scale(${height / 100})" fill="none" stroke-linecap="round" stroke-linejoin="round">
    ${limb('#27324d', 8, joint.leftHip, joint.leftKnee)}${limb('#27324d', 6, joint.leftKnee, joint.leftAnkle)}
    ${limb('#27324d', 8, joint.rightHip, joint.rightKnee)}${limb('#27324d', 6, joint.rightKnee, joint.rightAnkle)}
    ${limb('#eee', 4.5, [9, -3], [12, -1])}${limb('#eee', 4.5, [-9, -3], [-12, -1])}
    ${limb(SKIN, 4.5, joint.leftShoulder, joint.leftElbow, joint.leftWrist, [26.5, -98])}
    ${limb(SKIN, 4.5, joint.rightShoulder, joint.rightElbow, joint.rightWrist, [-17.5, -46])}
    ${limb('#c48c69', 5, [0, -88], [0, -82])}
    <path d="M-11-82H11L17-82V-76H10L9-51H-9L-9-73L-15-72Z" fill="#c62828"/>
    <ellipse cy="-94.5" rx="5.7" ry="6" fill="#2b1b10"/><ellipse cy="-92" rx="4.9" ry="6" fill="${SKIN}"/>
    ${limb('#2b1b10', 0.5, [-3.2, -94.6], [-1, -94.8])}${limb('#2b1b10', 0.5, [3.2, -94.6], [1, -94.8])}
    ${limb('#3a2a20', 0.9, [-2.5, -93.3], [-1.6, -93.3])}${limb('#3a2a20', 0.9, [2.5, -93.3], [1.6, -93.3])}
    ${limb('#b07a58', 0.6, [-0.7, -90.8], [0, -90.5], [0.7, -90.8])}${limb('#9c4a40', 0.8, [-1.5, -88.8], [1.5, -88.8])}
  </g>`;
}

/** Pixels that the real models take for people in a park, so that tests need no footage. */
export async function drawScene(...figures: Figure[]): Promise<Picture> {
  const { width, height } = SCENE;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <rect width="100%" height="100%" fill="#b9cfdd"/><rect y="70%" width="100%" height="30%" fill="#6f8f5a"/>
    ${figures.map(drawFigure).join('')}</svg>`;
  return uprightRgba(await sharp(Buffer.from(svg)).blur(0.7).ensureAlpha().raw().toBuffer(), width, height);
}
