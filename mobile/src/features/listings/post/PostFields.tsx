import { LISTING_LIMITS, mentionsStreetAddress } from '@market/contract';
import type { ReactNode } from 'react';
import { useController, useFormState, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { countOf } from '@/lib';
import { PhotoTiles } from '@/features/media';
import {
  Callout,
  Card,
  Chip,
  DateField,
  FieldNote,
  FormProblem,
  Heading,
  MoneyField,
  NumberField,
  PillRail,
  SelectField,
  Text,
  TextField,
} from '@/ui';
import { statesIngredients } from '../components/ListingText';
import { SpotChooser } from '../spots/SpotChooser';
import { CATEGORY_CHOICES } from '../wording';
import { PermitFields, type PostControl } from './PermitFields';
import { takesPermit, TITLE_EXAMPLES } from './post-values';

const USUAL_UNITS = ['each', 'lb', 'dozen', 'bunch', 'pint', 'jar', 'loaf'];

interface Props {
  control: PostControl;
}

function Part({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Card className="gap-2">
      <Heading className="mb-1">{title}</Heading>
      {children}
    </Card>
  );
}

export function AddressWarning({ control }: Props) {
  const texts = useWatch({ control, name: ['title', 'description', 'plotTerms', 'ingredients'] });
  if (!texts.some((text) => mentionsStreetAddress(text ?? ''))) return null;
  return (
    <Callout
      tone="warning"
      message="This looks like a street address, and everyone can read your listing. Share it in chat once you approve a request."
    />
  );
}

function Photos({ control }: Props) {
  const { field, fieldState } = useController({ control, name: 'photos' });
  return (
    <Part title="Photos">
      <PhotoTiles cover photos={field.value} onChange={field.onChange} max={LISTING_LIMITS.photos} />
      <FieldNote
        error={fieldState.error?.message}
        hint={`Up to ${LISTING_LIMITS.photos}. Location data is removed before upload.`}
      />
    </Part>
  );
}

function UnitChips({ control }: Props) {
  const { field: unit } = useController({ control, name: 'unit' });

  return (
    <PillRail ground="card" className="-mx-4 -mt-3">
      {USUAL_UNITS.map((name) => (
        <Chip key={name} label={name} selected={unit.value === name} onPress={() => unit.onChange(name)} />
      ))}
    </PillRail>
  );
}

function Price({ control }: Props) {
  return (
    <>
      <View className="flex-row gap-3">
        <MoneyField control={control} name="priceCents" label="Price" className="flex-1" />
        <TextField control={control} name="unit" label="Unit" autoCapitalize="none" className="flex-1" />
      </View>
      <UnitChips control={control} />
    </>
  );
}

function Spot({ control }: Props) {
  const { field, fieldState } = useController({ control, name: 'pickupSpotId' });
  return <SpotChooser value={field.value} onChange={field.onChange} error={fieldState.error?.message} />;
}

/** The form of a listing, new or edited. */
export function PostFields({ control }: Props) {
  const [type, categoryId, ingredients, allergens] = useWatch({
    control,
    name: ['type', 'categoryId', 'ingredients', 'allergens'],
  });
  const recipe = Boolean(ingredients || allergens) || statesIngredients({ type, categoryId });
  return (
    <>
      <Photos control={control} />
      <Part title="Details">
        <TextField
          control={control}
          name="title"
          label="Title"
          placeholder={`e.g. ${TITLE_EXAMPLES[type]}`}
        />
        <SelectField control={control} name="categoryId" label="Category" options={CATEGORY_CHOICES} />
        <TextField
          multiline
          control={control}
          name="description"
          label="Description"
          hint={type === 'trade' ? 'Say what you would like in return.' : 'Optional.'}
        />
        <AddressWarning control={control} />
        {recipe && (
          <>
            <TextField
              multiline
              control={control}
              name="ingredients"
              label="Ingredients"
              hint="Many states require them on home-made goods."
            />
            <TextField
              control={control}
              name="allergens"
              label="Allergens"
              placeholder="Wheat, eggs, milk"
              hint="If left empty, buyers see “Not stated”."
            />
          </>
        )}
      </Part>
      {type === 'plot' ? (
        <Part title="The plot">
          <NumberField control={control} name="plotSizeSqft" label="Size in square feet" />
          <DateField control={control} name="availableFrom" label="Available from" />
          <DateField control={control} name="availableUntil" label="Available until" />
          <TextField
            multiline
            control={control}
            name="plotTerms"
            label="Terms"
            hint="Water, tools, access, and any rent or share of the harvest."
          />
          <Spot control={control} />
        </Part>
      ) : (
        <Part title={type === 'sell' ? 'Price and pickup' : 'Pickup'}>
          {type === 'sell' && <Price control={control} />}
          <NumberField
            control={control}
            name="quantity"
            label="Quantity"
            hint="Optional. Leave it empty if you don't count."
          />
          <Spot control={control} />
        </Part>
      )}
      {takesPermit({ type, categoryId }) && (
        <Part title="Permit">
          <PermitFields control={control} />
        </Part>
      )}
    </>
  );
}

/** For the pinned bar, since a field's own error may have scrolled out of view. */
export function PostProblems({ control }: Props) {
  const { root, ...fields } = useFormState({ control }).errors;
  const count = Object.keys(fields).length;
  if (root || count === 0) return <FormProblem control={control} />;
  return (
    <Text variant="note" tone="danger" className="text-center">
      Check the {count === 1 ? 'field' : countOf(count, 'field')} marked in red.
    </Text>
  );
}
