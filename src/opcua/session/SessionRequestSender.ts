import type { ClientTimeouts } from './ClientContext';
import { KeepAlive } from './KeepAlive';
import { isSessionLostError, type Session } from './Session';
import type { ServiceCodec } from '../encoding/ServiceCodec';
import { ChannelError, NotConnectedError } from '../errors';
import { TimestampsToReturn } from '../generated/enumerations';
import { NodeIds } from '../generated/NodeIds';
import { ReadService } from '../generated/services';
import type { ReadRequest } from '../generated/types';
import { createReadValueId } from '../services/read';
import type { OperationLimits, RequestSender } from '../services/RequestSender';
import { AttributeId } from '../serviceTypes';
import type { SecureChannel } from '../transport/SecureChannel';

/** Read is not among them: on a dead link, a poll is always pending. */
const SLOW_SERVICE_NAMES = ['Call', 'Write', 'HistoryRead', 'Browse', 'BrowseNext'];

const PROBE_REQUEST: ReadRequest = {
  maxAge: 0,
  timestampsToReturn: TimestampsToReturn.Neither,
  nodesToRead: [
    createReadValueId({
      nodeId: NodeIds.Server_ServerStatus_State,
      attributeId: AttributeId.Value,
    }),
  ],
};

interface SenderOptions extends Omit<RequestSender, 'sendRequest'> {
  session: Session;
  channel: SecureChannel;
  timeouts: ClientTimeouts;
}

/** Sends the requests of an active session, and closes the channel when link or session is lost. */
export class SessionRequestSender implements RequestSender {
  readonly operationLimits: OperationLimits;
  readonly namespaceUris: readonly string[];
  readonly connectionEndedSignal: AbortSignal;

  private readonly keepAlive: KeepAlive;

  constructor(private readonly options: SenderOptions) {
    this.operationLimits = options.operationLimits;
    this.namespaceUris = options.namespaceUris;
    this.connectionEndedSignal = options.connectionEndedSignal;

    const { session, channel, timeouts } = options;
    const timeoutMs = Math.min(timeouts.keepAliveTimeoutMs, session.timeoutMs);
    this.keepAlive = new KeepAlive({
      timeoutMs,
      getReceivedByteCount: () => channel.receivedByteCount,
      // Any answer proves the link, and `sendRequest` handles a lost session.
      sendProbe: () => void this.sendRequest(ReadService, PROBE_REQUEST).catch(() => {}),
      onTimeout: () =>
        channel.close(
          new ChannelError('timeout', `no bytes received within keepAliveTimeoutMs ${timeoutMs}`),
        ),
    });
    this.connectionEndedSignal.addEventListener('abort', () => this.keepAlive.stop());
  }

  async sendRequest<Request, Response>(
    service: ServiceCodec<Request, Response>,
    request: Request,
    timeoutMs = this.options.timeouts.requestTimeoutMs,
  ): Promise<Response> {
    if (this.connectionEndedSignal.aborted) {
      throw new NotConnectedError(`${service.name} requires an active session`);
    }
    const response = this.options.session.sendRequest(service, request, timeoutMs);
    if (SLOW_SERVICE_NAMES.includes(service.name)) this.keepAlive.allowSlowResponse(response);
    try {
      return await response;
    } catch (error) {
      if (isSessionLostError(error)) this.options.channel.close(error);
      throw error;
    }
  }
}
