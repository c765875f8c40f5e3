import { hasRecipe, type ListingFields } from '@market/contract';
import { View } from 'react-native';
import { showDay } from '@/lib';
import { Divider, Section, Text } from '@/ui';

type Described = Omit<ListingFields, 'photos'>;

/** Goods made from a recipe always show both lines, so that silence is never taken for "no allergens". */
export const statesIngredients = ({ type, categoryId }: Pick<ListingFields, 'type' | 'categoryId'>) =>
  type !== 'wanted' && type !== 'plot' && hasRecipe(categoryId);

function Passage({ title, text }: { title: string; text?: string | null }) {
  return (
    <View className="gap-6">
      <Divider />
      <Section title={title}>
        <Text selectable tone={text ? 'second' : 'faint'} className="-mt-1">
          {text || 'Not stated. Ask the seller.'}
        </Text>
      </Section>
    </View>
  );
}

/** A listing's written parts, as buyers read them. */
export function ListingText({ listing }: { listing: Described }) {
  const { description, ingredients, allergens, availableFrom, availableUntil, plotTerms } = listing;
  const always = statesIngredients(listing);
  return (
    <>
      {description ? <Passage title="About" text={description} /> : null}
      {always || ingredients ? <Passage title="Ingredients" text={ingredients} /> : null}
      {always || allergens ? <Passage title="Allergens" text={allergens} /> : null}
      {availableFrom && availableUntil ? (
        <Passage title="Available" text={`${showDay(availableFrom)} to ${showDay(availableUntil)}`} />
      ) : null}
      {plotTerms ? <Passage title="Terms" text={plotTerms} /> : null}
    </>
  );
}
