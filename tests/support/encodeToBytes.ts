import { BinaryWriter, type Encoder } from '@/opcua/encoding/BinaryWriter';

export function encodeToBytes<Value>(encodeValue: Encoder<Value>, value: Value): Uint8Array {
  const writer = new BinaryWriter();
  encodeValue(writer, value);
  return writer.toBytes();
}
