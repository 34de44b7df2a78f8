import { type Field, isBuiltInType, type Schema, type Structure } from './Schema';

/** The TypeScript type of each built-in type that is a method of the reader and the writer. */
const PRIMITIVE_TYPES: Record<string, string> = {
  Boolean: 'boolean',
  SByte: 'number',
  Byte: 'number',
  Int16: 'number',
  UInt16: 'number',
  Int32: 'number',
  UInt32: 'number',
  Int64: 'bigint',
  UInt64: 'bigint',
  Float: 'number',
  Double: 'number',
  String: 'string | null',
  DateTime: 'number',
  Guid: 'string',
  ByteString: 'Uint8Array | null',
};

/** The modules in src/opcua/encoding with the codecs of the other built-in types. */
const CODEC_MODULES: Record<string, string[]> = {
  diagnosticInfoCodec: ['DiagnosticInfo'],
  extensionObject: ['ExtensionObject'],
  nodeIdCodec: ['ExpandedNodeId', 'NodeId'],
  textCodecs: ['LocalizedText', 'QualifiedName'],
  variantCodec: ['DataValue', 'Variant'],
};

function getPropertyName({ name }: Field): string {
  return name.charAt(0).toLowerCase() + name.slice(1);
}

/** Returns the suffix of the reader's and writer's methods, or `null` if they have none. */
function getMethodSuffix({ typeName }: Field): string | null {
  if (typeName === 'StatusCode') return 'UInt32';
  return typeName in PRIMITIVE_TYPES ? typeName : null;
}

function getFieldTypeNames(structures: Structure[]): string[] {
  const typeNames = structures.flatMap(({ fields }) => fields.map(({ typeName }) => typeName));
  return [...new Set(typeNames)].sort();
}

function renderProperty(field: Field): string {
  const type = PRIMITIVE_TYPES[field.typeName] ?? field.typeName;
  const comment = field.enumerationName ? `/** A value of ${field.enumerationName}. */\n` : '';
  return `${comment}${getPropertyName(field)}: ${field.isArray ? `(${type})[]` : type};`;
}

function renderInterface({ name, fields }: Structure): string {
  if (fields.length === 0) return `export type ${name} = Record<string, never>;`;
  return `export interface ${name} {\n${fields.map(renderProperty).join('\n')}\n}`;
}

export function renderTypes(schema: Schema, rootNames: string[]): string[] {
  const structures = schema.collectStructures(rootNames);
  const importedNames = getFieldTypeNames(structures).filter(
    (typeName) => isBuiltInType(typeName) && !(typeName in PRIMITIVE_TYPES),
  );
  return [
    `import type { ${importedNames} } from '../builtInTypes';`,
    ...structures.map(renderInterface),
  ];
}

function renderCodecImports(structures: Structure[], verb: string, className: string): string {
  const fieldTypeNames = getFieldTypeNames(structures);
  const codecImports = Object.entries(CODEC_MODULES).flatMap(([moduleName, typeNames]) => {
    const functionNames = typeNames
      .filter((typeName) => fieldTypeNames.includes(typeName))
      .map((typeName) => verb + typeName);
    if (functionNames.length === 0) return [];
    return `import { ${functionNames} } from '../encoding/${moduleName}';`;
  });
  return [
    `import type { ${structures.map(({ name }) => name)} } from './types';`,
    `import type { ${className} } from '../encoding/${className}';`,
    ...codecImports,
  ].join('\n');
}

function renderFieldDecoder(field: Field): string {
  const suffix = getMethodSuffix(field);
  if (suffix === null) {
    const decoderName = `decode${field.typeName}`;
    return field.isArray ? `reader.readArray(${decoderName})` : `${decoderName}(reader)`;
  }
  const call = `reader.read${suffix}()`;
  return field.isArray ? `reader.readArray(() => ${call})` : call;
}

function renderFieldEncoder(field: Field): string {
  const suffix = getMethodSuffix(field);
  const value = `value.${getPropertyName(field)}`;
  if (suffix === null) {
    const encoderName = `encode${field.typeName}`;
    return field.isArray
      ? `writer.writeArray(${value}, ${encoderName});`
      : `${encoderName}(writer, ${value});`;
  }
  return field.isArray
    ? `writer.writeArray(${value}, (_, element) => writer.write${suffix}(element));`
    : `writer.write${suffix}(${value});`;
}

export function renderDecoders(schema: Schema, rootNames: string[]): string[] {
  const structures = schema.collectStructures(rootNames);
  const functions = structures.map(({ name, fields }) => {
    const modifier = rootNames.includes(name) ? 'export' : '';
    const properties = fields.map(
      (field) => `${getPropertyName(field)}: ${renderFieldDecoder(field)}`,
    );
    return `${modifier} function decode${name}(reader: BinaryReader): ${name} {
      return {\n${properties}};
    }`;
  });
  return [renderCodecImports(structures, 'decode', 'BinaryReader'), ...functions];
}

export function renderEncoders(schema: Schema, rootNames: string[]): string[] {
  const structures = schema.collectStructures(rootNames);
  const functions = structures.map(({ name, fields }) => {
    const modifier = rootNames.includes(name) ? 'export' : '';
    return `${modifier} function encode${name}(writer: BinaryWriter, value: ${name}): void {
      ${fields.map(renderFieldEncoder).join('\n')}
    }`;
  });
  return [renderCodecImports(structures, 'encode', 'BinaryWriter'), ...functions];
}
