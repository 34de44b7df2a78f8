import { getReconnectDelayMs } from '@/lib/backoff';
import type { ServerSession } from '@/models/connection/ServerSession';
import { describeRequestError } from '@/models/describeRequestError';
import type { Server } from '@/models/records/server';
import type { StatusCode } from '@/opcua/builtInTypes';
import { ServiceError } from '@/opcua/errors';
import { StatusCodes } from '@/opcua/generated/StatusCodes';
import type { EventSubscription, EventSubscriptionListener } from '@/opcua/serviceTypes';
import type { FeedStatus } from '@/stores/eventStore';

import type { EventLog } from './EventLog';
import { canReportEvents, resolveNotifier } from './eventNotifiers';

const UNSUPPORTED_STATUS_CODES: readonly StatusCode[] = [
  StatusCodes.BadServiceUnsupported,
  StatusCodes.BadNotSupported,
  StatusCodes.BadNotImplemented,
  StatusCodes.BadNotReadable,
  StatusCodes.BadAttributeIdInvalid,
  StatusCodes.BadFilterNotAllowed,
  StatusCodes.BadMonitoredItemFilterUnsupported,
];

interface EventFeedOptions {
  server: Server;
  session: ServerSession;
  log: EventLog;
  /** Called after `log` or `status` has changed. */
  onChange(): void;
}

/** Writes the events of one session to the log, and retries a failed subscription with backoff. */
export class EventFeed {
  readonly session: ServerSession;
  status: FeedStatus = { state: 'subscribing' };
  private subscription: EventSubscription | null = null;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private attemptIndex = 0;
  private isClosed = false;

  constructor(private readonly options: EventFeedOptions) {
    this.session = options.session;
    this.startAttempt();
  }

  close(): void {
    this.isClosed = true;
    clearTimeout(this.retryTimer);
    this.options.log.endSubscription(this.session.serverId);
    void this.subscription?.close();
  }

  private startAttempt(): void {
    this.subscribe().then(
      (status) => this.applyChange(() => this.finishAttempt(status)),
      (error: unknown) => this.applyChange(() => this.handleFailure(error)),
    );
  }

  private async subscribe(): Promise<FeedStatus> {
    const { session, server } = this.options;
    const notifierId = await resolveNotifier(session, server);
    if (notifierId === null) return { state: 'notifierMissing' };
    if (!(await canReportEvents(session, notifierId))) return { state: 'unsupported' };
    this.subscription = await session.client.subscribeToEvents(notifierId, this.createListener());
    if (this.isClosed) await this.subscription.close();
    return { state: 'subscribed' };
  }

  private createListener(): EventSubscriptionListener {
    const { session, log } = this.options;
    return {
      onEvents: (events) => this.applyChange(() => log.addEvents(session, events)),
      onRefreshStart: () => this.applyChange(() => log.startRefresh(session.serverId)),
      onRefreshEnd: () =>
        this.applyChange(() => {
          log.endRefresh(session.serverId);
          this.attemptIndex = 0;
          this.status = { state: 'subscribed' };
        }),
      onRefreshRefused: (refreshRefusal) =>
        this.applyChange(() => (this.status = { state: 'subscribed', refreshRefusal })),
      onError: (error) => this.applyChange(() => this.handleFailure(error)),
    };
  }

  private handleFailure(error: unknown): void {
    this.options.log.endSubscription(this.session.serverId);
    const isUnsupported =
      error instanceof ServiceError && UNSUPPORTED_STATUS_CODES.includes(error.statusCode);
    this.finishAttempt(
      isUnsupported
        ? { state: 'unsupported' }
        : { state: 'failed', cause: describeRequestError(error) },
    );
  }

  /** A missing notifier is retried too, because a starting PLC creates its nodes late. */
  private finishAttempt(status: FeedStatus): void {
    this.status = status;
    if (status.state !== 'failed' && status.state !== 'notifierMissing') return;
    const delayMs = getReconnectDelayMs(this.attemptIndex++);
    this.retryTimer = setTimeout(() => this.startAttempt(), delayMs);
  }

  /** A request that was pending at `close` must not change the records of the next feed. */
  private applyChange(change: () => void): void {
    if (this.isClosed) return;
    change();
    this.options.onChange();
  }
}
