import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { TabBar } from '@/components/layout/tab-bar';

export default function TabsLayout(): ReactElement {
  return (
    <Tabs tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      {/* The first route opens by default and is where Android's Back returns to. */}
      <Tabs.Screen name="index" />
    </Tabs>
  );
}
