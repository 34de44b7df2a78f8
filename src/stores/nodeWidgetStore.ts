import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Trend } from '@/models/values/trend';
import type { BuiltInTypeId, DataValue, StatusCode } from '@/opcua/builtInTypes';

import { type AlarmLogEntry, type LiveField, WAITING_FIELD } from './pubSubStore';

/** The texts that a PackML badge or a Machinery card shows beside the state. */
type MachineDetails = Partial<
  Record<
    | 'mode'
    | 'model'
    | 'manufacturer'
    | 'serialNumber'
    | 'yearOfConstruction'
    | 'location'
    | 'operatingTime',
    string
  >
>;

/** The live data of a widget. The `LiveField` of a Pub/Sub field is a complete reading. */
export interface WidgetReading extends LiveField {
  /** The name of an enumeration value or of a machine state. */
  valueName?: string;
  /** When `valueName` changed between two consecutive polls, in ms since the Unix epoch. */
  nameChangeTimeMs?: number;
  details?: MachineDetails;
}

/** A reading without its value, which therefore changes rarely. */
export interface WidgetStatus extends Omit<WidgetReading, 'dataValue'> {
  /** `null` until the first value. */
  statusCode: StatusCode | null;
  builtInType?: BuiltInTypeId;
}

export function getWidgetStatus({
  dataValue,
  ...status
}: WidgetReading = WAITING_FIELD): WidgetStatus {
  return {
    ...status,
    statusCode: dataValue?.statusCode ?? null,
    builtInType: dataValue?.builtInType,
  };
}

export const MISSING_READING: WidgetReading = { ...WAITING_FIELD, isMissing: true };

/** What one poll has read for one widget. */
export interface NodeSample extends Pick<WidgetReading, 'valueName' | 'details'> {
  dataValue: DataValue;
}

export interface NodeLogEntry extends Omit<AlarmLogEntry, 'sourceId' | 'fieldId' | 'fieldName'> {
  widgetId: string;
}

export interface NodeWidgetState {
  /** By widget id. */
  readings: ReadonlyMap<string, WidgetReading>;
  /** By widget id. */
  trends: ReadonlyMap<string, Trend>;
  /** Newest first. */
  alarmLog: readonly NodeLogEntry[];
}

/** The live data of the widgets of one open dashboard that are bound to server nodes. */
export type NodeWidgetStore = StoreApi<NodeWidgetState>;

export function createNodeWidgetStore(): NodeWidgetStore {
  return createStore<NodeWidgetState>(() => ({
    readings: new Map(),
    trends: new Map(),
    alarmLog: [],
  }));
}
