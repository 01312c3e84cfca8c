import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { writeSamplePack } from '@ows/core/stations/packSample';
import { writePack } from '@ows/core/stations/packWriter';
import { Platform } from 'react-native';
import { refuseSamplePark } from './refuseSamplePark';

const folder = mkdtempSync(join(tmpdir(), 'ows-pack-'));
afterAll(() => rmSync(folder, { recursive: true }));

function bundle(pack, settings, allowed = '') {
  const packPath = join(folder, 'stations.bin');
  writeFileSync(packPath, pack);
  process.env.ALLOW_SAMPLE_PARK = allowed;
  return () => refuseSamplePark({ dev: false, platform: Platform.OS, packPath, ...settings });
}

it('stops a release bundle for phones that would carry the sample park, and no other', () => {
  expect(bundle(writeSamplePack())).toThrow(/may not carry the sample park/);
  expect(bundle(writeSamplePack(), { dev: true })).not.toThrow();
  expect(bundle(writeSamplePack(), { platform: 'web' })).not.toThrow();
  expect(bundle(writeSamplePack(), {}, '1')).not.toThrow();
  expect(bundle(writePack([], '2030-01-01T00:00:00.000Z'))).not.toThrow();
});
