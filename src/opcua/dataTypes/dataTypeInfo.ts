import type { BuiltInTypeId, NodeId } from '../builtInTypes';

export interface EnumValue {
  value: number;
  name: string;
}

export interface DataTypeInfo {
  dataTypeId: NodeId;
  /** The BrowseName, such as `Double` or a vendor's `LREAL`; the NodeId if the server has none. */
  name: string;
  /**
   * The type of the values: Int32 for an enumeration, ExtensionObject for a structure, and Variant
   * for BaseDataType, Number, Integer and UInteger, whose values each carry their own type. `null`
   * when the server does not link the type to a built-in type.
   */
  builtInType: BuiltInTypeId | null;
  /** `null` unless the type is an enumeration whose names the server provides. */
  enumValues: EnumValue[] | null;
}
