import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { FormTextField } from '@/components/ui/FormTextField';
import { RowGroup } from '@/components/ui/RowGroup';
import { SelectField } from '@/components/ui/SelectField';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { applyTlsToBrokerUrl, hasTlsScheme } from '@/models/pubsub/sourceAddress';
import type { PubSubSource } from '@/models/records/pubSub';

import type { SourceForm } from './SourceForm';

const CERTIFICATE_CHECK_OPTIONS = [
  {
    value: false,
    label: 'Public authority',
    description: 'The phone verifies the certificate and the host name.',
  },
  {
    value: true,
    label: 'Trust on first use',
    description: 'For a private broker. You confirm its thumbprint once, and a change is rejected.',
  },
];

interface MqttFieldsProps {
  form: SourceForm;
  source: PubSubSource | undefined;
}

export function MqttFields({ form: { control, setValue }, source }: MqttFieldsProps): ReactElement {
  const { brokerUrl, tls, pinCertificate, username } = useWatch({ control, name: 'connection' });
  const encoding = useWatch({ control, name: 'messages.encoding' });
  const usesTls = tls || hasTlsScheme(brokerUrl);
  // Saving discards the stored password when the broker URL has changed.
  const hasStoredPassword =
    source?.transport === 'mqtt' &&
    source.passwordRef !== undefined &&
    source.brokerUrl === brokerUrl;

  function setTls(isEnabled: boolean): void {
    setValue('connection.tls', isEnabled, { shouldDirty: true });
    setValue('connection.brokerUrl', applyTlsToBrokerUrl(brokerUrl, isEnabled), {
      shouldDirty: true,
    });
  }

  return (
    <>
      <FormTextField
        control={control}
        name="connection.brokerUrl"
        label="Broker URL"
        kind="url"
        placeholder={applyTlsToBrokerUrl('mqtt://192.168.0.5:1883', usesTls)}
      />
      <FormTextField
        control={control}
        name="connection.topic"
        label="Topic"
        kind="verbatim"
        placeholder={`opcua/${encoding}/data/#`}
        hint="+ stands for one level, # for all levels below."
      />
      <RowGroup>
        <SwitchRow
          title="TLS"
          subtitle="Encrypts the connection to the broker"
          value={usesTls}
          onChange={setTls}
        />
      </RowGroup>
      {usesTls && (
        <SelectField
          label="Certificate check"
          options={CERTIFICATE_CHECK_OPTIONS}
          value={pinCertificate}
          hint={
            CERTIFICATE_CHECK_OPTIONS.find(({ value }) => value === pinCertificate)?.description
          }
          onChange={(value) => setValue('connection.pinCertificate', value, { shouldDirty: true })}
        />
      )}
      <FormTextField
        control={control}
        name="connection.username"
        label="Username"
        kind="verbatim"
        placeholder="Optional"
      />
      {username.trim() !== '' && (
        <FormTextField
          control={control}
          name="password"
          label="Password"
          kind="password"
          hint={
            hasStoredPassword
              ? 'Leave empty to keep the saved password'
              : 'Kept in this phone’s secure storage'
          }
        />
      )}
    </>
  );
}
