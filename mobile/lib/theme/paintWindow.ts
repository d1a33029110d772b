// Gives the window behind the screens, and the system's own keyboard and alerts, the theme's look.
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';
import { PALETTES, type ThemeName } from './tokens';

export function paintWindow(name: ThemeName): void {
  Appearance.setColorScheme(name);
  void setBackgroundColorAsync(PALETTES[name].page);
}
