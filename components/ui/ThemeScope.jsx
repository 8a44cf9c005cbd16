import { vars } from 'nativewind';
import { useMemo } from 'react';
import { View } from 'react-native';
import { useThemeColors } from '@/hooks/useThemeColors';

/** Defines the colour classes for its subtree. A portal needs a scope of its own. */
export function ThemeScope(props) {
  const colors = useThemeColors();
  const variables = useMemo(
    () =>
      vars(
        Object.fromEntries(Object.entries(colors).map(([token, color]) => [`--${token}`, color])),
      ),
    [colors],
  );

  return <View {...props} style={variables} />;
}
