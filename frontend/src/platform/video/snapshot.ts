import { toByteArray } from 'base64-js';
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

/** A view as a PNG. Import this lazily: on the web it brings html2canvas. */
export async function snapshot(view: View): Promise<Uint8Array<ArrayBuffer>> {
  return new Uint8Array(toByteArray(await captureRef(view, { format: 'png', result: 'base64' })));
}
