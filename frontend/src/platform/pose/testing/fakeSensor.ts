import { Platform } from 'react-native';
import type { Frame } from 'react-native-vision-camera';

/** How the owner, who faces the screen, has turned the phone. */
export type Holding = 'upright' | 'clockwise' | 'anticlockwise';

/** The greys of the scene's quarters, as someone who stands upright sees them. */
export const SCENE = [
  [0, 80],
  [160, 240],
];

interface Shot {
  holding: Holding;
  front: boolean;
  outputOrientation: string;
  /** `enablePhysicalBufferRotation` */
  turnsBuffers: boolean;
}

/** The clockwise quarter turns that really set the buffer upright, and what VisionCamera calls it. */
type Rotation = { turns: number; orientation: string };

const quarter = (turns: number): number => (turns + 8) % 4;

/** VisionCamera's name for a holding. */
export function orientationOf(holding: Holding): string {
  if (holding === 'upright') return 'up';
  return (holding === 'clockwise') === (Platform.OS === 'ios') ? 'right' : 'left';
}

/** After HybridCameraFrameOutput.swift, which subtracts orientations whichever way the camera faces. */
function onIos({ holding, front, outputOrientation, turnsBuffers }: Shot): Rotation {
  const names = ['up', 'right', 'down', 'left'];
  // Left alone, a connection is landscapeLeft on the front camera and landscapeRight on the back one.
  const connection = names.indexOf(turnsBuffers ? outputOrientation : front ? 'right' : 'left');
  const held = names.indexOf(orientationOf(holding));
  return {
    turns: quarter((front ? -1 : 1) * (held - connection)),
    orientation: names[quarter(connection - names.indexOf(outputOrientation))]!,
  };
}

/** After HybridFrameOutput.kt, which passes on the rotation that CameraX works out for either side. */
function onAndroid({ holding, front, outputOrientation }: Shot): Rotation {
  const names = ['up', 'left', 'down', 'right'];
  const turnsFor = (name: string): number =>
    quarter(front ? 3 - names.indexOf(name) : 1 + names.indexOf(name));
  return { turns: turnsFor(orientationOf(holding)), orientation: names[turnsFor(outputOrientation)]! };
}

export function sensorFrame(shot: Shot): Partial<Frame> {
  const { turns, orientation } = Platform.OS === 'ios' ? onIos(shot) : onAndroid(shot);
  let quarters = SCENE;
  for (let turn = 0; turn < turns; turn++) quarters = [1, 0].map((x) => quarters.map((row) => row[x]!));
  const wide = (shot.holding === 'upright') === (turns % 2 === 1);
  const [width, height] = wide ? [64, 48] : [48, 64];
  const bytes = new Uint8Array(width * height * 4).map((_, at) => {
    const [x, y] = [(at >> 2) % width, (at >> 2) / width];
    return quarters[Math.floor((2 * y) / height)]![Math.floor((2 * x) / width)]!;
  });
  return {
    width,
    height,
    bytesPerRow: width * 4,
    orientation: orientation as Frame['orientation'],
    isMirrored: false,
    getPixelBuffer: () => bytes.buffer,
    dispose: jest.fn(),
  };
}
