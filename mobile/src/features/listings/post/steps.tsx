import { categoryOf, LISTING_LIMITS, LISTING_TYPES, type ListingType } from '@market/contract';
import { router } from 'expo-router';
import { View } from 'react-native';
import { usePalette } from '@/theme';
import { Photo } from '@/features/media';
import { Button, Callout, Card, Fact, Heading, Icon, Text } from '@/ui';
import { Price, TypeBadge } from '../components/badges';
import { ListingText } from '../components/ListingText';
import { TYPE_WORDS } from '../wording';
import type { PostValues } from './post-values';

export const STEPS = ['Type', 'Details', 'Review'] as const;
export type Step = (typeof STEPS)[number];

export function StepBar({ step }: { step: Step }) {
  return (
    <View aria-hidden className="flex-row gap-1.5">
      {STEPS.map((each, index) => (
        <View
          key={each}
          className={`h-1 flex-1 rounded-full ${index <= STEPS.indexOf(step) ? 'bg-action' : 'bg-line-strong'}`}
        />
      ))}
    </View>
  );
}

export function TypeStep({ onChoose, offerAi }: { onChoose: (type: ListingType) => void; offerAi: boolean }) {
  const palette = usePalette();
  return (
    <View className="gap-3">
      <Heading>What would you like to do?</Heading>
      {LISTING_TYPES.map((type) => {
        const { action, purpose, icon } = TYPE_WORDS[type];
        return (
          <Card
            key={type}
            aria-label={action}
            onPress={() => onChoose(type)}
            className="flex-row items-center gap-4"
          >
            <View
              className="h-12 w-12 items-center justify-center rounded-full"
              style={{ backgroundColor: palette[type] }}
            >
              <Icon name={icon} tone="white" />
            </View>
            <View className="flex-1">
              <Text strong>{action}</Text>
              <Text variant="label" tone="second">
                {purpose}
              </Text>
            </View>
            <Icon name="chevron-forward" size={17} tone="faint" />
          </Card>
        );
      })}
      {offerAi && (
        <Button
          variant="plain"
          icon="sparkles"
          label="Or let AI draft from your photos"
          onPress={() => router.dismissTo('/ask')}
        />
      )}
    </View>
  );
}

export function ReviewStep({ values }: { values: PostValues }) {
  const { name, regulated } = categoryOf(values.categoryId);
  const [cover] = values.photos;
  return (
    <>
      <Card flush>
        {cover && <Photo photo={cover} className="aspect-[3/2]" />}
        <View className="gap-6 p-4">
          <View className="gap-1">
            <TypeBadge type={values.type} />
            <Price listing={values} />
            <Heading>{values.title}</Heading>
            <Fact icon="basket-outline">{name}</Fact>
          </View>
          <ListingText listing={values} />
        </View>
      </Card>
      <Callout
        tone={regulated ? 'warning' : 'action'}
        message={
          regulated
            ? `${name} listings go to Pending Review. Neighbors see yours once a moderator approves it.`
            : `Neighbors will see it for ${LISTING_LIMITS.lifeDays} days, at an approximate location.`
        }
      />
    </>
  );
}
