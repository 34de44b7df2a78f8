import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { FormTextField } from '@/components/ui/FormTextField';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useConnectionState } from '@/hooks/useConnectionState';
import { AUTH_TYPE_LABELS } from '@/models/connection/securityLabels';
import type { Server } from '@/models/records/server';
import { hasConsentForAddress, hasPasswordForAddress } from '@/models/servers/serverForm';
import { AUTH_TYPES } from '@/opcua/connectionTypes';
import { getCurrentFailure } from '@/stores/connectionStore';

import type { ServerForm } from './ServerForm';
import { UserCertificateField } from './UserCertificateField';

const AUTH_TYPE_OPTIONS = AUTH_TYPES.map((value) => ({ value, label: AUTH_TYPE_LABELS[value] }));

interface LoginSectionProps {
  form: ServerForm;
  server: Server | undefined;
}

function UsernameFields({ form: { control }, server }: LoginSectionProps): ReactElement {
  const consentField = useController({ control, name: 'allowUnencryptedPassword' }).field;
  const typedUrl = useWatch({ control, name: 'endpointUrl' });
  const hasSavedPassword = hasPasswordForAddress(server, typedUrl);
  const failure = getCurrentFailure(useConnectionState(server?.id ?? ''));
  return (
    <>
      <FormTextField control={control} name="username" label="Username" kind="verbatim" />
      <FormTextField
        control={control}
        name="password"
        label="Password"
        kind="password"
        autoFocus={failure?.reason === 'userRejected'}
        placeholder={hasSavedPassword ? 'Saved' : undefined}
        hint={
          hasSavedPassword
            ? 'Leave empty to keep the saved password'
            : 'Kept in this phone’s secure storage'
        }
      />
      {hasConsentForAddress(server, typedUrl) && (
        <RowGroup>
          <SwitchRow
            title="Allow unencrypted password"
            subtitle="You agreed to this for this address"
            value={consentField.value}
            onChange={consentField.onChange}
          />
        </RowGroup>
      )}
    </>
  );
}

export function LoginSection({ form, server }: LoginSectionProps): ReactElement {
  const authTypeField = useController({ control: form.control, name: 'authType' }).field;
  return (
    <Section title="Login">
      <SegmentedControl
        accessibilityLabel="Login"
        options={AUTH_TYPE_OPTIONS}
        value={authTypeField.value}
        onChange={authTypeField.onChange}
      />
      {authTypeField.value === 'username' && <UsernameFields form={form} server={server} />}
      {authTypeField.value === 'certificate' && <UserCertificateField form={form} />}
    </Section>
  );
}
