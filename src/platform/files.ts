export interface PickedFile {
  fileName: string;
  bytes: Uint8Array;
}

export interface SharedFile {
  fileName: string;
  mimeType: 'application/json' | 'text/csv' | 'application/pkix-cert';
  /** A string is written as UTF-8. */
  content: string | Uint8Array;
}

export interface FileProvider {
  /**
   * Opens the system file picker. Resolves to `null` when the user cancels. Rejects with a
   * `FileSizeError`, without reading the content, when the file exceeds `maxByteLength`.
   */
  pickFile(maxByteLength: number): Promise<PickedFile | null>;
  /** Opens the system share sheet. */
  shareFile(file: SharedFile): Promise<void>;
}

export class FileSizeError extends Error {
  override readonly name = 'FileSizeError';

  constructor(byteLength: number, maxByteLength: number) {
    super(`byteLength ${byteLength} exceeds maxByteLength ${maxByteLength}`);
  }
}
