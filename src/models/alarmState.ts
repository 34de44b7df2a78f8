import type { Thresholds } from './records/common';

export type AlarmState = 'normal' | 'low' | 'high';

const HYSTERESIS_RATIO = 0.01;

/** The span is the distance between the thresholds, or the magnitude of the only one. */
function getHysteresis({ lowAlarm = 0, highAlarm = 0 }: Thresholds): number {
  return Math.abs(highAlarm - lowAlarm) * HYSTERESIS_RATIO;
}

/**
 * An alarm starts beyond its threshold and ends once `value` is back by 1% of the span. NaN keeps
 * `currentState`, so callers pass NaN for a value with a Bad status.
 */
export function getNextAlarmState(
  currentState: AlarmState,
  value: number | bigint,
  thresholds: Thresholds,
): AlarmState {
  const { lowAlarm = -Infinity, highAlarm = Infinity } = thresholds;
  if (value > highAlarm) return 'high';
  if (value < lowAlarm) return 'low';
  if (currentState === 'normal' || Number.isNaN(value)) return currentState;

  const hysteresis = getHysteresis(thresholds);
  const isInsideBand =
    currentState === 'high' ? value > highAlarm - hysteresis : value < lowAlarm + hysteresis;
  return isInsideBand ? currentState : 'normal';
}

/** The Float 4.8 is 4.80000019, which must not count as above a threshold of 4.8. */
export function roundThresholdsToFloat({ lowAlarm, highAlarm }: Thresholds): Thresholds {
  return {
    lowAlarm: lowAlarm && Math.fround(lowAlarm),
    highAlarm: highAlarm && Math.fround(highAlarm),
  };
}
