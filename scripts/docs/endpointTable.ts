import type { Endpoint } from '@ows/core/contract/api/endpoint';
import { RESOURCES } from '../../backend/resources';

export const API_PAGE = new URL('../../docs/api.md', import.meta.url);

const TABLE = /^\| Call \|.*\n(\|.*\n)*/m;

const sizeText = (bytes: number): string =>
  bytes >= 2 ** 20 ? `${bytes / 2 ** 20} MB` : `${bytes / 2 ** 10} KB`;

function rowOf(endpoint: Endpoint): string {
  const { method, path, summary, access, rate, maxBodyBytes } = endpoint;
  const notes = [access === 'public' && '**public**', rate, maxBodyBytes && sizeText(maxBodyBytes)]
    .filter(Boolean)
    .join(', ');
  return `| \`${method} ${path}\` | ${summary.split('. ')[0]}${notes && ` (${notes})`} |\n`;
}

/** The page, with its table of calls written from what the server serves: each summary's first sentence. */
export function withEndpointTable(page: string): string {
  const rows = RESOURCES.flatMap(({ handlers }) => handlers.map(({ endpoint }) => rowOf(endpoint)));
  return page.replace(TABLE, () => `| Call | Does |\n| --- | --- |\n${rows.join('')}`);
}
