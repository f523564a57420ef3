import { useWindowDimensions } from 'react-native';
import { size } from '../theme';

export const useIsTablet = () => useWindowDimensions().width >= size.tablet;
