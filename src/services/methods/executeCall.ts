import { UserError } from '@/lib/UserError';
import { getErrorOutcome, getStatusOutcome, MAX_PREPARATION_MS } from '@/models/commandOutcome';
import { describeRequestError } from '@/models/describeRequestError';
import type { CallRequest, CallResult } from '@/models/methods/methodCall';
import { getInputsKey, type MethodSignature } from '@/models/methods/methodSignature';

import { readMethodSignature } from './readMethodSignature';

/** A download to the PLC can reassign NodeIds or reorder arguments without ending the session. */
async function verifySignature(signature: MethodSignature): Promise<void> {
  const deadlineMs = performance.now() + MAX_PREPARATION_MS;
  const currentSignature = await readMethodSignature(signature.session, signature.method);
  if (getInputsKey(currentSignature) !== getInputsKey(signature)) {
    throw new UserError('The method’s arguments have changed on the server.');
  }
  if (performance.now() > deadlineMs) {
    throw new UserError('The server took too long to confirm the method’s address.');
  }
}

/** Verifies the method, and sends at most one Call in the session of its signature. Never rejects. */
export async function executeCall(request: CallRequest): Promise<CallResult> {
  const { signature, inputValues } = request;
  const { session, objectId, methodId } = signature;
  const timeMs = Date.now();
  try {
    await verifySignature(signature);
  } catch (error) {
    return { request, timeMs, outcome: { kind: 'notSent', cause: describeRequestError(error) } };
  }
  try {
    const response = await session.client.call({ objectId, methodId, inputArguments: inputValues });
    return { request, timeMs, outcome: getStatusOutcome(response.statusCode), response };
  } catch (error) {
    return { request, timeMs, outcome: getErrorOutcome(error) };
  }
}
