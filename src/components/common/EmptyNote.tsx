import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE, type Tone } from '@/theme';
import { AppText } from './AppText';
import { IconDisc, type IconName } from './Icon';
import { Column } from './Layout';
import { PillButton, type LabelledAction } from './PillButton';

interface EmptyNoteProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  action?: LabelledAction;
  /** Leaves room for what follows it. */
  compact?: boolean;
}

export function EmptyNote({
  icon,
  tone,
  title,
  message,
  action,
  compact,
  children,
}: PropsWithChildren<EmptyNoteProps>) {
  return (
    <Column gap="lg" style={[styles.note, compact && styles.compact]}>
      <IconDisc name={icon} tone={tone} size={64} />
      <Column gap="xs" aria-live="polite">
        <AppText variant="heading" centered>
          {title}
        </AppText>
        {!!message && (
          <AppText variant="small" color="textSecond" centered>
            {message}
          </AppText>
        )}
      </Column>
      {action && <PillButton {...action} />}
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  note: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingVertical: SPACE.page },
  compact: { paddingVertical: 0 },
});
