import { api, type GardenPlan } from '@market/contract';
import { useState } from 'react';
import { View } from 'react-native';
import { useApiQuery } from '@/api';
import { useAccount } from '@/auth';
import { dayOf } from '@/lib';
import { Callout, Card, QueryView, Screen, Section, Text } from '@/ui';
import { GardenWork, monthAndDay } from './GardenWork';
import { PlantingCalendar } from './PlantingCalendar';

function FrostDates({ plan }: { plan: GardenPlan }) {
  const dates = [
    ['Last spring frost', plan.lastFrost],
    ['First fall frost', plan.firstFrost],
  ] as const;
  return (
    <Card className="gap-3">
      <View className="flex-row gap-4">
        {dates.map(([label, day]) => (
          <View key={label} className="flex-1">
            <Text variant="note" tone="second">
              {label}
            </Text>
            <Text variant="heading">{day ? `About ${monthAndDay(day)}` : 'None most years'}</Text>
          </View>
        ))}
      </View>
      <Text variant="label" tone="second">
        {plan.advice}
      </Text>
    </Card>
  );
}

function Plan({ plan }: { plan: GardenPlan }) {
  const [period, setPeriod] = useState(() => dayOf().slice(0, 7));
  const unsuited = plan.crops.filter(({ windows }) => windows.length === 0);
  return (
    <>
      <FrostDates plan={plan} />
      <PlantingCalendar crops={plan.crops} period={period} onChange={setPeriod} />
      <GardenWork crops={plan.crops} period={period} />
      {unsuited[0] && (
        <Callout
          tone="neutral"
          title={`Hard to grow here: ${unsuited.map(({ name }) => name.toLowerCase()).join(', ')}`}
          message={unsuited[0].note ?? ''}
        />
      )}
      <Section title="Sources">
        {plan.sources.map((source) => (
          <Text key={source} variant="note" tone="second">
            {source}
          </Text>
        ))}
      </Section>
    </>
  );
}

export function PlannerPage() {
  const { zip, area } = useAccount();
  const plan = useApiQuery(api.planGarden, { body: { zip } });
  return (
    <Screen title="Garden Planner" subtitle={`${area} ${zip}`} back="/ask">
      <QueryView query={plan}>{(data) => <Plan plan={data} />}</QueryView>
    </Screen>
  );
}
