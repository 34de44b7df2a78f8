import type { DataValue, NodeId, StatusCode } from '@/opcua/builtInTypes';
import type { ConnectOptions, Endpoint, ServerAddress, SessionInfo } from '@/opcua/connectionTypes';
import { ChannelError, ConnectError, NotConnectedError, ServiceError } from '@/opcua/errors';
import type { OpcUaClient } from '@/opcua/OpcUaClient';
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
} from '@/opcua/serviceTypes';
import { DEFAULT_TIMEOUTS } from '@/opcua/session/ClientContext';
import { type ConnectProgress, toConnectError } from '@/opcua/session/connectErrors';

import type { FakeOpcUaServer, RequestArgument, RequestName } from './FakeOpcUaServer';
import {
  createDataValue,
  createEmptyHistory,
  readAttribute,
  readHistory,
  writeValue,
} from './opcua/attributeServices';
import { FakeLink } from './opcua/FakeLink';
import { callMethod, createRefusedCall } from './opcua/methodService';
import { activateSession, openChannel } from './opcua/sessionServices';
import { browseNode, translateBrowsePath } from './opcua/viewServices';

/** Answers from a `FakeOpcUaServer` within microtasks, so it also works under fake timers. */
export class FakeOpcUaClient implements OpcUaClient {
  private link: FakeLink | null = null;

  constructor(private readonly server: FakeOpcUaServer) {}

  async getEndpoints(address: ServerAddress): Promise<Endpoint[]> {
    try {
      const fault = this.server.receiveRequest('getEndpoints', address);
      await openChannel(this.server, new FakeLink(), fault);
      return this.server.getEndpoints();
    } catch (error) {
      throw error instanceof ConnectError ? error : toConnectError(error, { stage: 'endpoint' });
    }
  }

  async connect(options: ConnectOptions): Promise<SessionInfo> {
    const { server } = this;
    const progress: ConnectProgress = { stage: 'endpoint' };
    const link = new FakeLink(() =>
      options.onConnectionLost(new ChannelError('connectionClosed', 'the server dropped the link')),
    );
    this.suspend();
    this.link = link;
    try {
      await openChannel(server, link, server.receiveRequest('connect', options));
      if (!link.isOpen) throw new ChannelError('aborted', 'the connect was aborted');
      const sessionInfo = activateSession(server, options, progress);
      server.sessionOwners.add(this);
      server.links.add(link);
      link.addCloseListener(() => server.links.delete(link));
      return sessionInfo;
    } catch (error) {
      throw error instanceof ConnectError ? error : toConnectError(error, progress);
    }
  }

  suspend(): void {
    this.link?.close();
  }

  async disconnect(): Promise<void> {
    this.suspend();
    this.server.sessionOwners.delete(this);
  }

  async browse(items: readonly BrowseItem[]): Promise<BrowseOutcome[]> {
    const statusCode = await this.sendRequest('browse', items);
    return items.map((item) =>
      statusCode ? { statusCode, references: [] } : browseNode(this.server.addressSpace, item),
    );
  }

  async translateBrowsePaths(items: readonly BrowsePathItem[]): Promise<BrowsePathOutcome[]> {
    const statusCode = await this.sendRequest('translateBrowsePaths', items);
    return items.map((item) =>
      statusCode
        ? { statusCode, targetIds: [] }
        : translateBrowsePath(this.server.addressSpace, item),
    );
  }

  async read(items: readonly ReadItem[]): Promise<DataValue[]> {
    const statusCode = await this.sendRequest('read', items);
    return items.map((item) =>
      statusCode ? createDataValue(statusCode) : readAttribute(this.server.addressSpace, item),
    );
  }

  async write(item: WriteItem): Promise<StatusCode> {
    const statusCode = await this.sendRequest('write', item);
    return statusCode ?? writeValue(this.server.addressSpace, item);
  }

  async call(methodCall: MethodCall): Promise<MethodOutcome> {
    const statusCode = await this.sendRequest('call', methodCall);
    if (statusCode) return createRefusedCall(statusCode);
    return callMethod(this.server.addressSpace, methodCall);
  }

  async readHistory(query: HistoryQuery): Promise<HistoryOutcome> {
    const statusCode = await this.sendRequest('readHistory', query);
    if (statusCode) return createEmptyHistory(statusCode);
    return readHistory(this.server.addressSpace, query);
  }

  async subscribeToEvents(
    notifierId: NodeId,
    listener: EventSubscriptionListener,
  ): Promise<EventSubscription> {
    const { link } = this;
    const statusCode = await this.sendRequest('subscribeToEvents', notifierId);
    if (statusCode) throw new ServiceError(statusCode, `notifierId ${notifierId} was refused`);
    if (!link?.isOpen) throw new NotConnectedError('the link closed during subscribeToEvents');
    const unsubscribe = this.server.eventSource.subscribe(notifierId, listener);
    link.addCloseListener(unsubscribe);
    return { close: async () => unsubscribe() };
  }

  async acknowledgeCondition(action: ConditionAction): Promise<StatusCode> {
    const statusCode = await this.sendRequest('acknowledgeCondition', action);
    return statusCode ?? this.server.eventSource.applyAction('acked', action);
  }

  async confirmCondition(action: ConditionAction): Promise<StatusCode> {
    const statusCode = await this.sendRequest('confirmCondition', action);
    return statusCode ?? this.server.eventSource.applyAction('confirmed', action);
  }

  /** Records the request and applies its queued fault. Resolves with the status of a refusal. */
  private async sendRequest<Name extends RequestName>(
    requestName: Name,
    argument: RequestArgument<Name>,
  ): Promise<StatusCode | undefined> {
    const { link, server } = this;
    if (!link || !server.links.has(link)) throw new NotConnectedError('client has no session');
    const { released, error, statusCode } = server.receiveRequest(requestName, argument);
    await (released && link.waitUntilReleased(released, DEFAULT_TIMEOUTS.requestTimeoutMs));
    link.assertOpen();
    if (error) throw error;
    return statusCode;
  }
}
