import { format } from 'date-fns/format';
import type { CSSProperties, ReactElement } from 'react';

import type { DateTimeInputProps } from '@/platform/device';

// Tailwind does not scan dev/, so the tokens are read as CSS variables.
const INPUT_STYLE: CSSProperties = {
  height: 44,
  minWidth: 0,
  paddingInline: 10,
  borderRadius: 8,
  backgroundColor: 'var(--color-surface-muted)',
  color: 'var(--color-foreground)',
  colorScheme: 'light dark',
  outlineColor: 'var(--color-primary)',
  fontFamily: 'var(--font-mono)',
  fontSize: 14,
};

export function BrowserDateTimeInput({
  accessibilityLabel,
  valueMs,
  onChange,
}: DateTimeInputProps): ReactElement {
  return (
    <input
      type="datetime-local"
      aria-label={accessibilityLabel}
      style={INPUT_STYLE}
      max="9999-12-31T23:59"
      value={format(valueMs, "yyyy-MM-dd'T'HH:mm")}
      onChange={({ target }) => {
        // The value is empty while a segment is incomplete.
        if (target.value) onChange(new Date(target.value).getTime());
      }}
    />
  );
}
