import MaterialDesignIcons from '@react-native-vector-icons/material-design-icons';
import { memo } from 'react';
import { usePalette } from '../../hooks/usePalette';

/** An icon beside words that say the same, so screen readers skip it. */
export const Icon = memo(function Icon({ name, tone = 'text', size = 20 }) {
  return <MaterialDesignIcons name={name} size={size} color={usePalette()[tone]} aria-hidden />;
});
