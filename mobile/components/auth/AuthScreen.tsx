// The frame of the account screens: a heading over the rule, one form card, and links below it.
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Rule } from '@/components/ui/Rule';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { space } from '@/lib/theme';

interface AuthScreenProps {
  title: string;
  /** Shown in place of the title, under the app's mark. */
  masthead?: ReactNode;
  lead?: string;
  /** Between the heading and the form. */
  above?: ReactNode;
  links?: ReactNode;
  children: ReactNode;
}

export function AuthScreen({ title, masthead, lead, above, links, children }: AuthScreenProps): ReactElement {
  return (
    <Screen title={title} header="none" contentStyle={styles.page}>
      <View style={styles.top}>
        {masthead ?? (
          <Text variant="title" heading={1} center>
            {title}
          </Text>
        )}
        {lead ? (
          <Text tone="secondary" center>
            {lead}
          </Text>
        ) : null}
        <Rule />
      </View>
      {above}
      <Card>{children}</Card>
      <View>{links}</View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { justifyContent: 'center' },
  top: { alignItems: 'center', gap: space.row },
});
