import Plus from 'lucide-react-native/icons/plus';
import Table2 from 'lucide-react-native/icons/table-2';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { useWorkspace } from '@/hooks/useWorkspace';
import { formatCount } from '@/lib/formatCount';
import { sortBySortIndex } from '@/lib/sortIndex';

import { NewTableSheet, type TableChoiceProps } from './NewTableSheet';

/** Asks for one of the server's tables, or for the name of a new one. */
export function TableChoiceSheet(props: TableChoiceProps): ReactElement {
  const { serverId, tagCount, isPending, onChoose, onClose } = props;
  const categories = useWorkspace((document) => sortBySortIndex(document.categories));
  const tables = useWorkspace((document) => sortBySortIndex(document.tables));
  const choices = categories
    .filter((category) => category.serverId === serverId)
    .flatMap((category) =>
      tables
        .filter((table) => table.categoryId === category.id)
        .map((table) => ({ table, categoryName: category.name })),
    );
  const [isCreating, setIsCreating] = useState(choices.length === 0);

  if (isCreating) return <NewTableSheet {...props} />;
  return (
    <Sheet title="Add to table" subtitle={formatCount(tagCount, 'tag')} onClose={onClose}>
      <RowGroup>
        {choices.map(({ table, categoryName }) => (
          <ListRow
            key={table.id}
            aria-label={`Add to ${table.name} in ${categoryName}`}
            title={table.name}
            subtitle={categoryName}
            icon={Table2}
            accessory={null}
            isDisabled={isPending}
            onPress={() => onChoose(table)}
          />
        ))}
      </RowGroup>
      <Button
        label={isPending ? 'Adding…' : 'New table'}
        icon={Plus}
        variant="primaryOutline"
        isLoading={isPending}
        onPress={() => setIsCreating(true)}
      />
    </Sheet>
  );
}
