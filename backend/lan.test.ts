import { X509Certificate } from 'node:crypto';
import { statSync } from 'node:fs';
import { join } from 'node:path';
import { expect, it } from 'vitest';
import { certificateFor } from './lan';
import { DAY_MS } from './services';
import { scratchFolder } from './testing/dataFolders';

it('keeps its certificate until the address changes or it nears its end', async () => {
  const folder = scratchFolder();
  const first = await certificateFor('192.168.1.20', folder, Date.now());
  const parsed = new X509Certificate(first.cert);
  expect([parsed.subjectAltName, parsed.ca]).toEqual(['IP Address:192.168.1.20', false]);
  expect(statSync(join(folder, 'lan-certificate.json')).mode & 0o777).toBe(0o600);
  expect(await certificateFor('192.168.1.20', folder, Date.now() + 300 * DAY_MS)).toEqual(first);

  const moved = await certificateFor('10.0.0.7', folder, Date.now());
  expect(new X509Certificate(moved.cert).subjectAltName).toBe('IP Address:10.0.0.7');
  expect(await certificateFor('10.0.0.7', folder, Date.now() + 360 * DAY_MS)).not.toEqual(moved);
});
