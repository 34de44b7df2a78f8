import { encodeToBytes } from '../../../tests/support/encodeToBytes';
import { parseHex } from '../../../tests/support/parseHex';
import { createFault, ScriptedSender } from '../../../tests/support/ScriptedSender';
import { BuiltInType } from '../builtInTypes';
import { ResponseMissingError } from '../errors';
import { encodeWriteRequest } from '../generated/encoders';
import { StatusCodes } from '../generated/StatusCodes';

const INT16_VALUE = { builtInType: BuiltInType.Int16, value: 1200 };

it('writes only the value, even one that was read with a status and timestamps', async () => {
  const sender = new ScriptedSender({ Write: () => ({ results: [StatusCodes.Good] }) });
  const value = {
    ...INT16_VALUE,
    statusCode: StatusCodes.Uncertain,
    sourceTimestampMs: 1,
    serverTimestampMs: 2,
  };

  await sender.services.write({ nodeId: 'i=72', value });

  expect(encodeToBytes(encodeWriteRequest, sender.getRequests('Write')[0])).toEqual(
    parseHex(
      '01000000', // length of nodesToWrite
      '00 48', // nodeId
      '0d000000', // attributeId
      'ffffffff', // indexRange
      '01', // DataValue mask
      '04 b004', // Variant
    ),
  );
});

it('sends nothing when the value is out of range for its type', async () => {
  const sender = new ScriptedSender({});

  const writing = sender.services.write({
    nodeId: 'i=72',
    value: { ...INT16_VALUE, value: 40_000 },
  });

  await expect(writing).rejects.toMatchObject({ statusCode: StatusCodes.BadEncodingError });
  expect(sender.getRequests('Write')).toEqual([]);
});

describe.each([
  ['Write', (services) => services.write({ nodeId: 'i=72', value: INT16_VALUE })],
  ['Call', (services) => services.call({ objectId: 'i=1', methodId: 'i=2', inputArguments: [] })],
])('a %s', (serviceName, sendCommand) => {
  it.each([
    ['a timeout', new ResponseMissingError('timeout', 'scripted')],
    ['a refusal', createFault(StatusCodes.BadTooManyOperations)],
  ])('is not repeated after %s', async (_description, error) => {
    const sender = new ScriptedSender({ [serviceName]: () => Promise.reject(error) });

    await expect(sendCommand(sender.services)).rejects.toBe(error);
    expect(sender.getRequests(serviceName)).toHaveLength(1);
  });

  it.each(['BadTimeout', 'BadResponseTooLarge', 'BadEncodingLimitsExceeded'])(
    'has an unknown outcome after the fault %s',
    async (statusName) => {
      const fault = createFault(StatusCodes[statusName]);
      const sender = new ScriptedSender({ [serviceName]: () => Promise.reject(fault) });

      await expect(sendCommand(sender.services)).rejects.toThrow(ResponseMissingError);
    },
  );

  it('has an unknown outcome when the response has no result', async () => {
    const sender = new ScriptedSender({ [serviceName]: () => ({ results: [] }) });

    await expect(sendCommand(sender.services)).rejects.toThrow(ResponseMissingError);
  });
});

describe('a condition action', () => {
  const action = { conditionId: 'ns=2;s=Hidden', eventId: 'AQI=', comment: 'Checked' };

  async function getMethodCall(methodName, conditionAction) {
    const sender = new ScriptedSender({ Call: () => ({ results: [{ statusCode: 0 }] }) });
    await sender.services[methodName](conditionAction);
    return sender.getRequests('Call')[0].methodsToCall[0];
  }

  it.each([
    ['acknowledgeCondition', 'i=9111'],
    ['confirmCondition', 'i=9113'],
  ])('%s calls the method %s of the type on the ConditionId', async (methodName, methodId) => {
    expect(await getMethodCall(methodName, action)).toEqual({
      objectId: 'ns=2;s=Hidden',
      methodId,
      inputArguments: [
        { builtInType: BuiltInType.ByteString, value: Uint8Array.of(1, 2) },
        { builtInType: BuiltInType.LocalizedText, value: { locale: null, text: 'Checked' } },
      ],
    });
  });

  it('sends a null text for an empty comment', async () => {
    const methodCall = await getMethodCall('acknowledgeCondition', { ...action, comment: '' });

    expect(methodCall.inputArguments[1].value).toEqual({ locale: null, text: null });
  });
});
