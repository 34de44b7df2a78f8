import type { MessageMode, SecurityPolicy } from '@/opcua/connectionTypes';
import type { EndpointDescription, UserTokenPolicy } from '@/opcua/generated/types';

import type { ScriptedChannel } from './ScriptedChannel';
import type { RequestOf, ResponseOf, ServiceName } from './serverMessages';
import type { TestCredentials } from '../../../dev/simulator/testCredentials';

/** One received request and the means to answer it. */
export interface Exchange<Name extends ServiceName = ServiceName> {
  serviceName: Name;
  request: RequestOf<Name>;
  requestId: number;
  requestChunkSizes: number[];
  channel: ScriptedChannel;
  /** What a correct server answers. */
  response: ResponseOf<Name>;
  sendResponse(changedFields?: Partial<ResponseOf<Name>>): void;
  sendFault(statusCode: number): void;
}

export interface ServerScript {
  /** Of the only endpoint. Discovery always works with policy None. */
  securityPolicy: SecurityPolicy;
  messageMode: MessageMode;
  credentials: TestCredentials;
  userTokenPolicies: Pick<UserTokenPolicy, 'policyId' | 'tokenType' | 'securityPolicyUri'>[];
  endpoint: Partial<EndpointDescription>;
  /** Sent in the Acknowledge. `bufferSize` also splits the responses. */
  bufferSize: number;
  maxMessageSize: number;
  maxChunkCount: number;
  tokenLifetimeMs: number;
  clockOffsetMs: number;
  /** A service without a handler is answered correctly. */
  handlers: { [Name in ServiceName]?: (exchange: Exchange<Name>) => void };
}
