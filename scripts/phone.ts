// A development build for a phone. It needs the Android SDK or Xcode.
import { generateAssets } from './support/generate';
import { FRONTEND, succeeds } from './support/project';

const [platform, ...args] = process.argv.slice(2);
await generateAssets();
// `expo run` writes the native project only when there is none, and would miss a changed setting.
const built =
  succeeds('npx', ['expo', 'prebuild', '--platform', platform!, '--no-clean'], FRONTEND) &&
  succeeds('npx', ['expo', `run:${platform}`, ...args], FRONTEND);
process.exitCode = built ? 0 : 1;
