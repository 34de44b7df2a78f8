import type { ReactElement } from 'react';

import { StatusLine } from '@/components/ui/StatusLine';
import { useRecord } from '@/hooks/useWorkspace';

import { useConnectionStatus } from './useConnectionStatus';

/** The header subtitle of a screen that uses one server. */
export function ServerStatusLine({ serverId }: { serverId: string }): ReactElement {
  const server = useRecord('servers', serverId);
  const { tone, label } = useConnectionStatus(serverId);
  return <StatusLine tone={tone} name={server?.name} status={label} />;
}
