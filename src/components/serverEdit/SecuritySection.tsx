import { router } from 'expo-router';
import FileKey from 'lucide-react-native/icons/file-key';
import LockOpen from 'lucide-react-native/icons/lock-open';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { Field } from '@/components/ui/Field';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import type { Option } from '@/components/ui/OptionSheet';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SelectField } from '@/components/ui/SelectField';
import { useSettings } from '@/hooks/useSettings';
import { formatDate } from '@/lib/formatTime';
import { MESSAGE_MODE_LABELS, NO_SECURITY_DESCRIPTION } from '@/models/connection/securityLabels';
import type { SecurityPolicy } from '@/opcua/connectionTypes';

import type { ServerForm } from './ServerForm';

const POLICY_DESCRIPTIONS: [SecurityPolicy, string][] = [
  ['Aes256Sha256RsaPss', 'The strongest; needs recent firmware'],
  ['Aes128Sha256RsaOaep', 'Needs recent firmware'],
  ['Basic256Sha256', 'Offered by most PLCs'],
  ['None', NO_SECURITY_DESCRIPTION],
];
const POLICY_OPTIONS: Option<SecurityPolicy>[] = POLICY_DESCRIPTIONS.map(
  ([value, description]) => ({
    value,
    label: value,
    description,
  }),
);
const MODE_OPTIONS = (['SignAndEncrypt', 'Sign'] as const).map((value) => ({
  value,
  label: MESSAGE_MODE_LABELS[value],
}));

function ClientCertificateRow(): ReactElement {
  const validTo = useSettings((settings) => settings.clientCertificate?.validTo);
  return (
    <RowGroup>
      <ListRow
        title="Client certificate"
        subtitle={
          validTo ? `Valid until ${formatDate(validTo)}` : 'Created at the first connection'
        }
        icon={FileKey}
        onPress={() => router.navigate('/settings/certificate')}
      />
    </RowGroup>
  );
}

export function SecuritySection({ form: { control } }: { form: ServerForm }): ReactElement {
  const policyField = useController({ control, name: 'securityPolicy' }).field;
  const modeField = useController({ control, name: 'messageMode' }).field;
  return (
    <Section title="Security">
      <SelectField
        label="Security policy"
        options={POLICY_OPTIONS}
        value={policyField.value}
        onChange={policyField.onChange}
      />
      {policyField.value === 'None' ? (
        <Notice
          tone="warning"
          icon={LockOpen}
          title={NO_SECURITY_DESCRIPTION}
          message="Anyone on the network can read or change the traffic, or pose as this server."
        />
      ) : (
        <Field
          label="Message mode"
          hint={
            modeField.value === 'Sign' ? 'Others on the network can read the values' : undefined
          }
        >
          <SegmentedControl
            accessibilityLabel="Message mode"
            options={MODE_OPTIONS}
            value={modeField.value}
            onChange={modeField.onChange}
          />
        </Field>
      )}
      {policyField.value !== 'None' && <ClientCertificateRow />}
    </Section>
  );
}
