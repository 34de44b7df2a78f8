import type { CompanionWidgetType } from '@/models/dashboards/widgetTypes';
import type { ResolvedTagLink } from '@/models/tags/tagReading';
import type { NodeId } from '@/opcua/builtInTypes';
import type { MachineReader } from '@/services/companion/MachineReader';
import { createMachineryReader } from '@/services/companion/machineryReader';
import { createPackMlReader } from '@/services/companion/packMlReader';

const READER_FACTORIES = { packmlBadge: createPackMlReader, machineryCard: createMachineryReader };

interface CacheEntry {
  link: ResolvedTagLink;
  /** Absent while the variables of the object are being found. */
  reader?: MachineReader;
}

/** Holds the reader of each PackML badge and Machinery card, by widget id. */
export class MachineReaderCache {
  private readonly entries = new Map<string, CacheEntry>();

  constructor(private readonly onReaderCreated: () => void) {}

  /** Returns the reader for `link`, or starts to create it. A failure is retried by the next call. */
  requestReader(
    widgetId: string,
    type: CompanionWidgetType,
    link: ResolvedTagLink,
  ): MachineReader | undefined {
    const cachedEntry = this.entries.get(widgetId);
    if (cachedEntry?.link === link) return cachedEntry.reader;

    const entry: CacheEntry = { link };
    this.entries.set(widgetId, entry);
    READER_FACTORIES[type](link.session, link.nodeId).then(
      (reader) => {
        entry.reader = reader;
        this.onReaderCreated();
      },
      () => this.entries.delete(widgetId),
    );
    return undefined;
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
