import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import { type ReactElement, use, useState } from 'react';

import { Field, fieldBoxStyles, type FieldProps } from './Field';
import { HapticPressable } from './HapticPressable';
import { Icon } from './Icon';
import { IsInSheetContext } from './IsInSheetContext';
import { type Option, OptionSheet } from './OptionSheet';
import { Text } from './Text';

interface PickerFieldProps extends FieldProps {
  /** The text of the current choice. When absent, `placeholder` is shown. */
  valueLabel: string | undefined;
  placeholder?: string;
  onPress(): void;
}

/** A field that shows a choice and opens the caller's picker. */
export function PickerField({
  valueLabel,
  placeholder = 'Choose',
  onPress,
  ...fieldProps
}: PickerFieldProps): ReactElement {
  const isInSheet = use(IsInSheetContext);
  const hasError = fieldProps.error !== undefined;
  return (
    <Field {...fieldProps}>
      <HapticPressable
        aria-label={`${fieldProps.label}: ${valueLabel ?? placeholder}`}
        className={fieldBoxStyles({ isInSheet, hasError, className: 'active:bg-surface-muted' })}
        onPress={onPress}
      >
        <Text
          color={valueLabel === undefined ? 'stale' : 'foreground'}
          numberOfLines={1}
          className="flex-1"
        >
          {valueLabel ?? placeholder}
        </Text>
        <Icon icon={ChevronsUpDown} size={16} />
      </HapticPressable>
    </Field>
  );
}

interface SelectFieldProps<Value> extends Omit<PickerFieldProps, 'valueLabel' | 'onPress'> {
  options: readonly Option<Value>[];
  value: Value | null;
  onChange(value: Value): void;
}

/** A field that chooses one of `options` in a sheet. */
export function SelectField<Value>({
  options,
  value,
  onChange,
  ...fieldProps
}: SelectFieldProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        {...fieldProps}
        valueLabel={options.find((option) => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={fieldProps.label}
          options={options}
          value={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
