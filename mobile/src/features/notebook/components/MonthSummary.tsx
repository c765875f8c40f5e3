import { api, showDollars } from '@market/contract';
import { addMonths, format, parseISO } from 'date-fns';
import { View } from 'react-native';
import { useApiQuery } from '@/api';
import { Card, Heading, IconButton, Loading, Skeleton, Text, type Ink } from '@/ui';
import { showMonth } from '../wording';
import { TrendChart } from './TrendChart';

function Figure({ label, cents, tone }: { label: string; cents: number; tone: Ink }) {
  const amount = showDollars(cents);
  return (
    <View accessible role="group" aria-label={`${label} ${amount}`} className="grow items-center">
      <Text variant="note" tone="second">
        {label}
      </Text>
      <Text variant="title" tone={tone}>
        {amount}
      </Text>
    </View>
  );
}

export function MonthSummary({ month, onChange }: { month: string; onChange: (month: string) => void }) {
  const { data, isFetching } = useApiQuery(api.getLedgerSummary, { query: { month } }, { staleTime: 0 });
  const turn = (months: number) => onChange(format(addMonths(parseISO(month), months), 'yyyy-MM'));
  return (
    <Card className="mb-3 gap-4">
      <View className="-m-2 flex-row items-center justify-between">
        <IconButton icon="chevron-back" label="Previous month" tone="action" onPress={() => turn(-1)} />
        <Heading aria-live="polite">{showMonth(month)}</Heading>
        <IconButton icon="chevron-forward" label="Next month" tone="action" onPress={() => turn(1)} />
      </View>
      {data ? (
        <>
          <View className="flex-row flex-wrap gap-2">
            <Figure label="Sales" cents={data.salesCents} tone="success" />
            <Figure label="Expenses" cents={data.expensesCents} tone="danger" />
            <Figure label="Net" cents={data.netCents} tone="main" />
          </View>
          <TrendChart trend={data.trend} onChoose={onChange} />
        </>
      ) : isFetching ? (
        <Loading>
          <Skeleton className="h-[177px]" />
        </Loading>
      ) : (
        <Text tone="second" className="text-center">
          The totals didn&apos;t load.
        </Text>
      )}
    </Card>
  );
}
