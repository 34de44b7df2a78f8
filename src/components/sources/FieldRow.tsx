import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactElement } from 'react';

import { HapticPressable } from '@/components/ui/HapticPressable';
import { Icon } from '@/components/ui/Icon';
import { isUnnamedField } from '@/models/pubsub/fieldAddress';
import type { DiscoveredField } from '@/stores/pubSubStore';

import { FieldSummary } from './FieldSummary';

interface FieldRowProps {
  field: DiscoveredField;
  /** `undefined` outside selection mode. */
  isSelected: boolean | undefined;
  onPress(): void;
}

export function FieldRow({ field, isSelected, onPress }: FieldRowProps): ReactElement {
  return (
    <HapticPressable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      className="min-h-15 flex-row items-center gap-2.5 border-b border-border px-4 py-2 active:bg-surface-muted"
      onPress={onPress}
    >
      <FieldSummary
        field={field}
        hint={
          isSelected === undefined && isUnnamedField(field.record) ? 'tap to name it' : undefined
        }
      />
      {isSelected === undefined && <Icon icon={ChevronRight} size={18} />}
      {isSelected === false && <Icon icon={Square} size={22} />}
      {isSelected === true && <Icon icon={SquareCheck} color="primary" size={22} />}
    </HapticPressable>
  );
}
