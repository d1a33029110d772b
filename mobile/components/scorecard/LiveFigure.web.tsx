// The browser's `LiveFigure`. It writes to an element that is laid out by itself, so a score's first frame waits
// for no render and for no layout of the screen.
import { type ReactElement, useLayoutEffect, useRef } from 'react';
import { StyleSheet, type TextStyle, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { useColors } from '@/lib/theme';
import type { LiveFigureProps } from './LiveFigure';

export function LiveFigure<Value>(props: LiveFigureProps<Value>): ReactElement {
  const { keeper, valueIn, figureOf, box, style, ...rest } = props;
  const colors = useColors();
  const ref = useRef<HTMLElement>(null);
  useLayoutEffect(() => {
    const element = ref.current as HTMLElement;
    let written: Value | undefined;
    const write = (): void => {
      const value = valueIn(keeper.state.get().round);
      if (value === written) return;
      written = value;
      const { text, tone, fontSize } = figureOf(value);
      if (element.textContent !== text) element.textContent = text;
      element.style.color = colors[tone];
      element.style.fontSize = `${fontSize}px`;
    };
    write();
    return keeper.state.subscribe(write);
  });
  return (
    <View style={box}>
      <Text
        {...rest}
        {...{ ref }}
        variant="figure"
        center
        style={[style, styles.alone, { lineHeight: box.height }]}
      />
    </View>
  );
}

// Absolute, as Chromium does not lay out a flex item by itself, however it is contained.
const styles = StyleSheet.create({
  alone: { position: 'absolute', inset: 0, contain: 'strict' } as TextStyle,
});
