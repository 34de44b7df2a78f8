import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Notice } from '@/components/ui/Notice';
import { useServices } from '@/hooks/useServices';
import { useShowError } from '@/hooks/useShowToast';
import { createFileName } from '@/lib/createFileName';
import { SETTINGS_KEY } from '@/services/storage/storageKeys';
import type { UnreadableEntry } from '@/stores/storageStore';

const REASON_MESSAGES: Record<UnreadableEntry['reason'], string> = {
  corrupt: 'The saved data is damaged. It is kept unchanged, and you can share it for repair.',
  newerVersion: 'A newer version of PanelProbe saved this data. Update the app to open it.',
  readFailed: 'This phone did not return the saved data. Restart the app to try again.',
};

/** Reports stored data that did not load, and offers to share or delete it. */
export function UnreadableEntryNotice({ entry }: { entry: UnreadableEntry }): ReactElement {
  const { key, reason, text } = entry;
  const { platform, recordStorage } = useServices();
  const showError = useShowError();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const isSettings = key === SETTINGS_KEY;

  function shareText(content: string): void {
    platform.files
      .shareFile({ fileName: createFileName(key, 'json'), mimeType: 'application/json', content })
      .catch((error: unknown) => showError(error, 'The file could not be shared.'));
  }

  function deleteEntry(): void {
    recordStorage
      .deleteUnreadableEntry(key)
      .catch((error: unknown) => showError(error, 'The data could not be deleted.'));
  }

  return (
    <Notice
      tone="warning"
      title={isSettings ? 'Settings cannot be opened' : 'A workspace cannot be opened'}
      message={REASON_MESSAGES[reason]}
    >
      <View className="flex-row flex-wrap gap-2.5">
        {text !== null && (
          <Button
            label="Share as file"
            variant="outline"
            size="small"
            className="grow bg-card"
            onPress={() => shareText(text)}
          />
        )}
        <Button
          label="Delete"
          variant="dangerOutline"
          size="small"
          className="grow bg-card"
          onPress={() => setIsConfirmingDelete(true)}
        />
      </View>
      {isConfirmingDelete && (
        <ConfirmSheet
          title={isSettings ? 'Delete the stored settings?' : 'Delete this workspace?'}
          message={
            isSettings
              ? 'The trusted servers and the client certificate are lost. It cannot be undone.'
              : 'Its servers, tags and dashboards are lost. It cannot be undone.'
          }
          confirmLabel="Delete data"
          isDestructive
          onConfirm={deleteEntry}
          onClose={() => setIsConfirmingDelete(false)}
        />
      )}
    </Notice>
  );
}
