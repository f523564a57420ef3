import { useFonts } from 'expo-font';
import { useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider, useDispatch, useSelector } from 'react-redux';
import { AppShell } from './components/shell/AppShell';
import { GestureRoot } from './components/shell/GestureRoot';
import { FONT_FILES } from './fontFiles';
import { RootNavigator } from './navigation/RootNavigator';
import { restoreSession } from './store/sessionActions';
import { themes } from './theme';

function ThemedApp({ children }) {
  const dispatch = useDispatch();
  const phoneScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const choice = useSelector((state) => state.preferences.theme);
  const restored = useSelector((state) => state.session.mode !== 'starting');
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);

  useEffect(() => {
    if (!restored) dispatch(restoreSession());
  }, [dispatch, restored]);

  return (
    <PaperProvider theme={themes[choice === 'system' ? phoneScheme : choice]}>
      <AppShell>{restored && (fontsLoaded || fontError) ? children : null}</AppShell>
    </PaperProvider>
  );
}

export function App({ store, getOpeningState }) {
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
