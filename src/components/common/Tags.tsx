import { StyleSheet } from 'react-native';
import { useTexts } from '@/i18n';
import { CORNER, themedStyles, useToneStyles, type Tone } from '@/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Inline } from './Layout';

export function StatusTag({
  label,
  tone = 'neutral',
  icon,
}: {
  label: string;
  tone?: Tone;
  icon?: IconName;
}) {
  const { text, tint } = useToneStyles();
  const words = (
    <AppText variant="captionBold" style={[icon ? styles.besideIcon : [styles.tag, tint[tone]], text[tone]]}>
      {label}
    </AppText>
  );
  if (!icon) return words;
  return (
    <Inline gap="xs" style={[styles.tag, tint[tone]]}>
      <Icon name={icon} size={11} tone={tone} />
      {words}
    </Inline>
  );
}

/** Marks an invented listing. */
export function SampleTag() {
  const { t } = useTexts();
  const { sample } = useStyles();
  return (
    <AppText variant="caption" color="textSecond" style={[styles.tag, sample]}>
      {t('common.sample')}
    </AppText>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexShrink: 0,
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: 7,
    paddingVertical: 3,
    borderRadius: CORNER.tag,
  },
  besideIcon: { flexShrink: 1 },
});

const useStyles = themedStyles(({ colors }) => ({
  sample: { borderWidth: 1, borderColor: colors.border, paddingHorizontal: 5, paddingVertical: 2 },
}));
