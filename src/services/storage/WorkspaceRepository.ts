import { getNextSortIndex } from '@/lib/sortIndex';
import { UserError } from '@/lib/UserError';
import { getFreeLimitMessage, hasProFeatures } from '@/models/freeLimits';
import {
  WORKSPACE_SCHEMA_VERSION,
  type WorkspaceDocument,
  workspaceDocumentSchema,
} from '@/models/records/workspace';
import { getSecretRefs } from '@/models/workspaces/secretRefs';
import { serializeWorkspace } from '@/models/workspaces/serializeWorkspace';
import { createWorkspaceStore } from '@/stores/workspaceStore';

import type { RecordStorage } from './RecordStorage';
import type { SettingsRepository } from './SettingsRepository';
import { getWorkspaceKey, WORKSPACE_KEY_PREFIX } from './storageKeys';

/** Returns a changed copy of `document`, sharing the records that did not change. */
export type WorkspaceUpdate = (document: WorkspaceDocument) => WorkspaceDocument;

/**
 * Holds all workspaces in memory and saves each change. A change past the size limit or a free
 * limit throws a `UserError` and has no effect.
 */
export class WorkspaceRepository {
  readonly store = createWorkspaceStore();

  constructor(
    private readonly recordStorage: RecordStorage,
    private readonly settingsRepository: SettingsRepository,
  ) {
    settingsRepository.store.subscribe((settings, previousSettings) => {
      if (settings.activeWorkspaceId !== previousSettings.activeWorkspaceId) {
        this.setDocuments(this.store.getState().documents);
      }
    });
  }

  async loadWorkspaces(): Promise<void> {
    const keys = await this.recordStorage.listKeys(WORKSPACE_KEY_PREFIX);
    const documents = await Promise.all(
      keys.map((key) =>
        this.recordStorage.readEntry(key, workspaceDocumentSchema, WORKSPACE_SCHEMA_VERSION),
      ),
    );
    this.setDocuments(
      documents
        .filter((document) => document !== null)
        .sort((left, right) => left.workspace.sortIndex - right.workspace.sortIndex),
    );
  }

  /** Appends `document` to the list of workspaces. */
  addWorkspace(document: WorkspaceDocument): void {
    const { documents } = this.store.getState();
    const sortIndex = getNextSortIndex(documents.map(({ workspace }) => workspace));
    const added = { ...document, workspace: { ...document.workspace, sortIndex } };
    this.saveDocument(undefined, added);
    this.setDocuments([...documents, added]);
  }

  /**
   * Applies `update`, and deletes the secrets that the result no longer refers to. Does nothing
   * when the workspace has been deleted.
   */
  updateWorkspace(workspaceId: string, update: WorkspaceUpdate): void {
    const previous = this.findDocument(workspaceId);
    const updated = previous && update(previous);
    if (!updated || updated === previous) {
      return;
    }
    const updatedAt = new Date().toISOString();
    const next = { ...updated, workspace: { ...updated.workspace, updatedAt } };
    this.saveDocument(previous, next);
    const { documents } = this.store.getState();
    this.setDocuments(documents.map((document) => (document === previous ? next : document)));
  }

  deleteWorkspace(workspaceId: string): void {
    const deleted = this.findDocument(workspaceId);
    if (!deleted) {
      return;
    }
    this.recordStorage.writeEntry(getWorkspaceKey(workspaceId), null, {
      previous: getSecretRefs(deleted),
      next: [],
    });
    this.setDocuments(this.store.getState().documents.filter((document) => document !== deleted));
  }

  private findDocument(workspaceId: string): WorkspaceDocument | undefined {
    return this.store.getState().documents.find(({ workspace }) => workspace.id === workspaceId);
  }

  private saveDocument(previous: WorkspaceDocument | undefined, next: WorkspaceDocument): void {
    const isPro = hasProFeatures(this.settingsRepository.store.getState());
    const freeLimitMessage = isPro ? null : getFreeLimitMessage(previous, next);
    if (freeLimitMessage) {
      throw new UserError(freeLimitMessage);
    }
    this.recordStorage.writeEntry(getWorkspaceKey(next.workspace.id), serializeWorkspace(next), {
      previous: previous ? getSecretRefs(previous) : [],
      next: getSecretRefs(next),
    });
  }

  private setDocuments(documents: WorkspaceDocument[]): void {
    const { activeWorkspaceId } = this.settingsRepository.store.getState();
    const activeDocument = documents.find(({ workspace }) => workspace.id === activeWorkspaceId);
    this.store.setState({ documents, activeDocument: activeDocument ?? null });
  }
}
