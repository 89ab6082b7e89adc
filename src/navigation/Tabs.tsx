import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { TabBar, type TabLook } from '../components/common/TabBar';
import { useFriends } from '../context/FriendsContext';
import { useRenewals } from '../hooks/subscription/useRenewals';
import { ProfileScreen } from '../screens/account/ProfileScreen';
import { DiscoverScreen } from '../screens/catalogue/DiscoverScreen';
import { FriendsScreen } from '../screens/friends/FriendsScreen';
import { LearnScreen } from '../screens/learn/LearnScreen';
import { TasteScreen } from '../screens/tasting/TasteScreen';
import { NO_HEADER } from './theme';
import type { TabParams } from './types';

const Tab = createBottomTabNavigator<TabParams>();

export function Tabs() {
  useRenewals();
  const { t } = useTranslation();
  const { waiting } = useFriends();
  const tabs: TabLook<keyof TabParams>[] = [
    { name: 'Discover', label: t('common.tabs.discover'), icon: 'compass' },
    { name: 'Taste', label: t('common.tabs.taste'), icon: 'wine' },
    { name: 'Learn', label: t('common.tabs.learn'), icon: 'school' },
    { name: 'Friends', label: t('common.tabs.friends'), icon: 'people', badge: waiting },
    { name: 'Profile', label: t('common.tabs.profile'), icon: 'person' },
  ];
  return (
    <Tab.Navigator
      screenOptions={NO_HEADER}
      tabBar={({ state, navigation }) => (
        <TabBar
          tabs={tabs}
          selectedIndex={state.index}
          onSelect={(name) => navigation.navigate(name)}
        />
      )}
    >
      <Tab.Screen name="Discover" component={DiscoverScreen} />
      <Tab.Screen name="Taste" component={TasteScreen} />
      <Tab.Screen name="Learn" component={LearnScreen} />
      <Tab.Screen name="Friends" component={FriendsScreen} />
      <Tab.Screen name="Profile" component={ProfileScreen} />
    </Tab.Navigator>
  );
}
