import { Platform } from 'react-native';
import { getUIRotation, VisionCamera, type CameraFrameOutput } from 'react-native-vision-camera';

/**
 * Keeps frames upright by gravity, whatever the screen does, and reports how far an overlay must turn
 * clockwise to match them. Returns the stop.
 */
export function followOrientation(
  output: CameraFrameOutput,
  onOverlayTurn: (degrees: number) => void,
): () => void {
  const device = VisionCamera.createOrientationManager('device');
  const screen = VisionCamera.createOrientationManager('interface');
  const update = (): void => {
    const screenOrientation = screen.currentOrientation ?? 'up';
    // A phone lying flat has no orientation of its own.
    const upright = device.currentOrientation ?? screenOrientation;
    output.outputOrientation = upright;
    // VisionCamera calls a phone turned clockwise 'right' on iOS and 'left' on Android.
    const degrees = getUIRotation(upright, screenOrientation);
    onOverlayTurn((360 + (Platform.OS === 'android' ? -degrees : degrees)) % 360);
  };
  update();
  device.startOrientationUpdates(update);
  screen.startOrientationUpdates(update);
  return () => {
    device.stopOrientationUpdates();
    screen.stopOrientationUpdates();
  };
}
