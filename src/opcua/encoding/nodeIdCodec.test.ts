import { BinaryReader } from './BinaryReader';
import { DecodingError } from './DecodingError';
import {
  decodeExpandedNodeId,
  decodeNodeId,
  encodeExpandedNodeId,
  encodeNodeId,
} from './nodeIdCodec';
import { encodeToBytes } from '../../../tests/support/encodeToBytes';
import { parseHex } from '../../../tests/support/parseHex';

describe.each([
  ['i=72', { format: '00', identifier: '48' }],
  ['i=256', { format: '01', namespaceIndex: '00', identifier: '0001' }],
  ['ns=5;i=1025', { format: '01', namespaceIndex: '05', identifier: '0104' }],
  ['ns=256;i=1', { format: '02', namespaceIndex: '0001', identifier: '01000000' }],
  ['ns=1;i=65536', { format: '02', namespaceIndex: '0100', identifier: '00000100' }],
  [
    'ns=1;s=Hot水',
    { format: '03', namespaceIndex: '0100', length: '06000000', text: '486f74e6b0b4' },
  ],
  [
    'ns=3;s="A"."B"',
    { format: '03', namespaceIndex: '0300', length: '07000000', text: '2241222e224222' },
  ],
  [
    'ns=2;s=a;i=1',
    { format: '03', namespaceIndex: '0200', length: '05000000', text: '613b693d31' },
  ],
  ['s=ns=1;', { format: '03', namespaceIndex: '0000', length: '05000000', text: '6e733d313b' }],
  [
    'ns=4;g=72962b91-fa75-4ae6-8d28-b404dc7daf63',
    { format: '04', namespaceIndex: '0400', guid: '912b9672 75fa e64a 8d28b404dc7daf63' },
  ],
  ['ns=1;b=AQI=', { format: '05', namespaceIndex: '0100', length: '02000000', bytes: '0102' }],
])('the NodeId %s', (nodeId, fields) => {
  const bytes = parseHex(...Object.values(fields));

  it('is encoded', () => {
    expect(encodeToBytes(encodeNodeId, nodeId)).toEqual(bytes);
  });

  it('is decoded', () => {
    expect(decodeNodeId(new BinaryReader(bytes))).toBe(nodeId);
  });
});

describe.each([
  ['svr=2;i=5', { format: '40', identifier: '05', serverIndex: '02000000' }],
  ['nsu=a%3Bb;i=5', { format: '80', identifier: '05', uriLength: '03000000', uri: '613b62' }],
  [
    'svr=2;nsu=a;i=5',
    { format: 'c0', identifier: '05', uriLength: '01000000', uri: '61', serverIndex: '02000000' },
  ],
])('the ExpandedNodeId %s', (nodeId, fields) => {
  const bytes = parseHex(...Object.values(fields));

  it('is encoded', () => {
    expect(encodeToBytes(encodeExpandedNodeId, nodeId)).toEqual(bytes);
  });

  it('is decoded', () => {
    expect(decodeExpandedNodeId(new BinaryReader(bytes))).toBe(nodeId);
  });
});

it('decodes a small identifier in the long format to the same string', () => {
  const bytes = parseHex(/* format */ '02', /* namespaceIndex */ '0000', /* id */ '55000000');

  expect(decodeNodeId(new BinaryReader(bytes))).toBe('i=85');
});

it('rejects an unknown format', () => {
  expect(() => decodeNodeId(new BinaryReader(parseHex('06 0000')))).toThrow(DecodingError);
});

it.each(['', 'Speed', 'i=', 'i=-1', 'i=4294967296', 'ns=65536;i=1', 'g=1', 'nsu=urn:a;i=1'])(
  'refuses to encode the NodeId "%s"',
  (nodeId) => {
    expect(() => encodeToBytes(encodeNodeId, nodeId)).toThrow(RangeError);
  },
);
