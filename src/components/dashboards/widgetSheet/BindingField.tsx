import { router } from 'expo-router';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import Radio from 'lucide-react-native/icons/radio';
import ServerIcon from 'lucide-react-native/icons/server';
import { type ReactElement, useState } from 'react';

import { NodePickerSheet } from '@/components/nodes/NodePickerSheet';
import { Button } from '@/components/ui/Button';
import { type Option, OptionSheet } from '@/components/ui/OptionSheet';
import { PickerField } from '@/components/ui/SelectField';
import { useWorkspace } from '@/hooks/useWorkspace';
import { getOriginId } from '@/models/dashboards/dashboardQueries';
import { formatValuePath } from '@/models/dashboards/valuePath';
import type { WidgetDraft } from '@/models/dashboards/widgetForm';
import { isCompanionType } from '@/models/dashboards/widgetTypes';
import type { PubSubField } from '@/models/records/pubSub';
import { formatBrowsePath } from '@/models/storedNodes';
import { NodeClass } from '@/opcua/serviceTypes';
import type { BindingChoice } from '@/services/dashboards/bindingChoices';

import { ElementPickerSheet, type PickedNode } from './ElementPickerSheet';
import { FieldPickerSheet } from './FieldPickerSheet';

const WHOLE_DASHBOARD_OPTION = {
  value: undefined,
  label: 'Whole dashboard',
  icon: LayoutDashboard,
};
const VARIABLE_PICKER = { title: 'Choose a variable', nodeClasses: [NodeClass.Variable] };
const MACHINE_PICKER = { title: 'Choose a machine', nodeClasses: [NodeClass.Object] };

function getTargetName(
  { settings: { binding }, chosenField }: WidgetDraft,
  fields: readonly PubSubField[],
): string | undefined {
  if (binding?.kind !== 'node')
    return (chosenField ?? fields.find(({ id }) => id === binding?.fieldId))?.name;
  const nodeName = binding.browsePath
    ? formatBrowsePath(binding.browsePath.slice(-1))
    : binding.nodeId;
  return nodeName + formatValuePath(binding.valuePath ?? []);
}

interface BindingFieldProps {
  draft: WidgetDraft;
  error: string | undefined;
  /** `null` is the whole dashboard, which only an event log can show. */
  onChange(choice: BindingChoice | null): void;
  onNavigate(): void;
}

/** Chooses a source or server, and then one of its fields or nodes. */
export function BindingField({
  draft,
  error,
  onChange,
  onNavigate,
}: BindingFieldProps): ReactElement {
  const { type, binding } = draft.settings;
  const sources = useWorkspace((current) => (isCompanionType(type) ? [] : current.sources));
  const servers = useWorkspace((current) => current.servers);
  const targetName = useWorkspace((current) => getTargetName(draft, current.fields));
  const [isChoosingOrigin, setIsChoosingOrigin] = useState(false);
  const [openOriginId, setOpenOriginId] = useState<string>();
  const [pickedNode, setPickedNode] = useState<PickedNode>();
  const openSource = sources.find(({ id }) => id === openOriginId);
  const openServer = servers.find(({ id }) => id === openOriginId);
  const closePicker = (): void => setOpenOriginId(undefined);

  const options: Option<string | undefined>[] = [
    ...(type === 'eventLog' ? [WHOLE_DASHBOARD_OPTION] : []),
    ...sources.map(({ id, name }) => ({
      value: id,
      label: name,
      description: 'Pub/Sub source',
      icon: Radio,
    })),
    ...servers.map(({ id, name }) => ({
      value: id,
      label: name,
      description: 'OPC UA server',
      icon: ServerIcon,
    })),
  ];
  const originName = options.find(({ value }) => value === getOriginId(binding))?.label;

  function selectOrigin(originId: string | undefined): void {
    setOpenOriginId(originId);
    if (originId === undefined) onChange(null);
  }

  function handlePress(): void {
    const onlyOriginId = options.length === 1 ? options[0]?.value : undefined;
    setOpenOriginId(onlyOriginId);
    setIsChoosingOrigin(onlyOriginId === undefined);
  }

  function openForm(path: '/source/new' | '/server/new'): void {
    onNavigate();
    router.navigate(path);
  }

  return (
    <>
      <PickerField
        label="Data"
        placeholder={isCompanionType(type) ? 'Choose a machine' : 'Choose a field or node'}
        valueLabel={binding ? `${targetName} · ${originName}` : originName}
        hint={pickedNode && `Reading ${pickedNode.node.displayName}…`}
        error={error}
        onPress={handlePress}
      />
      {isChoosingOrigin && (
        <OptionSheet
          title="Take data from"
          subtitle={
            options.length === 0 ? 'This workspace has nothing to read from yet.' : undefined
          }
          options={options}
          value={getOriginId(binding)}
          onSelect={selectOrigin}
          onClose={() => setIsChoosingOrigin(false)}
        >
          {options.length === 0 && (
            <>
              <Button
                label="Add server"
                icon={ServerIcon}
                variant="outline"
                onPress={() => openForm('/server/new')}
              />
              {!isCompanionType(type) && (
                <Button
                  label="Add Pub/Sub source"
                  icon={Radio}
                  variant="outline"
                  onPress={() => openForm('/source/new')}
                />
              )}
            </>
          )}
        </OptionSheet>
      )}
      {openSource && (
        <FieldPickerSheet source={openSource} onChoose={onChange} onClose={closePicker} />
      )}
      {openServer && (
        <NodePickerSheet
          {...(isCompanionType(type) ? MACHINE_PICKER : VARIABLE_PICKER)}
          serverId={openServer.id}
          onSelect={(node, session) => setPickedNode({ node, session })}
          onClose={closePicker}
        />
      )}
      {pickedNode && (
        <ElementPickerSheet
          {...pickedNode}
          type={type}
          onChoose={onChange}
          onClose={() => setPickedNode(undefined)}
        />
      )}
    </>
  );
}
