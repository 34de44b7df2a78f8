import type { TrustedServer } from '@/models/records/certificates';
import type { WorkspaceDocument } from '@/models/records/workspace';

import { getTrustKey } from './trust';

export interface NamedTrustedServer extends TrustedServer {
  name: string;
}

/** Gives each record the name of a server with its address. The result is sorted by name. */
export function nameTrustedServers(
  trustedServers: readonly TrustedServer[],
  documents: readonly WorkspaceDocument[],
): NamedTrustedServer[] {
  const servers = documents.flatMap((document) => document.servers);
  const namesByTrustKey = new Map(
    servers.map(({ endpointUrl, name }) => [getTrustKey(endpointUrl), name]),
  );
  return trustedServers
    .map((record) => {
      const defaultName = record.endpointUrl.startsWith('mqtts:') ? 'MQTT broker' : 'OPC UA server';
      return { ...record, name: namesByTrustKey.get(record.endpointUrl) ?? defaultName };
    })
    .sort((left, right) => left.name.localeCompare(right.name));
}
