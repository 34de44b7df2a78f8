import type { DataValue } from '@/opcua/builtInTypes';
import type { BinaryReader } from '@/opcua/encoding/BinaryReader';
import { DecodingError } from '@/opcua/encoding/DecodingError';
import { decodeDataValue, decodeVariant } from '@/opcua/encoding/variantCodec';

import { convertVariantField } from '../fieldValues';
import type { DataSetField, DataSetLayout, DataSetMessageType } from '../messages';
import { decodeRawField, type MatrixFormat } from './decodeRawField';

export type FieldEncoding = 'Variant' | 'RawData' | 'DataValue';

interface FieldsFormat {
  messageType: DataSetMessageType;
  fieldEncoding: FieldEncoding;
  layout: DataSetLayout | null;
}

/** Decodes the fields that follow a DataSetMessage header (OPC 10000-14 §7.2.4.5). */
export function decodeFields(reader: BinaryReader, format: FieldsFormat): DataSetField[] {
  const startOffset = reader.offset;
  try {
    return decodeFieldList(reader, format, 'standard');
  } catch (error) {
    if (!format.layout?.fields.some(({ valueRank }) => valueRank > 1)) throw error;
    reader.offset = startOffset;
    return decodeFieldList(reader, format, 'open62541');
  }
}

/** Only a RawData layout gives the length of fields that must not or cannot be processed. */
export function skipFields(reader: BinaryReader, format: FieldsFormat): void {
  const endOffset = reader.offset + reader.remainingByteCount;
  try {
    if (format.fieldEncoding === 'RawData' && format.layout) decodeFields(reader, format);
    else reader.offset = endOffset;
  } catch {
    // The content of an invalid message is undefined.
    reader.offset = endOffset;
  }
}

function decodeFieldList(
  reader: BinaryReader,
  format: FieldsFormat,
  matrixFormat: MatrixFormat,
): DataSetField[] {
  const { messageType, fieldEncoding, layout } = format;
  const isDeltaFrame = messageType === 'deltaFrame';
  const isFieldCountOmitted = fieldEncoding === 'RawData' && !isDeltaFrame;
  const fieldCount = isFieldCountOmitted && layout ? layout.fields.length : reader.readUInt16();

  const fields: DataSetField[] = [];
  for (let listIndex = 0; listIndex < fieldCount; listIndex++) {
    const index = isDeltaFrame ? reader.readUInt16() : listIndex;
    const dataValue = decodeFieldValue(reader, format, index, matrixFormat);
    fields[listIndex] = { index, name: null, dataValue };
  }
  return fields;
}

function decodeFieldValue(
  reader: BinaryReader,
  format: FieldsFormat,
  index: number,
  matrixFormat: MatrixFormat,
): DataValue {
  switch (format.fieldEncoding) {
    case 'Variant':
      return convertVariantField(decodeVariant(reader));
    case 'DataValue':
      return decodeDataValue(reader);
    case 'RawData': {
      const field = format.layout?.fields[index];
      if (!field) throw new DecodingError(`FieldIndex ${index} is not in the layout`);
      return decodeRawField(reader, field, matrixFormat);
    }
  }
}
