import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import Network from 'lucide-react-native/icons/network';
import Radio from 'lucide-react-native/icons/radio';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { WorkspaceSwitcher } from '@/components/workspaces/WorkspaceSwitcher';
import { useEvents } from '@/hooks/useEvents';
import { countAlarms } from '@/models/events/eventRecord';

import { HeaderTab } from './HeaderTab';
import { SettingsButton } from './SettingsButton';

const TABS = [
  { routeName: 'servers', label: 'Servers', icon: Network },
  { routeName: 'events', label: 'Events', icon: Bell },
  { routeName: 'sources', label: 'Pub/Sub', icon: Radio },
  { routeName: 'dashboards', label: 'Dashboards', icon: LayoutDashboard },
] as const;

/** The header of the tab screens: the workspace switcher, the tabs and Settings. */
export function WorkspaceHeader({ activeRouteName }: { activeRouteName?: string }): ReactElement {
  const unackedCount = useEvents((state) => countAlarms(state.retainedConditions).unackedCount);
  return (
    <View className="min-h-14 flex-row items-center justify-between border-b border-border px-1">
      <WorkspaceSwitcher />
      <View className="flex-row">
        <View role="tablist" className="flex-row">
          {TABS.map(({ routeName, label, icon }) => (
            <HeaderTab
              key={routeName}
              label={label}
              icon={icon}
              isSelected={routeName === activeRouteName}
              unackedCount={routeName === 'events' ? unackedCount : 0}
              onPress={() => router.navigate(`/${routeName}`)}
            />
          ))}
        </View>
        <SettingsButton />
      </View>
    </View>
  );
}
