import {
  BuiltInType,
  type BuiltInTypeId,
  type DataValue,
  type Variant,
} from '@/opcua/builtInTypes';
import { isBadStatus } from '@/opcua/statusCodes';

export interface IntegerRange {
  min: bigint;
  max: bigint;
}

/** OPC 10000-6 §5.1.2. */
export const INTEGER_RANGES: Partial<Record<BuiltInTypeId, IntegerRange>> = {
  [BuiltInType.SByte]: { min: -128n, max: 127n },
  [BuiltInType.Byte]: { min: 0n, max: 255n },
  [BuiltInType.Int16]: { min: -32_768n, max: 32_767n },
  [BuiltInType.UInt16]: { min: 0n, max: 65_535n },
  [BuiltInType.Int32]: { min: -2_147_483_648n, max: 2_147_483_647n },
  [BuiltInType.UInt32]: { min: 0n, max: 4_294_967_295n },
  [BuiltInType.Int64]: { min: -9_223_372_036_854_775_808n, max: 9_223_372_036_854_775_807n },
  [BuiltInType.UInt64]: { min: 0n, max: 18_446_744_073_709_551_615n },
};

export function isNumericType(builtInType: BuiltInTypeId): boolean {
  return builtInType >= BuiltInType.SByte && builtInType <= BuiltInType.Double;
}

export function isFloatingPoint({ builtInType }: Pick<Variant, 'builtInType'>): boolean {
  return builtInType === BuiltInType.Float || builtInType === BuiltInType.Double;
}

/**
 * Returns a numeric scalar as a `number`, and `null` for any other value. A 64-bit integer may be
 * rounded, so use the result to draw or compare, never to display or write.
 */
export function getNumericValue({ builtInType, value }: Variant): number | null {
  if (typeof value === 'bigint') return Number(value);
  return typeof value === 'number' && isNumericType(builtInType) ? value : null;
}

/** Returns the number to draw. A Boolean is 0 or 1; a Bad, absent or non-numeric value is NaN. */
export function getPlottedValue(dataValue: DataValue | null | undefined): number {
  if (!dataValue || isBadStatus(dataValue.statusCode)) return NaN;
  if (typeof dataValue.value === 'boolean') return Number(dataValue.value);
  return getNumericValue(dataValue) ?? NaN;
}
