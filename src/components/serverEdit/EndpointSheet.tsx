import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Signature from 'lucide-react-native/icons/signature';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { SheetActions } from '@/components/ui/SheetActions';
import { Text } from '@/components/ui/Text';
import { AUTH_TYPE_LABELS, MESSAGE_MODE_LABELS } from '@/models/connection/securityLabels';
import {
  getPolicyName,
  isDeprecatedEndpoint,
  listEndpointChoices,
} from '@/models/servers/endpointChoices';
import type { Endpoint } from '@/opcua/connectionTypes';

const MODE_ICONS = { None: LockOpen, Sign: Signature, SignAndEncrypt: Lock };

interface EndpointSheetProps {
  endpoints: Endpoint[];
  /** Called after `onClose`. */
  onSelect(endpoint: Endpoint): void;
  onClose(): void;
}

function describeUnsupported(endpoints: Endpoint[]): string {
  const names = endpoints
    .filter(({ securityPolicy }) => securityPolicy === null)
    .map(
      (endpoint) =>
        getPolicyName(endpoint) + (isDeprecatedEndpoint(endpoint) ? ' (deprecated)' : ''),
    );
  return names.length === 0 ? '' : `The app does not support ${[...new Set(names)].join(' or ')}.`;
}

function EndpointChoices({ endpoints, onSelect, onClose }: EndpointSheetProps): ReactElement {
  const [selectedIndex, setSelectedIndex] = useState(0);
  const choices = listEndpointChoices(endpoints);
  const selected = choices[selectedIndex];
  const unsupportedNote = describeUnsupported(endpoints);

  if (!selected) {
    const message =
      `${unsupportedNote} Activate Basic256Sha256 or an AES policy on the server.`.trim();
    return (
      <>
        <Notice tone="warning" title="No usable endpoint" message={message} />
        <Button label="Back to the server" variant="outline" onPress={onClose} />
      </>
    );
  }

  function confirmSelection(endpoint: Endpoint): void {
    onClose();
    onSelect(endpoint);
  }

  const logins = selected.authTypes.map((authType) => AUTH_TYPE_LABELS[authType]).join(', ');
  return (
    <>
      <View role="radiogroup" className="-mx-5">
        {choices.map((choice, index) => (
          <ListRow
            key={index}
            role="radio"
            aria-checked={choice === selected}
            title={getPolicyName(choice)}
            subtitle={
              MESSAGE_MODE_LABELS[choice.messageMode] +
              (index === 0 && choices.length > 1 ? ' · Strongest' : '')
            }
            icon={MODE_ICONS[choice.messageMode]}
            accessory={choice === selected && <Icon icon={Check} color="primary" />}
            className="min-h-12 px-5 py-1"
            onPress={() => setSelectedIndex(index)}
          />
        ))}
      </View>
      <Text variant="secondary" color="foreground-muted">
        {`Logins: ${logins || 'none that the app supports'}. ${unsupportedNote}`}
      </Text>
      <SheetActions
        label="Use endpoint"
        onPress={() => confirmSelection(selected)}
        onCancel={onClose}
      />
    </>
  );
}

/** Lists what a server offers, with the strongest endpoint preselected. */
export function EndpointSheet(props: EndpointSheetProps): ReactElement {
  const subtitle = props.endpoints[0]?.applicationName || undefined;
  return (
    <Sheet title="Choose an endpoint" subtitle={subtitle} onClose={props.onClose}>
      <EndpointChoices {...props} />
    </Sheet>
  );
}
