import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { AccountContext } from '../context/AccountContext';
import { useLanguage } from '../hooks/account/useLanguage';
import { useStored } from '../hooks/common/useStored';
import { DeleteAccountScreen } from '../screens/account/DeleteAccountScreen';
import { SuspendedScreen } from '../screens/account/SuspendedScreen';
import { NO_SETTINGS, storedSettings, type Member } from '../storage/account';
import { userStore } from '../storage/stores';
import { CONTAINER_PROPS, NO_HEADER } from './theme';

const Stack = createNativeStackNavigator();

export function SuspendedNavigator({ member }: { member: Member }) {
  const [{ confirmed }, , loaded] = useStored(userStore(member.uid), storedSettings, NO_SETTINGS);
  if (!useLanguage(loaded ? confirmed.language : undefined)) return null;
  return (
    <AccountContext value={member}>
      <NavigationContainer {...CONTAINER_PROPS}>
        <Stack.Navigator screenOptions={NO_HEADER}>
          <Stack.Screen name="Suspended" component={SuspendedScreen} />
          <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
        </Stack.Navigator>
      </NavigationContainer>
    </AccountContext>
  );
}
