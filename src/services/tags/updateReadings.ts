import type { ServerSession } from '@/models/connection/ServerSession';
import type { StoredNode } from '@/models/records/common';
import {
  applyDataValue,
  applyTagLink,
  type TagLink,
  type TagReading,
  type TrendUpdate,
} from '@/models/tags/tagReading';
import type { DataValue, NodeId } from '@/opcua/builtInTypes';
import { StatusCodes } from '@/opcua/generated/StatusCodes';
import { readValues } from '@/services/nodes/readAttributes';
import { resolveStoredNodes } from '@/services/nodes/resolveStoredNodes';

import { linkTags } from './linkTags';

export interface PolledTag extends StoredNode {
  id: string;
}

export interface TagSource {
  session: ServerSession;
  /** The namespace table of the server record. */
  namespaceUris: readonly string[];
  tags: readonly PolledTag[];
}

type Readings = ReadonlyMap<string, TagReading>;

function isLinkBroken({ link, dataValue }: TagReading): boolean {
  return link.state !== 'resolved' || dataValue?.statusCode === StatusCodes.BadNodeIdUnknown;
}

/**
 * Returns `readings` without the resolved tags whose NodeId is no longer at their browse path. A
 * download to the PLC can reassign NodeIds without ending the session.
 */
export async function removeOutdatedLinks(
  { session, namespaceUris, tags }: TagSource,
  readings: Readings,
): Promise<Readings> {
  const linkedTags = tags.filter(({ id }) => {
    const link = readings.get(id)?.link;
    return link?.state === 'resolved' && link.session === session;
  });
  if (linkedTags.length === 0) return readings;
  const resolutions = await resolveStoredNodes(session, namespaceUris, linkedTags);
  const nextReadings = new Map(readings);
  linkedTags.forEach(({ id }, index) => {
    if (resolutions[index]?.state !== 'resolved') nextReadings.delete(id);
  });
  return nextReadings;
}

/**
 * Returns `readings` with a link for each tag that has none in `source.session`. When
 * `retriesBrokenLinks` is set, it also resolves the tags again whose node was not found.
 */
export async function updateLinks(
  { session, namespaceUris, tags }: TagSource,
  readings: Readings,
  retriesBrokenLinks: boolean,
): Promise<Readings> {
  const unlinkedTags = tags.filter(({ id }) => {
    const reading = readings.get(id);
    if (!reading || (retriesBrokenLinks && isLinkBroken(reading))) return true;
    return reading.link.state === 'resolved' && reading.link.session !== session;
  });
  if (unlinkedTags.length === 0) return readings;
  const links = await linkTags(session, namespaceUris, unlinkedTags);
  const nextReadings = new Map(readings);
  unlinkedTags.forEach(({ id }, index) => {
    nextReadings.set(id, applyTagLink(readings.get(id), links[index] as TagLink));
  });
  return nextReadings;
}

/** Returns `readings` with the current value of each resolved tag, read in one call. */
export async function updateValues(
  { session, tags }: TagSource,
  readings: Readings,
  trendUpdate: TrendUpdate,
): Promise<Readings> {
  const tagIds: string[] = [];
  const nodeIds: NodeId[] = [];
  for (const { id } of tags) {
    const link = readings.get(id)?.link;
    if (link?.state !== 'resolved') continue;
    tagIds.push(id);
    nodeIds.push(link.nodeId);
  }
  const dataValues = await readValues(session.client, nodeIds);
  const nextReadings = new Map(readings);
  tagIds.forEach((id, index) => {
    const previous = readings.get(id) as TagReading;
    nextReadings.set(id, applyDataValue(previous, dataValues[index] as DataValue, trendUpdate));
  });
  return nextReadings;
}

/** Returns the tags whose value has changed its built-in type, which suggests another variable. */
export function listRetypedTags(
  tags: readonly PolledTag[],
  previous: Readings,
  next: Readings,
): PolledTag[] {
  return tags.filter(({ id }) => {
    const previousType = previous.get(id)?.dataValue?.builtInType;
    return previousType !== undefined && previousType !== next.get(id)?.dataValue?.builtInType;
  });
}
