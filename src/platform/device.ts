import type { ComponentType } from 'react';

export interface AppStateProvider {
  /** False only in the background; a system prompt over the app still counts as foreground. */
  isForeground(): boolean;
  /** Returns the unsubscribe function. */
  subscribeToChanges(listener: (isForeground: boolean) => void): () => void;
}

export type HapticKind = 'selection' | 'impact' | 'success' | 'warning' | 'error';

export interface DeviceProvider {
  playHaptic(kind: HapticKind): void;
  copyText(text: string): Promise<void>;
  /** Keeps the display on until the returned release function is called. */
  acquireWakeLock(): () => void;
  /** The digit grouping separator of the device's locale, such as `,` in English. */
  getDigitGroupingSeparator(): string;
}

export interface DateTimeInputProps {
  accessibilityLabel: string;
  /** Milliseconds since the Unix epoch; the input shows and edits it in local time. */
  valueMs: number;
  onChange(valueMs: number): void;
}

/** The platform's compact date and time control, with minute resolution. */
export type DateTimeInput = ComponentType<DateTimeInputProps>;
