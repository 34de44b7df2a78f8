import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';

import { ErrorScreen } from './ErrorScreen';

export function AppErrorBoundary({ error, retry }: ErrorBoundaryProps): ReactElement {
  return (
    <ErrorScreen
      title="Something went wrong"
      message="Monitoring has stopped. Your saved workspaces are not affected."
      error={error}
      onRetry={() => void retry()}
    />
  );
}
