import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { NotFoundScreen } from '@/components/layout/NotFoundScreen';
import { SourceEditScreen } from '@/components/sources/forms/SourceEditScreen';
import { useRecord } from '@/hooks/useWorkspace';

export default function EditSourceRoute(): ReactElement {
  const { sourceId } = useLocalSearchParams<{ sourceId: string }>();
  const source = useRecord('sources', sourceId);
  if (!source) return <NotFoundScreen recordType="Source" />;
  return <SourceEditScreen source={source} workspaceId={source.workspaceId} />;
}
