import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { FormTextField } from '@/components/ui/FormTextField';
import { Sheet } from '@/components/ui/Sheet';
import { SheetActions } from '@/components/ui/SheetActions';
import { Text } from '@/components/ui/Text';
import { ValueTree } from '@/components/values/ValueTree';
import { useLiveField, usePubSubState } from '@/hooks/usePubSub';
import { useServices } from '@/hooks/useServices';
import { useUpdateWorkspace } from '@/hooks/useUpdateWorkspace';
import { removeRecord, updateRecord } from '@/lib/records';
import { formatWriterTitle } from '@/models/pubsub/fieldAddress';
import { createFieldFormSchema, type FieldSettings } from '@/models/pubsub/fieldForm';
import { formatOptionalDecimal } from '@/models/values/decimalInput';
import { BuiltInType } from '@/opcua/builtInTypes';
import type { DiscoveredField } from '@/stores/pubSubStore';

import { FieldSummary } from './FieldSummary';

interface FieldSheetProps {
  field: DiscoveredField;
  onClose(): void;
}

function CompoundValue({ fieldKey }: { fieldKey: string }): ReactNode {
  const { dataValue, isStale } = useLiveField(fieldKey);
  if (dataValue === null) return null;
  const isCompound =
    Array.isArray(dataValue.value) || dataValue.builtInType === BuiltInType.ExtensionObject;
  return isCompound && <ValueTree value={dataValue} dataTypes={null} isStale={isStale} />;
}

/** Offered only without a value: a field that is received would reappear at once. */
function RemoveFieldButton({ field: { fieldId, key, name }, onClose }: FieldSheetProps): ReactNode {
  const updateWorkspace = useUpdateWorkspace();
  const hasValue = usePubSubState(({ liveFields }) => Boolean(liveFields.get(key)?.dataValue));
  const [isConfirming, setIsConfirming] = useState(false);
  if (fieldId === null || hasValue) return null;

  const removeField = (): void => {
    onClose();
    updateWorkspace((document) => ({
      ...document,
      fields: removeRecord(document.fields, fieldId),
    }));
  };
  return (
    <>
      <Button label="Remove field" variant="dangerOutline" onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmSheet
          title={`Remove ${name}?`}
          message="Its name and thresholds are deleted, and its widgets need another field."
          confirmLabel="Remove"
          isDestructive
          onConfirm={removeField}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

/** Edits the name and the thresholds of a field, and creates its record if it has none. */
export function FieldSheet({ field, onClose }: FieldSheetProps): ReactElement {
  const { fieldId, record } = field;
  const { crypto, device } = useServices().platform;
  const updateWorkspace = useUpdateWorkspace();
  const groupingSeparator = device.getDigitGroupingSeparator();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(createFieldFormSchema(groupingSeparator)),
    defaultValues: {
      name: record.name,
      lowAlarm: formatOptionalDecimal(record.lowAlarm, groupingSeparator),
      highAlarm: formatOptionalDecimal(record.highAlarm, groupingSeparator),
    },
  });

  function saveSettings(settings: FieldSettings): void {
    const isSaved = updateWorkspace(({ fields, ...document }) => ({
      ...document,
      fields:
        fieldId === null
          ? [...fields, { ...record, ...settings, id: crypto.createUuid() }]
          : updateRecord(fields, fieldId, settings),
    }));
    if (isSaved) onClose();
  }

  return (
    <Sheet
      title="Field settings"
      subtitle={formatWriterTitle(record)}
      isDismissible={!formState.isDirty}
      onClose={onClose}
    >
      <Card className="flex-row items-center gap-2.5 bg-background px-3.5 py-2.5">
        <FieldSummary field={field} />
      </Card>
      {!field.isNumeric && <CompoundValue fieldKey={field.key} />}
      <FormTextField control={control} name="name" label="Name" />
      {field.isNumeric && (
        <View className="gap-1.5">
          <View className="flex-row gap-3">
            <View className="flex-1">
              <FormTextField
                control={control}
                name="lowAlarm"
                label="Low alarm"
                kind="number"
                placeholder="None"
              />
            </View>
            <View className="flex-1">
              <FormTextField
                control={control}
                name="highAlarm"
                label="High alarm"
                kind="number"
                placeholder="None"
              />
            </View>
          </View>
          <Text variant="secondary" color="foreground-muted">
            Every message is checked while the source runs and the app is open.
          </Text>
        </View>
      )}
      <RemoveFieldButton field={field} onClose={onClose} />
      <SheetActions
        label="Save"
        onPress={() => void handleSubmit(saveSettings)()}
        onCancel={onClose}
      />
    </Sheet>
  );
}
