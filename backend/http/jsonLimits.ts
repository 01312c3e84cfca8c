import type { FastifyInstance } from 'fastify';
import { invalid } from './refusal';

/** Several times what any call needs. Past them, parsing costs far more than the bytes suggest. */
export const JSON_LIMITS = { depth: 32, containers: 250_000 } as const;

const [QUOTE, BACKSLASH, OPEN_LIST, CLOSE_LIST, OPEN_OBJECT, CLOSE_OBJECT] = Buffer.from('"\\[]{}');

function limitPassedBy(json: string): string | null {
  let depth = 0;
  let containers = 0;
  let inText = false;
  for (let index = 0; index < json.length; index++) {
    const code = json.charCodeAt(index);
    if (code === QUOTE) inText = !inText;
    else if (inText) index += code === BACKSLASH ? 1 : 0;
    else if (code === CLOSE_LIST || code === CLOSE_OBJECT) depth--;
    else if (code === OPEN_LIST || code === OPEN_OBJECT) {
      if (++depth > JSON_LIMITS.depth) return `${JSON_LIMITS.depth} levels of nesting`;
      if (++containers > JSON_LIMITS.containers) return `${JSON_LIMITS.containers} lists and objects`;
    }
  }
  return null;
}

/** Refuses such a body before it is parsed. */
export function limitJson(app: FastifyInstance): void {
  const parse = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) => {
    const limit = limitPassedBy(body);
    if (limit) done(invalid(`This goes past the limit of ${limit}.`));
    else void parse(request, body, done);
  });
}
