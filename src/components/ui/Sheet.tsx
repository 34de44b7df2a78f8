import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SheetHeader, type SheetHeaderProps } from './SheetHeader';
import { SheetModal, type SheetModalProps } from './SheetModal';
import { SheetScrollView } from './SheetScrollView';

/** A titled bottom sheet that is as tall as its content, and scrolls when that overflows. */
export function Sheet({
  title,
  subtitle,
  isDismissible,
  onClose,
  children,
}: SheetModalProps & SheetHeaderProps): ReactElement {
  return (
    <SheetModal isDismissible={isDismissible} onClose={onClose}>
      <SheetScrollView>
        <SheetHeader title={title} subtitle={subtitle} onClose={onClose} />
        <View className="gap-4 px-5 pb-safe-offset-5">{children}</View>
      </SheetScrollView>
    </SheetModal>
  );
}
