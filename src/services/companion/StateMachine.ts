import type { ServerSession } from '@/models/connection/ServerSession';
import { BuiltInType, type NodeId, type QualifiedName } from '@/opcua/builtInTypes';
import { isBadStatus } from '@/opcua/statusCodes';
import { readAttributes } from '@/services/nodes/readAttributes';
import type { NodeSample } from '@/stores/nodeWidgetStore';

import { findNodes, type RelativePath } from './findNodes';
import { formatDetail } from './formatDetail';
import type { PolledValues } from './MachineReader';
import { getSpecNodeId, type NamespaceName } from './namespaces';

/** The states of a specification. */
export interface StateTable {
  namespaceName: NamespaceName;
  /** The numeric identifier of each state, by the name that users see. */
  stateIds: Record<string, number>;
}

function normalizeName(name: string): string {
  return name.replace(/[\s_]/g, '').toLowerCase();
}

/** Names the current state of a finite state machine (OPC 10000-16 §4.4) in one session. */
export class StateMachine {
  private readonly browseNames = new Map<NodeId, string | undefined>();

  constructor(
    private readonly session: ServerSession,
    private readonly table: StateTable,
    /** The CurrentState variable and, when it exists, its Id property. */
    readonly nodeIds: NodeId[],
  ) {}

  /** The sample has no `valueName` when the state is unreadable. */
  async createSample(values: PolledValues): Promise<NodeSample | null> {
    const [textValue, idValue] = this.nodeIds.map((nodeId) => values.get(nodeId));
    const hasId = idValue?.builtInType === BuiltInType.NodeId && !isBadStatus(idValue.statusCode);
    if (!textValue) return null;
    if (isBadStatus(textValue.statusCode)) return { dataValue: textValue };

    // The text is the last resort, because the server localizes it.
    const text = formatDetail(textValue);
    const nameById = hasId ? await this.findNameById(idValue.value as NodeId) : undefined;
    return { dataValue: textValue, valueName: nameById ?? this.findStandardName(text) ?? text };
  }

  private async findNameById(stateId: NodeId): Promise<string | undefined> {
    const { namespaceName, stateIds } = this.table;
    const entry = Object.entries(stateIds).find(
      ([, identifier]) => getSpecNodeId(this.session, namespaceName, identifier) === stateId,
    );
    return entry?.[0] ?? this.findStandardName(await this.readBrowseName(stateId));
  }

  private findStandardName(name = ''): string | undefined {
    return Object.keys(this.table.stateIds).find(
      (standardName) => normalizeName(standardName) === normalizeName(name),
    );
  }

  /** A vendor's subtype has its own state nodes, which keep the standard BrowseNames. */
  private async readBrowseName(nodeId: NodeId): Promise<string | undefined> {
    if (!this.browseNames.has(nodeId)) {
      const [attributes] = await readAttributes(this.session.client, [nodeId], ['BrowseName']);
      this.browseNames.set(nodeId, (attributes?.BrowseName.value as QualifiedName | null)?.name);
    }
    return this.browseNames.get(nodeId);
  }
}

/** Returns the state machine at the first of `paths` that exists below `parentId`. */
export async function findStateMachine(
  session: ServerSession,
  parentId: NodeId,
  paths: readonly RelativePath[],
  table: StateTable,
): Promise<StateMachine | undefined> {
  const [textId, idPropertyId] = await findNodes(session, [
    { parentId, paths: paths.map((path) => [...path, 'ua:CurrentState']) },
    { parentId, paths: paths.map((path) => [...path, 'ua:CurrentState', 'ua:Id']) },
  ]);
  if (textId === undefined) return undefined;
  return new StateMachine(session, table, idPropertyId ? [textId, idPropertyId] : [textId]);
}
