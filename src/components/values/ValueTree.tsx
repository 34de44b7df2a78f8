import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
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

/** The content of a card: collapsible rows for an array or a structure, one row for a scalar. */
export function ValueTree({
  value,
  dataTypes,
  dataType,
  name = 'Value',
  isStale = false,
}: ValueTreeProps): ReactElement {
  const { tree, errorMessage } = useFieldTree(value, dataTypes, dataType);
  if (errorMessage !== null) {
    const message = `The fields could not be loaded. ${errorMessage}`;
    return <Banner tone="warning" icon={TriangleAlert} message={message} />;
  }
  if (!tree) return <SkeletonRows rowCount={2} />;
  return <FieldRows name={name} node={tree} depth={0} isStale={isStale} />;
}
