import type { OperationLimitsOptions } from 'node-opcua';

import type { NodeId, StatusCode } from '@/opcua/builtInTypes';
import type { MessageMode, SecurityPolicy } from '@/opcua/connectionTypes';

import type { AlarmName, PlainEvent } from './model/alarms';
import type { PackMlStateName } from './model/packMlStates';
import type { TagValue } from './model/tags';
import type { TestCredentialsOptions } from './testCredentials';

type TestNodeSet = 'builtInTypes' | 'largeByteString' | 'largeFolder' | 'longHistory';

export interface SimulatorOptions {
  /** The address to listen on. Defaults to 127.0.0.1. */
  host?: string;
  /** Defaults to an ephemeral port. */
  port?: number;
  /** The host name in the endpoint URLs and in the certificate. Defaults to `host`. */
  advertisedHostName?: string;

  /** Defaults to the four policies that the app implements. */
  securityPolicies?: (SecurityPolicy | 'Basic128Rsa15' | 'Basic256')[];
  messageModes?: MessageMode[];
  certificate?: Partial<TestCredentialsOptions>;
  /** Sends a certificate that an authority issued, followed by the authority's. */
  hasCertificateChain?: boolean;
  rejectsClientCertificates?: boolean;
  rejectsUserCertificates?: boolean;
  tokenLifetimeMs?: number;

  maxSessions?: number;
  maxBrowseContinuationPoints?: number;
  operationLimits?: OperationLimitsOptions;

  /** Loads the Machinery, PackML and Robotics nodesets and adds their machines. */
  hasCompanionMachines?: boolean;
  /** Inserts a namespace at index 2, which increments every higher index. */
  hasExtraNamespace?: boolean;
  testNodes?: TestNodeSet[];
  /** Defaults to `LARGE_FOLDER_CHILD_COUNT`. */
  largeFolderChildCount?: number;
}

export interface SimulatorIdentity {
  endpointUrl: string;
  port: number;
  /** Of the leaf certificate, as 40 upper-case hex digits. */
  thumbprintSha1: string;
}

/** NodeIds are those of model/nodeIds.ts, also with `hasExtraNamespace`. */
export interface LineControls {
  /** Stops the simulation of that variable. */
  setValue(nodeId: NodeId, value: TagValue, statusCode?: StatusCode): void;
  /** Types up to XmlElement have the app's representation; others are node-opcua's text form. */
  getValue(nodeId: NodeId): TagValue;
  raiseAlarm(alarmName: AlarmName): void;
  clearAlarm(alarmName: AlarmName): void;
  emitEvent(event: PlainEvent): void;
  emitEvents(eventCount: number): void;
  setPackMlState(stateName: PackMlStateName): void;
}

export interface SessionControls {
  getSessionCount(): number;
  getSubscriptionCount(): number;
  /** Counts the received requests of a service, such as `Write`, `Call` or `ActivateSession`. */
  getRequestCount(serviceName: string): number;
  /** Counts the continuation points that were issued and neither used nor released. */
  getHistoryContinuationPointCount(): number;
  /** Deletes every subscription without notice and keeps the sessions. */
  deleteSubscriptions(): void;
  /** Deletes every session without notice and keeps the channels. */
  deleteSessions(): void;
}

export type SimulatorControls = LineControls & SessionControls;

/** The IPC messages between tests/support/startSimulator.ts and childProcess.ts. */
export interface ControlRequest {
  requestId: number;
  controlName: keyof SimulatorControls | 'start';
  parameters: unknown[];
}

export interface ControlResponse {
  requestId: number;
  result?: unknown;
  error?: unknown;
}
