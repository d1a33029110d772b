// Where the organizer is in New round, with the choices so far as chips that lead back.
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Chip, Chips } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import { radius, space, themedStyles } from '@/lib/theme';

const QUESTIONS = ['Where are you playing?', 'Who’s playing?', 'What are you playing for?'];

interface StepHeadingProps {
  step: number;
  /** One for each earlier step. */
  choices: string[];
  onStep: (step: number) => void;
}

export function StepHeading({ step, choices, onStep }: StepHeadingProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.heading}>
      <View style={styles.progress}>
        <Text variant="label" tone="accent">{`Step ${step + 1} of ${QUESTIONS.length}`}</Text>
        {QUESTIONS.map((question, index) => (
          <View key={question} style={[styles.bar, index <= step && styles.reached]} />
        ))}
      </View>
      <Text variant="title" heading={2}>
        {QUESTIONS[step]}
      </Text>
      {choices.length > 0 && (
        <Chips>
          {choices.map((choice, index) => (
            <Chip key={choice} title={choice} label={`Change ${choice}`} onPress={() => onStep(index)} />
          ))}
        </Chips>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  heading: { gap: space.row },
  progress: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  bar: { flex: 1, height: 2, borderRadius: radius.pill, backgroundColor: colors.hairline },
  reached: { backgroundColor: colors.accent },
}));
