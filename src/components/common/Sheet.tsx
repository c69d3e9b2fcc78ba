import { useEffect, useMemo, useState, type PropsWithChildren, type ReactNode } from 'react';
import { Animated, PanResponder, Platform, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTexts } from '@/i18n';
import { COLUMN_WIDTH, CORNER, GUTTER, SPACE, themedStyles } from '@/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Grow, Inline } from './Layout';
import { PillButton, type LabelledAction } from './PillButton';
import { Scrim } from './Scrim';

const CLOSING_DRAG = 90;

type SheetProps = PropsWithChildren<{
  title: string;
  onClose: () => void;
  /** Beside the title, such as Reset. */
  action?: LabelledAction;
  /** Stays in view below the scrolling content. */
  footer?: ReactNode;
}>;

/** A bottom sheet. Its content is mounted only while it is visible. */
export function Sheet({ visible, ...sheet }: SheetProps & { visible: boolean }) {
  return (
    <Scrim visible={visible} title={sheet.title} onClose={sheet.onClose} position="flex-end">
      <RisingSheet {...sheet} />
    </Scrim>
  );
}

const settle = (drop: Animated.Value) =>
  Animated.timing(drop, { toValue: 0, duration: 200, useNativeDriver: Platform.OS !== 'web' }).start();

function RisingSheet({ title, onClose, action, footer, children }: SheetProps) {
  const { t } = useTexts();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const [drop] = useState(() => new Animated.Value(CLOSING_DRAG));
  useEffect(() => settle(drop), [drop]);

  const drag = useMemo(
    () =>
      PanResponder.create({
        onMoveShouldSetPanResponder: (_event, { dy }) => dy > SPACE.sm,
        onPanResponderMove: (_event, { dy }) => drop.setValue(Math.max(0, dy)),
        onPanResponderRelease: (_event, { dy }) => (dy > CLOSING_DRAG ? onClose() : settle(drop)),
        onPanResponderTerminate: () => settle(drop),
      }),
    [drop, onClose],
  );

  return (
    <Animated.View style={[styles.sheet, { paddingBottom: bottom, transform: [{ translateY: drop }] }]}>
      <View {...drag.panHandlers}>
        <View style={styles.handle} />
        <Inline gap="xs" style={styles.head}>
          <Grow>
            <AppText role="heading" aria-level={2} variant="figure">
              {title}
            </AppText>
          </Grow>
          {action && <PillButton kind="quiet" size="small" {...action} />}
          <IconButton icon="close" filled size="small" label={t('common.close')} onPress={onClose} />
        </Inline>
      </View>
      <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
      {!!footer && <View style={styles.footer}>{footer}</View>}
    </Animated.View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  sheet: {
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    maxHeight: '80%',
    borderTopLeftRadius: CORNER.hero,
    borderTopRightRadius: CORNER.hero,
    backgroundColor: colors.card,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginVertical: SPACE.sm,
    borderRadius: CORNER.pill,
    backgroundColor: colors.border,
  },
  head: { paddingLeft: GUTTER, paddingRight: SPACE.lg },
  content: { padding: GUTTER, paddingTop: SPACE.md, gap: SPACE.xl },
  footer: {
    paddingHorizontal: GUTTER,
    paddingVertical: SPACE.md,
    gap: SPACE.sm,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
}));
