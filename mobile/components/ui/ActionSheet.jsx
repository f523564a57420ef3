import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { IconButton } from './buttons';
import { Icon } from './Icon';
import { Fill, Row } from './layout';
import { Overlay, Sheet } from './Sheet';
import { Touchable } from './Touchable';
import { AppText } from './AppText';

/** An item is `{label, icon, disabled?}` with `onPress`, or a `dialog(onClose)` that it opens. */
export function ActionSheet({ title, note, items, onClose, children }) {
  const [opened, setOpened] = useState(null);
  const dialog = items.find((item) => (item.key ?? item.label) === opened)?.dialog;

  function choose(item) {
    if (item.dialog) return setOpened(item.key ?? item.label);
    onClose();
    item.onPress();
  }

  const menu = (
    <Sheet title={title} closeLabel="Close" onClose={onClose}>
      {note ? <AppText tone="caption">{note}</AppText> : null}
      {children}
      <View>
        {items.map((item) => (
          <Touchable
            key={item.key ?? item.label}
            label={item.label}
            disabled={item.disabled}
            onPress={() => choose(item)}
          >
            <Row style={styles.item}>
              <Icon name={item.icon} tone="caption" />
              <Fill>
                <AppText>{item.label}</AppText>
              </Fill>
            </Row>
          </Touchable>
        ))}
      </View>
    </Sheet>
  );
  return (
    <Overlay label={title} onClose={onClose}>
      {dialog ? dialog(onClose) : menu}
    </Overlay>
  );
}

export function MenuButton({ label, tone, ...sheet }) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="dots-vertical"
        label={label}
        tone={tone}
        onPress={() => setOpen(true)}
        style={styles.menu}
      />
      {open ? <ActionSheet {...sheet} onClose={() => setOpen(false)} /> : null}
    </>
  );
}

const styles = StyleSheet.create({
  item: { columnGap: space.gap },
  menu: { marginRight: -space.gap },
});
