import type { z } from 'zod';

/** Returns undefined for missing or corrupt `json`, so one bad entry cannot prevent start-up. */
export function parseStoredJson<Value>(
  schema: z.ZodType<Value>,
  json: string | null,
): Value | undefined {
  try {
    return schema.parse(JSON.parse(json ?? ''));
  } catch {
    return undefined;
  }
}
