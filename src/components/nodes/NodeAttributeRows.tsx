import type { ReactElement } from 'react';

import { DetailRow } from '@/components/ui/DetailRow';
import { RowGroup } from '@/components/ui/RowGroup';
import {
  formatAccessLevel,
  formatDataType,
  formatRange,
  type VariableDetails,
} from '@/models/nodes/variableDetails';
import type { StoredNode } from '@/models/records/common';
import { formatBrowsePath, type NodeAddress } from '@/models/storedNodes';
import { BuiltInType, getBuiltInTypeName } from '@/opcua/builtInTypes';

interface NodeAttributeRowsProps {
  address: NodeAddress | StoredNode;
  details?: VariableDetails;
}

/** Adds the built-in type to the name of a vendor's type, as in `STRING (String)`. */
function describeDataType(details: VariableDetails): string {
  const { name, builtInType } = details.dataType;
  const typeName = formatDataType(details);
  if (builtInType === null || builtInType >= BuiltInType.ExtensionObject) return typeName;
  const builtInName = getBuiltInTypeName(builtInType);
  return builtInName === name ? typeName : `${typeName} (${builtInName})`;
}

export function NodeAttributeRows({ address, details }: NodeAttributeRowsProps): ReactElement {
  return (
    <RowGroup>
      <DetailRow label="NodeId" value={address.nodeId} isMono isCopyable />
      {address.browsePath && (
        <DetailRow label="Path" value={formatBrowsePath(address.browsePath)} isCopyable />
      )}
      {details && <DetailRow label="Data type" value={describeDataType(details)} />}
      {details && <DetailRow label="Access" value={formatAccessLevel(details)} />}
      {details?.range && <DetailRow label="Normal range" value={formatRange(details.range)} />}
    </RowGroup>
  );
}
