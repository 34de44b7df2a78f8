import type { ConnectOptions } from '../connectionTypes';
import { ChannelError } from '../errors';
import type { ClientContext } from './ClientContext';
import type { ConnectProgress } from './connectErrors';
import { discoverEndpoints } from './discoverEndpoints';
import { type SelectedEndpoint, selectEndpoint } from './selectEndpoint';
import { createChannelSecurity, NO_SECURITY } from '../security/ChannelSecurity';
import { SecureChannel } from '../transport/SecureChannel';

export interface TrustedChannel {
  channel: SecureChannel;
  endpoint: SelectedEndpoint;
}

/**
 * Discovers the endpoints, checks trust, and opens a channel to the requested endpoint. Aborting
 * `signal` closes the channel; the caller must also abort it after a rejection.
 */
export async function openTrustedChannel(
  context: ClientContext,
  options: ConnectOptions,
  progress: ConnectProgress,
  signal: AbortSignal,
): Promise<TrustedChannel> {
  const discovery = await discoverEndpoints(context, options, signal);
  if (signal.aborted) throw new ChannelError('aborted', 'signal is aborted');
  progress.offeredEndpoints = discovery.endpoints.map(({ endpoint }) => endpoint);
  progress.clockOffsetMs = discovery.clockOffsetMs;

  const endpoint = selectEndpoint(discovery, options, progress);
  const { tcp, crypto, connectTimeoutMs } = context;
  const channel = new SecureChannel(
    endpoint.security ? createChannelSecurity(crypto, endpoint.security) : NO_SECURITY,
    { tcp, networkInterface: options.networkInterface, timeoutMs: connectTimeoutMs, signal },
  );
  await channel.connect(endpoint.url);
  if (endpoint.security) {
    progress.stage = 'certificate';
    progress.hasSentClientCertificate = true;
  }
  await channel.open();
  return { channel, endpoint };
}
