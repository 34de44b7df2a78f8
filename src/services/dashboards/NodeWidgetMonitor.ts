import type { ServerSession } from '@/models/connection/ServerSession';
import { canShareBinding, isCompanionType } from '@/models/dashboards/widgetTypes';
import type { NodeWidget } from '@/models/records/dashboard';
import type { Server } from '@/models/records/server';
import { createNamespaceMap, createStoredNode, isSameStoredNode } from '@/models/storedNodes';
import { areValuesEqual } from '@/models/values/areValuesEqual';
import type { DataValue, NodeId } from '@/opcua/builtInTypes';
import type { Platform } from '@/platform/Platform';
import { TagPoller } from '@/services/tags/TagPoller';
import type { NodeSample, NodeWidgetStore } from '@/stores/nodeWidgetStore';
import type { TagValueState } from '@/stores/tagValueStore';

import { createValueSample } from './createValueSample';
import { MachineReaderCache } from './MachineReaderCache';
import {
  applySamples,
  clearWidgets,
  extendTrends,
  markStale,
  type NodeSamples,
} from './nodeWidgetUpdates';

interface MonitorOptions {
  server: Pick<Server, 'namespaceUris' | 'pollMs'>;
  session: ServerSession | null;
  widgets: readonly NodeWidget[];
}

function hasSameTarget(left: NodeWidget, right: NodeWidget): boolean {
  return (
    left.id === right.id &&
    canShareBinding(left.type, right.type) &&
    isSameStoredNode(left.binding, right.binding) &&
    areValuesEqual(left.binding.valuePath, right.binding.valuePath)
  );
}

/** Polls the widgets that are bound to one server, and writes their live data to `store`. */
export class NodeWidgetMonitor {
  /** The owner starts and stops it. Its tags have the ids of widgets, or the NodeIds of machine variables. */
  readonly poller: TagPoller;

  private readonly machineReaders = new MachineReaderCache(() => this.configurePoller());
  private options: MonitorOptions | null = null;
  /** On the `performance.now()` clock. `null` unless the readings are live. */
  private lastReceivedAtMs: number | null = null;
  /** The `lastReadTimeMs` of the latest poll whose samples are in `store`. */
  private storedReadTimeMs: number | null = null;

  constructor(
    private readonly platform: Pick<Platform, 'appState' | 'device'>,
    private readonly store: NodeWidgetStore,
  ) {
    this.poller = new TagPoller(platform.appState);
    this.poller.store.subscribe((state, previous) => void this.handlePollerState(state, previous));
  }

  configure(options: MonitorOptions): void {
    const { session, widgets = [] } = this.options ?? {};
    const unchanged = options.widgets.filter((next) =>
      widgets.some((other) => hasSameTarget(other, next)),
    );
    const changed = options.widgets.filter((widget) => !unchanged.includes(widget));
    this.options = options;
    this.store.setState((state) => clearWidgets(state, changed));
    this.machineReaders.retainWidgets(
      session === options.session ? unchanged.map(({ id }) => id) : [],
    );
    this.configurePoller();
  }

  /** One Read covers the bound nodes and the machine variables, so nested states are consistent. */
  private configurePoller(): void {
    if (!this.options) return;
    const { server, session, widgets } = this.options;
    const sessionUris = session?.info.namespaceUris ?? [];
    const namespaceUris = [...server.namespaceUris, ...sessionUris];
    const namespaceMap = createNamespaceMap(sessionUris, namespaceUris);
    const machineTags = this.machineReaders.listNodeIds().map((nodeId) => ({
      id: nodeId,
      ...createStoredNode({ nodeId, browsePath: null }, namespaceMap),
    }));
    const tags = [...widgets.map(({ id, binding }) => ({ ...binding, id })), ...machineTags];
    this.poller.configure({ session, namespaceUris, tags, pollMs: server.pollMs, isCyclic: true });
  }

  private async handlePollerState(state: TagValueState, previous: TagValueState): Promise<void> {
    // The previous poll is still being sampled if that needs a request whose response is slow.
    const isNewPoll = state.lastReadTimeMs !== previous.lastReadTimeMs;
    if (isNewPoll && previous.lastReadTimeMs !== this.storedReadTimeMs) this.markReadingsStale();

    // Sampling fails when the request for a type definition does, and the next poll repeats it.
    const samples = state.isLive ? await this.createSamples(state).catch(() => null) : null;
    if (state !== this.poller.store.getState()) return;
    if (samples) this.storeSamples(samples, state.lastReadTimeMs);
    else this.markReadingsStale();
  }

  private async createSamples({ readings }: TagValueState): Promise<NodeSamples> {
    const samples = new Map<NodeWidget, NodeSample | null>();
    for (const widget of this.options?.widgets ?? []) {
      const sample = await this.createSample(widget, readings);
      if (sample !== undefined) samples.set(widget, sample);
    }
    return samples;
  }

  /** Resolves to `undefined` until the variables of `widget` have been read. */
  private async createSample(
    { id, type, binding }: NodeWidget,
    readings: TagValueState['readings'],
  ): Promise<NodeSample | null | undefined> {
    const { link, dataValue } = readings.get(id) ?? {};
    if (link && link.state !== 'resolved') return null;
    if (!link || !dataValue) return undefined;
    if (!isCompanionType(type)) return createValueSample(link, dataValue, binding.valuePath);

    const reader = this.machineReaders.requestReader(id, type, link);
    const values = new Map<NodeId, DataValue>();
    for (const nodeId of reader?.nodeIds ?? []) {
      const value = readings.get(nodeId)?.dataValue;
      if (!value) return undefined;
      values.set(nodeId, value);
    }
    return reader?.createSample(values);
  }

  private storeSamples(samples: NodeSamples, readTimeMs: number | null): void {
    const previous = this.store.getState();
    const next = applySamples(previous, samples);
    const isNewPoll = readTimeMs !== this.storedReadTimeMs;
    this.storedReadTimeMs = readTimeMs;
    this.lastReceivedAtMs = performance.now();
    this.store.setState(isNewPoll ? extendTrends(next, samples.keys()) : next);

    const lastEntryId = previous.alarmLog[0]?.id ?? 0;
    if (next.alarmLog.some((entry) => entry.id > lastEntryId && entry.alarmState !== 'normal')) {
      this.platform.device.playHaptic('warning');
    }
  }

  private markReadingsStale(): void {
    const { options, lastReceivedAtMs } = this;
    if (!options || lastReceivedAtMs === null) return;
    this.lastReceivedAtMs = null;
    this.store.setState((state) => markStale(state, options.widgets, lastReceivedAtMs));
  }
}
