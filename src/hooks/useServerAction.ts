import { useRef, useState } from 'react';

import { describeRequestError } from '@/models/describeRequestError';

import { useShowToast } from './useShowToast';

/**
 * Returns whether an action is pending, and a function that runs one and shows its failure. That
 * function does nothing while an action is pending.
 */
export function useServerAction(): [boolean, (action: () => Promise<void>) => void] {
  const showToast = useShowToast();
  const [isPending, setIsPending] = useState(false);
  // A second tap can arrive before the render that disables the button.
  const isPendingRef = useRef(false);

  function runAction(action: () => Promise<void>): void {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    setIsPending(true);
    action()
      .catch((error: unknown) => showToast({ message: describeRequestError(error), isError: true }))
      .finally(() => {
        isPendingRef.current = false;
        setIsPending(false);
      });
  }

  return [isPending, runAction];
}
