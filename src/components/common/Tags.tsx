import { StyleSheet, View } from 'react-native';
import { useTexts } from '@/i18n';
import { CORNER, SPACE, useAppTheme, type Tone } from '@/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export function StatusTag({
  label,
  tone = 'neutral',
  icon,
}: {
  label: string;
  tone?: Tone;
  icon?: IconName;
}) {
  const { text, tint } = useAppTheme().tones[tone];
  return (
    <View style={[styles.tag, { backgroundColor: tint }]}>
      {icon && <Icon name={icon} size={11} tone={tone} />}
      <AppText variant="captionBold" style={[styles.label, { color: text }]}>
        {label}
      </AppText>
    </View>
  );
}

/** Marks an invented listing. */
export function SampleTag() {
  const { t } = useTexts();
  const { colors } = useAppTheme();
  return (
    <View style={[styles.tag, styles.sample, { borderColor: colors.border }]}>
      <AppText variant="caption" color="textSecond">
        {t('common.sample')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: SPACE.xs,
    paddingHorizontal: 7,
    paddingVertical: 3,
    borderRadius: CORNER.tag,
  },
  label: { flexShrink: 1 },
  sample: { borderWidth: 1, paddingHorizontal: 5, paddingVertical: 2 },
});
