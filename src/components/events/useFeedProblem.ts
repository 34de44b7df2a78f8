import { useEvents } from '@/hooks/useEvents';
import { useServices } from '@/hooks/useServices';
import type { Server } from '@/models/records/server';
import { getStatusName } from '@/opcua/statusCodes';

export interface FeedProblemProps {
  server: Server;
  onChooseSource(serverId: string): void;
}

interface FeedProblem {
  tone: 'neutral' | 'danger';
  title: string;
  message: string;
  /** The text of the banner. Defaults to `title`. */
  summary?: string;
  action: { label: string; onPress(): void };
}

/** Says why events of a connected server are missing, or returns `null`. */
export function useFeedProblem({ server, onChooseSource }: FeedProblemProps): FeedProblem | null {
  const { eventMonitor } = useServices();
  const status = useEvents(({ feedStatuses }) => feedStatuses[server.id]);
  const sourceName = server.eventNotifier?.label ?? 'This server';
  const sourceAction = { label: 'Change source', onPress: () => onChooseSource(server.id) };
  const retryAction = { label: 'Try again', onPress: () => eventMonitor.resubscribe(server.id) };
  switch (status?.state) {
    case 'subscribed': {
      if (status.refreshRefusal === undefined) return null;
      const title = 'Earlier alarms may be missing';
      const message = `The server did not repeat them: ${getStatusName(status.refreshRefusal)}.`;
      return {
        tone: 'neutral',
        title,
        message,
        summary: `${title}. ${message}`,
        action: retryAction,
      };
    }
    case 'unsupported':
      return {
        tone: 'neutral',
        title: 'Events not available',
        message: `${sourceName} does not report events.`,
        action: sourceAction,
      };
    case 'notifierMissing':
      return {
        tone: 'danger',
        title: 'Event source not found',
        message: `${sourceName} has changed or is no longer on the server.`,
        action: sourceAction,
      };
    case 'failed':
      return {
        tone: 'danger',
        title: 'Subscription failed',
        message: status.cause,
        summary: `No events. ${status.cause}`,
        action: retryAction,
      };
    default:
      return null;
  }
}
