import { applyTlsToBrokerUrl } from './sourceAddress';
import { createSourceFormValues, sourceFormSchema } from './sourceForm';

const ETHERNET = { name: 'eth0', type: 'ethernet' };
const MQTT_INPUTS = { transport: 'mqtt', brokerUrl: 'broker', topic: '#' };

function parseForm(connection, messages = {}) {
  const defaults = createSourceFormValues(undefined);
  return sourceFormSchema.safeParse({
    ...defaults,
    name: 'Oven',
    connection: { ...defaults.connection, ...connection },
    messages: { ...defaults.messages, ...messages },
  });
}

function listInvalidFields(connection, messages) {
  return parseForm(connection, messages).error?.issues.map(({ path }) => path.at(-1));
}

describe('UDP', () => {
  it.each([
    ['', '0.0.0.0', 4840],
    [' 239.000.000.001 ', '239.0.0.1', 4840],
    ['OPC.UDP://224.0.0.22:4900/', '224.0.0.22', 4900],
  ])('reads the address %j', (address, expectedAddress, expectedPort) => {
    expect(parseForm({ address, interface: ETHERNET }).data.connection).toMatchObject({
      address: expectedAddress,
      port: expectedPort,
    });
  });

  it.each([
    [{ address: '239.0.0.1' }, 'interface'],
    [{ address: '239.0.0' }, 'address'],
    [{ address: '[ff02::1]' }, 'address'],
    [{ port: '0' }, 'port'],
    [{ port: '65536' }, 'port'],
  ])('refuses %j at the field %s', (inputs, expectedField) => {
    expect(listInvalidFields(inputs)).toEqual([expectedField]);
  });
});

describe('MQTT', () => {
  it.each([
    [' Broker.local ', false, 'mqtt://broker.local:1883'],
    ['broker', true, 'mqtts://broker:8883'],
    ['tcp://[fd00::5]:1884/', false, 'mqtt://[fd00::5]:1884'],
    ['SSL://broker', false, 'mqtts://broker:8883'],
  ])('reads the broker URL %j with tls %s', (brokerUrl, tls, expectedUrl) => {
    expect(parseForm({ ...MQTT_INPUTS, brokerUrl, tls }).data.connection).toMatchObject({
      brokerUrl: expectedUrl,
      tls: expectedUrl.startsWith('mqtts'),
    });
  });

  it.each([
    [{ brokerUrl: 'ws://broker' }, 'brokerUrl'],
    [{ brokerUrl: 'broker/opcua/json' }, 'brokerUrl'],
    [{ topic: ' ' }, 'topic'],
    [{ topic: 'opcua/#/data' }, 'topic'],
  ])('refuses %j at the field %s', (inputs, expectedField) => {
    expect(listInvalidFields({ ...MQTT_INPUTS, ...inputs })).toEqual([expectedField]);
  });

  it.each([
    ['mqtt://broker:1883', true, 'mqtts://broker:8883'],
    ['mqtts://broker:9000', false, 'mqtt://broker:9000'],
  ])('rewrites %s when tls becomes %s', (brokerUrl, tls, expectedUrl) => {
    expect(applyTlsToBrokerUrl(brokerUrl, tls)).toBe(expectedUrl);
  });
});

describe('security keys', () => {
  it('accepts a signing key with separators', () => {
    const { data } = parseForm({}, { isSecured: true, signingKey: '0xAB, '.repeat(32) });

    expect(data.messages.securityKeys.signingKey).toBe('AB'.repeat(32));
  });

  it('requires the nonce together with an encrypting key', () => {
    const inputs = { isSecured: true, signingKey: 'ab'.repeat(32), encryptingKey: 'cd'.repeat(16) };

    expect(listInvalidFields({}, inputs)).toEqual(['keyNonce']);
  });

  it('requires a signing key when none is stored', () => {
    expect(listInvalidFields({}, { isSecured: true })).toEqual(['signingKey']);
  });

  it('keeps the stored keys when all inputs are empty', () => {
    expect(parseForm({}, { isSecured: true, hasStoredKeys: true }).data.messages.securityKeys).toBe(
      'unchanged',
    );
  });
});
