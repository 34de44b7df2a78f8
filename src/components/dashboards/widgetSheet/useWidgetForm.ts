import { zodResolver } from '@hookform/resolvers/zod';
import { useRef } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { usePlatform } from '@/hooks/useDependencies';
import {
  createWidgetFormSchema,
  formatNumberInputs,
  type WidgetDraft,
  type WidgetFormValues,
} from '@/models/dashboards/widgetForm';
import { canShareBinding, DEFAULT_LOG_LABEL } from '@/models/dashboards/widgetTypes';
import { suggestDecimals } from '@/models/dashboards/widgetValue';
import type { WidgetType } from '@/models/records/dashboard';
import { getPlottedValue } from '@/models/values/numericTypes';
import type { BindingChoice } from '@/services/dashboards/bindingChoices';

type Form = UseFormReturn<WidgetFormValues, unknown, WidgetDraft>;
export type WidgetFormControl = Form['control'];

interface WidgetFormHandle extends Form {
  changeType(type: WidgetType): void;
  /** `null` removes the binding. */
  changeBinding(choice: BindingChoice | null): void;
}

type InputTexts = Partial<Record<'label' | 'unit' | 'min' | 'max' | 'decimals', string>>;

export function useWidgetForm(initialValues: WidgetFormValues): WidgetFormHandle {
  const groupingSeparator = usePlatform().device.getDigitGroupingSeparator();
  const form = useForm({
    resolver: zodResolver(createWidgetFormSchema(groupingSeparator)),
    defaultValues: initialValues,
  });
  const isNewWidget = initialValues.label === '';
  const suggestionsRef = useRef<InputTexts>(
    isNewWidget ? { decimals: initialValues.decimals } : {},
  );

  function setValues(values: Partial<WidgetFormValues>): void {
    form.setValues(values, { shouldDirty: true });
    form.clearErrors();
  }

  /** Fills the inputs that are empty or hold an earlier suggestion, and keeps what the user typed. */
  function suggestTexts(texts: InputTexts): void {
    for (const name of Object.keys(texts) as (keyof InputTexts)[]) {
      if (['', suggestionsRef.current[name]].includes(form.getValues(name))) {
        suggestionsRef.current[name] = texts[name];
        setValues({ [name]: texts[name] });
      }
    }
  }

  function changeType(type: WidgetType): void {
    const previous = form.getValues();
    const binding = canShareBinding(previous.type, type) ? previous.binding : null;
    setValues({ type, binding });
    if (binding === null) suggestTexts({ label: type === 'eventLog' ? DEFAULT_LOG_LABEL : '' });
  }

  function changeBinding(choice: BindingChoice | null): void {
    const { binding = null, field = null, name = DEFAULT_LOG_LABEL, unit = '' } = choice ?? {};
    const { min, max, ...thresholds } = formatNumberInputs(
      { ...choice, ...field },
      groupingSeparator,
    );
    const sampleValue = getPlottedValue(choice?.dataValue);
    // The thresholds of one field must not be copied to another.
    const replacesThresholds =
      form.getValues('binding')?.kind === 'field' || Object.values(thresholds).some(Boolean);
    setValues({ binding, chosenField: field, sampleValue, ...(replacesThresholds && thresholds) });
    suggestTexts({ label: name, unit, min, max, decimals: String(suggestDecimals(sampleValue)) });
  }

  return { ...form, changeType, changeBinding };
}
