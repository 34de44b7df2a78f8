import ipaddr from 'ipaddr.js';

import { UserError } from './UserError';

export interface NetworkUrl {
  /** Lower case, without `://`. */
  scheme: string;
  /** A host name as typed, an IPv4 address, or a canonical IPv6 address without brackets. */
  host: string;
  port: number;
  /** Empty, or starts with `/`. */
  path: string;
}

interface NetworkUrlRules {
  /** Used when the text has no scheme. */
  defaultScheme: string;
  /** The default port of each accepted scheme. */
  defaultPorts: Readonly<Record<string, number>>;
}

const MAX_URL_LENGTH = 1_024;
const MAX_PORT = 65_535;
const URL_PATTERN = /^(?:([^/]*):\/\/)?([^/]*)(.*)$/;
const HOST_NAME_PATTERN = /^[\p{L}\p{M}\p{N}_-]+(\.[\p{L}\p{M}\p{N}_-]+)*\.?$/u;

function parsePort(text: string): number {
  const port = Number(text);
  if (!/^\d+$/.test(text) || port < 1 || port > MAX_PORT) {
    throw new UserError(`The port must be a number from 1 to ${MAX_PORT}.`);
  }
  return port;
}

function parseIpv6Address(text: string): string {
  if (!ipaddr.IPv6.isValid(text)) {
    throw new UserError(`"${text}" is not a valid IPv6 address.`);
  }
  return ipaddr.IPv6.parse(text).toRFC5952String();
}

/** Reads `192.168.001.010` as decimal, as PLC displays mean it; resolvers would read it as octal. */
function parseIpv4Address(text: string): string {
  const address = text.replace(/\b0+(?=\d)/g, '');
  if (!ipaddr.IPv4.isValidFourPartDecimal(address)) {
    throw new UserError(`"${text}" is not a valid IP address. Use four numbers from 0 to 255.`);
  }
  return address;
}

function parseHost(text: string): string {
  if (text === '') {
    throw new UserError('Enter a host name or IP address.');
  }
  if (text.startsWith('[') && text.endsWith(']')) {
    return parseIpv6Address(text.slice(1, -1));
  }
  if (/^[\d.]+$/.test(text)) {
    return parseIpv4Address(text);
  }
  if (!HOST_NAME_PATTERN.test(text)) {
    throw new UserError(`"${text}" is not a valid host name or IP address.`);
  }
  return text;
}

function parseAuthority(text: string, defaultPort: number): Pick<NetworkUrl, 'host' | 'port'> {
  if (text.includes('@')) {
    throw new UserError('Leave the user name and password out of the address.');
  }
  // Without brackets, the last group of `fd00::1:4840` may be a port or part of the address.
  if (ipaddr.IPv6.isValid(text)) {
    throw new UserError(`Put an IPv6 address in brackets, as in [fd00::10]:${defaultPort}.`);
  }
  const separatorIndex = text.indexOf(':', text.indexOf(']') + 1);
  if (separatorIndex === -1) {
    return { host: parseHost(text), port: defaultPort };
  }
  return {
    host: parseHost(text.slice(0, separatorIndex)),
    port: parsePort(text.slice(separatorIndex + 1)),
  };
}

/** Parses `[scheme://]host[:port][/path]` as users type it. Throws a `UserError` with the cause. */
export function parseNetworkUrl(text: string, rules: NetworkUrlRules): NetworkUrl {
  const url = text.trim();
  if (url.length > MAX_URL_LENGTH) {
    throw new UserError(`The address is longer than ${MAX_URL_LENGTH} characters.`);
  }
  const [, typedScheme = rules.defaultScheme, authority = '', path = ''] =
    URL_PATTERN.exec(url) ?? [];
  const scheme = typedScheme.toLowerCase();
  const schemes = Object.keys(rules.defaultPorts);
  const hasSchemeWithoutSlashes = schemes.some((name) => authority.toLowerCase() === `${name}:`);
  const defaultPort = schemes.includes(scheme) ? rules.defaultPorts[scheme] : undefined;
  if (defaultPort === undefined || hasSchemeWithoutSlashes) {
    const prefixes = schemes.map((name) => `${name}://`).join(' or ');
    throw new UserError(`The address must start with ${prefixes}`);
  }
  if (/\s/.test(authority)) {
    throw new UserError('Remove the space from the address.');
  }
  return { scheme, ...parseAuthority(authority, defaultPort), path };
}

export function formatNetworkUrl({ scheme, host, port, path }: NetworkUrl): string {
  return `${scheme}://${host.includes(':') ? `[${host}]` : host}:${port}${path}`;
}
