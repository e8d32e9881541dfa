import { z } from 'zod';

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

/** Returns the path of the first key of `input`, at any depth, that `parsed` lacks. */
function findUnknownPath(input: unknown, parsed: unknown): string[] | null {
  if (!isObject(input) || !isObject(parsed)) return null;
  for (const key of Object.keys(input)) {
    if (!Object.hasOwn(parsed, key)) return [key];
    const nestedPath = findUnknownPath(input[key], parsed[key]);
    if (nestedPath) return [key, ...nestedPath];
  }
  return null;
}

/** Like `schema.strict()`, but also rejects an unknown key in a nested object. */
export function createDeepStrictSchema<Output>(schema: z.ZodType<Output>): z.ZodType<Output> {
  return z.unknown().transform((input, context) => {
    const result = schema.safeParse(input);
    if (!result.success) {
      for (const issue of result.error.issues) context.addIssue({ ...issue });
      return z.NEVER;
    }
    const path = findUnknownPath(input, result.data);
    if (path) context.addIssue({ code: 'custom', path, message: 'is an unknown field' });
    return result.data;
  });
}
