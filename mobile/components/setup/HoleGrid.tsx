// Pars and indexes, laid out as on a paper card. Typing a value moves down to the next hole.
import type { Problem } from '@carryover/core/protocol/problem';
import { parsePar, parseStrokeIndex } from '@carryover/core/round/fields';
import { holeNumbers } from '@carryover/core/round/holes';
import { type ReactElement, useEffect, useRef } from 'react';
import { StyleSheet, type TextInput, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { ErrorText } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import {
  cellsOf,
  type Column,
  type CourseText,
  type Grid,
  showsConversion,
  withCell,
  withoutConversion,
} from '@/lib/setup/courseText';
import { SERIF, space } from '@/lib/theme';

const COLUMNS = [
  { column: 'par', title: 'Par', digits: 1, isWhole: (typed: string) => parsePar(typed).ok },
  // A 1 may be the start of 10–18.
  {
    column: 'strokeIndex',
    title: 'Index',
    digits: 2,
    isWhole: (typed: string) => typed !== '1' && parseStrokeIndex(typed).ok,
  },
] as const;

interface HoleGridProps {
  text: CourseText;
  /** Each new problem puts the cursor in its cell. */
  problem: Problem | null;
  onChange: (grid: Grid) => void;
}

export function HoleGrid({ text, problem, onChange }: HoleGridProps): ReactElement {
  const inputs = useRef(new Map<string, TextInput | null>());
  useEffect(() => inputs.current.get(problem?.field ?? '')?.focus(), [problem]);
  const holes = holeNumbers(text);
  const split = Math.ceil(holes.length / 2);
  const focusAfter = (column: Column, slot: number): void =>
    inputs.current.get(`${column}.${slot + 1}`)?.focus();

  const holeLine = (hole: number): ReactElement => {
    const slot = holes.indexOf(hole);
    return (
      <View key={hole} style={styles.lines}>
        <View style={styles.line}>
          <Text aria-hidden variant="row" tone="secondary" center style={styles.hole}>
            {hole}
          </Text>
          {COLUMNS.map(({ column, title, digits, isWhole }) => (
            <Field
              key={column}
              ref={(input) => void inputs.current.set(`${column}.${slot}`, input)}
              label={`Hole ${hole} ${title.toLowerCase()}`}
              hideLabel
              invalid={problem?.field === `${column}.${slot}`}
              value={cellsOf(text, column)[slot]}
              inputMode="numeric"
              maxLength={digits + 1}
              selectTextOnFocus
              onNext={() => focusAfter(column, slot)}
              // Typing the value that a cell already holds changes no text, but must still move on.
              onKeyPress={({ nativeEvent: { key } }) => {
                if (key === cellsOf(text, column)[slot] && isWhole(key))
                  setTimeout(() => focusAfter(column, slot));
              }}
              onChangeText={(typed) => {
                const value = typed.trim().slice(-digits);
                onChange(withCell(text, column, slot, value));
                if (isWhole(value)) focusAfter(column, slot);
              }}
              containerStyle={styles.cell}
              style={styles.input}
            />
          ))}
        </View>
        {problem?.field?.endsWith(`.${slot}`) && <ErrorText>{problem.message}</ErrorText>}
      </View>
    );
  };

  return (
    <>
      <View style={styles.halves}>
        {[holes.slice(0, split), holes.slice(split)].map((half) => (
          <View key={half[0]} style={[styles.cell, styles.lines]}>
            <View aria-hidden style={styles.line}>
              <View style={styles.hole} />
              {COLUMNS.map(({ title }) => (
                <Text key={title} variant="label" center style={styles.cell}>
                  {title}
                </Text>
              ))}
            </View>
            {half.map(holeLine)}
          </View>
        ))}
      </View>
      {showsConversion(text) && (
        <Row
          edge="accent"
          title="Indexes 1–9 became 1, 3 … 17"
          detail="Over nine holes, that gives each player half their strokes."
          right={<Button variant="link" title="Keep 1–9" onPress={() => onChange(withoutConversion(text))} />}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  halves: { flexDirection: 'row', gap: space.gutter },
  lines: { gap: space.xs },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  hole: { width: 30 },
  cell: { flex: 1 },
  input: {
    minHeight: 44,
    paddingHorizontal: 0,
    textAlign: 'center',
    fontFamily: SERIF,
    fontSize: 20,
    fontWeight: '700',
  },
});
