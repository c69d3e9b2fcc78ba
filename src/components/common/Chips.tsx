import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useTexts } from '@/i18n';
import { CORNER, SPACE, themedStyles } from '@/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import type { LabelledAction } from './PillButton';
import { Rail } from './Rail';
import { Tappable } from './Tappable';

interface FaceProps {
  label: string;
  icon?: IconName;
  selected?: boolean;
}

function ChipFace({ label, icon, selected, children }: PropsWithChildren<FaceProps>) {
  const styles = useStyles();
  const color = selected ? 'brandText' : 'text';
  return (
    <View style={[styles.chip, selected && styles.selected]}>
      {icon && <Icon name={icon} size={15} color={color} />}
      <AppText variant={selected ? 'smallBold' : 'small'} color={color} style={styles.label}>
        {label}
      </AppText>
      {children}
    </View>
  );
}

interface ChoiceChipProps extends FaceProps, LabelledAction {
  /** By default a checkbox where `selected` is given, and otherwise a button. */
  role?: 'checkbox' | 'radio' | 'button';
}

export function ChoiceChip({ onPress, role, ...face }: ChoiceChipProps) {
  const spokenRole = role ?? (face.selected === undefined ? 'button' : 'checkbox');
  return (
    <Tappable
      role={spokenRole}
      aria-checked={spokenRole === 'button' ? undefined : !!face.selected}
      aria-label={face.label}
      onPress={onPress}
      style={useStyles().target}
    >
      <ChipFace {...face} />
    </Tappable>
  );
}

export function RemovableChip({ label, onRemove }: { label: string; onRemove: () => void }) {
  const { t } = useTexts();
  return (
    <Tappable aria-label={t('common.remove', { name: label })} onPress={onRemove} style={useStyles().target}>
      <ChipFace label={label} selected>
        <Icon name="close" size={15} color="brandText" />
      </ChipFace>
    </Tappable>
  );
}

/** Scrolls sideways, or wraps onto further lines. */
export function ChipRow({ wrap, children }: PropsWithChildren<{ wrap?: boolean }>) {
  const styles = useStyles();
  return wrap ? <View style={styles.wrapped}>{children}</View> : <Rail gap="sm">{children}</Rail>;
}

const useStyles = themedStyles(({ colors, tones }) => ({
  target: { justifyContent: 'center', borderRadius: CORNER.pill, maxWidth: '100%' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    minHeight: 36,
    paddingHorizontal: 14,
    borderRadius: CORNER.pill,
    borderWidth: 1,
    borderColor: colors.fill,
    backgroundColor: colors.fill,
  },
  selected: { borderColor: colors.brand, backgroundColor: tones.brand.tint },
  label: { flexShrink: 1 },
  wrapped: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.sm },
}));
