import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/Field';
import { ListRow } from '@/components/ui/ListRow';
import { ReorderSheet } from '@/components/ui/ReorderSheet';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { useServices } from '@/hooks/useServices';
import { removeRecord, upsertRecord } from '@/lib/records';
import {
  formatLayoutFieldType,
  type LayoutFormResult,
  type LayoutFormValues,
  type LayoutRow,
} from '@/models/pubsub/layoutForm';

import { LayoutFieldSheet } from './LayoutFieldSheet';

interface LayoutRowsSectionProps {
  control: Control<LayoutFormValues, unknown, LayoutFormResult>;
}

export function LayoutRowsSection({ control }: LayoutRowsSectionProps): ReactElement {
  const { crypto } = useServices().platform;
  const {
    field: { value: rows, onChange },
    fieldState,
  } = useController({ control, name: 'rows' });
  const [editedRowId, setEditedRowId] = useState<string | null>(null);
  const [isReordering, setIsReordering] = useState(false);
  const editedRow = rows.find(({ id }) => id === editedRowId);

  function finishEditing(newRows: LayoutRow[]): void {
    onChange(newRows);
    setEditedRowId(null);
  }

  return (
    <Section
      title="Fields in order"
      footnote="A wrong type or order gives wrong values, so copy both from the publisher’s data set."
    >
      {rows.length > 0 && (
        <RowGroup>
          {rows.map(({ id, field }, index) => (
            <ListRow
              key={id}
              title={`${index + 1}. ${field.name}`}
              value={formatLayoutFieldType(field)}
              onPress={() => setEditedRowId(id)}
            />
          ))}
        </RowGroup>
      )}
      <View className="flex-row flex-wrap gap-2">
        <Button
          label="Add field"
          icon={Plus}
          variant="primaryOutline"
          size="small"
          className="grow"
          onPress={() => setEditedRowId(crypto.createUuid())}
        />
        {rows.length > 1 && (
          <Button
            label="Reorder"
            icon={ArrowUpDown}
            variant="outline"
            size="small"
            className="grow"
            onPress={() => setIsReordering(true)}
          />
        )}
      </View>
      {fieldState.error?.message !== undefined && <FieldError message={fieldState.error.message} />}
      {editedRowId !== null && (
        <LayoutFieldSheet
          field={editedRow?.field}
          fieldIndex={editedRow ? rows.indexOf(editedRow) : rows.length}
          onSubmit={(field) =>
            finishEditing(
              upsertRecord(rows, {
                id: editedRowId,
                storedIndex: editedRow?.storedIndex ?? null,
                field,
              }),
            )
          }
          onRemove={() => finishEditing(removeRecord(rows, editedRowId))}
          onClose={() => setEditedRowId(null)}
        />
      )}
      {isReordering && (
        <ReorderSheet
          title="Reorder fields"
          items={rows.map(({ id, field }) => ({ id, name: field.name }))}
          onReorder={(orderedIds) =>
            onChange(orderedIds.flatMap((id) => rows.filter((row) => row.id === id)))
          }
          onClose={() => setIsReordering(false)}
        />
      )}
    </Section>
  );
}
