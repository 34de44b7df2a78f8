import { readFileSync } from 'node:fs';

import { XMLParser } from 'fast-xml-parser';

import { BuiltInType } from '@/opcua/builtInTypes';

export interface Field {
  name: string;
  /** The name of a built-in type or a structure. An enumeration is replaced by its integer type. */
  typeName: string;
  enumerationName: string | null;
  isArray: boolean;
}

export interface Structure {
  name: string;
  fields: Field[];
}

interface XmlStructure {
  Name: string;
  Field?: { Name: string; TypeName: string; LengthField?: string }[];
}

interface XmlEnumeration {
  Name: string;
  LengthInBits: string;
  IsOptionSet?: string;
  EnumeratedValue: { Name: string; Value: string }[];
}

const REPEATED_ELEMENTS = ['StructuredType', 'EnumeratedType', 'Field', 'EnumeratedValue'];

/** These precede the fields of every service and are handled once, in serviceMessages.ts. */
const HEADER_TYPE_NAMES = ['RequestHeader', 'ResponseHeader'];

export function isBuiltInType(typeName: string): boolean {
  return typeName in BuiltInType;
}

function getIntegerTypeName(enumeration: XmlEnumeration): string {
  if (enumeration.IsOptionSet !== 'true') return 'Int32';
  return enumeration.LengthInBits === '8' ? 'Byte' : `UInt${enumeration.LengthInBits}`;
}

/** The standard's OPC Binary type dictionary, Opc.Ua.Types.bsd. */
export class Schema {
  private readonly structures: XmlStructure[];
  private readonly enumerations: XmlEnumeration[];

  constructor(schemaPath: string) {
    const parser = new XMLParser({
      ignoreAttributes: false,
      attributeNamePrefix: '',
      removeNSPrefix: true,
      isArray: (elementName) => REPEATED_ELEMENTS.includes(elementName),
    });
    const dictionary = parser.parse(readFileSync(schemaPath, 'utf8')).TypeDictionary;
    this.structures = dictionary.StructuredType;
    this.enumerations = dictionary.EnumeratedType;
  }

  getEnumerationValues(name: string): { name: string; value: number }[] {
    const enumeration = this.enumerations.find(({ Name }) => Name === name);
    if (!enumeration) throw new Error(`enumeration ${name} is not in the schema`);
    return enumeration.EnumeratedValue.map(({ Name, Value }) => ({
      name: Name,
      value: Number(Value),
    }));
  }

  getStructure(name: string): Structure {
    const structure = this.structures.find(({ Name }) => Name === name);
    if (!structure) throw new Error(`structure ${name} is not in the schema`);
    const xmlFields = structure.Field ?? [];
    const fields = xmlFields
      .filter(({ Name }) => !xmlFields.some(({ LengthField }) => LengthField === Name))
      .map(({ Name, TypeName, LengthField }): Field => {
        const typeName = TypeName.replace(/^\w+:/, '');
        const enumeration = this.enumerations.find((candidate) => candidate.Name === typeName);
        return {
          name: Name,
          typeName: enumeration ? getIntegerTypeName(enumeration) : typeName,
          enumerationName: enumeration?.Name ?? null,
          isArray: LengthField !== undefined,
        };
      });
    return { name, fields: fields.filter(({ typeName }) => !HEADER_TYPE_NAMES.includes(typeName)) };
  }

  /** Returns the named structures and those that they contain, sorted by name. */
  collectStructures(rootNames: readonly string[]): Structure[] {
    const names = new Set(rootNames);
    for (const name of names) {
      for (const { typeName } of this.getStructure(name).fields) {
        if (!isBuiltInType(typeName)) names.add(typeName);
      }
    }
    return [...names].sort().map((name) => this.getStructure(name));
  }
}
