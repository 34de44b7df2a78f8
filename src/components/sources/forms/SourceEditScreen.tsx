import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';

import { FormScreen } from '@/components/layout/FormScreen';
import { navigateBack } from '@/components/layout/navigateBack';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { UnsavedChangesGuard } from '@/components/layout/UnsavedChangesGuard';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { FormTextField } from '@/components/ui/FormTextField';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useServices } from '@/hooks/useServices';
import { useShowError } from '@/hooks/useShowToast';
import {
  createSourceFormValues,
  type SourceFormResult,
  sourceFormSchema,
} from '@/models/pubsub/sourceForm';
import type { PubSubSource } from '@/models/records/pubSub';
import { saveSource } from '@/services/pubsub/saveSource';

import { MqttFields } from './MqttFields';
import { SecurityKeyFields } from './SecurityKeyFields';
import { UdpFields } from './UdpFields';

const TRANSPORT_OPTIONS = [
  { value: 'udp', label: 'UDP' },
  { value: 'mqtt', label: 'MQTT' },
];
const ENCODING_OPTIONS = [
  { value: 'uadp', label: 'UADP' },
  { value: 'json', label: 'JSON' },
];

interface SourceEditScreenProps {
  workspaceId: string;
  /** Absent for a new source. */
  source?: PubSubSource;
}

export function SourceEditScreen({ workspaceId, source }: SourceEditScreenProps): ReactElement {
  const services = useServices();
  const showError = useShowError();
  const form = useForm({
    resolver: zodResolver(sourceFormSchema),
    defaultValues: createSourceFormValues(source),
  });
  const { control, formState } = form;
  const { field: transport } = useController({ control, name: 'connection.transport' });
  const { field: encoding } = useController({ control, name: 'messages.encoding' });

  async function submitSource(result: SourceFormResult): Promise<void> {
    try {
      const sourceId = await saveSource(services, workspaceId, source, result);
      form.reset(form.getValues());
      if (source) navigateBack();
      else router.replace(`/source/${sourceId}`);
    } catch (error) {
      showError(error, 'The password or keys could not be saved in the phone’s secure storage.');
    }
  }

  return (
    <FormScreen
      header={
        <ScreenHeader title={source ? 'Edit source' : 'New source'} subtitle={source?.name} />
      }
      footer={
        <Button
          label={source ? 'Save' : 'Save and start'}
          isLoading={formState.isSubmitting}
          onPress={() => void form.handleSubmit(submitSource)()}
        />
      }
    >
      <FormTextField control={control} name="name" label="Name" placeholder="Pasteurizer" />
      <Field label="Transport">
        <SegmentedControl
          accessibilityLabel="Transport"
          options={TRANSPORT_OPTIONS}
          value={transport.value}
          onChange={transport.onChange}
        />
      </Field>
      <Field label="Encoding">
        <SegmentedControl
          accessibilityLabel="Encoding"
          options={ENCODING_OPTIONS}
          value={encoding.value}
          onChange={encoding.onChange}
        />
      </Field>
      {transport.value === 'udp' ? (
        <UdpFields form={form} />
      ) : (
        <MqttFields form={form} source={source} />
      )}
      {encoding.value === 'uadp' && <SecurityKeyFields form={form} />}
      <UnsavedChangesGuard hasUnsavedChanges={formState.isDirty} />
    </FormScreen>
  );
}
