import { createStackNavigator } from '@react-navigation/stack';

import { ResetPasswordScreen } from '../screens/ResetPasswordScreen';
import { SignInScreen } from '../screens/SignInScreen';
import type { AuthStackParamList } from './authRoutes';
import { useStackOptions } from './useStackOptions';

const Stack = createStackNavigator<AuthStackParamList>();

export function AuthNavigator() {
  const screenOptions = useStackOptions();
  return (
    <Stack.Navigator screenOptions={screenOptions}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
    </Stack.Navigator>
  );
}
