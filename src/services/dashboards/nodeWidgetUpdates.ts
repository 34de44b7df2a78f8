import { shallow } from 'zustand/vanilla/shallow';

import { evaluateAlarm, getAlarmValue } from '@/models/dashboards/widgetValue';
import type { NodeWidget } from '@/models/records/dashboard';
import { areValuesEqual } from '@/models/values/areValuesEqual';
import { getPlottedValue } from '@/models/values/numericTypes';
import { appendTrendSample, EMPTY_TREND } from '@/models/values/trend';
import {
  MISSING_READING,
  type NodeSample,
  type NodeWidgetState,
  type WidgetReading,
} from '@/stores/nodeWidgetStore';
import { WAITING_FIELD } from '@/stores/pubSubStore';

const MAX_LOG_ENTRY_COUNT = 1_000;

/** By widget. `null` means that the server lacks what the widget is bound to. */
export type NodeSamples = ReadonlyMap<NodeWidget, NodeSample | null>;

/** Only an observed change has a time, because many servers stamp a value when it is read. */
function getNameChangeTimeMs(previous: WidgetReading, sample: NodeSample): number | undefined {
  if (previous.isStale || previous.valueName === undefined) return undefined;
  return previous.valueName === sample.valueName ? previous.nameChangeTimeMs : Date.now();
}

/** Ignores timestamps, which no widget shows. */
function isSameReading(left: WidgetReading, right: WidgetReading): boolean {
  return (
    left.isStale === right.isStale &&
    left.alarmState === right.alarmState &&
    left.valueName === right.valueName &&
    left.dataValue?.statusCode === right.dataValue?.statusCode &&
    areValuesEqual(left.dataValue?.value, right.dataValue?.value) &&
    shallow(left.details, right.details)
  );
}

/** Updates the readings and logs each change of an alarm state. Unchanged readings keep their identity. */
export function applySamples(state: NodeWidgetState, samples: NodeSamples): NodeWidgetState {
  const readings = new Map(state.readings);
  let { alarmLog } = state;
  for (const [{ id: widgetId, binding }, sample] of samples) {
    if (sample === null) {
      readings.set(widgetId, MISSING_READING);
      continue;
    }
    const previous = readings.get(widgetId) ?? WAITING_FIELD;
    const alarmState = evaluateAlarm(previous.alarmState, sample.dataValue, binding);
    const nameChangeTimeMs = getNameChangeTimeMs(previous, sample);
    const reading = { ...WAITING_FIELD, ...sample, alarmState, nameChangeTimeMs };
    if (!isSameReading(previous, reading)) readings.set(widgetId, reading);
    if (alarmState === previous.alarmState) continue;

    const { builtInType } = sample.dataValue;
    const value = getAlarmValue(sample.dataValue);
    const threshold =
      { high: binding.highAlarm, low: binding.lowAlarm, normal: null }[alarmState] ?? null;
    const id = (alarmLog[0]?.id ?? 0) + 1;
    const entry = { id, timeMs: Date.now(), widgetId, alarmState, builtInType, value, threshold };
    alarmLog = [entry, ...alarmLog].slice(0, MAX_LOG_ENTRY_COUNT);
  }
  return { ...state, readings, alarmLog };
}

/** Appends the current value of each widget to its trend, or a gap for a stale value. */
export function extendTrends(
  state: NodeWidgetState,
  widgets: Iterable<NodeWidget>,
): NodeWidgetState {
  const trends = new Map(state.trends);
  for (const { id } of widgets) {
    const reading = state.readings.get(id);
    const value = reading?.isStale ? NaN : getPlottedValue(reading?.dataValue);
    trends.set(id, appendTrendSample(trends.get(id) ?? EMPTY_TREND, value));
  }
  return { ...state, trends };
}

export function markStale(
  state: NodeWidgetState,
  widgets: readonly NodeWidget[],
  lastReceivedAtMs: number,
): NodeWidgetState {
  const readings = new Map(state.readings);
  for (const { id } of widgets) {
    const reading = readings.get(id);
    if (reading?.dataValue) readings.set(id, { ...reading, isStale: true, lastReceivedAtMs });
  }
  return extendTrends({ ...state, readings }, widgets);
}

/** Discards the data of `widgets`, which belongs to their previous bindings. */
export function clearWidgets(
  state: NodeWidgetState,
  widgets: readonly NodeWidget[],
): NodeWidgetState {
  if (widgets.length === 0) return state;
  const isRetained = (widgetId: string): boolean => !widgets.some(({ id }) => id === widgetId);
  return {
    readings: new Map([...state.readings].filter(([widgetId]) => isRetained(widgetId))),
    trends: new Map([...state.trends].filter(([widgetId]) => isRetained(widgetId))),
    alarmLog: state.alarmLog.filter(({ widgetId }) => isRetained(widgetId)),
  };
}
