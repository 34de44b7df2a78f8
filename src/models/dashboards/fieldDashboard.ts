import { formatWriterTitle, getWriterKey } from '@/models/pubsub/fieldAddress';
import type { PubSubField } from '@/models/records/pubSub';
import { getPlottedValue, isFloatingPoint } from '@/models/values/numericTypes';
import type { DataValue } from '@/opcua/builtInTypes';

import type { DashboardTemplate, FrameTemplate, WidgetTemplate } from './dashboardEdits';
import { COLUMN_COUNT } from './gridLayout';
import { listThresholds, suggestScale } from './widgetScale';
import { DEFAULT_DECIMALS, DEFAULT_LOG_LABEL } from './widgetTypes';
import { suggestDecimals } from './widgetValue';

interface SelectedField {
  record: PubSubField;
  /** The latest value, if any. */
  dataValue: DataValue | null;
}

const ALARM_FRAME: FrameTemplate = {
  title: 'Alarms',
  widgets: [
    { type: 'eventLog', binding: null, label: DEFAULT_LOG_LABEL, decimals: DEFAULT_DECIMALS },
  ],
};

/** A field with thresholds gets a gauge, another measurement a sparkline, and the rest a number. */
function createFieldWidget({ record, dataValue }: SelectedField): WidgetTemplate {
  const value = getPlottedValue(dataValue);
  const settings = {
    binding: { kind: 'field', sourceId: record.sourceId, fieldId: record.id },
    label: record.name,
    decimals: suggestDecimals(value),
  } as const;
  if (listThresholds(record).length > 0) {
    return { ...settings, type: 'gauge', ...suggestScale(value, record) };
  }
  const isMeasurement = dataValue && isFloatingPoint(dataValue) && !Number.isNaN(value);
  return isMeasurement
    ? { ...settings, type: 'sparkline', w: 3, h: 6 }
    : { ...settings, type: 'number' };
}

/** An unpaired sparkline at the end would leave half of its row empty. */
function widenLastSparkline(frame: FrameTemplate): FrameTemplate {
  const { widgets } = frame;
  const lastWidget = widgets[widgets.length - 1];
  if (widgets.length % 2 === 0 || lastWidget?.type !== 'sparkline') return frame;
  return { ...frame, widgets: [...widgets.slice(0, -1), { ...lastWidget, w: COLUMN_COUNT }] };
}

/** Returns a frame for each DataSetWriter of `fields`, followed by an alarm log. */
export function createFieldDashboard(
  name: string,
  fields: readonly SelectedField[],
): DashboardTemplate {
  const framesByWriterKey = new Map<string, FrameTemplate>();
  for (const field of fields) {
    const writerKey = getWriterKey(field.record);
    const title = formatWriterTitle(field.record);
    const frame = framesByWriterKey.get(writerKey) ?? { title, widgets: [] };
    frame.widgets.push(createFieldWidget(field));
    framesByWriterKey.set(writerKey, frame);
  }
  const frames = [...framesByWriterKey.values()].map(widenLastSparkline);
  return { name, kind: 'pubsub', frames: [...frames, ALARM_FRAME] };
}
