import { z } from 'zod';

import { nameInputSchema } from '@/models/records/common';
import type { WorkspaceDocument } from '@/models/records/workspace';
import { addCategory, addTable } from '@/models/workspaces/treeEdits';

export const newTableFormSchema = z.object({
  name: nameInputSchema,
  categoryName: nameInputSchema,
});
export type NewTableForm = z.infer<typeof newTableFormSchema>;

/** Adds a table to the category named `categoryName`, creating it as `newCategoryId` if needed. */
export function addTableToCategory(
  document: WorkspaceDocument,
  { id, name, serverId, categoryName }: NewTableForm & { id: string; serverId: string },
  newCategoryId: string,
): WorkspaceDocument {
  const existingCategory = document.categories.find(
    (category) => category.serverId === serverId && category.name === categoryName,
  );
  if (existingCategory) return addTable(document, { id, name, categoryId: existingCategory.id });
  const withCategory = addCategory(document, { id: newCategoryId, serverId, name: categoryName });
  return addTable(withCategory, { id, name, categoryId: newCategoryId });
}
