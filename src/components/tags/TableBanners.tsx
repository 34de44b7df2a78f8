import Unlink from 'lucide-react-native/icons/unlink';
import { type ReactElement, useState } from 'react';
import { useStore } from 'zustand';

import { ConnectionBanner } from '@/components/connection/ConnectionBanner';
import { Banner } from '@/components/ui/Banner';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useServerSession } from '@/hooks/useServerSession';
import { formatCount } from '@/lib/formatCount';
import type { Tag } from '@/models/records/monitoring';
import type { Server } from '@/models/records/server';
import { readTagNodesByPath } from '@/services/tags/readTagNodes';
import type { TagPoller } from '@/services/tags/TagPoller';
import type { TagValueState } from '@/stores/tagValueStore';

import { useRelinkTags } from './useRelinkTags';

interface TableBannersProps {
  server: Server;
  tags: readonly Tag[];
  poller: TagPoller;
}

/** Counts the tags whose browse path leads to a node with another NodeId. */
function countRenumberedTags({ readings }: TagValueState): number {
  let tagCount = 0;
  for (const { link } of readings.values()) {
    if (link.state === 'conflict' && link.pathNodeId !== null) tagCount++;
  }
  return tagCount;
}

/** Reports a missing connection, or tags whose NodeId has changed. */
export function TableBanners({ server, tags, poller }: TableBannersProps): ReactElement {
  const session = useServerSession(server.id);
  const relinkTags = useRelinkTags();
  const renumberedCount = useStore(poller.store, countRenumberedTags);
  const [isConfirming, setIsConfirming] = useState(false);
  const tagCountText = formatCount(renumberedCount, 'tag');

  if (!session) return <ConnectionBanner serverId={server.id} />;
  return (
    <>
      {renumberedCount > 0 && (
        <Banner
          tone="danger"
          icon={Unlink}
          message={`The NodeId of ${tagCountText} changed`}
          action={{ label: 'Re-link by path', onPress: () => setIsConfirming(true) }}
        />
      )}
      {isConfirming && (
        <ConfirmSheet
          title={`Re-link ${tagCountText} by path?`}
          message="Each tag will read and write the node that is now at its saved path. Do this if the variables kept their names and meanings when the PLC program changed."
          confirmLabel={`Re-link ${tagCountText}`}
          onConfirm={() =>
            relinkTags(session, () => readTagNodesByPath(session, server.namespaceUris, tags))
          }
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
