import { useEvents } from '@/hooks/useEvents';
import { useServices } from '@/hooks/useServices';
import type { Server } from '@/models/records/server';

export interface FeedProblemProps {
  server: Server;
  onChooseSource(serverId: string): void;
}

interface FeedProblem {
  tone: 'neutral' | 'danger';
  title: string;
  message: string;
  /** Replaces `title` where `message` does not fit. */
  summary?: string;
  action: { label: string; onPress(): void };
}

/** Says why a connected server sends no events, or returns `null`. */
export function useFeedProblem({ server, onChooseSource }: FeedProblemProps): FeedProblem | null {
  const { eventMonitor } = useServices();
  const status = useEvents(({ feedStatuses }) => feedStatuses[server.id]);
  const sourceName = server.eventNotifier?.label ?? 'This server';
  const sourceAction = { label: 'Change source', onPress: () => onChooseSource(server.id) };
  switch (status?.state) {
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
        action: { label: 'Retry', onPress: () => eventMonitor.resubscribe(server.id) },
      };
    default:
      return null;
  }
}
