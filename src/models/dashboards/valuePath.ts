import type { FieldNode, ScalarNode } from '@/opcua/dataTypes/fieldTree';

/** Array indexes and structure field names, outermost first. A matrix has one flat index. */
export type ValuePath = (number | string)[];

function getChild(node: FieldNode | undefined, key: number | string): FieldNode | undefined {
  if (node?.kind === 'array' && typeof key === 'number') return node.elements[key];
  if (node?.kind === 'structure') return node.fields.find(({ name }) => name === key)?.node;
  return undefined;
}

export function findFieldNode(root: FieldNode, path: ValuePath): FieldNode | undefined {
  return path.reduce<FieldNode | undefined>(getChild, root);
}

interface ScalarElement {
  path: ValuePath;
  scalar: ScalarNode;
}

/** Returns every scalar in `node`, in the order of its encoding. */
export function listScalars(node: FieldNode, prefix: ValuePath = []): ScalarElement[] {
  switch (node.kind) {
    case 'scalar':
      return [{ path: prefix, scalar: node }];
    case 'array':
      return node.elements.flatMap((child, index) => listScalars(child, [...prefix, index]));
    case 'structure':
      return node.fields.flatMap((field) => listScalars(field.node, [...prefix, field.name]));
    case 'undecoded':
      return [];
  }
}

/** Formats `[0, 'Count']` as `[0].Count`. */
export function formatValuePath(path: ValuePath): string {
  return path.map((key) => (typeof key === 'number' ? `[${key}]` : `.${key}`)).join('');
}
