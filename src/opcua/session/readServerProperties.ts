import type { DataValue } from '../builtInTypes';
import type { SessionInfo } from '../connectionTypes';
import { ServiceError } from '../errors';
import { NodeIds } from '../generated/NodeIds';
import { createReadBatcher } from '../services/read';
import type { OperationLimits } from '../services/RequestSender';
import { AttributeId } from '../serviceTypes';
import { getStatusName, isBadStatus } from '../statusCodes';
import type { Session } from './Session';

interface ServerProperties extends Omit<SessionInfo, 'serverCertificate' | 'localAddress'> {
  operationLimits: OperationLimits;
}

const UNKNOWN_LIMITS: OperationLimits = {
  maxNodesPerRead: 0,
  maxNodesPerBrowse: 0,
  maxNodesPerTranslateBrowsePaths: 0,
};

function getString(dataValue: DataValue | undefined): string | null {
  return (typeof dataValue?.value === 'string' && dataValue.value) || null;
}

function getPositiveInteger(dataValue: DataValue | undefined): number | null {
  const value = dataValue?.value;
  return typeof value === 'number' && Number.isInteger(value) && value > 0 ? value : null;
}

/** Unlike the other properties, it is required: no stored NodeId can be trusted without it. */
function getNamespaceUris(dataValue: DataValue | undefined): string[] {
  const { statusCode = 0, value } = dataValue ?? {};
  if (isBadStatus(statusCode) || !Array.isArray(value)) {
    const message = `NamespaceArray is unreadable with statusCode ${getStatusName(statusCode)}`;
    throw new ServiceError(statusCode, message);
  }
  return value.map((uri) => (typeof uri === 'string' ? uri : ''));
}

export async function readServerProperties(
  session: Session,
  timeoutMs: number,
  connectionEndedSignal: AbortSignal,
): Promise<ServerProperties> {
  const readBatcher = createReadBatcher({
    operationLimits: UNKNOWN_LIMITS,
    namespaceUris: [],
    connectionEndedSignal,
    sendRequest: (service, request) => session.sendRequest(service, request, timeoutMs),
  });
  const [namespaces, currentTime, productName, version, readLimit, browseLimit, browsePathLimit] =
    await readBatcher.sendItems(
      [
        NodeIds.Server_NamespaceArray,
        NodeIds.Server_ServerStatus_CurrentTime,
        NodeIds.Server_ServerStatus_BuildInfo_ProductName,
        NodeIds.Server_ServerStatus_BuildInfo_SoftwareVersion,
        NodeIds.Server_ServerCapabilities_OperationLimits_MaxNodesPerRead,
        NodeIds.Server_ServerCapabilities_OperationLimits_MaxNodesPerBrowse,
        NodeIds.Server_ServerCapabilities_OperationLimits_MaxNodesPerTranslateBrowsePathsToNodeIds,
      ].map((nodeId) => ({ nodeId, attributeId: AttributeId.Value })),
    );
  const serverTimeMs = currentTime?.value;
  return {
    namespaceUris: getNamespaceUris(namespaces),
    clockOffsetMs: typeof serverTimeMs === 'number' ? serverTimeMs - Date.now() : null,
    productName: getString(productName),
    softwareVersion: getString(version),
    operationLimits: {
      maxNodesPerRead: getPositiveInteger(readLimit) ?? 0,
      maxNodesPerBrowse: getPositiveInteger(browseLimit) ?? 0,
      maxNodesPerTranslateBrowsePaths: getPositiveInteger(browsePathLimit) ?? 0,
    },
  };
}
