import { BuiltInType, SCALAR_VALUE_RANK } from '@/opcua/builtInTypes';

import { findBuiltInType } from '../fieldValues';
import {
  type DataSetMessage,
  type DataSetMessageType,
  type DataSetMetadata,
  type FieldLayout,
  type LayoutProvider,
  type MessageDecoder,
  type NetworkMessage,
} from '../messages';
import { UnreadableMessageError } from '../UnreadableMessageError';
import { decodeJsonField, decodeJsonFields } from './decodeJsonFields';
import {
  decodeInteger,
  decodeObject,
  decodeOptional,
  decodeStatusCode,
  decodeString,
} from './jsonScalars';
import { isJsonObject, type JsonObject, parseJsonPayload } from './parseJsonPayload';

const DATA_SET_MESSAGE_TYPES = new Map<unknown, DataSetMessageType>([
  ['ua-keyframe', 'keyFrame'],
  ['ua-deltaframe', 'deltaFrame'],
  ['ua-event', 'event'],
  ['ua-condition', 'event'],
  ['ua-keepalive', 'keepAlive'],
]);

/**
 * Decodes JSON messages with or without either header (OPC 10000-14 §7.2.5). Each DataSetMessage is
 * returned in a NetworkMessage of its own, because it may carry its own PublisherId.
 */
export class JsonDecoder implements MessageDecoder {
  constructor(private readonly layouts: LayoutProvider) {}

  decodeMessage(bytes: Uint8Array, origin: string): NetworkMessage[] {
    const roots = toArray(parseJsonPayload(bytes));
    if (!roots.every(isJsonObject)) {
      throw new UnreadableMessageError('notJson', 'root is not an object or an array of objects');
    }
    return roots.flatMap((root, rootIndex) => this.decodeRoot(root, rootIndex, origin));
  }

  private decodeRoot(root: JsonObject, rootIndex: number, origin: string): NetworkMessage[] {
    if (root.MessageType === 'ua-metadata') {
      return [
        createNetworkMessage({
          publisherId: decodePublisherId(root),
          metadata: decodeMetadata(root),
        }),
      ];
    }
    if (isIgnoredMessage(root)) return [];
    if (hasNetworkMessageHeader(root)) {
      const publisherId = decodePublisherId(root);
      const messages = toArray(root.Messages ?? []).map((message, messageIndex) =>
        this.decodeDataSetMessage(decodeObject(message), messageIndex, publisherId, origin),
      );
      return messages.length > 0 ? messages : [createNetworkMessage({ publisherId })];
    }
    if (typeof root.NodeId === 'string' && 'Value' in root) {
      return [createNetworkMessage({ dataSetMessages: [decodeSample(root, root.NodeId)] })];
    }
    return [this.decodeDataSetMessage(root, rootIndex, null, origin)];
  }

  private decodeDataSetMessage(
    json: JsonObject,
    messageIndex: number,
    networkPublisherId: string | null,
    origin: string,
  ): NetworkMessage {
    const header: JsonObject = hasDataSetMessageHeader(json) ? json : { Payload: json };
    const publisherId = networkPublisherId ?? decodePublisherId(header);
    const group = { publisherId: publisherId ?? origin, writerGroupId: null, origin };
    const dataSetWriterId =
      decodeOptional(header.DataSetWriterId, decodeWriterId) ??
      this.layouts.listWriterIds(group, 1)[messageIndex] ??
      null;
    const dataSetWriterName = decodeOptional(header.DataSetWriterName, decodeString);
    const version = decodeOptional(header.MetaDataVersion, decodeObject);
    const majorVersion = decodeOptional(version?.MajorVersion, decodeInteger);
    const layout = this.layouts.findLayout(
      group,
      dataSetWriterId ?? dataSetWriterName,
      majorVersion,
    );
    const messageType = DATA_SET_MESSAGE_TYPES.get(header.MessageType) ?? 'keyFrame';
    const payload = messageType === 'keepAlive' ? {} : decodeObject(header.Payload ?? {});

    const message: DataSetMessage = {
      dataSetWriterId,
      dataSetWriterName,
      messageType,
      isValid: true,
      sequenceNumber: decodeOptional(header.SequenceNumber, decodeInteger),
      statusCode: decodeStatusCode(header.Status),
      majorVersion,
      layout,
      isLayoutMissing: false,
      fields: decodeJsonFields(payload, layout),
    };
    return createNetworkMessage({
      publisherId,
      networkMessageNumber: messageIndex + 1,
      dataSetMessages: [message],
    });
  }
}

function toArray(json: unknown): unknown[] {
  return Array.isArray(json) ? json : [json];
}

function createNetworkMessage(members: Partial<NetworkMessage>): NetworkMessage {
  return {
    publisherId: null,
    writerGroupId: null,
    networkMessageNumber: 1,
    dataSetMessages: [],
    metadata: null,
    ...members,
  };
}

/** A payload may have a field named `Messages`, so that member alone proves nothing. */
function hasNetworkMessageHeader(json: JsonObject): boolean {
  if (json.MessageType === 'ua-data') return !('Payload' in json);
  const [firstMessage] = toArray(json.Messages);
  return (
    isJsonObject(firstMessage) && ('MessageId' in json || hasDataSetMessageHeader(firstMessage))
  );
}

function hasDataSetMessageHeader(json: JsonObject): boolean {
  return (
    isJsonObject(json.Payload) ||
    DATA_SET_MESSAGE_TYPES.has(json.MessageType) ||
    'DataSetWriterId' in json
  );
}

/**
 * Wildcard topics also deliver `ua-status`, `ua-connection` and the like. Metadata with CloudEvents
 * headers is a bare DataSetMetaDataType, whose writer only MQTT 5 properties name.
 */
function isIgnoredMessage(json: JsonObject): boolean {
  const { MessageType } = json;
  const isStandardType = typeof MessageType === 'string' && MessageType.startsWith('ua-');
  const isDataType = MessageType === 'ua-data' || DATA_SET_MESSAGE_TYPES.has(MessageType);
  if (isStandardType) return !isDataType && !('Payload' in json);
  return Array.isArray(json.Fields) && 'ConfigurationVersion' in json;
}

function decodePublisherId({ PublisherId }: JsonObject): string | null {
  const isNumber = typeof PublisherId === 'number' || typeof PublisherId === 'bigint';
  return isNumber ? String(PublisherId) : decodeOptional(PublisherId, decodeString);
}

/** `"7"` and `7` name the same writer. */
function decodeWriterId(json: unknown): number | string {
  return typeof json === 'string' && !/^(0|[1-9]\d{0,4})$/.test(json) ? json : decodeInteger(json);
}

/** OPC 10000-14 §7.2.5.5.2 */
function decodeMetadata(json: JsonObject): DataSetMetadata {
  const { Name, Fields, ConfigurationVersion } = decodeObject(json.MetaData);
  const version = decodeOptional(ConfigurationVersion, decodeObject);
  return {
    dataSetWriterId: decodeWriterId(json.DataSetWriterId ?? json.DataSetWriterName),
    name: decodeOptional(Name, decodeString),
    // The compact encoding omits a member that is 0.
    majorVersion: version && decodeInteger(version.MajorVersion ?? 0),
    minorVersion: version && decodeInteger(version.MinorVersion ?? 0),
    fields: toArray(Fields ?? []).map((field) => decodeFieldMetadata(decodeObject(field))),
  };
}

function decodeFieldMetadata(json: JsonObject): FieldLayout {
  return {
    name: decodeString(json.Name ?? ''),
    builtInType: findBuiltInType(json.BuiltInType) ?? BuiltInType.Null,
    valueRank: decodeInteger(json.ValueRank ?? SCALAR_VALUE_RANK),
    arrayDimensions: toArray(json.ArrayDimensions ?? []).map(decodeInteger),
    maxStringLength: decodeInteger(json.MaxStringLength ?? 0),
  };
}

/**
 * Decodes a sample of Azure OPC Publisher: one node of the server at `EndpointUrl`. Samples of one
 * batch share their SequenceNumber, so it cannot detect duplicates.
 */
function decodeSample(json: JsonObject, nodeId: string): DataSetMessage {
  const displayName = decodeOptional(json.DisplayName, decodeString) ?? undefined;
  return {
    dataSetWriterId: decodeOptional(json.EndpointUrl, decodeString),
    messageType: 'keyFrame',
    isValid: true,
    sequenceNumber: null,
    statusCode: decodeStatusCode(json.Status),
    majorVersion: null,
    layout: null,
    isLayoutMissing: false,
    fields: [{ index: 0, name: nodeId, displayName, dataValue: decodeJsonField(json.Value, null) }],
  };
}
