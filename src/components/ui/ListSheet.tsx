import { useBottomSheetScrollableCreator } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';

import { List, type ListProps } from './List';
import { SheetHeader, type SheetHeaderProps } from './SheetHeader';
import { SheetModal, type SheetModalProps } from './SheetModal';

/** A full-height sheet without padding. Its children are a `SheetList` and any fixed bars. */
export function ListSheet({
  title,
  subtitle,
  isDismissible,
  onClose,
  children,
}: SheetModalProps & SheetHeaderProps): ReactElement {
  return (
    <SheetModal isFullHeight isDismissible={isDismissible} onClose={onClose}>
      <SheetHeader title={title} subtitle={subtitle} onClose={onClose} />
      {children}
    </SheetModal>
  );
}

/** A `List` whose scroll gesture cooperates with the enclosing `ListSheet`. */
export function SheetList<Item>(props: ListProps<Item>): ReactElement {
  const renderScrollComponent = useBottomSheetScrollableCreator();
  return <List renderScrollComponent={renderScrollComponent} {...props} />;
}
