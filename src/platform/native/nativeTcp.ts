import { Platform } from 'react-native';
import { fromByteArray, toByteArray } from 'react-native-quick-base64';
import TcpSockets from 'react-native-tcp-socket';

import { createTcpProvider } from '../createTcpProvider';
import { getIpv4Addresses } from '../getIpv4Addresses';
import { type TcpConnectOptions, TcpError, type TcpErrorReason } from '../tcp';

/** The library's errors have no code, only the message of Android or iOS. The first match wins. */
const REASONS_BY_MESSAGE_PATTERN: [RegExp, TcpErrorReason][] = [
  [/Unable to resolve host|nodename nor servname/, 'hostNotFound'],
  [/Connection refused/, 'refused'],
  [/No route to host|unreachable|is down|Unknown interface|Binding socket/, 'unreachable'],
  [/Connection reset|Broken pipe|connection abort|not connected/, 'reset'],
  [/timed out|after \d+ms$/, 'timeout'],
  [/[Cc]ertificate|CertPath|Chain validation/, 'tlsVerificationFailed'],
  // Secure Transport: invalid chain or certificate, unknown root, validity period, host name.
  [/kCFStreamErrorDomainSSL.*-98(0[78]|1[2-5]|43)/, 'tlsVerificationFailed'],
];

/** Relies on patches/react-native-tcp-socket, which docs/development.md describes. */
export const nativeTcp = createTcpProvider((options, listener) => {
  const { host, port, tlsMode } = options;
  const interfaceOptions = getInterfaceOptions(options);

  // Data stays base64 inside the library, so that only native code converts it.
  const plainSocket = new TcpSockets.Socket().setEncoding('base64');
  const tlsOptions = { rejectUnauthorized: tlsMode === 'verified' };
  const socket = tlsMode
    ? new TcpSockets.TLSSocket(plainSocket, tlsOptions).setEncoding('base64')
    : plainSocket;

  socket.on('connect', () => {
    if (socket.destroyed) return;
    const { localAddress = null, peerCertificateBase64 } = socket.setNoDelay(true);
    const peerCertificateDer = peerCertificateBase64 ? toByteArray(peerCertificateBase64) : null;
    listener.onConnect({ localAddress, peerCertificateDer });
  });
  socket.on('data', (base64) => listener.onData(toByteArray(base64 as string)));
  socket.on('error', ({ message }) => listener.onClose(new TcpError(getReason(message), message)));
  // The peer's EOF is `end` on Android and `close` on iOS.
  socket.on('end', () => listener.onClose(null));
  socket.on('close', () => listener.onClose(null));
  plainSocket.connect({ host, port, ...interfaceOptions });

  return {
    write: (bytes, onFlushed) => socket.write(fromByteArray(bytes), 'base64', onFlushed),
    destroy: () => socket.destroy(),
    resetAndDestroy: () => socket.resetAndDestroy(),
  };
});

function getInterfaceOptions({ host, networkInterface }: TcpConnectOptions): {
  interfaceName?: string;
  localAddress?: string;
} {
  // VPNs and tethering are reachable only through the system's route.
  if (!networkInterface || networkInterface.type === 'other') return {};
  const { name, isDefaultRoute } = networkInterface;
  if (Platform.OS === 'android') return { interfaceName: name };

  // CocoaAsyncSocket splits `localAddress` at colons, so IPv6 follows the system's route.
  if (host.includes(':')) return {};
  const [localAddress] = getIpv4Addresses(networkInterface);
  if (localAddress) return { localAddress };
  if (isDefaultRoute) return {};
  // An unbound socket could reach another device with the same address on the default route.
  throw new TcpError('unreachable', `networkInterface ${name} has no IPv4 address`);
}

function getReason(message: string): TcpErrorReason {
  return REASONS_BY_MESSAGE_PATTERN.find(([pattern]) => pattern.test(message))?.[1] ?? 'unknown';
}
