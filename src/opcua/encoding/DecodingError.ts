/** The bytes are truncated, malformed or exceed a decoding limit. */
export class DecodingError extends Error {
  override readonly name = 'DecodingError';
}
