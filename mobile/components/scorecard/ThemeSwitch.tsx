// One tap to the light theme for sunlight, and one back. It shows the one that a tap gives.
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Tap } from '@/components/ui/Tap';
import { radius, themedStyles, toggleTheme, useThemeName } from '@/lib/theme';

const RAYS = ['0deg', '45deg', '90deg', '135deg'];

export function ThemeSwitch(): ReactElement {
  const styles = useStyles();
  const isDark = useThemeName() === 'dark';
  return (
    <Tap label={isDark ? 'Light theme' : 'Dark theme'} onPress={toggleTheme} style={styles.button}>
      {isDark ? (
        <>
          {RAYS.map((rotate) => (
            <View key={rotate} style={[styles.ray, { transform: [{ rotate }] }]} />
          ))}
          <View style={styles.gap} />
          <View style={styles.sun} />
        </>
      ) : (
        <>
          <View style={styles.moon} />
          <View style={[styles.gap, styles.shadow]} />
        </>
      )}
    </Tap>
  );
}

const disc = (size: number) =>
  ({ position: 'absolute', width: size, height: size, borderRadius: radius.pill }) as const;

const useStyles = themedStyles((colors) => ({
  button: { alignItems: 'center' },
  ray: { position: 'absolute', width: 21, height: 2, borderRadius: 1, backgroundColor: colors.accent },
  gap: { ...disc(14), backgroundColor: colors.page },
  sun: { ...disc(9), backgroundColor: colors.accent },
  moon: { ...disc(18), backgroundColor: colors.accent },
  shadow: { transform: [{ translateX: 5 }, { translateY: -4 }] },
}));
