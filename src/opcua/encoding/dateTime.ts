/** 1601-01-01, the epoch of DateTime, which also stands for "no time" (OPC 10000-6 §5.2.2.5). */
export const MIN_DATE_TIME_MS = Date.UTC(1601, 0, 1);

/** Stands for this and every later time. */
export const MAX_DATE_TIME_MS = Date.UTC(9999, 11, 31, 23, 59, 59);

/** A DateTime counts ticks of 100 ns. */
export const TICKS_PER_MS = 10_000;
