import { useTheme } from 'react-native-paper';

export const usePalette = () => useTheme().palette;
