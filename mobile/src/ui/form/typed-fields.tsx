import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { dayNotation, decimalNotation, dollarNotation, wholeNotation, type Notation } from '@/lib';
import { IconButton } from '../Button';
import { MonthCalendar } from '../MonthCalendar';
import { Sheet } from '../Sheet';
import { Input, type InputOptions } from './Input';
import type { Bound } from './use-form';

type Props<V extends FieldValues, O> = Bound<V, O> & InputOptions;

/**
 * The form holds the value and the field holds the text. Blank is null. Unreadable text is NaN,
 * which every schema refuses, and the field then gives the cause.
 */
function TypedField<V extends FieldValues, O, Value>({
  control,
  name,
  notation,
  ...rest
}: Props<V, O> & { notation: Notation<Value> }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const [typed, setTyped] = useState<{ text: string; value: unknown; problem?: string }>();
  const current = typed && Object.is(typed.value, value) ? typed : undefined;
  const blank = value == null || value === '' || Number.isNaN(value);

  function onChangeText(text: string) {
    const reading = text.trim() ? notation.read(text) : { value: null };
    const next = { text, value: NaN, ...reading };
    setTyped(next);
    onChange(next.value);
  }

  return (
    <Input
      ref={ref}
      value={current?.text ?? (blank ? '' : notation.show(value))}
      error={error && (current?.problem ?? error.message)}
      {...{ onChangeText, onBlur }}
      {...rest}
    />
  );
}

/** Typed in dollars, held in cents. */
export function MoneyField<V extends FieldValues, O>(props: Props<V, O>) {
  return <TypedField notation={dollarNotation} prefix="$" inputMode="decimal" {...props} />;
}

export function NumberField<V extends FieldValues, O>({
  decimal,
  ...props
}: Props<V, O> & { decimal?: boolean }) {
  return (
    <TypedField
      notation={decimal ? decimalNotation : wholeNotation}
      inputMode={decimal ? 'decimal' : 'numeric'}
      {...props}
    />
  );
}

/** A calendar day, typed or picked, held as YYYY-MM-DD. */
export function DateField<V extends FieldValues, O>(props: Props<V, O>) {
  const { field } = useController({ control: props.control, name: props.name });
  const [open, setOpen] = useState(false);
  const day: string | undefined = field.value || undefined;
  return (
    <>
      <TypedField
        notation={dayNotation}
        placeholder="MM/DD/YYYY"
        keyboardType="numbers-and-punctuation"
        trailing={
          <IconButton
            icon="calendar-outline"
            label="Open calendar"
            tone="second"
            onPress={() => setOpen(true)}
          />
        }
        {...props}
      />
      <Sheet open={open} onClose={() => setOpen(false)} title={props.label}>
        <MonthCalendar
          initialDate={day}
          markedDates={day ? { [day]: { selected: true } } : {}}
          onDayPress={({ dateString }) => {
            field.onChange(dateString);
            setOpen(false);
          }}
        />
      </Sheet>
    </>
  );
}
