import { z } from 'zod';

import { parseInteger } from '@/models/values/parseNumber';

const MAX_UINT16 = 65_535n;

function parseUInt16(text: string, min: bigint, context: z.RefinementCtx): number {
  const result = parseInteger(text, { min, max: MAX_UINT16 });
  if (result.isValid) return Number(result.value);
  context.addIssue(result.message);
  return z.NEVER;
}

export function createUInt16InputSchema(min: bigint): z.ZodType<number, string> {
  return z.string().transform((text, context) => parseUInt16(text, min, context));
}

/** Parses an empty text as `undefined`. */
export function createOptionalUInt16InputSchema(
  min: bigint,
): z.ZodType<number | undefined, string> {
  return z
    .string()
    .transform((text, context) =>
      text.trim() === '' ? undefined : parseUInt16(text, min, context),
    );
}
