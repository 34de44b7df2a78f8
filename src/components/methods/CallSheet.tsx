import type { ReactElement } from 'react';

import { DetailRow } from '@/components/ui/DetailRow';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { SheetActions } from '@/components/ui/SheetActions';
import { useCommandGuard } from '@/hooks/useCommandGuard';
import { usePlatform } from '@/hooks/useDependencies';
import { useIsConfirmEnabled } from '@/hooks/useIsConfirmEnabled';
import { useRecord } from '@/hooks/useWorkspace';
import type { CallRequest, CallResult } from '@/models/methods/methodCall';
import { formatParentPath } from '@/models/nodes/NodeChoice';
import { executeCall } from '@/services/methods/executeCall';

import { CallInputs } from './CallInputs';
import { CallResultView } from './CallResultView';

function CallSummary({ request }: { request: CallRequest }): ReactElement {
  const { session, method } = request.signature;
  const server = useRecord('servers', session.serverId);
  return (
    <>
      <RowGroup>
        <DetailRow label="Server" value={server?.name ?? ''} />
        <DetailRow label="Object" value={formatParentPath(method.node)} />
        <DetailRow label="Method" value={method.node.displayName} />
      </RowGroup>
      <CallInputs request={request} />
      <Notice tone="warning" title="This call may move equipment" />
    </>
  );
}

interface CallSheetProps {
  request: CallRequest;
  onResult(result: CallResult): void;
  onClose(): void;
}

/** Confirms one call and shows its result. Another call needs another sheet. */
export function CallSheet({ request, onResult, onClose }: CallSheetProps): ReactElement {
  const { device } = usePlatform();
  const { guard, state, leaveUnlessPending } = useCommandGuard<CallResult>();
  const isConfirmEnabled = useIsConfirmEnabled();
  const isFinished = state.phase === 'finished';
  const isSent = isFinished && state.result.outcome.kind !== 'notSent';
  const closeSheet = (): void => leaveUnlessPending(onClose);

  async function confirmCall(): Promise<void> {
    const result = await guard.sendOnce(() => executeCall(request));
    if (result === null) return;
    device.playHaptic(result.outcome.kind === 'accepted' ? 'success' : 'error');
    onResult(result);
  }

  return (
    <Sheet
      title={`Call ${request.signature.method.node.displayName}`}
      isDismissible={state.phase === 'idle'}
      onClose={closeSheet}
    >
      {isFinished ? <CallResultView result={state.result} /> : <CallSummary request={request} />}
      <SheetActions
        label={isSent ? 'Sent' : 'Confirm call'}
        cancelLabel={isFinished ? 'Done' : 'Cancel'}
        isLoading={state.phase === 'pending'}
        isDisabled={!isConfirmEnabled || isFinished}
        onPress={() => void confirmCall()}
        onCancel={closeSheet}
      />
    </Sheet>
  );
}
