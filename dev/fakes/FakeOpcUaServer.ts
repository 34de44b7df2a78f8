import type { NodeId, StatusCode } from '@/opcua/builtInTypes';
import {
  AUTH_TYPES,
  type AuthType,
  type Endpoint,
  MESSAGE_MODES,
  SECURITY_POLICIES,
  type SecurityPolicy,
  type ServerCertificate,
} from '@/opcua/connectionTypes';
import type { OpcUaClient } from '@/opcua/OpcUaClient';
import { getSecurityPolicyUri } from '@/opcua/security/securityPolicies';

import { addLineNodes, addStandardNodes } from './opcua/addLineNodes';
import { addMachineryNodes, setFillerExecuting } from './opcua/addMachineryNodes';
import { addPackMlNodes, addPackMlTypes, setPackMlState } from './opcua/addPackMlNodes';
import { FakeAddressSpace } from './opcua/FakeAddressSpace';
import { FakeEventSource } from './opcua/FakeEventSource';
import type { FakeLink } from './opcua/FakeLink';
import {
  type AlarmName,
  createNumberedEvents,
  LINE_ALARMS,
  type PlainEvent,
} from '../simulator/model/alarms';
import type { PackMlStateName } from '../simulator/model/packMlStates';
import { getCurrentValue, type TagValue } from '../simulator/model/tags';
import { createServerCredentials, SERVER_DESCRIPTION } from '../simulator/serverIdentity';
import type { LineControls } from '../simulator/simulatorTypes';
import type { TestCredentialsOptions } from '../simulator/testCredentials';

export type RequestName = Exclude<keyof OpcUaClient, 'suspend' | 'disconnect'>;
export type RequestArgument<Name extends RequestName> = Parameters<OpcUaClient[Name]>[0];
type RecordedRequests = { [Name in RequestName]: RequestArgument<Name>[] };

export interface RequestFault {
  released?: Promise<void>;
  error?: Error;
  statusCode?: StatusCode;
}

function createCertificate(options: Partial<TestCredentialsOptions>): ServerCertificate {
  const { certificateDer, thumbprintSha1, applicationUri } = createServerCredentials({
    hostNames: ['192.168.0.1', '127.0.0.1', 'localhost'],
    ...options,
  });
  return { certificateDer, thumbprintSha1, applicationUri };
}

/** An in-memory copy of the simulator for `FakeOpcUaClient`. It starts no timer. */
export class FakeOpcUaServer implements LineControls {
  readonly addressSpace = new FakeAddressSpace();
  readonly eventSource = new FakeEventSource(this.addressSpace);
  /** The clients that have a session. A session outlives its link until `disconnect`. */
  readonly sessionOwners = new Set<OpcUaClient>();
  readonly links = new Set<FakeLink>();
  /** The first argument of each client call that was sent, oldest first. */
  readonly requests: RecordedRequests = {
    getEndpoints: [],
    connect: [],
    browse: [],
    translateBrowsePaths: [],
    read: [],
    write: [],
    call: [],
    readHistory: [],
    subscribeToEvents: [],
    acknowledgeCondition: [],
    confirmCondition: [],
  };

  /** Affects new connections only; `dropConnections` ends the open ones. */
  reachability: 'reachable' | 'portRefused' | 'hostUnreachable' | 'timeout' = 'reachable';
  securityPolicies: readonly SecurityPolicy[] = SECURITY_POLICIES;
  authTypes: readonly AuthType[] = AUTH_TYPES;
  certificate: ServerCertificate | null = createCertificate({});
  encryptsPasswords = true;
  rejectsClientCertificates = false;
  clockOffsetMs = 0;

  private readonly faultQueues = new Map<RequestName, RequestFault[]>();
  private serialNumber = 1;

  constructor() {
    addStandardNodes(this.addressSpace);
    addPackMlTypes(this.addressSpace);
    addLineNodes(this.addressSpace);
    addPackMlNodes(this.addressSpace);
    addMachineryNodes(this.addressSpace);
  }

  setValue(nodeId: NodeId, value: TagValue, statusCode?: StatusCode): void {
    this.addressSpace.setValue(nodeId, value, statusCode);
  }

  getValue(nodeId: NodeId): TagValue {
    return getCurrentValue(this.addressSpace.getTag(nodeId).value);
  }

  raiseAlarm(alarmName: AlarmName): void {
    this.eventSource.raiseAlarm(LINE_ALARMS[alarmName]);
  }

  clearAlarm(alarmName: AlarmName): void {
    this.eventSource.clearAlarm(LINE_ALARMS[alarmName]);
  }

  emitEvent(event: PlainEvent): void {
    this.eventSource.emitEvents([event]);
  }

  emitEvents(eventCount: number): void {
    this.eventSource.emitEvents(createNumberedEvents(eventCount));
  }

  setPackMlState(stateName: PackMlStateName): void {
    setPackMlState(this.addressSpace, stateName);
    setFillerExecuting(this.addressSpace, stateName === 'Execute');
  }

  getSessionCount(): number {
    return this.sessionOwners.size;
  }

  getSubscriptionCount(): number {
    return this.eventSource.subscriptions.size;
  }

  /** Increments every namespace index from 2. The controls keep taking the original NodeIds. */
  insertNamespace(): void {
    this.addressSpace.namespaces.insertNamespace();
  }

  /** Affects new connections only. */
  replaceCertificate(options: Partial<TestCredentialsOptions> = {}): void {
    this.certificate = createCertificate({ serialNumber: ++this.serialNumber, ...options });
  }

  dropConnections(): void {
    [...this.links].forEach((link) => link.drop());
  }

  /** The request is executed when the returned function is called, unless it has timed out. */
  holdNextRequest(requestName: RequestName): () => void {
    let release = (): void => {};
    this.queueFault(requestName, { released: new Promise((resolve) => (release = resolve)) });
    return release;
  }

  /** The request rejects with `error` and is not executed. */
  failNextRequest(requestName: RequestName, error: Error): void {
    this.queueFault(requestName, { error });
  }

  /** Each item of the request gets `statusCode`. A request without items rejects with it. */
  refuseNextRequest(requestName: RequestName, statusCode: StatusCode): void {
    this.queueFault(requestName, { statusCode });
  }

  getEndpoints(): Endpoint[] {
    return this.securityPolicies.flatMap((securityPolicy) =>
      MESSAGE_MODES.filter((mode) => (mode === 'None') === (securityPolicy === 'None')).map(
        (messageMode) => ({
          securityPolicy,
          securityPolicyUri: getSecurityPolicyUri(securityPolicy),
          messageMode,
          authTypes: [...this.authTypes],
          applicationName: SERVER_DESCRIPTION.applicationName,
          serverCertificate: this.certificate,
        }),
      ),
    );
  }

  /** For `FakeOpcUaClient`. Returns the fault that a test has queued for this request. */
  receiveRequest<Name extends RequestName>(
    requestName: Name,
    argument: RequestArgument<Name>,
  ): RequestFault {
    this.requests[requestName].push(argument);
    return this.faultQueues.get(requestName)?.shift() ?? {};
  }

  private queueFault(requestName: RequestName, fault: RequestFault): void {
    this.faultQueues.set(requestName, [...(this.faultQueues.get(requestName) ?? []), fault]);
  }
}
