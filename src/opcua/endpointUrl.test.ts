import fc from 'fast-check';

import { UserError } from '@/lib/UserError';

import { completeEndpointUrl, normalizeEndpointUrl, parseEndpointUrl } from './endpointUrl';

const PROPERTY_OPTIONS = { seed: 4840, numRuns: 500 };

it.each([
  ['opc.tcp://192.168.0.1:4840', 'opc.tcp://192.168.0.1:4840'],
  ['  opc.tcp://plc:4841/UA/Server \n', 'opc.tcp://plc:4841/UA/Server'],
  ['OPC.TCP://PLC-1:4840', 'opc.tcp://PLC-1:4840'],
  ['192.168.0.1', 'opc.tcp://192.168.0.1:4840'],
  ['plc.local:49320', 'opc.tcp://plc.local:49320'],
  ['192.168.001.010', 'opc.tcp://192.168.1.10:4840'],
  ['[FD00:0::10]', 'opc.tcp://[fd00::10]:4840'],
  ['opc.tcp://[fe80::1%en3]:1/path', 'opc.tcp://[fe80::1%en3]:1/path'],
  ['制御盤:65535', 'opc.tcp://制御盤:65535'],
])('completes %j to %s', (text, expectedUrl) => {
  expect(completeEndpointUrl(text)).toBe(expectedUrl);
});

it('returns an IPv6 host without brackets', () => {
  expect(parseEndpointUrl('[::1]:4841')).toMatchObject({ host: '::1', port: 4841 });
});

it.each([
  ['', 'Enter a host name'],
  ['opc.tcp://:4840', 'Enter a host name'],
  ['http://plc', 'must start with opc.tcp://'],
  ['constructor://plc', 'must start with opc.tcp://'],
  ['opc.tcp:/plc', 'must start with opc.tcp://'],
  ['plc:0', 'from 1 to 65535'],
  ['plc:65536', 'from 1 to 65535'],
  ['plc:', 'from 1 to 65535'],
  ['plc:1e3', 'from 1 to 65535'],
  ['192.168.0', 'not a valid IP address'],
  ['192.168.0.256', 'not a valid IP address'],
  ['192,168,0,1', 'not a valid host name'],
  ['line 1:4840', 'Remove the space'],
  ['fd00::1:4840', 'in brackets'],
  ['[fd00::g]:4840', 'not a valid IPv6 address'],
  ['admin:secret@plc', 'user name and password'],
  [`plc/${'a'.repeat(2_000)}`, 'longer than 1024'],
])('names the cause for invalid address %#', (text, expectedMessage) => {
  expect(() => parseEndpointUrl(text)).toThrow(expectedMessage);
});

it('gives all spellings of an address one trust key', () => {
  const trustKeys = ['plc', 'OPC.TCP://PLC:4840/', ' plc:4840 '].map(normalizeEndpointUrl);

  expect(new Set(trustKeys)).toEqual(new Set(['opc.tcp://plc:4840']));
});

it('keeps the case of the path in the trust key', () => {
  expect(normalizeEndpointUrl('plc/UA/')).toBe('opc.tcp://plc:4840/UA');
});

it('returns the host and the port of any valid address', () => {
  const hosts = fc.oneof(fc.domain(), fc.ipV4());
  const ports = fc.integer({ min: 1, max: 65_535 });

  fc.assert(
    fc.property(hosts, ports, (host, port) => {
      expect(parseEndpointUrl(`opc.tcp://${host}:${port}`)).toMatchObject({ host, port });
    }),
    PROPERTY_OPTIONS,
  );
});

it('returns a stable trust key or throws a UserError for any text', () => {
  const fragments = fc.constantFrom('opc.tcp://', ':', '/', '[', ']', '.', '4840', 'plc');
  const texts = fc
    .array(fc.oneof(fragments, fc.ipV6(), fc.string({ unit: 'binary', maxLength: 2 })), {
      maxLength: 5,
    })
    .map((parts) => parts.join(''));

  fc.assert(
    fc.property(texts, (text) => {
      let trustKey;
      try {
        trustKey = normalizeEndpointUrl(text);
      } catch (error) {
        return error instanceof UserError;
      }
      return normalizeEndpointUrl(trustKey) === trustKey;
    }),
    PROPERTY_OPTIONS,
  );
});
