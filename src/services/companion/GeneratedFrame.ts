import type { WidgetTemplate } from '@/models/dashboards/dashboardEdits';
import type { NodeBinding } from '@/models/records/dashboard';
import type { NodeId } from '@/opcua/builtInTypes';

/** The node's EngineeringUnits and EURange, when it has them, replace `unit`, `min` and `max`. */
export interface GeneratedWidget extends Omit<WidgetTemplate, 'binding' | 'decimals'> {
  /** `undefined` for an optional node that the server lacks, whose widget is then omitted. */
  nodeId: NodeId | undefined;
  bindingOptions?: Pick<NodeBinding, 'valuePath' | 'highAlarm'>;
  decimals?: number;
}

/** A frame without any existing node is omitted. */
export interface GeneratedFrame {
  title: string;
  widgets: GeneratedWidget[];
}
