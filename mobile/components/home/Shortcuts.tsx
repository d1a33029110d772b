// The ways into a round from Home.
import Ionicons from '@expo/vector-icons/Ionicons';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Tap } from '@/components/ui/Tap';
import { Text } from '@/components/ui/Text';
import { radius, space, themedStyles, useColors } from '@/lib/theme';

const TILES = [
  { title: 'Join', icon: 'keypad', href: '/join' },
  { title: 'Scan QR', icon: 'qr-code', href: '/scan-qr' },
  { title: 'Invite', icon: 'person-add', href: '/friends' },
] as const;

export function Shortcuts(): ReactElement {
  const styles = useStyles();
  const { accent } = useColors();
  return (
    <View style={styles.shortcuts}>
      <Button title="New round" onPress={() => router.navigate('/new-round')} style={styles.main} />
      <View style={styles.tiles}>
        {TILES.map(({ title, icon, href }) => (
          <Tap key={title} label={title} onPress={() => router.navigate(href)} style={styles.tile}>
            <View aria-hidden style={styles.icon}>
              <Ionicons name={icon} size={22} color={accent} />
            </View>
            <Text variant="row" center>
              {title}
            </Text>
          </Tap>
        ))}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  shortcuts: { gap: space.row },
  main: { minHeight: 56 },
  tiles: { flexDirection: 'row', gap: space.row },
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: 6,
    paddingVertical: 14,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  icon: { height: 24 },
}));
