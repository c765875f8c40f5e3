import { IncomingClaims } from '@/features/claims';
import { MyMarketPage } from '@/features/markets';
import { IncomingOrders } from '@/features/orders';
import { OutboxSummary } from '@/features/outbox';

export default function MyMarket() {
  return (
    <MyMarketPage
      outbox={<OutboxSummary />}
      inbox={
        <>
          <IncomingOrders />
          <IncomingClaims />
        </>
      }
    />
  );
}
