import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useSignUpProgress } from '../hooks/account/useSignUpProgress';
import { AgeGateScreen } from '../screens/account/AgeGateScreen';
import { ChooseNameScreen } from '../screens/account/ChooseNameScreen';
import { ResetPasswordScreen } from '../screens/account/ResetPasswordScreen';
import { SignInScreen } from '../screens/account/SignInScreen';
import { SignUpScreen } from '../screens/account/SignUpScreen';
import { WelcomeScreen } from '../screens/account/WelcomeScreen';
import { CONTAINER_PROPS, NO_HEADER } from './theme';
import type { OnboardingParams } from './types';

const Stack = createNativeStackNavigator<OnboardingParams>();

function stepsTaken(signedIn: boolean, passedGate: boolean): (keyof OnboardingParams)[] {
  if (signedIn) return passedGate ? ['AgeGate', 'ChooseName'] : ['AgeGate'];
  return passedGate ? ['Welcome', 'AgeGate', 'SignUp'] : ['Welcome'];
}

/** Opens at the step where a sign-up was left. */
export function OnboardingNavigator({ signedIn }: { signedIn: boolean }) {
  const { age, loaded } = useSignUpProgress();
  if (!loaded) return null;
  const routes = stepsTaken(signedIn, age !== undefined).map((name) => ({ name }));
  return (
    <NavigationContainer key={String(signedIn)} {...CONTAINER_PROPS} initialState={{ routes }}>
      <Stack.Navigator screenOptions={NO_HEADER}>
        <Stack.Screen name="Welcome" component={WelcomeScreen} />
        <Stack.Screen name="AgeGate" component={AgeGateScreen} />
        <Stack.Screen name="SignUp" component={SignUpScreen} />
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
        <Stack.Screen name="ChooseName" component={ChooseNameScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
