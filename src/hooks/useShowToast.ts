import { createContext, use, useCallback } from 'react';

import { getUserMessage } from '@/lib/UserError';

export interface Toast {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress(): void };
}

export const ShowToastContext = createContext<((toast: Toast) => void) | null>(null);

/** Returns a stable function that shows a short message above every screen and sheet. */
export function useShowToast(): (toast: Toast) => void {
  const showToast = use(ShowToastContext);
  if (!showToast) {
    throw new Error('useShowToast requires a ToastProvider ancestor');
  }
  return showToast;
}

/** Returns a stable function that shows the message of a `UserError`, or else `fallbackMessage`. */
export function useShowError(): (error: unknown, fallbackMessage: string) => void {
  const showToast = useShowToast();
  return useCallback(
    (error, fallbackMessage) =>
      showToast({ message: getUserMessage(error, fallbackMessage), isError: true }),
    [showToast],
  );
}
