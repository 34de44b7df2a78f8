import type { ServiceCodec } from '../encoding/ServiceCodec';

/** The server's OperationLimits (OPC 10000-5 §6.3.11). 0 means that the server states no limit. */
export interface OperationLimits {
  maxNodesPerRead: number;
  maxNodesPerBrowse: number;
  maxNodesPerTranslateBrowsePaths: number;
}

/** An activated session on one connection, as the service layer sees it. */
export interface RequestSender {
  readonly namespaceUris: readonly string[];
  readonly operationLimits: OperationLimits;
  /** Aborted when the connection ends for any reason, before pending requests are rejected. */
  readonly connectionEndedSignal: AbortSignal;
  /**
   * Sends `request` once. Rejects with a `NotConnectedError` after the connection has ended, a
   * `ServiceError` for a ServiceFault, a Bad serviceResult or a request that exceeds the server's
   * message size (BadRequestTooLarge), and otherwise a `ResponseMissingError`. `timeoutMs` replaces
   * the default timeout and is sent as the timeoutHint; a timeout does not end the connection.
   */
  sendRequest<Request, Response>(
    service: ServiceCodec<Request, Response>,
    request: Request,
    timeoutMs?: number,
  ): Promise<Response>;
}
