const { readFileSync } = require('node:fs');

const PREAMBLE_BYTES = 8;

function holdsSamples(packPath) {
  const pack = readFileSync(packPath);
  const header = pack.toString('utf8', PREAMBLE_BYTES, PREAMBLE_BYTES + pack.readUInt32LE(4));
  return JSON.parse(header).samples.length > 0;
}

/** Called by Metro's resolver, because every phone bundle passes through it: Gradle's, Xcode's and `expo export`'s. */
function refuseSamplePark({ dev, platform, packPath }) {
  if (dev || platform === 'web' || process.env.ALLOW_SAMPLE_PARK === '1' || !holdsSamples(packPath)) return;
  throw new Error(
    'A release build for phones may not carry the sample park. Run "npm run stations:import -- FILE", ' +
      '"npm run stations:pack" and "npm run build" first. For a bundle that nobody will install, set ALLOW_SAMPLE_PARK=1.',
  );
}

module.exports = { refuseSamplePark };
