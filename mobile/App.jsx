import { Manrope_400Regular } from '@expo-google-fonts/manrope/400Regular';
import { Manrope_500Medium } from '@expo-google-fonts/manrope/500Medium';
import { Manrope_600SemiBold } from '@expo-google-fonts/manrope/600SemiBold';
import { Manrope_700Bold } from '@expo-google-fonts/manrope/700Bold';
import MaterialDesignIcons from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';
import { useFonts } from 'expo-font';
import { useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider, useDispatch, useSelector } from 'react-redux';
import { AppShell } from './components/shell/AppShell';
import { GestureRoot } from './components/shell/GestureRoot';
import { RootNavigator } from './navigation/RootNavigator';
import { restoreSession } from './store/sessionActions';
import { themes } from './theme';

export const FONTS = {
  Manrope_400Regular,
  Manrope_500Medium,
  Manrope_600SemiBold,
  Manrope_700Bold,
  MaterialDesignIcons,
};

function ThemedApp({ children }) {
  const dispatch = useDispatch();
  const phoneScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const choice = useSelector((state) => state.preferences.theme);
  const restored = useSelector((state) => state.session.mode !== 'starting');
  const [fontsLoaded, fontError] = useFonts(FONTS);

  useEffect(() => {
    if (!restored) dispatch(restoreSession());
  }, [dispatch, restored]);

  return (
    <PaperProvider theme={themes[choice === 'system' ? phoneScheme : choice]}>
      <AppShell>{restored && (fontsLoaded || fontError) ? children : null}</AppShell>
    </PaperProvider>
  );
}

export default function App({ store, getOpeningState }) {
  return (
    <Provider store={store}>
      <GestureRoot>
        <SafeAreaProvider>
          <ThemedApp>
            <RootNavigator getOpeningState={getOpeningState} />
          </ThemedApp>
        </SafeAreaProvider>
      </GestureRoot>
    </Provider>
  );
}
