import type { Platform } from '@/platform/Platform';

import type { PubSubTransport } from './PubSubTransport';
import { convertSocketError } from './transports/convertSocketError';
import { openUdpReceiver } from './transports/openUdpReceiver';

export function createPubSubTransport(
  platform: Pick<Platform, 'tcp' | 'udp' | 'crypto'>,
): PubSubTransport {
  return {
    async openReceiver(options, listener, signal) {
      try {
        if (options.transport === 'udp') {
          await openUdpReceiver(platform.udp, options, listener, signal);
        } else {
          // MQTT.js is large, so it is not evaluated before the first MQTT source starts.
          const { openMqttReceiver } = await import('./transports/openMqttReceiver');
          await openMqttReceiver(platform, options, listener, signal);
        }
      } catch (error) {
        throw convertSocketError(error);
      }
    },
  };
}
