import type { StatusCode } from '@/opcua/builtInTypes';
import { StatusCodes } from '@/opcua/generated/StatusCodes';

const SECOND_MS = 1_000;
const MINUTE_MS = 60 * SECOND_MS;
const HOUR_MS = 60 * MINUTE_MS;
const RETENTION_MS = 7 * 24 * HOUR_MS;

const HISTORY_INTERVAL_MS = 10 * SECOND_MS;

interface HistorySample {
  timeMs: number;
  value: number | boolean | null;
  statusCode: StatusCode;
}

/** Returns the samples from `startTimeMs` to `endTimeMs` inclusive, oldest first. */
export type HistorySource = (startTimeMs: number, endTimeMs: number) => HistorySample[];

function listSampleTimes(startTimeMs: number, endTimeMs: number, intervalMs: number): number[] {
  const firstIndex = Math.ceil(startTimeMs / intervalMs);
  const length = Math.floor(endTimeMs / intervalMs) - firstIndex + 1;
  return Array.from({ length }, (_, index) => (firstIndex + index) * intervalMs);
}

/** Samples the last seven days of `getValue` on demand, so history agrees with the live value. */
export function createHistory(getValue: (timeMs: number) => number | boolean): HistorySource {
  return (startTimeMs, endTimeMs) =>
    listSampleTimes(
      Math.max(startTimeMs, Date.now() - RETENTION_MS),
      Math.min(endTimeMs, Date.now()),
      HISTORY_INTERVAL_MS,
    ).map((timeMs) => ({ timeMs, value: getValue(timeMs), statusCode: StatusCodes.Good }));
}

/** In each UTC hour, sets one sample at minute 20 to `spikeValue` and minutes 40 to 42 to Bad. */
export function addSpikesAndGaps(source: HistorySource, spikeValue: number): HistorySource {
  return (startTimeMs, endTimeMs) =>
    source(startTimeMs, endTimeMs).map((sample) => {
      const minute = (sample.timeMs % HOUR_MS) / MINUTE_MS;
      if (minute >= 40 && minute < 43) {
        return { ...sample, value: null, statusCode: StatusCodes.BadSensorFailure };
      }
      return minute === 20 ? { ...sample, value: spikeValue } : sample;
    });
}

const LONG_HISTORY_START_MS = Date.UTC(2025, 0, 1);
const LONG_HISTORY_VALUE_COUNT = 25_000;

/** The range of `TestNodeIds.longHistory`: one sample a second, whose value is its index. */
export const LONG_HISTORY_RANGE = {
  startTimeMs: LONG_HISTORY_START_MS,
  endTimeMs: LONG_HISTORY_START_MS + (LONG_HISTORY_VALUE_COUNT - 1) * SECOND_MS,
};

export function readLongHistory(startTimeMs: number, endTimeMs: number): HistorySample[] {
  return listSampleTimes(
    Math.max(startTimeMs, LONG_HISTORY_RANGE.startTimeMs),
    Math.min(endTimeMs, LONG_HISTORY_RANGE.endTimeMs),
    SECOND_MS,
  ).map((timeMs) => ({
    timeMs,
    value: (timeMs - LONG_HISTORY_START_MS) / SECOND_MS,
    statusCode: StatusCodes.Good,
  }));
}
