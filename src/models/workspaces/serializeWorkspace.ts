import { UserError } from '@/lib/UserError';
import { type WorkspaceDocument, workspaceDocumentSchema } from '@/models/records/workspace';

/** Android cannot read an AsyncStorage row that exceeds its 2 MiB cursor window. */
const MAX_WORKSPACE_BYTE_LENGTH = 1_900_000;

/**
 * Returns the JSON text to store. Throws for a document that the next start could not load: a
 * `UserError` when it is too large, and a `ZodError` when it violates the schema.
 */
export function serializeWorkspace(document: WorkspaceDocument): string {
  const text = JSON.stringify(workspaceDocumentSchema.parse(document));
  if (new TextEncoder().encode(text).length > MAX_WORKSPACE_BYTE_LENGTH) {
    throw new UserError(
      `A workspace holds at most ${MAX_WORKSPACE_BYTE_LENGTH / 1e6} MB, about 5,000 tags. ` +
        'Split it into several workspaces.',
    );
  }
  return text;
}
