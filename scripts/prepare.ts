import { generateAssets } from './support/generate';

await generateAssets();
