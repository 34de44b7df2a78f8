import { z } from 'zod';

import { checkThresholdOrder, nameInputSchema, type Thresholds } from '@/models/records/common';
import { createOptionalDecimalSchema } from '@/models/values/decimalInput';

type FieldFormValues = Record<'name' | keyof Thresholds, string>;
export type FieldSettings = Thresholds & { name: string };

export function createFieldFormSchema(
  groupingSeparator: string,
): z.ZodType<FieldSettings, FieldFormValues> {
  const thresholdSchema = createOptionalDecimalSchema(groupingSeparator);
  return z
    .object({ name: nameInputSchema, lowAlarm: thresholdSchema, highAlarm: thresholdSchema })
    .superRefine(checkThresholdOrder);
}
