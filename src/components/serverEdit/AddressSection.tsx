import ScanSearch from 'lucide-react-native/icons/scan-search';
import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { useNetworkInterfaces } from '@/hooks/useNetworkInterfaces';
import { useServices } from '@/hooks/useServices';
import { describeFailure } from '@/models/connection/describeFailure';
import { applyEndpoint } from '@/models/servers/endpointChoices';
import type { Endpoint } from '@/opcua/connectionTypes';
import { completeEndpointUrl } from '@/opcua/endpointUrl';
import type { EndpointsResult } from '@/services/connection/ConnectionManager';

import { EndpointSheet } from './EndpointSheet';
import type { ServerForm } from './ServerForm';

interface Discovery {
  endpointUrl: string;
  /** Absent while the request is pending. */
  result?: EndpointsResult;
}

export function AddressSection({ form }: { form: ServerForm }): ReactElement {
  const { control } = form;
  const { connectionManager } = useServices();
  const interfaces = useNetworkInterfaces();
  const typedUrl = useWatch({ control, name: 'endpointUrl' });
  const [latestDiscovery, setDiscovery] = useState<Discovery | null>(null);
  // Editing the address abandons the request, so a typing error does not cost a timeout.
  const discovery = latestDiscovery?.endpointUrl === typedUrl ? latestDiscovery : null;
  const { endpoints, failure } = discovery?.result ?? {};
  const server = { ...form.getValues(), endpointUrl: typedUrl };
  const description = failure && describeFailure({ failure, server, interfaces });

  async function discoverEndpoints(): Promise<void> {
    if (!(await form.trigger('endpointUrl', { shouldFocus: true }))) return;
    const endpointUrl = completeEndpointUrl(form.getValues('endpointUrl'));
    const pendingDiscovery = { endpointUrl };
    form.setValue('endpointUrl', endpointUrl, { shouldDirty: true });
    setDiscovery(pendingDiscovery);
    const result = await connectionManager.getEndpoints(endpointUrl);
    setDiscovery((current) => (current === pendingDiscovery ? { endpointUrl, result } : current));
  }

  function selectEndpoint(endpoint: Endpoint): void {
    form.reset(applyEndpoint(form.getValues(), endpoint), { keepDefaultValues: true });
  }

  return (
    <Section title="Server">
      <FormTextField
        control={control}
        name="endpointUrl"
        label="Endpoint URL"
        kind="url"
        placeholder="opc.tcp://192.168.0.1:4840"
        hint="An IP address is enough for port 4840"
        returnKeyType="search"
        onSubmitEditing={() => void discoverEndpoints()}
      />
      <Button
        label="Get endpoints"
        icon={ScanSearch}
        variant="primaryOutline"
        isLoading={discovery !== null && !discovery.result}
        onPress={() => void discoverEndpoints()}
      />
      {description && (
        <Notice tone="danger" title={description.title} message={description.remedy} />
      )}
      <FormTextField control={control} name="name" label="Name" placeholder="Filler PLC" />
      {endpoints && (
        <EndpointSheet
          endpoints={endpoints}
          onSelect={selectEndpoint}
          onClose={() => setDiscovery(null)}
        />
      )}
    </Section>
  );
}
