import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { AccountContext } from '../context/AccountContext';
import { DeleteAccountScreen } from '../screens/account/DeleteAccountScreen';
import { SuspendedScreen } from '../screens/account/SuspendedScreen';
import type { Member } from '../storage/account';
import { CONTAINER_PROPS, NO_HEADER } from './theme';

const Stack = createNativeStackNavigator();

export function SuspendedNavigator({ member }: { member: Member }) {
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
