import MaterialDesignIcons from '@react-native-vector-icons/material-design-icons';
import GLYPHS from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import { memo } from 'react';
import { usePalette } from '../../hooks/usePalette';

/** An icon beside words that say the same, so screen readers skip it. */
export const Icon = memo(function Icon({ name, tone = 'text', size = 20 }) {
  // The web build holds only the icons whose names stand whole in the code. This fails a browser test.
  if (!GLYPHS[name]) console.error(`There is no icon named ${name}`);
  return <MaterialDesignIcons name={name} size={size} color={usePalette()[tone]} aria-hidden />;
});
