import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';
import type { SheetHeaderProps } from './SheetHeader';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: LucideIcon;
}

interface OptionSheetProps<Value> extends SheetHeaderProps, PropsWithChildren {
  options: readonly Option<Value>[];
  value: Value | null;
  onSelect(value: Value): void;
}

/** A single choice, followed by `children`. `onClose` is called before `onSelect`. */
export function OptionSheet<Value>({
  options,
  value,
  onSelect,
  children,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement {
  function selectOption(option: Option<Value>): void {
    sheetProps.onClose();
    onSelect(option.value);
  }

  return (
    <Sheet {...sheetProps}>
      <View role="radiogroup" className="-mx-5">
        {options.map((option, index) => (
          <ListRow
            key={index}
            role="radio"
            aria-checked={option.value === value}
            title={option.label}
            subtitle={option.description}
            icon={option.icon}
            accessory={option.value === value && <Icon icon={Check} color="primary" />}
            className="px-5"
            onPress={() => selectOption(option)}
          />
        ))}
      </View>
      {children}
    </Sheet>
  );
}
