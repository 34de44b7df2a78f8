import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CertificateChangeNotice } from '@/components/connection/CertificateChangeNotice';
import { Notice } from '@/components/ui/Notice';
import { NoticeButton } from '@/components/ui/NoticeButton';
import { useSourceStatistics, useSourceStatus } from '@/hooks/usePubSub';
import { useServices } from '@/hooks/useServices';
import { formatCount } from '@/lib/formatCount';
import { MAX_FIELD_COUNT } from '@/pubsub/limits';

import { FAILURE_DESCRIPTIONS, UNREADABLE_MESSAGES } from './sourceProblems';
import { openSourceEditor } from './sourceRoutes';

function FailureNotice({ sourceId }: { sourceId: string }): ReactElement | null {
  const { pubSubReceiver } = useServices();
  const { state, failure } = useSourceStatus(sourceId);
  if (failure === null) return null;

  const retryButton = (
    <NoticeButton
      label={state === 'reconnecting' ? 'Retry now' : 'Connect again'}
      onPress={() => pubSubReceiver.startSource(sourceId)}
    />
  );
  if (failure.certificateChange) {
    return (
      <>
        <CertificateChangeNotice {...failure.certificateChange} />
        <View className="flex-row flex-wrap gap-2">
          <NoticeButton
            label="Open Trusted Servers"
            onPress={() => router.navigate('/settings/trusted-servers')}
          />
          {retryButton}
        </View>
      </>
    );
  }
  return (
    <Notice
      tone={state === 'error' ? 'danger' : 'warning'}
      {...FAILURE_DESCRIPTIONS[failure.reason]}
    >
      <View className="flex-row flex-wrap gap-2">
        <NoticeButton label="Edit source" onPress={() => openSourceEditor(sourceId)} />
        {retryButton}
      </View>
    </Notice>
  );
}

/** Explains why a source is not open, and which messages or fields it leaves out. */
export function SourceNotices({ sourceId }: { sourceId: string }): ReactElement {
  const { pubSubReceiver } = useServices();
  const { unreadableCount, lastUnreadableReason, droppedCount, isFieldLimitReached } =
    useSourceStatistics(sourceId);
  const editButton = (
    <NoticeButton label="Edit source" onPress={() => openSourceEditor(sourceId)} />
  );
  const resetButton = (
    <NoticeButton label="Reset counts" onPress={() => pubSubReceiver.resetCounts(sourceId)} />
  );
  return (
    <>
      <FailureNotice sourceId={sourceId} />
      {lastUnreadableReason !== null && (
        <Notice
          tone="warning"
          title={formatCount(unreadableCount, 'unreadable message')}
          message={UNREADABLE_MESSAGES[lastUnreadableReason]}
        >
          <View className="flex-row flex-wrap gap-2">
            {editButton}
            {resetButton}
          </View>
        </Notice>
      )}
      {droppedCount > 0 && (
        <Notice
          tone="warning"
          title={`${formatCount(droppedCount, 'message')} skipped`}
          message="They arrived faster than this phone can read them, so short spikes may be missed. Stop other sources, or slow the publisher down."
        >
          {resetButton}
        </Notice>
      )}
      {isFieldLimitReached && (
        <Notice
          tone="warning"
          title={`Limit of ${formatCount(MAX_FIELD_COUNT, 'field')} reached`}
          message="Further fields are left out. Use a narrower topic, or a separate address for each publisher."
        >
          {editButton}
        </Notice>
      )}
    </>
  );
}
