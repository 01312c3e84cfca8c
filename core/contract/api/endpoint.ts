import * as z from 'zod';

export const DEFAULT_MAX_BODY_BYTES = 16 * 1024;

/** Calls allowed in a window. Endpoints that name the same rate share one count. */
export const RATES = {
  read: { max: 1200, minutes: 1 },
  write: { max: 120, minutes: 1 },
  signIn: { max: 30, minutes: 10 },
  password: { max: 10, minutes: 10 },
  mail: { max: 3, minutes: 60 },
  contribute: { max: 60, minutes: 60 },
  occasional: { max: 20, minutes: 60 },
} as const;
export type RateName = keyof typeof RATES;

/** One API call. The server's validation, the app's client and the OpenAPI document are all made from it. */
export interface Endpoint {
  readonly method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** With `:name` for each of `params`. */
  readonly path: string;
  readonly summary: string;
  /** `athlete` needs a bearer token. */
  readonly access: 'public' | 'athlete';
  readonly params?: z.ZodObject;
  /** Values arrive as text, so numbers need `z.coerce.number<number>()`. */
  readonly query?: z.ZodObject;
  readonly body?: z.ZodType;
  /** The body is a multipart form with one `file` part. */
  readonly upload?: true;
  /** Without one, the reply is 204. */
  readonly reply?: z.ZodType;
  /** The reply is a file of this media type. */
  readonly download?: string;
  readonly maxBodyBytes?: number;
  readonly rate?: RateName;
}

/** Keeps an endpoint's exact schemas in its type. */
export function endpoint<const E extends Endpoint>(definition: E): E {
  return definition;
}

type Part = 'params' | 'query' | 'body';

/** What a caller passes. */
export type InputOf<E extends Endpoint> = { [P in Part & keyof E]: z.input<E[P]> };
/** What a handler receives. */
export type ParsedInputOf<E extends Endpoint> = { [P in Part & keyof E]: z.output<E[P]> };
export type ReplyOf<E extends Endpoint> = E extends { reply: z.ZodType } ? z.output<E['reply']> : void;

export interface AnyInput {
  readonly params?: Readonly<Record<string, unknown>>;
  readonly query?: Readonly<Record<string, unknown>>;
  readonly body?: unknown;
}

export function rateOf({ rate, method }: Endpoint): RateName {
  return rate ?? (method === 'GET' ? 'read' : 'write');
}

/** The path with its parameters filled in and its query added. */
export function urlOf({ path }: Endpoint, { params = {}, query = {} }: AnyInput = {}): string {
  const filled = path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(String(params[name])));
  const pairs = Object.entries(query)
    .filter(([, value]) => value !== undefined && value !== null)
    .map(([name, value]) => `${name}=${encodeURIComponent(String(value))}`);
  return pairs.length > 0 ? `${filled}?${pairs.join('&')}` : filled;
}

/** The body of every reply that is not a success. */
export const problemSchema = z.object({
  /** Stable, for programs. */
  code: z.string(),
  /** A sentence for the athlete. */
  message: z.string(),
  /** The form field at fault, when there is one. */
  field: z.string().optional(),
});
export type Problem = z.infer<typeof problemSchema>;

export const idParams = z.object({ id: z.uuid().toLowerCase() });

/** The `limit` of a paged list. */
export function pageLimit(usual: number, max: number): z.ZodDefault<z.ZodCoercedNumber<number>> {
  return z.coerce.number<number>().int().min(1).max(max).default(usual);
}

/** One page of a list. Pass `next` back as `cursor` until it is null. */
export function pageOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; next: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), next: z.string().nullable() });
}
