import type { SpotHours } from '@market/contract';
import { useState } from 'react';
import { View } from 'react-native';
import { Button, Card, Chip, FieldNote, IconButton, Text, TimeSelect } from '@/ui';
import { groupHours, spreadHours, WEEKDAYS, type HoursGroup } from './hours';

const SATURDAY_MORNING: HoursGroup = { weekdays: [6], open: '09:00', close: '12:00' };

interface GroupProps {
  group: HoursGroup;
  onChange: (group: HoursGroup) => void;
  onRemove: () => void;
}

function GroupCard({ group, onChange, onRemove }: GroupProps) {
  const { weekdays, open, close } = group;
  const toggle = (day: number) =>
    onChange({
      ...group,
      weekdays: weekdays.includes(day) ? weekdays.filter((other) => other !== day) : [...weekdays, day],
    });
  return (
    <Card className="gap-1 pb-1 pt-1">
      <View className="-mr-3 flex-row items-center justify-between">
        <Text strong variant="label" tone={weekdays.length ? 'main' : 'warning'}>
          {weekdays.length ? 'Days' : 'Choose at least one day'}
        </Text>
        <IconButton icon="close" tone="second" label="Remove these hours" onPress={onRemove} />
      </View>
      <View role="group" aria-label="Days" className="mb-1 flex-row flex-wrap gap-x-2">
        {WEEKDAYS.map((name, day) => (
          <Chip
            key={name}
            role="checkbox"
            label={name}
            selected={weekdays.includes(day)}
            onPress={() => toggle(day)}
          />
        ))}
      </View>
      <View className="flex-row gap-3">
        <TimeSelect
          className="flex-1"
          label="Opens"
          value={open}
          onChange={(time) => onChange({ ...group, open: time })}
        />
        <TimeSelect
          className="flex-1"
          label="Closes"
          value={close}
          error={close <= open ? 'Must be after it opens' : undefined}
          onChange={(time) => onChange({ ...group, close: time })}
        />
      </View>
    </Card>
  );
}

interface Props {
  /** Read once, so that cards do not merge or reorder under a finger. */
  initial: SpotHours[];
  onChange: (hours: SpotHours[]) => void;
  error?: string;
}

export function HoursField({ initial, onChange, error }: Props) {
  const [groups, setGroups] = useState(() => groupHours(initial));
  function change(next: HoursGroup[]) {
    setGroups(next);
    onChange(spreadHours(next));
  }
  return (
    <View className="gap-3">
      {groups.map((group, at) => (
        <GroupCard
          key={at}
          group={group}
          onChange={(changed) => change(groups.map((other) => (other === group ? changed : other)))}
          onRemove={() => change(groups.filter((other) => other !== group))}
        />
      ))}
      <Button
        variant="tinted"
        icon="add"
        label={groups.length ? 'Add other hours' : 'Add hours'}
        onPress={() => change([...groups, { ...SATURDAY_MORNING }])}
      />
      <FieldNote
        error={error}
        hint="By the clocks at this spot. Buyers choose a pickup time within these hours."
      />
    </View>
  );
}
