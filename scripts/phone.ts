// A development build for a phone. It needs the Android SDK or Xcode.
import { generateAssets } from './support/generate';
import { FRONTEND, succeeds } from './support/project';

const [platform, ...args] = process.argv.slice(2);
await generateAssets();
process.exitCode = succeeds('npx', ['expo', `run:${platform}`, ...args], FRONTEND) ? 0 : 1;
