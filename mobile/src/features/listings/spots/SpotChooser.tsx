import { api } from '@market/contract';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { useApiQuery } from '@/api';
import { blockingProblem, Button, FieldFrame, IconButton, Select, Skeleton } from '@/ui';
import { NewSpotSheet } from './NewSpotSheet';

interface Props {
  value: string | null | undefined;
  onChange: (spotId: string) => void;
  error?: string;
}

const FRAME = { label: 'Pickup spot', hint: 'Neighbors see only its approximate area.' };

/** Chooses among the seller's spots, starting with the first, and adds one in place. */
export function SpotChooser({ value, onChange, error }: Props) {
  const query = useApiQuery(api.listSpots);
  const [adding, setAdding] = useState(false);
  const spots = query.data?.items;
  const firstId = spots?.[0]?.id;
  const problem = blockingProblem(query);

  useEffect(() => {
    if (!value && firstId) onChange(firstId);
  }, [value, firstId, onChange]);

  return (
    <>
      {spots?.length ? (
        <View className="flex-row items-center gap-1">
          <Select
            {...FRAME}
            {...{ value, onChange, error }}
            className="flex-1"
            options={spots.map(({ id, label, area }) => ({ value: id, label, detail: area }))}
          />
          <IconButton
            icon="add-circle-outline"
            label="Add a pickup spot"
            tone="action"
            onPress={() => setAdding(true)}
          />
        </View>
      ) : (
        <FieldFrame {...FRAME} error={problem?.message ?? error}>
          {spots || problem ? (
            <Button
              variant="tinted"
              icon="location-outline"
              label="Add a pickup spot"
              onPress={() => setAdding(true)}
            />
          ) : (
            <Skeleton className="h-12" />
          )}
        </FieldFrame>
      )}
      <NewSpotSheet open={adding} onClose={() => setAdding(false)} onCreated={({ id }) => onChange(id)} />
    </>
  );
}
