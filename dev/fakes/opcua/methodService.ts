import { BuiltInType, type StatusCode } from '@/opcua/builtInTypes';
import { StatusCodes } from '@/opcua/generated/StatusCodes';
import type { MethodCall, MethodOutcome } from '@/opcua/serviceTypes';
import { isBadStatus } from '@/opcua/statusCodes';

import { createVariant } from './attributeServices';
import type { FakeAddressSpace } from './FakeAddressSpace';
import type { MethodDefinition } from '../../simulator/model/methods';

export function createRefusedCall(
  statusCode: StatusCode,
  inputArgumentResults: StatusCode[] = [],
): MethodOutcome {
  return { statusCode, inputArgumentResults, outputArguments: [] };
}

function executeMethod(
  addressSpace: FakeAddressSpace,
  method: MethodDefinition,
  inputs: MethodCall['inputArguments'],
): MethodOutcome {
  const expectedCount = method.inputArguments.length;
  if (inputs.length < expectedCount) return createRefusedCall(StatusCodes.BadArgumentsMissing);
  if (inputs.length > expectedCount) return createRefusedCall(StatusCodes.BadTooManyArguments);
  const typeResults = method.inputArguments.map(({ typeName }, index) =>
    inputs[index]?.builtInType === BuiltInType[typeName]
      ? StatusCodes.Good
      : StatusCodes.BadTypeMismatch,
  );
  if (typeResults.some(isBadStatus)) {
    return createRefusedCall(StatusCodes.BadInvalidArgument, typeResults);
  }

  const { statusCode, inputStatusCodes, outputValues } = method.execute(
    inputs.map(({ value }) => value),
    (nodeId, value) => addressSpace.setValue(nodeId, value),
  );
  if (isBadStatus(statusCode)) return createRefusedCall(statusCode, inputStatusCodes);
  const outputArguments = method.outputArguments.map(({ typeName }, index) =>
    createVariant(typeName, outputValues?.[index] ?? null),
  );
  return { statusCode, inputArgumentResults: typeResults, outputArguments };
}

export function callMethod(addressSpace: FakeAddressSpace, call: MethodCall): MethodOutcome {
  const object = addressSpace.findServerNode(call.objectId);
  if (!object) return createRefusedCall(StatusCodes.BadNodeIdUnknown);
  const node = addressSpace.findServerNode(call.methodId);
  if (!node?.method || !object.references.some(({ target }) => target === node)) {
    return createRefusedCall(StatusCodes.BadMethodInvalid);
  }
  return executeMethod(addressSpace, node.method, call.inputArguments);
}
