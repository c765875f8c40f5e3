import { useId, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { shadows, usePalette } from '@/theme';
import { IconButton } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface Choice<Value> {
  value: Value;
  label: string;
  detail?: string;
  icon?: IconName;
}

export interface ChoiceProps<Value> {
  label: string;
  options: readonly Choice<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

interface ChipProps extends TouchableProps {
  label: string;
  selected?: boolean;
  icon?: IconName;
  leading?: ReactNode;
  /** It opens a sheet of options. */
  chevron?: boolean;
}

/** A 36-point pill in a 44-point target. With the role `radio` or `checkbox`, `selected` is read out. */
export function Chip({ label, selected = false, icon, leading, chevron, ...rest }: ChipProps) {
  const tone = selected ? 'action' : 'second';
  const look = selected ? 'border-action bg-action-tint' : 'border-line-strong bg-card';
  const checkable = rest.role === 'radio' || rest.role === 'checkbox';
  return (
    <Touchable
      aria-checked={checkable ? selected : undefined}
      className="min-h-11 max-w-full justify-center rounded-full web:-outline-offset-2"
      {...rest}
    >
      <View
        className={`min-h-9 min-w-11 flex-row items-center justify-center gap-1.5 rounded-full border px-3 py-1 ${look}`}
      >
        {leading}
        {icon && <Icon name={icon} size={15} tone={tone} />}
        <Text variant="label" tone={tone} strong={selected} className="shrink">
          {label}
        </Text>
        {chevron && <Icon name="chevron-down" size={14} tone={tone} />}
      </View>
    </Touchable>
  );
}

export function ChipGroup<Value>({ label, options, value, onChange }: ChoiceProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-x-2">
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          icon={option.icon}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

const UNTOUCHABLE = { pointerEvents: 'none' } as const;

interface RailProps {
  /** What lies behind it, which its right edge fades into. */
  ground?: 'page' | 'card';
  className?: string;
  children: ReactNode;
}

/** Scrolls sideways, edge to edge. Inside padded content, give it `-mx-4`. */
export function PillRail({ ground = 'page', className, children }: RailProps) {
  const color = usePalette()[ground];
  const fade = useId();
  return (
    <View className={className}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="items-center gap-2 pl-4 pr-8"
      >
        {children}
      </ScrollView>
      <View aria-hidden testID="rail-fade" className="absolute inset-y-0 right-0 w-8" style={UNTOUCHABLE}>
        <Svg width="100%" height="100%">
          <Defs>
            <LinearGradient id={fade} x1="0" y1="0" x2="1" y2="0">
              <Stop offset="0" stopColor={color} stopOpacity={0} />
              <Stop offset="1" stopColor={color} />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${fade})`} />
        </Svg>
      </View>
    </View>
  );
}

export function Segments<Value>({ label, options, value, onChange }: ChoiceProps<Value>) {
  return (
    <View role="tablist" aria-label={label} className="flex-row rounded-lg bg-fill px-1">
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="tab"
            aria-selected={selected}
            onPress={() => onChange(option.value)}
            className="min-h-11 flex-auto py-1"
          >
            <View
              className={`grow items-center justify-center rounded-md px-2 ${selected ? 'bg-card' : ''}`}
              style={selected && shadows.card}
            >
              <Text strong variant="label" tone={selected ? 'main' : 'second'} className="text-center">
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

interface ToggleProps {
  label: string;
  detail?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
  className?: string;
}

function ToggleLine({
  role,
  mark,
  label,
  detail,
  value,
  onChange,
  disabled,
  className = '',
}: ToggleProps & { role: 'switch' | 'checkbox'; mark: ReactNode }) {
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      shrink={1}
      onPress={() => onChange(!value)}
      className={`min-h-12 items-center gap-3 py-2 ${role === 'switch' ? 'flex-row' : 'flex-row-reverse'} ${disabled ? 'opacity-50' : ''} ${className}`}
    >
      <View className="flex-1">
        <Text>{label}</Text>
        {detail ? (
          <Text variant="note" tone="second">
            {detail}
          </Text>
        ) : null}
      </View>
      {mark}
    </Touchable>
  );
}

/** A labeled switch. The whole line is its target. */
export function Toggle(props: ToggleProps) {
  const track = props.value ? 'items-end bg-action' : 'items-start bg-faint';
  const mark = (
    <View className={`w-12 rounded-full p-[3px] ${track}`}>
      <View className="h-[22px] w-[22px] rounded-full bg-white" />
    </View>
  );
  return <ToggleLine role="switch" mark={mark} {...props} />;
}

export function Checkbox(props: ToggleProps) {
  const box = props.value ? 'border-action bg-action' : 'border-faint bg-card';
  const mark = (
    <View className={`h-6 w-6 items-center justify-center rounded-sm border-2 ${box}`}>
      {props.value && <Icon name="checkmark" size={17} tone="white" />}
    </View>
  );
  return <ToggleLine role="checkbox" mark={mark} {...props} />;
}

interface StepperProps {
  /** Names the buttons: "Fewer Tomatoes", "More Tomatoes". */
  label: string;
  value: number;
  onChange: (value: number) => void;
  min?: number;
  max?: number;
}

export function Stepper({ label, value, onChange, min = 0, max = Infinity }: StepperProps) {
  return (
    <View
      role="group"
      aria-label={label}
      className="flex-row items-center rounded-full border border-line-strong bg-card"
    >
      <IconButton
        icon="remove"
        label={`Fewer ${label}`}
        disabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <Text strong aria-live="polite" className="min-w-6 text-center">
        {value}
      </Text>
      <IconButton
        icon="add"
        label={`More ${label}`}
        disabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}
