import type { PropsWithChildren } from 'react';
import { CORNER, SPACE, themedStyles } from '@/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Column, Grow, Inline } from './Layout';

export interface FieldTexts {
  label: string;
  hint?: string;
  error?: string | null;
}

export function FieldError({ message }: { message?: string | null }) {
  if (!message) return null;
  return (
    <Inline gap="xs" role="alert" accessible>
      <Icon name="alert-circle" size={16} color="error" />
      <Grow>
        <AppText variant="small" color="error">
          {message}
        </AppText>
      </Grow>
    </Inline>
  );
}

/** A label above any control, and its error or hint below. */
export function FieldFrame({ label, hint, error, children }: PropsWithChildren<FieldTexts>) {
  return (
    <Column gap="sm">
      <AppText variant="smallBold">{label}</AppText>
      {children}
      <FieldError message={error} />
      {!error && !!hint && (
        <AppText variant="small" color="textSecond">
          {hint}
        </AppText>
      )}
    </Column>
  );
}

export const useFieldStyles = themedStyles(({ colors }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 48,
    paddingLeft: SPACE.lg,
    borderRadius: CORNER.row,
    borderWidth: 1.5,
    borderColor: colors.fill,
    backgroundColor: colors.fill,
  },
  focused: { borderColor: colors.brandText },
  invalid: { borderColor: colors.error },
}));
