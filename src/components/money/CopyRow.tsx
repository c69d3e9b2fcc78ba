import { StyleSheet, View } from 'react-native';
import { useTexts } from '@/i18n';
import { copyText } from '@/services/clipboard';
import { SPACE, useIsCramped } from '@/theme';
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
  // A number that broke across lines would be mistyped, so large text gives it the whole width.
  const isStacked = useIsCramped() && !isLong;

  async function copy() {
    const isCopied = await copyText(value).catch(() => false);
    if (isCopied) toasts.confirm(t('money.copied', { label }));
    else toasts.fail(t('money.notCopied'));
  }

  const shown = (
    <AppText selectable variant={isLong ? 'body' : isStacked ? 'smallBold' : 'figure'}>
      {value}
    </AppText>
  );
  return (
    <View style={styles.row}>
      <Inline>
        <Grow>
          <AppText variant="small" color="textSecond">
            {label}
          </AppText>
          {!isStacked && shown}
        </Grow>
        <IconButton filled icon="copy-outline" label={t('money.copy', { label })} onPress={copy} />
      </Inline>
      {isStacked && shown}
    </View>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: SPACE.md } });
