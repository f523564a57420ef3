import { Platform } from 'react-native';

export const stackOptions = {
  headerShown: false,
  // On the web a card grows with its content unless it is told to scroll within the window.
  cardStyle: { flex: 1 },
  animation: Platform.OS === 'web' ? 'none' : 'default',
};
