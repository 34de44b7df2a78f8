import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';

import { FormTextField } from '@/components/ui/FormTextField';
import { Text } from '@/components/ui/Text';
import { getInputGroups } from '@/models/dashboards/widgetForm';
import type { WidgetSettings } from '@/models/records/dashboard';

import type { WidgetFormControl } from './useWidgetForm';

const THRESHOLD_HINTS = {
  field: 'These belong to the field, so all of its widgets share them.',
  node: 'Checked at each poll, only while this dashboard is on screen.',
};

/** Gives its children equal widths. */
function InputRow({ children }: PropsWithChildren): ReactElement {
  return (
    <View className="flex-row gap-3">
      {Children.map(children, (child) => child && <View className="flex-1">{child}</View>)}
    </View>
  );
}

interface WidgetInputsProps {
  control: WidgetFormControl;
  /** The previewed settings, whose limits are the placeholders of the empty inputs. */
  settings: WidgetSettings;
}

/** The text inputs that apply to the widget's type. */
export function WidgetInputs({ control, settings }: WidgetInputsProps): ReactElement {
  const { binding, min = 'Auto', max = 'Auto' } = settings;
  const { hasFormat, hasScale, hasThresholds } = getInputGroups(settings);
  const numberProps = { control, kind: 'number' } as const;
  return (
    <>
      <InputRow>
        <FormTextField control={control} name="label" label="Label" />
        {hasFormat && (
          <FormTextField
            control={control}
            name="unit"
            label="Unit"
            kind="verbatim"
            placeholder="None"
          />
        )}
      </InputRow>
      {hasThresholds && (
        <View className="gap-1.5">
          <InputRow>
            <FormTextField {...numberProps} name="lowAlarm" label="Low alarm" placeholder="None" />
            <FormTextField
              {...numberProps}
              name="highAlarm"
              label="High alarm"
              placeholder="None"
            />
          </InputRow>
          {binding && (
            <Text variant="caption" color="foreground-muted">
              {THRESHOLD_HINTS[binding.kind]}
            </Text>
          )}
        </View>
      )}
      {hasFormat && (
        <InputRow>
          {hasScale && (
            <FormTextField {...numberProps} name="min" label="Minimum" placeholder={String(min)} />
          )}
          {hasScale && (
            <FormTextField {...numberProps} name="max" label="Maximum" placeholder={String(max)} />
          )}
          <FormTextField
            control={control}
            name="decimals"
            label="Decimals"
            kind="unsignedInteger"
          />
        </InputRow>
      )}
    </>
  );
}
