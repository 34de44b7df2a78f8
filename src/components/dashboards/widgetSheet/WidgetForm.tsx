import { type ReactElement, useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { SelectField } from '@/components/ui/SelectField';
import { SheetActions } from '@/components/ui/SheetActions';
import { SheetScrollView } from '@/components/ui/SheetScrollView';
import { usePlatform } from '@/hooks/useDependencies';
import {
  createPreviewDraft,
  type WidgetDraft,
  type WidgetFormValues,
} from '@/models/dashboards/widgetForm';
import type { Frame } from '@/models/records/dashboard';

import { BindingField } from './BindingField';
import { useWidgetForm } from './useWidgetForm';
import { WidgetInputs } from './WidgetInputs';
import { WidgetPreview } from './WidgetPreview';
import { WidgetTypePicker } from './WidgetTypePicker';

interface WidgetFormProps {
  frames: readonly Frame[];
  initialValues: WidgetFormValues;
  onDirtyChange(isDirty: boolean): void;
  onSubmit(draft: WidgetDraft): void;
  onCancel(): void;
  /** Called before another screen opens. */
  onNavigate(): void;
}

export function WidgetForm({
  frames,
  initialValues,
  onDirtyChange,
  onSubmit,
  onCancel,
  onNavigate,
}: WidgetFormProps): ReactElement {
  const { device } = usePlatform();
  const { control, formState, handleSubmit, setValue, changeType, changeBinding } =
    useWidgetForm(initialValues);
  const values = useWatch({ control }) as WidgetFormValues;
  const draft = createPreviewDraft(values, device.getDigitGroupingSeparator());
  const { isDirty, errors } = formState;
  useEffect(() => onDirtyChange(isDirty), [isDirty, onDirtyChange]);

  return (
    <>
      <SheetScrollView>
        <WidgetPreview draft={draft} />
        <View className="gap-3.5 px-5 py-4">
          <WidgetTypePicker value={values.type} onChange={changeType} />
          <BindingField
            draft={draft}
            error={errors.binding?.message}
            onChange={changeBinding}
            onNavigate={onNavigate}
          />
          <WidgetInputs control={control} settings={draft.settings} />
          {frames.length > 1 && (
            <SelectField
              label="Frame"
              options={frames.map(({ id, title }) => ({ value: id, label: title }))}
              value={values.frameId}
              onChange={(frameId) => setValue('frameId', frameId, { shouldDirty: true })}
            />
          )}
        </View>
      </SheetScrollView>
      <View className="border-t border-border px-5 pt-3 pb-safe-offset-3">
        <SheetActions
          label="Save"
          onPress={() => void handleSubmit(onSubmit)()}
          onCancel={onCancel}
        />
      </View>
    </>
  );
}
