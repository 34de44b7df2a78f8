import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Unplug from 'lucide-react-native/icons/unplug';
import type { ReactElement } from 'react';

import { Thumbprint } from '@/components/certificates/Thumbprint';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useConnectionState } from '@/hooks/useConnectionState';
import { useFailureDescription } from '@/hooks/useFailureDescription';
import { useSettings } from '@/hooks/useSettings';
import { NO_SECURITY_DESCRIPTION } from '@/models/connection/securityLabels';
import type { Server } from '@/models/records/server';
import { getStatusName } from '@/opcua/statusCodes';

import { CertificateChangeNotice } from './CertificateChangeNotice';
import { ConnectStages } from './ConnectStages';

function ConnectedNotice({ server: { messageMode } }: { server: Server }): ReactElement {
  const isSecureMode = useSettings((settings) => settings.securityMode === 'secure');
  if (messageMode === 'None') {
    const message = `${NO_SECURITY_DESCRIPTION}. Anyone on this network can read or change the traffic.`;
    return (
      <Notice
        tone="warning"
        icon={ShieldAlert}
        title="Connected without security"
        message={message}
      />
    );
  }
  const protection = messageMode === 'Sign' ? 'signed but not encrypted' : 'signed and encrypted';
  return isSecureMode ? (
    <Notice
      tone="success"
      icon={ShieldCheck}
      title="Connected to a trusted server"
      message={`Messages are ${protection}.`}
    />
  ) : (
    <Notice
      tone="warning"
      icon={ShieldAlert}
      title="Connected to an unverified server"
      message={`Messages are ${protection}. Development mode does not check the certificate.`}
    />
  );
}

/** The top of the Connection screen: the state in a sentence and, after a failure, its remedy. */
export function ConnectionSummary({ server }: { server: Server }): ReactElement {
  const { state, lastError } = useConnectionState(server.id);
  const description = useFailureDescription(server.id);
  const clientCertificate = useSettings((settings) => settings.clientCertificate);

  if (state === 'connected') return <ConnectedNotice server={server} />;
  if (state === 'disconnected') {
    const message = 'The app sends nothing to this server until you connect.';
    return <Notice tone="neutral" icon={Unplug} title="Not connected" message={message} />;
  }
  if (!lastError || !description) {
    const message = 'A small PLC can take several seconds to set up a secure session.';
    return <Notice tone="info" icon={RefreshCw} title="Connecting…" message={message} />;
  }
  if (lastError.trustedServer) {
    return (
      <CertificateChangeNotice
        trustedServer={lastError.trustedServer}
        presentedThumbprint={lastError.serverCertificate?.thumbprintSha1 ?? null}
      />
    );
  }
  const tone = state === 'reconnecting' ? 'warning' : 'danger';
  return (
    <>
      <Notice tone={tone} title={description.title} message={description.remedy}>
        {lastError.statusCode !== undefined && (
          <Text variant="secondary" font="mono">
            {getStatusName(lastError.statusCode)}
          </Text>
        )}
        {description.action === 'shareClientCertificate' && clientCertificate && (
          <Thumbprint label="This app’s thumbprint" thumbprint={clientCertificate.thumbprint} />
        )}
      </Notice>
      {lastError.stage && <ConnectStages failedStage={description.stage ?? lastError.stage} />}
    </>
  );
}
