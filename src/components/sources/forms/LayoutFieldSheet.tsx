import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { RowGroup } from '@/components/ui/RowGroup';
import { SelectField } from '@/components/ui/SelectField';
import { Sheet } from '@/components/ui/Sheet';
import { SheetActions } from '@/components/ui/SheetActions';
import { SwitchRow } from '@/components/ui/SwitchRow';
import {
  isPaddedType,
  type LayoutField,
  layoutFieldFormSchema,
  RAW_DATA_TYPE_NAMES,
} from '@/models/pubsub/layoutForm';

const TYPE_OPTIONS = RAW_DATA_TYPE_NAMES.map((typeName) => ({ value: typeName, label: typeName }));

interface LayoutFieldSheetProps {
  /** Absent for a new field. */
  field: LayoutField | undefined;
  fieldIndex: number;
  onSubmit(field: LayoutField): void;
  onRemove(): void;
  onClose(): void;
}

export function LayoutFieldSheet({
  field,
  fieldIndex,
  onSubmit,
  onRemove,
  onClose,
}: LayoutFieldSheetProps): ReactElement {
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(layoutFieldFormSchema),
    defaultValues: {
      name: field?.name ?? '',
      builtInType: field?.builtInType ?? 'Float',
      isArray: field?.maxArrayLength !== undefined,
      maxArrayLength: String(field?.maxArrayLength || ''),
      maxStringLength: String(field?.maxStringLength || ''),
    },
  });
  const { errors, isDirty } = formState;
  const { field: builtInType } = useController({ control, name: 'builtInType' });
  const { field: isArray } = useController({ control, name: 'isArray' });

  return (
    <Sheet title={`Field ${fieldIndex + 1}`} isDismissible={!isDirty} onClose={onClose}>
      <FormTextField control={control} name="name" label="Name" autoFocus={!field} />
      <SelectField
        label="Type"
        options={TYPE_OPTIONS}
        value={builtInType.value}
        onChange={builtInType.onChange}
      />
      {(isPaddedType(builtInType.value) || errors.maxStringLength) && (
        <FormTextField
          control={control}
          name="maxStringLength"
          label="Maximum string length"
          kind="unsignedInteger"
          placeholder="Not padded"
          suffix="bytes"
        />
      )}
      <RowGroup>
        <SwitchRow title="Array" value={isArray.value} onChange={isArray.onChange} />
      </RowGroup>
      {(isArray.value || errors.maxArrayLength) && (
        <FormTextField
          control={control}
          name="maxArrayLength"
          label="Maximum array length"
          kind="unsignedInteger"
          placeholder="Not padded"
        />
      )}
      {field && <Button label="Remove field" variant="dangerOutline" onPress={onRemove} />}
      <SheetActions
        label={field ? 'Done' : 'Add'}
        onPress={() => void handleSubmit(onSubmit)()}
        onCancel={onClose}
      />
    </Sheet>
  );
}
