import type { UdpProvider } from '@/platform/udp';

import type { ReceiveListener, UdpReceiveOptions } from '../PubSubTransport';
import { convertSocketError } from './convertSocketError';

export async function openUdpReceiver(
  udp: UdpProvider,
  { port, multicastAddress, networkInterface }: UdpReceiveOptions,
  listener: ReceiveListener,
  signal: AbortSignal,
): Promise<void> {
  // The socket can deliver events while `open` is pending, when it cannot be closed yet.
  const socket = await udp.open(
    { port, multicastAddress, networkInterface },
    {
      onDatagram(bytes, origin) {
        if (!signal.aborted) listener.onMessage({ bytes, origin, isRetained: false });
      },
      onDatagramsDropped(droppedCount) {
        if (!signal.aborted) listener.onMessagesDropped(droppedCount);
      },
      onError(error) {
        if (!signal.aborted) listener.onError(convertSocketError(error));
      },
    },
  );
  if (signal.aborted) socket.close();
  else signal.addEventListener('abort', () => socket.close());
}
