import { DefaultTheme, type Theme } from '@react-navigation/native';
import { useColors, useIsDarkScheme } from '../theme';

export function useNavigationTheme(): Theme {
  const colors = useColors();
  return {
    ...DefaultTheme,
    dark: useIsDarkScheme(),
    colors: {
      primary: colors.primaryText,
      background: colors.background,
      card: colors.background,
      text: colors.text,
      border: colors.divider,
      notification: colors.primary,
    },
  };
}
