import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { ThemeScope } from '@/components/ui/ThemeScope';
import { useColorSchemeName, useThemeColors } from '@/hooks/useThemeColors';

/** Applies the system's colour scheme to the classes, the navigators and the status bar. */
export function AppTheme({ children }) {
  const baseTheme = useColorSchemeName() === 'dark' ? DarkTheme : DefaultTheme;
  const { background, card, border, primary } = useThemeColors();
  const colors = { ...baseTheme.colors, background, card, border, primary };

  return (
    <ThemeProvider value={{ ...baseTheme, colors }}>
      <ThemeScope className="flex-1 bg-background">
        <StatusBar style="auto" />
        {children}
      </ThemeScope>
    </ThemeProvider>
  );
}
