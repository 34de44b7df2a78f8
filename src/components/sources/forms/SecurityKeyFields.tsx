import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { FormTextField } from '@/components/ui/FormTextField';
import { RowGroup } from '@/components/ui/RowGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';

import type { SourceForm } from './SourceForm';

export function SecurityKeyFields({
  form: { control, setValue },
}: {
  form: SourceForm;
}): ReactElement {
  const { isSecured, hasStoredKeys } = useWatch({ control, name: 'messages' });
  return (
    <>
      <RowGroup>
        <SwitchRow
          title="Signed or encrypted"
          subtitle="Accepts only messages secured with your keys"
          value={isSecured}
          onChange={(value) => setValue('messages.isSecured', value, { shouldDirty: true })}
        />
      </RowGroup>
      {isSecured && (
        <>
          <FormTextField
            control={control}
            name="messages.signingKey"
            label="Signing key"
            kind="password"
            placeholder="64 hex digits"
            hint={hasStoredKeys ? 'Leave all three empty to keep the saved keys.' : undefined}
          />
          <FormTextField
            control={control}
            name="messages.encryptingKey"
            label="Encrypting key"
            kind="password"
            placeholder="32 or 64 hex digits"
            hint="Leave this and the nonce empty if messages are only signed."
          />
          <FormTextField
            control={control}
            name="messages.keyNonce"
            label="Key nonce"
            kind="password"
            placeholder="8 hex digits"
          />
        </>
      )}
    </>
  );
}
