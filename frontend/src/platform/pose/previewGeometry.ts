export interface Size {
  readonly width: number;
  readonly height: number;
}

export interface Box extends Size {
  readonly left: number;
  readonly top: number;
}

/**
 * Where `CameraPreview` draws the picture in its view: whole and centred, so that the athlete sees exactly
 * what the model sees.
 */
export function pictureBox(picture: Size, view: Size): Box {
  'worklet';
  const scale = Math.min(view.width / picture.width, view.height / picture.height);
  const width = picture.width * scale;
  const height = picture.height * scale;
  return { left: (view.width - width) / 2, top: (view.height - height) / 2, width, height };
}

/** Where a landmark's x and y fall on the preview. */
export function previewPoint(x: number, y: number, box: Box, mirrored: boolean): [x: number, y: number] {
  'worklet';
  return [box.left + (mirrored ? 1 - x : x) * box.width, box.top + y * box.height];
}
