import { DRAFT_LIMITS } from '@market/contract';
import { View } from 'react-native';
import { Button, Card, Fact, Heading, Icon, Text } from '@/ui';
import type { PhotoSource } from '@/features/media';

export function Invitation({ onAdd }: { onAdd: (source: PhotoSource) => unknown }) {
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <View className="h-12 w-12 items-center justify-center rounded-full bg-action-tint">
          <Icon name="sparkles" tone="action" />
        </View>
        <Heading variant="title" className="flex-1">
          List from photos
        </Heading>
      </View>
      <Text variant="callout" tone="second">
        Add up to {DRAFT_LIMITS.batch} photos of what you grow, bake or make. Each becomes a draft with a
        title, description and price.
      </Text>
      <View className="flex-row flex-wrap gap-2">
        <Button icon="camera" label="Take photos" className="flex-auto" onPress={() => onAdd('camera')} />
        <Button
          variant="tinted"
          icon="images"
          label="Choose photos"
          className="flex-auto"
          onPress={() => onAdd('library')}
        />
      </View>
      <View className="gap-1.5">
        <Fact icon="receipt-outline">A screenshot of your shop or price list works too</Fact>
        <Fact icon="lock-closed-outline">Nothing is published until you say so</Fact>
      </View>
    </Card>
  );
}
