import { api, MARKET_CATEGORIES } from '@market/contract';
import { useLocalSearchParams } from 'expo-router';
import { View } from 'react-native';
import { useApiQuery } from '@/api';
import { Callout, Card, Heading, Icon, QueryView, Screen, Skeleton, Text, type IconName } from '@/ui';

const REGULATED = MARKET_CATEGORIES.filter(({ regulated }) => regulated).map(({ name }) =>
  name.toLowerCase(),
);

const RULES: [IconName, title: string, text: string][] = [
  [
    'leaf-outline',
    'Offer what you grew or made',
    'Homegrown, home-baked and handmade goods, and garden space. Describe them truthfully, with your own photos.',
  ],
  [
    'restaurant-outline',
    'Keep food safe',
    'Follow your state’s food laws, and list ingredients and allergens. Make no health claims. The app is not a party to any sale, and a review is not an inspection.',
  ],
  [
    'ban-outline',
    'Some things are never allowed',
    'Raw milk, alcohol, cannabis, and anything else that you may not lawfully sell or give away.',
  ],
  [
    'people-outline',
    'Be a good neighbor',
    'No threats, harassment, hate, sexual content, scams or spam. Don’t share anyone’s address, or use a new account to get around a block or suspension.',
  ],
  [
    'shield-checkmark-outline',
    'Some listings are reviewed first',
    `A moderator looks at these before they go live: ${REGULATED.join(', ')}. So does any wording that our screening flags. If yours is rejected, you can fix it and resubmit.`,
  ],
  [
    'flag-outline',
    'Report and block',
    'Both are on every listing, Market and conversation. Nobody is told who reported or blocked them. Staff read a conversation only when it is reported. If anyone is in danger, call 911 first.',
  ],
  [
    'arrow-undo-outline',
    'When a rule is broken',
    'A moderator may remove a listing, warn, or suspend an account. You are always given the reason, and can appeal each decision once.',
  ],
];

function Rule({ icon, title, children }: { icon: IconName; title: string; children: React.ReactNode }) {
  return (
    <View className="flex-row gap-3">
      <Icon name={icon} tone="action" />
      <View className="flex-1 gap-1">
        <Heading strong variant="body">
          {title}
        </Heading>
        {children}
      </View>
    </View>
  );
}

export function RulesPage() {
  const { warning } = useLocalSearchParams<{ warning?: string }>();
  const operator = useApiQuery(api.getOperatorContact);
  return (
    <Screen title="Community rules">
      {warning && (
        <Callout
          tone="warning"
          title="If you were warned about food"
          message="Don’t eat it or pass it on. If you feel ill, call a doctor, or 911 in an emergency, and tell your local health department."
        />
      )}
      <Card className="gap-5">
        {RULES.map(([icon, title, text]) => (
          <Rule key={title} icon={icon} title={title}>
            <Text variant="callout" tone="second">
              {text}
            </Text>
          </Rule>
        ))}
      </Card>
      <Card>
        <Rule icon="mail-outline" title="Contact the people who run this marketplace">
          <QueryView query={operator} skeleton={<Skeleton className="h-5 w-2/3" />}>
            {({ contact }) => (
              <Text selectable variant="callout" tone={contact ? 'main' : 'second'}>
                {contact ??
                  'They have not given contact details. A report or an appeal reaches their moderators.'}
              </Text>
            )}
          </QueryView>
        </Rule>
      </Card>
    </Screen>
  );
}
