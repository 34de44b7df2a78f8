import {
  type ArgumentOptions,
  coerceStatusCode,
  DataType,
  type ISessionContext,
  type Variant,
} from 'node-opcua';

import type { LineAddressSpace } from './LineAddressSpace';
import { fromVariant, toVariant } from './variants';
import { type ArgumentDefinition, getDataTypeId, LINE_METHODS } from '../model/methods';
import { splitLineNodeId } from '../model/nodeIds';

export function addMethods(line: LineAddressSpace): void {
  function toArgument(argument: ArgumentDefinition): ArgumentOptions {
    const dataType = line.resolveNodeId(getDataTypeId(argument));
    return { name: argument.name, description: argument.description, dataType, valueRank: -1 };
  }

  for (const [nodeId, definition] of Object.entries(LINE_METHODS)) {
    const { parentId, browseName } = splitLineNodeId(nodeId);
    const method = line.getNamespace('line').addMethod(line.getNode(parentId), {
      nodeId: line.resolveNodeId(nodeId),
      browseName,
      inputArguments: definition.inputArguments.map(toArgument),
      outputArguments: definition.outputArguments.map(toArgument),
    });
    // node-opcua recognises a promise-returning handler by its two parameters.
    method.bindMethod(async (inputArguments: Variant[], _context: ISessionContext) => {
      const result = definition.execute(inputArguments.map(fromVariant), (tagId, value) =>
        line.setValue(line.getNode(tagId), value),
      );
      return {
        statusCode: coerceStatusCode(result.statusCode),
        inputArgumentResults: result.inputStatusCodes?.map(coerceStatusCode),
        outputArguments: result.outputValues?.map((value, index) =>
          toVariant(DataType[definition.outputArguments[index]?.typeName ?? 'Null'], value),
        ),
      };
    });
  }
}
