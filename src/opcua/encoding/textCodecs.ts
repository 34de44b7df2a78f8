import type { LocalizedText, QualifiedName } from '../builtInTypes';
import type { BinaryReader } from './BinaryReader';
import type { BinaryWriter } from './BinaryWriter';

// The encoding mask of a LocalizedText (OPC 10000-6 §5.2.2.14).
const HAS_LOCALE = 0x01;
const HAS_TEXT = 0x02;

/** OPC 10000-6 §5.2.2.13. */
export function decodeQualifiedName(reader: BinaryReader): QualifiedName {
  return { namespaceIndex: reader.readUInt16(), name: reader.readString() ?? '' };
}

/** An empty name is encoded as null, which is how a request omits a QualifiedName. */
export function encodeQualifiedName(writer: BinaryWriter, value: QualifiedName): void {
  writer.writeUInt16(value.namespaceIndex);
  writer.writeString(value.name === '' ? null : value.name);
}

export function decodeLocalizedText(reader: BinaryReader): LocalizedText {
  const mask = reader.readByte();
  return {
    locale: mask & HAS_LOCALE ? reader.readString() : null,
    text: mask & HAS_TEXT ? reader.readString() : null,
  };
}

/**
 * Returns the text of a LocalizedText, or `null` if it repeats the name whose bytes start at
 * `nameOffset`. Most display names repeat the BrowseName, and comparing costs less than decoding.
 */
export function decodeDistinctText(
  reader: BinaryReader,
  nameOffset: number,
  nameByteCount: number,
): string | null {
  const mask = reader.readByte();
  if (mask & HAS_LOCALE) reader.readByteString();
  return mask & HAS_TEXT && !reader.skipRepeatedString(nameOffset, nameByteCount)
    ? reader.readString()
    : null;
}

export function encodeLocalizedText(writer: BinaryWriter, { locale, text }: LocalizedText): void {
  writer.writeByte((locale === null ? 0 : HAS_LOCALE) | (text === null ? 0 : HAS_TEXT));
  if (locale !== null) writer.writeString(locale);
  if (text !== null) writer.writeString(text);
}
