import { OverlayProvider } from '@gluestack-ui/overlay';
import { createToastHook, ToastProvider } from '@gluestack-ui/toast';
import { createContext, use, useEffect, useMemo, type PropsWithChildren } from 'react';
import { AccessibilityInfo, Platform, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTexts } from '@/i18n';
import { useDepartures } from '@/stores/session';
import { COLUMN_WIDTH, CORNER, GUTTER, SPACE, themedStyles } from '@/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Grow } from './Layout';
import { Tappable } from './Tappable';

interface Toaster {
  confirm: (text: string) => void;
  fail: (text: string) => void;
  /** Tells of a removal, with a button that takes it back. */
  offerUndo: (text: string, undo: () => void) => void;
}

// The library hands its wrappers the props of an animation library that we do not use.
const Unanimated = ({ children }: PropsWithChildren) => children;
const useToastQueue = createToastHook(Unanimated, Unanimated);

const ToasterContext = createContext<Toaster | null>(null);

interface Toast {
  text: string;
  failed?: boolean;
  onUndo?: () => void;
}

function ToastCard({ text, failed, onUndo }: Toast) {
  const { t } = useTexts();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const width = Math.min(useWindowDimensions().width, COLUMN_WIDTH) - 2 * GUTTER;
  // The library clears the status bar on iOS only.
  const marginTop = SPACE.sm + (Platform.OS === 'ios' ? 0 : top);
  return (
    <View role="alert" style={[styles.toast, { width, marginTop }, onUndo && styles.withUndo]}>
      <Icon name={failed ? 'alert-circle' : 'checkmark-circle'} color={failed ? 'achievement' : 'brand'} />
      <Grow>
        <AppText variant="smallBold" color="onInk">
          {text}
        </AppText>
      </Grow>
      {onUndo && (
        <Tappable aria-label={t('common.undoOf', { what: text })} onPress={onUndo} style={styles.undo}>
          <AppText variant="smallBold" color="brand">
            {t('common.undo')}
          </AppText>
        </Tappable>
      )}
    </View>
  );
}

// The library's context changes with every toast. This one does not, so its users are not rendered again.
function SteadyToaster({ children }: PropsWithChildren) {
  const { show, close, closeAll } = useToastQueue();
  const toaster = useMemo((): Toaster => {
    function showToast(id: string, duration: number, toast: Toast) {
      AccessibilityInfo.announceForAccessibility(toast.text);
      show({ id, placement: 'top', duration, render: () => <ToastCard {...toast} /> });
    }
    let undoId = 0;
    return {
      confirm: (text) => showToast(text, 3000, { text }),
      fail: (text) => showToast(text, 6000, { text, failed: true }),
      offerUndo(text, undo) {
        close(`undo/${undoId}`);
        const id = `undo/${++undoId}`;
        function onUndo() {
          close(id);
          undo();
        }
        showToast(id, 6000, { text, onUndo });
      },
    };
  }, [show, close]);
  // An undo left on screen would put one person's data into the next one's.
  useEffect(() => useDepartures.subscribe(closeAll), [closeAll]);
  return <ToasterContext value={toaster}>{children}</ToasterContext>;
}

export function ToastHost({ children }: PropsWithChildren) {
  return (
    <OverlayProvider>
      <ToastProvider>
        <SteadyToaster>{children}</SteadyToaster>
      </ToastProvider>
    </OverlayProvider>
  );
}

export function useToasts(): Toaster {
  const toaster = use(ToasterContext);
  if (!toaster) throw new Error('useToasts needs a ToastHost above it');
  return toaster;
}

const useStyles = themedStyles(({ colors }) => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderRadius: CORNER.row,
    backgroundColor: colors.ink,
    boxShadow: '0 6px 20px rgba(0, 0, 0, 0.25)',
    pointerEvents: 'none',
  },
  withUndo: { paddingVertical: SPACE.xs, pointerEvents: 'auto' },
  undo: { justifyContent: 'center', alignItems: 'center' },
}));
