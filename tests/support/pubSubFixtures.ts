import { BuiltInType } from '@/opcua/builtInTypes';

import { encodeUadpData, encodeUadpMetadata } from '../../dev/simulator/pubsub/encodeUadp';

const BASE_SOURCE = { id: 'source-1', workspaceId: 'workspace-1' };

export function createUdpSource(overrides = {}) {
  return {
    ...BASE_SOURCE,
    name: 'Pasteurizer',
    transport: 'udp',
    encoding: 'uadp',
    address: '0.0.0.0',
    port: 4840,
    interface: { name: 'eth0', type: 'ethernet' },
    ...overrides,
  };
}

export function createMulticastSource(overrides = {}) {
  return createUdpSource({ name: 'Line multicast', address: '239.0.0.1', ...overrides });
}

export function createMqttSource(overrides = {}) {
  return {
    ...BASE_SOURCE,
    name: 'Plant broker',
    transport: 'mqtt',
    encoding: 'json',
    brokerUrl: 'mqtt://127.0.0.1:1883',
    topic: 'opcua/json/data/#',
    tls: false,
    ...overrides,
  };
}

/** The record of the first field of `encodeDoubles`. */
export function createFieldRecord(overrides = {}) {
  return {
    id: 'field-1',
    sourceId: 'source-1',
    publisherId: '2234',
    writerGroupId: 100,
    dataSetWriterId: 1,
    payloadKey: 0,
    name: 'Temp',
    ...overrides,
  };
}

/** A UADP message of writer 1. A `null` leaves that field out of a delta frame. */
export function encodeDoubles(numbers, header = {}) {
  const values = numbers.map((value) =>
    value === null ? null : { builtInType: BuiltInType.Double, value },
  );
  return encodeUadpData({ dataSetWriterId: 1, values, ...header });
}

/** The UADP metadata for `encodeDoubles`. */
export function encodeFieldNames(names, majorVersion = 1) {
  const fields = names.map((name) => ({ name, builtInType: BuiltInType.Double }));
  return encodeUadpMetadata({ dataSetWriterId: 1, name: 'HeatingZone', majorVersion, fields });
}
