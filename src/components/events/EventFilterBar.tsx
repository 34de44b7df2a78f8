import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { type Option, OptionSheet } from '@/components/ui/OptionSheet';
import { type EventFilter, MIN_SEVERITIES, type SeverityLevel } from '@/models/events/eventFilter';
import type { Server } from '@/models/records/server';

import { SEVERITY_STYLES } from './EventParts';

function createSeverityOption(value: SeverityLevel, label: string): Option<SeverityLevel> {
  const description = `${MIN_SEVERITIES[value]} to 1000`;
  return { value, label, description, icon: SEVERITY_STYLES[value].icon };
}

const SEVERITY_OPTIONS = [
  createSeverityOption('Low', 'Any severity'),
  createSeverityOption('Medium', 'Medium and high'),
  createSeverityOption('High', 'High'),
];

interface OptionChipProps<Value> {
  title: string;
  /** The first option filters nothing. */
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

function OptionChip<Value>({
  title,
  options,
  value,
  onChange,
}: OptionChipProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const activeOption = options.slice(1).find((option) => option.value === value);
  return (
    <>
      <Chip
        label={activeOption?.label ?? title}
        isSelected={activeOption !== undefined}
        hasMenu
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={title}
          options={options}
          value={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

interface EventFilterBarProps {
  servers: readonly Server[];
  serverId: string | undefined;
  filter: EventFilter;
  onServerChange(serverId: string | undefined): void;
  onChange(filter: EventFilter): void;
}

export function EventFilterBar({
  servers,
  serverId,
  filter,
  onServerChange,
  onChange,
}: EventFilterBarProps): ReactElement {
  return (
    <View className="-mt-1 border-b border-border pb-2">
      <ChipRow>
        <Chip
          label="All"
          isSelected={!filter.isUnackedOnly}
          onPress={() => onChange({ ...filter, isUnackedOnly: false })}
        />
        <Chip
          label="Unacked"
          isSelected={filter.isUnackedOnly}
          onPress={() => onChange({ ...filter, isUnackedOnly: true })}
        />
        <OptionChip
          title="Severity"
          options={SEVERITY_OPTIONS}
          value={filter.minSeverityLevel}
          onChange={(minSeverityLevel) => onChange({ ...filter, minSeverityLevel })}
        />
        {servers.length > 1 && (
          <OptionChip
            title="Server"
            options={[
              { value: undefined, label: 'All servers' },
              ...servers.map(({ id, name }) => ({ value: id, label: name })),
            ]}
            value={serverId}
            onChange={onServerChange}
          />
        )}
      </ChipRow>
    </View>
  );
}
