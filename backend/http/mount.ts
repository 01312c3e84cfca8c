import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import {
  DEFAULT_MAX_BODY_BYTES,
  type Endpoint,
  problemSchema,
  rateOf,
  RATES,
} from '@ows/core/contract/api/endpoint';
import type { FastifyInstance, FastifyRequest, FastifySchema } from 'fastify';
import * as z from 'zod';
import { type Caller, findCaller } from '../accounts/sessions';
import { contextOf, MINUTE_MS, type Services } from '../services';
import { type Handler, RawJson } from './handler';
import { spendRate } from './rateLimit';
import { signedOut, tooLarge, tooManyCalls } from './refusal';

declare module 'fastify' {
  interface FastifyContextConfig {
    endpoint?: Endpoint;
  }
  interface FastifyRequest {
    caller: Caller | null;
  }
}

/** Room for the boundary and headers around an uploaded file. */
const FORM_OVERHEAD_BYTES = 4096;

const subjectOf = (request: FastifyRequest): string => request.caller?.userId ?? normalizeIP(request.ip);

function schemaOf(endpoint: Endpoint): FastifySchema {
  const {
    summary,
    access,
    params,
    query,
    body,
    reply,
    download,
    maxBodyBytes = DEFAULT_MAX_BODY_BYTES,
  } = endpoint;
  const { max, minutes } = RATES[rateOf(endpoint)];
  const success = download
    ? { 200: { content: { [download]: { schema: z.file() } } } }
    : reply
      ? { 200: reply }
      : { 204: z.undefined() };
  return {
    summary,
    description:
      `At most ${max} calls in ${minutes} min (rate "${rateOf(endpoint)}").` +
      (body || endpoint.upload ? ` At most ${maxBodyBytes} bytes.` : ''),
    security: access === 'athlete' ? [{ bearer: [] }] : [],
    ...(params && { params }),
    ...(query && { querystring: query }),
    ...(body !== undefined && { body }),
    response: { ...success, '4xx': problemSchema, '5xx': problemSchema },
  };
}

/** Serves the handlers. Access and rate are checked before a body is read. */
export async function mountHandlers(
  app: FastifyInstance,
  services: Services,
  handlers: readonly Handler[],
): Promise<void> {
  app.decorateRequest('caller', null);
  await app.register(rateLimit, { global: false });
  // Reads are counted in this process's memory: a database write for each would cost more than the read.
  const countRead = app.createRateLimit({
    max: RATES.read.max * services.config.RATE_LIMIT_SCALE,
    timeWindow: RATES.read.minutes * MINUTE_MS,
    keyGenerator: subjectOf,
  });

  async function admit(endpoint: Endpoint, request: FastifyRequest): Promise<void> {
    const context = contextOf(services);
    if (endpoint.access === 'athlete') {
      request.caller = await findCaller(context, request.headers.authorization);
      if (!request.caller) throw signedOut();
    }
    const rate = rateOf(endpoint);
    if (rate === 'read') {
      const count = await countRead(request);
      if (!count.isAllowed && count.isExceeded) throw tooManyCalls(count.ttl);
    } else {
      await spendRate(context, rate, subjectOf(request));
    }
    const { upload, maxBodyBytes = DEFAULT_MAX_BODY_BYTES } = endpoint;
    if (upload && Number(request.headers['content-length']) > maxBodyBytes + FORM_OVERHEAD_BYTES) {
      throw tooLarge(maxBodyBytes);
    }
  }

  for (const { endpoint, answer } of handlers) {
    app.route({
      method: endpoint.method,
      url: endpoint.path,
      bodyLimit: endpoint.maxBodyBytes ?? DEFAULT_MAX_BODY_BYTES,
      config: { endpoint },
      schema: schemaOf(endpoint),
      onRequest: (request) => admit(endpoint, request),
      handler: async (request, reply) => {
        const { params, query, body, caller } = request;
        const result = await answer({
          ...contextOf(services),
          ...caller,
          params,
          query,
          body,
          request,
        } as never);
        if (endpoint.download) {
          return reply
            .type(endpoint.download)
            .headers({
              'cache-control': 'private, max-age=86400',
              'cross-origin-resource-policy': 'cross-origin',
            })
            .send(result);
        }
        void reply.header('cache-control', 'no-store');
        if (result instanceof RawJson) return reply.type('application/json').send(result.text);
        return endpoint.reply ? result : reply.status(204).send();
      },
    });
  }
}
