import { useEffect, useLayoutEffect, useState } from 'react';

import type { Widget } from '@/models/records/dashboard';
import type { Server } from '@/models/records/server';
import { NodeWidgetMonitor } from '@/services/dashboards/NodeWidgetMonitor';

import { usePlatform } from './useDependencies';
import { useServerSession } from './useServerSession';
import { useNodeWidgetStore } from './useWidgetData';

/**
 * Connects `server`, and while `isActive` polls those of `allWidgets` that are bound to it. The
 * caller keeps one `server.id` for its lifetime, and memoises `allWidgets`.
 */
export function useNodeWidgetMonitor(
  server: Server,
  allWidgets: readonly Pick<Widget, 'id' | 'type' | 'binding'>[],
  isActive: boolean,
): NodeWidgetMonitor {
  const platform = usePlatform();
  const store = useNodeWidgetStore();
  const session = useServerSession(server.id);
  const [monitor] = useState(() => new NodeWidgetMonitor(platform, store));

  // A layout effect, so that no frame shows the value of a lost session or a previous binding.
  useLayoutEffect(() => {
    const widgets = allWidgets.flatMap(({ id, type, binding }) =>
      binding?.kind === 'node' && binding.serverId === server.id ? { id, type, binding } : [],
    );
    monitor.configure({ server, session, widgets });
  }, [monitor, server, session, allWidgets]);

  useEffect(() => {
    if (isActive) monitor.poller.start();
    return () => monitor.poller.stop();
  }, [monitor, isActive]);

  return monitor;
}
