import { type ReactElement, useState } from 'react';

import { Sheet } from '@/components/ui/Sheet';
import { SheetActions } from '@/components/ui/SheetActions';
import { TextField } from '@/components/ui/TextField';
import { useServerSession } from '@/hooks/useServerSession';
import type { ServerSession } from '@/models/connection/ServerSession';
import { describeRequestError } from '@/models/describeRequestError';
import type { BrowsedNode } from '@/models/nodes/BrowsedNode';
import { locateTypedNode } from '@/services/nodes/locateNodes';

interface GoToNodeProps {
  serverId: string;
  onLocate(node: BrowsedNode, session: ServerSession): void;
  onClose(): void;
}

function GoToNodeForm({ serverId, onLocate, onClose }: GoToNodeProps): ReactElement {
  const session = useServerSession(serverId);
  const [text, setText] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();
  const [isPending, setIsPending] = useState(false);

  function changeText(newText: string): void {
    setText(newText);
    setErrorMessage(undefined);
  }

  function submitText(): void {
    if (!session || isPending) return;
    setIsPending(true);
    locateTypedNode(session, text)
      .then((node) => onLocate(node, session))
      .catch((error: unknown) => setErrorMessage(describeRequestError(error)))
      .finally(() => setIsPending(false));
  }

  return (
    <>
      <TextField
        label="NodeId"
        kind="identifier"
        value={text}
        placeholder='ns=3;s="Motor"."Speed"'
        error={session ? errorMessage : 'The server is not connected.'}
        autoFocus
        returnKeyType="go"
        onChangeText={changeText}
        onSubmitEditing={submitText}
      />
      <SheetActions
        label="Go to node"
        isLoading={isPending}
        isDisabled={!session}
        onPress={submitText}
        onCancel={onClose}
      />
    </>
  );
}

export function GoToNodeSheet(props: GoToNodeProps): ReactElement {
  return (
    <Sheet title="Go to NodeId" isDismissible={false} onClose={props.onClose}>
      <GoToNodeForm {...props} />
    </Sheet>
  );
}
