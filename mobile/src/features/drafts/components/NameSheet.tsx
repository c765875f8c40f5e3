import { categoryOf, findByLetters, ListingFields, type AIDraft } from '@market/contract';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { Input, Row, Sheet, Text } from '@/ui';
import type { Naming } from '../card';
import { useCatalogue } from '../hooks';
import { namingFor, namingOf } from '../naming';

const MOST_MATCHES = 12;

interface Props {
  title?: string;
  /** Offered until something is typed. */
  alternatives?: AIDraft['alternatives'];
  onName: (naming: Naming) => void;
  onClose: () => void;
}

/** Finds a catalogue item by a few letters, or takes the seller's own words. */
export function NameSheet({ title = 'What is it?', alternatives = [], onName, onClose }: Props) {
  const catalogue = useCatalogue();
  const [typed, setTyped] = useState('');
  const ownWords = ListingFields.shape.title.safeParse(typed).data;
  const offered = typed.trim()
    ? findByLetters(catalogue ?? [], typed)
        .slice(0, MOST_MATCHES)
        .map(namingOf)
    : alternatives.map((alternative) => namingFor(alternative, catalogue));

  function choose(naming: Naming) {
    onName(naming);
    onClose();
  }

  return (
    <Sheet open scroll={false} title={title} onClose={onClose}>
      <View className="px-4 pt-3">
        <Input
          label="Item name"
          placeholder="Type a few letters"
          autoFocus={alternatives.length === 0}
          autoCorrect={false}
          maxLength={80}
          value={typed}
          onChangeText={setTyped}
          onSubmitEditing={() => ownWords && choose({ title: ownWords })}
        />
      </View>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="pb-4">
        {offered.map(
          ({ item }) =>
            item && (
              <Row
                key={item.id}
                label={item.title}
                detail={categoryOf(item.categoryId).name}
                onPress={() => choose({ item })}
              />
            ),
        )}
        {ownWords ? (
          <Row
            icon="create-outline"
            label={`Use “${ownWords}”`}
            onPress={() => choose({ title: ownWords })}
          />
        ) : (
          offered.length === 0 && (
            <Text variant="callout" tone="second" className="px-4">
              Choose an item and its description and price fill in, or use your own words.
            </Text>
          )
        )}
      </ScrollView>
    </Sheet>
  );
}
