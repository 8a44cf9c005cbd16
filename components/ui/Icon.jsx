import { useThemeColors } from '@/hooks/useThemeColors';

/**
 * A decorative lucide icon.
 *
 * @param {{ as: import('react').ComponentType, color?: string, size?: number }} props `color` is a token name.
 */
export function Icon({ as: Glyph, color = 'mutedForeground', size = 20, ...props }) {
  const colors = useThemeColors();
  return <Glyph aria-hidden color={colors[color]} size={size} {...props} />;
}
