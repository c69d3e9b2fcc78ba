import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, useRef, useState, type PropsWithChildren, type ReactNode, type Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, SPACE, themedStyles } from '@/theme';
import { AppText } from './AppText';
import { Grow, Inline } from './Layout';
import { usePullToRefresh } from './usePullToRefresh';
import { useScrolledTitle } from './useScrolledTitle';

interface ScreenFrameProps {
  /** No navigation header stands above it, so it keeps clear of the status bar itself. */
  headerless?: boolean;
  /** Stays in view above the content. */
  top?: ReactNode;
  /** Stays in view below the content, and above the keyboard. */
  actionBar?: ReactNode;
  /** False where the content scrolls itself, as a `PagedList` does. It then gets no gutter. */
  scrolls?: boolean;
  onRefresh?: () => unknown;
  scrollRef?: Ref<ScrollView>;
  /** A listing's name, which the header takes once the screen is scrolled. */
  scrolledTitle?: string;
}

export function ScreenFrame(props: PropsWithChildren<ScreenFrameProps>) {
  const { headerless, top, actionBar, scrolls = true, onRefresh, scrollRef, children } = props;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = !!use(BottomTabBarHeightContext);
  const refreshControl = usePullToRefresh(onRefresh);
  const watchingScroll = useScrolledTitle(props.scrolledTitle);

  // KeyboardAvoidingView measures from its parent, so it must be told how far down the window that begins.
  const frame = useRef<View>(null);
  const [frameTop, setFrameTop] = useState(0);
  const safeArea = {
    paddingTop: headerless ? insets.top : 0,
    paddingBottom: isAboveTabBar ? 0 : insets.bottom,
  };

  return (
    <View
      ref={frame}
      onLayout={() => frame.current?.measureInWindow((_x, y) => setFrameTop(y))}
      style={[styles.screen, safeArea]}
    >
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={frameTop} style={styles.screen}>
        {!!top && <View style={styles.top}>{top}</View>}
        {scrolls ? (
          <ScrollView
            {...watchingScroll}
            ref={scrollRef}
            tabIndex={0}
            refreshControl={refreshControl}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.screen}>{children}</View>
        )}
        {!!actionBar && <View style={styles.actionBar}>{actionBar}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}

/** The large title of a tab's first screen, with any icon buttons beside it. */
export function ScreenTitle({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <Inline>
      <Grow>
        <AppText role="heading" variant="title">
          {title}
        </AppText>
      </Grow>
      {children}
    </Inline>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  top: { paddingHorizontal: GUTTER, paddingTop: SPACE.md, paddingBottom: SPACE.xs, gap: SPACE.sm },
  content: {
    flexGrow: 1,
    paddingHorizontal: GUTTER,
    paddingTop: SPACE.md,
    paddingBottom: SPACE.page,
    gap: SPACE.xxl,
  },
  actionBar: {
    paddingHorizontal: GUTTER,
    paddingVertical: SPACE.md,
    gap: SPACE.sm,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
}));
