import { BuiltInType } from '@/opcua/builtInTypes';
import { BinaryReader } from '@/opcua/encoding/BinaryReader';
import { decodeDataSetMetaDataType } from '@/opcua/generated/decoders';
import type { FieldMetaData } from '@/opcua/generated/types';
import { isBadStatus } from '@/opcua/statusCodes';

import { findBuiltInType } from '../fieldValues';
import type { DataSetMetadata, FieldLayout } from '../messages';

const METADATA_TYPE = 2;
const LEGACY_TYPES = { endpoints: 2, metadata: 4, writerConfiguration: 8 };

const ABSTRACT_STRUCTURE_TYPE_ID = `i=${BuiltInType.ExtensionObject}`;
const STATUS_CODE_BYTE_LENGTH = 4;

/**
 * UA-.NETStandard 1.5 flags a security header but omits it, and has its own announcement types. As
 * SecurityFlags, each would be an option without the signed bit.
 */
export function isLegacyAnnouncementType(byte: number | undefined): boolean {
  return Object.values(LEGACY_TYPES).some((type) => type === byte);
}

/**
 * Decodes a discovery announcement (OPC 10000-14 §7.2.4.6). Returns `null` unless it carries valid
 * DataSetMetaData.
 */
export function decodeAnnouncement(payload: Uint8Array, isLegacy: boolean): DataSetMetadata | null {
  const reader = new BinaryReader(payload);
  if (reader.readByte() !== (isLegacy ? LEGACY_TYPES.metadata : METADATA_TYPE)) return null;
  reader.skipBytes(2); // SequenceNumber
  const dataSetWriterId = reader.readUInt16();
  skipStructureLength(reader);
  const { name, fields, configurationVersion } = decodeDataSetMetaDataType(reader);
  if (isBadStatus(reader.readUInt32())) return null;
  return { dataSetWriterId, name, ...configurationVersion, fields: fields.map(convertField) };
}

/**
 * UA-.NETStandard 2.0 prefixes the structure with its byte length. The standard has the number of
 * namespaces here, which is always smaller.
 */
function skipStructureLength(reader: BinaryReader): void {
  const startOffset = reader.offset;
  const isLength = reader.readUInt32() === reader.remainingByteCount - STATUS_CODE_BYTE_LENGTH;
  if (!isLength) reader.offset = startOffset;
}

function convertField(field: FieldMetaData): FieldLayout {
  const builtInType = findBuiltInType(field.builtInType) ?? BuiltInType.Null;
  return {
    name: field.name ?? '',
    builtInType,
    valueRank: field.valueRank,
    arrayDimensions: field.arrayDimensions,
    maxStringLength: field.maxStringLength,
    isConcreteStructure:
      builtInType === BuiltInType.ExtensionObject && field.dataType !== ABSTRACT_STRUCTURE_TYPE_ID,
  };
}
