import { useFocusEffect } from 'expo-router';
import { useCallback, useLayoutEffect, useState } from 'react';

import type { Server } from '@/models/records/server';
import { TagPoller } from '@/services/tags/TagPoller';
import type { PolledTag } from '@/services/tags/updateReadings';

import { usePlatform } from './useDependencies';
import { useServerSession } from './useServerSession';

/**
 * Connects `server` and polls `tags` while the calling screen has focus. The caller keeps one
 * `server.id` for its lifetime, and memoises `tags`.
 */
export function useTagPoller(
  { id, namespaceUris, pollMs }: Server,
  tags: readonly PolledTag[],
  isCyclic: boolean,
): TagPoller {
  const { appState } = usePlatform();
  const session = useServerSession(id);
  const [poller] = useState(() => new TagPoller(appState));

  // A layout effect, so that no frame shows the value of a lost session or of a replaced node as live.
  useLayoutEffect(() => {
    poller.configure({ session, namespaceUris, tags, pollMs, isCyclic });
  }, [poller, session, namespaceUris, tags, pollMs, isCyclic]);

  useFocusEffect(
    useCallback(() => {
      poller.start();
      return () => poller.stop();
    }, [poller]),
  );

  return poller;
}
