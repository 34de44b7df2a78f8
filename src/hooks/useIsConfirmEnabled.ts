import { useEffect, useState } from 'react';

export const CONFIRM_DELAY_MS = 500;

/**
 * Returns false at first, so that the second tap of a double tap that opens a sheet cannot land on
 * the sheet's confirm button.
 */
export function useIsConfirmEnabled(): boolean {
  const [isEnabled, setIsEnabled] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsEnabled(true), CONFIRM_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return isEnabled;
}
