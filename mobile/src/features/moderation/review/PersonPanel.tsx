import type { CaseFile, PersonWithHistory, StaffPerson } from '@market/contract';
import { router } from 'expo-router';
import { View } from 'react-native';
import { countOf, showDay, timeAgo } from '@/lib';
import { Button, Divider, Fact, Tag, Text } from '@/ui';
import { caseHref, personHref } from '../console/shift';
import { DecisionList } from './DecisionList';
import { Panel } from './Panel';

const LATEST_SHOWN = 3;

export function SuspensionTag({ suspension }: Pick<StaffPerson, 'suspension'>) {
  if (!suspension) return null;
  return (
    <Tag
      tone="danger"
      label={suspension.until ? `Suspended until ${showDay(suspension.until)}` : 'Suspended for good'}
    />
  );
}

export function PersonFacts({ person }: { person: PersonWithHistory }) {
  const standing = person.history.filter(({ reversedAt }) => !reversedAt).length;
  return (
    <View className="gap-1.5">
      <SuspensionTag {...person} />
      <Fact icon="location-outline">{person.area}</Fact>
      <Fact icon="calendar-outline">Joined {timeAgo(person.createdAt)}</Fact>
      <Fact icon={standing ? 'warning-outline' : 'checkmark-circle-outline'}>
        {standing ? `${countOf(standing, 'decision')} against them` : 'No decisions against them'}
      </Fact>
    </View>
  );
}

export function PersonPanel({ person, caseId }: { person: PersonWithHistory; caseId: string }) {
  const elsewhere = person.history.filter((decision) => decision.caseId !== caseId).slice(0, LATEST_SHOWN);
  return (
    <Panel
      title={person.displayName}
      action={
        <Button
          small
          role="link"
          variant="plain"
          label="Full history"
          className="-my-2 -mr-2"
          onPress={() => router.push(personHref(person.id))}
        />
      }
    >
      <PersonFacts person={person} />
      {elsewhere.length > 0 && <Divider />}
      <DecisionList decisions={elsewhere} />
    </Panel>
  );
}

export function LinksPanel({ links }: Pick<CaseFile, 'links'>) {
  if (links.length === 0) return null;
  return (
    <Panel title="Linked accounts" note="A reporter says that these are the same person.">
      {links.map(({ person, cases }) => (
        <View key={person.id} className="-ml-3 items-start">
          <Button
            small
            role="link"
            variant="plain"
            icon="person-outline"
            label={person.displayName}
            onPress={() => router.push(personHref(person.id))}
          />
          {cases.map(({ id, title, status }) => (
            <Button
              key={id}
              small
              role="link"
              variant="plain"
              icon="folder-outline"
              label={`${title} (${status})`}
              onPress={() => router.push(caseHref(id))}
            />
          ))}
          {cases.length === 0 && (
            <Text variant="note" tone="second" className="pl-3">
              No cases
            </Text>
          )}
        </View>
      ))}
    </Panel>
  );
}
