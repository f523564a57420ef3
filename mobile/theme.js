import { DarkTheme, DefaultTheme } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { configureFonts } from 'react-native-paper';
// Paper's Babel plugin does not know these two, and would bundle all of Paper for them.
import { MD3DarkTheme, MD3LightTheme } from 'react-native-paper/lib/module/styles/themes';

export const fonts = {
  regular: 'Manrope_400Regular',
  medium: 'Manrope_500Medium',
  semibold: 'Manrope_600SemiBold',
  bold: 'Manrope_700Bold',
};

export const typeScale = StyleSheet.create({
  caption: { fontSize: 12, lineHeight: 17, fontFamily: fonts.regular },
  tag: { fontSize: 12, lineHeight: 17, fontFamily: fonts.bold },
  note: { fontSize: 13, lineHeight: 18, fontFamily: fonts.medium },
  body: { fontSize: 15, lineHeight: 21, fontFamily: fonts.regular },
  label: { fontSize: 15, lineHeight: 21, fontFamily: fonts.semibold },
  heading: { fontSize: 18, lineHeight: 25, fontFamily: fonts.semibold },
  tab: { fontSize: 18, lineHeight: 25, fontFamily: fonts.medium },
  title: { fontSize: 32, lineHeight: 42, fontFamily: fonts.medium },
  value: { fontSize: 32, lineHeight: 40, fontFamily: fonts.bold },
  dial: { fontSize: 48, lineHeight: 58, fontFamily: fonts.bold },
});

export const radius = { card: 24, button: 32, inset: 16, field: 10 };
export const space = { padding: 16, gap: 12, tight: 8 };
export const size = {
  touch: 44,
  tabBar: 60,
  footMessage: 84,
  tablet: 840,
  tabletShortSide: 600,
  column: 680,
};
export const opacity = { pressed: 0.6, disabled: 0.45 };

// Fills and the dusk picture are the same in both themes.
const fixed = {
  accentFill: '#FFB267',
  coolingFill: '#66B2FF',
  onlineFill: '#34C759',
  warningFill: '#FFC107',
  faultFill: '#FF6B6B',
  onFill: '#211D1D',
  knob: '#FFFFFF',
  dialStart: '#FFACA6',
  dialEnd: '#FF8200',
  skyTop: '#16334A',
  skyLow: '#2F5C73',
  onSky: '#F8F8F8',
  house: '#181616',
  roof: '#121111',
  windowOff: '#2C2A30',
  windowIdle: '#8C7A66',
  backdrop: 'rgba(0, 0, 0, 0.6)',
  clear: 'transparent',
};

const dark = {
  ...fixed,
  background: '#211D1D',
  card: '#282424',
  raised: '#393535',
  divider: '#393535',
  track: '#464242',
  outline: '#7D7878',
  switchOff: '#5C5757',
  text: '#F8F8F8',
  caption: '#ADADAD',
  accent: fixed.accentFill,
  cooling: fixed.coolingFill,
  online: fixed.onlineFill,
  warning: fixed.warningFill,
  fault: fixed.faultFill,
  key: '#F8F8F8',
  thumb: '#FFFFFF',
  shadow: '0 1px 6px rgba(0, 0, 0, 0.25)',
};

const light = {
  ...fixed,
  background: '#F8F8F8',
  card: '#FFFFFF',
  raised: '#ECE9E7',
  divider: '#BDBDBD',
  track: '#DEDAD8',
  outline: '#857F7F',
  switchOff: '#948E8E',
  text: '#393535',
  caption: '#656060',
  accent: '#984B00',
  cooling: '#0B5FB3',
  online: '#17752F',
  warning: '#7D5E00',
  fault: '#BE2424',
  key: '#ECE9E7',
  thumb: '#984B00',
  shadow: '0 1px 6px rgba(57, 53, 53, 0.14)',
};

const paperFonts = configureFonts({ config: { fontFamily: fonts.medium, fontWeight: 'normal' } });

const themeOf = (palette, paper, navigation) => ({
  ...paper,
  palette,
  fonts: paperFonts,
  colors: {
    ...paper.colors,
    primary: palette.accent,
    onPrimary: palette.background,
    background: palette.background,
    surface: palette.card,
    onSurface: palette.text,
    onSurfaceVariant: palette.caption,
    outline: palette.outline,
    error: palette.fault,
    backdrop: palette.backdrop,
    inverseSurface: palette.raised,
    inverseOnSurface: palette.text,
    inversePrimary: palette.accent,
    elevation: { ...paper.colors.elevation, level3: palette.card },
  },
  navigation: {
    ...navigation,
    colors: {
      primary: palette.accent,
      background: palette.background,
      card: palette.background,
      text: palette.text,
      border: palette.clear,
      notification: palette.faultFill,
    },
  },
});

export const themes = {
  dark: themeOf(dark, MD3DarkTheme, DarkTheme),
  light: themeOf(light, MD3LightTheme, DefaultTheme),
};
