import { StyleSheet, View } from 'react-native';
import { useTexts } from '@/i18n';
import { CORNER, SPACE, useAppTheme, type Tone } from '@/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Grow } from './Layout';
import type { LabelledAction } from './PillButton';
import { Tappable } from './Tappable';

const TONE_ICONS: Record<Tone, IconName> = {
  neutral: 'information-circle-outline',
  info: 'information-circle',
  brand: 'time',
  success: 'checkmark-circle',
  warning: 'warning',
  error: 'alert-circle',
};

interface NoticeBannerProps {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  message?: string | null;
  action?: LabelledAction;
}

export function NoticeBanner({ tone = 'info', icon, title, message, action }: NoticeBannerProps) {
  const { text, tint } = useAppTheme().tones[tone];
  return (
    <View style={[styles.banner, { backgroundColor: tint }]}>
      <Icon name={icon ?? TONE_ICONS[tone]} tone={tone} />
      <Grow>
        <View accessible role={tone === 'error' ? 'alert' : undefined}>
          {!!title && (
            <AppText variant="bodyBold" style={{ color: text }}>
              {title}
            </AppText>
          )}
          {!!message && <AppText variant="small">{message}</AppText>}
        </View>
        {action && (
          <Tappable onPress={action.onPress} style={styles.action}>
            <AppText variant="smallBold" style={[styles.actionLabel, { color: text }]}>
              {action.label}
            </AppText>
          </Tappable>
        )}
      </Grow>
    </View>
  );
}

/** Says on a detail screen that the listing is invented. */
export function SampleNotice() {
  const { t } = useTexts();
  return <NoticeBanner tone="neutral" message={t('common.sampleNotice')} />;
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', gap: SPACE.sm, padding: SPACE.md, borderRadius: CORNER.row },
  action: {
    alignSelf: 'flex-start',
    justifyContent: 'center',
    marginBottom: -SPACE.md,
    paddingVertical: SPACE.sm,
  },
  actionLabel: { textDecorationLine: 'underline' },
});
