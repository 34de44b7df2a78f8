import { BuiltInType } from '@/opcua/builtInTypes';
import { StatusCodes } from '@/opcua/generated/StatusCodes';
import { AttributeId } from '@/opcua/serviceTypes';
import { getStatusName } from '@/opcua/statusCodes';

import { describeContract } from './describeContract';
import { LineNodeIds } from '../../../dev/simulator/model/nodeIds';
import { readValue } from '../../support/testClient';
import { waitUntil } from '../../support/waitUntil';

const UNKNOWN_NODE_ID = 'ns=3;s=Unknown';

describeContract({}, (context) => {
  beforeEach(() => context.connect());

  async function writeValue(nodeId, typeName, value, indexRange?) {
    const variant = { builtInType: BuiltInType[typeName], value };
    return getStatusName(await context.client.write({ nodeId, value: variant, indexRange }));
  }

  describe('read', () => {
    it.each([
      ['inletValveOpen', 'Boolean', true],
      ['headHeight', 'Int16', 212],
      ['encoderPulses', 'UInt64', 9007199254740993n],
      ['fillVolume', 'Float', Math.fround(500.1)],
      ['recipe', 'String', 'Still 500'],
      ['lastCleaning', 'DateTime', Date.UTC(2026, 10, 12, 5, 30)],
      ['batchCode', 'ByteString', Uint8Array.of(0x4c, 0x31, 0x07, 0xe2)],
    ])('returns %s as %s', async (name, typeName, value) => {
      expect(await readValue(context.client, LineNodeIds[name])).toMatchObject({
        builtInType: BuiltInType[typeName],
        value,
        statusCode: StatusCodes.Good,
        sourceTimestampMs: expect.any(Number),
      });
    });

    it('returns no server timestamp', async () => {
      const dataValue = await readValue(context.client, LineNodeIds.tankLevel);

      expect(dataValue.serverTimestampMs).toBeNull();
    });

    it.each([
      [LineNodeIds.linePressure, 'UncertainLastUsableValue', Math.fround(2.31)],
      [LineNodeIds.flowRate, 'BadSensorFailure', null],
      [LineNodeIds.filler, 'BadAttributeIdInvalid', null],
      [UNKNOWN_NODE_ID, 'BadNodeIdUnknown', null],
    ])('returns %s with %s', async (nodeId, statusName, value) => {
      const statusCode = StatusCodes[statusName];

      expect(await readValue(context.client, nodeId)).toMatchObject({ statusCode, value });
    });

    it('returns a changing value with a later timestamp', async () => {
      const readCounter = () => readValue(context.client, LineNodeIds.bottlesFilled);
      const first = await readCounter();

      await waitUntil(async () => (await readCounter()).value !== first.value);

      expect((await readCounter()).sourceTimestampMs).toBeGreaterThan(first.sourceTimestampMs);
    });

    it.each([
      ['actualSpeed', 0b001, 0b001],
      ['speedSetpoint', 0b011, 0b011],
      ['torqueLimit', 0b011, 0b001],
      ['tankLevel', 0b101, 0b101],
    ])('returns the access levels of %s', async (name, accessLevel, userAccessLevel) => {
      const results = await context.client.read([
        { nodeId: LineNodeIds[name], attributeId: AttributeId.AccessLevel },
        { nodeId: LineNodeIds[name], attributeId: AttributeId.UserAccessLevel },
      ]);

      expect(results.map(({ value }) => value)).toEqual([accessLevel, userAccessLevel]);
    });

    it('returns the value and status that a test sets', async () => {
      await context.server.setValue(LineNodeIds.hopperLevel, 7, StatusCodes.GoodClamped);

      expect(await readValue(context.client, LineNodeIds.hopperLevel)).toMatchObject({
        value: 7,
        statusCode: StatusCodes.GoodClamped,
      });
    });
  });

  describe('write', () => {
    it('changes a scalar', async () => {
      expect(await writeValue(LineNodeIds.speedSetpoint, 'Int16', 900)).toBe('Good');

      expect(await context.server.getValue(LineNodeIds.speedSetpoint)).toBe(900);
    });

    it('changes only the array element in indexRange', async () => {
      expect(await writeValue(LineNodeIds.nozzleOffsets, 'Int16', [9], '2')).toBe('Good');

      expect(await context.server.getValue(LineNodeIds.nozzleOffsets)).toEqual([0, 4, 9, 2, 0, -1]);
    });

    it('refuses an indexRange past the end of the array', async () => {
      const statusName = await writeValue(LineNodeIds.nozzleOffsets, 'Int16', [9], '6');

      expect(statusName).toBe('BadIndexRangeNoData');
    });

    it.each([
      ['linePressure', 'Float', 'BadNotWritable'],
      ['torqueLimit', 'Float', 'BadUserAccessDenied'],
      ['headHeight', 'Int16', 'BadUserAccessDenied'],
      ['speedSetpoint', 'Double', 'BadTypeMismatch'],
    ])('keeps %s and refuses a %s with %s', async (name, typeName, statusName) => {
      const oldValue = await context.server.getValue(LineNodeIds[name]);

      expect(await writeValue(LineNodeIds[name], typeName, 1)).toBe(statusName);

      expect(await context.server.getValue(LineNodeIds[name])).toBe(oldValue);
    });
  });
});
