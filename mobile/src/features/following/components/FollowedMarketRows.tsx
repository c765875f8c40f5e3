import { api, type FollowedMarket } from '@market/contract';
import { useState } from 'react';
import { useApiQuery } from '@/api';
import { MarketCover } from '@/features/markets';
import { IconButton, QueryView, Row, RowGroup } from '@/ui';
import { useFollow } from '../use-follow';
import { LEVELS, LevelSheet } from './LevelSheet';

function FollowedRow({ market }: { market: FollowedMarket }) {
  const [level, setLevel] = useFollow(market.id, market.followLevel);
  const [choosing, setChoosing] = useState(false);
  const { label, icon } = level ? LEVELS[level] : ({ label: 'Not following', icon: 'add' } as const);
  return (
    <>
      <Row
        leading={<MarketCover market={market} className="h-11 w-11 rounded-md" />}
        label={market.name}
        detail={label}
        href={`/markets/${market.id}`}
        trailing={
          <IconButton
            icon={icon}
            tone="action"
            label={`Updates from ${market.name}: ${label}`}
            onPress={() => setChoosing(true)}
          />
        }
      />
      {choosing && (
        <LevelSheet
          open
          marketName={market.name}
          onClose={() => setChoosing(false)}
          level={level}
          onChange={setLevel}
        />
      )}
    </>
  );
}

export function FollowedMarketRows() {
  const markets = useApiQuery(api.listFollowedMarkets, {}, { staleTime: 0 });
  return (
    <QueryView query={markets}>
      {({ items }) => (
        <RowGroup title="Markets you follow" note="Sellers see how many follow them, never who.">
          {[...items]
            .sort((a, b) => a.name.localeCompare(b.name))
            .map((market) => (
              <FollowedRow key={market.id} market={market} />
            ))}
          <Row icon="search-outline" label="Find Markets to follow" href="/following/find" />
        </RowGroup>
      )}
    </QueryView>
  );
}
