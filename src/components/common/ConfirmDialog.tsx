import { ScrollView } from 'react-native';
import { useTexts } from '@/i18n';
import { CORNER, SPACE, themedStyles } from '@/theme';
import { AppText } from './AppText';
import { FieldError } from './FieldFrame';
import { cardSurface, Column } from './Layout';
import { PillButton } from './PillButton';
import { Scrim } from './Scrim';

interface ConfirmDialogProps {
  visible: boolean;
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  busy?: boolean;
  /** Why the confirmed action failed. A toast would be hidden behind the dialog. */
  error?: string | null;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmDialog(props: ConfirmDialogProps) {
  const {
    visible,
    title,
    message,
    confirmLabel,
    cancelLabel,
    destructive,
    busy,
    error,
    onConfirm,
    onCancel,
  } = props;
  const { t } = useTexts();
  const styles = useStyles();
  return (
    <Scrim visible={visible} title={title} onClose={onCancel} position="center">
      <ScrollView style={styles.dialog} contentContainerStyle={styles.content}>
        <Column gap="sm">
          <AppText role="heading" aria-level={2} variant="figure">
            {title}
          </AppText>
          {!!message && <AppText color="textSecond">{message}</AppText>}
          <FieldError message={error} />
        </Column>
        <Column gap="sm">
          <PillButton
            kind={destructive ? 'danger' : 'primary'}
            label={confirmLabel}
            busy={busy}
            onPress={onConfirm}
          />
          <PillButton kind="secondary" label={cancelLabel ?? t('common.cancel')} onPress={onCancel} />
        </Column>
      </ScrollView>
    </Scrim>
  );
}

const useStyles = themedStyles((theme) => ({
  dialog: {
    ...cardSurface(theme),
    borderRadius: CORNER.hero,
    flexGrow: 0,
    width: '86%',
    maxWidth: 360,
    maxHeight: '80%',
  },
  content: { padding: SPACE.xxl, gap: SPACE.xl },
}));
