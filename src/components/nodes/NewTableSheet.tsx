import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { FormTextField } from '@/components/ui/FormTextField';
import { Sheet } from '@/components/ui/Sheet';
import { SheetActions } from '@/components/ui/SheetActions';
import type { TargetTable } from '@/hooks/useAddTags';
import { usePlatform } from '@/hooks/useDependencies';
import { useWorkspace } from '@/hooks/useWorkspace';
import { formatCount } from '@/lib/formatCount';
import { sortBySortIndex } from '@/lib/sortIndex';
import { addTableToCategory, type NewTableForm, newTableFormSchema } from '@/models/tags/newTable';

export interface TableChoiceProps {
  serverId: string;
  tagCount: number;
  /** The initial name of a new table. */
  suggestedName: string;
  /** Whether the tags are being added to the chosen table. */
  isPending: boolean;
  onChoose(table: TargetTable): void;
  onClose(): void;
}

function NewTableFields({
  serverId,
  tagCount,
  suggestedName,
  isPending,
  onChoose,
  onClose,
}: TableChoiceProps): ReactElement {
  const platform = usePlatform();
  const categories = useWorkspace((document) =>
    sortBySortIndex(document.categories.filter((category) => category.serverId === serverId)),
  );
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(newTableFormSchema),
    defaultValues: { name: suggestedName, categoryName: categories[0]?.name ?? 'General' },
  });
  const categoryName = useWatch({ control, name: 'categoryName' });

  function chooseNewTable(form: NewTableForm): void {
    const table = { ...form, serverId, id: platform.crypto.createUuid() };
    const newCategoryId = platform.crypto.createUuid();
    onChoose({
      ...table,
      createTable: (document) => addTableToCategory(document, table, newCategoryId),
    });
  }

  return (
    <>
      <FormTextField control={control} name="name" label="Table name" autoFocus selectTextOnFocus />
      <View className="gap-1">
        <FormTextField
          control={control}
          name="categoryName"
          label="Category"
          hint="A new name creates the category."
        />
        {categories.length > 1 && (
          <View className="flex-row flex-wrap gap-x-2">
            {categories.map(({ id, name }) => (
              <Chip
                key={id}
                label={name}
                isSelected={name === categoryName}
                onPress={() => setValue('categoryName', name, { shouldValidate: true })}
              />
            ))}
          </View>
        )}
      </View>
      <SheetActions
        label={`Create with ${formatCount(tagCount, 'tag')}`}
        isLoading={isPending}
        onPress={() => void handleSubmit(chooseNewTable)()}
        onCancel={onClose}
      />
    </>
  );
}

export function NewTableSheet(props: TableChoiceProps): ReactElement {
  return (
    <Sheet title="New table" isDismissible={false} onClose={props.onClose}>
      <NewTableFields {...props} />
    </Sheet>
  );
}
