import { z } from 'zod';

import { checkThresholdOrder, nameInputSchema, type Thresholds } from '@/models/records/common';
import {
  MAX_DECIMALS,
  type Widget,
  widgetSchema,
  type WidgetSettings,
} from '@/models/records/dashboard';
import { type PubSubField, pubSubFieldSchema } from '@/models/records/pubSub';
import { createOptionalDecimalSchema, formatOptionalDecimal } from '@/models/values/decimalInput';

import { suggestScale } from './widgetScale';
import { DEFAULT_DECIMALS, isCompanionType } from './widgetTypes';

const MAX_UNIT_LENGTH = 24;
const DECIMALS_MESSAGE = `Enter 0 to ${MAX_DECIMALS}`;

type NumberInputName = 'min' | 'max' | keyof Thresholds;

interface WidgetChoices extends Pick<Widget, 'type' | 'frameId' | 'binding'> {
  /** The content of a chosen field. Until it has a record, `fieldId` is the key of its live data. */
  chosenField: Omit<PubSubField, 'id'> | null;
  /** A recent value of the binding or NaN, from which an empty limit of the scale is derived. */
  sampleValue: number;
}

export type WidgetFormValues = WidgetChoices &
  Record<'label' | 'unit' | 'decimals' | NumberInputName, string>;

type ParsedValues = WidgetChoices &
  Partial<Record<NumberInputName, number>> & { label: string; unit: string; decimals: number };

export interface WidgetDraft extends Pick<WidgetChoices, 'chosenField'> {
  settings: WidgetSettings & Pick<Widget, 'frameId'>;
  thresholds: Thresholds;
}

/** Returns the groups of inputs that apply to a widget. */
export function getInputGroups({
  type,
  binding,
}: Pick<Widget, 'type' | 'binding'>): Record<'hasFormat' | 'hasScale' | 'hasThresholds', boolean> {
  return {
    hasFormat: type !== 'eventLog' && !isCompanionType(type),
    hasScale: type === 'gauge' || type === 'bar' || type === 'sparkline',
    hasThresholds: type === 'eventLog' ? binding !== null : !isCompanionType(type),
  };
}

/** Resets the inputs that are not shown, so that they cannot block saving. */
function clearHiddenInputs(values: WidgetFormValues): WidgetFormValues {
  const groups = getInputGroups(values);
  return {
    ...values,
    ...(!groups.hasFormat && { unit: '', decimals: String(DEFAULT_DECIMALS) }),
    ...(!groups.hasScale && { min: '', max: '' }),
    ...(!groups.hasThresholds && { lowAlarm: '', highAlarm: '' }),
  };
}

/** A gauge or bar gets fixed limits, because a scale that follows the value would hide changes. */
function createDraft({
  chosenField,
  sampleValue,
  lowAlarm,
  highAlarm,
  ...values
}: ParsedValues): WidgetDraft {
  const { type, binding } = values;
  const thresholds = { lowAlarm, highAlarm };
  const suggestion =
    type === 'gauge' || type === 'bar' ? suggestScale(sampleValue, thresholds) : undefined;
  const settings = {
    ...values,
    binding: binding?.kind === 'node' ? { ...binding, ...thresholds } : binding,
    unit: values.unit || undefined,
    min: values.min ?? suggestion?.min,
    max: values.max ?? suggestion?.max,
  };
  return { settings, thresholds, chosenField };
}

function checkDraft({ settings, thresholds }: WidgetDraft, context: z.RefinementCtx): void {
  const { min = -Infinity, max = Infinity } = settings;
  checkThresholdOrder(thresholds, context);
  if (min >= max) {
    context.addIssue({ code: 'custom', path: ['max'], message: 'Must be above the minimum' });
  }
}

export function createWidgetFormSchema(
  groupingSeparator: string,
): z.ZodType<WidgetDraft, WidgetFormValues> {
  const numberSchema = createOptionalDecimalSchema(groupingSeparator);
  const inputsSchema = widgetSchema.pick({ type: true, frameId: true, binding: true }).extend({
    chosenField: pubSubFieldSchema.omit({ id: true }).nullable(),
    sampleValue: z.custom<number>(),
    label: nameInputSchema,
    unit: z.string().trim().max(MAX_UNIT_LENGTH, `Use at most ${MAX_UNIT_LENGTH} characters`),
    decimals: z
      .string()
      .trim()
      .regex(/^\d+$/, DECIMALS_MESSAGE)
      .transform(Number)
      .pipe(z.number().max(MAX_DECIMALS, DECIMALS_MESSAGE)),
    min: numberSchema,
    max: numberSchema,
    lowAlarm: numberSchema,
    highAlarm: numberSchema,
  });
  return z
    .custom<WidgetFormValues>()
    .refine(({ type, binding }) => binding !== null || type === 'eventLog', {
      path: ['binding'],
      message: 'Choose what this widget shows',
    })
    .transform(clearHiddenInputs)
    .pipe(inputsSchema)
    .transform(createDraft)
    .superRefine(checkDraft);
}

/** Like the form schema, but treats an invalid input as empty, so that the preview follows typing. */
export function createPreviewDraft(
  formValues: WidgetFormValues,
  groupingSeparator: string,
): WidgetDraft {
  const values = clearHiddenInputs(formValues);
  const numberSchema = createOptionalDecimalSchema(groupingSeparator).catch(undefined);
  return createDraft({
    ...values,
    decimals: widgetSchema.shape.decimals.catch(DEFAULT_DECIMALS).parse(Number(values.decimals)),
    min: numberSchema.parse(values.min),
    max: numberSchema.parse(values.max),
    lowAlarm: numberSchema.parse(values.lowAlarm),
    highAlarm: numberSchema.parse(values.highAlarm),
  });
}

/** Returns the texts of the number inputs. */
export function formatNumberInputs(
  numbers: Partial<Record<NumberInputName, number>>,
  groupingSeparator: string,
): Record<NumberInputName, string> {
  return {
    min: formatOptionalDecimal(numbers.min, groupingSeparator),
    max: formatOptionalDecimal(numbers.max, groupingSeparator),
    lowAlarm: formatOptionalDecimal(numbers.lowAlarm, groupingSeparator),
    highAlarm: formatOptionalDecimal(numbers.highAlarm, groupingSeparator),
  };
}
