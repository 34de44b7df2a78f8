import type { DataValue, NodeId } from '@/opcua/builtInTypes';
import type { NodeSample } from '@/stores/nodeWidgetStore';

/** The values of one poll. The key is optional so that an optional node needs no check. */
export type PolledValues = ReadonlyMap<NodeId | undefined, DataValue>;

/** Turns the variables of a PackML or Machinery object into a sample. Valid for one session. */
export interface MachineReader {
  /** The variables to read in each poll. */
  nodeIds: NodeId[];
  /** Resolves to `null` when the server no longer has what the widget is bound to. */
  createSample(values: PolledValues): Promise<NodeSample | null>;
}
