import ipaddr from 'ipaddr.js';

import { parseEndpointUrl } from '@/opcua/endpointUrl';

import type { DescribeFailure, FailureContext, FailureDescription } from './FailureDescription';
import { findEthernetInterface, isHostInSubnet, selectInterface } from './interfaceChoice';
import { INTERFACE_LABELS, NO_INTERFACE_MESSAGE } from './interfaceLabels';

/** A phone assigns itself such an address when no DHCP server answers (RFC 3927). */
const SELF_ASSIGNED_PREFIX = '169.254.';

const NO_ADDRESS: FailureDescription = {
  title: 'The adapter has no address',
  remedy:
    'Panel networks rarely have DHCP. In the phone’s Ethernet settings, set a free static address in the PLC’s subnet.',
};

/** Returns `null` unless the phone's own IPv4 addressing explains why the server is unreachable. */
function describeAddressing({ server, interfaces }: FailureContext): FailureDescription | null {
  const { host } = parseEndpointUrl(server.endpointUrl);
  const isInLocalSubnet = interfaces.some((candidate) => isHostInSubnet(candidate, host));
  const likelyInterface = findEthernetInterface(interfaces) ?? selectInterface(interfaces, host);
  if (!ipaddr.IPv4.isValid(host) || isInLocalSubnet || !likelyInterface) return null;

  const isAdapter = likelyInterface.type === 'ethernet';
  const localAddress = likelyInterface.addresses.find(
    ({ address }) => ipaddr.IPv4.isValid(address) && !address.startsWith(SELF_ASSIGNED_PREFIX),
  );
  if (!localAddress) return isAdapter ? NO_ADDRESS : null;

  const subnet = `${localAddress.address}/${localAddress.prefixLength}`;
  return isAdapter
    ? {
        title: 'The adapter is on another subnet',
        remedy: `The adapter has ${subnet}, and ${host} is outside that subnet. Check the server’s address, or set a static address in its subnet in the phone’s Ethernet settings.`,
        action: 'editServer',
      }
    : {
        title: 'The phone is on another subnet',
        remedy: `The phone has ${subnet} on ${INTERFACE_LABELS[likelyInterface.type]}, and ${host} does not answer from there. Plug the adapter into the panel network, or check the server’s address.`,
        action: 'editServer',
      };
}

function describeUnreachableHost(context: FailureContext): FailureDescription {
  const { host } = parseEndpointUrl(context.server.endpointUrl);
  const addressing = describeAddressing(context);
  if (addressing) return { ...addressing, stage: 'network' };
  return {
    title: `No answer from ${host}`,
    remedy:
      'Check the address, the cable and that the PLC is powered. On an iPhone, PanelProbe also needs Local Network access in the system settings.',
    action: 'editServer',
  };
}

/** The failures of the link, the network and the TCP connection. */
export const NETWORK_FAILURES = {
  addressInvalid: ({ failure }) => ({
    title: 'The address is not valid',
    remedy: failure.detail,
    action: 'editServer',
  }),
  noInterface: () => ({
    title: NO_INTERFACE_MESSAGE,
    remedy: 'If the adapter is plugged in, check its cable and the link light on the switch.',
  }),
  interfaceDown: () => ({
    title: 'Network link lost',
    remedy:
      'Plug the adapter back in, or rejoin the Wi-Fi. Another PLC may have the same address on another network, so to change network, disconnect and connect again.',
  }),
  noAddress: () => NO_ADDRESS,
  hostNotFound: ({ server }) => ({
    title: 'Host name not found',
    remedy: `This network cannot resolve “${parseEndpointUrl(server.endpointUrl).host}”. Panel networks rarely have DNS, so enter the PLC’s IP address.`,
    action: 'editServer',
  }),
  hostUnreachable: describeUnreachableHost,
  portRefused: ({ server }) => ({
    title: `Port ${parseEndpointUrl(server.endpointUrl).port} refused the connection`,
    remedy:
      'The device answers, but nothing listens on this port. Check the port, and that the OPC UA server is activated in the PLC project and has finished starting.',
    action: 'editServer',
  }),
  timeout: (context) =>
    context.failure.stage === 'tcp'
      ? describeUnreachableHost(context)
      : {
          title: 'The server stopped answering',
          remedy:
            'The port is open, but the server did not reply in time. The PLC may be overloaded or starting, or the port may belong to another service.',
        },
  aborted: () => ({
    title: 'Connecting was interrupted',
    remedy: 'Keep the app open while it connects.',
  }),
  connectionClosed: () => ({
    title: 'The server closed the connection',
    remedy:
      'The PLC may be restarting or have no free connection, or the port may belong to another service.',
  }),
  connectionLost: () => ({
    title: 'Connection lost',
    remedy: 'The server stopped answering or ended the session. Check the cable and the PLC.',
  }),
  protocolViolation: () => ({
    title: 'The reply was not valid OPC UA',
    remedy:
      'Check that the port belongs to an OPC UA server. If it does, a message was damaged or changed on its way.',
    action: 'editServer',
  }),
} satisfies Record<string, DescribeFailure>;
