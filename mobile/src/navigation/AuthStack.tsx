import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { AuthParams } from '../screens/auth/authParams';
import { CodeScreen } from '../screens/auth/CodeScreen';
import { EmailScreen } from '../screens/auth/EmailScreen';
import { OnboardingScreen } from '../screens/auth/OnboardingScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { crashProof } from './crashProof';

const Stack = createNativeStackNavigator<AuthParams>();

export function AuthStack() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={crashProof}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="Email" getComponent={() => EmailScreen} />
      <Stack.Screen name="Code" getComponent={() => CodeScreen} />
      <Stack.Screen name="Onboarding" getComponent={() => OnboardingScreen} />
    </Stack.Navigator>
  );
}
