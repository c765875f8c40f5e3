import { View } from 'react-native';
import { Row, Sheet } from '@/ui';
import { useBatchActions } from '../actions';
import { pendingNaming, type DraftCard } from '../card';
import { canMerge } from '../merge-rules';
import { shownOn } from '../shown';
import { croppablePhotos, CropSheet } from './CropSheet';
import { EditSheet, RecipeSheet } from './EditSheet';
import { MergeSheet } from './merging';
import { NameSheet } from './NameSheet';
import { PermitSheet } from './PermitSheet';
import type { Tool } from './tool';

interface Props {
  card: DraftCard;
  onTool: (tool: Tool | null) => void;
}

function MoreSheet({ card, onTool }: Props) {
  const { move } = useBatchActions();
  const hasPicture = Boolean(card.photoKey ?? card.draft?.sourcePhotoKey);
  const fromList = card.draft?.origin === 'screenshot';

  function readAsList() {
    onTool(null);
    move(card.id, { kind: 'read-list' });
  }

  return (
    <Sheet open title={shownOn(card).fullTitle || 'Draft'} onClose={() => onTool(null)}>
      <View className="-mx-4 -my-2">
        <Row icon="swap-horizontal" label="It's something else" onPress={() => onTool('name')} />
        {croppablePhotos(card).length > 0 && (
          <Row icon="crop" label="Crop photo" onPress={() => onTool('crop')} />
        )}
        {canMerge(card) && (
          <Row icon="git-merge-outline" label="Merge with other cards" onPress={() => onTool('merge')} />
        )}
        {hasPicture && (
          <Row
            icon="add-circle-outline"
            label="Add another item from this photo"
            onPress={() => onTool('another')}
          />
        )}
        {hasPicture && !fromList && !card.postId && !pendingNaming(card) && (
          <Row icon="receipt-outline" label="This is a price list" onPress={readAsList} />
        )}
      </View>
    </Sheet>
  );
}

/** The one sheet that is open over a card. */
export function CardTools({ card, tool, onTool }: Props & { tool: Tool | null }) {
  const { move, addItemFrom } = useBatchActions();
  const sheet = { card, onClose: () => onTool(null) };
  const alternatives = card.draft?.alternatives;

  switch (tool) {
    case null:
      return null;
    case 'more':
      return <MoreSheet {...{ card, onTool }} />;
    case 'name': {
      // Naming a picture that has quick-entry rows says that it is no price list.
      const overrule = card.rows && { fromPriceList: false };
      return (
        <NameSheet
          {...sheet}
          alternatives={shownOn(card).unsure ? [] : alternatives}
          onName={(naming) => move(card.id, { kind: 'name', naming: { ...naming, ...overrule } })}
        />
      );
    }
    case 'another':
      return (
        <NameSheet
          {...sheet}
          title="What else is in it?"
          alternatives={alternatives}
          onName={(naming) => addItemFrom(card, naming)}
        />
      );
    case 'edit':
      return <EditSheet {...sheet} />;
    case 'recipe':
      return <RecipeSheet {...sheet} />;
    case 'permit':
      return <PermitSheet {...sheet} />;
    case 'crop':
      return <CropSheet {...sheet} />;
    case 'merge':
      return <MergeSheet {...sheet} />;
  }
}
