import { BuiltInType } from '@/opcua/builtInTypes';
import { StatusCodes } from '@/opcua/generated/StatusCodes';
import { isBadStatus } from '@/opcua/statusCodes';

import { LONG_HISTORY_RANGE, readLongHistory } from '../../../dev/simulator/model/history';
import { LineNodeIds, TestNodeIds } from '../../../dev/simulator/model/nodeIds';
import { setUpConnectedSimulator } from '../../support/setUpConnectedSimulator';

const { client, getSimulator } = setUpConnectedSimulator({ testNodes: ['longHistory'] });

describe('readHistory', () => {
  const query = { nodeId: TestNodeIds.longHistory, ...LONG_HISTORY_RANGE, maxValueCount: 10_000 };

  it('stops at 10,000 of 25,000 points and releases the continuation point', async () => {
    const { values, completion } = await client.readHistory(query);

    expect(completion).toBe('limitReached');
    expect(values).toHaveLength(10_000);
    expect(await getSimulator().getHistoryContinuationPointCount()).toBe(0);
  });

  it('returns every point once and in order across pages', async () => {
    const { values } = await client.readHistory({ ...query, maxValueCount: 30_000 });

    const samples = values.map(({ sourceTimestampMs, value, statusCode }) => ({
      timeMs: sourceTimestampMs,
      value,
      statusCode,
    }));
    expect(samples).toEqual(readLongHistory(query.startTimeMs, query.endTimeMs));
  });

  it('releases the continuation point when it is cancelled', async () => {
    const controller = new AbortController();

    const { completion } = await client.readHistory({
      ...query,
      signal: controller.signal,
      onProgress: () => controller.abort(),
    });

    expect(completion).toBe('cancelled');
    expect(await getSimulator().getHistoryContinuationPointCount()).toBe(0);
  });

  it('returns no values for an empty range', async () => {
    const outcome = await client.readHistory({ ...query, startTimeMs: 1_000, endTimeMs: 2_000 });

    expect(outcome).toEqual({
      statusCode: StatusCodes.GoodNoData,
      values: [],
      completion: 'complete',
    });
  });

  it('returns a Bad status for a variable without history', async () => {
    const { statusCode } = await client.readHistory({ ...query, nodeId: LineNodeIds.recipe });

    expect(isBadStatus(statusCode)).toBe(true);
  });
});

describe('call', () => {
  function testNozzle(nozzleNumber) {
    return client.call({
      objectId: LineNodeIds.filler,
      methodId: LineNodeIds.testNozzle,
      inputArguments: [
        { builtInType: BuiltInType.UInt16, value: nozzleNumber },
        { builtInType: BuiltInType.Float, value: 0.5 },
      ],
    });
  }

  it('returns the output arguments', async () => {
    expect(await testNozzle(2)).toMatchObject({
      statusCode: StatusCodes.Good,
      outputArguments: [
        { builtInType: BuiltInType.Double, value: 125 },
        { builtInType: BuiltInType.String, value: 'Nozzle 2 passed' },
      ],
    });
  });

  it('returns the result of each input argument', async () => {
    expect(await testNozzle(9)).toMatchObject({
      statusCode: StatusCodes.BadInvalidArgument,
      inputArgumentResults: [StatusCodes.BadOutOfRange, StatusCodes.Good],
    });
  });
});
