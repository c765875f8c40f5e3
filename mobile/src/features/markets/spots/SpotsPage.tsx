import { api, showZone, type PickupSpot } from '@market/contract';
import { router, type Href } from 'expo-router';
import { useApiQuery } from '@/api';
import { Button, EmptyView, QueryView, Row, RowGroup, Screen } from '@/ui';
import { useMinute } from '../use-minute';
import { showHours } from './hours';

export function SpotRow({
  spot: { label, area, estimated, hours, timeZone },
  href,
}: {
  spot: PickupSpot;
  href?: Href;
}) {
  const zone = showZone(timeZone, useMinute());
  const times = hours.length ? showHours(hours).map((line) => `${line} ${zone}`) : ['No set hours'];
  const place = `Near ${area}${estimated ? ' (estimated)' : ''}`;
  return <Row icon="location-outline" label={label} detail={[place, ...times].join('\n')} href={href} />;
}

export function SpotsPage() {
  const spots = useApiQuery(api.listSpots);
  return (
    <Screen
      title="Pickup spots"
      back="/market"
      onRefresh={spots.refetch}
      footer={
        <Button icon="add" label="Add a pickup spot" onPress={() => router.push('/my-market/spots/new')} />
      }
    >
      <QueryView
        query={spots}
        empty={
          <EmptyView
            icon="location-outline"
            title="No pickup spots yet"
            message="Add your porch, stand or market stall, with the hours when neighbors can come."
          />
        }
      >
        {({ items }) => (
          <RowGroup note="Buyers can order for pickup only from a spot that has hours, or during a Drop.">
            {items.map((spot) => (
              <SpotRow key={spot.id} spot={spot} href={`/my-market/spots/${spot.id}`} />
            ))}
          </RowGroup>
        )}
      </QueryView>
    </Screen>
  );
}
