import { useState, type ReactNode } from 'react';
import { View, type TextInputProps } from 'react-native';
import { BareInput, Icon, OptionSheet, Text, Touchable, type Choice } from '@/ui';
import { TYPE_WORDS } from '@/features/listings';
import type { Edits } from '../card';
import type { Problems, Shown } from '../shown';

const TYPES = (['sell', 'free', 'trade'] as const).map((value) => {
  const { label, purpose, icon } = TYPE_WORDS[value];
  return { value, label, detail: purpose, icon };
});
const SHORT_TYPES: Record<string, string> = { sell: 'Sell', free: 'Free', trade: 'Trade' };
const COMMON_UNITS = ['each', 'lb', 'bunch', 'dozen', 'pint', 'quart', 'bag', 'box', 'jar'];

const CELL = 'min-h-[52px] min-w-11 overflow-hidden';

function Caption({ wrong, children }: { wrong?: boolean; children: ReactNode }) {
  return (
    <View aria-hidden className="pointer-events-none absolute left-2 top-1.5 flex-row items-center gap-0.5">
      <Text variant="caption" tone={wrong ? 'danger' : 'faint'} maxFontSizeMultiplier={1.2}>
        {children}
      </Text>
    </View>
  );
}

interface CellProps {
  label: string;
  wrong?: boolean;
  className: string;
}

function TypedCell({
  label,
  caption = label,
  prefix,
  wrong,
  className,
  ...input
}: CellProps & TextInputProps & { caption?: string; prefix?: string }) {
  const [focused, setFocused] = useState(false);
  const look = wrong ? 'bg-danger-tint' : focused ? 'bg-action-tint' : '';
  return (
    <View className={`${CELL} flex-row ${look} ${className}`}>
      {prefix ? (
        <Text aria-hidden className="-mr-2 self-center pl-2 pt-4">
          {prefix}
        </Text>
      ) : null}
      <BareInput
        selectTextOnFocus
        aria-label={label}
        aria-invalid={wrong}
        maxLength={12}
        returnKeyType="done"
        className="w-full flex-1 pb-0 pl-2 pr-1 pt-4"
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        {...input}
      />
      <Caption wrong={wrong}>{caption}</Caption>
    </View>
  );
}

interface ChoiceCellProps<Value> extends CellProps {
  text: string;
  value: Value;
  options: Choice<Value>[];
  onChange: (value: Value) => void;
}

function ChoiceCell<Value>({ label, text, wrong, className, ...choice }: ChoiceCellProps<Value>) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={`${label}: ${text || 'none'}`}
        shrink={1}
        onPress={() => setOpen(true)}
        className={`${CELL} justify-center pl-2 pr-1 pt-4 ${wrong ? 'bg-danger-tint' : ''} ${className}`}
      >
        <Text numberOfLines={1}>{text || '—'}</Text>
        <Caption wrong={wrong}>
          {label} <Icon name="chevron-down" size={10} tone="faint" />
        </Caption>
      </Touchable>
      <OptionSheet label={label} open={open} onClose={() => setOpen(false)} {...choice} />
    </>
  );
}

interface Props {
  shown: Shown;
  problems: Problems;
  onEdit: (edits: Edits) => void;
}

/** Type, price, unit and quantity, edited in place. */
export function TermsStrip({ shown, problems, onEdit }: Props) {
  const { type, price, unit, units, quantity, priceNote } = shown;
  const unitChoices = [...new Set([unit, ...units, ...COMMON_UNITS])].filter(Boolean);
  const ruled = 'border-l border-line';
  return (
    <View className="gap-1.5">
      <View className="flex-row overflow-hidden rounded-lg bg-recessed">
        <ChoiceCell
          label="Type"
          text={SHORT_TYPES[type] ?? type}
          value={type}
          options={TYPES}
          className="flex-[9]"
          onChange={(next) => onEdit({ type: next })}
        />
        {type === 'sell' && (
          <TypedCell
            label="Price"
            prefix="$"
            inputMode="decimal"
            value={price}
            wrong={Boolean(problems.priceCents)}
            className={`flex-[11] ${ruled}`}
            onChangeText={(text) => onEdit({ price: text })}
          />
        )}
        <ChoiceCell
          label="Unit"
          text={unit}
          value={unit}
          options={unitChoices.map((value) => ({ value, label: value }))}
          wrong={Boolean(problems.unit)}
          className={`flex-[13] ${ruled}`}
          onChange={(next) => onEdit({ unit: next })}
        />
        <TypedCell
          label="Quantity"
          caption="Qty"
          placeholder="—"
          inputMode="numeric"
          value={quantity}
          wrong={Boolean(problems.quantity)}
          className={`flex-[8] ${ruled}`}
          onChangeText={(text) => onEdit({ quantity: text })}
        />
      </View>
      {type === 'sell' && priceNote ? (
        <Text variant="caption" tone="second" className="px-1">
          {priceNote}
        </Text>
      ) : null}
    </View>
  );
}
