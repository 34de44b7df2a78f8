import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';

import { Divider } from '@/components/ui/Divider';
import { ListRow } from '@/components/ui/ListRow';
import { ListSheet, SheetList } from '@/components/ui/ListSheet';
import { useServices } from '@/hooks/useServices';
import { useShowError } from '@/hooks/useShowToast';
import type { ServerSession } from '@/models/connection/ServerSession';
import { describeRequestError } from '@/models/describeRequestError';
import type { BrowsedNode } from '@/models/nodes/BrowsedNode';
import type { WidgetType } from '@/models/records/dashboard';
import { summarizeValue } from '@/models/values/formatValue';
import { type BindingChoice, listNodeChoices } from '@/services/dashboards/bindingChoices';

export interface PickedNode {
  node: BrowsedNode;
  session: ServerSession;
}

interface ElementPickerSheetProps extends PickedNode {
  type: WidgetType;
  onChoose(choice: BindingChoice): void;
  onClose(): void;
}

/** Reads `node`, and opens only if it is an array or structure with several values to choose from. */
export function ElementPickerSheet({
  node,
  session,
  type,
  onChoose,
  onClose,
}: ElementPickerSheetProps): ReactElement | null {
  const { workspaceRepository } = useServices();
  const showError = useShowError();
  const [choices, setChoices] = useState<BindingChoice[]>([]);

  function selectChoice(choice: BindingChoice): void {
    onClose();
    onChoose(choice);
  }

  const handleChoices = useEffectEvent((loadedChoices: BindingChoice[]) => {
    const [firstChoice, secondChoice] = loadedChoices;
    if (firstChoice && !secondChoice) selectChoice(firstChoice);
    else setChoices(loadedChoices);
  });
  const handleError = useEffectEvent((error: unknown) => {
    onClose();
    showError(error, describeRequestError(error));
  });
  useEffect(() => {
    let isCurrent = true;
    listNodeChoices(workspaceRepository, session, node, type).then(
      (loadedChoices) => isCurrent && handleChoices(loadedChoices),
      (error: unknown) => isCurrent && handleError(error),
    );
    return () => {
      isCurrent = false;
    };
  }, [workspaceRepository, session, node, type]);

  if (choices.length === 0) return null;
  return (
    <ListSheet
      title="Choose an element"
      subtitle={`${node.displayName} holds several values.`}
      onClose={onClose}
    >
      <SheetList
        data={choices}
        ItemSeparatorComponent={Divider}
        renderItem={({ item }) => (
          <ListRow
            title={item.name}
            value={item.dataValue ? summarizeValue(item.dataValue) : undefined}
            className="px-5"
            onPress={() => selectChoice(item)}
          />
        )}
      />
    </ListSheet>
  );
}
