import CircleAlert from 'lucide-react-native/icons/circle-alert';
import SquareFunction from 'lucide-react-native/icons/square-function';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { ConnectionPlaceholder } from '@/components/connection/ConnectionPlaceholder';
import { ServerStatusLine } from '@/components/connection/ServerStatusLine';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { NodeChoicePlaceholder } from '@/components/nodes/NodeChoicePlaceholder';
import { NodeChoiceRow } from '@/components/nodes/NodeChoiceRow';
import { NodePickerSheet } from '@/components/nodes/NodePickerSheet';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { useMethodSignature } from '@/hooks/useMethodSignature';
import { useNodeChoice } from '@/hooks/useNodeChoice';
import { useServerSession } from '@/hooks/useServerSession';
import type { CallRequest, CallResult } from '@/models/methods/methodCall';
import { getInputsKey } from '@/models/methods/methodSignature';
import type { NodeId } from '@/opcua/builtInTypes';
import { NodeClass } from '@/opcua/serviceTypes';

import { CallSheet } from './CallSheet';
import { MethodForm } from './MethodForm';

const PICKED_NODE_CLASSES = [NodeClass.Method];

interface MethodScreenProps {
  serverId: string;
  initialObjectId?: NodeId;
  initialMethodId?: NodeId;
}

export function MethodScreen({
  serverId,
  initialObjectId,
  initialMethodId,
}: MethodScreenProps): ReactElement {
  const session = useServerSession(serverId);
  const choiceState = useNodeChoice(session, initialMethodId, initialObjectId);
  const { choice } = choiceState;
  const { signature, errorMessage, readAgain } = useMethodSignature(session, choice);
  const [request, setRequest] = useState<CallRequest | null>(null);
  const [lastResult, setLastResult] = useState<CallResult | null>(null);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const openPicker = (): void => setIsPickerOpen(true);

  function handleResult(result: CallResult): void {
    setLastResult(result);
    if (result.outcome.kind === 'notSent') readAgain();
  }

  function renderContent(): ReactElement {
    if (signature) {
      return (
        <MethodForm
          key={getInputsKey(signature)}
          signature={signature}
          signatureError={errorMessage}
          lastResult={lastResult?.request.signature.method === choice ? lastResult : null}
          onReadAgain={readAgain}
          onExecute={setRequest}
        />
      );
    }
    if (!choice) {
      return (
        <NodeChoicePlaceholder
          serverId={serverId}
          choiceState={choiceState}
          icon={SquareFunction}
          title="Call a method"
          message="Choose a method of an object, such as a test or a reset. Nothing is sent until you confirm the call."
        >
          <Button label="Choose method" onPress={openPicker} />
        </NodeChoicePlaceholder>
      );
    }
    if (!session) return <ConnectionPlaceholder serverId={serverId} />;
    if (errorMessage === null) return <SkeletonRows rowCount={3} />;
    return (
      <EmptyState
        icon={CircleAlert}
        iconColor="danger"
        title="The method could not be read"
        message={errorMessage}
      >
        <Button label="Try again" onPress={readAgain} />
      </EmptyState>
    );
  }

  return (
    <Screen>
      <ScreenHeader title="Method Call" subtitle={<ServerStatusLine serverId={serverId} />} />
      {choice && (
        <View className="border-b border-border">
          <NodeChoiceRow
            label="Method"
            icon={SquareFunction}
            node={choice.node}
            onPress={openPicker}
          />
        </View>
      )}
      {renderContent()}
      {isPickerOpen && (
        <NodePickerSheet
          serverId={serverId}
          title="Choose a method"
          nodeClasses={PICKED_NODE_CLASSES}
          initialNode={choice?.node}
          onSelect={choiceState.chooseNode}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
      {request && (
        <CallSheet request={request} onResult={handleResult} onClose={() => setRequest(null)} />
      )}
    </Screen>
  );
}
