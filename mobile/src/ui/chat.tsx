import type { ReactNode } from 'react';
import { Platform, View, type TextInputKeyPressEvent } from 'react-native';
import { Button, IconButton } from './Button';
import { BareInput } from './form/Input';
import { Text } from './Text';

interface BubbleProps {
  mine?: boolean;
  text?: string;
  /** A time, or a word such as "Sending…". */
  time?: string;
  /** Why it was not sent. */
  failure?: string;
  onRetry?: () => unknown;
  children?: ReactNode;
}

export function Bubble({ mine, text, time, failure, onRetry, children }: BubbleProps) {
  return (
    <View className={mine ? 'items-end' : 'items-start'}>
      <View
        className={`max-w-[80%] gap-0.5 rounded-xl px-3 py-2 ${mine ? 'rounded-br-sm bg-action' : 'rounded-bl-sm bg-fill'}`}
      >
        {children}
        {text ? (
          <Text selectable tone={mine ? 'white' : 'main'}>
            {text}
          </Text>
        ) : null}
        {time ? (
          <Text variant="caption" tone={mine ? 'white' : 'second'} className="self-end">
            {time}
          </Text>
        ) : null}
      </View>
      {failure ? (
        <View role="alert" className="max-w-[90%] flex-row items-center">
          <Text variant="note" tone="danger" className="shrink">
            {failure}
          </Text>
          {onRetry && <Button small variant="plain" label="Retry" onPress={onRetry} />}
        </View>
      ) : null}
    </View>
  );
}

interface ComposerProps {
  value: string;
  onChange: (text: string) => void;
  onSend: () => unknown;
  label?: string;
  placeholder?: string;
  /** Defaults to whether there is text. */
  canSend?: boolean;
  maxLength?: number;
  /** Buttons before the field, such as one to attach photos. */
  leading?: ReactNode;
}

export function Composer({
  value,
  onChange,
  onSend,
  label = 'Message',
  placeholder = label,
  canSend = value.trim() !== '',
  maxLength,
  leading,
}: ComposerProps) {
  function sendOnEnter(event: TextInputKeyPressEvent) {
    const { key, shiftKey, isComposing } = event.nativeEvent as KeyboardEvent;
    if (key !== 'Enter' || shiftKey || isComposing) return;
    event.preventDefault();
    if (canSend) onSend();
  }
  // Phones grow the field by themselves. Browsers need to be told.
  const inBrowser = Platform.OS === 'web' && { rows: 1, onKeyPress: sendOnEnter };

  return (
    <View className="flex-row items-end gap-2">
      {leading}
      <View className="flex-1 rounded-xl border border-line-strong bg-card">
        <BareInput
          multiline
          aria-label={label}
          className="max-h-32 min-h-11 px-4 py-[11px] web:[field-sizing:content]"
          onChangeText={onChange}
          {...{ value, placeholder, maxLength }}
          {...inBrowser}
        />
      </View>
      <IconButton
        icon="arrow-up"
        label="Send"
        tone="white"
        className="bg-action"
        disabled={!canSend}
        onPress={onSend}
      />
    </View>
  );
}
