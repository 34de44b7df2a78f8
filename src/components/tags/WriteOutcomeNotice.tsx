import { type ReactElement, useState } from 'react';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Notice } from '@/components/ui/Notice';
import { NoticeButton } from '@/components/ui/NoticeButton';
import { describeWriteOutcome } from '@/models/tags/describeWriteOutcome';
import { formatWriteValue } from '@/models/tags/writeInput';
import type { WriteResult } from '@/models/tags/writeOutcome';

interface WriteOutcomeNoticeProps extends WriteResult {
  onRewriteArray(): void;
}

export function WriteOutcomeNotice({
  request,
  outcome,
  onRewriteArray,
}: WriteOutcomeNoticeProps): ReactElement {
  const [isConfirmingRewrite, setIsConfirmingRewrite] = useState(false);
  return (
    <Notice {...describeWriteOutcome(request, outcome)}>
      {outcome.kind === 'elementRefused' && (
        <NoticeButton
          label="Rewrite the whole array…"
          onPress={() => setIsConfirmingRewrite(true)}
        />
      )}
      {isConfirmingRewrite && (
        <ConfirmSheet
          title="Rewrite the whole array?"
          message={`The app will read the array, set element ${request.elementIndex} to ${formatWriteValue(request.link, request.value)} and write every element back. This overwrites any change that the PLC or another client makes to the other elements in between.`}
          confirmLabel="Rewrite array"
          isDestructive
          onConfirm={onRewriteArray}
          onClose={() => setIsConfirmingRewrite(false)}
        />
      )}
    </Notice>
  );
}
