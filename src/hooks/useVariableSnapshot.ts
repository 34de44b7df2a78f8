import { useEffect, useState } from 'react';

import type { ServerSession } from '@/models/connection/ServerSession';
import { describeRequestError } from '@/models/describeRequestError';
import type { VariableDetails } from '@/models/nodes/variableDetails';
import type { DataValue, NodeId } from '@/opcua/builtInTypes';
import { readValue } from '@/services/nodes/readAttributes';
import { readVariableDetails } from '@/services/nodes/readVariableDetails';

interface VariableSnapshot {
  details: VariableDetails;
  dataValue: DataValue;
  readTimeMs: number;
}

interface SnapshotResult {
  snapshot: VariableSnapshot | null;
  errorMessage: string | null;
}

async function readSnapshot(session: ServerSession, nodeId: NodeId): Promise<SnapshotResult> {
  try {
    const [[details], dataValue] = await Promise.all([
      readVariableDetails(session, [nodeId]),
      readValue(session.client, nodeId),
    ]);
    const snapshot = { details: details as VariableDetails, dataValue, readTimeMs: Date.now() };
    return { snapshot, errorMessage: null };
  } catch (error) {
    return { snapshot: null, errorMessage: describeRequestError(error) };
  }
}

/** Reads one variable when the caller mounts, and again on each call of `readAgain`. */
export function useVariableSnapshot(
  session: ServerSession,
  nodeId: NodeId,
): SnapshotResult & { isReading: boolean; readAgain(): void } {
  const [result, setResult] = useState<SnapshotResult>({ snapshot: null, errorMessage: null });
  const [isReading, setIsReading] = useState(true);

  useEffect(() => {
    if (!isReading) return undefined;
    let isCurrent = true;
    void readSnapshot(session, nodeId).then((newResult) => {
      if (!isCurrent) return;
      setResult(newResult);
      setIsReading(false);
    });
    return () => {
      isCurrent = false;
    };
  }, [session, nodeId, isReading]);

  return { ...result, isReading, readAgain: () => setIsReading(true) };
}
