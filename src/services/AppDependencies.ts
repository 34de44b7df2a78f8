import type { OpcUaClient } from '@/opcua/OpcUaClient';
import type { Platform } from '@/platform/Platform';
import type { PubSubTransport } from '@/pubsub/PubSubTransport';

/** What an entry point supplies to the app. */
export interface AppDependencies {
  platform: Platform;
  createOpcUaClient(platform: Platform): OpcUaClient;
  createPubSubTransport(platform: Platform): PubSubTransport;
}
