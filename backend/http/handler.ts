import type { Readable } from 'node:stream';
import type { Endpoint, ParsedInputOf, ReplyOf } from '@ows/core/contract/api/endpoint';
import type { FastifyRequest } from 'fastify';
import type { Caller } from '../accounts/sessions';
import type { Context } from '../services';

/** What a handler is given: the services, the checked input and, unless the endpoint is public, the caller. */
export type Call<E extends Endpoint> = Context &
  ParsedInputOf<E> &
  (E['access'] extends 'athlete' ? Caller : unknown) & { readonly request: FastifyRequest };

/** A reply that is JSON already. It is sent as it is, unchecked, so a test must hold it to the contract. */
export class RawJson {
  constructor(readonly text: string | Readable) {}
}

type Answer<E extends Endpoint> = E extends { download: string } ? Buffer : ReplyOf<E> | RawJson;

export interface Handler {
  readonly endpoint: Endpoint;
  readonly answer: (call: never) => Promise<unknown>;
}

export function handle<E extends Endpoint>(
  endpoint: E,
  answer: (call: Call<E>) => Promise<Answer<E>>,
): Handler {
  return { endpoint, answer };
}
