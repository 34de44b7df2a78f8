import { BuiltInType } from '@/opcua/builtInTypes';
import { StatusCodes } from '@/opcua/generated/StatusCodes';
import { getStatusName, isBadStatus } from '@/opcua/statusCodes';

import { describeContract } from './describeContract';
import { LineNodeIds } from '../../../dev/simulator/model/nodeIds';

const HOUR_MS = 3_600_000;
const DAILY_VALUE_COUNT = 8_640;
const END_TIME_MS = Math.floor(Date.now() / HOUR_MS) * HOUR_MS - 1;

const DURATION = { builtInType: BuiltInType.Float, value: 2 };

function createNozzle(value) {
  return { builtInType: BuiltInType.UInt16, value };
}

describeContract({}, (context) => {
  beforeEach(() => context.connect());

  describe('call', () => {
    function callFillerMethod(methodId, ...inputArguments) {
      return context.client.call({ objectId: LineNodeIds.filler, methodId, inputArguments });
    }

    it('executes a method without arguments', async () => {
      await context.server.setValue(LineNodeIds.bottlesFilled, 184_302);

      const { statusCode } = await callFillerMethod(LineNodeIds.resetCounters);

      expect(statusCode).toBe(StatusCodes.Good);
      expect(await context.server.getValue(LineNodeIds.bottlesFilled)).toBeLessThan(1_000);
    });

    it('returns the output arguments', async () => {
      const outcome = await callFillerMethod(LineNodeIds.testNozzle, createNozzle(3), DURATION);

      expect(outcome.outputArguments).toEqual([
        { builtInType: BuiltInType.Double, value: 500 },
        { builtInType: BuiltInType.String, value: 'Nozzle 3 passed' },
      ]);
    });

    it.each([
      ['BadOutOfRange', createNozzle(7)],
      ['BadTypeMismatch', { builtInType: BuiltInType.String, value: '3' }],
    ])('marks the argument that it refuses with %s', async (statusName, nozzle) => {
      const outcome = await callFillerMethod(LineNodeIds.testNozzle, nozzle, DURATION);

      expect(isBadStatus(outcome.statusCode)).toBe(true);
      expect(outcome.inputArgumentResults.map(getStatusName)).toEqual([statusName, 'Good']);
    });

    it('refuses a call with a missing argument', async () => {
      const { statusCode } = await callFillerMethod(LineNodeIds.testNozzle, createNozzle(3));

      expect(getStatusName(statusCode)).toBe('BadArgumentsMissing');
    });
  });

  describe('readHistory', () => {
    function readHours(nodeId, hourCount, overrides = {}) {
      return context.client.readHistory({
        nodeId,
        startTimeMs: END_TIME_MS - hourCount * HOUR_MS,
        endTimeMs: END_TIME_MS,
        maxValueCount: 10_000,
        ...overrides,
      });
    }

    it('returns every page, oldest first', async () => {
      const { values, completion } = await readHours(LineNodeIds.tankLevel, 24);

      const timestamps = values.map(({ sourceTimestampMs }) => sourceTimestampMs);
      expect(completion).toBe('complete');
      expect(timestamps).toHaveLength(DAILY_VALUE_COUNT);
      expect(timestamps).toEqual([...timestamps].sort((first, second) => first - second));
    });

    it('reports the progress after each page', async () => {
      const onProgress = jest.fn();

      await readHours(LineNodeIds.pumpRunning, 24, { onProgress });

      expect(onProgress.mock.calls.length).toBeGreaterThan(1);
      expect(onProgress).toHaveBeenLastCalledWith(DAILY_VALUE_COUNT);
    });

    it('stops at maxValueCount', async () => {
      const outcome = await readHours(LineNodeIds.tankLevel, 8, { maxValueCount: 1_500 });

      expect(outcome.completion).toBe('limitReached');
      expect(outcome.values).toHaveLength(1_500);
    });

    it('stops after the current page when cancelled', async () => {
      const controller = new AbortController();
      const onProgress = jest.fn(() => controller.abort());
      const overrides = { signal: controller.signal, onProgress };

      const { values, completion } = await readHours(LineNodeIds.tankLevel, 24, overrides);

      expect(completion).toBe('cancelled');
      expect(onProgress.mock.calls).toEqual([[values.length]]);
    });

    it('includes the Bad samples of a gap', async () => {
      const { values } = await readHours(LineNodeIds.productTemperature, 1);

      expect(values.filter(({ statusCode }) => isBadStatus(statusCode))).toHaveLength(18);
    });

    it('reports a range without values', async () => {
      const range = { startTimeMs: Date.UTC(2020, 0, 1), endTimeMs: Date.UTC(2020, 0, 2) };

      expect(await readHours(LineNodeIds.tankLevel, 24, range)).toEqual({
        statusCode: StatusCodes.GoodNoData,
        values: [],
        completion: 'complete',
      });
    });

    it('refuses a node without history', async () => {
      const { statusCode } = await readHours(LineNodeIds.speedSetpoint, 1);

      expect(getStatusName(statusCode)).toBe('BadHistoryOperationUnsupported');
    });
  });
});
