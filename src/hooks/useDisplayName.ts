import { useEffect, useState } from 'react';

import type { ServerSession } from '@/models/connection/ServerSession';
import { formatValue } from '@/models/values/formatValue';
import type { NodeId } from '@/opcua/builtInTypes';
import { isGoodStatus } from '@/opcua/statusCodes';
import { readAttributes } from '@/services/nodes/readAttributes';

/** Returns `nodeId` itself until its DisplayName has been read, and if the read fails. */
export function useDisplayName(session: ServerSession | null, nodeId: NodeId): string {
  const [result, setResult] = useState<{ nodeId: NodeId; displayName: string } | null>(null);

  useEffect(() => {
    if (!session) return;
    readAttributes(session.client, [nodeId], ['DisplayName']).then(
      ([attributes]) => {
        if (!attributes || !isGoodStatus(attributes.DisplayName.statusCode)) return;
        setResult({ nodeId, displayName: formatValue(attributes.DisplayName) });
      },
      () => undefined,
    );
  }, [session, nodeId]);

  return result?.nodeId === nodeId ? result.displayName : nodeId;
}
