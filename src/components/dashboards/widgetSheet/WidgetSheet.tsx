import { type ReactElement, useState } from 'react';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ListSheet } from '@/components/ui/ListSheet';
import { useServices } from '@/hooks/useServices';
import { useUpdateWorkspace } from '@/hooks/useUpdateWorkspace';
import { useBindingThresholds, useNodeWidgetStore } from '@/hooks/useWidgetData';
import { saveWidgetDraft } from '@/models/dashboards/saveWidgetDraft';
import {
  formatNumberInputs,
  type WidgetDraft,
  type WidgetFormValues,
} from '@/models/dashboards/widgetForm';
import { DEFAULT_DECIMALS } from '@/models/dashboards/widgetTypes';
import type { Frame, Widget, WidgetSettings } from '@/models/records/dashboard';
import { getPlottedValue } from '@/models/values/numericTypes';

import { WidgetForm } from './WidgetForm';

const NEW_WIDGET: WidgetSettings & Pick<Widget, 'id'> = {
  id: '',
  type: 'gauge',
  binding: null,
  label: '',
  decimals: DEFAULT_DECIMALS,
};

function useInitialValues(frameId: string, widget = NEW_WIDGET): WidgetFormValues {
  const { platform, pubSubReceiver } = useServices();
  const nodeWidgetStore = useNodeWidgetStore();
  const { id, type, binding, label, unit = '', decimals } = widget;
  const thresholds = useBindingThresholds(binding);
  const reading =
    binding?.kind === 'field'
      ? pubSubReceiver.store.getState().liveFields.get(binding.fieldId)
      : nodeWidgetStore.getState().readings.get(id);

  return {
    ...formatNumberInputs(
      { ...widget, ...thresholds },
      platform.device.getDigitGroupingSeparator(),
    ),
    type,
    frameId,
    binding: thresholds === null ? null : binding,
    chosenField: null,
    sampleValue: getPlottedValue(reading?.dataValue),
    label,
    unit,
    decimals: String(decimals),
  };
}

interface WidgetSheetProps {
  frames: readonly Frame[];
  frameId: string;
  /** Absent for a new widget. */
  widget?: Widget;
  onClose(): void;
}

export function WidgetSheet({ frames, frameId, widget, onClose }: WidgetSheetProps): ReactElement {
  const { platform } = useServices();
  const updateWorkspace = useUpdateWorkspace();
  const initialValues = useInitialValues(frameId, widget);
  const createId = (): string => platform.crypto.createUuid();
  // Created once, so that a double tap on Save cannot add two widgets.
  const [id] = useState(() => widget?.id ?? createId());
  const [isDirty, setIsDirty] = useState(false);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const requestClose = isDirty ? () => setIsConfirmingDiscard(true) : onClose;

  function saveDraft(draft: WidgetDraft): void {
    if (updateWorkspace((current) => saveWidgetDraft(current, id, draft, createId))) onClose();
  }

  return (
    <>
      <ListSheet
        title={widget ? 'Edit widget' : 'New widget'}
        isDismissible={!isDirty}
        onClose={requestClose}
      >
        <WidgetForm
          frames={frames}
          initialValues={initialValues}
          onDirtyChange={setIsDirty}
          onSubmit={saveDraft}
          onCancel={requestClose}
          onNavigate={onClose}
        />
      </ListSheet>
      {isConfirmingDiscard && (
        <ConfirmSheet
          title="Discard changes?"
          message="This widget has not been saved."
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          isDestructive
          onConfirm={onClose}
          onClose={() => setIsConfirmingDiscard(false)}
        />
      )}
    </>
  );
}
