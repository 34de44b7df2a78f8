import Pencil from 'lucide-react-native/icons/pencil';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { ValueStatus } from '@/components/values/ValueStatus';
import { hasWriteAccess } from '@/models/nodes/variableDetails';
import type { Tag } from '@/models/records/monitoring';
import type { TagLink } from '@/models/tags/tagReading';
import { formatMeasurement } from '@/models/values/formatMeasurement';
import { BuiltInType } from '@/opcua/builtInTypes';

import { TagValueCell } from './TagValueCell';
import { UNRESOLVED_TEXTS } from './unresolvedTexts';
import { type TableSource, useTagReading } from './useTagReading';

const TagName = memo(function TagName({
  label,
  isWritable,
}: {
  label: string;
  isWritable: boolean;
}): ReactElement {
  return (
    <View className="flex-row items-center gap-1.5">
      <Text font="medium" numberOfLines={2} className="shrink">
        {label}
      </Text>
      {isWritable && (
        <View role="img" aria-label="Writable">
          <Icon icon={Pencil} color="primary" size={13} />
        </View>
      )}
    </View>
  );
});

function MissingValueStatus({ linkState }: { linkState?: TagLink['state'] }): ReactElement {
  if (linkState === 'conflict' || linkState === 'missing') {
    return (
      <Text variant="caption" color="danger">
        {UNRESOLVED_TEXTS[linkState].title} · tap to re-link
      </Text>
    );
  }
  return (
    <Text variant="caption" color="foreground-muted">
      Not read yet
    </Text>
  );
}

/** The only part of a row that subscribes to values, so that a poll does not re-render its gestures. */
export function TagRowContent({ tag, source }: { tag: Tag; source: TableSource }): ReactElement {
  const { reading, staleLabel } = useTagReading(source, tag.id, { isBatched: true });
  const details = reading?.link.state === 'resolved' ? reading.link.details : null;
  const dataValue = reading?.dataValue ?? null;
  const isWritable = reading ? details !== null && hasWriteAccess(details) : tag.writable;
  const isStructure = dataValue?.builtInType === BuiltInType.ExtensionObject;
  const captionParts = [
    dataValue && staleLabel,
    isStructure && details?.dataType.name,
    details ? details.unit : tag.unit,
  ];

  return (
    <>
      <View className="flex-1 gap-0.5 py-1">
        <TagName label={tag.label} isWritable={isWritable} />
        {dataValue ? (
          <ValueStatus dataValue={dataValue} />
        ) : (
          <MissingValueStatus linkState={reading?.link.state} />
        )}
      </View>
      <TagValueCell
        text={formatMeasurement(dataValue, details?.dataType.enumValues)}
        caption={captionParts.filter(Boolean).join(' · ')}
        trend={reading?.trend}
        isLive={staleLabel === null}
      />
    </>
  );
}
