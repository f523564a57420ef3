import { useTheme } from 'react-native-paper';
import { fonts, radius, size, space } from '../../theme';

export function TimeInput({ label, mode = 'time', value, onChange }) {
  const { dark, palette } = useTheme();
  return (
    <input
      type={mode}
      aria-label={label}
      value={value.replace('24:00', '00:00')}
      onChange={(event) => onChange(event.target.value)}
      style={{
        minHeight: size.touch,
        padding: `0 ${space.tight}px`,
        border: `1px solid ${palette.outline}`,
        borderRadius: radius.field,
        background: palette.clear,
        color: palette.text,
        colorScheme: dark ? 'dark' : 'light',
        font: `16px ${fonts.medium}`,
      }}
    />
  );
}
