import {
  type FileProvider,
  FileSizeError,
  type PickedFile,
  type SharedFile,
} from '@/platform/files';

export class FakeFiles implements FileProvider {
  readonly sharedFiles: SharedFile[] = [];
  private readonly queuedFiles: PickedFile[] = [];

  /** Each `pickFile` call consumes one queued file; with an empty queue the user cancels. */
  queuePickedFile(fileName: string, content: string | Uint8Array): void {
    const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
    this.queuedFiles.push({ fileName, bytes: new Uint8Array(bytes) });
  }

  async pickFile(maxByteLength: number): Promise<PickedFile | null> {
    const file = this.queuedFiles.shift() ?? null;
    if (file && file.bytes.length > maxByteLength) {
      throw new FileSizeError(file.bytes.length, maxByteLength);
    }
    return file;
  }

  async shareFile(file: SharedFile): Promise<void> {
    this.sharedFiles.push(file);
  }
}
