import type { FieldNode } from '@/opcua/dataTypes/fieldTree';

/** Returns the tree as plain objects and arrays. An undecoded node becomes its reason. */
export function simplifyFieldTree(node: FieldNode): unknown {
  switch (node.kind) {
    case 'scalar':
      return node.enumName ?? node.value;
    case 'array':
      return node.elements.map(simplifyFieldTree);
    case 'structure':
      return Object.fromEntries(
        node.fields.map((field) => [field.name, simplifyFieldTree(field.node)]),
      );
    case 'undecoded':
      return node.reason;
  }
}
