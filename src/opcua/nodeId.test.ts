import fc from 'fast-check';

import { UserError } from '@/lib/UserError';

import { BinaryReader } from './encoding/BinaryReader';
import { decodeExpandedNodeId, encodeExpandedNodeId } from './encoding/nodeIdCodec';
import {
  getNamespaceIndex,
  parseNodeIdText,
  replaceNamespaceIndex,
  resolveExpandedNodeId,
} from './nodeId';
import { encodeToBytes } from '../../tests/support/encodeToBytes';

describe('parseNodeIdText', () => {
  it.each([
    ['Siemens quotes', 'ns=3;s="DB 1"."Tag"[2]'],
    ['semicolons and equals signs', 'ns=2;s=Line;ns=1;i=5'],
    ['any script', 'ns=2;s=灌装机.Füllstand'],
    ['typographic quotes inside the name', 'ns=2;s=Tank „A“'],
    ['a leading space', 'ns=2;s= Tag'],
  ])('keeps a string identifier with %s', (_description, text) => {
    expect(parseNodeIdText(text)).toBe(text);
  });

  it.each([
    [' \tns=2;s=Tag\r\n', 'ns=2;s=Tag'],
    ['NS=2;S=Tag', 'ns=2;s=Tag'],
    ['ns = 2 ; i = 7', 'ns=2;i=7'],
    ['ns=0;i=0085', 'i=85'],
    ['ns=3;s=“DB”.”Tag”', 'ns=3;s="DB"."Tag"'],
    ['ns=3;s=„DB“.“Tag“', 'ns=3;s="DB"."Tag"'],
    ['g={72962B91-FA75-4AE6-8D28-B404DC7DAF63}', 'g=72962b91-fa75-4ae6-8d28-b404dc7daf63'],
    ['ns=1;b=AQI', 'ns=1;b=AQI='],
    ['nsu= http://example.com/UA/ ;s=Tag', 'nsu=http://example.com/UA/;s=Tag'],
  ])('reads %j as %s', (text, expectedNodeId) => {
    expect(parseNodeIdText(text)).toBe(expectedNodeId);
  });

  it.each([
    ['', 'Enter a NodeId such as'],
    ['"DB"."Tag"', 'Enter a NodeId such as'],
    ['ns=3,s=Tag', 'Enter a NodeId such as'],
    ['ns=65536;i=1', 'The number after ns= must be from 0 to 65535.'],
    ['i=1.5', 'After i=, enter a whole number'],
    ['i=4294967296', 'After i=, enter a whole number'],
    ['ns=2;s=', 'After s=, enter the name'],
    ['g=1234', 'After g=, enter a GUID'],
    ['b=!', 'After b=, enter Base64 text.'],
  ])('refuses %j and names the cause', (text, expectedMessage) => {
    expect(() => parseNodeIdText(text)).toThrow(expectedMessage);
  });

  it('returns the form that the decoder produces, or throws a UserError', () => {
    const prefix = fc.constantFrom(
      '',
      ' ',
      'ns=0;',
      'NS=007;',
      'ns=70000;',
      'nsu=a%3b%;',
      'nsu= ;',
    );
    const identifierType = fc.constantFrom('i=', 's=', 'g=', 'b=', 'S =', '');
    const identifier = fc.oneof(
      fc.string({ unit: 'grapheme' }),
      fc.string(),
      fc.nat(),
      fc.uuid(),
      fc.base64String(),
    );

    fc.assert(
      fc.property(fc.tuple(prefix, identifierType, identifier), (parts) => {
        let nodeId;
        try {
          nodeId = parseNodeIdText(parts.join(''));
        } catch (error) {
          return error instanceof UserError;
        }
        const bytes = encodeToBytes(encodeExpandedNodeId, nodeId);
        return decodeExpandedNodeId(new BinaryReader(bytes)) === nodeId;
      }),
      { seed: 4840, numRuns: 2_000 },
    );
  });
});

it('gets the namespace index', () => {
  expect(['i=85', 's=ns=4;', 'ns=12;s=a;b'].map(getNamespaceIndex)).toEqual([0, 0, 12]);
});

it.each([
  ['ns=3;s=a;b', 4, 'ns=4;s=a;b'],
  ['ns=3;i=85', 0, 'i=85'],
  ['s=a;b', 2, 'ns=2;s=a;b'],
])('moves %s to namespace %d', (nodeId, namespaceIndex, expectedNodeId) => {
  expect(replaceNamespaceIndex(nodeId, namespaceIndex)).toBe(expectedNodeId);
});

it.each([
  ['ns=5;i=1', 'ns=5;i=1'],
  ['nsu=urn:a%3Bb;s=Tag', 'ns=1;s=Tag'],
  ['nsu=urn:unknown;s=Tag', null],
  ['svr=1;i=85', null],
])('resolves %s to %s', (expandedNodeId, expectedNodeId) => {
  const namespaceUris = ['http://opcfoundation.org/UA/', 'urn:a;b'];

  expect(resolveExpandedNodeId(expandedNodeId, namespaceUris)).toBe(expectedNodeId);
});
