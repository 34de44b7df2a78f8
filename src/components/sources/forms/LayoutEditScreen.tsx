import { zodResolver } from '@hookform/resolvers/zod';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';

import { FormScreen } from '@/components/layout/FormScreen';
import { navigateBack } from '@/components/layout/navigateBack';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { UnsavedChangesGuard } from '@/components/layout/UnsavedChangesGuard';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { FormTextField } from '@/components/ui/FormTextField';
import { IconButton } from '@/components/ui/IconButton';
import { Section } from '@/components/ui/Section';
import { useDiscoveredWriters } from '@/hooks/usePubSub';
import { useUpdateWorkspace } from '@/hooks/useUpdateWorkspace';
import {
  createLayoutFormValues,
  type LayoutFormResult,
  layoutFormSchema,
} from '@/models/pubsub/layoutForm';
import { deleteLayout, findStoredLayout, saveLayout } from '@/models/pubsub/sourceEdits';
import type { PubSubSource, RawDataLayout } from '@/models/records/pubSub';
import type { WorkspaceUpdate } from '@/services/storage/WorkspaceRepository';
import type { DiscoveredWriter } from '@/stores/pubSubStore';

import { LayoutRowsSection } from './LayoutRowsSection';

/** A message without a payload header names no writer, and any id serves for the first one. */
function suggestLayout(writer: DiscoveredWriter | undefined): Partial<RawDataLayout> {
  if (!writer) return {};
  const { publisherId, writerGroupId, dataSetWriterId } = writer.address;
  return typeof dataSetWriterId === 'number'
    ? { publisherId, writerGroupId, dataSetWriterId }
    : {
        publisherId,
        writerGroupId,
        dataSetWriterId: 1,
        networkMessageNumber: writer.networkMessageNumber,
      };
}

interface LayoutEditScreenProps {
  source: PubSubSource;
  /** Selects a stored layout or a discovered writer. */
  writerKey: string | undefined;
}

export function LayoutEditScreen({ source, writerKey }: LayoutEditScreenProps): ReactElement {
  const updateWorkspace = useUpdateWorkspace();
  const writer = useDiscoveredWriters(source.id).find(({ key }) => key === writerKey);
  const storedLayout = findStoredLayout(source, writerKey);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const { control, formState, getValues, handleSubmit, reset } = useForm({
    resolver: zodResolver(layoutFormSchema),
    defaultValues: createLayoutFormValues(storedLayout ?? suggestLayout(writer)),
  });

  function saveAndClose(update: WorkspaceUpdate): void {
    if (!updateWorkspace(update)) return;
    reset(getValues());
    navigateBack();
  }

  function submitLayout(result: LayoutFormResult): void {
    const majorVersion = writer?.majorVersion ?? storedLayout?.majorVersion;
    saveAndClose((document) =>
      saveLayout(document, source, storedLayout, { ...result, majorVersion }),
    );
  }

  return (
    <FormScreen
      header={
        <ScreenHeader title="RawData layout" subtitle={source.name}>
          {storedLayout && (
            <IconButton
              icon={Trash}
              accessibilityLabel="Delete layout"
              onPress={() => setIsConfirmingDeletion(true)}
            />
          )}
        </ScreenHeader>
      }
      footer={<Button label="Save layout" onPress={() => void handleSubmit(submitLayout)()} />}
    >
      <LayoutRowsSection control={control} />
      <Section title="Writer">
        <FormTextField control={control} name="publisherId" label="Publisher ID" kind="verbatim" />
        <View className="flex-row gap-3">
          <View className="flex-1">
            <FormTextField
              control={control}
              name="writerGroupId"
              label="Group ID"
              kind="unsignedInteger"
              placeholder="None"
            />
          </View>
          <View className="flex-1">
            <FormTextField
              control={control}
              name="dataSetWriterId"
              label="Writer ID"
              kind="unsignedInteger"
            />
          </View>
        </View>
      </Section>
      <Section
        title="Fixed layout"
        footnote="Only for messages without a payload header. Add one layout for each writer in the message; they are read in the order of their writer IDs."
      >
        <FormTextField
          control={control}
          name="configuredSize"
          label="Configured size"
          kind="unsignedInteger"
          placeholder="Not padded"
          suffix="bytes"
        />
        <FormTextField
          control={control}
          name="networkMessageNumber"
          label="Network message number"
          kind="unsignedInteger"
          placeholder="1"
        />
      </Section>
      {isConfirmingDeletion && storedLayout && (
        <ConfirmSheet
          title="Delete this layout?"
          message="The RawData of this writer cannot be read until you enter its fields again."
          confirmLabel="Delete"
          isDestructive
          onConfirm={() => saveAndClose((document) => deleteLayout(document, source, storedLayout))}
          onClose={() => setIsConfirmingDeletion(false)}
        />
      )}
      <UnsavedChangesGuard hasUnsavedChanges={formState.isDirty} />
    </FormScreen>
  );
}
