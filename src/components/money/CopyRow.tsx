import { StyleSheet } from 'react-native';
import { useTexts } from '@/i18n';
import { copyText } from '@/services/clipboard';
import { SPACE } from '@/theme';
import { AppText, Grow, IconButton, Inline, useToasts } from '../common';

interface CopyRowProps {
  label: string;
  value: string;
  /** Prose rather than a number. */
  isLong?: boolean;
}

/** A row of a `RowGroup`, for what has to be typed into a bank's app. */
export function CopyRow({ label, value, isLong }: CopyRowProps) {
  const { t } = useTexts();
  const toasts = useToasts();

  async function copy() {
    const isCopied = await copyText(value).catch(() => false);
    if (isCopied) toasts.confirm(t('money.copied', { label }));
    else toasts.fail(t('money.notCopied'));
  }

  return (
    <Inline style={styles.row}>
      <Grow>
        <AppText variant="small" color="textSecond">
          {label}
        </AppText>
        <AppText selectable variant={isLong ? 'body' : 'figure'}>
          {value}
        </AppText>
      </Grow>
      <IconButton filled icon="copy-outline" label={t('money.copy', { label })} onPress={copy} />
    </Inline>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: SPACE.md } });
