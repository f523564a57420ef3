import { StatusBar } from 'expo-status-bar';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import { CrashGuard } from './CrashGuard';
import { DemoBanner } from './DemoBanner';
import { FootMessage } from './FootMessage';
import { OfflineBanner } from './OfflineBanner';

/** What surrounds every screen: the safe area, room for the keyboard, banners and the foot message. */
export function AppShell({ children }) {
  const { dark, palette } = useTheme();
  const { top, left, right } = useSafeAreaInsets();
  const mode = useSelector((state) => state.session.mode);
  const isDemo = mode === 'demo';
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, { backgroundColor: palette.background }]}
    >
      <StatusBar style={dark && !isDemo ? 'light' : 'dark'} />
      <View
        style={{ paddingTop: top, backgroundColor: isDemo ? palette.accentFill : palette.clear }}
      />
      <View style={[styles.fill, { paddingLeft: left, paddingRight: right }]}>
        {isDemo ? <DemoBanner /> : null}
        {mode === 'signedIn' ? <OfflineBanner /> : null}
        <View role="main" style={styles.fill}>
          <CrashGuard>{children}</CrashGuard>
        </View>
      </View>
      <FootMessage />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
