import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { useState } from 'react';
import { Platform } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSelector } from 'react-redux';
import { WelcomeScreen } from '../screens/WelcomeScreen';
import {
  ConfirmEmailScreen,
  ResetPasswordScreen,
  StopEmailScreen,
} from '../screens/mailLinkScreens';
import { linking } from './linking';
import { MainTabs } from './MainTabs';
import { createStackNavigator } from './navigators';
import { useLinkAfterSignIn } from './useLinkAfterSignIn';

const Stack = createStackNavigator();

const DOCUMENT_TITLE = { formatter: () => 'Zone Control' };

export function RootNavigator({ getOpeningState }) {
  const signedOut = useSelector((state) => state.session.mode === 'signedOut');
  const navigation = useNavigationContainerRef();
  const { link, followLink } = useLinkAfterSignIn(navigation);
  const [openingState] = useState(getOpeningState);
  return (
    <NavigationContainer
      ref={navigation}
      initialState={openingState}
      theme={useTheme().navigation}
      linking={Platform.OS === 'web' ? linking : undefined}
      documentTitle={DOCUMENT_TITLE}
      onReady={followLink}
      onStateChange={followLink}
    >
      <Stack.Navigator screenOptions={{ headerShown: false, animation: 'none' }}>
        {signedOut ? (
          <Stack.Screen
            name="Welcome"
            getComponent={() => WelcomeScreen}
            initialParams={link && { next: link }}
          />
        ) : (
          <Stack.Screen name="Main" component={MainTabs} />
        )}
        <Stack.Screen name="ConfirmEmail" getComponent={() => ConfirmEmailScreen} />
        <Stack.Screen name="StopEmail" getComponent={() => StopEmailScreen} />
        <Stack.Screen name="ResetPassword" getComponent={() => ResetPasswordScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
