import { z } from 'zod';

import { nameInputSchema, type Thresholds } from '@/models/records/common';
import { parseDecimal } from '@/models/values/parseNumber';

type FieldFormValues = Record<'name' | keyof Thresholds, string>;
export type FieldSettings = Thresholds & { name: string };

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

/** A `superRefine` callback for any form with both thresholds. */
export function checkThresholdOrder(
  { lowAlarm = -Infinity, highAlarm = Infinity }: Thresholds,
  context: z.RefinementCtx,
): void {
  if (lowAlarm >= highAlarm) {
    context.addIssue({
      code: 'custom',
      path: ['highAlarm'],
      message: 'Must be above the low alarm',
    });
  }
}

export function createFieldFormSchema(
  groupingSeparator: string,
): z.ZodType<FieldSettings, FieldFormValues> {
  const thresholdSchema = createOptionalDecimalSchema(groupingSeparator);
  return z
    .object({ name: nameInputSchema, lowAlarm: thresholdSchema, highAlarm: thresholdSchema })
    .superRefine(checkThresholdOrder);
}

/** Avoids `groupingSeparator`, so that a prefilled 1.125 is not refused as ambiguous. */
export function formatOptionalDecimal(
  value: number | undefined,
  groupingSeparator: string,
): string {
  const text = value?.toString() ?? '';
  return groupingSeparator === '.' ? text.replace('.', ',') : text;
}
