import type { ServerSession } from '@/models/connection/ServerSession';
import type { NodeId } from '@/opcua/builtInTypes';

import { findMembers } from './findNodes';
import type { GeneratedFrame, GeneratedWidget } from './GeneratedFrame';

/** A counter is an array of PackMLCountDataType whose first element counts the main product. */
const COUNTER = {
  type: 'number',
  bindingOptions: { valuePath: [0, 'Count'] },
} satisfies Partial<GeneratedWidget>;

export async function generatePackMlFrames(
  session: ServerSession,
  objectId: NodeId,
): Promise<GeneratedFrame[]> {
  const members = await findMembers(session, objectId, {
    speed: [['packml:Status', 'packml:CurMachSpeed']],
    blocked: [['packml:Status', 'packml:EquipmentBlocked']],
    starved: [['packml:Status', 'packml:EquipmentStarved']],
    processed: [['packml:Admin', 'packml:ProdProcessedCount']],
    defective: [['packml:Admin', 'packml:ProdDefectiveCount']],
    consumed: [['packml:Admin', 'packml:ProdConsumedCount']],
  });
  return [
    {
      title: 'PackML state',
      widgets: [
        { type: 'packmlBadge', label: 'Current state', nodeId: objectId },
        { type: 'gauge', label: 'Machine speed', nodeId: members.speed, decimals: 0 },
        { ...COUNTER, label: 'Processed', nodeId: members.processed },
        { ...COUNTER, label: 'Defective', nodeId: members.defective },
        { type: 'number', label: 'Blocked', nodeId: members.blocked },
        { type: 'number', label: 'Starved', nodeId: members.starved },
        { ...COUNTER, label: 'Consumed', nodeId: members.consumed },
      ],
    },
  ];
}
