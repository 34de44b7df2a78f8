import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/Badge';
import { Field } from '@/components/ui/Field';
import { ValueInput } from '@/components/values/ValueInput';
import { isEditableArgument, type MethodArgument } from '@/models/methods/methodSignature';
import { formatDataType } from '@/models/nodes/variableDetails';

interface ArgumentInputProps {
  argument: MethodArgument;
  text: string;
  error: string | undefined;
  onChangeText(text: string): void;
}

export function ArgumentInput({ argument, ...inputProps }: ArgumentInputProps): ReactElement {
  const { name, dataType, description } = argument;
  if (isEditableArgument(argument)) {
    return (
      <ValueInput
        {...inputProps}
        label={name}
        valueType={dataType}
        hint={description ?? undefined}
      />
    );
  }
  const typeName = formatDataType(argument);
  return (
    <Field
      label={name}
      labelAccessory={<Badge label={typeName} className="max-w-[60%]" />}
      error={`Arguments of type ${typeName} are not supported`}
    />
  );
}
