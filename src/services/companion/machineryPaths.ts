import type { RelativePath } from './findNodes';

const BUILDING_BLOCK_PARENTS: RelativePath[] = [[], ['machinery:MachineryBuildingBlocks']];

/** Returns the locations that OPC 40001-1 allows for `path`, which starts at a building block. */
export function getBuildingBlockPaths(...path: RelativePath): RelativePath[] {
  return BUILDING_BLOCK_PARENTS.map((parentPath) => [...parentPath, ...path]);
}

/** A state machine may also be below Monitoring/Status. */
export function getStateMachinePaths(browseName: RelativePath[number]): RelativePath[] {
  return [
    ...getBuildingBlockPaths(browseName),
    ...getBuildingBlockPaths('machinery:Monitoring', 'machinery:Status', browseName),
  ];
}
