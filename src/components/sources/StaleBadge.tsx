import Clock from 'lucide-react-native/icons/clock';
import { type ReactElement, useEffect, useState } from 'react';

import { Badge } from '@/components/ui/Badge';

function formatAge(ageMs: number): string {
  const seconds = Math.max(Math.floor(ageMs / 1_000), 0);
  if (seconds < 60) return `${seconds} s`;
  return seconds < 3_600 ? `${Math.floor(seconds / 60)} min` : `${Math.floor(seconds / 3_600)} h`;
}

interface StaleBadgeProps {
  /** On the `performance.now()` clock, or `null` when the age is unknown. */
  lastReceivedAtMs: number | null;
}

/** Counts the age of a value up by itself, so that its parent does not render each second. */
export function StaleBadge({ lastReceivedAtMs }: StaleBadgeProps): ReactElement {
  const [nowMs, setNowMs] = useState(() => performance.now());

  useEffect(() => {
    if (lastReceivedAtMs === null) return undefined;
    const timer = setInterval(() => setNowMs(performance.now()), 1_000);
    return () => clearInterval(timer);
  }, [lastReceivedAtMs]);

  const label =
    lastReceivedAtMs === null ? 'Stale' : `Stale ${formatAge(nowMs - lastReceivedAtMs)}`;
  return <Badge icon={Clock} label={label} />;
}
