import type { z } from 'zod';
import { ImportError } from './import-file';

/** The value as the schema reads it. `where` is only called to say what is wrong. */
export function checked<T>(schema: z.ZodType<T>, value: unknown, where: () => string): T {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const [{ path, message }] = result.error.issues;
  const field = path.filter((part) => typeof part === 'string').join('.');
  throw new ImportError(`${where()} can’t be read: ${field && `${field}: `}${message}.`);
}

export function parseJson(text: string, what: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    const damage = /[}\]]$/.test(text) ? 'damaged or cut off' : 'cut off before its end';
    throw new ImportError(`${what} is ${damage}, so it isn’t valid JSON. Export it again.`, {
      cause: error,
    });
  }
}
