import type { ReactElement } from 'react';

import { ThumbprintRow } from '@/components/certificates/Thumbprint';
import { DetailRow } from '@/components/ui/DetailRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { TONE_COLORS } from '@/components/ui/tone';
import { useConnectionState } from '@/hooks/useConnectionState';
import { useNetworkInterfaces } from '@/hooks/useNetworkInterfaces';
import { useRetrySeconds } from '@/hooks/useRetrySeconds';
import { useSettings } from '@/hooks/useSettings';
import { formatTime } from '@/lib/formatTime';
import { describeFailure } from '@/models/connection/describeFailure';
import { formatClockOffset, isClockOffsetLarge } from '@/models/connection/formatClockOffset';
import { selectInterface } from '@/models/connection/interfaceChoice';
import { getDisplayAddress, INTERFACE_LABELS } from '@/models/connection/interfaceLabels';
import { AUTH_TYPE_LABELS, formatSecurity } from '@/models/connection/securityLabels';
import { getTrustKey } from '@/models/connection/trust';
import type { Server } from '@/models/records/server';
import { needsApplicationCredentials } from '@/opcua/connectionTypes';
import { parseEndpointUrl } from '@/opcua/endpointUrl';
import type { NetworkInterface } from '@/platform/network';
import type { ConnectionState } from '@/stores/connectionStore';

import { CONNECTION_STATUSES } from './useConnectionStatus';

interface DetailsProps {
  server: Server;
  connection: ConnectionState;
}

/** Returns the interface that Connect would use. */
function predictInterface(
  interfaces: NetworkInterface[],
  { endpointUrl }: Server,
): NetworkInterface | null {
  const validUrl = getTrustKey(endpointUrl);
  return validUrl === null ? null : selectInterface(interfaces, parseEndpointUrl(validUrl).host);
}

function RouteRows({ server, connection }: DetailsProps): ReactElement {
  const { securityPolicy, messageMode, authType, username } = server;
  const { state, lastError, session } = connection;
  const interfaces = useNetworkInterfaces();
  const networkInterface =
    state === 'disconnected' || (!session && lastError?.reason === 'noAddress')
      ? predictInterface(interfaces, server)
      : connection.networkInterface;
  const localAddress =
    session?.info.localAddress ?? (networkInterface && getDisplayAddress(networkInterface));
  return (
    <RowGroup>
      <DetailRow label="Address" value={server.endpointUrl} isMono />
      <DetailRow
        label="Interface"
        value={networkInterface ? INTERFACE_LABELS[networkInterface.type] : 'None'}
      />
      <DetailRow label="Local IP" value={localAddress ?? 'None'} isMono={localAddress !== null} />
      <DetailRow
        label="Security"
        value={formatSecurity(securityPolicy, messageMode)}
        valueColor={securityPolicy === 'None' ? 'warning' : undefined}
      />
      <DetailRow
        label="User"
        value={(authType === 'username' && username) || AUTH_TYPE_LABELS[authType]}
      />
    </RowGroup>
  );
}

function SessionRows({ server, connection }: DetailsProps): ReactElement {
  const { state, attempt, lastError, session } = connection;
  const interfaces = useNetworkInterfaces();
  const retrySeconds = useRetrySeconds(connection.retryAtMs);
  const { tone, label } = CONNECTION_STATUSES[state];
  const product = [session?.info.productName, session?.info.softwareVersion]
    .filter(Boolean)
    .join(' ');
  const clockOffsetMs = (session?.info ?? lastError)?.clockOffsetMs ?? null;
  return (
    <RowGroup>
      <DetailRow label="State" value={label} valueColor={TONE_COLORS[tone]} />
      {state === 'reconnecting' && (
        <DetailRow
          label={`Attempt ${attempt + 1}`}
          value={retrySeconds === null ? 'Running' : `In ${retrySeconds} s`}
        />
      )}
      {product !== '' && <DetailRow label="Product" value={product} />}
      {clockOffsetMs !== null && (
        <DetailRow
          label="Server clock"
          value={formatClockOffset(clockOffsetMs)}
          valueColor={isClockOffsetLarge(clockOffsetMs) ? 'warning' : undefined}
        />
      )}
      {lastError && (
        <DetailRow
          label="Last error"
          value={`${formatTime(lastError.timeMs)} · ${describeFailure({ failure: lastError, server, interfaces }).title}`}
        />
      )}
      {lastError && (
        <DetailRow label="Technical detail" value={lastError.detail} isMono isCopyable />
      )}
    </RowGroup>
  );
}

function ThumbprintSection({
  server,
  connection: { session, lastError },
}: DetailsProps): ReactElement | null {
  const clientThumbprint = useSettings(({ clientCertificate }) =>
    needsApplicationCredentials(server.securityPolicy, server.authType)
      ? clientCertificate?.thumbprint
      : undefined,
  );
  const rows = Object.entries({
    'Server certificate': (session?.info ?? lastError)?.serverCertificate?.thumbprintSha1,
    'Client certificate': clientThumbprint,
    'User certificate': server.userCertificate?.thumbprint,
  }).flatMap(([label, thumbprint]) =>
    thumbprint ? [<ThumbprintRow key={label} label={label} thumbprint={thumbprint} />] : [],
  );
  return rows.length === 0 ? null : (
    <Section title="SHA-1 thumbprints">
      <RowGroup>{rows}</RowGroup>
    </Section>
  );
}

export function ConnectionDetails({ server }: { server: Server }): ReactElement {
  const connection = useConnectionState(server.id);
  return (
    <>
      <RouteRows server={server} connection={connection} />
      <Section title="Session">
        <SessionRows server={server} connection={connection} />
      </Section>
      {connection.state !== 'rejected' && (
        <ThumbprintSection server={server} connection={connection} />
      )}
    </>
  );
}
