import { ScrollView, StyleSheet, View } from 'react-native';
import { usePalette } from '../../hooks/usePalette';
import { space } from '../../theme';
import { Chip } from './buttons';
import { Touchable } from './Touchable';
import { AppText } from './AppText';

/** Underlined text tabs. A choice is `{value, label}`, with anything to draw `below` it. */
export function Tabs({ label, choices, value, onChange, kind = 'tab' }) {
  const palette = usePalette();
  return (
    <View role="tablist" aria-label={label} style={styles.tabs}>
      {choices.map((choice) => {
        const chosen = choice.value === value;
        return (
          <Touchable
            key={choice.value}
            role="tab"
            label={choice.label}
            aria-selected={chosen}
            onPress={() => onChange(choice.value)}
            style={styles.tab}
          >
            <View style={[styles.line, { borderColor: chosen ? palette.text : palette.clear }]}>
              <AppText kind={kind} tone={chosen ? 'text' : 'caption'} maxFontSizeMultiplier={1.3}>
                {choice.label}
              </AppText>
            </View>
            {choice.below}
          </Touchable>
        );
      })}
    </View>
  );
}

/** One of a few choices, as pills. With `scrolls` there may be more than fit. */
export function ChipChoice({ label, choices, value, onChange, disabled, scrolls }) {
  const chips = (
    <View role="radiogroup" aria-label={label} style={[styles.chips, scrolls || styles.wrapping]}>
      {choices.map((choice) => (
        <Chip
          key={choice.value}
          role="radio"
          aria-checked={choice.value === value}
          chosen={choice.value === value}
          disabled={disabled}
          onPress={() => onChange(choice.value)}
        >
          {choice.label}
        </Chip>
      ))}
    </View>
  );
  return scrolls ? <SideScroll>{chips}</SideScroll> : chips;
}

export function SideScroll({ children }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroll}
      contentContainerStyle={styles.chips}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row' },
  tab: { flex: 1, minWidth: 0, alignItems: 'center' },
  line: { borderBottomWidth: 2, paddingBottom: 4 },
  chips: { flexDirection: 'row', columnGap: space.tight },
  wrapping: { flexWrap: 'wrap', maxWidth: '100%' },
  scroll: { flexGrow: 0 },
});
