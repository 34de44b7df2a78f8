import { concatBytes } from '@/lib/bytes';
import { BuiltInType, type DataValue, type Variant } from '@/opcua/builtInTypes';
import { MessageSecurityMode, UserTokenType } from '@/opcua/generated/enumerations';
import { NodeIds } from '@/opcua/generated/NodeIds';
import type { EndpointDescription } from '@/opcua/generated/types';
import { getLeafCertificate } from '@/opcua/security/certificateChain';
import { getSecurityPolicyUri, NONCE_SIZE } from '@/opcua/security/securityPolicies';

import { CHANNEL_ID, ScriptedChannel } from './ScriptedChannel';
import {
  decodeRequest,
  encodeResponse,
  encodeServiceFault,
  type RequestOf,
  type ResponseOf,
  type ServiceName,
} from './serverMessages';
import type { Exchange, ServerScript } from './ServerScript';
import { nodeCrypto } from '../../../dev/node/nodeCrypto';
import { createTestCredentials } from '../../../dev/simulator/testCredentials';
import { type LoopbackListener, startLoopbackListener } from '../loopbackListener';

type ResponseFactories = {
  [Name in ServiceName]: (request: RequestOf<Name>, channel: ScriptedChannel) => ResponseOf<Name>;
};

export function createDataValue(variant: Variant): DataValue {
  return { ...variant, statusCode: 0, sourceTimestampMs: null, serverTimestampMs: null };
}

/**
 * A minimal in-process server for behaviour that node-opcua cannot be configured to show. It shares
 * its cryptography with the client, so only the tests against node-opcua show that to be correct.
 * The value of an ordinary node is its own NodeId.
 */
export class ScriptedServer {
  readonly channels: ScriptedChannel[] = [];

  private readonly exchanges: Exchange[] = [];
  private listener!: LoopbackListener;

  private constructor(readonly script: ServerScript) {}

  static async start(script: Partial<ServerScript> = {}): Promise<ScriptedServer> {
    const server = new ScriptedServer({
      securityPolicy: 'None',
      messageMode: 'None',
      credentials: createTestCredentials({ commonName: 'Scripted server' }),
      userTokenPolicies: [
        { policyId: 'anonymous', tokenType: UserTokenType.Anonymous, securityPolicyUri: null },
      ],
      endpoint: {},
      bufferSize: 65_535,
      maxMessageSize: 0,
      maxChunkCount: 0,
      tokenLifetimeMs: 600_000,
      clockOffsetMs: 0,
      handlers: {},
      ...script,
    });
    server.listener = await startLoopbackListener((socket) => {
      const channel: ScriptedChannel = new ScriptedChannel(socket, server.script, (...parameters) =>
        server.handleMessage(channel, ...parameters),
      );
      server.channels.push(channel);
    });
    return server;
  }

  get port(): number {
    return this.listener.port;
  }

  get endpointUrl(): string {
    return `opc.tcp://127.0.0.1:${this.port}`;
  }

  getExchanges<Name extends ServiceName>(serviceName: Name): Exchange<Name>[] {
    return this.exchanges.filter((exchange) => exchange.serviceName === serviceName) as never;
  }

  stop(): Promise<void> {
    return this.listener.stop();
  }

  private readonly responseFactories: ResponseFactories = {
    OpenSecureChannel: ({ clientNonce }, { security, symmetricCiphers }) => {
      const serverNonce = security.createNonce();
      symmetricCiphers.push(security.deriveSymmetricCipher(serverNonce, clientNonce));
      return {
        channelId: CHANNEL_ID,
        tokenId: symmetricCiphers.length - 1,
        createdAt: this.getTimeMs(),
        revisedLifetime: this.script.tokenLifetimeMs,
        serverNonce,
      };
    },
    GetEndpoints: () => ({ endpoints: [this.describeEndpoint()] }),
    CreateSession: ({ clientCertificate, clientNonce }, { security }) => {
      const signature = security.asymmetricCipher?.outgoing.createSignature(
        concatBytes([getLeafCertificate(clientCertificate)!, clientNonce!]),
      );
      return {
        authenticationToken: `ns=1;i=${this.exchanges.length}`,
        revisedSessionTimeout: 30_000,
        serverNonce: nodeCrypto.getRandomBytes(NONCE_SIZE),
        serverCertificate: this.script.credentials.certificateDer,
        serverEndpoints: [this.describeEndpoint()],
        serverSignature: { algorithm: null, signature: signature ?? null },
        maxRequestMessageSize: 0,
      };
    },
    ActivateSession: () => ({ serverNonce: nodeCrypto.getRandomBytes(NONCE_SIZE) }),
    Read: ({ nodesToRead }) => ({
      results: nodesToRead.map(({ nodeId }) => createDataValue(this.getValue(nodeId))),
    }),
    CloseSession: () => ({}),
  };

  private handleMessage(
    channel: ScriptedChannel,
    message: Uint8Array,
    requestId: number,
    requestChunkSizes: number[],
  ) {
    const { serviceName, request } = decodeRequest(message);
    const messageType = serviceName === 'OpenSecureChannel' ? 'OPN' : 'MSG';
    const response = this.responseFactories[serviceName](request as never, channel);
    const sendMessage = (bytes: Uint8Array) => channel.sendMessage(messageType, requestId, bytes);
    const exchange: Exchange = {
      serviceName,
      request,
      requestId,
      requestChunkSizes,
      channel,
      response,
      sendResponse: (changedFields) =>
        sendMessage(
          encodeResponse(serviceName, { ...response, ...changedFields }, this.getTimeMs()),
        ),
      sendFault: (statusCode) => sendMessage(encodeServiceFault(statusCode)),
    };
    this.exchanges.push(exchange);
    const handler = this.script.handlers[serviceName];
    if (handler) handler(exchange as never);
    else exchange.sendResponse();
  }

  private getTimeMs(): number {
    return Date.now() + this.script.clockOffsetMs;
  }

  private getValue(nodeId: string): Variant {
    if (nodeId === NodeIds.Server_NamespaceArray) {
      return { builtInType: BuiltInType.String, value: ['http://opcfoundation.org/UA/'] };
    }
    if (nodeId === NodeIds.Server_ServerStatus_CurrentTime) {
      return { builtInType: BuiltInType.DateTime, value: this.getTimeMs() };
    }
    return { builtInType: BuiltInType.String, value: nodeId };
  }

  private describeEndpoint(): EndpointDescription {
    const { securityPolicy, messageMode, credentials, userTokenPolicies, endpoint } = this.script;
    return {
      endpointUrl: this.endpointUrl,
      server: {
        applicationUri: credentials.applicationUri,
        productUri: null,
        applicationName: { locale: null, text: 'Scripted server' },
        applicationType: 0,
        gatewayServerUri: null,
        discoveryProfileUri: null,
        discoveryUrls: [],
      },
      serverCertificate: credentials.certificateDer,
      securityMode: MessageSecurityMode[messageMode],
      securityPolicyUri: getSecurityPolicyUri(securityPolicy),
      userIdentityTokens: userTokenPolicies.map((policy) => ({
        ...policy,
        issuedTokenType: null,
        issuerEndpointUrl: null,
      })),
      transportProfileUri: 'http://opcfoundation.org/UA-Profile/Transport/uatcp-uasc-uabinary',
      securityLevel: 1,
      ...endpoint,
    };
  }
}
