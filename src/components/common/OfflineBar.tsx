import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTexts } from '@/i18n';
import { CORNER, SPACE, themedStyles } from '@/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** Floats just under the status bar and lets taps through. */
export function OfflineBar({ visible }: { visible: boolean }) {
  const { t } = useTexts();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  if (!visible) return null;
  return (
    <View role="status" aria-live="polite" style={[styles.bar, { top }]}>
      <Icon name="cloud-offline" size={13} color="brand" />
      <AppText variant="captionBold" color="onInk">
        {t('common.offlineBar')}
      </AppText>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  bar: {
    position: 'absolute',
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.md,
    borderRadius: CORNER.pill,
    backgroundColor: colors.ink,
    pointerEvents: 'none',
  },
}));
