// Shown in place of the whole app when a screen throws, so it leans on no provider.
import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Empty } from '@/components/ui/States';
import { COLUMN_WIDTH, themedStyles } from '@/lib/theme';
import { restartAtHome } from './restartAtHome';

export function Crashed({ retry }: ErrorBoundaryProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="main" style={styles.page}>
      <View style={styles.column}>
        <Empty
          title="That went out of bounds"
          message="This screen could not be shown. Scores you entered are still on this phone."
        >
          <Button title="Go Home" onPress={restartAtHome} />
          <Button variant="link" title="Try again" onPress={retry} />
        </Empty>
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, alignItems: 'center', backgroundColor: colors.page },
  column: { flex: 1, width: '100%', maxWidth: COLUMN_WIDTH },
}));
