import type { SyncModels } from '@ows/core/pose/syncPipeline';
import { loadTensorflowModel, type TfliteModel } from 'react-native-fast-tflite';

import { assetFile } from '../../assetFile';
import { MODEL_ASSETS } from './modelAssets';

/** With no delegate: fast-tflite's Core ML and GPU ones can crash in native code, where nothing catches it. */
async function load(asset: number): Promise<TfliteModel> {
  // In an Android release build a bare asset resolves to a resource name, which fast-tflite cannot open.
  return loadTensorflowModel({ url: (await assetFile(asset)).uri }, []);
}

export async function loadPhoneModels(): Promise<{ models: SyncModels; release(): void }> {
  const all = await Promise.all([
    load(MODEL_ASSETS.detectorWarp),
    load(MODEL_ASSETS.detector),
    load(MODEL_ASSETS.landmarksWarp),
    load(MODEL_ASSETS.landmarks),
  ]);
  const [detectorWarp, detector, landmarksWarp, landmarks] = all;
  return {
    models: {
      detector: { warp: detectorWarp, model: detector },
      landmarks: { warp: landmarksWarp, model: landmarks },
    },
    release: () => all.forEach((model) => model.dispose()),
  };
}
