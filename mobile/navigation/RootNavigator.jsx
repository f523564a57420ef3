import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { Platform } from 'react-native';
import { useTheme } from 'react-native-paper';
import { enableScreens } from 'react-native-screens';
import { useSelector } from 'react-redux';
import { WelcomeScreen } from '../screens/WelcomeScreen';
import { fetchLazyScreens } from './lazyScreen';
import { linking } from './linking';
import { MainTabs } from './MainTabs';
import { stackOptions } from './stackOptions';

// On the web this is off by default, which leaves covered screens within the keyboard's reach.
enableScreens();

const Stack = createStackNavigator();

const DOCUMENT_TITLE = { formatter: () => 'Zone Control' };

export function RootNavigator() {
  const signedOut = useSelector((state) => state.session.mode === 'signedOut');
  return (
    <NavigationContainer
      theme={useTheme().navigation}
      linking={Platform.OS === 'web' ? linking : undefined}
      documentTitle={DOCUMENT_TITLE}
      onReady={fetchLazyScreens}
    >
      <Stack.Navigator
        screenOptions={{ ...stackOptions, animation: 'none' }}
        // A link that was opened while signed out is followed after signing in.
        UNSTABLE_routeNamesChangeBehavior="lastUnhandled"
      >
        {signedOut ? (
          <Stack.Screen name="Welcome" component={WelcomeScreen} />
        ) : (
          <Stack.Screen name="Main" component={MainTabs} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
