import type { Server } from '@/models/records/server';
import type { ConnectionManager } from '@/services/connection/ConnectionManager';
import type { WorkspaceRepository } from '@/services/storage/WorkspaceRepository';
import { createEventStore } from '@/stores/eventStore';

import { EventFeed } from './EventFeed';
import { EventLog } from './EventLog';

/** Events that arrive within this time share one store update. */
export const EVENT_FLUSH_DELAY_MS = 100;

interface EventMonitorContext {
  workspaceRepository: WorkspaceRepository;
  connectionManager: ConnectionManager;
}

function hasSameEventSource(left: Server, right: Server): boolean {
  return (
    left.id === right.id &&
    left.endpointUrl === right.endpointUrl &&
    JSON.stringify(left.eventNotifier) === JSON.stringify(right.eventNotifier)
  );
}

/** Collects the events of each connected server of the active workspace. It connects none. */
export class EventMonitor {
  readonly store = createEventStore();
  private readonly log = new EventLog();
  private readonly feeds = new Map<string, EventFeed>();
  private readonly unsubscribeFunctions: (() => void)[];
  private servers: readonly Server[] = [];
  private flushTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly context: EventMonitorContext) {
    this.unsubscribeFunctions = [
      context.workspaceRepository.store.subscribe(() => this.updateFeeds()),
      context.connectionManager.store.subscribe(() => this.updateFeeds()),
    ];
    this.updateFeeds();
  }

  resubscribe(serverId: string): void {
    this.closeFeed(serverId);
    this.updateFeeds();
  }

  /** Removes every record except the retained conditions that are up to date. */
  clearPastEvents(): void {
    this.log.removeRecords(({ session }) => session === null);
    this.flushChanges();
  }

  stop(): void {
    this.unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    this.feeds.forEach((feed) => feed.close());
    clearTimeout(this.flushTimer);
  }

  private updateFeeds(): void {
    const previousServers = this.servers;
    this.servers = this.context.workspaceRepository.store.getState().activeDocument?.servers ?? [];
    for (const previousServer of previousServers) {
      const isUnchanged = this.servers.some((server) => hasSameEventSource(server, previousServer));
      if (!isUnchanged) this.removeServer(previousServer.id);
    }
    this.servers.forEach((server) => this.updateFeed(server));
  }

  private updateFeed(server: Server): void {
    const session = this.context.connectionManager.getSession(server.id);
    if (session === (this.feeds.get(server.id)?.session ?? null)) return;
    this.closeFeed(server.id);
    if (session) {
      const onChange = (): void => this.scheduleFlush();
      this.feeds.set(server.id, new EventFeed({ server, session, log: this.log, onChange }));
    }
    this.flushChanges();
  }

  private removeServer(serverId: string): void {
    this.closeFeed(serverId);
    this.log.removeRecords((record) => record.serverId === serverId);
    this.flushChanges();
  }

  private closeFeed(serverId: string): void {
    this.feeds.get(serverId)?.close();
    this.feeds.delete(serverId);
  }

  private scheduleFlush(): void {
    this.flushTimer ??= setTimeout(() => this.flushChanges(), EVENT_FLUSH_DELAY_MS);
  }

  private flushChanges(): void {
    clearTimeout(this.flushTimer);
    this.flushTimer = undefined;
    const feedStatuses = Object.fromEntries(
      [...this.feeds].map(([serverId, { status }]) => [serverId, status]),
    );
    this.store.setState({ ...this.log.createSnapshot(), feedStatuses });
  }
}
