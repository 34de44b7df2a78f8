import { formatCount } from '@/lib/formatCount';
import type { ArrayNode, FieldNode, StructureNode } from '@/opcua/dataTypes/fieldTree';

export type ContainerNode = ArrayNode | StructureNode;

/** Returns the subscripts of a flat `elementIndex`, such as `[1, 2]`. The last varies fastest. */
export function formatElementIndex(elementIndex: number, arrayDimensions?: number[]): string {
  const subscripts: number[] = [];
  let remainingIndex = elementIndex;
  for (const length of arrayDimensions?.slice(1).reverse() ?? []) {
    subscripts.unshift(remainingIndex % length);
    remainingIndex = Math.floor(remainingIndex / length);
  }
  return `[${[remainingIndex, ...subscripts].join(', ')}]`;
}

export function countChildren(node: ContainerNode): number {
  return node.kind === 'array' ? node.elements.length : node.fields.length;
}

export function listChildren(
  node: ContainerNode,
  maxCount: number,
): { name: string; node: FieldNode }[] {
  if (node.kind === 'structure') return node.fields.slice(0, maxCount);
  return node.elements.slice(0, maxCount).map((element, index) => ({
    name: formatElementIndex(index, node.arrayDimensions),
    node: element,
  }));
}

/** Returns the type of a structure or the size of an array. */
export function describeContainer(node: ContainerNode): string {
  if (node.kind === 'structure') return node.typeName;
  return node.arrayDimensions
    ? `${node.arrayDimensions.join(' × ')} elements`
    : formatCount(node.elements.length, 'element');
}
