// The frame of every screen: safe area, header, scrolling content, and a footer that stays above the keyboard.
import type { ReactElement, ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, type StyleProp, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space, themedStyles } from '@/lib/theme';
import { type Back, Header, LargeHeader } from './Header';
import { usePageTitle } from './usePageTitle';

interface ScreenProps {
  title: string;
  /** `tab` is a large title with no way back. With `none`, or `own-tab` in a tab, the content brings its own. */
  header?: 'bar' | 'tab' | 'none' | 'own-tab';
  back?: Back | false;
  /** At the header's right-hand end. */
  right?: ReactNode;
  /** Pinned under the header. */
  banner?: ReactNode;
  /** Pinned under the content. */
  footer?: ReactNode;
  /** False gives a bare, unpadded box that fills the screen, for a list or a layout of its own. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
  contentStyle?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function Screen(props: ScreenProps): ReactElement {
  const { title, header = 'bar', back, right, banner, footer, scroll = true, contentStyle, children } = props;
  const { scrollRef } = props;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  usePageTitle(title);
  // The tab bar already clears the home bar.
  const safeArea = { paddingTop: insets.top, paddingBottom: header.endsWith('tab') ? 0 : insets.bottom };
  return (
    <View role="main" style={[styles.page, safeArea]}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {header === 'bar' && <Header title={title} back={back} right={right} />}
        {header === 'tab' && <LargeHeader title={title} right={right} />}
        {banner}
        {scroll ? (
          <ScrollView
            ref={scrollRef}
            style={styles.fill}
            contentContainerStyle={[styles.content, contentStyle]}
            keyboardShouldPersistTaps="handled"
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.fill, contentStyle]}>{children}</View>
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  content: { flexGrow: 1, padding: space.gutter, paddingTop: space.md, gap: space.gutter },
  footer: {
    gap: space.row,
    paddingHorizontal: space.gutter,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
}));
