import { OverlayProvider } from '@gluestack-ui/overlay';
import { createToastHook, ToastProvider } from '@gluestack-ui/toast';
import { createContext, use, useMemo, type PropsWithChildren } from 'react';
import { AccessibilityInfo, Platform, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN_WIDTH, CORNER, GUTTER, SPACE, themedStyles } from '@/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Grow } from './Layout';

interface Toaster {
  confirm: (text: string) => void;
  fail: (text: string) => void;
}

// The library hands its wrappers the props of an animation library that we do not use.
const Unanimated = ({ children }: PropsWithChildren) => children;
const useToastQueue = createToastHook(Unanimated, Unanimated);

const ToasterContext = createContext<Toaster | null>(null);

function ToastCard({ text, failed }: { text: string; failed: boolean }) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const width = Math.min(useWindowDimensions().width, COLUMN_WIDTH) - 2 * GUTTER;
  // The library clears the status bar on iOS only.
  const marginTop = SPACE.sm + (Platform.OS === 'ios' ? 0 : top);
  return (
    <View role="alert" style={[styles.toast, { width, marginTop }]}>
      <Icon name={failed ? 'alert-circle' : 'checkmark-circle'} color={failed ? 'achievement' : 'brand'} />
      <Grow>
        <AppText variant="smallBold" color="onInk">
          {text}
        </AppText>
      </Grow>
    </View>
  );
}

// The library's context changes with every toast. This one does not, so its users are not rendered again.
function SteadyToaster({ children }: PropsWithChildren) {
  const { show } = useToastQueue();
  const toaster = useMemo(() => {
    const toast = (failed: boolean) => (text: string) => {
      AccessibilityInfo.announceForAccessibility(text);
      show({
        id: text,
        placement: 'top',
        duration: failed ? 6000 : 3000,
        render: () => <ToastCard text={text} failed={failed} />,
      });
    };
    return { confirm: toast(false), fail: toast(true) };
  }, [show]);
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
}));
