import { z } from 'zod';

import { parseDecimal } from './parseNumber';

/** Parses a typed number, and an empty text as `undefined`. */
export function createOptionalDecimalSchema(
  groupingSeparator: string,
): z.ZodType<number | undefined, string> {
  return z.string().transform((text, context) => {
    if (text.trim() === '') return undefined;
    const result = parseDecimal(text, groupingSeparator);
    if (result.isValid) return result.value;
    context.addIssue(result.message);
    return z.NEVER;
  });
}

/** Avoids `groupingSeparator`, so that a prefilled 1.125 is not refused as ambiguous. */
export function formatOptionalDecimal(
  value: number | undefined,
  groupingSeparator: string,
): string {
  const text = value?.toString() ?? '';
  return groupingSeparator === '.' ? text.replace('.', ',') : text;
}
