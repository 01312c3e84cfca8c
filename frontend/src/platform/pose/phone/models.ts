import { Platform } from 'react-native';
import {
  loadTensorflowModel,
  type TensorflowModelDelegate,
  type TfliteModel,
} from 'react-native-fast-tflite';
import { runOnRuntimeAsync, type WorkletRuntime } from 'react-native-worklets';

import type { SyncModels } from '@ows/core/pose/syncPipeline';

import { assetFile } from '../../assetFile';
import { isWorthUsing } from './frameWorklets';
import { MODEL_ASSETS } from './modelAssets';

export interface PhoneModels {
  readonly onCpu: SyncModels;
  /** The landmark model on the GPU or the Neural Engine, where that works. */
  readonly accelerated: TfliteModel | null;
  release(): void;
}

async function load(asset: number, delegates: TensorflowModelDelegate[] = []): Promise<TfliteModel> {
  // In an Android release build a bare asset resolves to a resource name, which fast-tflite cannot open.
  return loadTensorflowModel({ url: (await assetFile(asset)).uri }, delegates);
}

/** The detector stays on the CPU: it seldom runs, and delegates may refuse its sparse weights. */
export async function loadPhoneModels(cameraRuntime: WorkletRuntime): Promise<PhoneModels> {
  const all = await Promise.all([
    load(MODEL_ASSETS.detectorWarp),
    load(MODEL_ASSETS.detector),
    load(MODEL_ASSETS.landmarksWarp),
    load(MODEL_ASSETS.landmarks),
  ]);
  const [detectorWarp, detector, landmarksWarp, landmarks] = all;
  const delegate = Platform.OS === 'ios' ? 'core-ml' : 'android-gpu';
  const candidate = await load(MODEL_ASSETS.landmarks, [delegate]).catch(() => null);
  const usable = candidate && (await runOnRuntimeAsync(cameraRuntime, isWorthUsing, candidate, landmarks));
  return {
    onCpu: {
      detector: { warp: detectorWarp, model: detector },
      landmarks: { warp: landmarksWarp, model: landmarks },
    },
    accelerated: usable ? candidate : null,
    release: () => [...all, candidate].forEach((model) => model?.dispose()),
  };
}
