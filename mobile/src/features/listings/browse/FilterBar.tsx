import { categoryOf, LISTING_TYPES } from '@market/contract';
import { useState } from 'react';
import { View } from 'react-native';
import {
  Button,
  Chip,
  ChipGroup,
  CountBadge,
  Divider,
  IconButton,
  OptionSheet,
  PillRail,
  SearchBox,
  Select,
  Sheet,
  Text,
} from '@/ui';
import { TypeDot } from '../components/badges';
import { CATEGORY_CHOICES, TYPE_WORDS } from '../wording';
import { radiusLabel, setFilters, useFilters, USUAL_FILTERS, type Filters } from './filters';
import { RadiusSlider } from './RadiusSlider';

const CATEGORIES = [{ value: undefined, label: 'All categories' }, ...CATEGORY_CHOICES];
const TYPES = [
  { value: undefined, label: 'All' },
  ...LISTING_TYPES.map((value) => ({ value, label: TYPE_WORDS[value].label })),
];

function AllFilters({ initial, onClose }: { initial: Filters; onClose: () => void }) {
  const [draft, setDraft] = useState(initial);
  const change = (changes: Partial<Filters>) => setDraft({ ...draft, ...changes });
  function apply() {
    setFilters(draft);
    onClose();
  }
  return (
    <Sheet
      open
      title="Filters"
      onClose={onClose}
      footer={
        <View className="flex-row gap-3">
          <Button
            label="Reset"
            variant="secondary"
            className="flex-1"
            onPress={() => setDraft(USUAL_FILTERS)}
          />
          <Button label="Apply" className="flex-[2]" onPress={apply} />
        </View>
      }
    >
      <RadiusSlider value={draft.radiusMi} onChange={(radiusMi) => change({ radiusMi })} />
      <Divider />
      <View className="gap-1">
        <Text variant="label" tone="second">
          Type
        </Text>
        <ChipGroup label="Type" options={TYPES} value={draft.type} onChange={(type) => change({ type })} />
      </View>
      <Select
        label="Category"
        options={CATEGORIES}
        value={draft.categoryId}
        onChange={(categoryId) => change({ categoryId })}
      />
    </Sheet>
  );
}

/** The search field and filter pills of Browse and Map. */
export function FilterBar() {
  const { text, type, categoryId, radiusMi } = useFilters();
  const [sheet, setSheet] = useState<'all' | 'radius' | 'category'>();
  const close = () => setSheet(undefined);
  const active = [type, categoryId, radiusMi !== USUAL_FILTERS.radiusMi].filter(Boolean).length;
  const category = categoryId && categoryOf(categoryId).name;

  return (
    <View className="gap-1 pb-1">
      <View className="flex-row items-center gap-2 px-4">
        <View className="flex-1">
          <SearchBox label="Search listings" value={text} onChange={(typed) => setFilters({ text: typed })} />
        </View>
        <View>
          <IconButton
            icon="options-outline"
            label={active ? `Filters, ${active} set` : 'Filters'}
            className="border border-line-strong bg-card"
            onPress={() => setSheet('all')}
          />
          <CountBadge count={active} className="absolute -right-1 -top-1" />
        </View>
      </View>
      <PillRail>
        <Chip
          chevron
          selected
          icon="navigate"
          label={radiusLabel(radiusMi)}
          aria-label={`Radius: ${radiusLabel(radiusMi)}`}
          onPress={() => setSheet('radius')}
        />
        <Chip
          chevron
          selected={Boolean(category)}
          label={category ?? 'Category'}
          aria-label={`Category: ${category ?? 'all'}`}
          onPress={() => setSheet('category')}
        />
        {LISTING_TYPES.map((each) => (
          <Chip
            key={each}
            role="checkbox"
            label={TYPE_WORDS[each].label}
            leading={<TypeDot type={each} />}
            selected={each === type}
            onPress={() => setFilters({ type: each === type ? undefined : each })}
          />
        ))}
      </PillRail>
      {sheet === 'all' && <AllFilters initial={{ type, categoryId, radiusMi }} onClose={close} />}
      <Sheet
        open={sheet === 'radius'}
        onClose={close}
        title="Search radius"
        footer={<Button label="Done" onPress={close} />}
      >
        <RadiusSlider value={radiusMi} onChange={(miles) => setFilters({ radiusMi: miles })} />
      </Sheet>
      <OptionSheet
        open={sheet === 'category'}
        onClose={close}
        label="Category"
        options={CATEGORIES}
        value={categoryId}
        onChange={(id) => setFilters({ categoryId: id })}
      />
    </View>
  );
}
