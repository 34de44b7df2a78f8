import { useEffect, useState } from 'react';

import type { ServerSession } from '@/models/connection/ServerSession';
import { describeRequestError } from '@/models/describeRequestError';
import type { MethodSignature } from '@/models/methods/methodSignature';
import type { NodeChoice } from '@/models/nodes/NodeChoice';
import { readMethodSignature } from '@/services/methods/readMethodSignature';

interface SignatureState {
  /** The latest signature of the method. It may belong to a session that has ended. */
  signature: MethodSignature | null;
  /** Why the latest read failed. */
  errorMessage: string | null;
  readAgain(): void;
}

/** Reads the signature of `method` in each session. */
export function useMethodSignature(
  session: ServerSession | null,
  method: NodeChoice | null,
): SignatureState {
  const [signature, setSignature] = useState<MethodSignature | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [attemptIndex, setAttemptIndex] = useState(0);

  useEffect(() => {
    if (!session || !method) return undefined;
    let isCurrent = true;
    readMethodSignature(session, method).then(
      (newSignature) => isCurrent && setSignature(newSignature),
      (error: unknown) => isCurrent && setErrorMessage(describeRequestError(error)),
    );
    return () => {
      isCurrent = false;
      setErrorMessage(null);
    };
  }, [session, method, attemptIndex]);

  return {
    signature: signature?.method === method ? signature : null,
    errorMessage,
    readAgain: () => setAttemptIndex((index) => index + 1),
  };
}
