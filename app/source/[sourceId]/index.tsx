import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { NotFoundScreen } from '@/components/layout/NotFoundScreen';
import { SourceDetailScreen } from '@/components/sources/SourceDetailScreen';
import { useRecord } from '@/hooks/useWorkspace';

export default function SourceRoute(): ReactElement {
  const { sourceId } = useLocalSearchParams<{ sourceId: string }>();
  const source = useRecord('sources', sourceId);
  if (!source) return <NotFoundScreen recordType="Source" />;
  return <SourceDetailScreen source={source} />;
}
