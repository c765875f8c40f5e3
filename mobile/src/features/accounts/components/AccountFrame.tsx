import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Path, Rect } from 'react-native-svg';
import { emblem, usePalette } from '@/theme';
import { Heading, Text } from '@/ui';

function Emblem() {
  const { action, white } = usePalette();
  return (
    <Svg aria-hidden width={56} height={56} viewBox="0 0 100 100">
      <Rect width={100} height={100} rx={26} fill={action} />
      <Path d={emblem} fill={white} fillRule="evenodd" />
    </Svg>
  );
}

/** The one frame of the screens that come before a session. */
export function AccountFrame({
  title,
  subtitle,
  children,
}: {
  title: string;
  subtitle: string;
  children: ReactNode;
}) {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View role="main" className="flex-1 bg-card" style={{ paddingTop: top }}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="grow justify-center">
        <View
          className="w-full max-w-md gap-1.5 self-center px-5 pt-6"
          style={{ paddingBottom: bottom + 24 }}
        >
          <Emblem />
          <Heading level={1} variant="display" className="mt-3">
            {title}
          </Heading>
          <Text variant="callout" tone="second" className="mb-3">
            {subtitle}
          </Text>
          {children}
        </View>
      </ScrollView>
    </View>
  );
}
