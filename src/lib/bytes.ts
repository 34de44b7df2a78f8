export function concatBytes(parts: readonly Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(parts.reduce((byteLength, part) => byteLength + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    bytes.set(part, offset);
    offset += part.length;
  }
  return bytes;
}

/** Returns consecutive views of `bytes`, each `maxPartSize` long except the last. */
export function splitBytes(bytes: Uint8Array, maxPartSize: number): Uint8Array[] {
  return Array.from({ length: Math.ceil(bytes.length / maxPartSize) }, (_, partIndex) =>
    bytes.subarray(partIndex * maxPartSize, (partIndex + 1) * maxPartSize),
  );
}
