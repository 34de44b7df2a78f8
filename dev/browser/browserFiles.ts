import { type FileProvider, FileSizeError } from '@/platform/files';

function showFileChooser(): Promise<File | null> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.onchange = () => resolve(input.files?.[0] ?? null);
    input.oncancel = () => resolve(null);
    input.click();
  });
}

/** The browser's file chooser replaces the picker, and a download replaces the share sheet. */
export const browserFiles: FileProvider = {
  async pickFile(maxByteLength) {
    const file = await showFileChooser();
    if (!file) return null;
    if (file.size > maxByteLength) throw new FileSizeError(file.size, maxByteLength);
    return { fileName: file.name, bytes: new Uint8Array(await file.arrayBuffer()) };
  },

  async shareFile({ fileName, mimeType, content }) {
    const blobPart = typeof content === 'string' ? content : new Uint8Array(content);
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([blobPart], { type: mimeType }));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  },
};
