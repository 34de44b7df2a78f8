import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { Thresholds } from '@/models/records/common';
import type { Widget } from '@/models/records/dashboard';
import type { NodeWidgetStore, WidgetReading } from '@/stores/nodeWidgetStore';

import { useFieldTrend, useLiveField } from './usePubSub';
import { useWorkspace } from './useWorkspace';

type BoundWidget = Pick<Widget, 'id' | 'binding'>;

export const NodeWidgetStoreContext = createContext<NodeWidgetStore | null>(null);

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

export function useWidgetReading(widget: BoundWidget): WidgetReading {
  const liveField = useLiveField(getFieldId(widget));
  const nodeReading = useStore(useNodeWidgetStore(), (state) => state.readings.get(widget.id));
  return (widget.binding?.kind === 'node' && nodeReading) || liveField;
}

export function useWidgetTrend(widget: BoundWidget): readonly number[] {
  const fieldTrend = useFieldTrend(getFieldId(widget));
  const nodeTrend = useStore(useNodeWidgetStore(), (state) => state.trends.get(widget.id));
  return (widget.binding?.kind === 'node' && nodeTrend) || fieldTrend;
}

/** Returns `null` when the field or server of `binding` has been deleted. */
export function useBindingThresholds(binding: Widget['binding']): Thresholds | null {
  return useWorkspace(({ fields, servers }) => {
    if (binding === null) return {};
    if (binding.kind === 'field') return fields.find(({ id }) => id === binding.fieldId) ?? null;
    return servers.some(({ id }) => id === binding.serverId) ? binding : null;
  });
}
