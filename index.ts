import { createOpcUaClient } from '@/opcua/createOpcUaClient';
import { createNativePlatform } from '@/platform/native/createNativePlatform';
import { createPubSubTransport } from '@/pubsub/createPubSubTransport';
import { registerApp } from '@/registerApp';

registerApp({ platform: createNativePlatform(), createOpcUaClient, createPubSubTransport });
