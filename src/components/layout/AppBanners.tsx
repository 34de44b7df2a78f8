import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Banner } from '@/components/ui/Banner';
import { useServices } from '@/hooks/useServices';
import { useSettings } from '@/hooks/useSettings';
import { SETTINGS_KEY } from '@/services/storage/storageKeys';

function SaveFailureBanner(): ReactElement | null {
  const { recordStorage } = useServices();
  const { hasFailedWrite, unreadableEntries } = useStore(recordStorage.store);

  if (!hasFailedWrite) {
    return null;
  }
  if (unreadableEntries.some((entry) => entry.key === SETTINGS_KEY)) {
    return (
      <Banner
        tone="danger"
        icon={CircleAlert}
        message="Settings are not saved, because the stored ones cannot be read."
        action={{ label: 'Review', onPress: () => router.dismissTo('/') }}
      />
    );
  }
  return (
    <Banner
      tone="danger"
      icon={CircleAlert}
      message="Changes are not saved. Free some storage on this phone."
      action={{ label: 'Save again', onPress: () => void recordStorage.flushWrites() }}
    />
  );
}

/** The warnings that stay above every screen. */
export function AppBanners(): ReactElement {
  const securityMode = useSettings((settings) => settings.securityMode);
  return (
    <>
      {securityMode === 'development' && (
        <Banner
          tone="warning"
          icon={ShieldAlert}
          message="Development mode: any certificate is accepted"
        />
      )}
      <SaveFailureBanner />
    </>
  );
}
