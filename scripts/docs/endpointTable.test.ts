import { readFileSync } from 'node:fs';
import { expect, it } from 'vitest';
import { API_PAGE, withEndpointTable } from './endpointTable';

it('docs/api.md lists the calls that the server has (run `npx tsx scripts/docs/api.ts`)', () => {
  const page = readFileSync(API_PAGE, 'utf8');
  expect(page).toContain('| `GET /me` |');
  expect(page).toBe(withEndpointTable(page));
});
