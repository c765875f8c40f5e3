import { api, type CaseFile } from '@market/contract';
import { useRef, useState } from 'react';
import { View, type TextInput } from 'react-native';
import { useApiMutation, useApiPages } from '@/api';
import { Button, IconButton, Input, QueryView, Text } from '@/ui';
import { useShift } from '../console/shift';
import { useKeys } from '../keys/use-keys';
import { showMoment } from '../wording';
import { Panel, Quote } from './Panel';

export function NotesPanel({ file: { id, notes } }: { file: CaseFile }) {
  const field = useRef<TextInput>(null);
  const text = useShift(({ noteDrafts }) => noteDrafts[id] ?? '');
  const setText = (draft: string) =>
    useShift.setState(({ noteDrafts }) => ({ noteDrafts: { ...noteDrafts, [id]: draft } }));
  const add = useApiMutation(api.addCaseNote, {
    invalidates: [api.getCase, api.listCaseLog],
    onSuccess: () => setText(''),
  });
  const save = () => text.trim() && add.mutate({ params: { id }, body: { text } });
  useKeys({ c: () => field.current?.focus() });

  return (
    <Panel title="Staff notes">
      {notes.map((note) => (
        <View key={note.seq} className="gap-1">
          <Text variant="caption" tone="second">{`${note.authorName} · ${showMoment(note.createdAt)}`}</Text>
          <Quote>{note.text}</Quote>
        </View>
      ))}
      <Input
        ref={field}
        label="Add a note"
        hint="Only staff can read it, and it can’t be edited."
        value={text}
        maxLength={2000}
        enterKeyHint="send"
        onChangeText={setText}
        onSubmitEditing={save}
        trailing={
          <IconButton
            icon="arrow-up-circle"
            tone="action"
            label="Save note"
            disabled={!text.trim() || add.isPending}
            onPress={save}
          />
        }
      />
    </Panel>
  );
}

function LogEntries({ id }: { id: string }) {
  const log = useApiPages(api.listCaseLog, { params: { id } }, { staleTime: 0 });
  return (
    <QueryView query={log}>
      {() => (
        <>
          {log.items.map(({ seq, summary, authorName, text, createdAt }) => (
            <View key={seq}>
              <Text strong variant="label">
                {summary}
              </Text>
              {text ? <Text variant="note">{text}</Text> : null}
              <Text variant="caption" tone="second">
                {[authorName, showMoment(createdAt)].filter(Boolean).join(' · ')}
              </Text>
            </View>
          ))}
          {log.hasNextPage && (
            <Button
              small
              variant="plain"
              label="Show earlier"
              busy={log.isFetchingNextPage}
              onPress={log.fetchNextPage}
            />
          )}
        </>
      )}
    </QueryView>
  );
}

export function LogPanel({ id }: { id: string }) {
  const [shown, setShown] = useState(false);
  return (
    <Panel
      title="Log"
      action={
        <Button
          small
          variant="plain"
          label={shown ? 'Hide log' : 'Show log'}
          className="-my-2 -mr-2"
          onPress={() => setShown(!shown)}
        />
      }
    >
      {shown && <LogEntries id={id} />}
    </Panel>
  );
}
