import type { DataValue, NodeId, StatusCode } from './builtInTypes';
import type { ConnectOptions, Endpoint, ServerAddress, SessionInfo } from './connectionTypes';
import type {
  BrowseItem,
  BrowseOutcome,
  BrowsePathItem,
  BrowsePathOutcome,
  ConditionAction,
  EventSubscription,
  EventSubscriptionListener,
  HistoryOutcome,
  HistoryQuery,
  MethodCall,
  MethodOutcome,
  ReadItem,
  WriteItem,
} from './serviceTypes';

/**
 * The services of an active session. Results have the order of their items, and a refused item is
 * a result with a Bad status. A method rejects with a `NotConnectedError`, a `ServiceError` or a
 * `ResponseMissingError`. Writes and calls are sent once and never retried.
 */
export interface OpcUaServices {
  /** Follows continuation points, so each outcome holds all references of its node. */
  browse(items: readonly BrowseItem[]): Promise<BrowseOutcome[]>;
  translateBrowsePaths(items: readonly BrowsePathItem[]): Promise<BrowsePathOutcome[]>;
  /**
   * Accepts any number of items and batches them by the server's operation limits. Requests no
   * server timestamps.
   */
  read(items: readonly ReadItem[]): Promise<DataValue[]>;
  write(item: WriteItem): Promise<StatusCode>;
  call(methodCall: MethodCall): Promise<MethodOutcome>;
  /** Follows continuation points, and releases the last one when it stops early. */
  readHistory(query: HistoryQuery): Promise<HistoryOutcome>;
  /**
   * Monitors the events of `notifierId` and requests a ConditionRefresh. The subscription ends with
   * the connection: subscribe again after each connect.
   */
  subscribeToEvents(
    notifierId: NodeId,
    listener: EventSubscriptionListener,
  ): Promise<EventSubscription>;
  acknowledgeCondition(action: ConditionAction): Promise<StatusCode>;
  confirmCondition(action: ConditionAction): Promise<StatusCode>;
}

/** One session with one server. The client never reconnects by itself. */
export interface OpcUaClient extends OpcUaServices {
  /** Uses a temporary channel and works in any state. Rejects with a `ConnectError`. */
  getEndpoints(address: ServerAddress): Promise<Endpoint[]>;
  /**
   * Opens a channel and activates a session. After a lost connection or `suspend`, it reactivates
   * the previous session if the server still has it. Rejects with a `ConnectError`.
   */
  connect(options: ConnectOptions): Promise<SessionInfo>;
  /** Closes the socket at once, or aborts a pending connect, and keeps the session id. */
  suspend(): void;
  /**
   * Closes the session and the socket, or aborts a pending connect. After a lost connection or
   * `suspend`, it briefly reconnects to close the session, and so calls `isServerTrusted` again.
   * Never rejects, and waits at most 4 s for an unreachable server.
   */
  disconnect(): Promise<void>;
}
