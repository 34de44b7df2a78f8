import { formatNetworkUrl, type NetworkUrl } from '@/lib/networkUrl';
import { decideTrust, findTrustedServer } from '@/models/connection/trust';
import { parseBrokerUrl } from '@/models/pubsub/sourceAddress';
import type { MqttSource } from '@/models/records/pubSub';
import type { NetworkInterface } from '@/platform/network';
import type { BrokerTls, ReceiveListener } from '@/pubsub/PubSubTransport';
import { saveTrust } from '@/services/connection/saveTrust';

import type { PubSubContext } from './PubSubContext';
import { SourceError } from './SourceError';
import { loadBrokerPassword } from './sourceSecrets';

interface OpenAttempt {
  networkInterface: NetworkInterface | null;
  listener: ReceiveListener;
  signal: AbortSignal;
}

/** An imported file may hold a URL that the form would have refused. */
export function getBrokerUrl(source: MqttSource): NetworkUrl {
  try {
    return parseBrokerUrl(source.brokerUrl, source.tls);
  } catch {
    throw new SourceError({ reason: 'addressInvalid' });
  }
}

/** Opens an MQTT source. An unknown pinned certificate closes the socket, asks, and reconnects. */
export async function openBroker(
  context: PubSubContext,
  source: MqttSource,
  attempt: OpenAttempt,
): Promise<void> {
  const { networkInterface, listener, signal } = attempt;
  const url = getBrokerUrl(source);
  const trustKey = formatNetworkUrl(url);
  const isEncrypted = url.scheme === 'mqtts';
  const password = await loadBrokerPassword(context, source, isEncrypted, signal);

  const settingsStore = context.settingsRepository.store;
  let untrustedThumbprint: string | null = null;
  function isBrokerTrusted(thumbprint: string): boolean {
    const isTrusted = decideTrust(settingsStore.getState(), trustKey, thumbprint) === 'accept';
    if (!isTrusted) untrustedThumbprint = thumbprint;
    return isTrusted;
  }
  // In development mode `decideTrust` accepts any certificate, which the system would not.
  const isPinned = source.pinCertificate || settingsStore.getState().securityMode === 'development';
  const encryptedTls: BrokerTls = isPinned
    ? { mode: 'pinned', isBrokerTrusted }
    : { mode: 'verified' };

  try {
    await context.transport.openReceiver(
      {
        transport: 'mqtt',
        host: url.host,
        port: url.port,
        networkInterface,
        topicFilter: source.topic,
        tls: isEncrypted ? encryptedTls : { mode: 'none' },
        username: source.username,
        password,
      },
      listener,
      signal,
    );
  } catch (error) {
    if (untrustedThumbprint === null || signal.aborted) throw error;
    await requestTrust(context, source.name, trustKey, untrustedThumbprint, signal);
    await openBroker(context, source, attempt);
  }
}

/** Resolves once the certificate is trusted. A changed certificate is never offered for trust. */
async function requestTrust(
  { settingsRepository, promptQueue }: PubSubContext,
  name: string,
  endpointUrl: string,
  thumbprintSha1: string,
  signal: AbortSignal,
): Promise<void> {
  const trustedServer = findTrustedServer(settingsRepository.store.getState(), endpointUrl);
  if (trustedServer) {
    const certificateChange = { trustedServer, presentedThumbprint: thumbprintSha1 };
    throw new SourceError({ reason: 'certificateChanged', certificateChange });
  }
  if (!(await promptQueue.askTrust({ name, endpointUrl, thumbprintSha1 }, signal))) {
    throw new SourceError({ reason: 'brokerUntrusted' });
  }
  saveTrust(settingsRepository, { endpointUrl, applicationUri: '', thumbprintSha1 });
}
