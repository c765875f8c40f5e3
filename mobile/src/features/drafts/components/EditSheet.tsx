import type { ComponentProps } from 'react';
import { View } from 'react-native';
import { Button, IconButton, Input, Select, Sheet, Text } from '@/ui';
import { CATEGORY_CHOICES, SpotChooser } from '@/features/listings';
import { Photo } from '@/features/media';
import { useBatchActions } from '../actions';
import type { DraftCard } from '../card';
import { postFrom, shownOn, type Problems } from '../shown';
import { VarietyChips } from './Prompts';

interface Props {
  card: DraftCard;
  onClose: () => void;
}

type TextName =
  'title' | 'variety' | 'description' | 'price' | 'unit' | 'quantity' | 'ingredients' | 'allergens';

/** Each keystroke is saved on the card, so there is nothing to lose by closing. */
function CardInput({
  card,
  name,
  ...input
}: { card: DraftCard; name: TextName } & ComponentProps<typeof Input>) {
  const { edit } = useBatchActions();
  const problems: Problems = card.checked ? postFrom(card).problems : {};
  return (
    <Input
      value={shownOn(card)[name]}
      error={problems[name === 'price' ? 'priceCents' : name]}
      onChangeText={(text) => edit(card.id, { [name]: text })}
      {...input}
    />
  );
}

function RecipeInputs({ card }: { card: DraftCard }) {
  return (
    <>
      <CardInput
        card={card}
        name="ingredients"
        label="Ingredients"
        multiline
        hint="Left blank, buyers see “not stated”."
      />
      <CardInput
        card={card}
        name="allergens"
        label="Allergens"
        hint="Such as wheat, eggs, milk or tree nuts."
      />
    </>
  );
}

export function RecipeSheet({ card, onClose }: Props) {
  return (
    <Sheet
      open
      title="Ingredients and allergens"
      onClose={onClose}
      footer={<Button label="Done" onPress={onClose} />}
    >
      <RecipeInputs card={card} />
    </Sheet>
  );
}

function PhotoRow({ card }: { card: DraftCard }) {
  const { edit } = useBatchActions();
  const { droppedPhotos = [] } = card.edits;
  return (
    <View className="flex-row flex-wrap gap-2">
      {card.draft?.photos.map((key, index) => {
        const dropped = droppedPhotos.includes(key);
        const next = dropped ? droppedPhotos.filter((other) => other !== key) : [...droppedPhotos, key];
        return (
          <View key={key}>
            <Photo photo={key} className={`h-20 w-20 rounded-lg ${dropped ? 'opacity-25' : ''}`} />
            <IconButton
              onPhoto
              icon={dropped ? 'arrow-undo' : 'close'}
              label={`${dropped ? 'Put back' : 'Remove'} photo ${index + 1}`}
              className="absolute right-0 top-0"
              onPress={() => edit(card.id, { droppedPhotos: next })}
            />
          </View>
        );
      })}
    </View>
  );
}

export function EditSheet({ card, onClose }: Props) {
  const { edit } = useBatchActions();
  const shown = shownOn(card);
  return (
    <Sheet open title="Edit draft" onClose={onClose} footer={<Button label="Done" onPress={onClose} />}>
      <CardInput card={card} name="title" label="Title" />
      <CardInput
        card={card}
        name="variety"
        label="Variety"
        autoCapitalize="words"
        hint="Optional. It leads the title, and is remembered with its price."
      />
      {shown.varieties.length > 0 && <VarietyChips {...{ card, shown }} />}
      <CardInput card={card} name="description" label="Description" multiline />
      <Select
        label="Category"
        options={CATEGORY_CHOICES}
        value={shown.categoryId}
        onChange={(categoryId) => edit(card.id, { categoryId })}
      />
      <View className="flex-row gap-2">
        {shown.type === 'sell' && (
          <CardInput
            card={card}
            name="price"
            label="Price"
            prefix="$"
            inputMode="decimal"
            className="flex-1"
          />
        )}
        <CardInput card={card} name="unit" label="Unit" autoCapitalize="none" className="flex-1" />
        <CardInput card={card} name="quantity" label="Quantity" inputMode="numeric" className="flex-1" />
      </View>
      {shown.asksIngredients || card.edits.ingredients || card.edits.allergens ? (
        <RecipeInputs card={card} />
      ) : null}
      <SpotChooser
        value={card.edits.pickupSpotId}
        onChange={(pickupSpotId) => edit(card.id, { pickupSpotId })}
      />
      {Boolean(card.draft?.photos.length) && (
        <View className="gap-1">
          <Text variant="label" tone="second">
            Photos
          </Text>
          <PhotoRow card={card} />
        </View>
      )}
    </Sheet>
  );
}
