import { createFileName } from '@/lib/createFileName';
import { createUniqueName } from '@/lib/createUniqueName';
import { UserError } from '@/lib/UserError';
import type { WorkspaceDocument } from '@/models/records/workspace';
import { copyWorkspace } from '@/models/workspaces/copyWorkspace';
import { getSecretRefs, replaceSecretRefs } from '@/models/workspaces/secretRefs';
import {
  formatWorkspaceFile,
  MAX_WORKSPACE_FILE_BYTE_LENGTH,
  parseWorkspaceFile,
} from '@/models/workspaces/workspaceFile';
import { FileSizeError } from '@/platform/files';
import type { Platform } from '@/platform/Platform';
import type { WorkspaceRepository } from '@/services/storage/WorkspaceRepository';

interface Context {
  platform: Platform;
  workspaceRepository: WorkspaceRepository;
}

function addWorkspaceCopy(
  { platform, workspaceRepository }: Context,
  document: WorkspaceDocument,
): WorkspaceDocument {
  const existingNames = workspaceRepository.store
    .getState()
    .documents.map(({ workspace }) => workspace.name);
  const name = createUniqueName(document.workspace.name, existingNames);
  const copy = copyWorkspace(document, name, () => platform.crypto.createUuid());
  workspaceRepository.addWorkspace(copy);
  return copy;
}

/** Adds a copy of `document` that has its own copy of each secret. */
export async function duplicateWorkspace(
  context: Context,
  document: WorkspaceDocument,
): Promise<void> {
  const { secrets, crypto } = context.platform;
  const newRefs = new Map<string, string>();
  try {
    for (const secretRef of getSecretRefs(document)) {
      const secret = await secrets.getSecret(secretRef);
      // A missing secret keeps a reference too: without one, a source would accept unsigned data.
      const newRef = crypto.createUuid();
      newRefs.set(secretRef, newRef);
      if (secret !== null) {
        await secrets.setSecret(newRef, secret);
      }
    }
    addWorkspaceCopy(context, replaceSecretRefs(document, newRefs));
  } catch (error) {
    await Promise.allSettled([...newRefs.values()].map((newRef) => secrets.deleteSecret(newRef)));
    throw error;
  }
}

export function exportWorkspace({ platform }: Context, document: WorkspaceDocument): Promise<void> {
  return platform.files.shareFile({
    fileName: createFileName(document.workspace.name, 'panelprobe.json'),
    mimeType: 'application/json',
    content: formatWorkspaceFile(document),
  });
}

function decodeFileText(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new UserError('The file is not UTF-8 text. Save it as UTF-8, or export it again.');
  }
}

/**
 * Adds the workspace in a file that the user picks. Resolves to `null` when the user cancels, and
 * rejects with a `UserError`, having changed nothing, when the file is refused.
 */
export async function importWorkspace(context: Context): Promise<WorkspaceDocument | null> {
  const { crypto, files } = context.platform;
  try {
    const file = await files.pickFile(MAX_WORKSPACE_FILE_BYTE_LENGTH);
    if (!file) {
      return null;
    }
    const document = parseWorkspaceFile(decodeFileText(file.bytes), () => crypto.createUuid());
    return addWorkspaceCopy(context, document);
  } catch (error) {
    if (error instanceof FileSizeError) {
      const limitMb = MAX_WORKSPACE_FILE_BYTE_LENGTH / 1e6;
      throw new UserError(`The file is too large. A workspace file has at most ${limitMb} MB.`);
    }
    throw error;
  }
}
