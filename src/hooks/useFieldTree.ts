import { useEffect, useMemo, useState } from 'react';

import { describeRequestError } from '@/models/describeRequestError';
import { BuiltInType, type Variant } from '@/opcua/builtInTypes';
import type { DataTypeCatalog } from '@/opcua/dataTypes/DataTypeCatalog';
import type { DataTypeInfo } from '@/opcua/dataTypes/dataTypeInfo';
import { decodeFieldTree } from '@/opcua/dataTypes/decodeFieldTree';
import type { FieldNode } from '@/opcua/dataTypes/fieldTree';
import { NodeIds } from '@/opcua/generated/NodeIds';

interface FieldTreeState {
  /** `null` while the definitions load, and after a failure. */
  tree: FieldNode | null;
  errorMessage: string | null;
}

const LOADING_STATE: FieldTreeState = { tree: null, errorMessage: null };

/** Needs no request: it knows only `dataType`, and so leaves structures undecoded. */
function decodeLocally(value: Variant, dataType: DataTypeInfo | undefined): FieldTreeState {
  const { node } = decodeFieldTree(value, NodeIds.BaseDataType, {
    getDataType: () => dataType && { info: dataType, isAbstract: false, layout: null },
    getEncodedDataType: () => undefined,
  });
  return { tree: node, errorMessage: null };
}

/** Decodes `value`. The tree of the previous value stays until that of the new one is ready. */
export function useFieldTree(
  value: Variant,
  dataTypes: DataTypeCatalog | null,
  dataType: DataTypeInfo | undefined,
): FieldTreeState {
  const mayHaveStructures =
    value.builtInType === BuiltInType.ExtensionObject || value.builtInType === BuiltInType.Variant;
  const catalog = mayHaveStructures ? dataTypes : null;
  const dataTypeId = dataType?.dataTypeId;
  const [decodedState, setDecodedState] = useState(LOADING_STATE);
  const localState = useMemo(
    () => (catalog ? null : decodeLocally(value, dataType)),
    [catalog, value, dataType],
  );

  useEffect(() => {
    let isCurrent = true;
    void catalog
      ?.decodeValue(value, dataTypeId)
      .then(
        (tree) => ({ tree, errorMessage: null }),
        (error: unknown) => ({ tree: null, errorMessage: describeRequestError(error) }),
      )
      .then((state) => isCurrent && setDecodedState(state));
    return () => {
      isCurrent = false;
    };
  }, [catalog, value, dataTypeId]);

  return localState ?? decodedState;
}
