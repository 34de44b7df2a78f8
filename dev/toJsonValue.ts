import { base64 } from '@scure/base';

import { formatFloat } from '@/models/values/formatFloat';
import { formatValue } from '@/models/values/formatValue';
import { BuiltInType } from '@/opcua/builtInTypes';
import type { FieldNode, ScalarNode } from '@/opcua/dataTypes/fieldTree';

function toJsonScalar({ builtInType, value }: ScalarNode): unknown {
  if (value === null || typeof value === 'boolean') return value;
  if (value instanceof Uint8Array) return base64.encode(value);
  if (typeof value !== 'number' || !Number.isFinite(value)) {
    return formatValue({ builtInType, value });
  }
  if (builtInType === BuiltInType.DateTime) return new Date(value).toISOString();
  return builtInType === BuiltInType.Float ? Number(formatFloat(value)) : value;
}

/**
 * 64-bit integers, NaN and the infinities become strings, as in OPC 10000-6 §5.4.2, because a JSON
 * number cannot hold them.
 */
export function toJsonValue(node: FieldNode): unknown {
  switch (node.kind) {
    case 'scalar':
      return toJsonScalar(node);
    case 'array':
      return node.elements.map(toJsonValue);
    case 'structure':
      return Object.fromEntries(node.fields.map((field) => [field.name, toJsonValue(field.node)]));
    case 'undecoded':
      return node.body instanceof Uint8Array ? base64.encode(node.body) : node.body;
  }
}
