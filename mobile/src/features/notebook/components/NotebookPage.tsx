import { api, showDollars, type LedgerEntry } from '@market/contract';
import { useState } from 'react';
import { View } from 'react-native';
import { invalidate, useApiPages } from '@/api';
import { dayOf, showDay } from '@/lib';
import { Button, Card, EmptyView, PagedList, Screen, Text } from '@/ui';
import { kindOf, showMonth } from '../wording';
import { EntrySheet } from './EntrySheet';
import { MonthSummary } from './MonthSummary';

function EntryCard({ entry, onPress }: { entry: LedgerEntry; onPress: () => void }) {
  const isSale = entry.kind === 'sale';
  return (
    <Card onPress={onPress} className="flex-row items-center gap-3">
      <View className="flex-1">
        <Text numberOfLines={2}>{entry.note || kindOf(entry)}</Text>
        <Text variant="note" tone="second">
          {showDay(entry.date) + (entry.note ? ` · ${kindOf(entry)}` : '')}
        </Text>
      </View>
      <Text strong tone={isSale ? 'success' : 'danger'}>
        {(isSale ? '+' : '−') + showDollars(entry.amountCents)}
      </Text>
    </Card>
  );
}

export function NotebookPage() {
  const today = dayOf();
  const [month, setMonth] = useState(today.slice(0, 7));
  const [editing, setEditing] = useState<LedgerEntry | string>();
  const entries = useApiPages(api.listLedgerEntries, { query: { month } }, { staleTime: 0 });
  const refetch = () => invalidate(api.listLedgerEntries, api.getLedgerSummary);

  return (
    <Screen
      title="Notebook"
      back="/market"
      scroll={false}
      footer={
        <Button
          icon="add"
          label="Add entry"
          onPress={() => setEditing(today.startsWith(month) ? today : `${month}-01`)}
        />
      }
    >
      <PagedList
        query={{ ...entries, refetch }}
        gap={8}
        header={<MonthSummary month={month} onChange={setMonth} />}
        renderItem={(entry) => <EntryCard entry={entry} onPress={() => setEditing(entry)} />}
        empty={
          <EmptyView
            icon="book-outline"
            title={`Nothing in ${showMonth(month, 'MMMM')}`}
            message="Add a sale or an expense. Completed orders are added for you."
          />
        }
      />
      {editing && (
        <EntrySheet
          editing={editing}
          onClose={() => setEditing(undefined)}
          onSaved={({ date }) => {
            setEditing(undefined);
            setMonth(date.slice(0, 7));
          }}
        />
      )}
    </Screen>
  );
}
