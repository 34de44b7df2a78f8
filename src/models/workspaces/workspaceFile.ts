import { z } from 'zod';

import { UserError } from '@/lib/UserError';
import { MAX_WIDGET_COUNT } from '@/models/dashboards/dashboardEdits';
import { idSchema } from '@/models/records/common';
import {
  WORKSPACE_SCHEMA_VERSION,
  type WorkspaceDocument,
  workspaceDocumentSchema,
} from '@/models/records/workspace';
import { type JsonFault, parseVersionedJson } from '@/models/versionedJson';

import { findBrokenReference } from './findBrokenReference';
import { findMalformedAddress } from './findMalformedAddress';
import { replaceSecretRefs } from './secretRefs';

const FORMAT_NAME = 'panelprobe-workspace';

/** Leaves room for the indentation of a workspace that has the maximum stored size. */
export const MAX_WORKSPACE_FILE_BYTE_LENGTH = 8_000_000;

const workspaceFileSchema = workspaceDocumentSchema.extend({
  format: z.literal(FORMAT_NAME),
  /** The sources that have security keys, and so must not accept unsigned messages after import. */
  securedSourceIds: z.array(idSchema),
});

/** Removes what is valid only on the device that stored it: secret references and consent. */
function removeDeviceState(document: WorkspaceDocument): WorkspaceDocument {
  const deviceState = { allowUnencryptedPassword: undefined, requiresManualConnect: undefined };
  const { servers, sources } = replaceSecretRefs(document, new Map());
  return {
    ...document,
    servers: servers.map((server) => ({ ...server, ...deviceState })),
    sources: sources.map((source) => ({ ...source, ...deviceState })),
  };
}

export function formatWorkspaceFile(document: WorkspaceDocument): string {
  const securedSourceIds = document.sources
    .filter((source) => source.securityKeysRef !== undefined)
    .map((source) => source.id);
  const file = { format: FORMAT_NAME, ...removeDeviceState(document), securedSourceIds };
  return `${JSON.stringify(file, null, 2)}\n`;
}

function getFaultMessage(fault: JsonFault): string {
  switch (fault.kind) {
    case 'malformedJson':
      return 'The file is cut off or damaged: it is not valid JSON. Export the workspace again.';
    case 'newerVersion':
      return 'The file comes from a newer version of PanelProbe. Update the app to import it.';
    case 'invalidField':
      return `The file has a missing or invalid value at ${fault.fieldPath || 'its top level'}.`;
  }
}

function checkWidgetCounts({ dashboards, frames, widgets }: WorkspaceDocument): void {
  const dashboardIdsByFrameId = new Map(frames.map(({ id, dashboardId }) => [id, dashboardId]));
  for (const { id, name } of dashboards) {
    const dashboardWidgets = widgets.filter(
      ({ frameId }) => dashboardIdsByFrameId.get(frameId) === id,
    );
    if (dashboardWidgets.length > MAX_WIDGET_COUNT) {
      throw new UserError(
        `“${name}” has ${dashboardWidgets.length} widgets. A dashboard holds at most ${MAX_WIDGET_COUNT}.`,
      );
    }
  }
}

/**
 * Returns the workspace in `text`, with every server and source waiting for the user to connect it.
 * Throws a `UserError` that names the cause for any other input.
 */
export function parseWorkspaceFile(text: string, createId: () => string): WorkspaceDocument {
  if (!text.includes(FORMAT_NAME)) {
    throw new UserError(
      text.trim() === ''
        ? 'The file is empty.'
        : 'This is not a PanelProbe workspace file in UTF-8.',
    );
  }
  const result = parseVersionedJson(text, workspaceFileSchema, WORKSPACE_SCHEMA_VERSION);
  if ('fault' in result) {
    throw new UserError(getFaultMessage(result.fault));
  }
  const fieldPath = findBrokenReference(result.value) ?? findMalformedAddress(result.value);
  if (fieldPath !== undefined) {
    throw new UserError(getFaultMessage({ kind: 'invalidField', fieldPath }));
  }
  checkWidgetCounts(result.value);
  const document = removeDeviceState(result.value);
  return {
    ...document,
    servers: document.servers.map((server) => ({ ...server, requiresManualConnect: true })),
    sources: document.sources.map((source) => ({
      ...source,
      requiresManualConnect: true,
      // A reference without a secret makes the source ask for its keys.
      securityKeysRef: result.value.securedSourceIds.includes(source.id) ? createId() : undefined,
    })),
  };
}
