import { Dimensions, useWindowDimensions } from 'react-native';
import { size } from '../theme';

export function useIsTablet() {
  const { width } = useWindowDimensions();
  // A phone on its side is as wide as a tablet. The window's height would change with the keyboard.
  const screen = Dimensions.get('screen');
  return width >= size.tablet && Math.min(screen.width, screen.height) >= size.tabletShortSide;
}
