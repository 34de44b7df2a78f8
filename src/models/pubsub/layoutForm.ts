import { z } from 'zod';

import { nameInputSchema } from '@/models/records/common';
import type { RawDataLayout } from '@/models/records/pubSub';
import { BUILT_IN_TYPE_NAMES, BuiltInType, type BuiltInTypeName } from '@/opcua/builtInTypes';

import { createOptionalUInt16InputSchema, createUInt16InputSchema } from './integerInput';

export const RAW_DATA_TYPE_NAMES = BUILT_IN_TYPE_NAMES.slice(
  BuiltInType.Boolean,
  BuiltInType.LocalizedText + 1,
);

export type LayoutField = RawDataLayout['fields'][number];

export interface LayoutRow {
  id: string;
  field: LayoutField;
  /** The index in the stored layout, or `null` for a new row. Field records follow their row. */
  storedIndex: number | null;
}

export function isPaddedType(typeName: BuiltInTypeName): boolean {
  return typeName === 'String' || typeName === 'ByteString';
}

export const layoutFieldFormSchema = z
  .object({
    name: nameInputSchema,
    builtInType: z.enum(RAW_DATA_TYPE_NAMES),
    isArray: z.boolean(),
    maxArrayLength: createOptionalUInt16InputSchema(0n),
    maxStringLength: createOptionalUInt16InputSchema(0n),
  })
  .transform(
    ({ name, builtInType, isArray, maxArrayLength = 0, maxStringLength }): LayoutField => ({
      name,
      builtInType,
      maxArrayLength: isArray ? maxArrayLength : undefined,
      maxStringLength: isPaddedType(builtInType) ? maxStringLength : undefined,
    }),
  );

export const layoutFormSchema = z.object({
  publisherId: z.string().trim().min(1, 'Enter the publisher ID'),
  writerGroupId: createOptionalUInt16InputSchema(0n).transform((id) => id ?? null),
  dataSetWriterId: createUInt16InputSchema(0n),
  networkMessageNumber: createOptionalUInt16InputSchema(1n),
  configuredSize: createOptionalUInt16InputSchema(0n).transform((size) => size || undefined),
  rows: z.array(z.custom<LayoutRow>()).min(1, 'Add at least one field'),
});
export type LayoutFormValues = z.input<typeof layoutFormSchema>;
export type LayoutFormResult = z.output<typeof layoutFormSchema>;

export function createLayoutFormValues(layout: Partial<RawDataLayout>): LayoutFormValues {
  return {
    publisherId: layout.publisherId ?? '',
    writerGroupId: layout.writerGroupId?.toString() ?? '',
    dataSetWriterId: layout.dataSetWriterId?.toString() ?? '',
    networkMessageNumber: layout.networkMessageNumber?.toString() ?? '',
    configuredSize: layout.configuredSize?.toString() ?? '',
    rows:
      layout.fields?.map((field, storedIndex) => ({
        id: String(storedIndex),
        field,
        storedIndex,
      })) ?? [],
  };
}

/** Such as `Float`, `String(16)` or `Int16[4]`. */
export function formatLayoutFieldType({
  builtInType,
  maxStringLength,
  maxArrayLength,
}: LayoutField): string {
  const stringSuffix = maxStringLength ? `(${maxStringLength})` : '';
  const arraySuffix = maxArrayLength === undefined ? '' : `[${maxArrayLength || ''}]`;
  return builtInType + stringSuffix + arraySuffix;
}
