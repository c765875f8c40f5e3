import { api, QUEUE_FILTERS } from '@market/contract';
import { router, useIsFocused } from 'expo-router';
import { View } from 'react-native';
import { useApiPages } from '@/api';
import { Chip, EmptyView, IconButton, PagedList, PillRail, Screen } from '@/ui';
import { takeNext, useShift } from '../console/shift';
import { useNow } from '../console/use-now';
import { useWide } from '../console/use-wide';
import { KeyButton } from '../keys/KeyCap';
import { FILTER_WORDS, showWait } from '../wording';
import { CaseLine } from './CaseLine';
import { QUIET_REFRESH_MS, useCounts } from './use-counts';

export function QueuePage() {
  const wide = useWide();
  const now = useNow();
  const { filter, advancing } = useShift();
  const { countIn, oldestOpenedAt } = useCounts();
  const pages = useApiPages(
    api.listCases,
    { query: { filter } },
    { enabled: useIsFocused(), refetchInterval: QUIET_REFRESH_MS },
  );

  const open = countIn('all');
  const next = (
    <KeyButton
      label="Next case"
      icon="play"
      shortcut="n"
      busy={advancing}
      disabled={!open}
      onPress={() => takeNext()}
    />
  );
  const tools = (
    <>
      <IconButton icon="search-outline" label="Look up" onPress={() => router.push('/staff/look-up')} />
      <IconButton icon="options-outline" label="Staff settings" onPress={() => router.push('/staff/desk')} />
    </>
  );

  return (
    <Screen
      wide
      back={false}
      scroll={false}
      title={wide && filter !== 'all' ? `Queue: ${FILTER_WORDS[filter].label}` : 'Queue'}
      subtitle={
        open && oldestOpenedAt ? `${open} open · oldest wait ${showWait(oldestOpenedAt, now)}` : undefined
      }
      actions={wide ? <View className="pr-2">{next}</View> : tools}
      footer={!wide && next}
    >
      {!wide && (
        <View role="radiogroup" aria-label="Filter" className="pb-1">
          <PillRail>
            {QUEUE_FILTERS.map((choice) => (
              <Chip
                key={choice}
                role="radio"
                label={[FILTER_WORDS[choice].label, countIn(choice)].filter(Boolean).join(' · ')}
                selected={choice === filter}
                onPress={() => useShift.setState({ filter: choice })}
              />
            ))}
          </PillRail>
        </View>
      )}
      <PagedList
        key={filter}
        query={pages}
        gap={8}
        renderItem={(row) => <CaseLine row={row} now={now} columns={wide} />}
        empty={
          <EmptyView
            icon="checkmark-done-outline"
            title={FILTER_WORDS[filter].empty}
            message="Reports, screenings and appeals show here as they arrive."
          />
        }
      />
    </Screen>
  );
}
