import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { typefaces, usePalette, useScheme } from '@/theme';
import { IconButton } from '../Button';
import { Icon } from '../Icon';
import { Text } from '../Text';

type BareProps = TextInputProps & { ref?: Ref<TextInput> };

/** The app's type and colors, with no frame. It sets no line height, which would clip DM Sans. */
export function BareInput({ className = '', ...rest }: BareProps) {
  const palette = usePalette();
  return (
    <TextInput
      className={`min-w-0 web:outline-none ${className}`}
      style={{ fontFamily: typefaces.regular, fontSize: 16, color: palette.ink }}
      placeholderTextColor={palette.faint}
      keyboardAppearance={useScheme()}
      maxFontSizeMultiplier={2}
      {...rest}
    />
  );
}

export interface FrameProps {
  label: string;
  hint?: string;
  error?: string;
  className?: string;
}

/** Room for it is always kept, so that an error moves nothing. */
export function FieldNote({ error, hint }: Pick<FrameProps, 'error' | 'hint'>) {
  return (
    <Text
      role={error ? 'alert' : undefined}
      variant="caption"
      tone={error ? 'danger' : 'faint'}
      className="mb-0.5 min-h-4"
    >
      {error ?? hint}
    </Text>
  );
}

export function FieldFrame({
  label,
  hint,
  error,
  className = '',
  children,
}: FrameProps & { children: ReactNode }) {
  return (
    <View className={`gap-1 ${className}`}>
      <Text variant="label" tone="second">
        {label}
      </Text>
      {children}
      <FieldNote error={error} hint={hint} />
    </View>
  );
}

export const fieldBox = (error?: string, focused = false) =>
  `min-h-12 flex-row items-center rounded-lg border bg-recessed ${error ? 'border-danger-ink' : focused ? 'border-action-ink' : 'border-line-strong'}`;

export interface InputOptions extends BareProps, FrameProps {
  prefix?: string;
  trailing?: ReactNode;
}

export function Input({
  label,
  hint,
  error,
  className,
  prefix,
  trailing,
  secureTextEntry,
  onBlur,
  ...rest
}: InputOptions) {
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  return (
    <FieldFrame {...{ label, hint, error, className }}>
      <View className={fieldBox(error, focused)}>
        {prefix ? (
          <Text tone="second" className="-mr-2 pl-3">
            {prefix}
          </Text>
        ) : null}
        <BareInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          className={`flex-1 p-3 ${rest.multiline ? 'min-h-28' : ''}`}
          textAlignVertical={rest.multiline ? 'top' : 'center'}
          secureTextEntry={secureTextEntry && !revealed}
          onFocus={() => setFocused(true)}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          {...rest}
        />
        {secureTextEntry && (
          <IconButton
            icon={revealed ? 'eye-off-outline' : 'eye-outline'}
            label={revealed ? 'Hide characters' : 'Show characters'}
            tone="second"
            onPress={() => setRevealed(!revealed)}
          />
        )}
        {trailing}
      </View>
    </FieldFrame>
  );
}

interface SearchProps {
  label: string;
  placeholder?: string;
  value: string;
  onChange: (text: string) => void;
}

export function SearchBox({ label, placeholder = label, value, onChange }: SearchProps) {
  return (
    <View className="min-h-11 flex-row items-center rounded-full border border-line-strong bg-card pl-4 web:focus-within:border-action-ink">
      <Icon name="search" size={18} tone="faint" />
      <BareInput
        role="searchbox"
        aria-label={label}
        enterKeyHint="search"
        autoCorrect={false}
        maxLength={200}
        className="min-h-11 flex-1 px-2"
        onChangeText={onChange}
        {...{ value, placeholder }}
      />
      {value ? (
        <IconButton icon="close-circle" label="Clear search" tone="faint" onPress={() => onChange('')} />
      ) : null}
    </View>
  );
}
