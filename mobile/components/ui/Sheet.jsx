import { createContext, useContext, useEffect, useState } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { Dialog, ThemeProvider, useTheme } from 'react-native-paper';
import { radius, space } from '../../theme';
import { TextButton } from './buttons';
import { Problem } from './Field';
import { Row } from './layout';
import { AppText } from './AppText';

const SetOverlayLocked = createContext(null);

/**
 * Keeps the keyboard's focus inside, and takes Escape and Android's back button. Dialogs that follow
 * each other share one, as an iPhone cannot present a Modal while it is dismissing another.
 */
export function Overlay({ label, onClose, children }) {
  const [locked, setLocked] = useState(false);
  if (useContext(SetOverlayLocked)) return children;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={label}
      onRequestClose={() => locked || onClose()}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={styles.fill}>
          <SetOverlayLocked value={setLocked}>{children}</SetOverlayLocked>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

/** While this is mounted, the overlay around it takes no Escape and no back button. */
function OverlayLock() {
  const setLocked = useContext(SetOverlayLocked);
  useEffect(() => {
    setLocked(true);
    return () => setLocked(false);
  }, [setLocked]);
  return null;
}

/**
 * A Paper dialog, shown while it is mounted. With `holds`, a stray tap outside does not close it.
 * While `busy` with a request, which cannot be called back, nothing closes it.
 */
export function Sheet({
  title,
  holds,
  busy,
  problem,
  closeLabel = 'Cancel',
  onClose,
  action,
  children,
}) {
  const theme = useTheme();
  // A field's label is drawn on the theme's background, which here is the dialog's own.
  const inner = { ...theme, colors: { ...theme.colors, background: theme.palette.card } };
  return (
    <Overlay label={title} onClose={onClose}>
      <Dialog visible dismissable={!holds && !busy} onDismiss={onClose} style={styles.dialog}>
        <AppText kind="heading" role="heading" style={styles.title}>
          {title}
        </AppText>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <ThemeProvider theme={inner}>{children}</ThemeProvider>
        </ScrollView>
        {problem ? (
          <View style={styles.problem}>
            <Problem>{problem}</Problem>
          </View>
        ) : null}
        <Row wrap style={styles.actions}>
          {busy ? <OverlayLock /> : <TextButton onPress={onClose}>{closeLabel}</TextButton>}
          {action}
        </Row>
      </Dialog>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  dialog: {
    alignSelf: 'center',
    width: '90%',
    maxWidth: 440,
    maxHeight: '90%',
    marginHorizontal: 0,
    borderRadius: radius.card,
  },
  title: { paddingHorizontal: 20, paddingTop: 0 },
  content: { gap: space.gap, paddingHorizontal: 20, paddingVertical: space.gap },
  problem: { paddingHorizontal: 20, paddingVertical: 4 },
  actions: {
    justifyContent: 'flex-end',
    columnGap: space.padding,
    paddingHorizontal: 20,
    paddingTop: 4,
    paddingBottom: space.padding,
  },
});
