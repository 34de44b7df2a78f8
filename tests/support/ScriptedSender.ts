import type { StatusCode } from '@/opcua/builtInTypes';
import type { ServiceCodec } from '@/opcua/encoding/ServiceCodec';
import { encodeRequestMessage } from '@/opcua/encoding/serviceMessages';
import { NotConnectedError, ServiceError } from '@/opcua/errors';
import { createOpcUaServices } from '@/opcua/services/createOpcUaServices';
import type { OperationLimits, RequestSender } from '@/opcua/services/RequestSender';

/** Each returns the response to a request of the service with its name, or throws. */
export type ServiceHandlers = Record<string, (request: never) => unknown>;

const REQUEST_HEADER = { authenticationToken: 'i=0', requestHandle: 1, timeoutHint: 0 };

export function createFault(statusCode: StatusCode): ServiceError {
  return new ServiceError(statusCode, `scripted fault with statusCode ${statusCode}`);
}

/** Runs the service layer against scripted responses, without a socket. */
export class ScriptedSender implements RequestSender {
  private readonly connection = new AbortController();
  private readonly requests: { serviceName: string; request: unknown }[] = [];
  readonly connectionEndedSignal = this.connection.signal;
  readonly namespaceUris = ['http://opcfoundation.org/UA/', 'urn:server', 'urn:plant'];
  readonly operationLimits: OperationLimits;
  readonly services;

  constructor(
    readonly handlers: ServiceHandlers,
    operationLimits: Partial<OperationLimits> = {},
  ) {
    this.operationLimits = {
      maxNodesPerRead: 0,
      maxNodesPerBrowse: 0,
      maxNodesPerTranslateBrowsePaths: 0,
      ...operationLimits,
    };
    this.services = createOpcUaServices(this);
  }

  async sendRequest<Request, Response>(service: ServiceCodec<Request, Response>, request: Request) {
    if (this.connectionEndedSignal.aborted) throw new NotConnectedError('the connection has ended');
    // Throws for an invalid value, as on a real connection.
    encodeRequestMessage(service, REQUEST_HEADER, request);
    this.requests.push({ serviceName: service.name, request });
    return this.handlers[service.name](request as never) as Response;
  }

  getRequests(serviceName: string) {
    return this.requests
      .filter((entry) => entry.serviceName === serviceName)
      .map(({ request }) => request);
  }

  endConnection() {
    this.connection.abort();
  }
}
