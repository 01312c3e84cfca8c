const { readFileSync, renameSync, writeFileSync } = require('node:fs');
const path = require('node:path');
const { withDangerousMod } = require('expo/config-plugins');

const FRAME_OUTPUT = 'android/src/main/java/com/margelo/nitro/camera/hybrids/outputs/HybridFrameOutput.kt';
const SHARED_EXECUTOR = /^ *setBackgroundExecutor\(executor\)\r?\n/m;

/**
 * VisionCamera 5.2.3 has CameraX take in new images on the thread that runs our models, so they pile up
 * behind each run. This removes that line, as 5.2.4 does. Delete the plugin with the upgrade.
 */
module.exports = (config) =>
  withDangerousMod(config, [
    'android',
    (mod) => {
      const paths = [mod.modRequest.projectRoot];
      const library = path.dirname(require.resolve('react-native-vision-camera/package.json', { paths }));
      const file = path.join(library, FRAME_OUTPUT);
      // A package manager may have linked the file to a store that other projects share, so it is replaced.
      writeFileSync(`${file}.new`, readFileSync(file, 'utf8').replace(SHARED_EXECUTOR, ''));
      renameSync(`${file}.new`, file);
      return mod;
    },
  ]);
