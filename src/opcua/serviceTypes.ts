import type {
  DataValue,
  ExpandedNodeId,
  NodeId,
  QualifiedName,
  StatusCode,
  Variant,
} from './builtInTypes';

/** The attributes that the app reads (OPC 10000-6 §A.1). */
export const AttributeId = {
  NodeId: 1,
  NodeClass: 2,
  BrowseName: 3,
  DisplayName: 4,
  Description: 5,
  IsAbstract: 8,
  EventNotifier: 12,
  Value: 13,
  DataType: 14,
  ValueRank: 15,
  ArrayDimensions: 16,
  AccessLevel: 17,
  UserAccessLevel: 18,
  Historizing: 20,
  Executable: 21,
  UserExecutable: 22,
  DataTypeDefinition: 23,
} as const;

/** OPC 10000-3 §8.29. */
export const NodeClass = {
  Object: 1,
  Variable: 2,
  Method: 4,
  ObjectType: 8,
  VariableType: 16,
  ReferenceType: 32,
  DataType: 64,
  View: 128,
} as const;

export interface BrowseItem {
  nodeId: NodeId;
  /** Defaults to HierarchicalReferences. Subtypes are always included. */
  referenceTypeId?: NodeId;
  isInverse?: boolean;
}

export interface Reference {
  referenceTypeId: NodeId;
  nodeId: ExpandedNodeId;
  browseName: QualifiedName;
  displayName: string;
  /** One of `NodeClass`. */
  nodeClass: number;
  typeDefinitionId: NodeId | null;
}

export interface BrowseOutcome {
  /** A Bad code may accompany the references of earlier pages. */
  statusCode: StatusCode;
  references: Reference[];
}

/** A path along forward hierarchical references. */
export interface BrowsePathItem {
  startingNodeId: NodeId;
  browseNames: readonly QualifiedName[];
}

export interface BrowsePathOutcome {
  statusCode: StatusCode;
  targetIds: NodeId[];
}

export interface ReadItem {
  readonly nodeId: NodeId;
  /** One of `AttributeId`. */
  readonly attributeId: number;
}

export interface WriteItem {
  nodeId: NodeId;
  value: Variant;
  /** A NumericRange such as `3`; `value` is then an array with the elements of that range. */
  indexRange?: string;
}

export interface MethodCall {
  objectId: NodeId;
  methodId: NodeId;
  inputArguments: readonly Variant[];
}

export interface MethodOutcome {
  statusCode: StatusCode;
  inputArgumentResults: StatusCode[];
  outputArguments: Variant[];
}

export interface HistoryQuery {
  nodeId: NodeId;
  startTimeMs: number;
  endTimeMs: number;
  maxValueCount: number;
  onProgress?(valueCount: number): void;
  /** Ends the read after the current page, with `completion` set to `cancelled`. */
  signal?: AbortSignal;
}

export interface HistoryOutcome {
  /** The node's result. A Bad code may accompany the values of earlier pages. */
  statusCode: StatusCode;
  /**
   * Oldest first, without bounding values. `serverTimestampMs` is set only when
   * `sourceTimestampMs` is `null`.
   */
  values: DataValue[];
  /** `stalled`: the server kept returning empty pages with a continuation point. */
  completion: 'complete' | 'limitReached' | 'stalled' | 'cancelled';
}

/** The condition fields of an event (OPC 10000-9 §5.5.2). A state is `null` when its type lacks it. */
export interface ConditionState {
  conditionId: NodeId;
  /** `null` for the current state of the condition. */
  branchId: NodeId | null;
  conditionName: string | null;
  retain: boolean;
  active: boolean | null;
  acked: boolean | null;
  confirmed: boolean | null;
  comment: string | null;
}

export interface ServerEvent {
  /** Base64. */
  eventId: string;
  eventTypeId: NodeId;
  timeMs: number;
  sourceName: string;
  message: string;
  severity: number;
  condition: ConditionState | null;
}

/** Callbacks are called in the order of the server's notifications. */
export interface EventSubscriptionListener {
  onEvents(events: ServerEvent[]): void;
  /** The server repeats every retained condition before `onRefreshEnd` (OPC 10000-9 §4.5). */
  onRefreshStart(): void;
  onRefreshEnd(): void;
  /** Earlier conditions may be missing until the next `onRefreshEnd`. New events still arrive. */
  onRefreshRefused(statusCode: StatusCode): void;
  /** The server lost the subscription and refused to create it again. Not called on a lost link. */
  onError(error: Error): void;
}

export interface EventSubscription {
  /** Never rejects. The listener is not called afterwards. */
  close(): Promise<void>;
}

export interface ConditionAction {
  conditionId: NodeId;
  /** The `eventId` of the notification that the user acted on. */
  eventId: string;
  comment: string;
}
