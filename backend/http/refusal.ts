interface Details {
  /** The form field at fault. */
  readonly field?: string;
  readonly retryAfterSeconds?: number;
}

/** Thrown by a handler to answer with an error. The app shows `message` to the athlete. */
export class Refusal extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
    readonly details: Details = {},
  ) {
    super(message);
  }
}

export const invalid = (message: string, field?: string): Refusal =>
  new Refusal(400, 'invalid', message, { field });
/** The app signs out on this, so it is only for a token that does not work. */
export const signedOut = (): Refusal => new Refusal(401, 'signedOut', 'Sign in to do this.');
export const forbidden = (message: string): Refusal => new Refusal(403, 'forbidden', message);
export const notFound = (what: string): Refusal =>
  new Refusal(404, 'notFound', `This ${what} was not found.`);
export const conflict = (message: string, field?: string): Refusal =>
  new Refusal(409, 'conflict', message, { field });
export const idTaken = (): Refusal => conflict('This id belongs to another record.');

export function tooLarge(maxBytes: number): Refusal {
  const size = maxBytes >= 2 ** 20 ? `${maxBytes / 2 ** 20} MB` : `${maxBytes / 2 ** 10} KB`;
  return new Refusal(413, 'tooLarge', `This is larger than the limit of ${size}.`);
}

export function tooManyCalls(waitMs: number): Refusal {
  return new Refusal(
    429,
    'tooManyCalls',
    `Too many tries. Wait ${Math.ceil(waitMs / 60_000)} min and try again.`,
    {
      retryAfterSeconds: Math.ceil(waitMs / 1000),
    },
  );
}

export const deadLink = (): Refusal =>
  new Refusal(410, 'deadLink', 'This link has expired or was already used. Ask for a new one.');
