import { LineNodeIds } from '../../dev/simulator/model/nodeIds';

export function getHistoryUrl(nodeId: string): string {
  return `/server/server-1/history?nodeId=${encodeURIComponent(nodeId)}`;
}

/** For a method of the filler. */
export function getMethodUrl(methodId: string): string {
  const objectId = encodeURIComponent(LineNodeIds.filler);
  return `/server/server-1/methods?objectId=${objectId}&methodId=${encodeURIComponent(methodId)}`;
}
