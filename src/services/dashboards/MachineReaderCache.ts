import { shallow } from 'zustand/vanilla/shallow';

import type { CompanionWidgetType } from '@/models/dashboards/widgetTypes';
import type { ResolvedTagLink } from '@/models/tags/tagReading';
import type { NodeId } from '@/opcua/builtInTypes';
import type { MachineReader } from '@/services/companion/MachineReader';
import { createMachineryReader } from '@/services/companion/machineryReader';
import { createPackMlReader } from '@/services/companion/packMlReader';
import { RELINK_INTERVAL_MS } from '@/services/tags/TagPoller';

const READER_FACTORIES = { packmlBadge: createPackMlReader, machineryCard: createMachineryReader };

interface CacheEntry {
  link: ResolvedTagLink;
  /** Absent until the variables of the object have been found. */
  reader?: MachineReader;
  /** On the `performance.now()` clock. */
  nextLookupTimeMs: number;
}

/** Holds the reader of each PackML badge and Machinery card, by widget id. */
export class MachineReaderCache {
  private readonly entries = new Map<string, CacheEntry>();

  constructor(private readonly onNodeIdsChanged: () => void) {}

  /**
   * Returns the current reader for `link`. Starts a lookup of its variables on the first call,
   * after a failed lookup and every `RELINK_INTERVAL_MS`, because a PLC may reassign their NodeIds.
   */
  requestReader(
    widgetId: string,
    type: CompanionWidgetType,
    link: ResolvedTagLink,
  ): MachineReader | undefined {
    const cachedEntry = this.entries.get(widgetId);
    const entry: CacheEntry =
      cachedEntry?.link === link ? cachedEntry : { link, nextLookupTimeMs: 0 };
    if (performance.now() < entry.nextLookupTimeMs) return entry.reader;

    entry.nextLookupTimeMs = performance.now() + RELINK_INTERVAL_MS;
    this.entries.set(widgetId, entry);
    READER_FACTORIES[type](link.session, link.nodeId).then(
      (reader) => {
        const hasSameNodeIds = shallow(reader.nodeIds, entry.reader?.nodeIds);
        entry.reader = reader;
        if (!hasSameNodeIds) this.onNodeIdsChanged();
      },
      () => (entry.nextLookupTimeMs = 0),
    );
    return entry.reader;
  }

  retainWidgets(widgetIds: readonly string[]): void {
    for (const widgetId of this.entries.keys()) {
      if (!widgetIds.includes(widgetId)) this.entries.delete(widgetId);
    }
  }

  /** Returns the variables that all readers need. */
  listNodeIds(): NodeId[] {
    return [...new Set([...this.entries.values()].flatMap(({ reader }) => reader?.nodeIds ?? []))];
  }
}
