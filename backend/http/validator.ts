import type { FastifySchemaCompiler } from 'fastify';
import type * as z from 'zod';

// The mode in which zod's own `validate` parses. A list of a million bad items would cost seconds without it.
const STOP_AT_FIRST_FAULT = { abortEarly: true } as z.core.ParseContext<z.core.$ZodIssue>;

/** Checks a request against the contract. A refusal names the first fault, so no others are looked for. */
export const validatorCompiler: FastifySchemaCompiler<z.ZodType> =
  ({ schema }) =>
  (data) => {
    const { data: value, error } = schema.safeParse(data, STOP_AT_FIRST_FAULT);
    if (!error) return { value };
    return {
      error: error.issues.map(({ code, path, message }) => ({
        keyword: code,
        instancePath: `/${path.join('/')}`,
        schemaPath: '',
        params: {},
        message,
      })),
    };
  };
