import {
  DataTypeIds,
  MethodIds,
  ObjectIds,
  ObjectTypeIds,
  ReferenceTypeIds,
  StatusCode,
  StatusCodes,
  VariableIds,
  VariableTypeIds,
} from 'node-opcua';

import type { Schema } from './Schema';

const NUMERIC_IDS: Record<string, unknown> = {
  ...DataTypeIds,
  ...MethodIds,
  ...ObjectIds,
  ...ObjectTypeIds,
  ...ReferenceTypeIds,
  ...VariableIds,
  ...VariableTypeIds,
};

function getEncodingName(structureName: string): string {
  return `${structureName}_Encoding_DefaultBinary`;
}

function renderNodeId(symbolicName: string): string {
  const numericId = NUMERIC_IDS[symbolicName];
  if (typeof numericId !== 'number') throw new Error(`symbolicName ${symbolicName} is unknown`);
  return `'i=${numericId}'`;
}

export function renderNodeIds(symbolicNames: string[]): string[] {
  const properties = symbolicNames.map((name) => `${name}: ${renderNodeId(name)}`);
  return [`export const NodeIds = {${properties}} as const;`];
}

export function renderStatusCodes(): string[] {
  const properties = Object.entries(StatusCodes)
    // node-opcua adds entries of its own, which combine a standard code with flags.
    .filter(([name, status]) => status instanceof StatusCode && status.name === name)
    .sort(([, left], [, right]) => left.value - right.value)
    .map(([name, { value }]) => `${name}: 0x${value.toString(16).padStart(8, '0')}`);
  return [`export const StatusCodes = {${properties}} as const;`];
}

export function renderEnumerations(schema: Schema, enumerationNames: string[]): string[] {
  return enumerationNames.map((enumerationName) => {
    const properties = schema
      .getEnumerationValues(enumerationName)
      .map(({ name, value }) => `${name}: ${value}`);
    return `export const ${enumerationName} = {\n${properties}} as const;`;
  });
}

export function renderServices(serviceNames: string[]): string[] {
  const imports = [
    `import { ${serviceNames.map((name) => `decode${name}Response`)} } from './decoders';`,
    `import { ${serviceNames.map((name) => `encode${name}Request`)} } from './encoders';`,
    `import type { ${serviceNames.map((name) => `${name}Request, ${name}Response`)} } from './types';`,
    `import type { ServiceCodec } from '../encoding/ServiceCodec';`,
  ];
  const services = serviceNames.map(
    (name) => `export const ${name}Service: ServiceCodec<${name}Request, ${name}Response> = {
      name: '${name}',
      requestEncodingId: ${renderNodeId(getEncodingName(`${name}Request`))},
      responseEncodingId: ${renderNodeId(getEncodingName(`${name}Response`))},
      encodeRequest: encode${name}Request,
      decodeResponse: decode${name}Response,
    };`,
  );
  return [imports.join('\n'), ...services];
}

export function renderStandardStructures(schema: Schema, structureNames: string[]): string[] {
  const structures = structureNames.map((structureName) => {
    const fields = schema
      .getStructure(structureName)
      .fields.map(
        ({ name, typeName, isArray }) =>
          `{ name: '${name}', dataType: ${renderNodeId(typeName)}, valueRank: ${isArray ? 1 : -1}, isOptional: false }`,
      );
    return `{
      name: '${structureName}',
      dataTypeId: ${renderNodeId(structureName)},
      defaultEncodingId: ${renderNodeId(getEncodingName(structureName))},
      fields: [${fields}],
    }`;
  });
  return [`export const STANDARD_STRUCTURES = [${structures}];`];
}
