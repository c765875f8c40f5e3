import type { ReactNode } from 'react';
import { Platform, ScrollView, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { shadows } from '@/theme';
import { IconButton } from './Button';
import type { ChoiceProps } from './choices';
import { askToDiscard, ConfirmHost } from './confirm';
import { Icon } from './Icon';
import { Overlay } from './Overlay';
import { Heading, Text } from './Text';
import { Touchable } from './Touchable';
import { useSheetMotion } from './use-sheet-motion';

const DISMISS = { distance: 140, velocity: 900 };
const FRAME = {
  marginTop: 'auto',
  width: '100%',
  maxWidth: 560,
  maxHeight: '92%',
  alignSelf: 'center',
} as const;

interface Props {
  open: boolean;
  onClose: () => void;
  title: string;
  /** Pinned below the content. */
  footer?: ReactNode;
  /** Asks before closing, since typed text would be lost. */
  dirty?: boolean;
  /** False gives a tall, unpadded frame, for content that scrolls itself. */
  scroll?: boolean;
  /** As a function, it is given a way to slide the sheet shut. */
  children: ReactNode | ((close: () => void) => ReactNode);
}

/** A bottom sheet as tall as its content, which is mounted only while it is open. */
export function Sheet(props: Props) {
  return props.open ? <OpenSheet {...props} /> : null;
}

function OpenSheet({ onClose, title, footer, dirty, scroll = true, children }: Props) {
  const { bottom } = useSafeAreaInsets();
  const motion = useSheetMotion(onClose);
  const content = typeof children === 'function' ? children(motion.leave) : children;

  async function dismiss(close = motion.leave) {
    // While the question shows, a dragged sheet goes back to its place.
    if (dirty) motion.settle();
    if (!dirty || (await askToDiscard())) close();
  }

  // Escape skips the slide, so that the next key reaches the screen.
  const onBackKey = () => dismiss(Platform.OS === 'web' ? onClose : motion.leave);

  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(8)
    .onUpdate(({ translationY }) => motion.follow(translationY))
    .onEnd(({ translationY, velocityY }) => {
      if (translationY > DISMISS.distance || velocityY > DISMISS.velocity) void dismiss();
      else motion.settle();
    });

  return (
    <Overlay label={title} onDismiss={() => dismiss()} onBackKey={onBackKey} backdropStyle={motion.backdrop}>
      <Animated.View onLayout={motion.measure} style={[FRAME, !scroll && { height: '72%' }, motion.sheet]}>
        <View
          className="shrink grow rounded-t-2xl bg-card"
          style={[shadows.sheet, { paddingBottom: bottom }]}
        >
          <GestureDetector gesture={drag}>
            <View collapsable={false} className="border-b border-line pb-1 pl-4 pr-2 pt-2">
              <View className="h-1 w-12 self-center rounded-full bg-line-strong" />
              <View className="flex-row items-center">
                <Heading numberOfLines={2} className="flex-1">
                  {title}
                </Heading>
                <IconButton icon="close" label="Close" tone="second" onPress={dismiss} />
              </View>
            </View>
          </GestureDetector>
          {scroll ? (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-3 p-4">
              {content}
            </ScrollView>
          ) : (
            <View className="flex-1">{content}</View>
          )}
          {footer ? <View className="gap-2 border-t border-line px-4 py-3">{footer}</View> : null}
        </View>
      </Animated.View>
      <ConfirmHost />
    </Overlay>
  );
}

/** One choice among rows. Choosing closes it. */
export function OptionSheet<Value>({
  label,
  options,
  value,
  onChange,
  ...sheet
}: ChoiceProps<Value> & Pick<Props, 'open' | 'onClose' | 'footer'>) {
  return (
    <Sheet title={label} {...sheet}>
      {(close) => (
        <View role="radiogroup" aria-label={label} className="-m-2">
          {options.map((option) => {
            const chosen = option.value === value;
            return (
              <Touchable
                key={String(option.value)}
                role="radio"
                aria-label={option.label}
                aria-checked={chosen}
                shrink={1}
                onPress={() => {
                  close();
                  onChange(option.value);
                }}
                className={`min-h-[52px] flex-row items-center gap-3 rounded-lg px-3 py-2 ${chosen ? 'bg-action-tint' : ''}`}
              >
                {option.icon && <Icon name={option.icon} tone={chosen ? 'action' : 'second'} />}
                <View className="flex-1">
                  <Text strong={chosen} tone={chosen ? 'action' : 'main'}>
                    {option.label}
                  </Text>
                  {option.detail ? (
                    <Text variant="note" tone="second">
                      {option.detail}
                    </Text>
                  ) : null}
                </View>
                {chosen && <Icon name="checkmark" tone="action" />}
              </Touchable>
            );
          })}
        </View>
      )}
    </Sheet>
  );
}
