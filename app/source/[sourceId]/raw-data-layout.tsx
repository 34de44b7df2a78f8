import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { NotFoundScreen } from '@/components/layout/NotFoundScreen';
import { LayoutEditScreen } from '@/components/sources/forms/LayoutEditScreen';
import { useRecord } from '@/hooks/useWorkspace';

export default function RawDataLayoutRoute(): ReactElement {
  const { sourceId, writerKey } = useLocalSearchParams<{ sourceId: string; writerKey?: string }>();
  const source = useRecord('sources', sourceId);
  if (!source) return <NotFoundScreen recordType="Source" />;
  return <LayoutEditScreen source={source} writerKey={writerKey} />;
}
