import type { DiagnosticInfo } from '../builtInTypes';
import type { BinaryReader } from './BinaryReader';
import type { BinaryWriter } from './BinaryWriter';

// The encoding mask (OPC 10000-6 §5.2.2.12). Locale precedes LocalizedText, unlike their bits.
const HAS_SYMBOLIC_ID = 0x01;
const HAS_NAMESPACE_URI = 0x02;
const HAS_LOCALIZED_TEXT = 0x04;
const HAS_LOCALE = 0x08;
const HAS_ADDITIONAL_INFO = 0x10;
const HAS_INNER_STATUS_CODE = 0x20;
const HAS_INNER_DIAGNOSTIC_INFO = 0x40;

export function decodeDiagnosticInfo(reader: BinaryReader): DiagnosticInfo {
  const mask = reader.readByte();
  const info: DiagnosticInfo = {};
  if (mask & HAS_SYMBOLIC_ID) info.symbolicId = reader.readInt32();
  if (mask & HAS_NAMESPACE_URI) info.namespaceUri = reader.readInt32();
  if (mask & HAS_LOCALE) info.locale = reader.readInt32();
  if (mask & HAS_LOCALIZED_TEXT) info.localizedText = reader.readInt32();
  if (mask & HAS_ADDITIONAL_INFO) info.additionalInfo = reader.readString();
  if (mask & HAS_INNER_STATUS_CODE) info.innerStatusCode = reader.readUInt32();
  if (mask & HAS_INNER_DIAGNOSTIC_INFO) {
    info.innerDiagnosticInfo = reader.readNested(decodeDiagnosticInfo);
  }
  return info;
}

export function encodeDiagnosticInfo(writer: BinaryWriter, info: DiagnosticInfo): void {
  writer.writeByte(
    (info.symbolicId === undefined ? 0 : HAS_SYMBOLIC_ID) |
      (info.namespaceUri === undefined ? 0 : HAS_NAMESPACE_URI) |
      (info.locale === undefined ? 0 : HAS_LOCALE) |
      (info.localizedText === undefined ? 0 : HAS_LOCALIZED_TEXT) |
      (info.additionalInfo === undefined ? 0 : HAS_ADDITIONAL_INFO) |
      (info.innerStatusCode === undefined ? 0 : HAS_INNER_STATUS_CODE) |
      (info.innerDiagnosticInfo === undefined ? 0 : HAS_INNER_DIAGNOSTIC_INFO),
  );
  if (info.symbolicId !== undefined) writer.writeInt32(info.symbolicId);
  if (info.namespaceUri !== undefined) writer.writeInt32(info.namespaceUri);
  if (info.locale !== undefined) writer.writeInt32(info.locale);
  if (info.localizedText !== undefined) writer.writeInt32(info.localizedText);
  if (info.additionalInfo !== undefined) writer.writeString(info.additionalInfo);
  if (info.innerStatusCode !== undefined) writer.writeUInt32(info.innerStatusCode);
  if (info.innerDiagnosticInfo !== undefined) {
    encodeDiagnosticInfo(writer, info.innerDiagnosticInfo);
  }
}
