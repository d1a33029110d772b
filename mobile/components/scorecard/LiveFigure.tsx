// A figure that follows the scorekeeper's newest round, a frame ahead of the screen around it.
import type { Round } from '@carryover/core/round/round';
import type { ReactElement } from 'react';
import type { ViewStyle } from 'react-native';
import { Text, type TextProps, type Tone } from '@/components/ui/Text';
import type { Scorekeeper } from '@/lib/scoring/scorekeeper';
import { useSignalPart } from '@/lib/signal';

export interface Figure {
  text: string;
  tone: Tone;
  fontSize: number;
}

export interface LiveFigureProps<Value> extends TextProps {
  keeper: Scorekeeper;
  /** Gives a primitive. The round may have lost a player who is still drawn. */
  valueIn: (round: Round) => Value;
  figureOf: (value: Value) => Figure;
  /** The room that it takes in a browser. On a phone it grows with the system's text size. */
  box: { width: ViewStyle['width']; height: number };
}

export function LiveFigure<Value>(props: LiveFigureProps<Value>): ReactElement {
  const { keeper, valueIn, figureOf, box: _box, style, ...rest } = props;
  const { text, tone, fontSize } = figureOf(useSignalPart(keeper.state, ({ round }) => valueIn(round)));
  return (
    <Text {...rest} variant="figure" tone={tone} style={[style, { fontSize }]}>
      {text}
    </Text>
  );
}
