import { formatNetworkUrl, type NetworkUrl, parseNetworkUrl } from '@/lib/networkUrl';

const ENDPOINT_URL_RULES = { defaultScheme: 'opc.tcp', defaultPorts: { 'opc.tcp': 4840 } };

/** Parses an address as users type it. Throws a `UserError` that names the cause. */
export function parseEndpointUrl(text: string): NetworkUrl {
  return parseNetworkUrl(text, ENDPOINT_URL_RULES);
}

/** Returns `opc.tcp://host:port/path`, with the host name and the path as typed. */
export function completeEndpointUrl(text: string): string {
  return formatNetworkUrl(parseEndpointUrl(text));
}

/** Returns the trust key, which is equal for all spellings of one address. */
export function normalizeEndpointUrl(text: string): string {
  const url = parseEndpointUrl(text);
  return formatNetworkUrl({
    ...url,
    host: url.host.toLowerCase(),
    path: url.path.replace(/[/\s]+$/, ''),
  });
}
