import { updateRecord } from '@/lib/records';
import { addMissingFields } from '@/models/pubsub/fieldEdits';
import type { WorkspaceDocument } from '@/models/records/workspace';

import { saveWidget } from './dashboardEdits';
import type { WidgetDraft } from './widgetForm';

/** Saves the widget with `id`. The thresholds of a field go to the record that all its widgets share. */
export function saveWidgetDraft(
  document: WorkspaceDocument,
  id: string,
  { settings, thresholds, chosenField }: WidgetDraft,
  createId: () => string,
): WorkspaceDocument {
  if (settings.binding?.kind !== 'field') return saveWidget(document, { ...settings, id });

  const added = addMissingFields(document, chosenField ? [chosenField] : [], createId);
  const fieldId = added.records[0]?.id ?? settings.binding.fieldId;
  const fields = updateRecord(added.document.fields, fieldId, thresholds);
  return saveWidget(
    { ...document, fields },
    { ...settings, id, binding: { ...settings.binding, fieldId } },
  );
}
