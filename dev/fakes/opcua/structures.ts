import {
  type ExtensionObject,
  type LocalizedText,
  type NodeId,
  SCALAR_VALUE_RANK,
} from '@/opcua/builtInTypes';
import type { BinaryWriter } from '@/opcua/encoding/BinaryWriter';
import { packExtensionObject } from '@/opcua/encoding/extensionObject';
import { encodeNodeId } from '@/opcua/encoding/nodeIdCodec';
import { encodeLocalizedText } from '@/opcua/encoding/textCodecs';
import { StructureType } from '@/opcua/generated/enumerations';
import { NodeIds } from '@/opcua/generated/NodeIds';

const UNECE_NAMESPACE_URI = 'http://www.opcfoundation.org/UA/units/un/cefact';
const NO_UNIT_ID = -1;

export function createText(text: string | null): LocalizedText {
  return { locale: null, text };
}

export function packFields(
  encodingId: NodeId,
  encodeFields: (writer: BinaryWriter) => void,
): ExtensionObject {
  return packExtensionObject(encodingId, encodeFields, null);
}

/** OPC 10000-8 §5.6.3. */
export function encodeUnit(writer: BinaryWriter, symbol: string): void {
  writer.writeString(UNECE_NAMESPACE_URI);
  writer.writeInt32(NO_UNIT_ID);
  encodeLocalizedText(writer, createText(symbol));
  encodeLocalizedText(writer, createText(symbol));
}

export function packUnit(symbol: string): ExtensionObject {
  return packExtensionObject(NodeIds.EUInformation_Encoding_DefaultBinary, encodeUnit, symbol);
}

/** OPC 10000-8 §5.6.2. */
export function packRange(range: { low: number; high: number }): ExtensionObject {
  return packFields(NodeIds.Range_Encoding_DefaultBinary, (writer) => {
    writer.writeDouble(range.low);
    writer.writeDouble(range.high);
  });
}

/** A scalar Argument (OPC 10000-3 §8.6). */
export function packArgument(
  name: string,
  dataTypeId: NodeId,
  description: string,
): ExtensionObject {
  return packFields(NodeIds.Argument_Encoding_DefaultBinary, (writer) => {
    writer.writeString(name);
    encodeNodeId(writer, dataTypeId);
    writer.writeInt32(SCALAR_VALUE_RANK);
    writer.writeInt32(0); // ArrayDimensions length
    encodeLocalizedText(writer, createText(description));
  });
}

/** A StructureDefinition of mandatory scalar fields (OPC 10000-3 §8.48). */
export function packStructureDefinition(
  encodingId: NodeId,
  fields: [name: string, dataTypeId: NodeId][],
): ExtensionObject {
  return packFields(NodeIds.StructureDefinition_Encoding_DefaultBinary, (writer) => {
    encodeNodeId(writer, encodingId);
    encodeNodeId(writer, NodeIds.Structure);
    writer.writeInt32(StructureType.Structure);
    writer.writeArray(fields, (_, [name, dataTypeId]) => {
      writer.writeString(name);
      encodeLocalizedText(writer, createText(null));
      encodeNodeId(writer, dataTypeId);
      writer.writeInt32(SCALAR_VALUE_RANK);
      writer.writeInt32(0); // ArrayDimensions length
      writer.writeUInt32(0); // MaxStringLength
      writer.writeBoolean(false); // IsOptional
    });
  });
}
