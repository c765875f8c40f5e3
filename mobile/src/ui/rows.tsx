import { router, type Href } from 'expo-router';
import { Children, Fragment, type ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Heading, Text } from './Text';
import { Touchable } from './Touchable';

/** Rows in one rounded card, with a caption above and a note below. */
export function RowGroup({ title, note, children }: { title?: string; note?: string; children: ReactNode }) {
  return (
    <View className="gap-2">
      {title ? (
        <Heading variant="label" tone="second" className="px-1">
          {title}
        </Heading>
      ) : null}
      <View className="overflow-hidden rounded-lg bg-card">
        {Children.toArray(children).map((row, index) => (
          <Fragment key={(row as { key: string }).key}>
            {index > 0 && <View className="ml-4 h-px bg-line" />}
            {row}
          </Fragment>
        ))}
      </View>
      {note ? (
        <Text variant="note" tone="faint" className="px-1">
          {note}
        </Text>
      ) : null}
    </View>
  );
}

interface RowProps {
  label: string;
  detail?: string;
  value?: string;
  icon?: IconName;
  leading?: ReactNode;
  /** Sits beside the row's own target, so it may hold a button. */
  trailing?: ReactNode;
  href?: Href;
  onPress?: () => unknown;
  destructive?: boolean;
}

export function Row({ label, detail, value, icon, leading, trailing, href, onPress, destructive }: RowProps) {
  const press = href ? () => router.push(href) : onPress;
  const layout = 'min-h-[52px] flex-1 flex-row items-center gap-3 px-4 py-2.5';
  const content = (
    <>
      {leading}
      {icon && <Icon name={icon} tone={destructive ? 'danger' : 'second'} />}
      <View className="flex-1">
        <Text tone={destructive ? 'danger' : 'main'}>{label}</Text>
        {detail ? (
          <Text variant="note" tone="second">
            {detail}
          </Text>
        ) : null}
      </View>
      {value ? (
        <Text variant="callout" tone="second" numberOfLines={1} className="max-w-[50%]">
          {value}
        </Text>
      ) : null}
      {press && !trailing && !destructive && <Icon name="chevron-forward" size={17} tone="faint" />}
    </>
  );
  return (
    <View className="flex-row items-center">
      {press ? (
        <Touchable role={href ? 'link' : 'button'} shrink={1} onPress={press} className={layout}>
          {content}
        </Touchable>
      ) : (
        <View className={layout}>{content}</View>
      )}
      {trailing ? <View className="flex-row items-center gap-2 pr-3">{trailing}</View> : null}
    </View>
  );
}
