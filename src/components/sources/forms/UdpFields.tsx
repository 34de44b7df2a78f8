import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { FormTextField } from '@/components/ui/FormTextField';
import type { Option } from '@/components/ui/OptionSheet';
import { SelectField } from '@/components/ui/SelectField';
import { useNetworkInterfaces } from '@/hooks/useNetworkInterfaces';
import { getDisplayAddress, INTERFACE_LABELS } from '@/models/connection/interfaceLabels';
import type { SourceFormValues } from '@/models/pubsub/sourceForm';
import type { NetworkInterface } from '@/platform/network';

import type { SourceForm } from './SourceForm';

type InterfaceOption = Option<SourceFormValues['connection']['interface']>;

/** Also offers Ethernet and Wi-Fi while they are down, so that a source can be set up off site. */
function listInterfaceOptions(interfaces: readonly NetworkInterface[]): InterfaceOption[] {
  const connectedOptions = interfaces
    .filter(({ type }) => type !== 'cellular')
    .map((networkInterface) => {
      const { name, type } = networkInterface;
      const description = `${name} · ${getDisplayAddress(networkInterface) ?? 'No address'}`;
      return { value: { name, type }, label: INTERFACE_LABELS[type], description };
    });
  const disconnectedOptions = (['ethernet', 'wifi'] as const)
    .filter((type) => !interfaces.some((networkInterface) => networkInterface.type === type))
    .map((type) => ({
      value: { name: '', type },
      label: INTERFACE_LABELS[type],
      description: 'Not connected',
    }));
  return [
    ...connectedOptions,
    ...disconnectedOptions,
    { value: null, label: 'Any', description: 'For unicast only' },
  ];
}

export function UdpFields({ form: { control } }: { form: SourceForm }): ReactElement {
  const { field, fieldState } = useController({ control, name: 'connection.interface' });
  const options = listInterfaceOptions(useNetworkInterfaces());
  const sameTypeOptions = options.filter(({ value }) => value?.type === field.value?.type);
  const selectedOption =
    sameTypeOptions.find(({ value }) => value?.name === field.value?.name) ?? sameTypeOptions[0];

  return (
    <>
      <FormTextField
        control={control}
        name="connection.address"
        label="Multicast address"
        kind="url"
        placeholder="239.0.0.1"
        hint="Leave empty if the publisher sends straight to this phone (unicast)."
      />
      <FormTextField control={control} name="connection.port" label="Port" kind="unsignedInteger" />
      <SelectField
        label="Network interface"
        options={options}
        value={selectedOption ? selectedOption.value : field.value}
        error={fieldState.error?.message}
        onChange={field.onChange}
      />
    </>
  );
}
