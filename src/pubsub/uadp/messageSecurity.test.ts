import { createCipheriv, createHmac } from 'node:crypto';

import { parseHex } from '../../../tests/support/parseHex';
import { createDecoder, findRecording } from '../../../tests/support/pubSubRecordings';

function decodeMessages(messages, keys) {
  const decoder = createDecoder({ encoding: 'uadp', securityKeys: keys });
  return messages.flatMap((bytes) => decoder.decodeMessage(bytes, 'origin'));
}

const {
  securityKeys,
  messages: [encryptedBytes],
} = findRecording('encrypted-aes128-ctr');

it('asks for keys when a message is signed', () => {
  expect(() => decodeMessages([encryptedBytes])).toThrow(
    expect.objectContaining({ reason: 'keysMissing' }),
  );
});

it('asks for the encrypting key when only the signing key is set', () => {
  const keys = { signingKey: securityKeys.signingKey };

  expect(() => decodeMessages([encryptedBytes], keys)).toThrow(
    expect.objectContaining({ reason: 'keysMissing' }),
  );
});

it.each(['temp-85', 'metadata-announcement', 'chunked-key-frame'])(
  'drops the unsigned %s when keys are set',
  (name) => {
    const [bytes] = findRecording(name).messages;

    expect(() => decodeMessages([bytes], securityKeys)).toThrow(
      expect.objectContaining({ reason: 'unsigned' }),
    );
  },
);

it('drops a message whose payload was altered', () => {
  const alteredBytes = encryptedBytes.with(30, encryptedBytes[30] ^ 1);

  expect(() => decodeMessages([alteredBytes], securityKeys)).toThrow(
    expect.objectContaining({ reason: 'signatureInvalid' }),
  );
});

function encryptChunk(bytes, chunkIndex) {
  const { signingKey, encryptingKey, keyNonce } = securityKeys;
  const headerByteLength = 12;
  const messageNonce = String(chunkIndex).padStart(16, '0');
  const counterBlock = parseHex(keyNonce, messageNonce, '00000001');
  const signedBytes = Buffer.concat([
    bytes.subarray(0, headerByteLength).with(1, bytes[1] | 0x10 /* security header */),
    parseHex('03' /* SecurityFlags */, '01000000' /* token */, '08' /* length */, messageNonce),
    createCipheriv('aes-128-ctr', parseHex(encryptingKey), counterBlock).update(
      bytes.subarray(headerByteLength),
    ),
  ]);
  const signature = createHmac('sha256', parseHex(signingKey)).update(signedBytes).digest();
  return Buffer.concat([signedBytes, signature]);
}

it('decrypts each chunk before assembly', () => {
  const { messages } = findRecording('chunked-key-frame');

  expect(decodeMessages(messages.map(encryptChunk), securityKeys)).toEqual(
    decodeMessages(messages),
  );
});
