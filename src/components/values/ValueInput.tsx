import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SelectField } from '@/components/ui/SelectField';
import { TextField, type TextFieldProps } from '@/components/ui/TextField';
import { usePlatform } from '@/hooks/useDependencies';
import { formatDateTimeValue } from '@/models/values/formatValue';
import { parseDateTime } from '@/models/values/parseDateTime';
import type { ValueType } from '@/models/values/parseValue';
import { BuiltInType, type BuiltInTypeId } from '@/opcua/builtInTypes';

const BOOLEAN_OPTIONS = [
  { value: 'false', label: 'false' },
  { value: 'true', label: 'true' },
];

type TextInputOptions = Pick<TextFieldProps, 'kind' | 'placeholder' | 'hint'>;

/** The remaining editable types are numbers. */
const TEXT_INPUT_OPTIONS: Partial<Record<BuiltInTypeId, TextInputOptions>> = {
  [BuiltInType.String]: { kind: 'verbatim' },
  [BuiltInType.LocalizedText]: { kind: 'verbatim' },
  [BuiltInType.XmlElement]: { kind: 'identifier' },
  [BuiltInType.Guid]: { kind: 'identifier' },
  [BuiltInType.NodeId]: { kind: 'identifier' },
  [BuiltInType.ByteString]: { kind: 'identifier', hint: 'Two hex digits for each byte' },
  [BuiltInType.DateTime]: {
    kind: 'identifier',
    placeholder: 'YYYY-MM-DD hh:mm:ss',
    hint: 'In this phone’s time zone',
  },
};

interface ValueInputProps extends Pick<
  TextFieldProps,
  'label' | 'hint' | 'error' | 'autoFocus' | 'isLarge' | 'onChangeText'
> {
  valueType: ValueType;
  /** The input in the form that `parseValue` takes. An empty string selects no option. */
  text: string;
  unit?: string;
}

/** The platform's picker has no seconds, so it only fills the text field above it. */
function DateTimeShortcuts({
  label,
  text,
  onChangeText,
}: Pick<ValueInputProps, 'label' | 'text' | 'onChangeText'>): ReactElement {
  const { DateTimeInput } = usePlatform();
  const parsedTime = parseDateTime(text);
  return (
    <View className="flex-row flex-wrap items-center gap-2">
      <Button
        label="Now"
        variant="outline"
        size="small"
        onPress={() => onChangeText(formatDateTimeValue(Date.now()))}
      />
      {parsedTime.isValid && (
        <DateTimeInput
          accessibilityLabel={`Pick date and time for ${label}`}
          valueMs={parsedTime.value}
          onChange={(timeMs) => onChangeText(formatDateTimeValue(timeMs))}
        />
      )}
    </View>
  );
}

/** The input for one scalar of an editable `valueType`. */
export function ValueInput({
  valueType,
  text,
  unit,
  autoFocus,
  isLarge,
  onChangeText,
  ...labelProps
}: ValueInputProps): ReactElement {
  const { name, builtInType, enumValues } = valueType;
  const labelAccessory = <Badge label={name} className="max-w-[60%]" />;
  const fieldProps = { ...labelProps, labelAccessory };

  if (enumValues) {
    const options = enumValues.map((option) => ({
      value: String(option.value),
      label: `${option.name} (${option.value})`,
    }));
    return <SelectField {...fieldProps} options={options} value={text} onChange={onChangeText} />;
  }
  if (builtInType === BuiltInType.Boolean) {
    return (
      <Field {...fieldProps}>
        <SegmentedControl
          accessibilityLabel={labelProps.label}
          options={BOOLEAN_OPTIONS}
          value={text}
          onChange={onChangeText}
        />
      </Field>
    );
  }

  const textOptions = TEXT_INPUT_OPTIONS[builtInType ?? BuiltInType.Null];
  return (
    <View className="gap-2">
      <TextField
        {...fieldProps}
        kind={textOptions?.kind ?? 'number'}
        placeholder={textOptions?.placeholder}
        hint={labelProps.hint ?? textOptions?.hint}
        value={text}
        suffix={unit}
        autoFocus={autoFocus}
        isLarge={isLarge && !textOptions}
        returnKeyType="done"
        onChangeText={onChangeText}
      />
      {builtInType === BuiltInType.DateTime && (
        <DateTimeShortcuts label={labelProps.label} text={text} onChangeText={onChangeText} />
      )}
    </View>
  );
}
