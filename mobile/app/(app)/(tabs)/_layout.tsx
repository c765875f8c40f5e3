import { router } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import { MessagesButton } from '@/features/messages';
import { UpdatesButton } from '@/features/updates';
import { Dock, IconButton, TabHeaderIcons, type DockTabs } from '@/ui';

const TABS: DockTabs = {
  index: { label: 'Browse', icon: 'search' },
  map: { label: 'Map', icon: 'map' },
  ask: { label: 'Ask AI', icon: 'sparkles' },
  market: { label: 'My Market', icon: 'storefront' },
};

const HEADER_ICONS = (
  <>
    <UpdatesButton />
    <MessagesButton />
    <IconButton icon="settings-outline" label="Settings" onPress={() => router.push('/settings')} />
  </>
);

export default function TabLayout() {
  return (
    <TabHeaderIcons value={HEADER_ICONS}>
      <Tabs
        screenOptions={{ headerShown: false }}
        tabBar={(bar) => <Dock {...bar} tabs={TABS} onPost={() => router.push('/post')} />}
      />
    </TabHeaderIcons>
  );
}
