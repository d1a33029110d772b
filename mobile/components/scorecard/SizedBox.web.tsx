// The browser's `SizedBox`. A change inside it lays out this box alone, and not the whole screen.
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import type { SizedBoxProps } from './SizedBox';

export function SizedBox({ width, height, children }: SizedBoxProps): ReactElement {
  return (
    <View style={{ width, height }}>
      {/* Chromium does not lay out a flex item by itself, however it is contained. */}
      <View style={[StyleSheet.absoluteFill, styles.contained]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({ contained: { alignItems: 'center', contain: 'strict' } as ViewStyle });
