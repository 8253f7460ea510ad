import type { FastifySchemaCompiler } from 'fastify';
import type { z } from 'zod';
import { HttpError } from './HttpError';

/** Describes the first issue of `error` as "path: message". */
export function describeValidationError(error: z.ZodError): string {
  const [issue] = error.issues;
  return [issue?.path.join('.'), issue?.message].filter(Boolean).join(': ');
}

export const compileValidator: FastifySchemaCompiler<z.ZodType> =
  ({ schema }) =>
  (input: unknown) => {
    const result = schema.safeParse(input);
    return result.success
      ? { value: result.data }
      : { error: new HttpError(400, 'invalid_request', describeValidationError(result.error)) };
  };

/** Skips response validation, for large responses made of rows that were validated when stored. */
export function compilePlainSerializer(): (data: unknown) => string {
  return JSON.stringify;
}
