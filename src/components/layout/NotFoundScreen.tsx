import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';

import { navigateBack } from './navigateBack';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';

/** Shown by a route whose record does not exist. `recordType` is capitalised, such as `Server`. */
export function NotFoundScreen({ recordType }: { recordType: string }): ReactElement {
  return (
    <Screen>
      <ScreenHeader title={recordType} />
      <EmptyState
        icon={SearchX}
        iconColor="foreground-muted"
        title={`${recordType} not found`}
        message="It was deleted, or it belongs to another workspace."
      >
        <Button label="Go back" variant="outline" onPress={navigateBack} />
      </EmptyState>
    </Screen>
  );
}
