import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card, Heading, Text } from '@/ui';

interface Props {
  title: string;
  note?: string;
  action?: ReactNode;
  className?: string;
  children?: ReactNode;
}

/** One titled card of a case or a person's file. */
export function Panel({ title, note, action, className = '', children }: Props) {
  return (
    <Card role="region" aria-label={title} className={`gap-3 ${className}`}>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <View className="shrink">
          <Heading strong variant="body">
            {title}
          </Heading>
          {note ? (
            <Text variant="note" tone="second">
              {note}
            </Text>
          ) : null}
        </View>
        {action}
      </View>
      {children}
    </Card>
  );
}

/** Someone's own words, set apart from the console's. */
export function Quote({ children }: { children: string }) {
  return (
    <View className="border-l-2 border-line-strong pl-3">
      <Text selectable variant="callout">
        {children}
      </Text>
    </View>
  );
}
