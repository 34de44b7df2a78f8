import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { type ReactElement, useEffect, useState } from 'react';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';

/**
 * Asks before the screen is removed with unsaved changes. A blocked navigation resumes when
 * `hasUnsavedChanges` becomes false, so a submit handler may reset the form and navigate at once.
 */
export function UnsavedChangesGuard({
  hasUnsavedChanges,
}: {
  hasUnsavedChanges: boolean;
}): ReactElement | null {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedChanges, ({ data }) => setBlockedAction(data.action));

  useEffect(() => {
    if (blockedAction && !hasUnsavedChanges) {
      navigation.dispatch(blockedAction);
    }
  }, [blockedAction, hasUnsavedChanges, navigation]);

  if (!blockedAction || !hasUnsavedChanges) {
    return null;
  }
  return (
    <ConfirmSheet
      title="Discard changes?"
      message="What you entered on this screen has not been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      isDestructive
      onConfirm={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
}
