import { MIXED_BOX_ITEM_ID, type AIDraft } from '@market/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button, Chip, Icon, Text, type IconName } from '@/ui';
import { STATUS_WORDS } from '@/features/listings';
import { useBatchActions } from '../actions';
import type { DraftCard } from '../card';
import { useCatalogue } from '../hooks';
import { namingFor } from '../naming';
import type { Shown } from '../shown';
import type { Tool } from './tool';

const MIXED_BOX = { itemId: MIXED_BOX_ITEM_ID, title: 'Mixed box', categoryId: 'vegetables' } as const;
const MOST_VARIETIES = 4;

/** A question that one tap answers. */
export function Question({ text, detail, children }: { text: string; detail?: string; children: ReactNode }) {
  return (
    <View role="group" aria-label={text} className="px-1">
      <Text strong variant="label">
        {text}
      </Text>
      {detail ? (
        <Text variant="note" tone="second" numberOfLines={3}>
          {detail}
        </Text>
      ) : null}
      <View className="flex-row flex-wrap gap-x-2">{children}</View>
    </View>
  );
}

interface Props {
  card: DraftCard;
  shown: Shown;
  onTool: (tool: Tool) => void;
}

/** What the model could not settle: which item it is, or whether it is several. */
export function ItemQuestions({ card, shown, onTool, draft }: Props & { draft: AIDraft }) {
  const { move, edit } = useBatchActions();
  const catalogue = useCatalogue();
  const name = (item: AIDraft['alternatives'][number]) =>
    move(card.id, { kind: 'name', naming: namingFor(item, catalogue) });
  const alternatives = draft.alternatives.filter(
    ({ itemId }) => !draft.mixedHarvest || itemId !== MIXED_BOX_ITEM_ID,
  );

  return (
    <>
      {shown.unsure && draft.question && (
        <Question text={draft.question}>
          <Chip selected label={draft.title} onPress={() => edit(card.id, { confirmed: true })} />
          {alternatives.map((item) => (
            <Chip key={item.itemId} label={item.title} onPress={() => name(item)} />
          ))}
          <Chip icon="search" label="None of these" onPress={() => onTool('name')} />
        </Question>
      )}
      {draft.mixedHarvest && (
        <Question text="Several things in this photo?">
          {shown.itemId !== MIXED_BOX_ITEM_ID && <Chip label="Mixed box" onPress={() => name(MIXED_BOX)} />}
          <Chip icon="add" label="Add another item from this photo" onPress={() => onTool('another')} />
        </Question>
      )}
    </>
  );
}

export function VarietyChips({ card, shown }: Omit<Props, 'onTool'>) {
  const { edit } = useBatchActions();
  return (
    <View
      role="radiogroup"
      aria-label="Your varieties"
      className="-my-1 flex-row flex-wrap items-center gap-x-2 px-1"
    >
      <Text strong variant="label">
        Variety
      </Text>
      {shown.varieties.slice(0, MOST_VARIETIES).map(({ name }) => (
        <Chip
          key={name}
          role="radio"
          label={name}
          selected={name === shown.variety}
          onPress={() => edit(card.id, { variety: name === shown.variety ? '' : name })}
        />
      ))}
    </View>
  );
}

/** What the seller's earlier listings offer this one. */
export function MemoryQuestions({ card, shown, onTool }: Props) {
  const { edit } = useBatchActions();
  const { draft, edits } = card;
  const { remembered, varieties, asksSameRecipe } = shown;
  return (
    <>
      {varieties.some(({ name }) => name !== draft?.variety) && <VarietyChips {...{ card, shown }} />}
      {remembered?.canRestock && (
        <Question
          text="You listed this before"
          detail={`${remembered.title} · ${STATUS_WORDS[remembered.status].label}`}
        >
          <Chip
            role="radio"
            label="Restock it"
            selected={edits.restock === true}
            onPress={() => edit(card.id, { restock: true })}
          />
          <Chip
            role="radio"
            label="New listing"
            selected={edits.restock === false}
            onPress={() => edit(card.id, { restock: false })}
          />
        </Question>
      )}
      {asksSameRecipe && (
        <Question text="Same recipe as last time?" detail={recipeLine(remembered?.recipe)}>
          <Chip label="Yes, the same" onPress={() => edit(card.id, { sameRecipe: true })} />
          <Chip
            label="No, it changed"
            onPress={() => {
              edit(card.id, { sameRecipe: false });
              onTool('recipe');
            }}
          />
        </Question>
      )}
    </>
  );
}

const recipeLine = (recipe?: { ingredients: string | null; allergens: string | null } | null) =>
  `Ingredients: ${recipe?.ingredients || 'not stated'}. Allergens: ${recipe?.allergens || 'not stated'}.`;

interface ReminderProps {
  icon: IconName;
  text: string;
  action: string;
  /** The button's whole name, where its word alone would not say what it does. */
  actionName?: string;
  onPress: () => void;
}

function Reminder({ icon, text, action, actionName, onPress }: ReminderProps) {
  return (
    <View className="flex-row items-center gap-2 pl-1">
      <Icon name={icon} size={17} tone="faint" />
      <Text variant="note" tone="second" numberOfLines={3} className="flex-1">
        {text}
      </Text>
      <Button
        small
        variant="plain"
        label={action}
        aria-label={actionName}
        className="-mr-2"
        onPress={onPress}
      />
    </View>
  );
}

/** What the seller should know, or state, before Publish. */
export function Reminders({ card, shown, onTool }: Props) {
  const { asksIngredients, asksSameRecipe, labelWarning, photos, regulated } = shown;
  const stated = Boolean(shown.ingredients || shown.allergens);
  const asksRecipe = (asksIngredients || stated) && !asksSameRecipe;
  const warnsOfLabel = labelWarning && photos.length > 0;
  if (!asksRecipe && !warnsOfLabel && !regulated) return null;
  return (
    <View className="-my-1">
      {asksRecipe && (
        <Reminder
          icon="list-outline"
          text={stated ? recipeLine(shown) : 'Ingredients and allergens: not stated'}
          action={stated ? 'Change' : 'Add'}
          actionName={`${stated ? 'Change' : 'Add'} ingredients and allergens`}
          onPress={() => onTool('recipe')}
        />
      )}
      {warnsOfLabel && (
        <Reminder
          icon="eye-outline"
          text="A label may show your address"
          action="Crop"
          onPress={() => onTool('crop')}
        />
      )}
      {regulated && (
        <Reminder
          icon="shield-checkmark-outline"
          text={`Will be reviewed before it goes live${card.edits.permit || card.edits.permitIds?.length ? ', with your permit' : ''}`}
          action="Permit"
          onPress={() => onTool('permit')}
        />
      )}
    </View>
  );
}
