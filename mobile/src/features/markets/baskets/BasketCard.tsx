import { showDollars, type Basket } from '@market/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card, Heading, Tag, Text } from '@/ui';
import { GoodsStrip } from '../components/GoodsStrip';

export function BasketCard({ basket, children }: { basket: Basket; children?: ReactNode }) {
  return (
    <Card className="gap-3">
      <View className="flex-row items-start gap-3">
        <View className="flex-1 gap-1">
          <Heading level={3}>{basket.title}</Heading>
          {basket.status === 'sold_out' && <Tag label="Sold out" />}
        </View>
        <Text variant="heading">{showDollars(basket.priceCents)}</Text>
      </View>
      <GoodsStrip listings={basket.listings} />
      {children}
    </Card>
  );
}
