import { getReconnectDelayMs } from '@/lib/backoff';

import { BuiltInType, type StatusCode } from '../../builtInTypes';
import { ServiceError } from '../../errors';
import { NodeIds } from '../../generated/NodeIds';
import { StatusCodes } from '../../generated/StatusCodes';
import { isBadStatus } from '../../statusCodes';
import { callMethod } from '../commands';
import { isServiceFault } from '../operationResults';
import type { RequestSender } from '../RequestSender';

/** Calls ConditionRefresh for one subscription (OPC 10000-9 §5.5.7). */
export class ConditionRefresher {
  private attemptIndex = 0;
  private isStopped = false;
  private refreshTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly sender: RequestSender,
    private readonly subscriptionId: number,
    private readonly onRefused: (statusCode: StatusCode) => void,
  ) {}

  /** Never rejects: a server without conditions refuses the call and still sends plain events. */
  async requestRefresh(): Promise<void> {
    try {
      const { statusCode } = await callMethod(this.sender, {
        objectId: NodeIds.ConditionType,
        methodId: NodeIds.ConditionType_ConditionRefresh,
        inputArguments: [{ builtInType: BuiltInType.UInt32, value: this.subscriptionId }],
      });
      if (statusCode === StatusCodes.BadRefreshInProgress) this.scheduleRefresh();
      else if (isBadStatus(statusCode)) this.reportRefusal(statusCode);
    } catch (error) {
      if (error instanceof ServiceError) this.reportRefusal(error.statusCode);
      if (!isServiceFault(error, StatusCodes.BadServiceUnsupported)) this.scheduleRefresh();
    }
  }

  /** Backs off, because a refresh can itself overflow the queue and so call for the next one. */
  scheduleRefresh(): void {
    if (this.isStopped || this.refreshTimer !== undefined) return;
    const delayMs = getReconnectDelayMs(this.attemptIndex++);
    this.refreshTimer = setTimeout(() => {
      this.refreshTimer = undefined;
      void this.requestRefresh();
    }, delayMs);
  }

  resetBackoff(): void {
    this.attemptIndex = 0;
  }

  stop(): void {
    this.isStopped = true;
    clearTimeout(this.refreshTimer);
  }

  private reportRefusal(statusCode: StatusCode): void {
    if (!this.isStopped) this.onRefused(statusCode);
  }
}
