import { ListingFields } from '@market/contract';
import { useState } from 'react';
import { View, type TextInputProps } from 'react-native';
import { countOf } from '@/lib';
import { BareInput, Button, Heading, Text } from '@/ui';
import { Photo } from '@/features/media';
import { useBatchActions } from '../actions';
import { BLANK_ROW, type DraftCard, type TypedRow } from '../card';
import { useSourcePicture } from './CardPicture';
import type { Tool } from './tool';

const COLUMNS: ({ name: keyof TypedRow; label: string; width: string } & TextInputProps)[] = [
  { name: 'title', label: 'Item', width: 'flex-[5]', maxLength: 80 },
  { name: 'price', label: 'Price', width: 'flex-[2]', maxLength: 12, inputMode: 'decimal', placeholder: '$' },
  { name: 'unit', label: 'Unit', width: 'flex-[3]', maxLength: 30, autoCapitalize: 'none' },
];

const isFilled = (row: TypedRow) => Object.values(row).some((text) => text.trim());

/** Rows to type beside a price list that could not be read. A blank one always follows the last. */
export function QuickEntryCard({ card, onTool }: { card: DraftCard; onTool: (tool: Tool) => void }) {
  const { setRows, draftRows, discard } = useBatchActions();
  const picture = useSourcePicture(card);
  const [checked, setChecked] = useState(false);
  const rows = card.rows ?? [];
  const count = rows.filter(isFilled).length;
  const unnamed = rows.findIndex(
    (row) => isFilled(row) && ListingFields.shape.title.safeParse(row.title).error,
  );

  function type(at: number, change: Partial<TypedRow>) {
    const next = rows.map((row, index) => (index === at ? { ...row, ...change } : row));
    setRows(card.id, at === rows.length - 1 ? [...next, BLANK_ROW] : next);
  }

  return (
    <View className="gap-2.5">
      <View className="px-1">
        <Heading>Type in this price list</Heading>
        <Text variant="note" tone="second">
          Its writing couldn’t be read. Each row becomes a draft, and the picture is not published.
        </Text>
      </View>
      {picture && (
        <Photo
          photo={picture}
          size="detail"
          fit="contain"
          label="Your price list"
          className="h-56 rounded-lg"
        />
      )}
      <View className="gap-1.5">
        <View aria-hidden className="flex-row gap-1.5">
          {COLUMNS.map(({ label, width }) => (
            <Text key={label} variant="caption" tone="second" className={`pl-1 ${width}`}>
              {label}
            </Text>
          ))}
        </View>
        {rows.map((row, index) => (
          <View key={index} className="flex-row gap-1.5">
            {COLUMNS.map(({ name, label, width, ...input }) => (
              <BareInput
                key={name}
                aria-label={`${label} ${index + 1}`}
                className={`min-h-11 rounded-md border border-line-strong bg-recessed px-2 web:focus:border-action-ink ${width}`}
                value={row[name]}
                onChangeText={(text) => type(index, { [name]: text })}
                {...input}
              />
            ))}
          </View>
        ))}
        {checked && unnamed >= 0 && (
          <Text role="alert" variant="note" tone="danger">
            Row {unnamed + 1} needs a name of at least 3 characters
          </Text>
        )}
      </View>
      <Button
        small
        label={count ? `Make ${countOf(count, 'draft')}` : 'Make drafts'}
        disabled={count === 0}
        onPress={() => (unnamed >= 0 ? setChecked(true) : draftRows(card.id))}
      />
      <View className="-my-1 flex-row justify-between">
        <Button small variant="plain" label="Discard" onPress={() => discard(card.id)} />
        <Button small variant="plain" label="It’s not a price list" onPress={() => onTool('name')} />
      </View>
    </View>
  );
}
