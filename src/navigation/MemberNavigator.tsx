import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState, type ComponentType } from 'react';
import { useInboxNotifications } from '../hooks/friends/useInboxNotifications';
import { useLinking } from './linking';
import { ownScreenRouter } from './ownScreenRouter';
import { accountScreens } from './routes/account';
import { catalogueScreens } from './routes/catalogue';
import { curationScreens } from './routes/curation';
import { friendsScreens } from './routes/friends';
import { learnScreens } from './routes/learn';
import { nearMeScreens } from './routes/nearMe';
import { searchScreens } from './routes/search';
import { tastingScreens } from './routes/tasting';
import { Tabs } from './Tabs';
import { CONTAINER_PROPS, NO_HEADER } from './theme';
import type { MemberParams } from './types';

const Stack = createNativeStackNavigator();

const screens = {
  Tabs,
  ...accountScreens,
  ...catalogueScreens,
  ...curationScreens,
  ...friendsScreens,
  ...learnScreens,
  ...nearMeScreens,
  ...searchScreens,
  ...tastingScreens,
};

/** One stack above the tabs, so any page can open from anywhere and covers the tab bar. */
export function MemberNavigator() {
  const container = useNavigationContainerRef<MemberParams>();
  const [navigation, setNavigation] = useState<typeof container>();
  const linking = useLinking(navigation);
  useInboxNotifications(navigation);

  return (
    <NavigationContainer
      {...CONTAINER_PROPS}
      ref={container}
      linking={linking}
      onReady={() => setNavigation(container)}
    >
      <Stack.Navigator UNSTABLE_router={ownScreenRouter} screenOptions={NO_HEADER}>
        {Object.entries(screens).map(([name, screen]) => (
          <Stack.Screen key={name} name={name} component={screen as ComponentType} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
