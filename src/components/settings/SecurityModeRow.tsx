import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { type ReactElement, useState } from 'react';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useServices } from '@/hooks/useServices';
import { useSettings } from '@/hooks/useSettings';

export function SecurityModeRow(): ReactElement {
  const { settingsRepository } = useServices();
  const isSecure = useSettings((settings) => settings.securityMode === 'secure');
  const [isConfirming, setIsConfirming] = useState(false);

  function handleChange(shouldBeSecure: boolean): void {
    if (shouldBeSecure) {
      settingsRepository.updateSettings({ securityMode: 'secure' });
    } else {
      setIsConfirming(true);
    }
  }

  return (
    <>
      <SwitchRow
        title="Secure mode"
        subtitle={
          isSecure
            ? 'Asks before trusting a server and rejects a changed certificate'
            : 'Off: the app is in development mode'
        }
        icon={isSecure ? ShieldCheck : ShieldAlert}
        value={isSecure}
        onChange={handleChange}
      />
      {isConfirming && (
        <ConfirmSheet
          title="Switch to development mode?"
          message="The app will accept any server certificate and record no trust. Another device on the network could pose as your PLC and read your password. Use it only on a test bench."
          confirmLabel="Switch mode"
          isDestructive
          onConfirm={() => settingsRepository.updateSettings({ securityMode: 'development' })}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
