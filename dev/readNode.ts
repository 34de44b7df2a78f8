import { hostname } from 'node:os';
import { parseArgs } from 'node:util';

import {
  type ApplicationCredentials,
  type ConnectOptions,
  MESSAGE_MODES,
  needsApplicationCredentials,
  SECURITY_POLICIES,
  type UserIdentity,
} from '@/opcua/connectionTypes';
import { createOpcUaClient } from '@/opcua/createOpcUaClient';
import { DataTypeCatalog } from '@/opcua/dataTypes/DataTypeCatalog';
import { completeEndpointUrl } from '@/opcua/endpointUrl';
import { ConnectError } from '@/opcua/errors';
import { parseNodeIdText, resolveExpandedNodeId } from '@/opcua/nodeId';
import type { OpcUaClient } from '@/opcua/OpcUaClient';
import { AttributeId } from '@/opcua/serviceTypes';
import { getStatusName, isBadStatus } from '@/opcua/statusCodes';

import { nodeCrypto } from './node/nodeCrypto';
import { nodeTcp } from './node/nodeTcp';
import { createTestCredentials } from './simulator/testCredentials';
import { toJsonValue } from './toJsonValue';

const USAGE = `Usage: npm run read-node -- <endpointUrl> <nodeId> [options]
  --policy ${SECURITY_POLICIES.join('|')} (default: None)
  --mode ${MESSAGE_MODES.join('|')} (default: SignAndEncrypt, or None with policy None)
  --username <name> --password <password>
  --allow-unencrypted-password`;

function parseChoice<Choice extends string>(
  flagName: string,
  text: string,
  choices: readonly Choice[],
): Choice {
  const choice = choices.find((candidate) => candidate.toLowerCase() === text.toLowerCase());
  if (!choice) throw new Error(`--${flagName} ${text} is not one of ${choices.join(', ')}`);
  return choice;
}

/** The certificate is the same in every run, so a server needs to trust it only once. */
function loadApplicationCredentials(): ApplicationCredentials {
  const credentials = createTestCredentials({
    commonName: 'PanelProbe read-node',
    applicationUri: 'urn:panelprobe:read-node',
    hostNames: [hostname()],
  });
  console.log(`Client thumbprint: ${credentials.thumbprintSha1}`);
  return credentials;
}

function parseCommandLine(): { expandedNodeId: string; options: ConnectOptions } {
  const { values: flags, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      policy: { type: 'string', default: 'None' },
      mode: { type: 'string' },
      username: { type: 'string' },
      password: { type: 'string' },
      'allow-unencrypted-password': { type: 'boolean', default: false },
    },
  });
  const [endpointUrl, nodeIdText] = positionals;
  if (!endpointUrl || !nodeIdText || positionals.length > 2) throw new Error(USAGE);

  const securityPolicy = parseChoice('policy', flags.policy, SECURITY_POLICIES);
  const isSecured = securityPolicy !== 'None';
  const modeText = flags.mode ?? (isSecured ? 'SignAndEncrypt' : 'None');
  const messageMode = parseChoice('mode', modeText, MESSAGE_MODES);
  if (isSecured === (messageMode === 'None')) {
    throw new Error(`--mode ${messageMode} cannot be used with --policy ${securityPolicy}`);
  }
  const { username, password = '' } = flags;
  if (password && !username) throw new Error('--password requires --username');
  const userIdentity: UserIdentity = username
    ? { authType: 'username', username, password }
    : { authType: 'anonymous' };

  return {
    expandedNodeId: parseNodeIdText(nodeIdText),
    options: {
      endpointUrl: completeEndpointUrl(endpointUrl),
      networkInterface: null,
      securityPolicy,
      messageMode,
      applicationCredentials: needsApplicationCredentials(securityPolicy, userIdentity.authType)
        ? loadApplicationCredentials()
        : null,
      userIdentity,
      allowUnencryptedPassword: flags['allow-unencrypted-password'],
      isServerTrusted(certificate) {
        console.log(`Server thumbprint: ${certificate?.thumbprintSha1 ?? 'none'}`);
        return true;
      },
      // The pending read rejects with the same cause.
      onConnectionLost: () => {},
    },
  };
}

async function readNode(client: OpcUaClient): Promise<string> {
  const { expandedNodeId, options } = parseCommandLine();
  const { namespaceUris } = await client.connect(options);
  const nodeId = resolveExpandedNodeId(expandedNodeId, namespaceUris);
  if (!nodeId) throw new Error(`server does not have the namespace of ${expandedNodeId}`);

  const [dataValue, dataType] = await client.read([
    { nodeId, attributeId: AttributeId.Value },
    { nodeId, attributeId: AttributeId.DataType },
  ]);
  if (!dataValue) throw new Error(`Read of ${nodeId} returned no result`);
  const statusName = getStatusName(dataValue.statusCode);
  if (isBadStatus(dataValue.statusCode)) {
    throw new Error(`Read of ${nodeId} failed with ${statusName}`);
  }
  const dataTypeId = typeof dataType?.value === 'string' ? dataType.value : undefined;
  const value = toJsonValue(await new DataTypeCatalog(client).decodeValue(dataValue, dataTypeId));
  return `{"value": ${JSON.stringify(value)}, "status": "${statusName}"}`;
}

function describeError(error: Error): string {
  if (!(error instanceof ConnectError)) return error.message;
  const { stage, reason } = error.details;
  const remedy = reason === 'passwordUnencrypted' ? ' (see --allow-unencrypted-password)' : '';
  return `connect failed at stage ${stage} with ${reason}: ${error.message}${remedy}`;
}

async function main(): Promise<void> {
  const client = createOpcUaClient({ tcp: nodeTcp, crypto: nodeCrypto });
  try {
    console.log(await readNode(client));
  } catch (error) {
    console.error(describeError(error as Error));
    process.exitCode = 1;
  } finally {
    await client.disconnect();
  }
}

void main();
