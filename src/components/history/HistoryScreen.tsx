import ChartLine from 'lucide-react-native/icons/chart-line';
import Tag from 'lucide-react-native/icons/tag';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { ServerStatusLine } from '@/components/connection/ServerStatusLine';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { NodeChoicePlaceholder } from '@/components/nodes/NodeChoicePlaceholder';
import { NodeChoiceRow } from '@/components/nodes/NodeChoiceRow';
import { NodePickerSheet } from '@/components/nodes/NodePickerSheet';
import { Button } from '@/components/ui/Button';
import { useHistory } from '@/hooks/useHistory';
import { useNodeChoice } from '@/hooks/useNodeChoice';
import { useServerSession } from '@/hooks/useServerSession';
import { resolveRange, type TimeRange } from '@/models/history/historyRange';
import type { NodeId } from '@/opcua/builtInTypes';
import { NodeClass } from '@/opcua/serviceTypes';

import { CustomRangeSheet } from './CustomRangeSheet';
import { HistoryContent } from './HistoryContent';
import { DEFAULT_RANGE_CHOICE, RangeBar } from './RangeBar';
import { ShareCsvButton } from './ShareCsvButton';

const PICKED_NODE_CLASSES = [NodeClass.Variable];

interface HistoryScreenProps {
  serverId: string;
  initialNodeId?: NodeId;
}

export function HistoryScreen({ serverId, initialNodeId }: HistoryScreenProps): ReactElement {
  const session = useServerSession(serverId);
  const choiceState = useNodeChoice(session, initialNodeId);
  const { choice } = choiceState;
  const [rangeChoice, setRangeChoice] = useState(DEFAULT_RANGE_CHOICE);
  const [editedRange, setEditedRange] = useState<TimeRange | null>(null);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { state, cancelRead } = useHistory(session, choice, rangeChoice);
  const openPicker = (): void => setIsPickerOpen(true);
  const editRange = (): void =>
    setEditedRange(resolveRange(rangeChoice, session?.info.clockOffsetMs ?? null));

  return (
    <Screen>
      <ScreenHeader title="History" subtitle={<ServerStatusLine serverId={serverId} />}>
        <ShareCsvButton result={state.phase === 'finished' ? state.result : null} />
      </ScreenHeader>
      {choice ? (
        <>
          <View className="sm:flex-row sm:items-center">
            <View className="border-b border-border sm:flex-1 sm:border-b-0">
              <NodeChoiceRow label="Variable" icon={Tag} node={choice.node} onPress={openPicker} />
            </View>
            <View className="sm:max-w-[60%]">
              <RangeBar
                rangeChoice={rangeChoice}
                onChange={setRangeChoice}
                onEditRange={editRange}
              />
            </View>
          </View>
          <HistoryContent
            serverId={serverId}
            state={state}
            onCancel={cancelRead}
            onRetry={() => setRangeChoice({ ...rangeChoice })}
            onReadRange={setRangeChoice}
            onEditRange={editRange}
            onChooseVariable={openPicker}
          />
        </>
      ) : (
        <NodeChoicePlaceholder
          serverId={serverId}
          choiceState={choiceState}
          icon={ChartLine}
          title="Look back in time"
          message="Choose a variable to chart the values that the server has stored for it."
        >
          <Button label="Choose variable" onPress={openPicker} />
        </NodeChoicePlaceholder>
      )}
      {isPickerOpen && (
        <NodePickerSheet
          serverId={serverId}
          title="Choose a variable"
          nodeClasses={PICKED_NODE_CLASSES}
          initialNode={choice?.node}
          onSelect={choiceState.chooseNode}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
      {editedRange && (
        <CustomRangeSheet
          initialRange={editedRange}
          onSubmit={setRangeChoice}
          onClose={() => setEditedRange(null)}
        />
      )}
    </Screen>
  );
}
