import { hex } from '@scure/base';
import { MqttClient } from 'mqtt';

import type { Platform } from '@/platform/Platform';

import { MAX_MESSAGE_BYTE_LENGTH } from '../limits';
import { getMetadataTopicFilter } from '../mqttTopics';
import {
  type MqttReceiveOptions,
  PubSubTransportError,
  type ReceivedMessage,
  type ReceiveListener,
} from '../PubSubTransport';
import { BROKER_TIMEOUT_MS, BrokerStream } from './BrokerStream';
import { convertSocketError } from './convertSocketError';

const KEEP_ALIVE_SECONDS = 10;
/** The CONNACK return codes "bad user name or password" and "not authorized". */
const LOGIN_RETURN_CODES: unknown[] = [4, 5];

function convertClientError(error: Error): PubSubTransportError {
  if ('code' in error && LOGIN_RETURN_CODES.includes(error.code)) {
    return new PubSubTransportError('loginRejected', error.message);
  }
  // MQTT.js gives its keep-alive timeout no error code.
  const isTimeout = error.message.includes('timeout');
  return new PubSubTransportError(isTimeout ? 'timeout' : 'protocolViolation', error.message);
}

/** One connection to a broker. Reconnecting is the caller's decision. */
class MqttReceiver {
  private readonly stream = new BrokerStream((error) => this.fail(error));
  private client: MqttClient | null = null;
  private handshakeTimer?: ReturnType<typeof setTimeout>;
  private state: 'opening' | 'subscribed' | 'closed' = 'opening';

  constructor(
    private readonly options: MqttReceiveOptions,
    private readonly listener: ReceiveListener,
    private readonly opening: { resolve(): void; reject(error: unknown): void },
  ) {}

  async open(platform: Pick<Platform, 'tcp' | 'crypto'>, signal: AbortSignal): Promise<void> {
    signal.addEventListener('abort', () => this.abort());
    try {
      await this.stream.connect(platform, this.options, signal);
      if (this.state === 'closed') return;
      // Every broker accepts 23 alphanumeric characters (MQTT 3.1.1 §3.1.3.1).
      this.startClient(`panelprobe${hex.encode(platform.crypto.getRandomBytes(6))}`);
    } catch (error) {
      this.fail(error);
    }
  }

  private startClient(clientId: string): void {
    this.handshakeTimer = setTimeout(() => {
      this.fail(new PubSubTransportError('timeout', `no SUBACK in ${BROKER_TIMEOUT_MS} ms`));
    }, BROKER_TIMEOUT_MS);

    const client = new MqttClient(() => this.stream, {
      clientId,
      username: this.options.username,
      password: this.options.password,
      keepalive: KEEP_ALIVE_SECONDS,
      reconnectPeriod: 0,
      timerVariant: 'native',
      writeCache: false,
    });
    this.client = client;
    client.on('error', (error) => this.fail(convertClientError(error)));
    client.on('packetreceive', () => this.stream.resetBacklog());
    client.on('connect', () => this.subscribe(client));
    client.on('message', (origin, bytes, { retain }) => {
      if (this.state !== 'closed') this.deliverMessage({ bytes, origin, isRetained: retain });
    });
  }

  /** A message with a large backlog behind it is too old to be shown as live. */
  private deliverMessage(message: ReceivedMessage): void {
    const isOutdated = !message.isRetained && this.stream.readableLength > MAX_MESSAGE_BYTE_LENGTH;
    if (isOutdated) this.listener.onMessagesDropped(1);
    else this.listener.onMessage(message);
  }

  private subscribe(client: MqttClient): void {
    const { topicFilter } = this.options;
    const metadataTopicFilter = getMetadataTopicFilter(topicFilter);
    // First, so that retained metadata precedes the data. Data is usable even if this is refused.
    if (metadataTopicFilter !== null) client.subscribe(metadataTopicFilter);

    client.subscribe(topicFilter, (error, _grants, suback) => {
      if (this.state === 'closed') return;
      if (error) {
        const reason = suback ? 'subscriptionRejected' : 'protocolViolation';
        this.fail(new PubSubTransportError(reason, `topicFilter ${topicFilter}: ${error.message}`));
        return;
      }
      clearTimeout(this.handshakeTimer);
      this.state = 'subscribed';
      this.opening.resolve();
    });
  }

  private abort(): void {
    if (this.state === 'subscribed') {
      this.state = 'closed';
      this.client?.end();
    } else {
      this.fail(new PubSubTransportError('aborted', 'signal was aborted'));
    }
  }

  private fail(error: unknown): void {
    const previousState = this.state;
    this.state = 'closed';
    clearTimeout(this.handshakeTimer);
    this.client?.end(true);
    this.stream.destroy();
    if (previousState === 'opening') this.opening.reject(error);
    if (previousState === 'subscribed') this.listener.onError(convertSocketError(error));
  }
}

export function openMqttReceiver(
  platform: Pick<Platform, 'tcp' | 'crypto'>,
  options: MqttReceiveOptions,
  listener: ReceiveListener,
  signal: AbortSignal,
): Promise<void> {
  return new Promise((resolve, reject) => {
    void new MqttReceiver(options, listener, { resolve, reject }).open(platform, signal);
  });
}
