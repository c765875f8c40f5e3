import { api, type Outcome } from '@market/contract';
import { useEffect, useRef } from 'react';
import { View } from 'react-native';
import { useApiQuery } from '@/api';
import { Input, Text, Touchable } from '@/ui';
import { KeyCap } from '../keys/KeyCap';
import { takeFocus, useKeys } from '../keys/use-keys';

const NUMBER_KEYS = 9;

export const useStockReasons = () => useApiQuery(api.listStockReasons, {}, { staleTime: 60_000 });

interface Props {
  outcome: Outcome;
  /** Who reads it. */
  hint: string;
  value: string;
  error?: string;
  onChange: (reason: string) => void;
}

/** A stock reason by tap or number key, which can then be reworded. For use in a sheet. */
export function ReasonPicker({ outcome, hint, value, error, onChange }: Props) {
  const group = useRef<View>(null);
  const stock = useStockReasons().data?.items.filter((reason) => reason.outcome === outcome) ?? [];
  useEffect(() => takeFocus(group.current), []);
  useKeys(
    Object.fromEntries(
      stock.slice(0, NUMBER_KEYS).map(({ text }, at) => [
        at + 1,
        () => {
          onChange(text);
          takeFocus(group.current);
        },
      ]),
    ),
    { inSheet: true },
  );

  return (
    <>
      <View
        ref={group}
        tabIndex={-1}
        role="radiogroup"
        aria-label="Stock reasons"
        className="gap-1.5 web:outline-none"
      >
        {stock.map(({ id, text }, at) => {
          const chosen = text === value;
          return (
            <Touchable
              key={id}
              role="radio"
              aria-checked={chosen}
              shrink={1}
              onPress={() => onChange(text)}
              className={`min-h-11 flex-row items-center gap-3 rounded-md border px-3 py-2 ${chosen ? 'border-action bg-action-tint' : 'border-line'}`}
            >
              {at < NUMBER_KEYS && <KeyCap name={String(at + 1)} />}
              <Text variant="label" tone={chosen ? 'action' : 'main'} className="flex-1">
                {text}
              </Text>
            </Touchable>
          );
        })}
      </View>
      <Input multiline label="Reason" hint={hint} error={error} value={value} onChangeText={onChange} />
    </>
  );
}
