// What surrounds every screen: the theme's page, a phone-width column, toasts and questions.
import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, type ReactNode, useEffect, useMemo } from 'react';
import { View } from 'react-native';
import { ConfirmHost } from '@/components/ui/confirm';
import { ToastHost } from '@/components/ui/ToastHost';
import { COLUMN_WIDTH, restoreTheme, themedStyles, useColors, useThemeName } from '@/lib/theme';
import { paintWindow } from '@/lib/theme/paintWindow';

// Begun before the session is read, so that the first screen is drawn in the right theme.
void restoreTheme();

export function Frame({ children }: { children: ReactNode }): ReactElement {
  const name = useThemeName();
  const colors = useColors();
  const styles = useStyles();
  useEffect(() => paintWindow(name), [name]);
  const navigationTheme = useMemo(() => {
    const base = name === 'dark' ? DarkTheme : DefaultTheme;
    const { page: background, bar: card, hairline: border, accent: primary, text } = colors;
    return { ...base, colors: { ...base.colors, background, card, border, primary, text } };
  }, [name, colors]);
  return (
    <ThemeProvider value={navigationTheme}>
      <StatusBar style={name === 'dark' ? 'light' : 'dark'} />
      <View style={styles.page}>
        <View style={styles.column}>
          {children}
          <ToastHost />
        </View>
      </View>
      <ConfirmHost />
    </ThemeProvider>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, alignItems: 'center', backgroundColor: colors.page },
  column: { flex: 1, width: '100%', maxWidth: COLUMN_WIDTH },
}));
