import type { ReactElement } from 'react';
import { View } from 'react-native';

import { StatusDot } from './StatusDot';
import { Text } from './Text';
import type { Tone } from './tone';

interface StatusLineProps {
  tone: Tone;
  /** What has the status. A long name is truncated so that `status` stays visible. */
  name?: string;
  status: string;
}

/** The subtitle of a live screen, such as `● Filler PLC · Connected`. */
export function StatusLine({ tone, name, status }: StatusLineProps): ReactElement {
  return (
    <View accessible className="flex-row items-center gap-1">
      <View className="pr-0.5">
        <StatusDot tone={tone} size="small" />
      </View>
      {name !== undefined && (
        <Text variant="caption" color="foreground-muted" numberOfLines={1} className="shrink">
          {name} ·
        </Text>
      )}
      <Text variant="caption" color="foreground-muted" numberOfLines={1} className="shrink-0">
        {status}
      </Text>
    </View>
  );
}
