import { memo } from 'react';
import { Text } from 'react-native';
import { usePalette } from '../../hooks/usePalette';
import { typeScale } from '../../theme';

/** Text in one of the theme's sizes (`kind`) and colours (`tone`). */
export const AppText = memo(function AppText({ kind = 'body', tone = 'text', style, ...props }) {
  return <Text style={[typeScale[kind], { color: usePalette()[tone] }, style]} {...props} />;
});
