import type { ServerSession } from '@/models/connection/ServerSession';
import { type BrowsedNode, listAncestors } from '@/models/nodes/BrowsedNode';
import { type Branch, getBranchKey } from '@/models/nodes/treeRows';
import type { NodeId } from '@/opcua/builtInTypes';
import { NodeClass } from '@/opcua/serviceTypes';
import { detectCompanionSpecs } from '@/services/companion/detectCompanionSpecs';
import { createNodeTreeStore, type NodeTreeState } from '@/stores/nodeTreeStore';

import { browseBranches } from './browseBranches';
import { readVariableAttributes } from './readVariableDetails';

/** The number of siblings whose attributes are read together. */
export const ATTRIBUTE_PAGE_SIZE = 100;

const LOADING_BRANCH: Branch = { isLoading: true, children: [], errorMessage: null };

function listChildren(branches: ReadonlyMap<string, Branch>): BrowsedNode[] {
  return [...branches.values()].flatMap(({ children }) => children);
}

function isVariable({ nodeClass }: BrowsedNode): boolean {
  return nodeClass === NodeClass.Variable;
}

function updateKeys(
  keys: ReadonlySet<string>,
  nodes: readonly BrowsedNode[],
  isIncluded: boolean,
): Set<string> {
  const nextKeys = new Set(keys);
  for (const { key } of nodes) {
    if (isIncluded) nextKeys.add(key);
    else nextKeys.delete(key);
  }
  return nextKeys;
}

/** The lazily loaded address space of one server, for one screen or sheet. No method rejects. */
export class NodeTree {
  readonly store = createNodeTreeStore();

  private loadCount = 0;
  /** The latest Browse of each expanded node, by key. */
  private readonly branchLoads = new Map<string, Promise<void>>();
  private requestedAttributeIds = new Set<NodeId>();

  /**
   * Loads the Objects folder and every branch that was loaded before, with one call for each level.
   * The result replaces the previous nodes at once, so the tree never mixes two sessions.
   */
  async loadTree(session: ServerSession): Promise<void> {
    const loadNumber = ++this.loadCount;
    const branches = new Map<string, Branch>();
    let parents: (BrowsedNode | null)[] = [null];
    while (parents.length > 0) {
      const level = await browseBranches(session, parents);
      if (loadNumber !== this.loadCount) return;
      level.forEach((branch, key) => branches.set(key, branch));
      const previousBranches = this.store.getState().branches;
      parents = listChildren(level).filter(({ key }) => previousBranches.has(key));
    }
    this.requestedAttributeIds = new Set();
    this.store.setState({
      session,
      branches,
      attributesByNodeId: new Map(),
      specsByNodeId: new Map(),
    });
    void this.loadCompanionSpecs(session, listChildren(branches));
  }

  /** Resolves when the branch is loaded. Also repeats a Browse that has failed. */
  async expandNode(node: BrowsedNode): Promise<void> {
    const { session, branches, expandedKeys } = this.store.getState();
    this.store.setState({ expandedKeys: updateKeys(expandedKeys, [node], true) });
    if (session && branches.get(node.key)?.errorMessage !== null) {
      this.branchLoads.set(node.key, this.loadBranch(session, node));
    }
    await this.branchLoads.get(node.key);
  }

  collapseNode(node: BrowsedNode): void {
    this.store.setState((state) => ({
      expandedKeys: updateKeys(state.expandedKeys, [node], false),
    }));
  }

  async expandAncestors(node: BrowsedNode): Promise<void> {
    await Promise.all(listAncestors(node).map((ancestor) => this.expandNode(ancestor)));
  }

  setSelected(nodes: readonly BrowsedNode[], isSelected: boolean): void {
    this.store.setState((state) => ({
      selectedKeys: updateKeys(state.selectedKeys, nodes, isSelected),
    }));
  }

  /** Expands `parent`, selects the variables directly below it, and returns their number. */
  async selectChildVariables(parent: BrowsedNode): Promise<number> {
    await this.expandNode(parent);
    const variables = this.getChildren(parent).filter(isVariable);
    this.setSelected(variables, true);
    return variables.length;
  }

  /**
   * Reads the attributes of the page of siblings that contains the variable `node`, once. Rows call
   * this as they are rendered, so the cost of expanding a folder does not depend on its size.
   */
  async loadAttributes(node: BrowsedNode): Promise<void> {
    const { session } = this.store.getState();
    const requestedIds = this.requestedAttributeIds;
    if (!session || !isVariable(node) || requestedIds.has(node.nodeId)) return;

    const nodeIds = this.getSiblingPage(node).map(({ nodeId }) => nodeId);
    for (const nodeId of nodeIds) requestedIds.add(nodeId);
    try {
      const attributeList = await readVariableAttributes(session, nodeIds);
      const entries = nodeIds.map((nodeId, index) => [nodeId, attributeList[index]] as const);
      this.updateState(session, (state) => ({
        attributesByNodeId: new Map([...state.attributesByNodeId, ...entries]),
      }));
    } catch {
      // The next row of this page that is rendered repeats the request.
      for (const nodeId of nodeIds) requestedIds.delete(nodeId);
    }
  }

  private async loadBranch(session: ServerSession, node: BrowsedNode): Promise<void> {
    this.updateState(session, (state) => ({
      branches: new Map(state.branches).set(node.key, LOADING_BRANCH),
    }));
    const loadedBranches = await browseBranches(session, [node]);
    this.updateState(session, (state) => ({
      branches: new Map([...state.branches, ...loadedBranches]),
    }));
    void this.loadCompanionSpecs(session, listChildren(loadedBranches));
  }

  private getChildren(parent: BrowsedNode | null): readonly BrowsedNode[] {
    return this.store.getState().branches.get(getBranchKey(parent))?.children ?? [];
  }

  private getSiblingPage(node: BrowsedNode): BrowsedNode[] {
    const siblings = this.getChildren(node.parent);
    const nodeIndex = Math.max(siblings.indexOf(node), 0);
    const startIndex = nodeIndex - (nodeIndex % ATTRIBUTE_PAGE_SIZE);
    return siblings.slice(startIndex, startIndex + ATTRIBUTE_PAGE_SIZE).filter(isVariable);
  }

  private async loadCompanionSpecs(session: ServerSession, nodes: BrowsedNode[]): Promise<void> {
    // A failed detection only omits the badges, until the tree is loaded again.
    const specsByNodeId = await detectCompanionSpecs(session, nodes).catch(() => []);
    this.updateState(session, (state) => ({
      specsByNodeId: new Map([...state.specsByNodeId, ...specsByNodeId]),
    }));
  }

  /** Drops a result that arrives after the tree has moved to another session. */
  private updateState(
    session: ServerSession,
    getChanges: (state: NodeTreeState) => Partial<NodeTreeState>,
  ): void {
    if (this.store.getState().session === session) this.store.setState(getChanges);
  }
}
