import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AlarmState } from '@/models/alarmState';
import type { WriterAddress } from '@/models/pubsub/fieldAddress';
import type { TrustedServer } from '@/models/records/certificates';
import type { PubSubField } from '@/models/records/pubSub';
import type { BuiltInTypeId, DataValue } from '@/opcua/builtInTypes';
import type { PubSubTransportErrorReason } from '@/pubsub/PubSubTransport';
import type { UnreadableReason } from '@/pubsub/UnreadableMessageError';

export type SourceFailureReason =
  | PubSubTransportErrorReason
  | 'noNetwork'
  | 'interfaceMissing'
  | 'addressInvalid'
  | 'passwordMissing'
  | 'passwordUnencrypted'
  | 'keysMissing'
  | 'certificateChanged';

export interface SourceFailure {
  reason: SourceFailureReason;
  /** Set for `certificateChanged`. */
  certificateChange?: { trustedServer: TrustedServer; presentedThumbprint: string };
}

export interface SourceStatus {
  /** An open source is `receiving` for 10 s after a message, and `listening` otherwise. */
  state: 'stopped' | 'connecting' | 'listening' | 'receiving' | 'reconnecting' | 'error';
  failure: SourceFailure | null;
  /** On the `performance.now()` clock. Set while `reconnecting`. */
  retryAtMs: number | null;
}

export const STOPPED_STATUS: SourceStatus = { state: 'stopped', failure: null, retryAtMs: null };

export interface SourceStatistics {
  messagesPerSecond: number;
  /** DataSetMessages that gaps in the sequence numbers reveal. */
  lostCount: number;
  unreadableCount: number;
  lastUnreadableReason: UnreadableReason | 'malformed' | null;
  /** Messages that arrived faster than the phone could process them. */
  droppedCount: number;
  isFieldLimitReached: boolean;
}

export const EMPTY_STATISTICS: SourceStatistics = {
  messagesPerSecond: 0,
  lostCount: 0,
  unreadableCount: 0,
  lastUnreadableReason: null,
  droppedCount: 0,
  isFieldLimitReached: false,
};

/** Replaced only when something visible changes, so a repeated value renders nothing. */
export interface LiveField {
  /** `null` until the first value. Its timestamps are those of the last change. */
  dataValue: DataValue | null;
  alarmState: AlarmState;
  isStale: boolean;
  /** On the `performance.now()` clock. Set only while stale, and not for retained MQTT data. */
  lastReceivedAtMs: number | null;
  /** Whether the publisher changed its DataSet, and the record matches none of the new fields. */
  isMissing: boolean;
}

export const WAITING_FIELD: LiveField = {
  dataValue: null,
  alarmState: 'normal',
  isStale: false,
  lastReceivedAtMs: null,
  isMissing: false,
};

/** A field that was received, has a record, or both. */
export interface DiscoveredField {
  /** Selects the `LiveField`. */
  key: string;
  /** The id of the record, or `null` when the field has none. */
  fieldId: string | null;
  name: string;
  /** The type of the latest value that had one. */
  builtInType: BuiltInTypeId;
  /** Whether thresholds and charts apply. True until a value shows otherwise. */
  isNumeric: boolean;
  /** The content of the existing record, or of the one that would be created. */
  record: Omit<PubSubField, 'id'>;
}

export interface DiscoveredWriter {
  key: string;
  title: string;
  address: WriterAddress;
  majorVersion: number | null;
  networkMessageNumber: number;
  /** Whether the writer sends RawData for which no layout is known. */
  isLayoutMissing: boolean;
  /** Whether records hold indexes of another version, with no metadata to remap them. */
  hasOutdatedFields: boolean;
  fields: DiscoveredField[];
}

export interface AlarmLogEntry {
  id: number;
  /** Milliseconds since the Unix epoch, on the device's clock. */
  timeMs: number;
  sourceId: string;
  fieldId: string;
  fieldName: string;
  alarmState: AlarmState;
  builtInType: BuiltInTypeId;
  /** A Boolean is 0 or 1. */
  value: number | bigint;
  /** The threshold that was crossed, or `null` for a return to normal. */
  threshold: number | null;
}

export interface PubSubState {
  /** By source id. */
  statuses: ReadonlyMap<string, SourceStatus>;
  /** By source id. */
  statistics: ReadonlyMap<string, SourceStatistics>;
  /** By source id. */
  writers: ReadonlyMap<string, readonly DiscoveredWriter[]>;
  /** By `DiscoveredField.key` and by record id. Store updates mutate it, so select an entry. */
  liveFields: ReadonlyMap<string, LiveField>;
  /** Recent values by record id, oldest first. */
  trends: ReadonlyMap<string, readonly number[]>;
  /** Newest first. */
  alarmLog: readonly AlarmLogEntry[];
}

export function createPubSubStore(): StoreApi<PubSubState> {
  return createStore<PubSubState>(() => ({
    statuses: new Map(),
    statistics: new Map(),
    writers: new Map(),
    liveFields: new Map(),
    trends: new Map(),
    alarmLog: [],
  }));
}
