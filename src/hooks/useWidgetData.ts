import { createContext, use } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { getFillFractions, getScale, type Scale } from '@/models/dashboards/widgetScale';
import type { Thresholds } from '@/models/records/common';
import type { Widget } from '@/models/records/dashboard';
import { getPlottedValue } from '@/models/values/numericTypes';
import { listTrendSamples } from '@/models/values/trend';
import {
  getWidgetStatus,
  type NodeWidgetStore,
  type WidgetReading,
  type WidgetStatus,
} from '@/stores/nodeWidgetStore';

import { useFieldTrend, useLiveField, usePubSubState } from './usePubSub';
import { useWorkspace } from './useWorkspace';

type BoundWidget = Pick<Widget, 'id' | 'binding'>;

export const NodeWidgetStoreContext = createContext<NodeWidgetStore | null>(null);

/** An offscreen widget shows no value, rather than an old one that scrolling could reveal. */
export const IsWidgetOffscreenContext = createContext(false);

const UNBOUND_WIDGET: BoundWidget = { id: '', binding: null };

function useOnscreenWidget(widget: BoundWidget): BoundWidget {
  return use(IsWidgetOffscreenContext) ? UNBOUND_WIDGET : widget;
}

export function useNodeWidgetStore(): NodeWidgetStore {
  const store = use(NodeWidgetStoreContext);
  if (!store) {
    throw new Error('useNodeWidgetStore requires a NodeWidgetStoreContext ancestor');
  }
  return store;
}

/** No field has the empty id, so a widget with another binding selects the waiting state. */
function getFieldId({ binding }: BoundWidget): string {
  return binding?.kind === 'field' ? binding.fieldId : '';
}

export function useWidgetStatus(widget: BoundWidget): WidgetStatus {
  const fieldStatus = usePubSubState(
    useShallow((state) => getWidgetStatus(state.liveFields.get(getFieldId(widget)))),
  );
  const nodeStatus = useStore(
    useNodeWidgetStore(),
    useShallow((state) => getWidgetStatus(state.readings.get(widget.id))),
  );
  return widget.binding?.kind === 'node' ? nodeStatus : fieldStatus;
}

/** Renders its caller for each new value, so call it in the smallest component that shows one. */
export function useWidgetReading(boundWidget: BoundWidget): WidgetReading {
  const widget = useOnscreenWidget(boundWidget);
  const liveField = useLiveField(getFieldId(widget));
  const nodeReading = useStore(useNodeWidgetStore(), (state) => state.readings.get(widget.id));
  return (widget.binding?.kind === 'node' && nodeReading) || liveField;
}

/** Returns the filled part of a gauge or bar. */
export function useFillFractions(
  widget: BoundWidget & Partial<Scale>,
): [start: number, end: number] {
  return getFillFractions(getPlottedValue(useWidgetReading(widget).dataValue), getScale(widget));
}

export function useWidgetTrend(boundWidget: BoundWidget): readonly number[] {
  const widget = useOnscreenWidget(boundWidget);
  const fieldTrend = useFieldTrend(getFieldId(widget));
  const nodeTrend = useStore(useNodeWidgetStore(), (state) => state.trends.get(widget.id));
  return widget.binding?.kind === 'node' && nodeTrend ? listTrendSamples(nodeTrend) : fieldTrend;
}

/** Returns `null` when the field or server of `binding` has been deleted. */
export function useBindingThresholds(binding: Widget['binding']): Thresholds | null {
  return useWorkspace(({ fields, servers }) => {
    if (binding === null) return {};
    if (binding.kind === 'field') return fields.find(({ id }) => id === binding.fieldId) ?? null;
    return servers.some(({ id }) => id === binding.serverId) ? binding : null;
  });
}
