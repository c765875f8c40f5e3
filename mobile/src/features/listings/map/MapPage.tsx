import { api, LISTING_TYPES, MOST_COUNTED_IN_PIN, type MapPin } from '@market/contract';
import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { useDebounce } from 'use-debounce';
import { useApiPages, useApiQuery } from '@/api';
import { useAccount } from '@/auth';
import { CAN_SHOW_MAP } from '@/config';
import { shadows, usePalette } from '@/theme';
import {
  blockingProblem,
  Callout,
  EmptyView,
  IconButton,
  PagedList,
  Screen,
  Sheet,
  Text,
  useFootClearance,
} from '@/ui';
import { FilterBar } from '../browse/FilterBar';
import { useFeedQuery } from '../browse/filters';
import { TypeDot } from '../components/badges';
import { ListingCard, ListingRow, ListingSkeletons } from '../components/ListingCard';
import { TYPE_WORDS } from '../wording';
import { askableBounds, boundsAround, spanOf, zoomTarget, type Bounds } from './geometry';
import { MapCanvas } from './MapCanvas';

const LOWER_48: Bounds = { south: 24.5, north: 49.5, west: -125, east: -67 };
/** About 350 feet. Spots this close are listed together, since zooming would barely part them. */
const NEXT_DOOR_DEGREES = 0.001;
const NOTHING = <EmptyView icon="map-outline" title="Nothing nearby yet — widen your radius" />;

function Legend() {
  return (
    <View
      role="group"
      aria-label="Pin colors"
      className="flex-row flex-wrap justify-center gap-x-3 rounded-lg bg-card px-3 py-1.5"
      style={shadows.card}
    >
      {LISTING_TYPES.map((type) => (
        <View key={type} className="flex-row items-center gap-1">
          <TypeDot type={type} />
          <Text variant="caption" tone="second">
            {TYPE_WORDS[type].label}
          </Text>
        </View>
      ))}
    </View>
  );
}

/** Every listing under one pin. */
function SpotSheet({ pin: { spotId, bounds }, onClose }: { pin: MapPin; onClose: () => void }) {
  const listings = useApiPages(
    api.browseListings,
    { query: { ...useFeedQuery(), ...(spotId ? { spotId } : askableBounds(bounds)) } },
    { persist: false },
  );
  const [first] = listings.items;
  const open = (id: string) => {
    onClose();
    router.push(`/listings/${id}`);
  };
  const alone = first && listings.items.length === 1;
  return (
    <Sheet
      open
      scroll={Boolean(alone)}
      title={first ? `Near ${first.area}` : 'Listings here'}
      onClose={onClose}
    >
      {alone ? (
        <ListingCard listing={first} onPress={() => open(first.id)} />
      ) : (
        <View className="flex-1 bg-page pt-2">
          <PagedList
            query={listings}
            renderItem={(listing) => <ListingRow listing={listing} onPress={() => open(listing.id)} />}
            skeleton={<ListingSkeletons rows />}
            empty={<EmptyView icon="leaf-outline" title="These listings have ended" />}
          />
        </View>
      )}
    </Sheet>
  );
}

const idOf = ({ lat, lng }: MapPin) => `${lat},${lng}`;

const staysTogether = ({ spotId, bounds }: MapPin) => spotId !== null || spanOf(bounds) < NEXT_DOOR_DEGREES;

function labelOf(pin: MapPin) {
  if (pin.count === 1) return `${TYPE_WORDS[pin.type].label} listing`;
  const count = pin.count < MOST_COUNTED_IN_PIN ? pin.count : `${MOST_COUNTED_IN_PIN} or more`;
  return `${count} listings${staysTogether(pin) ? ' at one spot' : ', zoom in'}`;
}

function PinMap() {
  const palette = usePalette();
  const filters = useFeedQuery();
  const { approxLat, approxLng, zipCenter } = useAccount();
  const [lat, lng] = [approxLat ?? zipCenter.lat, approxLng ?? zipCenter.lng];
  const home = useMemo(
    () => (filters.radiusMi ? boundsAround({ lat, lng }, filters.radiusMi) : LOWER_48),
    [lat, lng, filters.radiusMi],
  );

  // A zoom lasts until the radius or the place changes.
  const [zoom, setZoom] = useState<{ from: Bounds; to: Bounds }>();
  const [view, setView] = useState(home);
  const [settled] = useDebounce(view, 200);
  const [opened, setOpened] = useState<MapPin>();
  const query = useApiQuery(
    api.mapListings,
    { query: { ...filters, ...askableBounds(settled) } },
    { keepPrevious: true, persist: false },
  );
  const pins = query.data?.items ?? [];
  const footInset = useFootClearance();

  function openPin(id: string) {
    const pin = pins.find((each) => idOf(each) === id);
    if (pin && staysTogether(pin)) setOpened(pin);
    else if (pin) setZoom({ from: home, to: zoomTarget(pin.bounds) });
  }

  const note =
    blockingProblem(query)?.message ??
    (!query.data
      ? 'Loading listings…'
      : pins.length === 0 && 'Nothing here yet — move the map or widen your radius');
  return (
    <View className="flex-1 overflow-hidden border-t border-line-strong bg-fill">
      <MapCanvas
        label="Map of listings, at approximate locations"
        frame={zoom?.from === home ? zoom.to : home}
        markers={pins.map((pin) => ({
          ...pin,
          id: idOf(pin),
          label: labelOf(pin),
          color: palette[pin.type],
          icon: TYPE_WORDS[pin.type].icon,
        }))}
        onMarkerPress={openPin}
        onViewChange={setView}
        footInset={footInset}
      />
      <View pointerEvents="none" className="absolute inset-x-2 top-2 items-center gap-2">
        <Legend />
        {note ? (
          <Text
            role="status"
            variant="note"
            tone="white"
            className="overflow-hidden rounded-lg bg-scrim px-3 py-1.5 text-center"
          >
            {note}
          </Text>
        ) : null}
      </View>
      <View className="absolute left-2.5" style={{ bottom: footInset + 36 }}>
        <IconButton
          icon="locate"
          label="Center the map"
          tone="action"
          className="border border-line-strong bg-card"
          onPress={() => setZoom({ from: home, to: { ...home } })}
        />
      </View>
      {opened && <SpotSheet pin={opened} onClose={() => setOpened(undefined)} />}
    </View>
  );
}

function PlaceList() {
  const listings = useApiPages(api.browseListings, { query: useFeedQuery() });
  return (
    <PagedList
      query={listings}
      header={
        <View className="pb-3">
          <Callout
            tone="neutral"
            title="Places are listed instead of mapped"
            message="Android maps need a Google Maps key, and this build of the app has none."
          />
        </View>
      }
      renderItem={(listing) => <ListingRow listing={listing} />}
      skeleton={<ListingSkeletons rows />}
      empty={NOTHING}
    />
  );
}

export function MapPage() {
  return (
    <Screen title="Map" scroll={false}>
      <FilterBar />
      {CAN_SHOW_MAP ? <PinMap /> : <PlaceList />}
    </Screen>
  );
}
