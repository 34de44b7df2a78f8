import ipaddr from 'ipaddr.js';

import { formatNetworkUrl, type NetworkUrl, parseNetworkUrl } from '@/lib/networkUrl';
import { UserError } from '@/lib/UserError';
import type { PubSubSource, UdpSource } from '@/models/records/pubSub';
import { getIpv4Addresses } from '@/platform/getIpv4Addresses';
import type { NetworkInterface } from '@/platform/network';

/** The stored address of a source that receives whatever is sent to the phone. */
export const WILDCARD_ADDRESS = '0.0.0.0';

const BROKER_PORTS = { mqtt: 1883, mqtts: 8883, tcp: 1883, ssl: 8883 };
const TLS_SCHEMES = ['mqtts', 'ssl'];

export function isMulticastAddress(address: string): boolean {
  return ipaddr.isValid(address) && ipaddr.parse(address).range() === 'multicast';
}

/** Accepts an empty text, an IPv4 address, or `opc.udp://address:port` as publishers show it. */
export function parseUdpAddress(
  text: string,
  defaultPort: number,
): Pick<UdpSource, 'address' | 'port'> {
  const { host, port } = parseNetworkUrl(text.trim() || WILDCARD_ADDRESS, {
    defaultScheme: 'opc.udp',
    defaultPorts: { 'opc.udp': defaultPort },
  });
  if (!ipaddr.IPv4.isValidFourPartDecimal(host)) {
    throw new UserError('Enter an IPv4 multicast address such as 239.0.0.1, or leave this empty.');
  }
  return { address: host, port };
}

/** The scheme of the result is `mqtts` if `tls` or the typed scheme asks for TLS, else `mqtt`. */
export function parseBrokerUrl(text: string, tls: boolean): NetworkUrl {
  const { scheme, host, port, path } = parseNetworkUrl(text, {
    defaultScheme: 'mqtt',
    defaultPorts: tls
      ? { ...BROKER_PORTS, mqtt: BROKER_PORTS.mqtts, tcp: BROKER_PORTS.mqtts }
      : BROKER_PORTS,
  });
  if (path.length > 1) throw new UserError('Enter the topic below, not as part of the address.');
  const usesTls = tls || TLS_SCHEMES.includes(scheme);
  return { scheme: usesTls ? 'mqtts' : 'mqtt', host: host.toLowerCase(), port, path: '' };
}

export function formatSourceAddress(source: PubSubSource): string {
  if (source.transport === 'mqtt') return source.brokerUrl;
  return isMulticastAddress(source.address)
    ? `${source.address}:${source.port}`
    : `Unicast port ${source.port}`;
}

/** Returns the form in which a broker's URL is stored, which is also its trust key. */
export function normalizeBrokerUrl(text: string, tls: boolean): string {
  return formatNetworkUrl(parseBrokerUrl(text, tls));
}

/** Never returns another type, because another publisher may use the same group on Wi-Fi. */
export function findSourceInterface(
  interfaces: readonly NetworkInterface[],
  { name, type }: NonNullable<UdpSource['interface']>,
): NetworkInterface | null {
  const candidates = interfaces.filter(
    (candidate) => candidate.type === type && getIpv4Addresses(candidate).length > 0,
  );
  return candidates.find((candidate) => candidate.name === name) ?? candidates[0] ?? null;
}

export function hasTlsScheme(brokerUrlText: string): boolean {
  const text = brokerUrlText.trim().toLowerCase();
  return TLS_SCHEMES.some((scheme) => text.startsWith(`${scheme}://`));
}

/** Makes the scheme and the default port of a typed broker URL, where present, agree with `tls`. */
export function applyTlsToBrokerUrl(brokerUrlText: string, tls: boolean): string {
  const [oldScheme, newScheme] = tls ? (['mqtt', 'mqtts'] as const) : (['mqtts', 'mqtt'] as const);
  return brokerUrlText
    .trim()
    .replace(/^\w+:\/\//, `${newScheme}://`)
    .replace(new RegExp(`:${BROKER_PORTS[oldScheme]}$`), `:${BROKER_PORTS[newScheme]}`);
}
