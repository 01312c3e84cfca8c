import { Agent, request } from 'node:http';
import {
  type AnyInput,
  type Endpoint,
  type InputOf,
  type ReplyOf,
  urlOf,
} from '@ows/core/contract/api/endpoint';

export interface Reply {
  readonly statusCode: number;
  readonly rawPayload: Buffer;
}

interface Outgoing {
  method: Endpoint['method'];
  url: string;
  headers: Record<string, string>;
  payload?: Buffer | string;
}

export interface Client<Response extends Reply = Reply> {
  /** The reply, checked against the contract. Throws unless the call succeeds. */
  call<E extends Endpoint>(endpoint: E, input?: InputOf<E> & { file?: Buffer }): Promise<ReplyOf<E>>;
  /** The raw response, for any input. */
  send(endpoint: Endpoint, input?: AnyInput & { file?: Buffer }): Promise<Response>;
}

async function encodeBody({
  body,
  file,
}: AnyInput & { file?: Buffer }): Promise<{ type?: string; payload?: Buffer | string }> {
  if (!file) return body === undefined ? {} : { type: 'application/json', payload: JSON.stringify(body) };
  const form = new FormData();
  form.set('file', new Blob([new Uint8Array(file)]), 'photo.jpg');
  const encoded = new Response(form);
  return { type: encoded.headers.get('content-type')!, payload: Buffer.from(await encoded.arrayBuffer()) };
}

export function createClient<Response extends Reply>(
  deliver: (outgoing: Outgoing) => Promise<Response>,
  token?: string,
): Client<Response> {
  const send: Client<Response>['send'] = async (endpoint, input = {}) => {
    const { type, payload } = await encodeBody(input);
    const headers = {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(type && { 'content-type': type }),
    };
    return deliver({ method: endpoint.method, url: urlOf(endpoint, input), headers, payload });
  };
  return {
    send,
    async call<E extends Endpoint>(endpoint: E, input?: InputOf<E>) {
      const { statusCode, rawPayload } = await send(endpoint, input as AnyInput);
      if (statusCode >= 300)
        throw new Error(`${endpoint.method} ${endpoint.path} answered ${statusCode}: ${rawPayload}`);
      return endpoint.reply?.parse(JSON.parse(String(rawPayload))) as ReplyOf<E>;
    },
  };
}

/** A client of a running server, with connections of its own. It is light enough to share cores with a benchmark. */
export function httpClient(origin: string, token?: string): Client {
  const agent = new Agent({ keepAlive: true });
  return createClient(
    ({ url, payload, ...options }) =>
      new Promise((resolve, reject) => {
        const outgoing = request(origin + url, { ...options, agent }, (response) => {
          const chunks: Buffer[] = [];
          response
            .on('data', (chunk: Buffer) => chunks.push(chunk))
            .on('end', () =>
              resolve({ statusCode: response.statusCode ?? 0, rawPayload: Buffer.concat(chunks) }),
            )
            .on('error', reject);
        });
        outgoing.on('error', reject).end(payload);
      }),
    token,
  );
}
