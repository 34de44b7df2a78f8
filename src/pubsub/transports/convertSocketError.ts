import { TcpError } from '@/platform/tcp';
import { UdpError } from '@/platform/udp';

import { PubSubTransportError } from '../PubSubTransport';

export function convertSocketError(error: unknown): PubSubTransportError {
  if (error instanceof PubSubTransportError) return error;
  if (error instanceof TcpError || error instanceof UdpError) {
    return new PubSubTransportError(error.reason, error.message);
  }
  return new PubSubTransportError('unknown', String(error));
}
