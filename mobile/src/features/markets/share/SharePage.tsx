import { api } from '@market/contract';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { notifyProblem, useApiQuery } from '@/api';
import { shareLink } from '@/lib';
import { Button, Card, Heading, QueryView, Screen, Skeleton, Text } from '@/ui';
import { MarketCover } from '../components/MarketCover';
import { printPage } from './print';
import { qrCodeOf, SIGN_WORDS, signPage } from './sign';

export function SharePage() {
  const query = useApiQuery(api.getOwnMarket);
  const market = query.data;
  const footer = market && (
    <View className="flex-row gap-2">
      <Button
        variant="tinted"
        icon="share-outline"
        label="Share link"
        className="grow"
        onPress={() => shareLink(market.name, `/markets/${market.id}`)}
      />
      <Button
        icon="print-outline"
        label="Print sign"
        className="grow"
        onPress={() => printPage(signPage(market)).catch(notifyProblem)}
      />
    </View>
  );
  return (
    <Screen title="Share your Market" back="/market" footer={footer}>
      <QueryView query={query} skeleton={<Skeleton className="h-96 rounded-xl" />}>
        {({ id, name, shareUrl }) => (
          <>
            <Card flush>
              <MarketCover market={{ id, coverKey: null }} className="h-20" />
              <View className="items-center gap-3 p-5">
                <View className="gap-1">
                  <Heading variant="title" className="text-center">
                    {name}
                  </Heading>
                  <Text tone="second" className="text-center">
                    {SIGN_WORDS.lead}
                  </Text>
                </View>
                <View
                  role="img"
                  aria-label={`QR code for ${name}`}
                  className="aspect-square w-full max-w-[260px] overflow-hidden rounded-lg"
                >
                  <SvgXml xml={qrCodeOf(shareUrl)} width="100%" height="100%" />
                </View>
                <Text selectable variant="caption" tone="second" className="w-full text-center">
                  {shareUrl}
                </Text>
              </View>
            </Card>
            <Text variant="note" tone="second" className="px-1 text-center">
              Put the sign on your stand. Anyone who scans it lands on your Market, after signing up if they
              are new.
            </Text>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
