import type { ServerSession } from '@/models/connection/ServerSession';
import type { NodeChoice } from '@/models/nodes/NodeChoice';
import type { VariableAttributes } from '@/models/nodes/variableDetails';
import { isEditableType } from '@/models/values/parseValue';
import type { NodeId } from '@/opcua/builtInTypes';

/** An Argument (OPC 10000-3 §8.6) with its DataType resolved. */
export interface MethodArgument extends Pick<VariableAttributes, 'dataType' | 'valueRank'> {
  name: string;
  description: string | null;
}

/** A method of one object, as read in `session`. */
export interface MethodSignature {
  session: ServerSession;
  method: NodeChoice;
  objectId: NodeId;
  methodId: NodeId;
  description: string | null;
  isExecutable: boolean;
  isUserExecutable: boolean;
  inputArguments: MethodArgument[];
  outputArguments: MethodArgument[];
}

/** Every negative ValueRank permits a scalar (OPC 10000-3 §5.6.2). */
export function isEditableArgument({ dataType, valueRank }: MethodArgument): boolean {
  return valueRank < 0 && isEditableType(dataType);
}

/** Returns text for users that says why the method cannot be called, or `null` if it can. */
export function getCallRestriction(signature: MethodSignature): string | null {
  if (!signature.isExecutable) return 'The server does not allow this method at the moment.';
  if (!signature.isUserExecutable) return 'This user may not call this method.';
  return signature.inputArguments.every(isEditableArgument)
    ? null
    : 'It has an argument of a type that the app cannot enter.';
}

/** Equal for two signatures only if each input position has the same meaning in both. */
export function getInputsKey({ inputArguments }: MethodSignature): string {
  return JSON.stringify(
    inputArguments.map(({ name, valueRank, dataType }) => [
      name,
      valueRank,
      dataType.builtInType,
      dataType.enumValues,
    ]),
  );
}
