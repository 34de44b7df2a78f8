import type { Server } from '@/models/records/server';
import type { ConnectStage } from '@/opcua/errors';
import type { NetworkInterface } from '@/platform/network';

import type { ConnectionFailure } from './ConnectionFailure';

/** What the user can do in the app about a failure. */
export type RemedyAction =
  'editServer' | 'openTrustedServers' | 'openClientCertificate' | 'shareClientCertificate';

/** A failure in the words of a plant engineer. */
export interface FailureDescription {
  title: string;
  remedy: string;
  action?: RemedyAction;
  /** Set when the cause is in an earlier stage than the one that failed. */
  stage?: ConnectStage;
}

export interface FailureContext {
  failure: ConnectionFailure;
  server: Pick<Server, 'endpointUrl' | 'securityPolicy' | 'messageMode' | 'authType' | 'username'>;
  /** The interfaces that are up now. */
  interfaces: readonly NetworkInterface[];
}

export type DescribeFailure = (context: FailureContext) => FailureDescription;
