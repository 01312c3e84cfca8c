import { openWithCamera, type CameraPage } from './camera';
import { expect, test as base } from './test';

/** Adds `withCamera(video)`, whose browser is closed, and checked for page errors, after the test. */
export const test = base.extend<{ withCamera: typeof openWithCamera }>({
  withCamera: async ({ baseURL }, use) => {
    const opened: CameraPage[] = [];
    await use(async (video, url = baseURL) => {
      const camera = await openWithCamera(video, url);
      opened.push(camera);
      return camera;
    });
    await Promise.all(opened.map(({ close }) => close()));
    expect(opened.flatMap(({ errors }) => errors)).toEqual([]);
  },
});
