import { type AlarmState, getNextAlarmState, roundThresholdsToFloat } from '@/models/alarmState';
import type { Thresholds } from '@/models/records/common';
import type { PubSubField } from '@/models/records/pubSub';
import { BuiltInType, type BuiltInTypeId, type DataValue } from '@/opcua/builtInTypes';
import { isBadStatus } from '@/opcua/statusCodes';

import type { AlarmLog } from './AlarmLog';

const TREND_SAMPLE_COUNT = 120;

/** Booleans count as 0 and 1. */
export function isNumericValue({ builtInType, value }: DataValue): boolean {
  return builtInType <= BuiltInType.Double && typeof value !== 'object';
}

/** The alarm state and trend of one field record. */
export class FieldMonitor {
  alarmState: AlarmState = 'normal';
  trend: readonly number[] = [];
  /** The latest value that was neither Bad nor NaN. */
  private lastValidValue: number | bigint | null = null;
  private isLatestValueValid = false;
  private builtInType: BuiltInTypeId = BuiltInType.Null;
  private hasNewThresholds = false;
  private floatThresholds: Thresholds;

  constructor(
    public record: PubSubField,
    private readonly alarmLog: AlarmLog,
  ) {
    this.floatThresholds = roundThresholdsToFloat(record);
  }

  evaluateValue(dataValue: DataValue): void {
    const { value, statusCode } = dataValue;
    this.isLatestValueValid =
      isNumericValue(dataValue) && !isBadStatus(statusCode) && !Number.isNaN(value);
    if (this.isLatestValueValid) {
      this.lastValidValue = typeof value === 'boolean' ? Number(value) : (value as number | bigint);
      this.builtInType = dataValue.builtInType;
    }
    if (this.lastValidValue !== null) this.updateAlarmState(this.lastValidValue);
  }

  setRecord(record: PubSubField): void {
    const { lowAlarm, highAlarm } = this.record;
    this.hasNewThresholds ||= record.lowAlarm !== lowAlarm || record.highAlarm !== highAlarm;
    this.record = record;
    this.floatThresholds = roundThresholdsToFloat(record);
  }

  sampleTrend(): void {
    const sample = this.isLatestValueValid ? Number(this.lastValidValue) : NaN;
    // One more sample would not change how a constant trend is drawn.
    const isConstant = this.trend.length > 1 && this.trend.every((value) => value === sample);
    if (Number.isFinite(sample) && !isConstant) {
      this.trend = this.trend.slice(1 - TREND_SAMPLE_COUNT).concat(sample);
    }
  }

  private updateAlarmState(value: number | bigint): void {
    const thresholds = this.builtInType === BuiltInType.Float ? this.floatThresholds : this.record;
    // The hysteresis of the previous thresholds does not carry over.
    const initialState = this.hasNewThresholds ? 'normal' : this.alarmState;
    this.hasNewThresholds = false;
    const alarmState = getNextAlarmState(initialState, value, thresholds);
    if (alarmState === this.alarmState) return;
    this.alarmState = alarmState;
    this.alarmLog.addTransition(this.record, { alarmState, builtInType: this.builtInType, value });
  }
}
