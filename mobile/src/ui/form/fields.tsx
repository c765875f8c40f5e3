import { useState, type ComponentProps, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { showClock } from '@/lib';
import { Checkbox, ChipGroup, Stepper, Toggle, type Choice, type ChoiceProps } from '../choices';
import { Icon } from '../Icon';
import { OptionSheet } from '../Sheet';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { fieldBox, FieldFrame, FieldNote, Input, type FrameProps, type InputOptions } from './Input';
import type { Bound } from './use-form';

export function TextField<V extends FieldValues, O>({ control, name, ...rest }: Bound<V, O> & InputOptions) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <Input
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...rest}
    />
  );
}

interface SelectOptions extends FrameProps {
  placeholder?: string;
  /** Pinned under the options. */
  footer?: ReactNode;
}

export function Select<Value>({
  options,
  value,
  onChange,
  placeholder = 'Choose',
  footer,
  ...frame
}: ChoiceProps<Value> & SelectOptions) {
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value)?.label;
  return (
    <FieldFrame {...frame}>
      <Touchable
        aria-label={`${frame.label}: ${chosen ?? placeholder}`}
        shrink={1}
        onPress={() => setOpen(true)}
        className={`gap-2 px-3 ${fieldBox(frame.error)}`}
      >
        <Text tone={chosen ? 'main' : 'faint'} numberOfLines={1} className="flex-1">
          {chosen ?? placeholder}
        </Text>
        <Icon name="chevron-down" size={17} tone="second" />
      </Touchable>
      <OptionSheet
        label={frame.label}
        onClose={() => setOpen(false)}
        {...{ open, options, value, onChange, footer }}
      />
    </FieldFrame>
  );
}

function useBinding<V extends FieldValues, O>({ control, name }: Bound<V, O>) {
  const { field, fieldState } = useController({ control, name });
  return { value: field.value, onChange: field.onChange, error: fieldState.error?.message };
}

type Options = { options: readonly Choice<unknown>[] };

export function SelectField<V extends FieldValues, O>({
  control,
  name,
  ...rest
}: Bound<V, O> & SelectOptions & Options) {
  return <Select<unknown> {...useBinding({ control, name })} {...rest} />;
}

export function ChipsField<V extends FieldValues, O>({
  control,
  name,
  options,
  ...frame
}: Bound<V, O> & FrameProps & Options) {
  const { error, ...binding } = useBinding({ control, name });
  return (
    <FieldFrame error={error} {...frame}>
      <ChipGroup<unknown> label={frame.label} options={options} {...binding} />
    </FieldFrame>
  );
}

/** Every half hour, from 5 AM round the clock, since few pickups are earlier. */
const HALF_HOURS = Array.from({ length: 48 }, (_, step) => {
  const hour = (5 + Math.floor(step / 2)) % 24;
  return `${String(hour).padStart(2, '0')}:${step % 2 ? '30' : '00'}`;
});

/** Chooses a wall-clock time, as HH:MM. */
export function TimeSelect(props: Omit<ChoiceProps<string>, 'options'> & SelectOptions) {
  const times = props.value && !HALF_HOURS.includes(props.value) ? [props.value, ...HALF_HOURS] : HALF_HOURS;
  return <Select options={times.map((value) => ({ value, label: showClock(value) }))} {...props} />;
}

export function TimeField<V extends FieldValues, O>({ control, name, ...rest }: Bound<V, O> & SelectOptions) {
  return <TimeSelect {...useBinding({ control, name })} {...rest} />;
}

type Unbound<Control extends (props: never) => ReactNode> = Omit<
  Parameters<Control>[0],
  'value' | 'onChange'
>;

export function SwitchField<V extends FieldValues, O>({
  control,
  name,
  ...rest
}: Bound<V, O> & Unbound<typeof Toggle>) {
  const { value, onChange } = useBinding({ control, name });
  return <Toggle value={Boolean(value)} onChange={onChange} {...rest} />;
}

export function CheckboxField<V extends FieldValues, O>({
  control,
  name,
  ...rest
}: Bound<V, O> & Unbound<typeof Checkbox>) {
  const { value, onChange, error } = useBinding({ control, name });
  return (
    <View>
      <Checkbox value={Boolean(value)} onChange={onChange} {...rest} />
      <FieldNote error={error} />
    </View>
  );
}

export function StepperField<V extends FieldValues, O>({
  control,
  name,
  min,
  max,
  ...frame
}: Bound<V, O> & FrameProps & Pick<ComponentProps<typeof Stepper>, 'min' | 'max'>) {
  const { value, onChange, error } = useBinding({ control, name });
  return (
    <FieldFrame error={error} {...frame}>
      <View className="flex-row">
        <Stepper label={frame.label} value={value ?? min ?? 0} {...{ onChange, min, max }} />
      </View>
    </FieldFrame>
  );
}
