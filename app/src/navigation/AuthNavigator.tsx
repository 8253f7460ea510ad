import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useSession } from '../hooks/useSession';
import { ResetPasswordScreen } from '../screens/auth/ResetPasswordScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { WelcomeScreen } from '../screens/auth/WelcomeScreen';
import type { AuthParamList } from './auth.types';

const Stack = createNativeStackNavigator<AuthParamList>();

export function AuthNavigator(): ReactElement {
  const { expiredAccount } = useSession();
  return (
    <Stack.Navigator
      initialRouteName={expiredAccount ? 'SignIn' : 'Welcome'}
      screenOptions={{ headerShown: false }}
    >
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="SignIn" component={SignInScreen} initialParams={{ mode: 'signIn' }} />
      <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
    </Stack.Navigator>
  );
}
