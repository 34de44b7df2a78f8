import type { ServerSession } from '@/models/connection/ServerSession';
import type { ResolvedNode, UnresolvedNode } from '@/models/nodes/NodeResolution';
import type { VariableDetails } from '@/models/nodes/variableDetails';
import { areValuesEqual } from '@/models/values/areValuesEqual';
import { getNumericValue } from '@/models/values/numericTypes';
import { appendTrendSample, EMPTY_TREND, resumeTrend, type Trend } from '@/models/values/trend';
import type { DataValue } from '@/opcua/builtInTypes';
import { isBadStatus } from '@/opcua/statusCodes';

export interface ResolvedTagLink extends ResolvedNode {
  /** The session in which `nodeId` and `details` are valid. */
  session: ServerSession;
  details: VariableDetails;
}

export type TagLink = ResolvedTagLink | UnresolvedNode;

/** What is known about one polled node. Held in memory only. */
export interface TagReading {
  link: TagLink;
  /** `null` before the first read, and whenever `link` is not resolved. */
  dataValue: DataValue | null;
  trend: Trend;
}

function getTrendSample(link: ResolvedTagLink, dataValue: DataValue): number {
  if (isBadStatus(dataValue.statusCode) || link.details.dataType.enumValues) return NaN;
  return getNumericValue(dataValue) ?? NaN;
}

/** Ignores the server timestamp, which is not displayed and may change on every read. */
function isSameDataValue(left: DataValue, right: DataValue): boolean {
  return (
    left.sourceTimestampMs === right.sourceTimestampMs &&
    left.statusCode === right.statusCode &&
    left.builtInType === right.builtInType &&
    areValuesEqual(left.value, right.value)
  );
}

/** A value read under an earlier link stays only while the tag still resolves. */
export function applyTagLink(previous: TagReading | undefined, link: TagLink): TagReading {
  return previous && link.state === 'resolved'
    ? { ...previous, link }
    : { link, dataValue: null, trend: EMPTY_TREND };
}

/**
 * How a read affects the trend: `append` for a poll that follows another, `resume` for the first
 * poll after an interruption, and `clear` for a single read, which has no fixed interval.
 */
export type TrendUpdate = 'append' | 'resume' | 'clear';

function updateTrend(trend: Trend, sample: number, update: TrendUpdate): Trend {
  if (update === 'clear') return EMPTY_TREND;
  return update === 'resume' ? resumeTrend(trend, sample) : appendTrendSample(trend, sample);
}

/** Returns `previous` itself when nothing that is displayed has changed. */
export function applyDataValue(
  previous: TagReading,
  dataValue: DataValue,
  trendUpdate: TrendUpdate,
): TagReading {
  const { link } = previous;
  if (link.state !== 'resolved') return previous;
  const trend = updateTrend(previous.trend, getTrendSample(link, dataValue), trendUpdate);
  if (previous.dataValue === null || !isSameDataValue(previous.dataValue, dataValue)) {
    return { link, dataValue, trend };
  }
  return trend === previous.trend ? previous : { link, dataValue: previous.dataValue, trend };
}
