import { z } from 'zod';

const versionSchema = z.object({ schemaVersion: z.int() });

export type JsonFault =
  | { kind: 'malformedJson' }
  | { kind: 'newerVersion' }
  | { kind: 'invalidField'; fieldPath: string };

export type JsonParseResult<T> = { value: T } | { fault: JsonFault };

/** Parses `text` as JSON and validates it against `schema`, whose version is `schemaVersion`. */
export function parseVersionedJson<T>(
  text: string,
  schema: z.ZodType<T>,
  schemaVersion: number,
): JsonParseResult<T> {
  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch {
    return { fault: { kind: 'malformedJson' } };
  }
  const header = versionSchema.safeParse(json);
  if (header.success && header.data.schemaVersion > schemaVersion) {
    return { fault: { kind: 'newerVersion' } };
  }
  const result = schema.safeParse(json);
  if (!result.success) {
    const fieldPath = z.core.toDotPath(result.error.issues[0]?.path ?? []);
    return { fault: { kind: 'invalidField', fieldPath } };
  }
  return { value: result.data };
}
