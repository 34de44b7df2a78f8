import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { BuiltInType } from '@/opcua/builtInTypes';
import { JsonDecoder } from '@/pubsub/json/JsonDecoder';
import { UadpDecoder } from '@/pubsub/uadp/UadpDecoder';

import { parseHex } from './parseHex';
import { nodeCrypto } from '../../dev/node/nodeCrypto';

const RECORDINGS_DIRECTORY = path.join(__dirname, '../../dev/recordings');

/** UADPFlags, ExtendedFlags1 and 2, announcement type and SequenceNumber, for a body without them. */
const ANNOUNCEMENT_HEADER_HEX = '81' + '80' + '08' + '02' + '0000';

function listMessages({ text, hex, precedingHex = [] }, fileName) {
  if (text !== undefined) return [new TextEncoder().encode(text)];
  const headerHex = fileName.includes('metadata-body') ? ANNOUNCEMENT_HEADER_HEX : '';
  return [...precedingHex, headerHex + hex].map((hexText) => parseHex(hexText));
}

/** Every case of every file in dev/recordings, with its `messages` as bytes. */
export const RECORDINGS = readdirSync(RECORDINGS_DIRECTORY)
  .filter((fileName) => fileName.endsWith('.json'))
  .flatMap((fileName) =>
    JSON.parse(readFileSync(path.join(RECORDINGS_DIRECTORY, fileName), 'utf8')).map(
      (recording) => ({
        ...recording,
        fileName,
        encoding: recording.text === undefined ? 'uadp' : 'json',
        messages: listMessages(recording, fileName),
      }),
    ),
  );

export function findRecording(name) {
  return RECORDINGS.find((recording) => recording.name === name);
}

function createLayoutProvider(fieldLayout, configuredSizes) {
  const layouts = new Map(
    Object.keys({ ...fieldLayout, ...configuredSizes }).map((writerId) => [
      writerId,
      {
        majorVersion: null,
        configuredSize: configuredSizes[writerId],
        fields: (fieldLayout[writerId] ?? []).map((field) => ({
          valueRank: field.arrayDimensions?.length || -1,
          arrayDimensions: [],
          maxStringLength: 0,
          ...field,
          builtInType: BuiltInType[field.builtInType],
        })),
      },
    ]),
  );
  return {
    findLayout: (_group, writerId) => layouts.get(String(writerId)) ?? null,
    // `Object.keys` lists integer keys in ascending order.
    listWriterIds: () => [...layouts.keys()].map(Number),
  };
}

/** Creates a decoder from the optional inputs that dev/recordings/README.md describes. */
export function createDecoder({ encoding, fieldLayout = {}, configuredSizes = {}, securityKeys }) {
  const layouts = createLayoutProvider(fieldLayout, configuredSizes);
  if (encoding === 'json') return new JsonDecoder(layouts);
  const keys = securityKeys && {
    signingKey: parseHex(securityKeys.signingKey),
    encryptingKey: parseHex(securityKeys.encryptingKey ?? ''),
    keyNonce: parseHex(securityKeys.keyNonce ?? ''),
  };
  return new UadpDecoder(layouts, { crypto: nodeCrypto, keys: keys ?? null });
}
