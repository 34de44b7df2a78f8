import type { ServerSession } from '@/models/connection/ServerSession';
import { addDashboard } from '@/models/dashboards/dashboardEdits';
import type { Server } from '@/models/records/server';
import { addTags } from '@/models/tags/tagEdits';
import { addCategory, addTable } from '@/models/workspaces/treeEdits';
import { createOpcUaClient } from '@/opcua/createOpcUaClient';
import type { Platform } from '@/platform/Platform';
import { generateDashboard } from '@/services/companion/generateDashboard';
import { createServerSession } from '@/services/connection/createServerSession';
import { locateNodes } from '@/services/nodes/locateNodes';
import type { WorkspaceRepository } from '@/services/storage/WorkspaceRepository';
import { readTagNodes } from '@/services/tags/readTagNodes';

import { TEST_LOGIN } from '../simulator/logins';
import { LineNodeIds } from '../simulator/model/nodeIds';

interface Context {
  platform: Platform;
  workspaceRepository: WorkspaceRepository;
}

/** The tags of each table of each category. */
const TREE: Record<string, Record<string, (keyof typeof LineNodeIds)[]>> = {
  Process: {
    'Tank and valves': [
      'tankLevel',
      'productTemperature',
      'speedSetpoint',
      'inletValveOpen',
      'linePressure',
      'flowRate',
      'recipe',
      'bottlesFilled',
    ],
    'Fill settings': [
      'fillMode',
      'fillVolume',
      'nozzleOffsets',
      'lastCleaning',
      'batchCode',
      'encoderPulses',
      'activeRecipe',
    ],
  },
  Packaging: {
    Capper: ['hopperLevel', 'headTorques', 'torqueLimit', 'headHeight', 'lastInspection'],
  },
};

const EQUIPMENT = [
  { nodeId: LineNodeIds.filler, displayName: 'Filler', specs: ['packml', 'machinery'] },
  { nodeId: LineNodeIds.palletizer, displayName: 'Palletizer', specs: ['robotics'] },
] as const;

/** Turns `tankLevel` into `Tank level`. */
function formatTagLabel(tagName: string): string {
  const words = tagName.replace(/[A-Z]/g, ' $&').toLowerCase();
  return words.charAt(0).toUpperCase() + words.slice(1);
}

async function addTree(
  { platform, workspaceRepository }: Context,
  workspaceId: string,
  session: ServerSession,
): Promise<void> {
  for (const [categoryName, tables] of Object.entries(TREE)) {
    const category = {
      id: platform.crypto.createUuid(),
      serverId: session.serverId,
      name: categoryName,
    };
    workspaceRepository.updateWorkspace(workspaceId, (document) => addCategory(document, category));

    for (const [name, tagNames] of Object.entries(tables)) {
      const table = { id: platform.crypto.createUuid(), categoryId: category.id, name };
      const nodes = await locateNodes(
        session,
        tagNames.map((tagName) => LineNodeIds[tagName]),
      );
      const tagNodes = await readTagNodes(
        session,
        tagNames.flatMap((tagName, index) => {
          const node = nodes[index] && { ...nodes[index], displayName: formatTagLabel(tagName) };
          return node ? { tagId: platform.crypto.createUuid(), node } : [];
        }),
      );
      workspaceRepository.updateWorkspace(workspaceId, (document) =>
        addTags(addTable(document, table), table.id, session, tagNodes),
      );
    }
  }
}

async function addCompanionDashboards(
  { platform, workspaceRepository }: Context,
  workspaceId: string,
  session: ServerSession,
): Promise<void> {
  const createId = (): string => platform.crypto.createUuid();
  for (const { specs, ...equipment } of EQUIPMENT) {
    const template = await generateDashboard(workspaceRepository, session, equipment, specs);
    workspaceRepository.updateWorkspace(workspaceId, (document) =>
      addDashboard(document, { ...template, id: createId() }, createId),
    );
  }
}

async function createServer(
  platform: Platform,
  workspaceId: string,
  endpointUrl: string,
): Promise<Server> {
  const passwordRef = platform.crypto.createUuid();
  await platform.secrets.setSecret(passwordRef, TEST_LOGIN.password);
  return {
    id: platform.crypto.createUuid(),
    workspaceId,
    name: 'Filler PLC',
    endpointUrl,
    securityPolicy: 'Basic256Sha256',
    messageMode: 'SignAndEncrypt',
    authType: 'username',
    username: TEST_LOGIN.username,
    passwordRef,
    pollMs: 1_000,
    autoReconnect: true,
    sortIndex: 0,
    namespaceUris: [],
  };
}

/** Adds the simulator, and browses it with the app's services to fill the tables and dashboards. */
export async function addDemoServer(
  context: Context,
  workspaceId: string,
  endpointUrl: string,
): Promise<void> {
  const server = await createServer(context.platform, workspaceId, endpointUrl);
  context.workspaceRepository.updateWorkspace(workspaceId, (document) => ({
    ...document,
    servers: [server],
  }));

  const client = createOpcUaClient(context.platform);
  const connectionEnd = new AbortController();
  try {
    const info = await client.connect({
      endpointUrl,
      networkInterface: null,
      securityPolicy: 'None',
      messageMode: 'None',
      applicationCredentials: null,
      userIdentity: { authType: 'anonymous' },
      allowUnencryptedPassword: false,
      isServerTrusted: () => true,
      onConnectionLost: () => connectionEnd.abort(),
    });
    const session = createServerSession(server.id, client, info, connectionEnd.signal);
    await addTree(context, workspaceId, session);
    await addCompanionDashboards(context, workspaceId, session);
  } finally {
    await client.disconnect();
  }
}
