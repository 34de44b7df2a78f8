import { BuiltInType, getBuiltInTypeName } from '@/opcua/builtInTypes';

import { createDecoder, RECORDINGS } from '../../tests/support/pubSubRecordings';

// These functions convert decoded messages to the notation of dev/recordings/README.md.

function formatScalar(builtInType, value) {
  if (value === null) return null;
  if (builtInType === BuiltInType.DateTime) return new Date(value).toISOString();
  if (builtInType === BuiltInType.Variant || builtInType === BuiltInType.DataValue) {
    return formatValue(value);
  }
  if (builtInType === BuiltInType.ExtensionObject) {
    return { typeId: value.typeId, body: formatScalar(BuiltInType.ByteString, value.body) };
  }
  if (ArrayBuffer.isView(value)) return Buffer.from(value).toString('hex');
  if (typeof value === 'bigint') return String(value);
  return typeof value === 'number' && !Number.isFinite(value) ? String(value) : value;
}

function nestElements(elements, [rowCount, ...innerDimensions] = []) {
  if (innerDimensions.length === 0) return elements;
  const rowLength = elements.length / rowCount;
  return Array.from({ length: rowCount }, (_, rowIndex) =>
    nestElements(elements.slice(rowIndex * rowLength, (rowIndex + 1) * rowLength), innerDimensions),
  );
}

function formatValue({ builtInType, value, arrayDimensions }) {
  if (!Array.isArray(value)) return formatScalar(builtInType, value);
  const elements = value.map((element) => formatScalar(builtInType, element));
  return nestElements(elements, arrayDimensions);
}

function formatDataSetMessage(message) {
  return {
    dataSetWriterId: message.dataSetWriterId,
    messageType: message.messageType,
    valid: message.isValid,
    sequenceNumber: message.sequenceNumber,
    fields: message.fields.map(({ index, name, dataValue }) => ({
      index,
      name: name ?? message.layout?.fields[index]?.name,
      builtInType: getBuiltInTypeName(dataValue.builtInType),
      value: formatValue(dataValue),
      statusCode: dataValue.statusCode || undefined,
    })),
  };
}

function formatMetadata(metadata) {
  return {
    ...metadata,
    fields: metadata.fields.map((field) => ({
      name: field.name,
      builtInType: getBuiltInTypeName(field.builtInType),
      valueRank: field.valueRank === -1 ? undefined : field.valueRank,
      arrayDimensions: field.arrayDimensions.length > 0 ? field.arrayDimensions : undefined,
      maxStringLength: field.maxStringLength || undefined,
    })),
  };
}

function formatNetworkMessages(networkMessages) {
  const [{ publisherId, writerGroupId, metadata }] = networkMessages;
  return {
    publisherId,
    writerGroupId,
    dataSetMessages: networkMessages
      .flatMap((message) => message.dataSetMessages)
      .map(formatDataSetMessage),
    metadata: metadata ? formatMetadata(metadata) : undefined,
  };
}

it.each(RECORDINGS)('decodes $name of $fileName', (recording) => {
  const decoder = createDecoder(recording);

  const networkMessages = recording.messages.flatMap((bytes) =>
    decoder.decodeMessage(bytes, 'origin'),
  );

  expect(formatNetworkMessages(networkMessages)).toEqual({
    publisherId: null,
    writerGroupId: null,
    dataSetMessages: [],
    ...recording.expected,
  });
});
