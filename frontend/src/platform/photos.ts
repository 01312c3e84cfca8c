import { PHOTO_LIMITS } from '@ows/core/contract/api/photos';
import { ImageManipulator, SaveFormat, type ImageManipulatorContext } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';
import { removeTemporary } from './files';

export type PhotoSource = 'camera' | 'library';

/** `uri` is temporary: keep the photo with `importFile`. */
export type PickedPhoto =
  | { outcome: 'picked'; uri: string; width: number; height: number }
  | { outcome: 'cancelled' | 'denied' | 'unreadable' };

const JPEG_QUALITY = 0.82;
/** Before Android 10 the picker asks for storage too as it opens the camera, and rejects with this code. */
const REFUSED = 'ERR_USER_REJECTED_PERMISSIONS';
/** The library's web typings give its module as a class, though it is an instance there too. */
const manipulator = ImageManipulator as unknown as { manipulate(uri: string): ImageManipulatorContext };

/** Decoding turns the picture upright, and encoding its pixels anew leaves EXIF data and HEIC behind. */
async function asJpeg(uri: string): Promise<{ uri: string; width: number; height: number }> {
  const context = manipulator.manipulate(uri);
  const held: { release(): void }[] = [context];
  try {
    // The picker may give the size before rotation, so it is taken from the decoded picture.
    let image = await context.renderAsync();
    held.push(image);
    const shrink = PHOTO_LIMITS.longEdge / Math.max(image.width, image.height);
    if (shrink < 1) {
      const side = (px: number): number => Math.max(1, Math.round(px * shrink));
      image = await context.resize({ width: side(image.width), height: side(image.height) }).renderAsync();
      held.push(image);
    }
    return await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  } finally {
    held.forEach((bitmap) => bitmap.release());
  }
}

/** A JPEG of at most 1600 px. Call it straight from a press, or a browser blocks its file dialog. */
export async function pickPhoto(source: PhotoSource): Promise<PickedPhoto> {
  try {
    // The system's photo picker needs no permission.
    const mustAsk = source === 'camera' && Platform.OS !== 'web';
    if (mustAsk && !(await ImagePicker.requestCameraPermissionsAsync()).granted) return { outcome: 'denied' };
    const launch = source === 'camera' ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
    const [asset] = (await launch({ mediaTypes: ['images'], exif: false })).assets ?? [];
    if (!asset) return { outcome: 'cancelled' };
    // The picker hands over a copy, which still has the EXIF data.
    return { outcome: 'picked', ...(await asJpeg(asset.uri).finally(() => removeTemporary(asset.uri))) };
  } catch (error) {
    return { outcome: (error as { code?: string }).code === REFUSED ? 'denied' : 'unreadable' };
  }
}
