import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { useFieldTree } from '@/hooks/useFieldTree';
import type { Variant } from '@/opcua/builtInTypes';
import type { DataTypeCatalog } from '@/opcua/dataTypes/DataTypeCatalog';
import type { DataTypeInfo } from '@/opcua/dataTypes/dataTypeInfo';

import { FieldRows } from './FieldRows';

interface ValueTreeProps {
  value: Variant;
  /** The catalog of the session that read `value`. Without one, structures show their bytes. */
  dataTypes: DataTypeCatalog | null;
  /** The declared type, which supplies enumeration names. */
  dataType?: DataTypeInfo;
  /** The label of the first row. */
  name?: string;
  isStale?: boolean;
}

/** Shows an array or a structure as collapsible rows, and a scalar as one row. */
export function ValueTree({
  value,
  dataTypes,
  dataType,
  name = 'Value',
  isStale = false,
}: ValueTreeProps): ReactElement {
  const { tree, errorMessage } = useFieldTree(value, dataTypes, dataType);
  if (errorMessage !== null) {
    return <Notice tone="warning" title="The fields could not be loaded" message={errorMessage} />;
  }
  return (
    <Card>
      {tree ? (
        <FieldRows name={name} node={tree} depth={0} isStale={isStale} />
      ) : (
        <SkeletonRows rowCount={2} />
      )}
    </Card>
  );
}
