import { CORNER, themedStyles } from '@/theme';
import type { ColorName } from './AppText';
import { Icon, square, type IconName } from './Icon';
import type { LabelledAction } from './PillButton';
import { PlainView } from './Plain';
import { Tappable } from './Tappable';

const DISCS = { small: 34, medium: 44, large: 56 };

interface IconButtonProps extends LabelledAction {
  icon: IconName;
  /** On a disc, which also keeps it legible over a cover. */
  filled?: boolean;
  size?: keyof typeof DISCS;
  color?: ColorName;
  /** Makes it a toggle. */
  checked?: boolean;
  disabled?: boolean;
  repeats?: boolean;
}

export function IconButton(props: IconButtonProps) {
  const { icon, label, onPress, filled, size = 'medium', color = 'text', checked, disabled, repeats } = props;
  const styles = useStyles();
  const glyph = (
    <Icon
      name={icon}
      size={size === 'small' ? 18 : 22}
      color={disabled ? 'outline' : checked ? 'brandText' : color}
    />
  );
  return (
    <Tappable
      role={checked === undefined ? 'button' : 'switch'}
      aria-checked={checked}
      aria-label={label}
      disabled={disabled}
      repeats={repeats}
      onPress={onPress}
      style={styles.round}
    >
      {filled ? (
        <PlainView style={[styles.round, square(DISCS[size]), checked ? styles.on : styles.off]}>
          {glyph}
        </PlainView>
      ) : (
        glyph
      )}
    </Tappable>
  );
}

const useStyles = themedStyles(({ colors, tones }) => ({
  round: { alignItems: 'center', justifyContent: 'center', borderRadius: CORNER.pill },
  off: { backgroundColor: colors.fill },
  on: { backgroundColor: tones.brand.tint },
}));
