import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { View } from 'react-native';

import { FormScreen } from '@/components/layout/FormScreen';
import { navigateBack } from '@/components/layout/navigateBack';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { UnsavedChangesGuard } from '@/components/layout/UnsavedChangesGuard';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useServices } from '@/hooks/useServices';
import { useSettings } from '@/hooks/useSettings';
import { useShowError } from '@/hooks/useShowToast';
import { useWorkspace } from '@/hooks/useWorkspace';
import { MAX_POLL_MS, MIN_POLL_MS } from '@/models/records/common';
import type { Server } from '@/models/records/server';
import { createServerFormValues, serverFormSchema } from '@/models/servers/serverForm';
import { saveServer } from '@/services/connection/saveServer';

import { AddressSection } from './AddressSection';
import { LoginSection } from './LoginSection';
import { SecuritySection } from './SecuritySection';
import type { ServerForm } from './ServerForm';

function MonitoringSection({ form: { control } }: { form: ServerForm }): ReactElement {
  return (
    <Section title="Monitoring">
      <FormTextField
        control={control}
        name="pollMs"
        label="Poll interval"
        kind="unsignedInteger"
        suffix="ms"
        hint={`From ${MIN_POLL_MS} to ${MAX_POLL_MS}`}
      />
      <RowGroup>
        <Controller
          control={control}
          name="autoReconnect"
          render={({ field }) => (
            <SwitchRow
              title="Reconnect automatically"
              subtitle="Keeps trying after a network fault"
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </RowGroup>
    </Section>
  );
}

/** Edits `server`, or adds a server to the active workspace when it is absent. */
export function ServerEditScreen({ server }: { server?: Server }): ReactElement {
  const services = useServices();
  const showError = useShowError();
  const workspace = useWorkspace((document) => document.workspace);
  const defaultPollMs = useSettings((settings) => settings.defaultPollMs);
  const [serverId] = useState(() => server?.id ?? services.platform.crypto.createUuid());
  const form: ServerForm = useForm({
    resolver: zodResolver(serverFormSchema),
    defaultValues: createServerFormValues(server, defaultPollMs),
  });
  const { isDirty, isSubmitting } = form.formState;

  function submitForm(navigate: () => void): void {
    void form.handleSubmit(async (output) => {
      try {
        await saveServer(services, { id: serverId, workspaceId: workspace.id }, output);
      } catch (error) {
        showError(error, 'The login could not be saved in the phone’s secure storage.');
        return;
      }
      form.reset(form.getValues());
      navigate();
    })();
  }

  function openConnection(): void {
    services.connectionManager.connect(serverId);
    router.replace(`/server/${serverId}/connection`);
  }

  const footer = (
    <View className="flex-row gap-2.5">
      <Button
        label="Save"
        variant={server ? 'primary' : 'outline'}
        isDisabled={isSubmitting}
        className="flex-1"
        onPress={() => submitForm(navigateBack)}
      />
      {!server && (
        <Button
          label="Save and connect"
          isDisabled={isSubmitting}
          className="flex-2"
          onPress={() => submitForm(openConnection)}
        />
      )}
    </View>
  );
  const title = server ? 'Edit server' : 'New server';
  return (
    <FormScreen
      header={<ScreenHeader title={title} subtitle={server?.name ?? workspace.name} />}
      footer={footer}
    >
      <AddressSection form={form} />
      <SecuritySection form={form} />
      <LoginSection form={form} server={server} />
      <MonitoringSection form={form} />
      <UnsavedChangesGuard hasUnsavedChanges={isDirty} />
    </FormScreen>
  );
}
