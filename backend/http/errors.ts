import { DEFAULT_MAX_BODY_BYTES, type Problem } from '@ows/core/contract/api/endpoint';
import { DrizzleQueryError } from 'drizzle-orm';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { conflict, invalid, Refusal, tooLarge } from './refusal';

/** The driver's own error. Drizzle's wrapper quotes the query's values, which must stay out of logs. */
export function withoutQueryValues(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

export function sqlStateOf(error: unknown): string {
  return String((withoutQueryValues(error) as { code?: unknown } | undefined)?.code ?? '');
}

export const UNIQUE_VIOLATION = '23505';
const FOREIGN_KEY_VIOLATION = '23503';
const DATA_EXCEPTION = /^22...$/;
/** Lost or refused connections, deadlocks, a full or failing disk and a shutdown: all worth trying again. */
const PASSING_FAULT = /^((08|40|53|57|58)...|25006|E[A-Z_]+)$/;

function refusalFor(error: FastifyError, request: FastifyRequest): Refusal {
  if (error instanceof Refusal) return error;
  const [issue] = error.validation ?? [];
  if (issue) {
    const field = issue.instancePath.slice(1).replaceAll('/', '.');
    return invalid(`${field || error.validationContext}: ${issue.message}`, field || undefined);
  }
  const { statusCode = 500 } = error;
  if (statusCode === 413)
    return tooLarge(request.routeOptions.config.endpoint?.maxBodyBytes ?? DEFAULT_MAX_BODY_BYTES);
  if (statusCode < 500) return new Refusal(statusCode, 'invalid', error.message);

  const state = sqlStateOf(error);
  if (DATA_EXCEPTION.test(state)) return invalid('A value in this request cannot be stored.');
  if (state === FOREIGN_KEY_VIOLATION) return conflict('Something that this refers to no longer exists.');

  const cause = withoutQueryValues(error) as Error;
  request.log.error({ route: request.routeOptions.url, code: state, stack: cause.stack }, cause.message);
  return PASSING_FAULT.test(state) || /connect/i.test(cause.message)
    ? new Refusal(503, 'unavailable', 'The server cannot do this right now. Try again soon.')
    : new Refusal(500, 'serverFault', 'Something went wrong on the server. Try again soon.');
}

/** Every failure leaves as a `Problem`. */
export function sendProblem(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { statusCode, code, message, details } = refusalFor(error, request);
  if (details.retryAfterSeconds) void reply.header('retry-after', details.retryAfterSeconds);
  const problem: Problem = { code, message, field: details.field };
  void reply.status(statusCode).header('cache-control', 'no-store').type('application/json').send(problem);
}
