import type { ServerSession } from '@/models/connection/ServerSession';
import type { CompanionSpec } from '@/models/dashboards/companionSpecs';
import type { NodeId } from '@/opcua/builtInTypes';
import { NodeIds } from '@/opcua/generated/NodeIds';
import { getNamespaceIndex } from '@/opcua/nodeId';
import { NodeClass, type Reference } from '@/opcua/serviceTypes';

import { browseTargets, findNodes } from './findNodes';
import { getBuildingBlockPaths } from './machineryPaths';
import { findNamespaceIndex, getSpecNodeId } from './namespaces';

type CandidateNode = Pick<Reference, 'nodeId' | 'nodeClass' | 'typeDefinitionId'>;

/** The numeric identifiers of the types that mark equipment, in the namespace of each spec. */
const MARKER_TYPE_IDS: Record<CompanionSpec, number[]> = {
  // PackMLBaseObjectType and the three state machine types (OPC 30050).
  packml: [6, 3, 2, 1],
  // MotionDeviceSystemType (OPC 40010-1).
  robotics: [1002],
  // MachineryItemIdentificationType. The item itself has no type (OPC 40001-1 §6.3).
  machinery: [1004],
};
const COMPANION_SPECS = Object.keys(MARKER_TYPE_IDS) as CompanionSpec[];
const MACHINES_FOLDER_ID = 1001;
/** Ends the search in a cyclic type hierarchy. */
const MAX_TYPE_DEPTH = 16;

/** Maps each of `nodeIds` to the target of its first reference that matches `filter`. */
async function followReferences(
  session: ServerSession,
  nodeIds: readonly NodeId[],
  filter: { referenceTypeId: NodeId; isInverse?: boolean },
): Promise<Map<NodeId | undefined, NodeId | undefined>> {
  const uniqueIds = [...new Set(nodeIds)];
  const references = await browseTargets(
    session,
    uniqueIds.map((nodeId) => ({ nodeId, ...filter })),
  );
  return new Map(uniqueIds.map((nodeId, index) => [nodeId, references[index]?.[0]?.nodeId]));
}

function findMarkedSpec(session: ServerSession, typeId: NodeId): CompanionSpec | undefined {
  return COMPANION_SPECS.find((spec) =>
    MARKER_TYPE_IDS[spec].some((identifier) => getSpecNodeId(session, spec, identifier) === typeId),
  );
}

/**
 * Maps each of `typeIds` that is or derives from a marker type to its spec, with one request for
 * each level. Only the inverse HasSubtype reference is mandatory (OPC 10000-3 §5.3.3.3).
 */
async function classifyTypes(
  session: ServerSession,
  typeIds: Iterable<NodeId | null | undefined>,
  depth = 0,
): Promise<Map<NodeId | null | undefined, CompanionSpec | undefined>> {
  const candidateIds = [...new Set(typeIds)].flatMap((typeId) =>
    typeId && getNamespaceIndex(typeId) !== 0 ? typeId : [],
  );
  if (candidateIds.length === 0 || depth === MAX_TYPE_DEPTH) return new Map();

  const supertypeIds = await followReferences(
    session,
    candidateIds.filter((typeId) => !findMarkedSpec(session, typeId)),
    { referenceTypeId: NodeIds.HasSubtype, isInverse: true },
  );
  const supertypeSpecs = await classifyTypes(session, supertypeIds.values(), depth + 1);
  return new Map(
    candidateIds.map((typeId) => [
      typeId,
      findMarkedSpec(session, typeId) ?? supertypeSpecs.get(supertypeIds.get(typeId)),
    ]),
  );
}

/** Returns the objects that are in the Machines folder or have a Machinery identification. */
async function findMachineryItems(
  session: ServerSession,
  objectIds: readonly NodeId[],
): Promise<Set<NodeId>> {
  const machinesFolderId = getSpecNodeId(session, 'machinery', MACHINES_FOLDER_ID);
  if (machinesFolderId === undefined) return new Set();

  const paths = getBuildingBlockPaths('di:Identification');
  const [[machines = []], identificationIds] = await Promise.all([
    browseTargets(session, [{ nodeId: machinesFolderId }]),
    findNodes(
      session,
      objectIds.map((parentId) => ({ parentId, paths })),
    ),
  ]);
  const typeIds = await followReferences(
    session,
    identificationIds.filter((nodeId) => nodeId !== undefined),
    { referenceTypeId: NodeIds.HasTypeDefinition },
  );
  const typeSpecs = await classifyTypes(session, typeIds.values());
  const identifiedIds = objectIds.filter(
    (_, index) => typeSpecs.get(typeIds.get(identificationIds[index])) === 'machinery',
  );
  return new Set([...machines.map((machine) => machine.nodeId), ...identifiedIds]);
}

/**
 * Returns the companion specs of each of `nodes` that has any. The number of requests depends on
 * the depth of the type hierarchy, not on the number of nodes.
 */
export async function detectCompanionSpecs(
  session: ServerSession,
  nodes: readonly CandidateNode[],
): Promise<Map<NodeId, CompanionSpec[]>> {
  const specsByNodeId = new Map<NodeId, CompanionSpec[]>();
  const objects = nodes.filter((node) => node.nodeClass === NodeClass.Object);
  const hasSpecNamespace = COMPANION_SPECS.some((spec) => findNamespaceIndex(session, spec) >= 0);
  if (objects.length === 0 || !hasSpecNamespace) return specsByNodeId;

  const typeIds = objects.map((object) => object.typeDefinitionId);
  const objectIds = objects.map((object) => object.nodeId);
  const [typeSpecs, machineryItemIds] = await Promise.all([
    classifyTypes(session, typeIds),
    findMachineryItems(session, objectIds),
  ]);
  for (const { nodeId, typeDefinitionId } of objects) {
    const specs = COMPANION_SPECS.filter((spec) =>
      spec === 'machinery'
        ? machineryItemIds.has(nodeId)
        : typeSpecs.get(typeDefinitionId) === spec,
    );
    if (specs.length > 0) specsByNodeId.set(nodeId, specs);
  }
  return specsByNodeId;
}
