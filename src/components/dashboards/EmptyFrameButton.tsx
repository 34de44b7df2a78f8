import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';

export function EmptyFrameButton({ onPress }: { onPress(): void }): ReactElement {
  return (
    <Button
      label="Add widget"
      icon={Plus}
      variant="primaryOutline"
      size="small"
      className="min-h-18 rounded-2xl border-dashed border-stale"
      onPress={onPress}
    />
  );
}
