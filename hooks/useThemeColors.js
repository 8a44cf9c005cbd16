import { useColorScheme } from 'react-native';
import colors from '@/constants/colors.json';

export function useColorSchemeName() {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
}

/** The colour tokens, for props that cannot take a class. */
export function useThemeColors() {
  return colors[useColorSchemeName()];
}
