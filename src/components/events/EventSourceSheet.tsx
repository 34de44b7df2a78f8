import { type ReactElement, useState } from 'react';

import { NodePickerSheet } from '@/components/nodes/NodePickerSheet';
import { Button } from '@/components/ui/Button';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { useServerAction } from '@/hooks/useServerAction';
import { useUpdateWorkspace } from '@/hooks/useUpdateWorkspace';
import { useRecord } from '@/hooks/useWorkspace';
import { UserError } from '@/lib/UserError';
import type { ServerSession } from '@/models/connection/ServerSession';
import { setEventNotifier } from '@/models/events/setEventNotifier';
import type { BrowsedNode } from '@/models/nodes/BrowsedNode';
import { createNodeChoice, type NodeChoice } from '@/models/nodes/NodeChoice';
import { NodeClass } from '@/opcua/serviceTypes';
import { canReportEvents } from '@/services/events/eventNotifiers';

const NOTIFIER_NODE_CLASSES = [NodeClass.Object];

export const WHOLE_SERVER_OPTION = {
  value: 'server',
  label: 'Whole server',
  description: 'Every event that the server reports',
};

interface EventSourceSheetProps {
  serverId: string;
  onClose(): void;
}

/** Chooses the notifier whose events a server reports to the app. */
export function EventSourceSheet({ serverId, onClose }: EventSourceSheetProps): ReactElement {
  const server = useRecord('servers', serverId);
  const updateWorkspace = useUpdateWorkspace();
  const [isChecking, runAction] = useServerAction();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const objectOption = server?.eventNotifier && {
    value: 'object',
    label: server.eventNotifier.label,
    description: 'Only this object and the equipment below it',
  };

  function saveNotifier(choice: NodeChoice | null): void {
    updateWorkspace((document) => setEventNotifier(document, serverId, choice));
  }

  function chooseObject(node: BrowsedNode, session: ServerSession): void {
    runAction(async () => {
      if (!(await canReportEvents(session, node.nodeId))) {
        throw new UserError(`${node.displayName} does not report events. Choose another object.`);
      }
      saveNotifier(createNodeChoice(node, session));
      onClose();
    });
  }

  return (
    <>
      <OptionSheet
        title="Event source"
        subtitle={server?.name}
        options={objectOption ? [WHOLE_SERVER_OPTION, objectOption] : [WHOLE_SERVER_OPTION]}
        value={(objectOption ?? WHOLE_SERVER_OPTION).value}
        onSelect={(value) => value === WHOLE_SERVER_OPTION.value && saveNotifier(null)}
        onClose={onClose}
      >
        <Button
          label="Choose an object…"
          variant="outline"
          isLoading={isChecking}
          onPress={() => setIsPickerOpen(true)}
        />
      </OptionSheet>
      {isPickerOpen && (
        <NodePickerSheet
          serverId={serverId}
          title="Choose an object"
          nodeClasses={NOTIFIER_NODE_CLASSES}
          onSelect={chooseObject}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
