import type { Context } from 'hono';
import { validate as isUuid } from 'uuid';
import { z } from 'zod';
import { ApiError } from './api-error';

export const MAX_JSON_BYTES = 64 * 1024;

export function checked<Schema extends z.ZodTypeAny>(
  schema: Schema,
  input: unknown,
): z.infer<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  // A field's own message is written for riders; zod's defaults need the field's name.
  const { message, path } = result.error.issues[0]!;
  const worded = /[.]$/.test(message) ? message : `${path.join('.') || 'The request'}: ${message}.`;
  throw new ApiError('invalid', worded);
}

/** An empty body counts as `{}`, for calls whose fields are all optional. */
export async function jsonBody<Schema extends z.ZodTypeAny>(
  c: Context,
  schema: Schema,
): Promise<z.infer<Schema>> {
  let input: unknown;
  try {
    input = JSON.parse((await c.req.text()) || '{}');
  } catch {
    throw new ApiError('invalid', 'The request is not valid JSON.');
  }
  return checked(schema, input);
}

/** Text that cannot be one of our ids never reaches the database. */
export function asId(text: string): string {
  return isUuid(text) ? text : '';
}

const limitRule = 'The limit must be a whole number from 1 to 100.';
export const pageQuerySchema = z.object({
  limit: z.coerce
    .number({ message: limitRule })
    .int(limitRule)
    .min(1, limitRule)
    .max(100, limitRule)
    .optional(),
  cursor: z.string().uuid('The cursor must be the nextCursor of an earlier page.').optional(),
});
export type PageQuery = z.infer<typeof pageQuerySchema>;

/** Splits rows fetched with one more than the limit into a page and the way to the next. */
export function pageOf<Row extends { id: string }>(
  rows: Row[],
  limit = Infinity,
): { rows: Row[]; nextCursor: string | null } {
  return {
    rows: rows.slice(0, limit),
    nextCursor: rows.length > limit ? rows[limit - 1]!.id : null,
  };
}
