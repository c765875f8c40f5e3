import { api } from '@market/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useApiQuery, useOnline } from '@/api';
import { Icon } from './Icon';
import { Text } from './Text';

const LINE = 'flex-row items-center justify-center gap-2 px-4 py-1.5';

/** The offline strip and the operator's notice. While one shows, it takes the top inset from the screens. */
export function TopStrips({ children }: { children: ReactNode }) {
  const online = useOnline();
  // Signing in or out empties the cache, which must not take the notice away.
  const notice = useApiQuery(api.health, {}, { keepPrevious: true }).data?.notice;
  const insets = useSafeAreaInsets();
  const shown = !online || Boolean(notice);
  return (
    <>
      {shown && (
        <View className={online ? 'bg-action-tint' : 'bg-warning-tint'} style={{ paddingTop: insets.top }}>
          {!online && (
            <View role="alert" className={LINE}>
              <Icon name="cloud-offline-outline" size={16} tone="warning" />
              <Text strong variant="note" tone="warning" className="shrink">
                You’re offline. Showing what was saved.
              </Text>
            </View>
          )}
          {notice ? (
            <View role="status" className={`bg-action-tint ${LINE}`}>
              <Text strong variant="caption" tone="action" className="shrink text-center">
                {notice}
              </Text>
            </View>
          ) : null}
        </View>
      )}
      <SafeAreaInsetsContext value={shown ? { ...insets, top: 0 } : insets}>{children}</SafeAreaInsetsContext>
    </>
  );
}
