/** Written by scripts/prepare/pose.ts and bundled by Metro. */
export const MODEL_ASSETS = {
  detector: require('@generated/pose/detector.tflite') as number,
  landmarks: require('@generated/pose/landmarks.tflite') as number,
  detectorWarp: require('@generated/pose/detectorWarp.tflite') as number,
  landmarksWarp: require('@generated/pose/landmarksWarp.tflite') as number,
};
